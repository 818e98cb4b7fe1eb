import { describe, expect, test } from 'vitest';
import { useTestApp } from '../support/app';
import {
  buildParticipants,
  buildTrip,
  createTrip,
  editTrip,
  getBalances,
  VEHICLE_SNAPSHOT,
} from '../support/fixtures';
import {
  createGroup,
  createGroupGuest,
  createGroupOfStrangers,
  createGroupPayment,
  createGroupTrip,
  getNets,
  joinGroup,
  leaveGroup,
} from '../support/groups';
import { getOwnTotals, getTrip, listHistoryIds } from './support';
import {
  createFriends,
  createGuest,
  createUser,
  expectRefusal,
  expectSuccess,
} from '../support/users';

const app = await useTestApp();

/** A group of A, B and C, who are not friends. */
async function createStrangers(overrides = {}) {
  const { group, members } = await createGroupOfStrangers(app, 3, overrides);
  const [a, b, c] = members;
  return { group, members, a, b, c };
}

async function createFriendGroup() {
  const [a, b, c] = await createFriends(app, 3);
  return { group: await createGroup(a, [b, c]), a, b, c };
}

function sendGroupTrip(creator, group, driver, riders, overrides = {}) {
  return creator.post('/trips', buildTrip(driver, riders, { groupId: group.id, ...overrides }));
}

describe('a trip in a group', () => {
  test('moves the nets and no pair balance', async () => {
    const { group, a, b, c } = await createFriendGroup();
    await createGroupTrip(group, a, [b]);
    expect(await getNets(c, group, [a, b, c])).toEqual([600, -600, 0]);
    expect(await getBalances(a, b)).toEqual({});
  });

  test("is in History and its user filter, but not in the pair's activity", async () => {
    const { group, a, b, c } = await createFriendGroup();
    const { id } = await createGroupTrip(group, a, [b]);
    expect(await listHistoryIds(b, `userId=${a.id}`)).toEqual([id]);
    expect(await listHistoryIds(c)).toEqual([]);
    expect((await b.getBody(`/ledger/${a.id}/activity`)).items).toEqual([]);
  });

  test('counts for the leaderboard', async () => {
    const { group, a, b } = await createStrangers();
    await createGroupTrip(group, a, [b]);
    expect(await getOwnTotals(b)).toMatchObject({ totalKm: 100, tripCount: 1, spendCents: 600 });
  });

  test('earns badges', async () => {
    const { group, a, b } = await createStrangers();
    await createGroupTrip(group, a, [b], { oneWayKm: 101 });
    const { badges } = await b.getBody('/badges');
    expect(badges.find(({ badgeKey }) => badgeKey === 'iron_butt').earnedAt).not.toBeNull();
  });

  test('may be logged by a member who is not on it, with one participant', async () => {
    const { group, a, b, c } = await createStrangers();
    const trip = expectSuccess(await sendGroupTrip(c, group, a, []));
    expect(await getTrip(b, trip)).toMatchObject({ creatorId: c.id, creatorName: c.displayName });
    expect((await getOwnTotals(c)).tripCount).toBe(0);
  });

  test("may have another member's group guest as its driver", async () => {
    const { group, a, b } = await createStrangers();
    const guest = await createGroupGuest(a, group);
    expectSuccess(await sendGroupTrip(b, group, guest, [b]));
    expect(await getNets(a, group, [guest, b])).toEqual([600, -600]);
  });

  test('is changed only by its creator', async () => {
    const { group, a, b } = await createStrangers();
    const input = await createGroupTrip(group, a, [b]);
    expectRefusal(await editTrip(b, input, { price: 1 }), 404, 'not_found');
    expectRefusal(await b.delete(`/trips/${input.id}`), 404, 'not_found');
  });

  test('is refused for a non-member', async () => {
    const { group, a } = await createStrangers();
    expectRefusal(await sendGroupTrip(await createUser(app), group, a, []), 404, 'not_found');
  });

  test("is refused with the creator's own guest, who is not a member", async () => {
    const { group, a } = await createStrangers();
    expectRefusal(
      await sendGroupTrip(a, group, a, [await createGuest(a)]),
      409,
      'not_group_member',
    );
  });
});

describe('who reads it', () => {
  test('a late joiner does, with its revisions', async () => {
    const { group, a, b } = await createStrangers();
    const input = await createGroupTrip(group, a, [b]);
    expectSuccess(await editTrip(a, input, { price: 3 }));
    const joiner = await createUser(app);
    await joinGroup(joiner, group);
    expect((await joiner.getBody(`/trips/${input.id}/revisions`)).revisions).toMatchObject([
      { before: { price: 1.5 }, after: { price: 3 } },
    ]);
  });

  test('a member whom an edit took off it reads the current version', async () => {
    const { group, a, b, c } = await createStrangers();
    const input = await createGroupTrip(group, a, [b]);
    const edited = expectSuccess(
      await editTrip(a, input, { participants: buildParticipants([a], [c]) }),
    );
    expect(await getTrip(b, input)).toEqual(edited);
  });

  test('a former member does only if they were on it', async () => {
    const { group, a, b, c } = await createStrangers();
    const input = await createGroupTrip(group, a, [b], { fuelCostOverrideCents: 0 });
    for (const member of [b, c]) await leaveGroup(member, group);
    expect((await b.get(`/trips/${input.id}`)).status).toBe(200);
    expectRefusal(await c.get(`/trips/${input.id}`), 404, 'not_found');
    expectRefusal(await c.get(`/trips/${input.id}/revisions`), 404, 'not_found');
  });
});

describe('fuel', () => {
  test('costs nothing where receipts count it, and extra costs still count', async () => {
    const { group, a, b } = await createStrangers({ fuelSource: 'receipts' });
    const extraCosts = [{ kind: 'toll', amountCents: 500, payerId: b.id }];
    const input = await createGroupTrip(group, a, [b], { extraCosts, fuelCostOverrideCents: 900 });
    expect(await getTrip(a, input)).toMatchObject({
      price: null,
      fuelCostCents: 0,
      totalCost: 500,
    });
    expect(await getNets(a, group, [a, b])).toEqual([-250, 250]);
  });

  test('needs a price where distance counts it', async () => {
    const { group, a, b } = await createStrangers();
    expectRefusal(await sendGroupTrip(a, group, a, [b], { price: null }), 400, 'validation_failed');
  });
});

describe('a trip of CHF 2000 in a EUR group', () => {
  async function sendConvertedTrip(convertedTotalCents?: number) {
    const fixture = await createStrangers({ currency: 'EUR' });
    const { group, a, b, c } = fixture;
    const extraCosts = [{ kind: 'parking', amountCents: 800, payerId: b.id }];
    const overrides = { currency: 'CHF', extraCosts, convertedTotalCents };
    return { ...fixture, response: await sendGroupTrip(a, group, a, [b, c], overrides) };
  }

  test('moves the nets by the converted amounts', async () => {
    const { group, members, a } = await sendConvertedTrip(2127);
    expect(await getNets(a, group, members)).toEqual([1276 - 709, 851 - 709, -709]);
  });

  test("counts as spend in the group's currency until it is deleted", async () => {
    const { a, c, response } = await sendConvertedTrip(2127);
    expectSuccess(await c.patch('/me', { currency: 'EUR' }));
    expect((await getOwnTotals(c)).spendCents).toBe(709);
    expectSuccess(await a.delete(`/trips/${response.body.id}`));
    expect((await getOwnTotals(c)).spendCents).toBe(0);
  });

  test('is refused without convertedTotalCents', async () => {
    expectRefusal((await sendConvertedTrip()).response, 400, 'conversion_required');
  });
});

describe('an edit that moves a trip', () => {
  test('into a group turns its debts into nets', async () => {
    const { group, a, b } = await createFriendGroup();
    expectSuccess(await editTrip(a, await createTrip(a, [b]), { groupId: group.id }));
    expect(await getNets(a, group, [a, b])).toEqual([600, -600]);
    expect(await getBalances(a, b)).toEqual({});
    expect((await b.getBody(`/ledger/${a.id}/activity`)).items).toEqual([]);
  });

  test('into a group shows the other members no earlier version', async () => {
    const { group, a, b, c } = await createFriendGroup();
    const input = await createTrip(a, [b]);
    expectSuccess(await editTrip(a, input, { groupId: group.id }));
    expect(await c.getBody(`/trips/${input.id}/revisions`)).toEqual({
      revisions: [],
      additions: [],
      nextCursor: null,
    });
  });

  test('out of a group turns its nets into debts', async () => {
    const { group, a, b } = await createFriendGroup();
    expectSuccess(await editTrip(a, await createGroupTrip(group, a, [b]), { groupId: null }));
    expect(await getNets(a, group, [a, b])).toEqual([0, 0]);
    expect(await getBalances(a, b)).toEqual({ USD: 600 });
    expect((await b.getBody(`/ledger/${a.id}/activity`)).items).toHaveLength(1);
  });

  test('out of a group hides it from the other members, and resets their lists', async () => {
    const { group, a, b, c } = await createFriendGroup();
    const input = await createGroupTrip(group, a, [b]);
    const { changeSequence } = await c.getBody('/ledger');
    expectSuccess(await editTrip(a, input, { groupId: null }));
    expectRefusal(await c.get(`/trips/${input.id}`), 404, 'not_found');
    expect((await c.getBody(`/ledger?since=${changeSequence}`)).changes).toBeNull();
  });

  test('out of a group is refused unless the participants are friends', async () => {
    const { group, a, b } = await createStrangers();
    const input = await createGroupTrip(group, a, [b]);
    expectRefusal(await editTrip(a, input, { groupId: null }), 400, 'participant_not_friend');
  });

  test('to another group moves the nets of both', async () => {
    const { group, a, b } = await createStrangers();
    const otherGroup = await createGroup(a, [b]);
    expectSuccess(
      await editTrip(a, await createGroupTrip(group, a, [b]), { groupId: otherGroup.id }),
    );
    expect([await getNets(a, group, [b]), await getNets(a, otherGroup, [b])]).toEqual([
      [0],
      [-600],
    ]);
  });
});

describe('once a participant has settled and left', () => {
  async function createSettledTrip() {
    const fixture = await createStrangers();
    const { group, a, b } = fixture;
    const input = await createGroupTrip(group, a, [b]);
    await createGroupPayment(group, b, a, 600);
    await leaveGroup(b, group);
    return { ...fixture, input };
  }

  test('an edit that keeps their net is accepted', async () => {
    const { a, input } = await createSettledTrip();
    expect(expectSuccess(await editTrip(a, input, { note: 'Ski day' })).note).toBe('Ski day');
  });

  test('an edit or a deletion that moves their net is refused', async () => {
    const { a, input } = await createSettledTrip();
    expectRefusal(await editTrip(a, input, { price: 1 }), 409, 'former_member_net_change');
    expectRefusal(await a.delete(`/trips/${input.id}`), 409, 'former_member_net_change');
  });

  test('an edit that keeps their net but adds to their distance is refused', async () => {
    const { a, input } = await createSettledTrip();
    const changes = { oneWayKm: 5000, fuelCostOverrideCents: 1200 };
    expectRefusal(await editTrip(a, input, changes), 409, 'former_friend_debt_increase');
  });

  test('they cannot be put on a new trip', async () => {
    const { group, a, b } = await createSettledTrip();
    expectRefusal(await sendGroupTrip(a, group, a, [b]), 409, 'not_group_member');
  });
});

test('a creator who has left cannot change their trip', async () => {
  const { group, a, b } = await createStrangers();
  const input = await createGroupTrip(group, b, [a], { fuelCostOverrideCents: 0 });
  await leaveGroup(b, group);
  expectRefusal(await b.delete(`/trips/${input.id}`), 409, 'not_group_member');
});

describe('a member who has blocked the creator', () => {
  test('cannot be put on a trip', async () => {
    const { group, a, b } = await createStrangers();
    expectSuccess(await b.post('/blocks', { userId: a.id }));
    expectRefusal(await sendGroupTrip(a, group, a, [b]), 409, 'not_group_member');
  });

  test.each([
    ['share', { fuelCostOverrideCents: 2000 }],
    ['distance', { oneWayKm: 500 }],
  ])('cannot have their %s raised by an edit', async (_figure, changes) => {
    const { group, a, b } = await createStrangers();
    const input = await createGroupTrip(group, a, [b], { fuelCostOverrideCents: 1000 });
    expectSuccess(await b.post('/blocks', { userId: a.id }));
    expectRefusal(await editTrip(a, input, changes), 409, 'not_group_member');
  });
});

describe('deleting an account', () => {
  test('erases the places of a trip that it logged without being on it', async () => {
    const { group, a, b, c } = await createStrangers();
    const trip = expectSuccess(await sendGroupTrip(c, group, a, [b], { note: 'Ski day' }));
    expectSuccess(await c.delete('/me'));
    expect(await getTrip(a, trip)).toMatchObject({
      creatorName: 'RETIRED PLAYER',
      originLabel: '',
      note: null,
    });
  });

  test("erases the nickname of its vehicle from another member's trip and its revisions", async () => {
    const { group, a, b, c } = await createStrangers();
    const input = await createGroupTrip(group, a, [b], { vehicleOwnerId: c.id });
    expectSuccess(await editTrip(a, input, { price: 2 }));
    expectSuccess(await c.delete('/me'));
    const replies = [await getTrip(a, input), await a.getBody(`/trips/${input.id}/revisions`)];
    expect(JSON.stringify(replies)).not.toContain(input.vehicleSnapshot.nickname);
  });

  test('erases that nickname from the revisions of a trip that now has another vehicle', async () => {
    const { group, a, b, c } = await createStrangers();
    const vehicleSnapshot = { ...VEHICLE_SNAPSHOT, nickname: 'Lent van' };
    const input = await createGroupTrip(group, a, [b], { vehicleOwnerId: c.id, vehicleSnapshot });
    const ownVehicle = { vehicleOwnerId: null, vehicleSnapshot: VEHICLE_SNAPSHOT };
    expectSuccess(await editTrip(a, input, ownVehicle));
    expectSuccess(await c.delete('/me'));
    const revisions = await a.getBody(`/trips/${input.id}/revisions`);
    expect(JSON.stringify(revisions)).not.toContain(vehicleSnapshot.nickname);
  });

  test('keeps a trip on which no account remains', async () => {
    const { group, a, b } = await createStrangers();
    const input = await createGroupTrip(group, b, [await createGroupGuest(b, group)]);
    expectSuccess(await b.delete('/me'));
    expect((await getTrip(a, input)).totalCost).toBe(1200);
  });
});

test('the contacts include fellow members', async () => {
  const { a, b, c } = await createStrangers();
  expect((await a.getBody('/contacts')).contacts.map(({ id }) => id)).toEqual([b.id, c.id]);
});
