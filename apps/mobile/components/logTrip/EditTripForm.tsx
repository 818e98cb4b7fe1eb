import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';
import { showWriteOutcome } from '@/components/trips/showWriteOutcome';
import { DiscardChangesDialog } from '@/components/ui/DiscardChangesDialog';
import { navigateBack } from '@/components/ui/navigateBack';
import type { Trip } from '@/lib/api/generated';
import { useAccount } from '@/lib/session/AccountContext';
import { updateTrip } from '@/lib/sync/resources/trips';
import type { TripWrite } from '@/lib/sync/pendingWrite';
import { listDroppedParticipants, type TripFormContext } from '@/lib/tripForm/context';
import { createEditValues, hasChanges } from '@/lib/tripForm/initialValues';
import { useTripForm } from '@/lib/tripForm/useTripForm';
import type { TripDraft } from '@/lib/trips/buildTrip';
import { ConcurrentEditNotice } from './ConcurrentEditNotice';
import { RefusalNotice } from './RefusalNotice';
import { TripFormSteps } from './TripFormSteps';

const OUTCOME_MESSAGES = {
  applied: 'Lap updated.',
  pending: 'Lap updated on this phone. The crew sees that once it has synced.',
  blocked: 'Edit on hold. It counts once an earlier change is fixed.',
};

interface EditTripFormProps {
  title: string;
  trip: Trip;
  context: TripFormContext;
  /** The trip's failed or blocked write. The form starts from its content, and saving replaces it. */
  stoppedWrite?: TripWrite;
}

export function EditTripForm({ title, trip, context, stoppedWrite }: EditTripFormProps) {
  const account = useAccount();
  const navigation = useNavigation();
  const [baseTrip, setBaseTrip] = useState(trip);
  const [initialValues, setInitialValues] = useState(() =>
    createEditValues(context.editedTrip ?? trip, context),
  );
  const form = useTripForm(initialValues, context);
  const isChanged = hasChanges(form.values, initialValues);
  const [isSaved, setIsSaved] = useState(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isChanged && !isSaved, ({ data }) => setBlockedAction(data.action));
  // Leaves in an effect, after the render that lifts `usePreventRemove`.
  useEffect(() => {
    if (isSaved) navigateBack();
  }, [isSaved]);

  async function saveChanges(draft: TripDraft) {
    if (isSaved) return;
    if (isChanged || stoppedWrite) {
      await updateTrip(account, trip, draft);
      void showWriteOutcome(account, trip.id, OUTCOME_MESSAGES);
    }
    setIsSaved(true);
  }

  function restartFromCurrentTrip() {
    const values = createEditValues(trip, context);
    setBaseTrip(trip);
    setInitialValues(values);
    form.replaceValues(values);
  }

  function discardChanges() {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  // The steps name the participants whom the form drops, which explains that refusal.
  const isExplainedBySteps =
    stoppedWrite?.failureCode === 'participant_not_friend' &&
    listDroppedParticipants(context).length > 0;
  const showsRefusal = stoppedWrite?.status === 'failed' && !isExplainedBySteps;
  return (
    <>
      <TripFormSteps
        form={form}
        title={title}
        notice={
          <>
            {showsRefusal && <RefusalNotice write={stoppedWrite} />}
            {!isSaved && (
              <ConcurrentEditNotice
                baseTrip={baseTrip}
                currentTrip={trip}
                onRestart={restartFromCurrentTrip}
              />
            )}
          </>
        }
        confirmLabel="Save changes"
        onConfirm={saveChanges}
      />
      <DiscardChangesDialog
        visible={blockedAction !== null}
        onDiscard={discardChanges}
        onKeep={() => setBlockedAction(null)}
      />
    </>
  );
}
