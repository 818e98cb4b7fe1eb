import { installFakeApi } from '@/test/fakeApi';
import { buildMonth } from '@/test/monthFixtures';
import { openTestAccount } from '@/test/openTestAccount';
import { getMonthsQuery } from './monthQueries';

test('the months that a sync has fetched are in the cache after a restart', async () => {
  jest.useFakeTimers();
  const months = [buildMonth('2026-12', { EUR: 7576 })];
  const api = installFakeApi({ 'GET /months': { months } });
  const firstAccount = await openTestAccount();
  await firstAccount.engine.requestSync();
  await jest.advanceTimersByTimeAsync(1000);
  await firstAccount.close();

  api.isOffline = true;
  const account = await openTestAccount();

  expect(account.queryClient.getQueryData(getMonthsQuery(account).queryKey)).toEqual(months);
});
