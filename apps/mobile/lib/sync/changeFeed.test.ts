import AsyncStorage from '@react-native-async-storage/async-storage';
import { installFakeApi } from '@/test/fakeApi';
import {
  ACE,
  BEA,
  buildLeaderboardEntry,
  buildParticipant,
  buildSettlement,
  buildStoredTrip,
  CAL,
} from '@/test/fixtures';
import {
  buildActivityPage,
  buildFeedLedger,
  getShownBalanceCents,
  observeQuery,
} from '@/test/ledgerFeed';
import { openTestAccount } from '@/test/openTestAccount';
import { getActivityQuery, getLeaderboardQuery, getTripQuery, getTripsQuery } from './queries';
import { getCacheKey } from './queryCache';
import { deleteTrip } from './resources/trips';

const ACTIVITY_ROUTE = `GET /ledger/${BEA.id}/activity`;
const trip = buildStoredTrip({ changeSequence: 1 });
const deletedTrip = { ...trip, status: 'deleted', changeSequence: 2 };

let api;
let account;

beforeEach(async () => {
  jest.useFakeTimers();
  api = installFakeApi({
    'GET /ledger': buildFeedLedger({ netCents: 600, changeSequence: 1 }),
    'GET /trips': { trips: [trip], nextCursor: 'next' },
    [ACTIVITY_ROUTE]: buildActivityPage(BEA, [{ type: 'trip', trip }]),
  });
  account = await openTestAccount();
  await account.engine.requestSync();
  await jest.advanceTimersByTimeAsync(0);
});

function receiveLedger(fields) {
  api.replies['GET /ledger'] = buildFeedLedger(fields);
  return account.engine.requestPartialSync('ledger');
}

const getFirstPage = (query) => account.queryClient.getQueryData(query.queryKey)?.pages[0];
const listCachedTrips = () => getFirstPage(getTripsQuery(account)).trips;
const listCachedActivity = () => getFirstPage(getActivityQuery(account, BEA.id)).items;

it('asks for the changes since the cached ledger', async () => {
  await receiveLedger();

  expect(api.listRequests('GET /ledger').at(-1).query.since).toBe('1');
});

it('replaces a changed trip in the history', async () => {
  await receiveLedger({ trips: [deletedTrip] });

  expect(listCachedTrips()).toEqual([deletedTrip]);
});

it('adds a new trip to the history in date order', async () => {
  const newTrip = buildStoredTrip({ tripAt: '2027-01-06T09:00:00+00:00', changeSequence: 2 });

  await receiveLedger({ trips: [newTrip] });

  expect(listCachedTrips()).toEqual([newTrip, trip]);
});

it('leaves a trip that is older than the loaded pages to a later page', async () => {
  await receiveLedger({
    trips: [buildStoredTrip({ tripAt: '2026-01-01T09:00:00+00:00', changeSequence: 2 })],
  });

  expect(listCachedTrips()).toEqual([trip]);
});

it('moves a trip of a later page to the first when its date is edited', async () => {
  const oldTrip = buildStoredTrip({ tripAt: '2026-01-01T09:00:00+00:00', changeSequence: 1 });
  api.replies['GET /trips'] = ({ query }) =>
    query.cursor ? { trips: [oldTrip], nextCursor: null } : { trips: [trip], nextCursor: 'next' };
  await account.queryClient.fetchInfiniteQuery({
    ...getTripsQuery(account),
    pages: 2,
    staleTime: 0,
  });
  const movedTrip = { ...oldTrip, tripAt: '2027-01-06T09:00:00+00:00', changeSequence: 2 };

  await receiveLedger({ trips: [movedTrip] });

  expect(listCachedTrips()).toEqual([movedTrip, trip]);
});

it('drops the earlier version of a changed trip that it cannot read', async () => {
  const unreadableTrip = { ...trip, currency: 'XTS', changeSequence: 2 };
  api.replies['GET /trips'] = { trips: [unreadableTrip], nextCursor: null };

  await receiveLedger({ trips: [unreadableTrip] });

  expect(listCachedTrips()).toEqual([]);
});

it('adds a settlement to the activity with its user', async () => {
  const settlement = buildSettlement({ changeSequence: 2 });

  await receiveLedger({ settlements: [settlement] });

  expect(listCachedActivity()).toContainEqual({ type: 'settlement', settlement });
});

it('adds no trip to the activity with a user who is not on it', async () => {
  const participants = [buildParticipant(ACE, { isDriver: true }), buildParticipant(CAL)];

  await receiveLedger({ trips: [buildStoredTrip({ participants, changeSequence: 2 })] });

  expect(listCachedActivity()).toHaveLength(1);
});

it('applies a change to a page that was in flight', async () => {
  api.replies[ACTIVITY_ROUTE] = async () => {
    await receiveLedger({ trips: [deletedTrip] });
    return buildActivityPage(BEA, [{ type: 'trip', trip }]);
  };

  await account.queryClient.refetchQueries(getActivityQuery(account, BEA.id));
  await jest.advanceTimersByTimeAsync(0);

  expect(listCachedActivity()).toEqual([{ type: 'trip', trip: deletedTrip }]);
});

it('refreshes the ledger before it shows a newer trip', async () => {
  api.replies[`GET /trips/${trip.id}`] = deletedTrip;
  api.replies['GET /ledger'] = buildFeedLedger({ trips: [deletedTrip] });

  await account.queryClient.fetchQuery(getTripQuery(account, trip.id));

  expect(getShownBalanceCents(account)).toBe(0);
});

it('erases outdated locations from storage when the server resets the history', async () => {
  api.replies['GET /trips'] = { trips: [], nextCursor: null };
  api.replies[ACTIVITY_ROUTE] = undefined;

  await receiveLedger({ changes: null });

  expect(await AsyncStorage.getItem(getCacheKey(ACE.id))).not.toContain(trip.destLabel);
});

it('stores no list on screen whose refetch failed after a reset', async () => {
  observeQuery(account, getActivityQuery(account, BEA.id));
  api.replies['GET /trips'] = { trips: [], nextCursor: null };
  api.replies[ACTIVITY_ROUTE] = undefined;

  await receiveLedger({ changes: null });

  expect(await AsyncStorage.getItem(getCacheKey(ACE.id))).not.toContain(trip.destLabel);
});

it('erases the names on a cached leaderboard after a reset', async () => {
  const board = { currency: 'USD', entries: [buildLeaderboardEntry(CAL)] };
  account.queryClient.setQueryData(getLeaderboardQuery(account, '2026-11').queryKey, board);

  await receiveLedger({ changes: null });

  expect(await AsyncStorage.getItem(getCacheKey(ACE.id))).not.toContain(CAL.displayName);
});

it('stores the ledger that a write builds on before it stores the write', async () => {
  const newTrip = buildStoredTrip({ changeSequence: 2 });
  api.replies['GET /vehicles'] = undefined;
  await receiveLedger({ netCents: 1200, trips: [newTrip] });
  api.isOffline = true;
  await deleteTrip(account, newTrip);

  const restartedAccount = await openTestAccount();

  expect(getShownBalanceCents(restartedAccount)).toBe(600);
});

describe('a pending delete of a trip that another phone has deleted', () => {
  const replyWithDeletedTrip = ({ query }) =>
    buildFeedLedger({
      changeSequence: 2,
      records: { trips: query.recordIds === trip.id ? [deletedTrip] : [], settlements: [] },
    });

  it('shows a balance of zero', async () => {
    api.replies['GET /ledger'] = replyWithDeletedTrip;

    await deleteTrip(account, trip);
    await account.engine.requestSync();

    expect(getShownBalanceCents(account)).toBe(0);
  });

  it('shows a balance of zero when it is queued during a ledger read', async () => {
    api.replies['GET /ledger'] = async (request) => {
      api.replies['GET /ledger'] = replyWithDeletedTrip;
      await deleteTrip(account, trip);
      return replyWithDeletedTrip(request);
    };

    await account.refreshLedger();

    expect(getShownBalanceCents(account)).toBe(0);
  });
});
