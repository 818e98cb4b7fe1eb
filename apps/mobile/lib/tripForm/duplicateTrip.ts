import { DUPLICATE_WINDOW_MS, isLikelyDuplicate, type ComparableTrip } from '@pitsplit/shared';
import { useMemo } from 'react';
import type { Trip } from '@/lib/api/generated';
import { useRecentTrips, useTripHistory } from '@/lib/queries/trips';

export function findDuplicateTrip(trip: ComparableTrip, trips: readonly Trip[] = []) {
  return trips.find((other) => other.status === 'active' && isLikelyDuplicate(trip, other));
}

/**
 * A trip of the user's, or among `groupTrips`, that looks like `trip`. With `chosenTripAt` it also
 * asks the server for the user's trips around that time, which may be older than the recent ones.
 */
export function useDuplicateTrip(
  trip: ComparableTrip | undefined,
  chosenTripAt: string | null,
  groupTrips: readonly Trip[] = [],
) {
  const filter = useMemo(() => {
    if (chosenTripAt === null) return {};
    const tripAtMs = Date.parse(chosenTripAt);
    return {
      from: new Date(tripAtMs - DUPLICATE_WINDOW_MS).toISOString(),
      to: new Date(tripAtMs + DUPLICATE_WINDOW_MS).toISOString(),
    };
  }, [chosenTripAt]);
  const { trips: recentTrips } = useRecentTrips();
  const { trips } = useTripHistory(filter);
  return trip && findDuplicateTrip(trip, [...(trips ?? recentTrips ?? []), ...groupTrips]);
}
