import { hasDeclined } from '@pitsplit/shared';
import { UserAvatar } from '@/components/trips/UserAvatar';
import { CheckboxRow } from '@/components/ui/CheckboxRow';
import { Chip } from '@/components/ui/Chip';
import { showToast } from '@/components/ui/toast';
import type { Candidate } from '@/lib/tripForm/candidates';
import { getCandidateName } from '@/lib/tripForm/context';
import { listPortionDetails } from '@/lib/tripForm/describePortion';
import {
  addParticipant,
  isTripFull,
  removeParticipant,
  setDriver,
} from '@/lib/tripForm/participantChanges';
import type { TripForm } from '@/lib/tripForm/useTripForm';

function describeCandidate({ kind, isFormer }: Candidate, isInGroup: boolean) {
  if (isFormer && isInGroup) return 'Left the group';
  if (isFormer) return kind === 'guest' ? 'Former guest' : 'No longer a friend';
  return kind === 'guest' ? 'Guest' : undefined;
}

export function CandidateRow({ form, candidate }: { form: TripForm; candidate: Candidate }) {
  const { values, context } = form;
  const { userId, kind } = candidate;
  const name = getCandidateName(candidate, context);
  const participant = values.participants.find((item) => item.userId === userId);

  const isInGroup = values.groupId !== null;
  const details = [
    describeCandidate(candidate, isInGroup),
    context.previousTrip && hasDeclined(context.previousTrip, userId) && 'Declined',
    participant?.partialRide && 'Part way',
    ...(participant ? listPortionDetails({ ...participant, partialRide: null }, values) : []),
  ];

  function setIncluded(isIncluded: boolean) {
    if (userId === context.userId && !isInGroup) {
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
      subtitle={details.filter(Boolean).join(' · ')}
      leading={<UserAvatar userId={userId} kind={kind} size={28} />}
      value={participant !== undefined}
      disabled={!participant && isTripFull(values)}
      onValueChange={setIncluded}
      control={
        participant && (
          <Chip
            label={participant.isDriver ? 'Driver' : 'Drove?'}
            icon={participant.isDriver ? 'steering' : 'plus'}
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
