import { useQuery, type InfiniteData, type QueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useAccount } from '@/lib/session/AccountContext';
import { getTripQuery } from '@/lib/sync/queries';
import { matchQueries } from '@/lib/sync/queryKeys';
import type { ActivityPage, StoredTrip, TripPage } from '@/lib/sync/records';
import { projectTrips } from '@/lib/sync/resources/trips';
import { usePendingWrites } from './usePendingWrites';

/** The copy of a trip in any cached list. The ledger's changes keep all copies equal. */
function findListedTrip(queryClient: QueryClient, tripId: string): StoredTrip | undefined {
  return queryClient
    .getQueriesData<InfiniteData<TripPage | ActivityPage>>(
      matchQueries(['trips', 'activity', 'filteredTrips']),
    )
    .flatMap(([, data]) => data?.pages ?? [])
    .flatMap((page) =>
      'trips' in page
        ? page.trips
        : page.items.flatMap((item) => (item.type === 'trip' ? [item.trip] : [])),
    )
    .find((trip) => trip.id === tripId);
}

/** One trip with its pending writes applied. It opens at once, and offline, from any cached list. */
export function useTrip(tripId: string) {
  const account = useAccount();
  const writes = usePendingWrites();
  const { data, error } = useQuery(getTripQuery(account, tripId));

  const storedTrip = data ?? findListedTrip(account.queryClient, tripId);
  const trip = useMemo(
    () => projectTrips(storedTrip ? [storedTrip] : [], writes).find(({ id }) => id === tripId),
    [storedTrip, writes, tripId],
  );
  return { trip, error };
}
