import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { ConnectionNotice } from '@/components/sync/ConnectionNotice';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import type { Trip } from '@/lib/api/generated';
import { useLedgerFormat } from '@/lib/ledger/useLedgerFormat';
import { useAccount } from '@/lib/session/AccountContext';
import { createTrip } from '@/lib/sync/resources/trips';
import { findGroupDefaults, type TripFormContext } from '@/lib/tripForm/context';
import { useDuplicateTrip } from '@/lib/tripForm/duplicateTrip';
import { createEmptyValues, isFormStarted } from '@/lib/tripForm/initialValues';
import { useParticipantRequest } from '@/lib/tripForm/useParticipantRequest';
import { useTripForm } from '@/lib/tripForm/useTripForm';
import type { TripFormValues } from '@/lib/tripForm/values';
import type { TripDraft } from '@/lib/trips/buildTrip';
import { describeDuplicate, DUPLICATE_TITLE } from './describeDuplicate';
import { RequestedPrefill } from './RequestedPrefill';
import { TripCompleteOverlay } from './TripCompleteOverlay';
import { TripFormSteps } from './TripFormSteps';
import { useDraftPersistence } from './useDraftPersistence';

interface NewTripFormProps {
  title: string;
  context: TripFormContext;
  draft: TripFormValues | null;
}

export function NewTripForm({ title, context, draft }: NewTripFormProps) {
  const account = useAccount();
  const format = useLedgerFormat();
  const form = useTripForm(draft ?? createEmptyValues(context), context);
  const [loggedTrip, setLoggedTrip] = useState<Trip | null>(null);
  const [isResetDialogOpen, setIsResetDialogOpen] = useState(false);
  const reviewedTrip = form.step === 'review' ? form.parsed.trip : undefined;
  const groupTrips = findGroupDefaults(form.values, form.context)?.recentTrips;
  const duplicate = useDuplicateTrip(reviewedTrip, form.values.tripAt, groupTrips);
  const { participantId, groupId } = useLocalSearchParams<{
    participantId?: string;
    groupId?: string;
  }>();
  // The parameter is cleared once it has filled the form.
  const [sourceGroupId, setSourceGroupId] = useState(groupId);
  if (groupId && groupId !== sourceGroupId) setSourceGroupId(groupId);
  useParticipantRequest(form, participantId, () => router.setParams({ participantId: undefined }));
  useDraftPersistence(form.values);

  function resetForm() {
    form.replaceValues(createEmptyValues(context));
    setIsResetDialogOpen(false);
  }

  async function logTrip(tripDraft: TripDraft) {
    setLoggedTrip(await createTrip(account, tripDraft));
    resetForm();
  }

  /** Opens Ledger, and on top of it the group if the form was opened from there. */
  function leaveForm(tripGroupId: string | null) {
    setLoggedTrip(null);
    setSourceGroupId(undefined);
    router.navigate('/');
    if (tripGroupId === sourceGroupId) router.push(`/groups/${tripGroupId}`);
  }

  function returnToGroup() {
    if (!isFormStarted(form.values)) resetForm();
    leaveForm(form.values.groupId);
  }

  const duplicateNotice = duplicate && (
    <Notice
      kind="warning"
      title={DUPLICATE_TITLE}
      message={describeDuplicate(duplicate, format)}
      actions={[{ label: 'Open it', onPress: () => router.push(`/trips/${duplicate.id}`) }]}
    />
  );

  return (
    <>
      <TripFormSteps
        form={form}
        title={title}
        actions={
          (isFormStarted(form.values) || form.values.groupId !== null) && (
            <IconButton
              icon="restart"
              label="Start over"
              onPress={() => setIsResetDialogOpen(true)}
            />
          )
        }
        notice={form.step === 'route' ? <ConnectionNotice /> : duplicateNotice}
        confirmLabel={duplicate ? 'Log anyway' : 'Confirm lap'}
        onConfirm={logTrip}
        onLeave={form.values.groupId === sourceGroupId ? returnToGroup : undefined}
      />
      <RequestedPrefill form={form} />
      <ConfirmDialog
        visible={isResetDialogOpen}
        danger
        title="Start over?"
        message="This clears everything you’ve entered for this lap."
        confirmLabel="Start over"
        onConfirm={resetForm}
        onCancel={() => setIsResetDialogOpen(false)}
      />
      <TripCompleteOverlay trip={loggedTrip} onClose={(trip) => leaveForm(trip.groupId)} />
    </>
  );
}
