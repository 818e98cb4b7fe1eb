import { router } from 'expo-router';
import { useState } from 'react';
import { useQueuedWrite } from '@/components/logTrip/useQueuedWrite';
import { showToast } from '@/components/ui/toast';
import type { Trip } from '@/lib/api/generated';
import { useRecentTrips } from '@/lib/queries/trips';
import { toTripAt } from '@/lib/dates';
import { planRepeat } from '@/lib/repeat/planRepeat';
import { useAccount } from '@/lib/session/AccountContext';
import type { StoredRoute } from '@/lib/sync/resources/routes';
import { createTrip, deleteTrip } from '@/lib/sync/resources/trips';
import type { TripFormContext } from '@/lib/tripForm/context';
import { findDuplicateTrip } from '@/lib/tripForm/duplicateTrip';

/** The flow of a one-tap repeat: duplicate check, write, celebration, then Undo and Edit. */
export function useRepeatTrip(context: TripFormContext) {
  const account = useAccount();
  const { trips } = useRecentTrips();
  const { runWrite } = useQueuedWrite();
  const [loggedTrip, setLoggedTrip] = useState<Trip | null>(null);
  const [duplicate, setDuplicate] = useState<{ route: StoredRoute; trip: Trip } | null>(null);

  function repeatRoute(route: StoredRoute, { allowDuplicate = false } = {}) {
    setDuplicate(null);
    const plan = planRepeat(route, context, toTripAt(new Date()));
    if ('missing' in plan)
      return router.navigate({ pathname: '/log', params: { routeId: route.id } });
    const trip = allowDuplicate ? undefined : findDuplicateTrip(plan.trip, trips);
    if (trip) return setDuplicate({ route, trip });
    const draft = { ...plan.trip, priceTypedAt: null };
    void runWrite(async () => setLoggedTrip(await createTrip(account, draft)));
  }

  async function undoTrip(trip: Trip) {
    await deleteTrip(account, trip);
    showToast({ kind: 'info', message: 'Lap undone.' });
  }

  function closeCelebration(trip: Trip) {
    setLoggedTrip(null);
    showToast({
      message: 'Lap logged.',
      actions: [
        { label: 'Undo', onPress: () => void runWrite(() => undoTrip(trip)) },
        { label: 'Edit', onPress: () => router.push(`/trips/${trip.id}/edit`) },
      ],
    });
  }

  const dismissDuplicate = () => setDuplicate(null);
  return { repeatRoute, duplicate, dismissDuplicate, loggedTrip, closeCelebration };
}
