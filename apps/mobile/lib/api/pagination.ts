import type { InfiniteData, QueryKey, UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAccount } from '@/lib/session/AccountContext';
import { keepFirstPage } from '@/lib/sync/queryCache';

export const PAGE_SIZE = 30;

export const CURSOR_PAGINATION = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page: { nextCursor: string | null }) => page.nextCursor,
};

export interface Pagination {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  isNextPageError: boolean;
  /** Does nothing during a fetch or after the last page, so it suits `onEndReached`. */
  loadNextPage: () => void;
}

export function getPagination(query: UseInfiniteQueryResult): Pagination {
  return {
    hasNextPage: query.hasNextPage,
    isFetchingNextPage: query.isFetchingNextPage,
    isNextPageError: query.isFetchNextPageError,
    loadNextPage: () => {
      if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
    },
  };
}

/** A refresh refetches every loaded page, so a list that closes keeps only its first. */
export function useTrimPagesOnUnmount(queryKey: QueryKey): void {
  const { queryClient } = useAccount();
  const serializedKey = JSON.stringify(queryKey);
  useEffect(
    () => () => {
      const query = queryClient
        .getQueryCache()
        .find<InfiniteData<unknown>>({ queryKey: JSON.parse(serializedKey) as QueryKey });
      // setState, unlike setQueryData, leaves a stale query stale.
      if (query?.state.data) query.setState({ data: keepFirstPage(query.state.data) });
    },
    [queryClient, serializedKey],
  );
}
