import { CURRENCIES } from '@pitsplit/shared';
import { createNotMemberError } from '@pitsplit/shared/server';
import { and, eq, inArray } from 'drizzle-orm';
import { groupMembers, pairTripCounts } from '../../db/schema';
import { ApiError } from '../../errors';
import type { SettlementInput } from '../../schemas/settlements';
import { listBlockerIds } from '../blocks/queries';
import type { LockedGroup } from '../groups/access';
import { getOwedCents } from '../ledger/balances';
import { matchPair, orderPair } from '../pairs';
import type { Write } from '../writes';
import { isOwnParty, isOwnPartyOrFriend, listPartyIds, type Parties } from './parties';

const createOverpaymentError = () =>
  new ApiError('overpayment', 'amountCents exceeds what fromUser owes');

/**
 * An overpayment makes `toUser` the debtor. The writer may impose that on a friend or their own
 * guest, and may accept it from anyone with whom they have shared a trip.
 */
async function isOverpaymentPermitted(write: Write, parties: Parties): Promise<boolean> {
  const { tx, userId, lockedUsers } = write;
  const { fromUser, toUser } = parties;
  const partyIds = listPartyIds(parties);
  // Neither party is the writer's own after the claim of a guest whom the request names.
  if (!partyIds.some((id) => isOwnParty(write, id))) return false;
  if (partyIds.some((id) => lockedUsers.get(id)?.guestRemovedAt !== null)) return false;
  if ((await listBlockerIds(tx, userId, partyIds)).length > 0) return false;
  if (!(await isOwnPartyOrFriend(write, toUser))) return false;
  if (await isOwnPartyOrFriend(write, fromUser)) return true;
  const sharedTrips = matchPair(pairTripCounts, fromUser, toUser);
  return isOwnParty(write, toUser) && (await tx.$count(pairTripCounts, sharedTrips)) > 0;
}

/** The part of the amount that exceeds the pair's debt. Throws unless it is 0 or is permitted. */
export async function requireOverpaidCents(write: Write, input: SettlementInput): Promise<number> {
  const { fromUser, toUser, amountCents, currency, allowOverpayment } = input;
  const owedCents = Math.max(0, await getOwedCents(write.tx, fromUser, toUser, currency));
  if (amountCents <= owedCents) return 0;
  const overpaidCents = amountCents - owedCents;
  const isAllowed =
    allowOverpayment &&
    overpaidCents <= CURRENCIES[currency].maxAmountCents &&
    (await isOverpaymentPermitted(write, input));
  if (!isAllowed) throw createOverpaymentError();

  // An overpayment can open a balance with no trip. This row keeps the two users related after it.
  await write.tx
    .insert(pairTripCounts)
    .values({ ...orderPair(fromUser, toUser), tripCount: 0 })
    .onConflictDoNothing();
  return overpaidCents;
}

/**
 * A payment in a group may exceed the payer's debt, as an advance does. One that concerns a member
 * who has blocked the writer may only reduce that member's debt.
 */
export async function assertGroupPaymentAllowed(
  { tx, userId }: Write,
  group: LockedGroup,
  input: SettlementInput,
): Promise<void> {
  const { fromUser, amountCents, currency } = input;
  if (currency !== group.currency) {
    const message = `currency must be the group's ${group.currency}, received ${currency}`;
    throw new ApiError('validation_failed', message);
  }
  const partyIds = listPartyIds(input);
  const members = await tx
    .select()
    .from(groupMembers)
    .where(and(eq(groupMembers.groupId, group.id), inArray(groupMembers.userId, partyIds)));
  const getNetCents = (id: string) => members.find((member) => member.userId === id)?.netCents ?? 0;
  const unlistedId = partyIds.find((id) => !group.memberIds.includes(id) && getNetCents(id) === 0);
  if (unlistedId) throw createNotMemberError(unlistedId);

  const overpaidCents = amountCents - Math.max(0, -getNetCents(fromUser));
  const blockerIds = await listBlockerIds(tx, userId, partyIds);
  const isBlocked = blockerIds.some((id) => id !== fromUser || overpaidCents > 0);
  if (isBlocked || overpaidCents > CURRENCIES[currency].maxAmountCents)
    throw createOverpaymentError();
}
