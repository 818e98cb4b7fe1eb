import { LIMITS } from '@pitsplit/shared';
import { FieldError } from '@/components/ui/FieldError';
import { FormTextField } from '@/components/ui/FormTextField';
import { ListGroup } from '@/components/ui/ListGroup';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { useHasRoomForScene } from '@/components/ui/useHasRoomForScene';
import { listCandidates } from '@/lib/tripForm/candidates';
import { isTripFull } from '@/lib/tripForm/participantChanges';
import type { TripForm } from '@/lib/tripForm/useTripForm';
import { RemovalNotice } from '../RemovalNotice';
import { VehicleOffer } from '../vehicle/VehicleOffer';
import { AddParticipantButtons } from './AddParticipantButtons';
import { CandidateRow } from './CandidateRow';
import { ParticipantOptions } from './ParticipantOptions';
import { ParticipantScene } from './ParticipantScene';
import type { FirstGuest } from './useFirstGuest';

/** With more rows, the scene would push a candidate out of view. */
const MAX_CANDIDATE_COUNT_WITH_SCENE = 4;

export function ParticipantsStep({ form, firstGuest }: { form: TripForm; firstGuest: FirstGuest }) {
  const { values, context } = form;
  const candidates = listCandidates(values, context);
  const hasScene = useHasRoomForScene() && candidates.length <= MAX_CANDIDATE_COUNT_WITH_SCENE;
  return (
    <>
      <RemovalNotice form={form} removal="participant" />
      <RemovalNotice form={form} removal="span" />
      {hasScene && <ParticipantScene form={form} />}
      <Section title="Who rode?">
        <FieldError message={form.getError('participants')} />
        <ListGroup>
          {candidates.map((candidate) => (
            <CandidateRow key={candidate.userId} form={form} candidate={candidate} />
          ))}
        </ListGroup>
        {firstGuest.isAsked && (
          <FormTextField
            control={form.control}
            name="guestName"
            label="Who rode with you?"
            hideLabel
            icon="account-plus-outline"
            placeholder="Who rode with you?"
            hint="A first name is enough, and they don’t need the app. If they have it, add them as a friend."
            error={firstGuest.error}
            autoCapitalize="words"
            autoCorrect={false}
            returnKeyType="done"
            onSubmitEditing={() => firstGuest.addGuest('participants')}
          />
        )}
        {isTripFull(values) && (
          <Notice message={`A lap holds up to ${LIMITS.maxParticipants} players.`} />
        )}
        <VehicleOffer form={form} />
        <AddParticipantButtons form={form} />
      </Section>
      <ParticipantOptions form={form} />
    </>
  );
}
