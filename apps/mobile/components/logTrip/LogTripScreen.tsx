import { useStoredDraft } from '@/lib/tripForm/storedQueries';
import { useTripFormContext } from '@/lib/tripForm/useTripFormContext';
import { NewTripForm } from './NewTripForm';
import { TripFormPlaceholder } from './TripFormPlaceholder';

const TITLE = 'New lap';

export function LogTripScreen() {
  const { context, error } = useTripFormContext();
  // A draft that cannot be read must not stop the user from logging a trip.
  const { data: draft = null, isPending } = useStoredDraft();
  if (!context || isPending)
    return <TripFormPlaceholder title={TITLE} error={context ? null : error} />;
  return <NewTripForm title={TITLE} context={context} draft={draft} />;
}
