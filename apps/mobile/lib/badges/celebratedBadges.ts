import type { BadgeKey } from '@pitsplit/shared';
import { queryOptions } from '@tanstack/react-query';
import type { Account } from '@/lib/session/account';
import { getAccountKeyPrefix } from '@/lib/sync/keyValueStorage';

// The phone keeps its own record of celebrations, because the server may not hear of one at once.

function getStorageKey(userId: string): string {
  return `${getAccountKeyPrefix(userId)}celebratedBadges`;
}

export function getCelebratedKeysQuery({ storage, userId }: Account) {
  return queryOptions({
    queryKey: ['celebratedBadges'],
    queryFn: async () => (await storage.getItem(getStorageKey(userId)))?.split(',') ?? [],
  });
}

/** Updates the query at once. Rejects if storage fails. */
export function addCelebratedKeys(account: Account, badgeKeys: BadgeKey[]): Promise<void> {
  const { queryClient, storage, userId } = account;
  const { queryKey } = getCelebratedKeysQuery(account);
  const celebratedKeys = [...(queryClient.getQueryData(queryKey) ?? []), ...badgeKeys];
  queryClient.setQueryData(queryKey, celebratedKeys);
  return storage.setItem(getStorageKey(userId), celebratedKeys.join(','));
}
