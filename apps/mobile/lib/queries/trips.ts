import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useAccount } from '@/lib/session/AccountContext';
import {
  createTripMatcher,
  projectTripList,
  type TripFilter,
} from '@/lib/sync/projection/projectLists';
import { getTripsQuery } from '@/lib/sync/queries';
import { keepFirstPage } from '@/lib/sync/queryCache';
import type { TripPage } from '@/lib/sync/documents';
import type { StoredTrip } from '@/lib/sync/records';
import { usePagination, useTrimPagesOnUnmount } from './pagination';
import { useRoutes } from './routes';
import { usePendingWrites } from './usePendingWrites';

function useProjectedTrips(pages: TripPage[] | undefined, isMatch: (trip: StoredTrip) => boolean) {
  const writes = usePendingWrites();
  return useMemo(() => {
    const loadedTrips = pages?.flatMap((page) => page.trips);
    return loadedTrips && projectTripList(loadedTrips, writes, isMatch);
  }, [pages, writes, isMatch]);
}

/** The newest trips, pending ones included. They open offline. */
export function useRecentTrips() {
  const account = useAccount();
  // `useTripHistory` shares this query. Selecting the first page keeps its later pages from causing renders.
  const { data, error } = useInfiniteQuery({ ...getTripsQuery(account), select: keepFirstPage });
  const isOwnTrip = useMemo(() => createTripMatcher({}, account.userId), [account.userId]);
  return { trips: useProjectedTrips(data?.pages, isOwnTrip), error };
}

/**
 * Every trip that matches `filter`, a page at a time. Pass a memoized `filter`. When the server
 * cannot answer, `trips` holds the matches among the recent trips and `isPartial` is true.
 */
export function useTripHistory(filter: TripFilter) {
  const account = useAccount();
  const query = useInfiniteQuery(getTripsQuery(account, filter));
  const { routes } = useRoutes();
  const isMatch = useMemo(
    () => createTripMatcher(filter, account.userId, routes),
    [filter, account.userId, routes],
  );
  const trips = useProjectedTrips(query.data?.pages, isMatch);
  const pagination = usePagination(query);
  const { trips: recentTrips } = useRecentTrips();
  useTrimPagesOnUnmount(getTripsQuery(account).queryKey);

  // `error` is null again during each retry, whereas `errorUpdateCount` stays.
  const isPartial = !trips && query.errorUpdateCount > 0 && recentTrips !== undefined;
  return {
    trips: isPartial ? recentTrips.filter(isMatch) : trips,
    isPartial,
    error: query.error,
    pagination,
  };
}
