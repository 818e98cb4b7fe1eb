import type { Trip } from '@/lib/api/generated';
import { toTripAt } from '@/lib/dates';
import { useAccount } from '@/lib/session/AccountContext';
import { createRoute } from '@/lib/sync/resources/routes';
import type { TripForm } from '@/lib/tripForm/useTripForm';
import { useQueuedWrite } from './useQueuedWrite';

/** Saves the route if the user asked for that, then passes the trip to `saveTrip`. */
export function useSubmitTrip(form: TripForm, saveTrip: (trip: Trip) => Promise<void>) {
  const account = useAccount();
  const { runWrite, isWriting } = useQueuedWrite();

  async function saveRoute(trip: Trip, name: string): Promise<string> {
    const { id } = await createRoute(account, { ...trip, name, distanceKm: trip.oneWayKm });
    // If the trip's write fails next, a second attempt must not save the route again.
    form.setValues({ routeId: id, shouldSaveRoute: false });
    return id;
  }

  async function writeTrip() {
    const { trip, routeName } = form.parsed;
    if (!trip) return;
    const routeId = routeName ? await saveRoute(trip, routeName) : trip.routeId;
    await saveTrip({ ...trip, routeId, tripAt: form.values.tripAt ?? toTripAt(new Date()) });
  }

  return { submitTrip: () => runWrite(writeTrip), isSubmitting: isWriting };
}
