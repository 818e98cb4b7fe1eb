import { BodyText } from '@/components/ui/BodyText';
import { Notice } from '@/components/ui/Notice';
import { describeTripCount } from '@/lib/expenses/describeExpense';
import { listActiveTrips } from '@/lib/expenses/tripSelection';
import type { ExpenseForm } from '@/lib/expenses/useExpenseForm';

function describeSelection({ tripSelection, defaultTripBoundary }: ExpenseForm): string {
  const tripCount = tripSelection.tripIds.length;
  const tripsText = describeTripCount(tripCount);
  switch (defaultTripBoundary) {
    case null:
      return tripCount === 0 ? 'The distances saved with this cost.' : `${tripsText} chosen.`;
    case 'fillUp':
      return `${tripsText} since the last fill-up.`;
    case 'limit':
      return `The latest ${tripsText}, the most that one cost can cover.`;
    case 'timelineEnd':
      return `${tripsText} so far.`;
  }
}

function listCaveats({ tripSelection, timeline, users }: ExpenseForm): string[] {
  const hasShareCounts = listActiveTrips(timeline.knownItems).some(
    ({ id, participants }) =>
      tripSelection.tripIds.includes(id) && participants.some(({ shareCount }) => shareCount !== 1),
  );
  const hasFormerRider = Object.keys(tripSelection.metresByUserId).some(
    (userId) => !users.some(({ id }) => id === userId),
  );
  return [
    ...(hasShareCounts ? ['Riding free or paying for more than one counts here too.'] : []),
    ...(hasFormerRider ? ['Riders who have left the group are left out.'] : []),
  ];
}

/** Says which trips a split by distance covers, and when some may be missing. */
export function TripSelectionSummary({ form }: { form: ExpenseForm }) {
  if (form.tripStatus === 'failed') {
    return (
      <Notice
        kind="warning"
        title="Some laps may be missing"
        message={`Older laps couldn’t be loaded. Laps found on this phone: ${form.tripSelection.tripIds.length}. Check them under Choose laps, or wait for a signal.`}
      />
    );
  }
  return (
    <BodyText size={13} tone="muted">
      {form.tripStatus === 'loading'
        ? 'Finding the laps since the last fill-up…'
        : [describeSelection(form), ...listCaveats(form)].join(' ')}
    </BodyText>
  );
}
