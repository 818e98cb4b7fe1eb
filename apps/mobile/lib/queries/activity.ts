import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useAccount } from '@/lib/session/AccountContext';
import { projectActivity } from '@/lib/sync/projection/projectLists';
import { getActivityQuery } from '@/lib/sync/queries';
import type { Counterparty } from '@/lib/sync/records';
import { useLedger } from './ledger';
import { usePagination, useTrimPagesOnUnmount } from './pagination';
import { usePendingWrites } from './usePendingWrites';

/**
 * The trips and settlements with one user. Until `isLoaded`, `items` holds only the queued ones,
 * which is all that there is for a guest who has not reached the server yet.
 */
export function useActivity(userId: string) {
  const account = useAccount();
  const writes = usePendingWrites();
  const options = getActivityQuery(account, userId);
  const query = useInfiniteQuery(options);
  const pagination = usePagination(query);
  useTrimPagesOnUnmount(options.queryKey);

  const entry = useLedger().ledger?.entries.find(({ user }) => user.id === userId);
  const isOwnGuest = entry?.isOwnGuest ?? false;
  const viewerId = account.userId;
  const pages = query.data?.pages;
  const items = useMemo(() => {
    const loadedItems = pages?.flatMap((page) => page.items) ?? [];
    return projectActivity(loadedItems, writes, { viewerId, userId, isOwnGuest });
  }, [pages, writes, viewerId, userId, isOwnGuest]);
  const counterparty: Counterparty | undefined = pages?.[0];

  return {
    items,
    counterparty,
    isRemoved: pages?.[0]?.isRemoved ?? false,
    isLoaded: pages !== undefined,
    error: query.error,
    pagination,
  };
}
