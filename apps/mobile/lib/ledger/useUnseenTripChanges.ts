import type { Trip } from '@/lib/api/generated';
import { useTripChanges } from '@/lib/queries/tripRevisions';
import { useStoredKeys } from '@/lib/session/useStoredKeys';
import { getTripChangeKey, omitDismissedEdits } from './tripChanges';

/** The trips that someone else changed, less those whose notice was dismissed on this phone. */
export function useUnseenTripChanges() {
  const { data: changedTrips = [] } = useTripChanges();
  const { keys: dismissedKeys, isPending, addKeys } = useStoredKeys('dismissedTripChanges');

  const trips = changedTrips
    .filter((trip) => !dismissedKeys.includes(getTripChangeKey(trip)))
    .map((trip) => omitDismissedEdits(trip, dismissedKeys));
  return {
    trips: isPending ? [] : trips,
    /** Hides the notice at once. Rejects if the dismissal cannot be stored. */
    dismissChange: (trip: Trip) => addKeys([getTripChangeKey(trip)]),
  };
}
