import { installFakeApi } from '@/test/fakeApi';
import { BEA, buildLedger, buildLedgerEntry } from '@/test/fixtures';
import { openTestAccount } from '@/test/openTestAccount';

const ACTIVITY_ROUTE = `GET /ledger/${BEA.id}/activity`;

let api;
let account;

beforeEach(async () => {
  jest.useFakeTimers();
  api = installFakeApi({
    'GET /ledger': buildLedger([buildLedgerEntry(BEA, { tripCount: 1, netCents: 600 })]),
    [ACTIVITY_ROUTE]: { user: BEA, kind: 'account', items: [], nextCursor: null },
  });
  account = await openTestAccount();
  await account.engine.requestSync();
});

async function countActivityRequestsInSync() {
  api.requests.length = 0;
  await account.engine.requestSync();
  return api.listRequests(ACTIVITY_ROUTE).length;
}

it('makes only four other requests before the ledger has arrived', async () => {
  api.replies['GET /ledger'] = () => new Promise(() => undefined);
  api.requests.length = 0;
  void account.engine.requestSync();
  await jest.advanceTimersByTimeAsync(0);

  expect(api.requests.map(({ route }) => route).sort()).toEqual([
    'GET /ledger',
    'GET /me',
    'GET /routes',
    'GET /trips',
    'GET /vehicles',
  ]);
});

it('keeps the size of the first page of trips after a restart', async () => {
  const [{ query }] = api.listRequests('GET /trips');
  await account.close();
  await (await openTestAccount()).engine.requestSync();

  expect(api.listRequests('GET /trips').map((request) => request.query)).toEqual([query, query]);
});

it('does not refetch the activity of a user whose ledger entry is unchanged', async () => {
  expect(await countActivityRequestsInSync()).toBe(0);
});

it('refetches the activity once the last trip with a user is deleted', async () => {
  api.replies['GET /ledger'] = buildLedger([buildLedgerEntry(BEA)]);

  expect(await countActivityRequestsInSync()).toBe(1);
});

it.each(['GET /vehicles', ACTIVITY_ROUTE])(
  'refetches changed activity after a sync in which %s failed',
  async (route) => {
    const reply = api.replies[route];
    api.replies['GET /ledger'] = buildLedger([buildLedgerEntry(BEA, { tripCount: 2 })]);
    api.replies[route] = undefined;
    await account.engine.requestSync();
    await jest.advanceTimersByTimeAsync(0);
    api.replies[route] = reply;

    expect(await countActivityRequestsInSync()).toBe(1);
  },
);
