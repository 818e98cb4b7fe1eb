import { queryOptions, useQuery } from '@tanstack/react-query';
import { getAccountKeyPrefix } from '@/lib/sync/keyValueStorage';
import { useAccount } from './AccountContext';

/** Well above the number of badges. */
const MAX_KEY_COUNT = 50;
const KEY_SEPARATOR = ',';

/** A list of keys that this phone stores for the account under `name`. The oldest keys are evicted. */
export function useStoredKeys(name: string) {
  const { storage, queryClient, userId } = useAccount();
  const storageKey = getAccountKeyPrefix(userId) + name;
  const query = queryOptions({
    queryKey: [storageKey],
    queryFn: async () => (await storage.getItem(storageKey))?.split(KEY_SEPARATOR) ?? [],
  });
  const { data: keys = [], isPending } = useQuery(query);

  /** Updates `keys` at once. Rejects if storage fails. */
  function addKeys(newKeys: readonly string[]): Promise<void> {
    const previousKeys = queryClient.getQueryData(query.queryKey) ?? [];
    const nextKeys = [...previousKeys, ...newKeys].slice(-MAX_KEY_COUNT);
    queryClient.setQueryData(query.queryKey, nextKeys);
    return storage.setItem(storageKey, nextKeys.join(KEY_SEPARATOR));
  }

  return { keys, isPending, addKeys };
}
