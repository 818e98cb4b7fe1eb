import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useAccount } from '@/lib/session/AccountContext';
import {
  createTripMatcher,
  projectTripList,
  type TripFilter,
} from '@/lib/sync/projection/projectLists';
import { getTripsQuery } from '@/lib/sync/queries';
import type { StoredTrip, TripPage } from '@/lib/sync/records';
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
  const { data, error } = useInfiniteQuery(getTripsQuery(account));
  const isOwnTrip = useMemo(() => createTripMatcher({}, account.userId), [account.userId]);
  return { trips: useProjectedTrips(data?.pages, isOwnTrip), error };
}

/** The first page of the trips within the bounds, pending ones included. Pass a memoized `filter`. */
export function useTripsBetween(filter: Pick<TripFilter, 'from' | 'to'>) {
  const account = useAccount();
  const { data } = useInfiniteQuery(getTripsQuery(account, filter));
  const isMatch = useMemo(
    () => createTripMatcher(filter, account.userId),
    [filter, account.userId],
  );
  return useProjectedTrips(data?.pages, isMatch);
}
