import { randomUUID } from 'node:crypto';
import { LIMITS } from '@pitsplit/shared';
import { eq, or } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { blocks, users } from '../src/db/schema';
import { useTestApp } from './support/app';
import {
  buildSettlement,
  buildTrip,
  createSettlement,
  createTrip,
  editTrip,
  getBalances,
  getLedgerEntry,
} from './support/fixtures';
import {
  buildExpense,
  createExpense,
  createGroupOfStrangers,
  getNets,
  leaveGroup,
} from './support/groups';
import { blockUser, captureNotifications } from './support/notifications';
import {
  addFriend,
  createFriends,
  createIdempotencyHeader,
  createUser,
  expectRefusal,
  expectSuccess,
} from './support/users';

const app = await useTestApp();

describe('POST /blocks', () => {
  test('ends the friendship and keeps the balance', async () => {
    const [a, b] = await createFriends(app, 2);
    await createTrip(b, [a]);
    await blockUser(a, b);
    expect(await getLedgerEntry(a, b)).toMatchObject({
      isFriend: false,
      isBlocked: true,
      balances: [{ currency: 'USD', netCents: -600 }],
    });
  });

  test('lists the user once, however often it is sent', async () => {
    const [a, b] = await createFriends(app, 2);
    await blockUser(a, b);
    await blockUser(a, b);
    expect(await a.getBody('/blocks')).toEqual({
      users: [{ id: b.id, displayName: b.displayName }],
    });
  });

  test('does not block again when it is replayed after an unblock', async () => {
    const [a, b] = await createFriends(app, 2);
    const headers = createIdempotencyHeader();
    await a.post('/blocks', { userId: b.id }, headers);
    await a.delete(`/blocks/${b.id}`);
    expectSuccess(await a.post('/blocks', { userId: b.id }, headers));
    expect((await a.getBody('/blocks')).users).toEqual([]);
  });

  test('refuses an unrelated account as it does an unknown id', async () => {
    const [a, b] = [await createUser(app), await createUser(app)];
    const response = await a.post('/blocks', { userId: b.id });
    expectRefusal(response, 404, 'not_found');
    expect(await a.post('/blocks', { userId: randomUUID() })).toEqual(response);
  });

  test('refuses the caller', async () => {
    const a = await createUser(app);
    expectRefusal(await a.post('/blocks', { userId: a.id }), 400, 'validation_failed');
  });

  test('refuses a block past the limit', async () => {
    const [a, b] = await createFriends(app, 2);
    const rows = Array.from({ length: LIMITS.blockedUsers }, () => ({ id: randomUUID() }));
    await app.db.insert(users).values(rows);
    await app.db.insert(blocks).values(rows.map(({ id }) => ({ blockerId: a.id, blockedId: id })));
    expectRefusal(await a.post('/blocks', { userId: b.id }), 409, 'limit_reached');
  });
});

describe('a blocked user', () => {
  test('sees what a removed friend sees', async () => {
    const [a, b] = await createFriends(app, 2);
    await createTrip(b, [a]);
    expect(await captureNotifications(b, () => blockUser(a, b))).toEqual([]);
    expect(await getLedgerEntry(b, a)).toMatchObject({ isFriend: false, isBlocked: false });
  });

  test('is refused the invite code as if it were unknown', async () => {
    const [a, b] = await createFriends(app, 2);
    await blockUser(a, b);
    const response = await b.post('/friends', { code: a.inviteCode });
    expectRefusal(response, 404, 'unknown_invite_code');
    expect(await b.post('/friends', { code: 'ZZZZZZ' })).toEqual(response);
  });

  test('cannot be befriended by the blocker', async () => {
    const [a, b] = await createFriends(app, 2);
    await blockUser(a, b);
    expectRefusal(await a.post('/friends', { code: b.inviteCode }), 409, 'user_blocked');
  });

  test('cannot void the blocker’s payment', async () => {
    const [a, b] = await createFriends(app, 2);
    await createTrip(b, [a]);
    const { id } = await createSettlement(a, b, 600);
    await blockUser(a, b);
    expectRefusal(await b.post(`/settlements/${id}/void`), 409, 'void_unavailable');
  });

  test('causes no item by a change that is allowed', async () => {
    const [a, b] = await createFriends(app, 2);
    const trip = await createTrip(b, [a]);
    await blockUser(a, b);
    const lowerPrice = async () => expectSuccess(await editTrip(b, trip, { price: 1 }));
    expect(await captureNotifications(a, lowerPrice)).toEqual([]);
  });

  test('can still be paid', async () => {
    const [a, b] = await createFriends(app, 2);
    await createTrip(b, [a]);
    await blockUser(a, b);
    expectSuccess(await a.post('/settlements', buildSettlement(a, b, 600)));
    expect(await getBalances(a, b)).toEqual({});
  });

  describe('in a shared group', async () => {
    const { group, members } = await createGroupOfStrangers(app, 3);
    const [a, b, c] = members;
    const expense = await createExpense(group, b, [a, b], 1000);
    await blockUser(a, b);

    test('cannot tag the blocker on a trip', async () => {
      const response = await b.post('/trips', buildTrip(b, [a], { groupId: group.id }));
      expectRefusal(response, 409, 'not_group_member');
    });

    test('cannot tag the blocker on an expense', async () => {
      const response = await b.post('/expenses', buildExpense(group, a, [b], 1000));
      expectRefusal(response, 409, 'not_group_member');
    });

    test('cannot raise the blocker’s share', async () => {
      await b.patch(`/expenses/${expense.id}`, { ...expense, amountCents: 9000 });
      expect(await getNets(a, group, [a])).toEqual([-500]);
    });

    test('can still tag the others', async () => {
      expectSuccess(await b.post('/expenses', buildExpense(group, b, [c], 100)));
    });
  });

  test('causes no item by leaving a shared group', async () => {
    const { group, members } = await createGroupOfStrangers(app, 2);
    const [a, b] = members;
    await blockUser(a, b);
    expect(await captureNotifications(a, () => leaveGroup(b, group))).toEqual([]);
  });
});

describe('DELETE /blocks/:userId', () => {
  test('restores no friendship, and allows a new one', async () => {
    const [a, b] = await createFriends(app, 2);
    await blockUser(a, b);
    expectSuccess(await a.delete(`/blocks/${b.id}`));
    expect(await getLedgerEntry(a, b)).toBeUndefined();
    await addFriend(b, a);
  });

  test('leaves the other user’s block of the caller', async () => {
    const [a, b] = await createFriends(app, 2);
    await blockUser(a, b);
    expectSuccess(await b.delete(`/blocks/${a.id}`));
    expect((await a.getBody('/blocks')).users).toHaveLength(1);
  });
});

test.each(['blocker', 'blocked'])('deleting the %s account erases the block', async (role) => {
  const [a, b] = await createFriends(app, 2);
  await blockUser(a, b);
  expectSuccess(await (role === 'blocker' ? a : b).delete('/me'));
  const isPairBlock = or(eq(blocks.blockerId, a.id), eq(blocks.blockedId, b.id));
  expect(await app.db.$count(blocks, isPairBlock)).toBe(0);
});
