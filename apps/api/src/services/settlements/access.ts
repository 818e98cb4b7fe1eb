import { isWithinVoidPeriod } from '@pitsplit/shared';
import { pairTripCounts } from '../../db/schema';
import { ApiError } from '../../errors';
import type { SettlementInput } from '../../schemas/settlements';
import { listBlockerIds } from '../blocks/queries';
import type { LockedGroup } from '../groups/access';
import { matchPair } from '../pairs';
import { getClaimantIds, type Write } from '../writes';
import { isOwnParty, isOwnPartyOrFriend, listPartyIds, type Parties } from './parties';

function createNoPartyError(): ApiError {
  return new ApiError('not_found', 'The caller acts for neither fromUser nor toUser');
}

/** Either party may record or void a payment. Any member may for a guest, or if neither can. */
export function canActInGroup(
  { userId, lockedUsers }: Write,
  group: LockedGroup,
  parties: Parties,
): boolean {
  const partyIds = listPartyIds(parties);
  const getKind = (id: string) => lockedUsers.get(id)?.kind;
  const isActiveAccount = (id: string) => getKind(id) === 'account' && group.memberIds.includes(id);
  return (
    partyIds.includes(userId) ||
    partyIds.some((id) => getKind(id) === 'guest') ||
    !partyIds.some(isActiveAccount)
  );
}

/** An owner acts for a guest with the users whom the guest can have met on the owner's trips. */
async function canActOutsideGroups(write: Write, parties: Parties): Promise<boolean> {
  const partyIds = listPartyIds(parties);
  if (partyIds.includes(write.userId)) return true;
  const [otherId, ...furtherIds] = partyIds.filter((id) => !isOwnParty(write, id));
  if (furtherIds.length > 0) return false;
  if (otherId === undefined || (await isOwnPartyOrFriend(write, otherId))) return true;
  const sharedTrips = matchPair(pairTripCounts, write.userId, otherId);
  return (await write.tx.$count(pairTripCounts, sharedTrips)) > 0;
}

async function canActFor(write: Write, group: LockedGroup | null, parties: Parties) {
  return group ? canActInGroup(write, group, parties) : canActOutsideGroups(write, parties);
}

/**
 * A claim ends the right to act for a guest, except for a payment that may have been queued before
 * it. Without a bound, the guest's id would let the writer settle the claimant's balances forever.
 */
async function canBeQueuedBeforeClaim(write: Write, request: Parties, claimed: Parties) {
  const isRecent = listPartyIds(request).every((id) => {
    const party = write.lockedUsers.get(id);
    const claimedAt = party?.claimantId ? party.guestRemovedAt : null;
    return !claimedAt || isWithinVoidPeriod(claimedAt.getTime(), Date.now());
  });
  const blockerIds = await listBlockerIds(write.tx, write.userId, listPartyIds(claimed));
  return isRecent && blockerIds.length === 0;
}

/** `request` with each claimed guest replaced by its claimant. 404 unless the writer may record it. */
export async function requireRecordableInput(
  write: Write,
  group: LockedGroup | null,
  request: SettlementInput,
): Promise<SettlementInput> {
  if (!(await canActFor(write, group, request))) throw createNoPartyError();
  const claimantIds = getClaimantIds(write);
  if (!listPartyIds(request).some((id) => claimantIds.has(id))) return request;

  const fromUser = claimantIds.get(request.fromUser) ?? request.fromUser;
  const toUser = claimantIds.get(request.toUser) ?? request.toUser;
  if (fromUser === toUser) {
    throw new ApiError('not_found', 'fromUser and toUser are one user since a guest was claimed');
  }
  const input = { ...request, fromUser, toUser };
  const canRecord =
    (await canActFor(write, group, input)) || (await canBeQueuedBeforeClaim(write, request, input));
  if (!canRecord) throw createNoPartyError();
  return input;
}
