import { installFakeApi } from '@/test/fakeApi';
import { BEA, buildSettlement, buildStoredExpense, CAL } from '@/test/fixtures';
import { buildFeedLedger } from '@/test/ledgerFeed';
import { openTestAccount } from '@/test/openTestAccount';
import { getHistoryQuery } from './queries';

const item = { type: 'settlement', settlement: buildSettlement({ changeSequence: 1 }) };

let api;
let account;

const listCachedItems = () =>
  account.queryClient.getQueryData(getHistoryQuery(account).queryKey).pages[0].items;

beforeEach(async () => {
  jest.useFakeTimers();
  api = installFakeApi({
    'GET /ledger': buildFeedLedger({ changeSequence: 1 }),
    'GET /history': { items: [item], nextCursor: null },
  });
  account = await openTestAccount();
  await account.engine.requestSync();
  await jest.advanceTimersByTimeAsync(0);
});

it('restores the history after a restart offline', async () => {
  await jest.advanceTimersByTimeAsync(1000);
  await account.close();
  api.isOffline = true;
  account = await openTestAccount();

  expect(listCachedItems()).toEqual([item]);
});

it("does not add other users' entries from the change feed", async () => {
  const others = { changeSequence: 2, payerId: BEA.id, shares: [{ userId: CAL.id, weight: 1 }] };
  api.replies['GET /ledger'] = buildFeedLedger({
    expenses: [buildStoredExpense(others)],
    settlements: [buildSettlement({ fromUser: BEA.id, toUser: CAL.id, changeSequence: 2 })],
  });
  await account.engine.requestPartialSync('ledger');

  expect(listCachedItems()).toEqual([item]);
});
