import { useQueuedWrite } from '@/components/logTrip/useQueuedWrite';
import { showToast } from '@/components/ui/toast';
import type { Trip } from '@/lib/api/generated';
import { formatCount } from '@/lib/formatCount';
import { playSuccessHaptic } from '@/lib/haptics';
import { useAccount } from '@/lib/session/AccountContext';
import { createTrips, deleteTrip } from '@/lib/sync/resources/trips';

/** Queues planned trips together, and offers one Undo for all of them. */
export function useLogTrips(onLogged: () => void) {
  const account = useAccount();
  const { runWrite, isWriting } = useQueuedWrite();

  async function undoTrips(trips: Trip[]) {
    for (const trip of trips) await deleteTrip(account, trip);
    showToast({ kind: 'info', message: `${formatCount(trips.length, 'lap')} undone.` });
  }

  async function queueTrips(plannedTrips: Trip[]) {
    const drafts = plannedTrips.map((trip) => ({ ...trip, priceTypedAt: null }));
    const trips = await createTrips(account, drafts);
    playSuccessHaptic();
    showToast({
      message: `${formatCount(trips.length, 'lap')} logged.`,
      actions: [{ label: 'Undo', onPress: () => void runWrite(() => undoTrips(trips)) }],
    });
    onLogged();
  }

  return {
    logTrips: (plannedTrips: Trip[]) => void runWrite(() => queueTrips(plannedTrips)),
    isLogging: isWriting,
  };
}
