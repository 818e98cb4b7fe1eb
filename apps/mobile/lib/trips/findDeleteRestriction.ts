import { findFormerFriendViolation } from '@pitsplit/shared';
import type { LedgerEntry, Trip } from '@/lib/api/generated';
import { isTripCounted } from './balanceEffects';
import { joinNames } from './describeTrip';

/** Why the creator cannot delete `trip`, in the user's wording, or null if they can. */
export function findDeleteRestriction(trip: Trip, entries: readonly LedgerEntry[]): string | null {
  if (!isTripCounted(trip)) return null;
  const friendIds = entries.filter(({ isFriend }) => isFriend).map(({ user }) => user.id);
  const names = trip.participants
    .filter(({ userId, kind }) => kind === 'account' && userId !== trip.creatorId)
    .filter(({ userId }) => !friendIds.includes(userId))
    .filter(({ userId }) => findFormerFriendViolation(userId, trip, { ...trip, status: 'deleted' }))
    .map(({ displayName }) => displayName);
  if (names.length === 0) return null;
  return `Deleting this lap would leave ${joinNames(names)} worse off, and you’re no longer friends. You can delete it once you are friends again.`;
}
