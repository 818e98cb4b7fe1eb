import { createUserLabeler, type UserLabeler } from '@pitsplit/shared';
import type { Trip } from '@/lib/api/generated';

export { createUserLabeler, type UserLabeler };

/**
 * A copy of `trip` for display, with labels as the participants' names. It also distinguishes
 * participants whom `getUserLabel` does not know, such as two deleted accounts with no balance.
 */
export function labelParticipants<LabeledTrip extends Pick<Trip, 'participants'>>(
  trip: LabeledTrip,
  viewerId: string,
  getUserLabel: UserLabeler,
): LabeledTrip {
  const toLabeledUser = ({ userId: id, displayName }: Trip['participants'][number]) => ({
    id,
    displayName: getUserLabel({ id, displayName }),
  });
  const otherParticipants = trip.participants.filter(({ userId }) => userId !== viewerId);
  const getParticipantLabel = createUserLabeler(otherParticipants.map(toLabeledUser));
  const participants = trip.participants.map((participant) =>
    participant.userId === viewerId
      ? participant
      : { ...participant, displayName: getParticipantLabel(toLabeledUser(participant)) },
  );
  return { ...trip, participants };
}
