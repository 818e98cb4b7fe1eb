import { LIMITS } from '@pitsplit/shared';
import { FieldError } from '@/components/ui/FieldError';
import { ListGroup } from '@/components/ui/ListGroup';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { useIsShortWindow } from '@/components/ui/useIsShortWindow';
import { isTripFull } from '@/lib/tripForm/participantChanges';
import type { TripForm } from '@/lib/tripForm/useTripForm';
import { RemovalNotice } from '../RemovalNotice';
import { AddParticipantButtons } from './AddParticipantButtons';
import { CandidateRow } from './CandidateRow';
import { ParticipantOptions } from './ParticipantOptions';
import { ParticipantScene } from './ParticipantScene';

export function ParticipantsStep({ form }: { form: TripForm }) {
  const { values, context } = form;
  const isShortWindow = useIsShortWindow();
  return (
    <>
      <RemovalNotice form={form} removal="participant" />
      {!isShortWindow && <ParticipantScene form={form} />}
      <Section title="Who rode?">
        <FieldError message={form.getError('participants')} />
        <ListGroup>
          {context.candidates.map((candidate) => (
            <CandidateRow key={candidate.userId} form={form} candidate={candidate} />
          ))}
        </ListGroup>
        {context.candidates.length === 1 && (
          <Notice
            title="No player 2 yet"
            message="Add a friend by their code, or a guest by name if they don’t have the app."
          />
        )}
        {isTripFull(values) && (
          <Notice message={`A lap holds up to ${LIMITS.maxParticipants} players.`} />
        )}
        <AddParticipantButtons form={form} />
      </Section>
      <ParticipantOptions form={form} />
    </>
  );
}
