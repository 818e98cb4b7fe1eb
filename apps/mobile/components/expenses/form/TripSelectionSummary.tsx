import { BodyText } from '@/components/ui/BodyText';
import { Notice } from '@/components/ui/Notice';
import { listActiveTrips } from '@/lib/expenses/tripSelection';
import type { ExpenseForm } from '@/lib/expenses/useExpenseForm';
import { formatCount } from '@/lib/formatCount';
import { useConnectionState } from '@/lib/queries/useSyncStatus';
import { getVehicleKey } from '@/lib/trips/tripVehicle';

function describeSelection({ tripSelection, defaultTrips }: ExpenseForm): string {
  const tripCount = tripSelection.tripIds.length;
  const tripsText = tripCount === 0 ? 'No laps' : formatCount(tripCount, 'lap');
  if (!defaultTrips) {
    return tripCount === 0 ? 'The distances saved with this cost.' : `${tripsText} chosen.`;
  }
  if (defaultTrips.isBeforeFillUp) {
    return `No laps since the last fill-up, so this uses ${tripsText} from before it.`;
  }
  switch (defaultTrips.boundary) {
    case 'fillUp':
      return `${tripsText} since the last fill-up.`;
    case 'limit':
      return `The latest ${tripsText}, the most that one cost can cover.`;
    case 'timelineEnd':
      return `${tripsText} so far.`;
  }
}

function listCaveats(form: ExpenseForm, isOffline: boolean): string[] {
  const { tripIds, metresByUserId } = form.tripSelection;
  const trips = listActiveTrips(form.timeline.knownItems).filter(({ id }) => tripIds.includes(id));
  const isDefault = form.defaultTrips !== null;
  const hasSeveralVehicles = new Set(trips.map(getVehicleKey)).size > 1;
  const hasShareCounts = trips.some(({ participants }) =>
    participants.some(({ shareCount }) => shareCount !== 1),
  );
  const hasFormerRider = Object.keys(metresByUserId).some(
    (userId) => !form.users.some(({ id }) => id === userId),
  );
  return [
    isDefault && hasSeveralVehicles && 'For one car only, use Choose laps.',
    isDefault && isOffline && 'You’re offline, so laps that others just logged may be missing.',
    hasShareCounts && 'Riding free or paying for more than one counts here too.',
    hasFormerRider && 'Riders who have left the group are left out.',
  ].filter((caveat) => caveat !== false);
}

/** Says which trips a split by distance covers, and when some may be missing. */
export function TripSelectionSummary({ form }: { form: ExpenseForm }) {
  const isOffline = useConnectionState() !== 'online';
  if (form.tripStatus === 'failed') {
    return (
      <Notice
        kind="warning"
        title="Some laps may be missing"
        message={`Older laps couldn’t be loaded, so this covers the ${formatCount(form.tripSelection.tripIds.length, 'lap')} on this phone. Check under Choose laps, or wait for a signal.`}
      />
    );
  }
  return (
    <BodyText size={13} tone="muted">
      {form.tripStatus === 'loading'
        ? 'Finding the laps since the last fill-up…'
        : [describeSelection(form), ...listCaveats(form, isOffline)].join(' ')}
    </BodyText>
  );
}
