import { UserAvatar } from '@/components/trips/UserAvatar';
import { CheckboxRow } from '@/components/ui/CheckboxRow';
import { Chip } from '@/components/ui/Chip';
import { showToast } from '@/components/ui/toast';
import { getCandidateName, type Candidate } from '@/lib/tripForm/context';
import {
  addParticipant,
  isTripFull,
  removeParticipant,
  setDriver,
} from '@/lib/tripForm/participantChanges';
import type { TripForm } from '@/lib/tripForm/useTripForm';

function describeCandidate({ kind, isFormer }: Candidate): string | undefined {
  if (isFormer) return kind === 'guest' ? 'Former guest' : 'No longer a friend';
  return kind === 'guest' ? 'Guest' : undefined;
}

export function CandidateRow({ form, candidate }: { form: TripForm; candidate: Candidate }) {
  const { values, context } = form;
  const { userId, kind } = candidate;
  const name = getCandidateName(candidate, context);
  const participant = values.participants.find((item) => item.userId === userId);

  function setIncluded(isIncluded: boolean) {
    if (userId === context.userId) {
      showToast({ kind: 'info', message: 'You’re always on the laps you log.' });
    } else {
      form.updateValues((current) =>
        (isIncluded ? addParticipant : removeParticipant)(current, userId),
      );
    }
  }

  return (
    <CheckboxRow
      label={name}
      subtitle={describeCandidate(candidate)}
      leading={<UserAvatar userId={userId} kind={kind} size={28} />}
      value={participant !== undefined}
      disabled={!participant && isTripFull(values)}
      onValueChange={setIncluded}
      control={
        participant &&
        kind !== 'guest' && (
          <Chip
            label="Driver"
            icon={participant.isDriver ? 'steering' : undefined}
            accessibilityLabel={`${name} drove`}
            selected={participant.isDriver}
            onPress={() =>
              form.updateValues((current) => setDriver(current, userId, !participant.isDriver))
            }
          />
        )
      }
    />
  );
}
