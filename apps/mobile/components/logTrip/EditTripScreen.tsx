import { useLocalSearchParams } from 'expo-router';
import { EmptyState } from '@/components/ui/EmptyState';
import { navigateBack } from '@/components/ui/navigateBack';
import { Screen } from '@/components/ui/Screen';
import { useTrip } from '@/lib/queries/tripDetail';
import { useStoppedWrite } from '@/lib/queries/useStoppedWrite';
import { isTripWrite } from '@/lib/sync/resources/trips';
import { useTripFormContext } from '@/lib/tripForm/useTripFormContext';
import { EditTripForm } from './EditTripForm';
import { TripFormPlaceholder } from './TripFormPlaceholder';

const TITLE = 'Edit lap';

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
  if (trip.status === 'deleted' || trip.creatorId !== context.userId) {
    return (
      <Screen title={TITLE}>
        <EmptyState
          title="Can’t edit this lap"
          message={
            trip.status === 'deleted'
              ? 'This lap has been deleted.'
              : 'Only the player who logged a lap can edit it.'
          }
          action={{ label: 'Go back', onPress: navigateBack }}
        />
      </Screen>
    );
  }
  return <EditTripForm title={TITLE} trip={trip} context={context} stoppedWrite={stoppedWrite} />;
}
