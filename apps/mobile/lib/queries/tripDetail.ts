import { useQuery, type InfiniteData, type QueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useAccount } from '@/lib/session/AccountContext';
import { projectTrips } from '@/lib/sync/projection/overlayWrites';
import { usePendingWrites } from './usePendingWrites';
import {
  getTrip,
  type ListActivityResponse,
  type ListTripsResponse,
  type Trip,
} from '@/lib/api/generated';
import { getQueryKey } from '@/lib/sync/queryKeys';

/** The copy of a trip in the most recently fetched list that has it. */
function findListedTrip(queryClient: QueryClient, tripId: string): Trip | undefined {
  type Pages = InfiniteData<ListTripsResponse | ListActivityResponse>;
  return (['trips', 'filteredTrips', 'activity'] as const)
    .flatMap((resource) => queryClient.getQueryCache().findAll({ queryKey: getQueryKey(resource) }))
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .flatMap(({ queryKey }) => queryClient.getQueryData<Pages>(queryKey)?.pages ?? [])
    .flatMap((page) =>
      'trips' in page
        ? page.trips
        : page.items.flatMap((item) => (item.type === 'trip' ? [item.trip] : [])),
    )
    .find((trip) => trip.id === tripId);
}

/** One trip with its pending writes applied. It opens at once, and offline, from any cached list. */
export function useTrip(tripId: string) {
  const { client, queryClient } = useAccount();
  const writes = usePendingWrites();
  const { data, error } = useQuery({
    queryKey: getQueryKey('trip', tripId),
    queryFn: async ({ signal }) => (await getTrip({ client, path: { id: tripId }, signal })).data,
    gcTime: 0,
  });

  const storedTrip = data ?? findListedTrip(queryClient, tripId);
  const trip = useMemo(
    () => projectTrips(storedTrip ? [storedTrip] : [], writes).find(({ id }) => id === tripId),
    [storedTrip, writes, tripId],
  );
  return { trip, error };
}
