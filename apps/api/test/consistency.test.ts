import { CURRENCIES, sumNumbers } from '@pitsplit/shared';
import { parse } from 'csv-parse/sync';
import { beforeAll, describe, expect, test } from 'vitest';
import { readStoredMonths, recomputeMonths, rerunMonthBackfill } from './months/recomputation';
import { useTestApp } from './support/app';
import { getBalances, getLedgerEntry, readAllPages } from './support/fixtures';
import { createFriendGroup } from './support/groups';
import { connectUser, useSecondInstance } from './support/instances';
import { createOperationRunner } from './support/random-operations';
import {
  filterTrips,
  omitZeros,
  recomputeBadgeProgress,
  recomputeBalances,
  recomputeGroup,
  recomputeLeaderboardEntry,
  toExpenseEntry,
} from './support/recomputation';

const app = await useTestApp();
const secondInstance = await useSecondInstance(app);

/** What a write can meet after an earlier or a concurrent one. */
const EXPECTED_REFUSALS = [
  ...['overpayment', 'trip_deleted', 'expense_deleted', 'not_found', 'unknown_invite_code'],
  ...['not_group_member', 'former_member_net_change', 'open_balance', 'void_unavailable'],
];
const listUnexpected = (responses) =>
  responses.filter(({ status, body }) => status >= 300 && !EXPECTED_REFUSALS.includes(body.code));

async function createScenario() {
  const { users, group } = await createFriendGroup(app);
  const everyone = [...users, ...users.map(({ guest }) => guest)];
  const pairs = users.flatMap((user) =>
    everyone.filter((other) => other !== user).map((other) => [user, other]),
  );
  return { users, group, pairs };
}

/** The records among `items` that count. */
function listActiveRecords(items) {
  return {
    trips: items.flatMap(({ trip }) => (trip?.status === 'active' ? [trip] : [])),
    expenses: items.flatMap(({ expense }) =>
      expense?.status === 'active' ? [toExpenseEntry(expense)] : [],
    ),
    settlements: items.flatMap(({ settlement }) =>
      settlement?.voidedAt === null ? [settlement] : [],
    ),
  };
}

/** Two users with no history answer 404. */
async function readActivity(user, other) {
  const url = `/ledger/${other.id}/activity?limit=25`;
  return listActiveRecords(
    (await user.get(url)).status === 404 ? [] : await readAllPages(user, url, 'items'),
  );
}

async function readTimeline(member, group) {
  return listActiveRecords(
    await readAllPages(member, `/groups/${group.id}/entries?limit=25`, 'items'),
  );
}

/** The listed nets sum to zero, so no unlisted member has one. */
async function expectGroupToMatch(member, { id }, records) {
  const group = await member.getBody(`/groups/${id}`);
  const memberIds = group.members.map(({ user }) => user.id);
  expect(group).toMatchObject(recomputeGroup(records, id, memberIds));
  expect(sumNumbers(group.members.map(({ netCents }) => netCents))).toBe(0);
}

/** Polls as the app does, and keeps each record at the newest version that the feed has given. */
function createFeedReader(member, group) {
  const itemsById = new Map();
  let since = 0;
  async function readChanges() {
    const { changeSequence, changes } = await member.getBody(`/ledger?since=${since}`);
    expect(changeSequence).toBeGreaterThanOrEqual(since);
    since = changeSequence;
    if (!changes) itemsById.clear();
    const items = changes
      ? ['trip', 'expense', 'settlement'].flatMap((type) =>
          changes[`${type}s`].map((record) => ({ type, [type]: record })),
        )
      : await readAllPages(member, `/groups/${group.id}/entries?limit=100`, 'items');
    for (const item of items) itemsById.set(item[item.type].id, item);
  }
  return { readChanges, listRecords: () => listActiveRecords([...itemsById.values()]) };
}

async function expectActivityToMatchBalances(pairs) {
  for (const [user, other] of pairs) {
    expect(recomputeBalances(await readActivity(user, other), user.id, other.id)).toEqual(
      await getBalances(user, other),
    );
  }
}

describe('after 400 seeded random writes', () => {
  let users, group, pairs, trips, expenses, settlements, claimantIds, feedReader;

  beforeAll(async () => {
    ({ users, group, pairs } = await createScenario());
    const { history, runOperation } = createOperationRunner(users, 1984, group);
    feedReader = createFeedReader(users[0], group);
    for (let index = 1; index <= 400; index++) {
      expect(listUnexpected([await runOperation()])).toEqual([]);
      if (index % 5 === 0) await feedReader.readChanges();
    }
    [trips, expenses, settlements] = [history.trips, history.expenses, history.settlements].map(
      (records) => [...records.values()],
    );
    claimantIds = history.claimantIds;
  }, 120_000);

  test('the run has left every kind of record, in the group and outside it', () => {
    for (const isInGroup of [true, false]) {
      const countRecords = (records) =>
        records.filter(({ groupId }) => Boolean(groupId) === isInGroup).length;
      expect(countRecords(trips)).toBeGreaterThan(20);
      expect(
        countRecords(trips.filter(({ declinedUserIds }) => declinedUserIds.length > 0)),
      ).toBeGreaterThan(3);
      expect(countRecords(settlements)).toBeGreaterThan(5);
      const guests = isInGroup ? group.guests : users.map(({ guest }) => guest);
      expect(guests.some(({ id }) => claimantIds.has(id))).toBe(true);
    }
    expect(expenses.length).toBeGreaterThan(20);
  });

  test("the group's figures equal a recomputation", () =>
    expectGroupToMatch(users[0], group, { trips, expenses, settlements }));

  test("the timeline adds up to the group's figures", async () =>
    expectGroupToMatch(users[0], group, await readTimeline(users[0], group)));

  test("the changes that a member was sent add up to the group's figures", () =>
    expectGroupToMatch(users[0], group, feedReader.listRecords()));

  test('balances and pair trip counts equal a recomputation', async () => {
    for (const [user, other] of pairs) {
      expect(await getBalances(user, other)).toEqual(
        recomputeBalances({ trips, settlements }, user.id, other.id),
      );
      const entry = await getLedgerEntry(user, other);
      const sharedTrips = filterTrips(trips, user.id, other.id).filter(({ groupId }) => !groupId);
      if (entry) expect(entry.tripCount).toBe(sharedTrips.length);
    }
  });

  test.each(['', '2025-05', '2025-06'])(
    'leaderboard totals for month "%s" equal a recomputation',
    async (month) => {
      const { entries } = await users[0].getBody(
        month ? `/leaderboard?month=${month}` : '/leaderboard',
      );
      const records = {
        trips: trips.filter(({ tripAt }) => tripAt.startsWith(month)),
        expenses: expenses.filter(({ spentAt }) => spentAt.startsWith(month)),
      };
      expect(entries).toHaveLength(users.length);
      for (const { user, ...totals } of entries)
        expect(totals).toEqual(recomputeLeaderboardEntry(records, user.id));
    },
  );

  test("each month's categories and savings equal a recomputation", async () => {
    for (const { id } of users) {
      expect(await readStoredMonths(app, id)).toEqual(recomputeMonths({ trips, expenses }, id));
    }
  });

  test('the backfill of the months gives the rows that the writes have left', async () => {
    const readRows = () => Promise.all(users.map(({ id }) => readStoredMonths(app, id)));
    const expectedRows = await readRows();
    await rerunMonthBackfill(app);
    expect(await readRows()).toEqual(expectedRows);
  });

  test("the listed categories add up to each month's share", async () => {
    for (const user of users) {
      const { months } = await user.getBody('/months');
      expect(months).toHaveLength(2);
      for (const { shareCents, categories } of months.flatMap(({ amounts }) => amounts)) {
        expect(sumNumbers(categories.map((category) => category.shareCents))).toBe(shareCents);
      }
    }
  });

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
  const { users, group, pairs } = await createScenario();
  const { runOperation } = createOperationRunner(
    users.map((user, index) => (index % 2 ? connectUser(secondInstance, user) : user)),
    1986,
    group,
  );
  const feedReader = createFeedReader(users[0], group);
  for (let round = 0; round < 12; round++) {
    const responses = Promise.all(Array.from({ length: 24 }, runOperation));
    await feedReader.readChanges();
    expect(listUnexpected(await responses)).toEqual([]);
  }
  await feedReader.readChanges();

  await expectGroupToMatch(users[0], group, await readTimeline(users[0], group));
  await expectGroupToMatch(users[0], group, feedReader.listRecords());
  await expectActivityToMatchBalances(pairs);
  for (const user of users) {
    const trips = (await readAllPages(user, '/trips?limit=100', 'trips')).filter(
      ({ status }) => status === 'active',
    );
    const { tripCount, totalKm } = recomputeLeaderboardEntry({ trips }, user.id);
    expect((await user.getBody('/ledger')).totals).toEqual({ tripCount, totalKm });
  }
});
