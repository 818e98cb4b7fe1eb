import AsyncStorage from '@react-native-async-storage/async-storage';
import { installFakeApi } from '@/test/fakeApi';
import { ACE } from '@/test/fixtures';
import { listWrites, openTestAccount } from '@/test/openTestAccount';
import requestsVersion1 from '@/test/storage-v1-requests.json';
import storageVersion1 from '@/test/storage-v1.json';
import { projectLedger } from './projection/projectLedger';
import { trackWrites } from './projection/trackWrites';
import { getLedgerQuery, getTripsQuery } from './queries';
import { sendWrite } from './writeSender';

// storage-v1.json is a phone's storage in format 1, with one write of each kind, and
// storage-v1-requests.json holds the requests of its release for them. Never regenerate either:
// a new format needs a migration that keeps these tests passing, and a file of its own.
describe('storage in format 1', () => {
  let api;
  let account;

  async function openStorage(changeJson = (json) => json) {
    api = installFakeApi();
    await AsyncStorage.multiSet(
      Object.entries(storageVersion1).map(([key, value]) => [
        key,
        changeJson(JSON.stringify(value)),
      ]),
    );
    account = await openTestAccount();
  }

  const sendQueue = () =>
    Promise.allSettled(listWrites(account).map((write) => sendWrite(account.client, write)));

  beforeEach(() => openStorage());

  it('opens every cached query with no row skipped', () => {
    const [{ queries }] = Object.values(storageVersion1);

    expect(
      account.queryClient
        .getQueryCache()
        .getAll()
        .map(({ queryKey }) => queryKey),
    ).toEqual(queries.map(({ queryKey }) => queryKey));
  });

  it('opens the cached history', () => {
    const { pages } = account.queryClient.getQueryData(getTripsQuery(account).queryKey);

    expect(pages[0].trips).toMatchObject([{ destLabel: 'Lake', totalCost: 1200 }]);
  });

  it('shows the cached balance with the queued writes counted', () => {
    const ledger = account.queryClient.getQueryData(getLedgerQuery(account).queryKey);

    const { entries } = projectLedger(ledger, trackWrites(listWrites(account)), ACE.id);

    expect(entries).toMatchObject([
      { user: { displayName: 'Bea' }, balances: [{ netCents: 800 }] },
      { user: { displayName: 'Granny' }, balances: [] },
    ]);
  });

  it('makes a request for each queued write, in order', async () => {
    await sendQueue();

    expect(api.requests.map(({ route }) => route.replace(/[\da-f-]{36}/, ':id'))).toEqual([
      'POST /guests',
      'PATCH /guests/:id',
      'POST /vehicles',
      'PATCH /vehicles/:id',
      'DELETE /vehicles/:id',
      'POST /routes',
      'PATCH /routes/:id',
      'DELETE /routes/:id',
      'POST /trips',
      'PATCH /trips/:id',
      'DELETE /trips/:id',
      'POST /settlements',
      'POST /settlements/:id/void',
    ]);
  });

  // The server refuses an idempotency key that returns with another body.
  it('repeats an attempted write with the request that format 1 made', async () => {
    await openStorage((json) => json.replace('"status":"queued"', '"status":"attempted"'));

    await sendQueue();

    expect(api.requests.map(({ route, body }) => ({ route, body }))).toEqual(requestsVersion1);
  });

  it('dates an unsent settlement by when it was queued', async () => {
    const { createdAt } = listWrites(account).find(({ kind }) => kind === 'settlement.create');

    await sendQueue();

    expect(api.listRequests('POST /settlements')[0].body.paidAt).toBe(createdAt);
  });
});
