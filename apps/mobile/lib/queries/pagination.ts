import type { InfiniteData, QueryKey, UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useAccount } from '@/lib/session/AccountContext';
import { keepFirstPage } from '@/lib/sync/queryCache';

export interface Pagination {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  isNextPageError: boolean;
  /** Requests one more page. Repeated calls request the same page, so it suits `onEndReached`. */
  loadNextPage: () => void;
}

/** A sync cancels or pre-empts the fetch of the next page, so a request stays open until it is met. */
export function usePagination(query: UseInfiniteQueryResult<InfiniteData<unknown>>): Pagination {
  const { hasNextPage, isFetching, isError, fetchNextPage } = query;
  const pageCount = query.data?.pages.length ?? 0;
  const [pageCountAtRequest, setPageCountAtRequest] = useState<number | null>(null);
  const isRequested = hasNextPage && pageCountAtRequest === pageCount;
  if (pageCountAtRequest !== null && !isRequested) setPageCountAtRequest(null);

  useEffect(() => {
    if (isRequested && !isFetching && !isError) void fetchNextPage({ cancelRefetch: false });
  }, [isRequested, isFetching, isError, fetchNextPage]);

  return {
    hasNextPage,
    isFetchingNextPage: query.isFetchingNextPage || (isRequested && !isError),
    isNextPageError: isRequested && isError,
    loadNextPage: () => {
      if (!hasNextPage) return;
      setPageCountAtRequest(pageCount);
      void fetchNextPage({ cancelRefetch: false });
    },
  };
}

/** A sync refetches every loaded page, so a list that closes keeps only its first. */
export function useTrimPagesOnUnmount(queryKey: QueryKey): void {
  const { queryClient } = useAccount();
  const serializedKey = JSON.stringify(queryKey);
  useEffect(
    () => () => {
      const query = queryClient
        .getQueryCache()
        .find<InfiniteData<unknown>>({ queryKey: JSON.parse(serializedKey) as QueryKey });
      // setState, unlike setQueryData, leaves a stale query stale.
      const trimPages = () => {
        if (query?.state.data) query.setState({ data: keepFirstPage(query.state.data) });
      };
      // A fetch in progress restores every page when it ends. Its error is in the query's state.
      if (query?.state.fetchStatus === 'fetching') query.promise?.then(trimPages, trimPages);
      else trimPages();
    },
    [queryClient, serializedKey],
  );
}
