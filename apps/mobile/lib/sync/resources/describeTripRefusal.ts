import { listParticipantIds } from '@pitsplit/shared';
import { joinNames } from '@/lib/trips/describeTrip';
import type { StoredTrip } from '../records';
import type { Refusal } from './resource';

function describeNonMembers(trip: StoredTrip, { groups }: Refusal) {
  const group = groups?.find(({ id }) => id === trip.groupId);
  const names = trip.participants
    .filter(({ userId }) =>
      group?.members.every((item) => item.isFormer || item.user.id !== userId),
    )
    .map(({ displayName }) => displayName);
  if (!group || names.length === 0) return undefined;
  const verb = names.length === 1 ? 'is' : 'are';
  return `${joinNames(names)} ${verb} no longer in ${group.name}, so this lap can’t include them.`;
}

function describeUntaggableUsers(
  { creatorId, participants }: StoredTrip,
  previous: StoredTrip | undefined,
  { code, entries }: Refusal,
) {
  const previousIds = previous ? listParticipantIds(previous) : [];
  const isAdditionRefused = code === 'participant_not_friend';
  const candidates = isAdditionRefused
    ? participants.filter(({ userId }) => !previousIds.includes(userId))
    : (previous?.participants ?? []);
  const untaggable = candidates.filter(({ userId, kind }) => {
    const entry = entries?.find(({ user }) => user.id === userId);
    const isChecked = userId !== creatorId && (isAdditionRefused || kind === 'account');
    return entries && isChecked && !entry?.isFriend && !entry?.isOwnGuest;
  });
  if (untaggable.length === 0) return undefined;

  const names = joinNames(untaggable.map(({ displayName }) => displayName));
  const relation = untaggable.every(({ kind }) => kind === 'guest') ? 'guest' : 'friend';
  const fact =
    untaggable.length === 1
      ? `${names} is no longer your ${relation}`
      : `${names} are no longer your ${relation}s`;
  return isAdditionRefused
    ? `${fact}, so this lap can’t include them.`
    : `${fact}, so a change can’t leave them worse off or add to their distance.`;
}

/** Names the users behind the refusal of `trip`. Undefined when the ledger does not show who they are. */
export function describeTripRefusal(
  trip: StoredTrip,
  previous: StoredTrip | undefined,
  refusal: Refusal,
): string | undefined {
  switch (refusal.code) {
    case 'not_group_member':
      return describeNonMembers(trip, refusal);
    case 'participant_not_friend':
    case 'former_friend_debt_increase':
      return describeUntaggableUsers(trip, previous, refusal);
    default:
      return undefined;
  }
}
