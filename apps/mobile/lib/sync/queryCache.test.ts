import { randomUUID } from 'node:crypto';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { LIMITS } from '@pitsplit/shared';
import { installFakeApi } from '@/test/fakeApi';
import { ACE, buildLedger, buildLedgerEntry, buildStoredTrip } from '@/test/fixtures';
import { buildActivityPage, buildFeedLedger } from '@/test/ledgerFeed';
import { openTestAccount } from '@/test/openTestAccount';
import { getActivityQuery, getLeaderboardQuery, getProfileQuery, getTripsQuery } from './queries';
import { getCacheKey, MAX_CACHE_LENGTH } from './queryCache';

const CACHE_KEY = getCacheKey(ACE.id);

let api;
let account;

async function syncWith(replies) {
  jest.useFakeTimers();
  api = installFakeApi(replies);
  account = await openTestAccount();
  await account.engine.requestSync();
}

/** Restarts the app, after `changeJson` has changed the stored cache. */
async function restartApp(changeJson = (json) => json) {
  await jest.advanceTimersByTimeAsync(1000);
  await account.close();
  await AsyncStorage.setItem(CACHE_KEY, changeJson(await AsyncStorage.getItem(CACHE_KEY)));
  account = await openTestAccount();
}

const getCached = (query) => account.queryClient.getQueryData(query.queryKey);

it('keeps data whose latest refetch failed', async () => {
  await syncWith({ 'GET /ledger': buildFeedLedger() });
  api.replies['GET /leaderboard'] = undefined;
  await account.engine.requestSync();

  await restartApp();

  expect(getCached(getLeaderboardQuery(account))).toBeDefined();
});

it('stores only the first page of a list', async () => {
  await syncWith({
    'GET /ledger': buildFeedLedger(),
    'GET /trips': { trips: [], nextCursor: 'next' },
  });
  await account.queryClient.fetchInfiniteQuery({
    ...getTripsQuery(account),
    pages: 2,
    staleTime: 0,
  });

  await restartApp();

  expect(getCached(getTripsQuery(account)).pages).toHaveLength(1);
});

it('restores nothing for another account', async () => {
  await syncWith();

  account = await openTestAccount({ userId: 'other-user' });

  expect(account.queryClient.getQueryCache().getAll()).toEqual([]);
});

it.each([
  ['truncated', (json) => json.slice(0, -20)],
  ['empty', () => ''],
  ['of another shape', () => '{"version":1,"queries":7}'],
  ['from a newer release', (json) => json.replace('"version":1', '"version":99')],
])('opens the account without a cache that is %s', async (_, changeJson) => {
  await syncWith();

  await restartApp(changeJson);

  expect(account.queryClient.getQueryCache().getAll()).toEqual([]);
});

it('keeps the other queries when one is invalid', async () => {
  await syncWith();

  await restartApp((json) => json.replace('"totals"', '"unknown"'));

  expect(getCached(getProfileQuery(account))).toMatchObject(ACE);
});

describe.each([
  ['typed distances', null, 15],
  ['the longest polylines', 'x'.repeat(LIMITS.polylineLength), 2],
])('with 30 friends, each with 30 trips that have %s', (_, polyline, minRowCount) => {
  const friends = Array.from({ length: 30 }, (_, index) => ({
    id: randomUUID(),
    displayName: `Friend ${index}`,
  }));
  const buildTrips = () => Array.from({ length: 30 }, () => buildStoredTrip({ polyline }));
  const getActivityRoute = (friend) => `GET /ledger/${friend.id}/activity`;

  beforeEach(async () => {
    const activityReplies = friends.map((friend) => [
      getActivityRoute(friend),
      buildActivityPage(
        friend,
        buildTrips().map((trip) => ({ type: 'trip', trip })),
      ),
    ]);
    await syncWith({
      ...Object.fromEntries(activityReplies),
      'GET /ledger': buildLedger(
        friends.map((friend) => buildLedgerEntry(friend, { tripCount: 30 })),
      ),
      'GET /trips': { trips: buildTrips(), nextCursor: 'next' },
    });
    await restartApp();
  });

  it('stays within the limit', async () => {
    expect((await AsyncStorage.getItem(CACHE_KEY)).length).toBeLessThanOrEqual(MAX_CACHE_LENGTH);
  });

  it('opens the newest rows of every friend', () => {
    const rowCounts = friends.map(
      ({ id }) => getCached(getActivityQuery(account, id))?.pages[0].items.length ?? 0,
    );

    expect(Math.min(...rowCounts)).toBeGreaterThanOrEqual(minRowCount);
  });

  it('continues a shortened page from the newest row', async () => {
    const query = getActivityQuery(account, friends[0].id);
    const pageParam = query.getNextPageParam(getCached(query).pages[0]);

    await query.queryFn({ pageParam });

    expect(api.listRequests(getActivityRoute(friends[0])).at(-1).query).toEqual({
      limit: '100',
      includeGuestPayments: 'true',
    });
  });
});
