import type { LedgerEntry, UserKind } from '@/lib/api/generated';
import { getEntityId, listAffectedUserIds, type PendingWrite } from '@/lib/sync/pendingWrite';
import { joinNames } from '@/lib/trips/describeTrip';
import type { MoneyFormatter } from './useMoneyFormatter';

/** Null for a friend, and for a deleted account, whose name already says what it is. */
export function describeRelation(kind: UserKind, isFriend: boolean): string | null {
  if (kind === 'guest') return 'Guest';
  return kind === 'account' && !isFriend ? 'Not a friend' : null;
}

export function describeSharedTrips(tripCount: number): string {
  if (tripCount === 0) return 'No laps together yet';
  return `${tripCount}\u00a0${tripCount === 1 ? 'lap' : 'laps'} together`;
}

function isRefusedPayment({ kind, status }: PendingWrite): boolean {
  return kind === 'settlement.create' && status === 'failed';
}

/** Why a friend or guest cannot be removed now, in the user's wording, or null if they can. */
export function findRemovalRestriction(
  { user, balances }: LedgerEntry,
  writes: readonly PendingWrite[],
): string | null {
  if (balances.length > 0) return 'Settle up first: a balance is still open.';
  // A refused payment is in no balance, and resolving it needs no friendship.
  const hasUnsentWrite = writes
    .filter((write) => !isRefusedPayment(write))
    .some(
      (write) => getEntityId(write) === user.id || listAffectedUserIds(write).includes(user.id),
    );
  return hasUnsentWrite ? `Changes with ${user.displayName} still have to sync.` : null;
}

/** A message that asks for everything that the user in `entry` owes, or null if that is nothing. */
export function buildReminderText(
  { user, balances }: LedgerEntry,
  formatAmount: MoneyFormatter,
): string | null {
  const amounts = balances
    .filter(({ netCents }) => netCents > 0)
    .map(({ netCents, currency }) => formatAmount(netCents, currency));
  if (amounts.length === 0) return null;
  return `Hi ${user.displayName}, you owe me ${joinNames(amounts)} for our rides together. Thanks! (Split with PitSplit)`;
}
