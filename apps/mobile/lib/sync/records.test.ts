import { installFakeApi } from '@/test/fakeApi';
import {
  ACE,
  BEA,
  buildBadges,
  buildLeaderboardEntry,
  buildLedger,
  buildLedgerEntry,
  buildProfile,
  buildStoredTrip,
} from '@/test/fixtures';
import { openTestAccount } from '@/test/openTestAccount';
import * as queries from './queries';
import { SKIPPED_ROW_COUNT_KEY } from './queryKeys';

// Replies of a newer server, with values and fields that this release does not know.

const trip = buildStoredTrip();
const unknownTrip = { ...buildStoredTrip(), currency: 'XTS' };

let api;
let account;

async function syncWith(replies) {
  jest.useFakeTimers();
  api = installFakeApi(replies);
  account = await openTestAccount();
  await account.engine.requestSync();
}

const getCached = (getQuery) => account.queryClient.getQueryData(getQuery(account).queryKey);
const replyWithTrips = (...trips) => ({ 'GET /trips': { trips, nextCursor: null } });

it('ignores an unknown field', async () => {
  await syncWith(replyWithTrips({ ...trip, stops: [] }));

  expect(getCached(queries.getTripsQuery).pages[0].trips).toEqual([trip]);
});

it('leaves out only the trip that has an unknown currency', async () => {
  await syncWith(replyWithTrips(unknownTrip, trip));

  expect(getCached(queries.getTripsQuery).pages[0].trips).toEqual([trip]);
});

it('shows an extra cost of an unknown kind as "other"', async () => {
  const extraCosts = [{ kind: 'rental', amountCents: 100, payerId: ACE.id }];

  await syncWith(replyWithTrips({ ...trip, extraCosts }));

  expect(getCached(queries.getTripsQuery).pages[0].trips[0].extraCosts[0].kind).toBe('other');
});

it('leaves out only the balance that has an unknown currency', async () => {
  const balances = [
    { currency: 'USD', netCents: 600 },
    { currency: 'XTS', netCents: 1 },
  ];

  await syncWith({ 'GET /ledger': buildLedger([buildLedgerEntry(BEA, { balances })]) });

  expect(getCached(queries.getLedgerQuery).entries[0].balances).toEqual([balances[0]]);
});

it('leaves out only an unknown badge', async () => {
  await syncWith({ 'GET /badges': { badges: [{ badgeKey: 'unknown' }, ...buildBadges()] } });

  expect(getCached(queries.getBadgesQuery)).toEqual(buildBadges());
});

it('finishes a sync when the profile has an unknown currency', async () => {
  await syncWith({ 'GET /me': buildProfile({ currency: 'XTS' }) });

  expect(account.engine.status.getState().error).toBeNull();
});

it('shows no spend in an unknown currency', async () => {
  const entries = [buildLeaderboardEntry(ACE, { totalKm: 5, spendCents: 900 })];

  await syncWith({ 'GET /leaderboard': { currency: 'XTS', entries } });

  expect(getCached(queries.getLeaderboardQuery).entries).toMatchObject([
    { totalKm: 5, spendCents: 0 },
  ]);
});

it('remembers a skipped row after a restart', async () => {
  await syncWith(replyWithTrips(unknownTrip));
  await account.close();

  account = await openTestAccount();

  expect(account.queryClient.getQueryData(SKIPPED_ROW_COUNT_KEY)).toBe(1);
});

it('forgets a skipped row after a full sync that skips none', async () => {
  await syncWith(replyWithTrips(unknownTrip));
  Object.assign(api.replies, replyWithTrips(trip));

  await account.engine.requestSync();

  expect(account.queryClient.getQueryData(SKIPPED_ROW_COUNT_KEY)).toBe(0);
});
