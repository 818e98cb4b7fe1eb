import { router } from 'expo-router';
import { useState } from 'react';
import { useQueuedWrite } from '@/components/logTrip/useQueuedWrite';
import { showToast } from '@/components/ui/toast';
import type { Trip } from '@/lib/api/generated';
import { useRecentTrips } from '@/lib/queries/trips';
import type { RepeatPlan } from '@/lib/repeat/planRepeat';
import { useAccount } from '@/lib/session/AccountContext';
import type { StoredRoute } from '@/lib/sync/resources/routes';
import { createTrip, deleteTrip } from '@/lib/sync/resources/trips';
import { findDuplicateTrip } from '@/lib/tripForm/duplicateTrip';

/** The flow of a one-tap repeat: duplicate check, write, celebration, then Undo and Edit. */
export function useRepeatTrip() {
  const account = useAccount();
  const { trips } = useRecentTrips();
  const { runWrite } = useQueuedWrite();
  const [loggedTrip, setLoggedTrip] = useState<Trip | null>(null);
  const [duplicate, setDuplicate] = useState<{ plannedTrip: Trip; trip: Trip } | null>(null);

  function logTrip(plannedTrip: Trip) {
    setDuplicate(null);
    const draft = { ...plannedTrip, priceTypedAt: null };
    void runWrite(async () => setLoggedTrip(await createTrip(account, draft)));
  }

  function repeatRoute(route: StoredRoute, plan: RepeatPlan) {
    if ('missing' in plan)
      return router.navigate({ pathname: '/log', params: { routeId: route.id } });
    const trip = findDuplicateTrip(plan.trip, trips);
    if (trip) setDuplicate({ plannedTrip: plan.trip, trip });
    else logTrip(plan.trip);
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
  return { repeatRoute, logTrip, duplicate, dismissDuplicate, loggedTrip, closeCelebration };
}
