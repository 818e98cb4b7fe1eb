import { useState } from 'react';
import { useLeaveGuard } from '@/components/forms/useLeaveGuard';
import { showWriteOutcome } from '@/components/trips/showWriteOutcome';
import { DiscardChangesDialog } from '@/components/ui/DiscardChangesDialog';
import { navigateBack } from '@/components/ui/navigateBack';
import type { Trip } from '@/lib/api/generated';
import { useAccount } from '@/lib/session/AccountContext';
import { updateTrip } from '@/lib/sync/resources/trips';
import type { TripWrite } from '@/lib/sync/pendingWrite';
import { listDroppedParticipants } from '@/lib/tripForm/candidates';
import type { TripFormContext } from '@/lib/tripForm/context';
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
  const [baseTrip, setBaseTrip] = useState(trip);
  const [initialValues, setInitialValues] = useState(() =>
    createEditValues(context.editedTrip ?? trip, context),
  );
  const form = useTripForm(initialValues, context);
  const isChanged = hasChanges(form.values, initialValues);
  const { isLeaving, leaveScreen, dialogProps } = useLeaveGuard(isChanged);

  async function saveChanges(draft: TripDraft) {
    if (isLeaving) return;
    if (isChanged || stoppedWrite) {
      await updateTrip(account, trip, draft);
      void showWriteOutcome(account, trip.id, OUTCOME_MESSAGES);
    }
    leaveScreen();
  }

  function restartFromCurrentTrip() {
    const values = createEditValues(trip, context);
    setBaseTrip(trip);
    setInitialValues(values);
    form.replaceValues(values);
  }

  // The steps name the participants whom the form drops, which explains that refusal.
  const isExplainedBySteps =
    (stoppedWrite?.failureCode === 'participant_not_friend' ||
      stoppedWrite?.failureCode === 'not_group_member') &&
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
            {!isLeaving && (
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
        onLeave={navigateBack}
      />
      <DiscardChangesDialog {...dialogProps} />
    </>
  );
}
