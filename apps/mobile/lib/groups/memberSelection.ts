import { isSameName } from '@pitsplit/shared';
import type { GroupMember, LedgerEntry } from '@/lib/api/generated';
import type { Account } from '@/lib/session/account';
import { createGuest } from '@/lib/sync/resources/guests';

/** A friend, an own guest, or a guest who was named for this group only. */
export interface MemberCandidate {
  id: string;
  displayName: string;
  type: 'friend' | 'ownGuest' | 'newGuest';
}

/** The user's friends and guests who are not among `members`, by name. */
export function listMemberCandidates(
  entries: readonly LedgerEntry[],
  members: readonly GroupMember[],
): MemberCandidate[] {
  const memberIds = members.flatMap(({ user, sourceGuestId }) => [user.id, sourceGuestId]);
  return entries
    .filter(
      ({ user, isFriend, isOwnGuest }) => (isFriend || isOwnGuest) && !memberIds.includes(user.id),
    )
    .map(({ user, isFriend }): MemberCandidate => ({
      ...user,
      type: isFriend ? 'friend' : 'ownGuest',
    }))
    .sort((a, b) => a.displayName.localeCompare(b.displayName));
}

/** True if the group would have two guests named `displayName`, which the server refuses. */
export function isGuestNameTaken(
  displayName: string,
  members: readonly GroupMember[],
  selection: readonly MemberCandidate[],
): boolean {
  return [
    ...members.filter(({ kind }) => kind === 'guest').map(({ user }) => user),
    ...selection.filter(({ type }) => type !== 'friend'),
  ].some((guest) => isSameName(guest.displayName, displayName));
}

/** Queues a guest of the group for `candidate`, linked to the user's own guest if it is one. */
export function createGroupGuest(account: Account, groupId: string, candidate: MemberCandidate) {
  const sourceGuestId = candidate.type === 'ownGuest' ? candidate.id : undefined;
  return createGuest(account, candidate.displayName, { groupId, sourceGuestId });
}
