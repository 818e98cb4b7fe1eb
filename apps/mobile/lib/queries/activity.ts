import { infiniteQueryOptions, useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { DataSource } from '@/lib/session/account';
import { useAccount } from '@/lib/session/AccountContext';
import type { Counterparty } from '@/lib/sync/pendingWrite';
import { projectActivity } from '@/lib/sync/projection/projectLists';
import { usePendingWrites } from './usePendingWrites';
import { listActivity } from '@/lib/api/generated';
import {
  CURSOR_PAGINATION,
  getPageParameters,
  usePagination,
  useTrimPagesOnUnmount,
} from './pagination';
import { getQueryKey } from '@/lib/sync/queryKeys';

export function getActivityQuery({ client }: DataSource, userId: string) {
  return infiniteQueryOptions({
    ...CURSOR_PAGINATION,
    queryKey: getQueryKey('activity', userId),
    queryFn: async ({ pageParam: cursor, signal }) => {
      const query = getPageParameters(cursor);
      return (await listActivity({ client, path: { userId }, query, signal })).data;
    },
  });
}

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

  const pages = query.data?.pages;
  const items = useMemo(() => {
    const loadedItems = pages?.flatMap((page) => page.items) ?? [];
    return projectActivity(loadedItems, writes, userId, account.userId);
  }, [pages, writes, userId, account.userId]);
  const counterparty: Counterparty | undefined = pages?.[0];

  return {
    items,
    counterparty,
    isLoaded: pages !== undefined,
    error: query.error,
    pagination,
  };
}
