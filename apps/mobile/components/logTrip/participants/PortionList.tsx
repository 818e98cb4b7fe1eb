import { useState } from 'react';
import { UserAvatar } from '@/components/trips/UserAvatar';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import type { NamedParticipant } from '@/lib/tripForm/candidates';
import { getCandidateName } from '@/lib/tripForm/context';
import { listPortionDetails } from '@/lib/tripForm/describePortion';
import type { TripForm } from '@/lib/tripForm/useTripForm';
import { PortionSheet } from './PortionSheet';

interface PortionListProps {
  form: TripForm;
  participants: NamedParticipant[];
}

/** How far each participant rode, and for how many they pay. */
export function PortionList({ form, participants }: PortionListProps) {
  const [openUserId, setOpenUserId] = useState<string | null>(null);
  const openParticipant = participants.find(({ userId }) => userId === openUserId);
  if (participants.length === 0) return null;

  return (
    <Section title="Distance and shares">
      <ListGroup>
        {participants.map((participant) => {
          const name = getCandidateName(participant, form.context);
          const details = listPortionDetails(participant, form.values);
          return (
            <ListRow
              key={participant.userId}
              leading={<UserAvatar userId={participant.userId} kind={participant.kind} size={28} />}
              title={name}
              subtitle={details.join(' · ') || 'Whole lap · 1 share'}
              accessibilityLabel={`${name}: distance and shares`}
              chevron
              onPress={() => setOpenUserId(participant.userId)}
            />
          );
        })}
      </ListGroup>
      {openParticipant && (
        <PortionSheet
          form={form}
          participant={openParticipant}
          onDismissed={() => setOpenUserId(null)}
        />
      )}
    </Section>
  );
}
