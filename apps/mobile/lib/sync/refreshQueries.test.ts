import { installFakeApi } from '@/test/fakeApi';
import { BEA, buildStoredTrip } from '@/test/fixtures';
import { buildActivityPage, buildFeedLedger } from '@/test/ledgerFeed';
import { openTestAccount } from '@/test/openTestAccount';

const ACTIVITY_ROUTE = `GET /ledger/${BEA.id}/activity`;

let api;
let account;

beforeEach(async () => {
  jest.useFakeTimers();
  api = installFakeApi({
    'GET /ledger': buildFeedLedger(),
    [ACTIVITY_ROUTE]: buildActivityPage(BEA),
  });
  account = await openTestAccount();
});

/** Runs a full sync, and the prefetch that follows it. */
async function syncAll() {
  await account.engine.requestSync();
  await jest.advanceTimersByTimeAsync(0);
}

/** The requests that `scope` causes after a first, full sync. */
async function listRoutesAfterChange(scope, ledger = buildFeedLedger()) {
  await syncAll();
  api.requests.length = 0;
  api.replies['GET /ledger'] = ledger;
  await account.engine.requestPartialSync(scope);
  await jest.advanceTimersByTimeAsync(0);
  return api.requests.map(({ route }) => route).sort();
}

it('makes one request for a friend’s trip with no screen mounted', async () => {
  const trips = [buildStoredTrip({ creatorId: BEA.id, changeSequence: 1 })];

  expect(await listRoutesAfterChange('ledger', buildFeedLedger({ trips }))).toEqual([
    'GET /ledger',
  ]);
});

it('refetches remembered prices and routes after the user’s own trip', async () => {
  const trips = [buildStoredTrip({ changeSequence: 1 })];

  expect(await listRoutesAfterChange('ledger', buildFeedLedger({ trips }))).toEqual([
    'GET /ledger',
    'GET /routes',
    'GET /vehicles',
  ]);
});

it.each([
  ['vehicles', ['GET /vehicles']],
  ['routes', ['GET /routes']],
  ['leaderboard', []],
])('after a change of %s requests %j', async (scope, expectedRoutes) => {
  expect(await listRoutesAfterChange(scope)).toEqual(expectedRoutes);
});

it('repeats a scope whose refresh failed', async () => {
  await syncAll();
  api.isOffline = true;
  await account.engine.requestPartialSync('vehicles');
  api.isOffline = false;
  api.requests.length = 0;

  await jest.advanceTimersByTimeAsync(1000);

  expect(api.listRequests('GET /vehicles')).toHaveLength(1);
});

it('keeps the size of the first page of trips after a restart', async () => {
  await syncAll();
  const [{ query }] = api.listRequests('GET /trips');
  await account.close();
  await (await openTestAccount()).engine.requestSync();

  expect(api.listRequests('GET /trips').map((request) => request.query)).toEqual([query, query]);
});

it('fetches a user’s activity once', async () => {
  await syncAll();
  await syncAll();

  expect(api.listRequests(ACTIVITY_ROUTE)).toHaveLength(1);
});

it('fetches a user’s activity again after a failure', async () => {
  api.replies[ACTIVITY_ROUTE] = undefined;
  await syncAll();

  await syncAll();

  expect(api.listRequests(ACTIVITY_ROUTE)).toHaveLength(2);
});
