import { LIMITS } from '@pitsplit/shared';
import { beforeEach, describe, expect, test } from 'vitest';
import { WRONG_CODE_LIMITS } from '../src/limits';
import { useTestApp } from './support/app';
import { queryRows } from './support/database';
import { editTrip } from './support/fixtures';
import {
  buildExpense,
  createExpense,
  createGroup,
  createGroupGuest,
  createGroupOfStrangers,
  createGroupPayment,
  createGroupTrip,
  getGroup,
  getMember,
  getNets,
  joinGroup,
  leaveGroup,
  removeMember,
  sendGroupPayment,
} from './support/groups';
import {
  addFriend,
  createClient,
  createIdempotencyHeader,
  createUser,
  expectRefusal,
  expectSuccess,
} from './support/users';

const app = await useTestApp();

beforeEach(() => queryRows(app, 'delete from code_attempts'));

const addMember = (user, group, friend) =>
  user.post(`/groups/${group.id}/members`, { userId: friend.id });

async function listNotificationTypes(user) {
  return (await user.getBody('/notifications')).items.map(({ type }) => type);
}

describe('joining', () => {
  test('the code is read as people type it', async () => {
    const group = await createGroup(await createUser(app));
    const code = group.joinCode.toLowerCase().replace(/^.{4}/, '$& ');
    expect((await joinGroup(await createUser(app), group, { code })).members).toHaveLength(2);
  });

  test('joining twice changes nothing', async () => {
    const { group, members } = await createGroupOfStrangers(app, 2);
    const before = await getGroup(members[1], group);
    expect(await joinGroup(members[1], group)).toEqual(before);
  });

  test('an account without a name is refused', async () => {
    const { joinCode: code } = await createGroup(await createUser(app));
    const { token } = expectSuccess(await createClient(app).post('/auth/anonymous'));
    expectRefusal(
      await createClient(app, token).post('/groups/join', { code }),
      409,
      'name_required',
    );
  });

  test('wrong join codes and wrong invite codes share one limit', async () => {
    const [owner, user] = [await createUser(app), await createUser(app)];
    const { joinCode: code } = await createGroup(owner);
    for (let index = 0; index < WRONG_CODE_LIMITS.perAccount; index++) {
      expectRefusal(
        await user.post('/groups/join', { code: 'ZZZZZZZZ' }),
        404,
        'unknown_invite_code',
      );
    }
    expectRefusal(await user.post('/groups/join', { code }), 429, 'too_many_attempts');
    expectRefusal(
      await user.post('/friends', { code: owner.inviteCode }),
      429,
      'too_many_attempts',
    );
  });

  test('a full group is joined only as one of its guests', async () => {
    const [owner, joiner] = [await createUser(app), await createUser(app)];
    const group = await createGroup(owner);
    const guests = [];
    while (guests.length < LIMITS.groupMembers - 1)
      guests.push(await createGroupGuest(owner, group));
    await createGroupTrip(group, owner, [guests[0]]);

    expectRefusal(await joiner.post('/groups/join', { code: group.joinCode }), 409, 'group_full');
    expect((await joinGroup(joiner, group, { guestId: guests[0].id })).netCents).toBe(-600);
  });

  test("another group's guest is refused, and the caller does not join", async () => {
    const [owner, joiner] = [await createUser(app), await createUser(app)];
    const group = await createGroup(owner);
    const { id: guestId } = await createGroupGuest(owner, await createGroup(owner));
    expectRefusal(
      await joiner.post('/groups/join', { code: group.joinCode, guestId }),
      404,
      'not_found',
    );
    expect((await getGroup(owner, group)).members).toHaveLength(1);
  });
});

describe('adding a member', () => {
  test('any member adds a friend of their own', async () => {
    const { group, members } = await createGroupOfStrangers(app, 2);
    const friend = await createUser(app);
    await addFriend(members[1], friend);
    expectSuccess(await addMember(members[1], group, friend));
    expect((await getGroup(friend, group)).members).toHaveLength(3);
  });

  test('a friend who has blocked the caller is refused as a stranger is', async () => {
    const [owner, blocker, stranger] = [
      await createUser(app),
      await createUser(app),
      await createUser(app),
    ];
    await addFriend(owner, blocker);
    expectSuccess(await blocker.post('/blocks', { userId: owner.id }));
    const group = await createGroup(owner);
    for (const user of [blocker, stranger]) {
      expectRefusal(await addMember(owner, group, user), 400, 'participant_not_friend');
    }
  });
});

describe('leaving and removal', () => {
  test('both are refused at an open net', async () => {
    const {
      group,
      members: [a, b],
    } = await createGroupOfStrangers(app, 2);
    await createGroupTrip(group, a, [b]);
    for (const caller of [a, b])
      expectRefusal(await removeMember(caller, group, b), 409, 'open_balance');
  });

  test('only the owner removes someone else', async () => {
    const {
      group,
      members: [a, b, c],
    } = await createGroupOfStrangers(app, 3);
    expectRefusal(await removeMember(b, group, c), 409, 'not_group_owner');
    expectSuccess(await removeMember(a, group, c));
    expect(await getNets(a, group, [a, b, c])).toEqual([0, 0, undefined]);
  });

  test('a removed guest can no longer be named', async () => {
    const owner = await createUser(app);
    const group = await createGroup(owner);
    const guest = await createGroupGuest(owner, group);
    expectSuccess(await removeMember(owner, group, guest));
    const response = await owner.post('/expenses', buildExpense(group, owner, [guest], 100));
    expectRefusal(response, 409, 'not_group_member');
  });

  test('a replayed leave does not remove a member who has rejoined', async () => {
    const {
      group,
      members: [a, b],
    } = await createGroupOfStrangers(app, 2);
    const header = createIdempotencyHeader();
    expectSuccess(await removeMember(b, group, b, header));
    await joinGroup(b, group);
    expectSuccess(await removeMember(b, group, b, header));
    expect(await getMember(a, group, b)).toMatchObject({ isFormer: false });
  });

  test('a write that is replayed after a removal is reported as applied', async () => {
    const {
      group,
      members: [a, b],
    } = await createGroupOfStrangers(app, 2);
    const [input, header] = [buildExpense(group, b, [b], 100), createIdempotencyHeader()];
    expectSuccess(await b.post('/expenses', input, header));
    expectSuccess(await removeMember(a, group, b));
    expectRefusal(await b.post('/expenses', input, header), 409, 'already_applied');
  });

  test('ownership passes to the earliest remaining account', async () => {
    const {
      group,
      members: [a, b, c],
    } = await createGroupOfStrangers(app, 3);
    await leaveGroup(b, group);
    await joinGroup(b, group);
    await leaveGroup(a, group);
    expect((await getGroup(b, group)).ownerId).toBe(c.id);
  });

  test('the code of a group that everyone has left is unknown', async () => {
    const owner = await createUser(app);
    const group = await createGroup(owner);
    await leaveGroup(owner, group);
    expectRefusal(
      await owner.post('/groups/join', { code: group.joinCode }),
      404,
      'unknown_invite_code',
    );
  });

  test('the members are notified of each change that they did not make', async () => {
    const {
      group,
      members: [a, b, c],
    } = await createGroupOfStrangers(app, 3);
    await leaveGroup(b, group);
    expectSuccess(await removeMember(a, group, c));
    expect(await listNotificationTypes(a)).toEqual([
      'member_left',
      'member_joined',
      'member_joined',
    ]);
    expect(await listNotificationTypes(c)).toEqual(['member_removed', 'member_left']);
  });
});

describe('a former member', () => {
  /** `c` has left after paying for a trip and an expense of `a`. */
  async function createScenario() {
    const {
      group,
      members: [a, b, c],
    } = await createGroupOfStrangers(app, 3);
    const trip = await createGroupTrip(group, a, [c]);
    const expense = await createExpense(group, a, [c], 100);
    const payment = await createGroupPayment(group, c, a, 700);
    await leaveGroup(c, group);
    return { group, a, b, c, trip, expense, payment };
  }

  test.each([
    ['an edit of a trip', ({ a, trip }) => editTrip(a, trip, { price: 2 })],
    ['the deletion of a trip', ({ a, trip }) => a.delete(`/trips/${trip.id}`)],
    [
      'an edit of an expense',
      ({ a, expense }) => a.patch(`/expenses/${expense.id}`, { ...expense, amountCents: 1 }),
    ],
    ['the deletion of an expense', ({ a, expense }) => a.delete(`/expenses/${expense.id}`)],
    ['a void', ({ a, payment }) => a.post(`/settlements/${payment.id}/void`)],
  ])('keeps their net against %s', async (_name, sendRequest) => {
    expectRefusal(await sendRequest(await createScenario()), 409, 'former_member_net_change');
  });

  test('does not stop an edit that keeps their net', async () => {
    const { a, trip } = await createScenario();
    expectSuccess(await editTrip(a, trip, { destLabel: 'Schaan' }));
  });

  test('cannot be paid at a net of 0', async () => {
    const { group, a, c } = await createScenario();
    expectRefusal(await sendGroupPayment(a, group, a, c, 100), 409, 'not_group_member');
  });

  test('regains their figures on rejoining', async () => {
    const { group, c } = await createScenario();
    await joinGroup(c, group);
    expect(await getMember(c, group, c)).toMatchObject({
      shareCents: 700,
      sentCents: 700,
      netCents: 0,
    });
  });

  describe('whose net a decline has moved', () => {
    /** `c` has left, and then owes the 6.00 that `b` had paid for the trip that `b` declines. */
    async function createDeclinedScenario() {
      const {
        group,
        members: [a, b, c],
      } = await createGroupOfStrangers(app, 3);
      const trip = await createGroupTrip(group, c, [b]);
      await createGroupPayment(group, b, c, 600);
      await leaveGroup(c, group);
      expectSuccess(await b.post(`/trips/${trip.id}/decline`));
      return { group, a, b, c };
    }

    test('is listed again, without access', async () => {
      const { group, a, b, c } = await createDeclinedScenario();
      expect(await getMember(a, group, c)).toMatchObject({ isFormer: true, netCents: -600 });
      expect((await getGroup(a, group)).suggestedPayments).toEqual([
        { fromUser: c.id, toUser: b.id, amountCents: 600 },
      ]);
      expectRefusal(await c.get(`/groups/${group.id}`), 404, 'not_found');
    });

    test('is unlisted by a payment of that net', async () => {
      const { group, a, b, c } = await createDeclinedScenario();
      expectSuccess(await sendGroupPayment(b, group, c, b, 600));
      expect(await getNets(a, group, [a, b, c])).toEqual([0, 0, undefined]);
    });

    test('is refused a payment past 0, or away from it', async () => {
      const { group, b, c } = await createDeclinedScenario();
      expectRefusal(await sendGroupPayment(b, group, c, b, 601), 409, 'former_member_net_change');
      expectRefusal(await sendGroupPayment(b, group, b, c, 1), 409, 'former_member_net_change');
    });
  });
});
