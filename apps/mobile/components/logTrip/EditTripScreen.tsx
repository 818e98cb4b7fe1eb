import { useLocalSearchParams } from 'expo-router';
import { EmptyState } from '@/components/ui/EmptyState';
import { navigateBack } from '@/components/ui/navigateBack';
import { Screen } from '@/components/ui/Screen';
import type { Trip } from '@/lib/api/generated';
import { useTrip } from '@/lib/queries/tripDetail';
import { useStoppedWrite } from '@/lib/queries/useStoppedWrite';
import { isTripWrite } from '@/lib/sync/resources/trips';
import { findGroup, type TripFormContext } from '@/lib/tripForm/context';
import { useTripFormContext } from '@/lib/tripForm/useTripFormContext';
import { EditTripForm } from './EditTripForm';
import { TripFormPlaceholder } from './TripFormPlaceholder';

const TITLE = 'Edit lap';

/** Why the user cannot edit `trip`, or null. */
function describeRestriction(trip: Trip, context: TripFormContext): string | null {
  if (trip.status === 'deleted') return 'This lap has been deleted.';
  if (trip.creatorId !== context.userId) return 'Only the player who logged a lap can edit it.';
  const hasLeftGroup = context.previousTrip?.groupId && !findGroup(trip, context);
  return hasLeftGroup ? 'You’re no longer in the group of this lap.' : null;
}

export function EditTripScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { trip, error: tripError } = useTrip(id);
  const stoppedWrite = useStoppedWrite(isTripWrite, id);
  const { context, error } = useTripFormContext(
    trip?.isUnsaved ? null : trip,
    stoppedWrite?.payload.entity ?? trip,
  );

  if (!trip || !context)
    return <TripFormPlaceholder title={TITLE} error={trip ? error : tripError} />;
  const restriction = describeRestriction(trip, context);
  if (restriction) {
    return (
      <Screen title={TITLE}>
        <EmptyState
          title="Can’t edit this lap"
          message={restriction}
          action={{ label: 'Go back', onPress: navigateBack }}
        />
      </Screen>
    );
  }
  return <EditTripForm title={TITLE} trip={trip} context={context} stoppedWrite={stoppedWrite} />;
}
