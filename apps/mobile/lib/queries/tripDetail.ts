import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useAccount } from '@/lib/session/AccountContext';
import { getTripQuery } from '@/lib/sync/queries';
import { projectTrips } from '@/lib/sync/resources/trips';
import { findListedRecords } from './listedRecords';
import { usePendingWrites } from './usePendingWrites';

/** One trip with its pending writes applied. It opens at once, and offline, from any cached list. */
export function useTrip(tripId: string) {
  const account = useAccount();
  const writes = usePendingWrites();
  const { data, error } = useQuery(getTripQuery(account, tripId));

  const storedTrip = data ?? findListedRecords(account.queryClient, tripId).trips[0];
  const trip = useMemo(
    () => projectTrips(storedTrip ? [storedTrip] : [], writes).find(({ id }) => id === tripId),
    [storedTrip, writes, tripId],
  );
  return { trip, error };
}
