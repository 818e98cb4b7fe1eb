import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useAccount } from '@/lib/session/AccountContext';
import { projectGroupDefaults } from '@/lib/sync/projection/projectGroupDefaults';
import { projectGroupEntries } from '@/lib/sync/projection/projectLists';
import { getGroupDefaultsQuery, getGroupEntriesQuery, getLedgerQuery } from '@/lib/sync/queries';
import type { GroupDefaults } from '@/lib/sync/documents';
import { useLedger } from './ledger';
import { usePagination, useTrimPagesOnUnmount } from './pagination';
import { usePendingWrites } from './usePendingWrites';

const NO_DEFAULTS: GroupDefaults = { drivers: [], rates: [] };

/** One of the user's groups, with pending writes counted. Undefined for a group that they are not in. */
export function useGroup(groupId: string | null) {
  const { ledger, error } = useLedger();
  const group = ledger?.groups.find(({ id }) => id === groupId);
  return { group, isLoading: !ledger && !error, error };
}

/** False for a group that exists only in the queue, and for one that the user has left. */
function useIsOnServer(groupId: string | null): boolean {
  const { data } = useQuery(getLedgerQuery(useAccount()));
  return data?.groups.some(({ id }) => id === groupId) ?? false;
}

/**
 * A group's timeline, newest first, with queued entries. `items` is undefined until its first page has
 * loaded. Until then, `knownItems` holds the queued entries alone.
 */
export function useGroupEntries(groupId: string | null) {
  const writes = usePendingWrites();
  const isOnServer = useIsOnServer(groupId);
  const options = getGroupEntriesQuery(useAccount(), groupId ?? '');
  const query = useInfiniteQuery({ ...options, enabled: isOnServer });
  const pagination = usePagination(query);
  useTrimPagesOnUnmount(options.queryKey);

  const pages = query.data?.pages;
  const items = useMemo(() => {
    const loadedItems = pages?.flatMap((page) => page.items) ?? [];
    return groupId === null ? [] : projectGroupEntries(loadedItems, writes, groupId);
  }, [pages, writes, groupId]);
  const isLoaded = pages !== undefined || !isOnServer;
  return { items: isLoaded ? items : undefined, knownItems: items, error: query.error, pagination };
}

/** Each member's last vehicle and price, and each currency's last rate, queued entries included. */
export function useGroupDefaults(groupId: string | null): GroupDefaults {
  const { knownItems } = useGroupEntries(groupId);
  const { data = NO_DEFAULTS } = useQuery({
    ...getGroupDefaultsQuery(useAccount(), groupId ?? ''),
    enabled: useIsOnServer(groupId),
  });
  return useMemo(() => projectGroupDefaults(data, knownItems), [data, knownItems]);
}
