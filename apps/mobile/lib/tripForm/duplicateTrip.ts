import { DUPLICATE_WINDOW_MS, isLikelyDuplicate } from '@pitsplit/shared';
import { useMemo } from 'react';
import type { Trip } from '@/lib/api/generated';
import { useRecentTrips, useTripHistory } from '@/lib/queries/trips';

/** The legs of a journey can be alike in time, distance and participants. */
function isNextLeg(trip: Trip, earlier: Trip): boolean {
  const { originLabel, destLabel } = trip;
  return originLabel !== '' && originLabel === earlier.destLabel && destLabel !== earlier.destLabel;
}

export function findDuplicateTrip(trip: Trip, trips: readonly Trip[] = []) {
  return trips.find(
    (other) =>
      other.status === 'active' && isLikelyDuplicate(trip, other) && !isNextLeg(trip, other),
  );
}

/**
 * A trip of the user's, or among `groupTrips`, that looks like `trip`. With `chosenTripAt` it also
 * asks the server for the user's trips around that time, which may be older than the recent ones.
 */
export function useDuplicateTrip(
  trip: Trip | undefined,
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
