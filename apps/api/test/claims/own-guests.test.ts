import { LIMITS } from '@pitsplit/shared';
import { describe, expect, test } from 'vitest';
import { WRONG_CODE_LIMITS } from '../../src/limits';
import { ROWS_PER_STATEMENT } from '../../src/services/batches';
import { useTestApp } from '../support/app';
import { claimGuest, createClaimCode, sendClaim } from './requests';
import { dumpDatabase, queryRows } from '../support/database';
import {
  buildParticipants,
  buildSettlement,
  buildTrip,
  createRoute,
  createSettlement,
  createTrip,
  editTrip,
  getBalances,
  getLedgerEntry,
} from '../support/fixtures';
import { lockUserRow } from '../support/locks';
import { listBalanceSums } from '../support/movements';
import {
  addFriend,
  createFriends,
  createGuest,
  createIdempotencyHeader,
  createUser,
  expectRefusal,
  expectSuccess,
} from '../support/users';

const app = await useTestApp();

const UNKNOWN_CODE = 'K7QM2XAB'.repeat(3);

/** `guest` owes `owner` 6.00. `claimant` is a stranger to both. */
async function createIndebtedGuest() {
  const owner = await createUser(app, 'Ace');
  const claimant = await createUser(app, 'Una');
  const guest = await createGuest(owner);
  const trip = await createTrip(owner, [guest]);
  return { owner, claimant, guest, trip };
}

const withCost = (fuelCostOverrideCents: number) => ({ fuelCostOverrideCents });

test('G owes A 400 and U 300, and U owes A 100: after the claim U owes A 500', async () => {
  const [a, u] = await createFriends(app, 2);
  const g = await createGuest(a);
  await createTrip(a, [g], withCost(800));
  await createTrip(a, [], { ...withCost(900), participants: buildParticipants([u], [a, g]) });
  await createTrip(a, [u], withCost(800));
  expect([await getBalances(a, g), await getBalances(u, g), await getBalances(a, u)]).toEqual([
    { USD: 400 },
    { USD: 300 },
    { USD: 100 },
  ]);

  await claimGuest(u, a, g);

  expect((await a.getBody('/ledger')).entries).toMatchObject([
    { user: { id: u.id }, balances: [{ currency: 'USD', netCents: 500 }] },
  ]);
  expect((await u.getBody('/ledger')).entries).toMatchObject([
    { user: { id: a.id }, balances: [{ currency: 'USD', netCents: -500 }] },
  ]);
});

describe('after a claim', async () => {
  const { owner, claimant, guest, trip } = await createIndebtedGuest();
  const longTrip = await createTrip(owner, [guest], { oneWayKm: 150 });
  const settlement = await createSettlement(guest, owner, 400);
  const route = await createRoute(owner);
  await createTrip(owner, [guest], { routeId: route.id, ...withCost(0) });
  const { changeSequence } = await owner.getBody('/ledger');
  await claimGuest(claimant, owner, guest);

  test("the claimant is the owner's friend, with the guest's balance and trip count", async () => {
    expect(await getLedgerEntry(owner, claimant)).toMatchObject({
      isFriend: true,
      tripCount: 3,
      balances: [{ currency: 'USD', netCents: 2000 }],
    });
  });

  test('the guest has disappeared', async () => {
    expect(await getLedgerEntry(owner, guest)).toBeUndefined();
    expect((await owner.getBody('/contacts')).contacts).toEqual([
      { id: claimant.id, displayName: 'Una' },
    ]);
    expectRefusal(await owner.get(`/ledger/${guest.id}/activity`), 404, 'not_found');
  });

  test("the pair's history has the guest's trips and payments", async () => {
    const { items } = await claimant.getBody(`/ledger/${owner.id}/activity`);
    expect(items.map((item) => item[item.type].id)).toEqual(
      expect.arrayContaining([trip.id, longTrip.id, settlement.id]),
    );
    expect(JSON.stringify(items)).not.toContain(guest.id);
  });

  test("the guest's distance and spend are ranked as the claimant's", async () => {
    const { entries } = await claimant.getBody('/leaderboard');
    expect(entries.find(({ user }) => user.id === claimant.id)).toMatchObject({
      tripCount: 3,
      totalKm: 500,
      spendCents: 2400,
    });
  });

  test("the guest's trips earn badges", async () => {
    const { badges } = await claimant.getBody('/badges');
    expect(badges.find(({ badgeKey }) => badgeKey === 'iron_butt').earnedAt).not.toBeNull();
  });

  test("the owner's saved route takes the claimant", async () => {
    const [{ usualTrip }] = (await owner.getBody('/routes')).routes;
    expect(usualTrip.participants.map(({ userId }) => userId)).toEqual(
      [owner.id, claimant.id].sort(),
    );
  });

  test("the owner's phone is told to reload its lists", async () => {
    expect((await owner.getBody(`/ledger?since=${changeSequence}`)).changes).toBeNull();
  });

  test('the owner is notified', async () => {
    expect((await owner.getBody('/notifications')).items).toMatchObject([
      { type: 'guest_claimed', actor: { id: claimant.id } },
    ]);
  });

  test('each balance is the sum of its movements', async () => {
    const sums = await listBalanceSums(app);
    expect(sums.filter(({ netCents, movedCents }) => netCents !== movedCents)).toEqual([]);
  });
});

describe('a trip that had both the guest and the claimant', () => {
  async function createSharedTrip() {
    const [owner, claimant, rider] = await createFriends(app, 3);
    const guest = await createGuest(owner);
    const trip = await createTrip(owner, [claimant, rider, guest]);
    return { owner, claimant, rider, guest, trip };
  }

  test('counts once, with both shares', async () => {
    const { owner, claimant, guest } = await createSharedTrip();
    await claimGuest(claimant, owner, guest);
    expect((await claimant.getBody('/ledger')).totals).toEqual({ tripCount: 1, totalKm: 100 });
    expect(await getLedgerEntry(owner, claimant)).toMatchObject({
      tripCount: 1,
      balances: [{ netCents: 600 }],
    });
  });

  test('keeps both shares when its price is edited', async () => {
    const { owner, claimant, rider, guest, trip } = await createSharedTrip();
    await claimGuest(claimant, owner, guest);
    const { participants } = await owner.getBody(`/trips/${trip.id}`);
    expectSuccess(await editTrip(owner, trip, { participants, price: 3 }));
    expect(await getBalances(owner, claimant)).toEqual({ USD: 1200 });
    expect(await getBalances(owner, rider)).toEqual({ USD: 600 });
  });

  test('leaves a share that the claimant declined with the creator', async () => {
    const { owner, claimant, rider, guest, trip } = await createSharedTrip();
    expectSuccess(await claimant.post(`/trips/${trip.id}/decline`));
    await claimGuest(claimant, owner, guest);
    expect(await getBalances(owner, claimant)).toEqual({ USD: 300 });

    expectSuccess(await owner.delete(`/trips/${trip.id}`));
    expect([await getBalances(owner, claimant), await getBalances(owner, rider)]).toEqual([{}, {}]);
  });
});

test('a payment between the guest and the claimant disappears with their balance', async () => {
  const [owner, claimant] = await createFriends(app, 2);
  const guest = await createGuest(owner);
  await createTrip(owner, [], { participants: buildParticipants([claimant], [owner, guest]) });
  const settlement = await createSettlement(guest, claimant, 100);
  await claimGuest(claimant, owner, guest);

  expect((await claimant.getBody('/ledger')).entries).toHaveLength(1);
  expectRefusal(await claimant.post(`/settlements/${settlement.id}/void`), 404, 'not_found');
});

test("a trip's earlier versions stay readable", async () => {
  const [owner, rider] = await createFriends(app, 2);
  const guest = await createGuest(owner);
  const trip = await createTrip(owner, [rider, guest]);
  expectSuccess(await editTrip(owner, trip, { participants: buildParticipants([owner], [guest]) }));
  await claimGuest(await createUser(app), owner, guest);

  expect((await rider.getBody(`/trips/${trip.id}`)).participants).toHaveLength(3);
  expect((await owner.getBody(`/trips/${trip.id}/revisions`)).revisions).toHaveLength(1);
});

test('a history that takes several statements is claimed whole', async () => {
  const { owner, claimant, guest } = await createIndebtedGuest();
  for (let count = 0; count < ROWS_PER_STATEMENT; count++) await createTrip(owner, [guest]);
  await claimGuest(claimant, owner, guest);
  expect(await getLedgerEntry(claimant, owner)).toMatchObject({
    tripCount: ROWS_PER_STATEMENT + 1,
    balances: [{ netCents: -600 * (ROWS_PER_STATEMENT + 1) }],
  });
}, 60_000);

test("the guest's balances with another guest and with a deleted account pass too", async () => {
  const [owner, driver] = await createFriends(app, 2);
  const [guest, otherGuest] = [await createGuest(owner), await createGuest(owner, 'Pop')];
  await createTrip(owner, [], { participants: buildParticipants([driver], [owner, guest]) });
  await createTrip(owner, [], { participants: buildParticipants([guest], [owner, otherGuest]) });
  expectSuccess(await driver.delete('/me'));
  const claimant = await createUser(app);
  await claimGuest(claimant, owner, guest);

  expect(await getBalances(claimant, driver)).toEqual({ USD: -400 });
  expect(await getBalances(claimant, otherGuest)).toEqual({ USD: 400 });
});

describe('a write that was queued before the claim', () => {
  async function createClaimedGuest() {
    const context = await createIndebtedGuest();
    await claimGuest(context.claimant, context.owner, context.guest);
    return context;
  }

  test('logs a trip for the claimant', async () => {
    const { owner, claimant, guest } = await createClaimedGuest();
    await createTrip(owner, [guest]);
    expect(await getBalances(owner, claimant)).toEqual({ USD: 1200 });
  });

  test("edits the claimant's trip", async () => {
    const { owner, claimant, trip } = await createClaimedGuest();
    expectSuccess(await editTrip(owner, trip, { price: 3 }));
    expect(await getBalances(owner, claimant)).toEqual({ USD: 1200 });
  });

  test("records the claimant's payment", async () => {
    const { owner, claimant, guest } = await createClaimedGuest();
    await createSettlement(guest, owner, 600);
    expect(await getBalances(owner, claimant)).toEqual({});
  });

  test('renames no one', async () => {
    const { owner, claimant, guest } = await createClaimedGuest();
    expectSuccess(await owner.patch(`/guests/${guest.id}`, { displayName: 'Nan' }));
    expect((await getLedgerEntry(owner, claimant)).user.displayName).toBe('Una');
  });

  test('counts a repeated create once', async () => {
    const { owner, claimant, trip } = await createClaimedGuest();
    expectSuccess(await owner.post('/trips', trip));
    expect(await getBalances(owner, claimant)).toEqual({ USD: 600 });
  });
});

describe('a claim code', () => {
  test('has 120 bits and is stored hashed', async () => {
    const { owner, guest } = await createIndebtedGuest();
    const code = await createClaimCode(owner, guest);
    expect(code).toMatch(/^[A-HJ-NP-Z2-9]{24}$/);
    expect(await dumpDatabase(app)).not.toContain(code);
  });

  test("cannot be created for someone else's guest", async () => {
    const { claimant, guest } = await createIndebtedGuest();
    expectRefusal(await claimant.post(`/guests/${guest.id}/claim-code`), 404, 'not_found');
  });

  test('cannot be created for a claimed guest', async () => {
    const { owner, claimant, guest } = await createIndebtedGuest();
    await claimGuest(claimant, owner, guest);
    expectRefusal(await owner.post(`/guests/${guest.id}/claim-code`), 404, 'not_found');
  });

  test('works once', async () => {
    const { owner, claimant, guest } = await createIndebtedGuest();
    const code = await createClaimCode(owner, guest);
    expectSuccess(await sendClaim(claimant, code));
    expectRefusal(await sendClaim(await createUser(app), code), 404, 'unknown_invite_code');
  });

  test.each([
    ['with', createIdempotencyHeader()],
    ['without', {}],
  ])('can be repeated by its claimant %s an Idempotency-Key', async (_name, headers) => {
    const { owner, claimant, guest } = await createIndebtedGuest();
    const code = await createClaimCode(owner, guest);
    const firstReply = await sendClaim(claimant, code, headers);
    expect(await sendClaim(claimant, code, headers)).toEqual(firstReply);
    expect(await getBalances(owner, claimant)).toEqual({ USD: 600 });
  });

  test.each([
    ['it is replaced', (owner, guest) => owner.post(`/guests/${guest.id}/claim-code`)],
    ['the guest is removed', (owner, guest) => owner.delete(`/guests/${guest.id}`)],
    ["the owner's account is deleted", (owner) => owner.delete('/me')],
  ])('expires when %s', async (_name, sendRequest) => {
    const owner = await createUser(app);
    const guest = await createGuest(owner);
    const code = await createClaimCode(owner, guest);
    expectSuccess(await sendRequest(owner, guest));
    expectRefusal(await sendClaim(await createUser(app), code), 404, 'unknown_invite_code');
  });

  test("is refused for the guest's owner", async () => {
    const { owner, guest } = await createIndebtedGuest();
    const code = await createClaimCode(owner, guest);
    expectRefusal(await sendClaim(owner, code), 409, 'own_invite_code');
  });

  test('counts as a wrong code when it is unknown', async () => {
    const user = await createUser(app);
    for (let count = 0; count < WRONG_CODE_LIMITS.perAccount; count++) {
      await sendClaim(user, UNKNOWN_CODE);
    }
    expectRefusal(await sendClaim(user, UNKNOWN_CODE), 429, 'too_many_attempts');
  });
});

describe('blocks and limits', () => {
  test('a claimant whom the owner has blocked sees an unknown code', async () => {
    const { owner, claimant, guest } = await createIndebtedGuest();
    await addFriend(owner, claimant);
    expectSuccess(await owner.post('/blocks', { userId: claimant.id }));
    const code = await createClaimCode(owner, guest);
    expectRefusal(await sendClaim(claimant, code), 404, 'unknown_invite_code');
  });

  test('a claim cannot open a balance with someone who has blocked the claimant', async () => {
    const [owner, claimant, driver] = await createFriends(app, 3);
    const guest = await createGuest(owner);
    await createTrip(owner, [], { participants: buildParticipants([driver], [owner, guest]) });
    expectSuccess(await driver.post('/blocks', { userId: claimant.id }));
    const code = await createClaimCode(owner, guest);
    expectRefusal(await sendClaim(claimant, code), 404, 'unknown_invite_code');
  });

  test('a claimant who has blocked the owner is told so', async () => {
    const { owner, claimant, guest } = await createIndebtedGuest();
    await addFriend(owner, claimant);
    expectSuccess(await claimant.post('/blocks', { userId: owner.id }));
    const code = await createClaimCode(owner, guest);
    expectRefusal(await sendClaim(claimant, code), 409, 'user_blocked');
  });

  test("a claim past the owner's limit of friends changes nothing", async () => {
    const { owner, claimant, guest } = await createIndebtedGuest();
    await queryRows(
      app,
      `with friends as (insert into users (kind) select 'account' from generate_series(1, $2) returning id)
       insert into friendships (user_a, user_b) select least(id, $1), greatest(id, $1) from friends`,
      [owner.id, LIMITS.friends],
    );
    const code = await createClaimCode(owner, guest);
    expectRefusal(await sendClaim(claimant, code), 409, 'limit_reached');
    expect(await getBalances(owner, guest)).toEqual({ USD: 600 });
  });
});

describe('concurrency', () => {
  test('one of several simultaneous claims succeeds', async () => {
    const { owner, claimant, guest } = await createIndebtedGuest();
    const code = await createClaimCode(owner, guest);
    const claimants = [claimant, await createUser(app), await createUser(app)];
    const replies = await Promise.all(claimants.map((user) => sendClaim(user, code)));

    expect(replies.map(({ status }) => status).sort()).toEqual([200, 404, 404]);
    expect((await owner.getBody('/ledger')).entries).toMatchObject([
      { kind: 'account', balances: [{ netCents: 600 }] },
    ]);
  });

  test('two guests of one trip are claimed simultaneously', async () => {
    const owner = await createUser(app);
    const guests = [await createGuest(owner), await createGuest(owner, 'Pop')];
    await createTrip(owner, [], {
      participants: buildParticipants([guests[0]], [owner, guests[1]]),
    });
    const claimants = [await createUser(app), await createUser(app)];
    await Promise.all(claimants.map((user, index) => claimGuest(user, owner, guests[index])));
    expect(await getBalances(claimants[0], claimants[1])).toEqual({ USD: 400 });
  });

  // The lock holds the first request, so the second lists its users before the first commits.
  describe.each([
    ['a new trip', 1200, ({ owner, guest }) => owner.post('/trips', buildTrip(owner, [guest]))],
    ['an edit', 1200, ({ owner, trip }) => editTrip(owner, trip, { price: 3 })],
    ['a deletion', undefined, ({ owner, trip }) => owner.delete(`/trips/${trip.id}`)],
    [
      'a payment',
      500,
      ({ owner, guest }) => owner.post('/settlements', buildSettlement(guest, owner, 100)),
    ],
  ])('a claim that races %s', (_name, expectedCents, sendWrite) => {
    test.each(['claim', 'write'])('applies both when the %s is first', async (firstName) => {
      const context = await createIndebtedGuest();
      const { owner, claimant, guest } = context;
      const code = await createClaimCode(owner, guest);
      const requests = [() => sendClaim(claimant, code), () => sendWrite(context)];
      const [sendFirst, sendSecond] = firstName === 'claim' ? requests : requests.toReversed();

      const lock = await lockUserRow(app, guest.id);
      const firstReply = sendFirst();
      await lock.waitForWaiters(1);
      const secondReply = sendSecond();
      await lock.release();
      (await Promise.all([firstReply, secondReply])).forEach(expectSuccess);

      expect((await getBalances(owner, claimant)).USD).toBe(expectedCents);
      expect(await getLedgerEntry(owner, guest)).toBeUndefined();
    });
  });
});
