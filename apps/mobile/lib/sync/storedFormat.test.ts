import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLedgerQuery } from '@/lib/queries/ledger';
import { getTripsQuery } from '@/lib/queries/trips';
import { installFakeApi } from '@/test/fakeApi';
import { ACE } from '@/test/fixtures';
import { listWrites, openTestAccount } from '@/test/openTestAccount';
import storageVersion1 from '@/test/storage-v1.json';
import { projectLedger } from './projection/projectLedger';
import { trackWrites } from './projection/trackWrites';
import { sendWrite } from './sendWrite';

// storage-v1.json is a phone's storage in format 1, with one write of each kind. Never regenerate
// it: a new format needs a migration that keeps these tests passing, and a file of its own.
describe('storage in format 1', () => {
  let api;
  let account;

  beforeEach(async () => {
    api = installFakeApi();
    await AsyncStorage.multiSet(
      Object.entries(storageVersion1).map(([key, value]) => [key, JSON.stringify(value)]),
    );
    account = await openTestAccount();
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
    await Promise.allSettled(listWrites(account).map((write) => sendWrite(account.client, write)));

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
});
