import { randomUUID } from 'node:crypto';
import { LIMITS } from '@pitsplit/shared';
import { describe, expect, test } from 'vitest';
import { useTestApp } from './support/app';
import { readAllPages, VEHICLE_SNAPSHOT } from './support/fixtures';
import {
  buildGroup,
  createExpense,
  createGroup,
  createGroupOfStrangers,
  createGroupPayment,
  createGroupTrip,
  getGroup,
  joinGroup,
} from './support/groups';
import {
  createFriends,
  createIdempotencyHeader,
  createUser,
  expectRefusal,
  expectSuccess,
} from './support/users';

const app = await useTestApp();

const listMemberIds = ({ members }) => members.map(({ user }) => user.id);

describe('creating a group', () => {
  test('its creator owns it, and is its only member', async () => {
    const owner = await createUser(app);
    const input = buildGroup({ currency: 'EUR', fuelSource: 'receipts' });
    expect(expectSuccess(await owner.post('/groups', input))).toMatchObject({
      ...input,
      ownerId: owner.id,
      joinCode: expect.stringMatching(/^[A-HJ-NP-Z2-9]{8}$/),
      totalCents: 0,
      firstEntryAt: null,
      members: [{ user: { id: owner.id, displayName: 'Ace' }, netCents: 0 }],
      suggestedPayments: [],
    });
  });

  test('the listed friends become members', async () => {
    const users = await createFriends(app, 3);
    const memberIds = users.map(({ id }) => id);
    expect(listMemberIds(await createGroup(users[1], [], { memberIds }))).toEqual(memberIds);
  });

  test('a listed stranger is refused', async () => {
    const [owner, stranger] = [await createUser(app), await createUser(app)];
    const response = await owner.post('/groups', buildGroup({ memberIds: [stranger.id] }));
    expectRefusal(response, 400, 'participant_not_friend');
  });

  test('a repeat gives the same group', async () => {
    const [owner, input] = [await createUser(app), buildGroup()];
    expect(await owner.post('/groups', input)).toEqual(await owner.post('/groups', input));
  });

  test('an id with other content is refused', async () => {
    const owner = await createUser(app);
    const { id } = await createGroup(owner);
    expectRefusal(
      await owner.post('/groups', buildGroup({ id, name: 'Coast' })),
      409,
      'id_conflict',
    );
  });

  test.each(['', ' ', 'x'.repeat(LIMITS.groupNameLength + 1)])(
    'the name %j is refused',
    async (name) => {
      const owner = await createUser(app);
      expectRefusal(await owner.post('/groups', buildGroup({ name })), 400, 'validation_failed');
    },
  );

  test('a user at the limit of groups can neither create nor join one', async () => {
    const [user, other] = [await createUser(app), await createUser(app)];
    for (let index = 0; index < LIMITS.groups; index++) await createGroup(user);
    expectRefusal(await user.post('/groups', buildGroup()), 409, 'limit_reached');
    const { joinCode: code } = await createGroup(other);
    expectRefusal(await user.post('/groups/join', { code }), 409, 'limit_reached');
  });
});

describe('settings', () => {
  test('the owner changes them before the first entry', async () => {
    const { group, members } = await createGroupOfStrangers(app, 2);
    const changes = { name: 'Coast', currency: 'CHF', fuelSource: 'receipts' };
    expectSuccess(await members[0].patch(`/groups/${group.id}`, changes));
    expect(await getGroup(members[1], group)).toMatchObject(changes);
  });

  test.each([
    ['trip', { fuelSource: 'receipts' }, (group, a, b) => createGroupTrip(group, a, [b])],
    ['expense', { currency: 'CHF' }, (group, a, b) => createExpense(group, a, [b], 100)],
    ['payment', { currency: 'CHF' }, (group, a, b) => createGroupPayment(group, a, b, 100)],
  ])('the first %s fixes %j', async (_type, changes, createEntry) => {
    const { group, members } = await createGroupOfStrangers(app, 2);
    await createEntry(group, ...members);
    expectRefusal(await members[0].patch(`/groups/${group.id}`, changes), 409, 'group_has_entries');
  });

  test('a group with entries can be renamed', async () => {
    const { group, members } = await createGroupOfStrangers(app, 2);
    await createGroupTrip(group, members[0], [members[1]]);
    const changes = { name: 'Coast', currency: group.currency };
    expect((await members[0].patch(`/groups/${group.id}`, changes)).body.name).toBe('Coast');
  });

  test('another member can neither rename it nor replace its code', async () => {
    const {
      group,
      members: [, member],
    } = await createGroupOfStrangers(app, 2);
    expectRefusal(
      await member.patch(`/groups/${group.id}`, { name: 'Coast' }),
      409,
      'not_group_owner',
    );
    expectRefusal(await member.post(`/groups/${group.id}/join-code`), 409, 'not_group_owner');
  });

  test('only the new code joins after a replacement', async () => {
    const [owner, joiner] = [await createUser(app), await createUser(app)];
    const group = await createGroup(owner);
    const replaced = expectSuccess(await owner.post(`/groups/${group.id}/join-code`));
    expectRefusal(
      await joiner.post('/groups/join', { code: group.joinCode }),
      404,
      'unknown_invite_code',
    );
    expect((await joinGroup(joiner, replaced)).id).toBe(group.id);
  });

  test('a replayed replacement keeps the code', async () => {
    const [owner, header] = [await createUser(app), createIdempotencyHeader()];
    const url = `/groups/${(await createGroup(owner)).id}/join-code`;
    expect(await owner.post(url, undefined, header)).toEqual(
      await owner.post(url, undefined, header),
    );
  });
});

describe('archiving', () => {
  async function createArchivedGroup() {
    const { group, members } = await createGroupOfStrangers(app, 3);
    expectSuccess(await members[0].post(`/groups/${group.id}/archive`));
    const isArchived = async (viewer = members[0]) => (await getGroup(viewer, group)).isArchived;
    return { group, members, isArchived };
  }

  test('concerns only the caller', async () => {
    const { members, isArchived } = await createArchivedGroup();
    expect([await isArchived(), await isArchived(members[1])]).toEqual([true, false]);
  });

  test('can be undone', async () => {
    const { group, members, isArchived } = await createArchivedGroup();
    expectSuccess(await members[0].delete(`/groups/${group.id}/archive`));
    expect(await isArchived()).toBe(false);
  });

  test('is refused at an open net', async () => {
    const {
      group,
      members: [a, b],
    } = await createGroupOfStrangers(app, 2);
    await createGroupTrip(group, a, [b]);
    expectRefusal(await b.post(`/groups/${group.id}/archive`), 409, 'open_balance');
  });

  test('ends with the first entry that moves the net', async () => {
    const {
      group,
      members: [a, b, c],
      isArchived,
    } = await createArchivedGroup();
    await createGroupTrip(group, b, [c]);
    expect(await isArchived()).toBe(true);
    await createGroupTrip(group, b, [a]);
    expect(await isArchived()).toBe(false);
  });
});

describe('the defaults for the next entry', () => {
  test('drivers holds the last active trip that each member drove', async () => {
    const {
      group,
      members: [a, b, c],
    } = await createGroupOfStrangers(app, 3);
    const vehicleSnapshot = { ...VEHICLE_SNAPSHOT, nickname: 'Van' };
    const [earlier, later, latest] = [1, 2, 3].map((day) => `2025-06-0${day}T08:00:00+02:00`);
    await createGroupTrip(group, a, [c], { tripAt: later, price: 1.6 });
    await createGroupTrip(group, a, [c], { tripAt: earlier, price: 1.7 });
    await createGroupTrip(group, b, [a], { tripAt: latest, vehicleSnapshot });
    const deleted = await createGroupTrip(group, a, [c], { tripAt: latest, price: 1.8 });
    expectSuccess(await a.delete(`/trips/${deleted.id}`));

    expect((await getGroup(c, group)).drivers).toMatchObject([
      { userId: a.id, vehicleOwnerId: a.id, price: 1.6, tripAt: later },
      { userId: b.id, vehicleOwnerId: b.id, vehicleSnapshot },
    ]);
  });

  test('rates holds the last entry in each other currency', async () => {
    const {
      group,
      members: [a, b],
    } = await createGroupOfStrangers(app, 2);
    const at = '2025-06-20T08:00:00+02:00';
    await createGroupTrip(group, a, [b], {
      currency: 'CHF',
      convertedTotalCents: 1300,
      tripAt: at,
    });
    await createExpense(group, a, [b], 1000, { currency: 'CHF', convertedTotalCents: 1200 });
    await createExpense(group, a, [b], -500, { currency: 'EUR', convertedTotalCents: -550 });

    expect((await getGroup(b, group)).rates).toMatchObject([
      { currency: 'CHF', totalCents: 1200, convertedTotalCents: 1300, at },
      { currency: 'EUR', totalCents: 500, convertedTotalCents: 550 },
    ]);
  });
});

describe('the timeline', () => {
  const getRecord = (item) => item[item.type];
  const readTimeline = (viewer, group) =>
    readAllPages(viewer, `/groups/${group.id}/entries?limit=2`, 'items');

  test('a late joiner pages through every kind of entry, newest first', async () => {
    const {
      group,
      members: [a, b],
    } = await createGroupOfStrangers(app, 2);
    const getTime = (day) => `2025-06-0${day}T08:00:00Z`;
    const entries = [
      await createGroupPayment(group, b, a, 100),
      await createGroupTrip(group, a, [b], { tripAt: getTime(4) }),
      await createExpense(group, a, [b], 100, { spentAt: getTime(3) }),
      await createGroupTrip(group, a, [b], { tripAt: getTime(2) }),
      await createExpense(group, a, [b], 100, { spentAt: getTime(1) }),
    ];
    const joiner = await createUser(app);
    await joinGroup(joiner, group);

    const items = await readTimeline(joiner, group);
    expect(items.map((item) => getRecord(item).id)).toEqual(entries.map(({ id }) => id));
  });

  test('entries at one instant are each listed once', async () => {
    const {
      group,
      members: [a, b],
    } = await createGroupOfStrangers(app, 2);
    const ids = Array.from({ length: 6 }, () => randomUUID());
    const at = '2025-06-01T08:00:00Z';
    for (const id of ids.slice(0, 3)) await createGroupTrip(group, a, [b], { id, tripAt: at });
    for (const id of ids.slice(3)) await createExpense(group, a, [b], 100, { id, spentAt: at });

    const items = await readTimeline(b, group);
    expect(items.map((item) => getRecord(item).id)).toEqual(ids.sort().reverse());
  });

  test('deleted and voided entries stay listed, and leave the totals and dates', async () => {
    const {
      group,
      members: [a, b],
    } = await createGroupOfStrangers(app, 2);
    const trip = await createGroupTrip(group, a, [b]);
    const payment = await createGroupPayment(group, b, a, 100);
    expectSuccess(await a.delete(`/trips/${trip.id}`));
    expectSuccess(await a.post(`/settlements/${payment.id}/void`));

    expect((await readTimeline(b, group)).map(getRecord)).toMatchObject([
      { voidedBy: a.id },
      { status: 'deleted' },
    ]);
    expect(await getGroup(b, group)).toMatchObject({
      totalCents: 0,
      tripCount: 0,
      totalKm: 0,
      lastEntryAt: null,
    });
  });
});
