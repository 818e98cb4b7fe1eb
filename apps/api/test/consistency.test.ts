import { CURRENCIES, splitTrip } from '@pitsplit/shared';
import { parse } from 'csv-parse/sync';
import { beforeAll, describe, expect, test } from 'vitest';
import { useTestApp } from './support/app';
import { getBalances, getLedgerEntry, readAllPages } from './support/fixtures';
import { connectUser, useSecondInstance } from './support/instances';
import { createOperationRunner } from './support/random-operations';
import {
  filterTrips,
  omitZeros,
  recomputeBadgeProgress,
  recomputeBalances,
  recomputeLeaderboardEntry,
} from './support/recomputation';
import { createFriends, createGuest } from './support/users';

const app = await useTestApp();
const secondInstance = await useSecondInstance(app);

const EXPECTED_REFUSALS = ['overpayment', 'newer_settlement', 'trip_deleted'];
const listUnexpected = (responses) =>
  responses.filter(({ status, body }) => status >= 300 && !EXPECTED_REFUSALS.includes(body.code));

async function createGroup() {
  const users = await createFriends(app, 5);
  for (const user of users) user.guest = await createGuest(user);
  const everyone = [...users, ...users.map(({ guest }) => guest)];
  const pairs = users.flatMap((user) =>
    everyone.filter((other) => other !== user).map((other) => [user, other]),
  );
  return { users, pairs };
}

/** The rows of a pair's activity that count. Two users with no history answer 404. */
async function readActivity(user, other) {
  const url = `/ledger/${other.id}/activity?limit=25`;
  const items = (await user.get(url)).status === 404 ? [] : await readAllPages(user, url, 'items');
  return {
    trips: items.flatMap(({ trip }) => (trip?.status === 'active' ? [trip] : [])),
    settlements: items.flatMap(({ settlement }) =>
      settlement?.voidedAt === null ? [settlement] : [],
    ),
  };
}

async function expectActivityToMatchBalances(pairs) {
  for (const [user, other] of pairs) {
    expect(recomputeBalances(await readActivity(user, other), user.id, other.id)).toEqual(
      await getBalances(user, other),
    );
  }
}

describe('after 400 seeded random writes', () => {
  let users, pairs, trips, settlements;

  beforeAll(async () => {
    ({ users, pairs } = await createGroup());
    const { history, runOperation } = createOperationRunner(users, 1984);
    for (let index = 0; index < 400; index++)
      expect(listUnexpected([await runOperation()])).toEqual([]);
    trips = [...history.trips.values()].map((input) => ({ ...input, ...splitTrip(input) }));
    settlements = [...history.settlements.values()];
  }, 120_000);

  test('the run has left both trips and settlements', () => {
    expect(trips.length).toBeGreaterThan(30);
    expect(settlements.length).toBeGreaterThan(5);
  });

  test('balances and pair trip counts equal a recomputation', async () => {
    for (const [user, other] of pairs) {
      expect(await getBalances(user, other)).toEqual(
        recomputeBalances({ trips, settlements }, user.id, other.id),
      );
      const entry = await getLedgerEntry(user, other);
      if (entry) expect(entry.tripCount).toBe(filterTrips(trips, user.id, other.id).length);
    }
  });

  test.each(['', '2025-05', '2025-06'])(
    'leaderboard totals for month "%s" equal a recomputation',
    async (month) => {
      const { entries } = await users[0].getBody(
        month ? `/leaderboard?month=${month}` : '/leaderboard',
      );
      const countedTrips = trips.filter(({ tripAt }) => tripAt.startsWith(month));
      expect(entries).toHaveLength(users.length);
      for (const { user, ...totals } of entries)
        expect(totals).toEqual(recomputeLeaderboardEntry(countedTrips, user.id));
    },
  );

  test('badge progress equals a recomputation', async () => {
    for (const user of users) {
      const { badges } = await user.getBody('/badges');
      const progressByKey = Object.fromEntries(
        badges.map(({ badgeKey, progress }) => [badgeKey, progress]),
      );
      expect(progressByKey).toMatchObject(recomputeBadgeProgress(trips, user.id));
    }
  });

  test('activity rows add up to each balance', () => expectActivityToMatchBalances(pairs));

  test('CSV rows add up to each balance', async () => {
    for (const user of users) {
      const rows = parse(await user.getBody('/export'), { bom: true, columns: true });
      for (const other of users.filter((candidate) => candidate !== user)) {
        const sums = {};
        for (const { Currency, 'Owed to you': amount } of rows.filter(
          (row) => row.With === other.displayName,
        )) {
          sums[Currency] =
            (sums[Currency] ?? 0) + Math.round(amount * 10 ** CURRENCIES[Currency].minorDigits);
        }
        expect(omitZeros(sums)).toEqual(await getBalances(user, other));
      }
    }
  });
});

test('concurrent writes on two instances neither deadlock nor lose an update', async () => {
  const { users, pairs } = await createGroup();
  const { runOperation } = createOperationRunner(
    users.map((user, index) => (index % 2 ? connectUser(secondInstance, user) : user)),
    1986,
  );
  for (let round = 0; round < 12; round++) {
    expect(listUnexpected(await Promise.all(Array.from({ length: 24 }, runOperation)))).toEqual([]);
  }

  await expectActivityToMatchBalances(pairs);
  for (const user of users) {
    const trips = (await readAllPages(user, '/trips?limit=100', 'trips')).filter(
      ({ status }) => status === 'active',
    );
    const { tripCount, totalKm } = recomputeLeaderboardEntry(trips, user.id);
    expect((await user.getBody('/ledger')).totals).toEqual({ tripCount, totalKm });
  }
});
