import { LIMITS, type Payment } from '@pitsplit/shared';
import type { GroupMember } from '@/lib/api/generated';
import type { LedgerFormat } from '@/lib/ledger/useLedgerFormat';
import type { ProjectedGroup } from '@/lib/sync/projection/projectLedger';
import { findMember, getObjectName, listActiveMembers } from './members';

// Each function returns why an action is unavailable, in the user's wording, or null if it is not.

export interface RestrictionContext {
  group: ProjectedGroup;
  format: LedgerFormat;
  isOnline: boolean;
}

/** For a request that the queue does not hold. */
export function findRequestRestriction({ group, isOnline }: RestrictionContext): string | null {
  if (!isOnline) return 'This needs a connection.';
  return group.joinCode === null ? 'This group hasn’t synced yet.' : null;
}

export function findOwnerRestriction(context: RestrictionContext): string | null {
  const { group, format } = context;
  if (group.ownerId === format.viewerId) return findRequestRestriction(context);
  const owner = findMember(group, group.ownerId);
  return `Only the group’s owner${owner ? `, ${format.getUserLabel(owner.user)},` : ''} can do this.`;
}

/** For leaving, removing and archiving, which need a net of zero on the server. */
function findOpenNetRestriction(member: GroupMember | undefined, context: RestrictionContext) {
  const { group, format } = context;
  if (member && member.netCents !== 0) {
    const amount = format.formatAmount(Math.abs(member.netCents), group.currency);
    const verb = member.netCents > 0 ? 'get' : 'owe';
    const ending = member.user.id === format.viewerId ? '' : 's';
    const direction = member.netCents > 0 ? ' back' : '';
    return `Settle up first: ${getObjectName(member.user, format)} still ${verb}${ending} ${amount}${direction}.`;
  }
  return (
    findRequestRestriction(context) ??
    (group.isPending ? 'Changes in this group still have to sync.' : null)
  );
}

/** Leaving and archiving have the same conditions. */
export function findLeaveRestriction(context: RestrictionContext): string | null {
  return findOpenNetRestriction(findMember(context.group, context.format.viewerId), context);
}

export function findRemovalRestriction(member: GroupMember, context: RestrictionContext) {
  return context.group.ownerId === context.format.viewerId
    ? findOpenNetRestriction(member, context)
    : findOwnerRestriction(context);
}

/** Either party records or voids a payment. Any member does for a guest, or when neither party can. */
function findPartyRestriction(parties: readonly GroupMember[], format: LedgerFormat) {
  const isAllowed =
    parties.some(({ user, kind }) => user.id === format.viewerId || kind === 'guest') ||
    parties.every(({ kind, isFormer }) => kind === 'deleted' || isFormer);
  if (isAllowed) return null;
  const names = parties.map(({ user }) => format.getUserLabel(user));
  return `Only ${names.join(' or ')} can record or void a payment between them.`;
}

/** A payment may move a former member's net only toward 0. */
export function findPaymentRestriction(
  payer: GroupMember,
  payee: GroupMember,
  format: LedgerFormat,
) {
  if (payer.isFormer && payer.netCents >= 0) {
    return `${format.getUserLabel(payer.user)} has left the group, and owes it nothing.`;
  }
  if (payee.isFormer && payee.netCents <= 0) {
    return `${format.getUserLabel(payee.user)} has left the group, and gets nothing back from it.`;
  }
  return findPartyRestriction([payer, payee], format);
}

/** The group's own conditions, beyond those of `findVoidRestriction`. */
export function findGroupVoidRestriction(
  { fromUser, toUser }: Payment,
  group: ProjectedGroup,
  format: LedgerFormat,
): string | null {
  const parties = listActiveMembers(group).filter(({ user }) =>
    [fromUser, toUser].includes(user.id),
  );
  if (parties.length < 2) return 'A payment with someone who has left the group can’t be voided.';
  return findPartyRestriction(parties, format);
}

export function findCreationRestriction(groups: readonly ProjectedGroup[]): string | null {
  if (groups.length < LIMITS.groups) return null;
  return `You’re in ${LIMITS.groups} groups, the most allowed. Leave one that’s settled first.`;
}
