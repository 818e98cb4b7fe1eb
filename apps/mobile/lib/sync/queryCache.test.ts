import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClient } from '@tanstack/react-query';
import { getQueryKey } from './queryKeys';
import { getCacheKey, MAX_CACHE_LENGTH, restoreQueryCache, saveQueryCache } from './queryCache';

const createQueryClient = () =>
  new QueryClient({ defaultOptions: { queries: { gcTime: Infinity, retry: false } } });

let queryClient;

beforeEach(async () => {
  queryClient = createQueryClient();
  await AsyncStorage.clear();
});

async function saveAndRestore(restoredUserId = 'user') {
  await saveQueryCache(AsyncStorage, 'user', queryClient);
  const restoredClient = createQueryClient();
  await restoreQueryCache(AsyncStorage, restoredUserId, restoredClient);
  return restoredClient;
}

it('keeps data whose latest refetch failed', async () => {
  const queryKey = getQueryKey('ledger');
  queryClient.setQueryData(queryKey, 'saved');
  await queryClient.prefetchQuery({
    queryKey,
    queryFn: () => Promise.reject(new Error('offline')),
  });

  expect((await saveAndRestore()).getQueryData(queryKey)).toBe('saved');
});

it('stores only the first page of a list', async () => {
  queryClient.setQueryData(getQueryKey('trips'), { pages: [1, 2], pageParams: [null, 'cursor'] });

  expect((await saveAndRestore()).getQueryData(getQueryKey('trips')).pages).toEqual([1]);
});

it('restores nothing for another account', async () => {
  queryClient.setQueryData(getQueryKey('ledger'), 'saved');

  expect((await saveAndRestore('other user')).getQueryCache().getAll()).toEqual([]);
});

describe('with more data than the limit', () => {
  beforeEach(() => {
    for (let index = 0; index < 200; index += 1) {
      queryClient.setQueryData(getQueryKey('activity', index), 'x'.repeat(10_000));
    }
    queryClient.setQueryData(getQueryKey('ledger'), 'saved', { updatedAt: 1 });
  });

  it('stays within the limit', async () => {
    await saveAndRestore();

    expect((await AsyncStorage.getItem(getCacheKey('user'))).length).toBeLessThan(MAX_CACHE_LENGTH);
  });

  it('keeps the ledger', async () => {
    expect((await saveAndRestore()).getQueryData(getQueryKey('ledger'))).toBe('saved');
  });
});
