import { findFormerFriendViolation, listGroupTripAmounts } from '@pitsplit/shared';
import type { Group, LedgerEntry, Trip } from '@/lib/api/generated';
import { listActiveMembers } from '@/lib/groups/members';
import { isTripCounted } from './balanceEffects';
import { getParticipantName, joinNames } from './describeTrip';

function findGroupDeleteRestriction(trip: Trip, group: Pick<Group, 'members'>): string | null {
  const memberIds = listActiveMembers(group).map(({ user }) => user.id);
  const names = listGroupTripAmounts(trip)
    .filter(
      ({ userId, shareCents, paidCents }) =>
        shareCents !== paidCents && !memberIds.includes(userId),
    )
    .map(({ userId }) => getParticipantName(trip, userId, trip.creatorId));
  if (names.length === 0) return null;
  return `${joinNames(names)} left the group all square, and deleting this lap would change that.`;
}

function findFormerFriendRestriction(trip: Trip, entries: readonly LedgerEntry[]): string | null {
  const friendIds = entries.filter(({ isFriend }) => isFriend).map(({ user }) => user.id);
  const names = trip.participants
    .filter(({ userId, kind }) => kind === 'account' && userId !== trip.creatorId)
    .filter(({ userId }) => !friendIds.includes(userId))
    .filter(({ userId }) => findFormerFriendViolation(userId, trip, { ...trip, status: 'deleted' }))
    .map(({ displayName }) => displayName);
  if (names.length === 0) return null;
  return `Deleting this lap would leave ${joinNames(names)} worse off, and you’re no longer friends. You can delete it once you are friends again.`;
}

/** Why the creator cannot delete `trip`, in the user's wording, or null if they can. */
export function findDeleteRestriction(
  trip: Trip,
  {
    entries,
    groups,
  }: { entries: readonly LedgerEntry[]; groups: readonly Pick<Group, 'id' | 'members'>[] },
): string | null {
  if (!isTripCounted(trip)) return null;
  const group = groups.find(({ id }) => id === trip.groupId);
  return group
    ? findGroupDeleteRestriction(trip, group)
    : findFormerFriendRestriction(trip, entries);
}
