import { infiniteQueryOptions, useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { DataSource } from '@/lib/session/account';
import { useAccount } from '@/lib/session/AccountContext';
import {
  matchesFilter,
  projectTripList,
  type TripFilter,
} from '@/lib/sync/projection/projectLists';
import { keepFirstPage } from '@/lib/sync/queryCache';
import { usePendingWrites } from './usePendingWrites';
import { listTrips, type ListTripsResponse } from '@/lib/api/generated';
import {
  CURSOR_PAGINATION,
  getPageParameters,
  usePagination,
  useTrimPagesOnUnmount,
} from './pagination';
import { getQueryKey } from '@/lib/sync/queryKeys';

const NO_FILTER: TripFilter = {};

function isFiltered(filter: TripFilter): boolean {
  return Object.values(filter).some(Boolean);
}

export function getTripsQuery({ client }: DataSource, filter = NO_FILTER) {
  return infiniteQueryOptions({
    ...CURSOR_PAGINATION,
    queryKey: isFiltered(filter) ? getQueryKey('filteredTrips', filter) : getQueryKey('trips'),
    gcTime: isFiltered(filter) ? 0 : Infinity,
    queryFn: async ({ pageParam: cursor, signal }) => {
      const query = { ...filter, q: filter.q || undefined, ...getPageParameters(cursor) };
      return (await listTrips({ client, query, signal })).data;
    },
  });
}

function useProjectedTrips(pages: ListTripsResponse[] | undefined, filter: TripFilter) {
  const { userId } = useAccount();
  const writes = usePendingWrites();
  return useMemo(() => {
    const loadedTrips = pages?.flatMap((page) => page.trips);
    return loadedTrips && projectTripList(loadedTrips, writes, filter, userId);
  }, [pages, writes, filter, userId]);
}

/** The newest trips, pending ones included. They open offline. */
export function useRecentTrips() {
  // History shares this query. Selecting the first page keeps its later pages from causing renders.
  const { data, error } = useInfiniteQuery({
    ...getTripsQuery(useAccount()),
    select: keepFirstPage,
  });
  return { trips: useProjectedTrips(data?.pages, NO_FILTER), error };
}

/**
 * Every trip that matches `filter`, a page at a time. Pass a memoized `filter`. When the server
 * cannot answer, `trips` holds the matches among the recent trips and `isPartial` is true.
 */
export function useTripHistory(filter: TripFilter) {
  const account = useAccount();
  const query = useInfiniteQuery(getTripsQuery(account, filter));
  const trips = useProjectedTrips(query.data?.pages, filter);
  const pagination = usePagination(query);
  const { trips: recentTrips } = useRecentTrips();
  useTrimPagesOnUnmount(getTripsQuery(account).queryKey);

  // `error` is null again during each retry, whereas `errorUpdateCount` stays.
  const isPartial = !trips && query.errorUpdateCount > 0 && recentTrips !== undefined;
  return {
    trips: isPartial
      ? recentTrips.filter((trip) => matchesFilter(trip, filter, account.userId))
      : trips,
    isPartial,
    error: query.error,
    pagination,
  };
}
