import type { LedgerEntry, UserKind } from '@/lib/api/generated';
import { formatCount } from '@/lib/formatCount';
import { getEntityId, listAffectedUserIds, type PendingWrite } from '@/lib/sync/pendingWrite';

/** Null for a friend, and for a deleted account, whose name already says what it is. */
export function describeRelation(
  kind: UserKind,
  isFriend: boolean,
  isBlocked = false,
): string | null {
  if (isBlocked) return 'Blocked';
  if (kind === 'guest') return 'Guest';
  return kind === 'account' && !isFriend ? 'Not a friend' : null;
}

export function describeSharedTrips(tripCount: number): string {
  if (tripCount === 0) return 'No laps together yet';
  return `${formatCount(tripCount, 'lap')} together`;
}

function isRefusedPayment({ kind, status }: PendingWrite): boolean {
  return kind === 'settlement.create' && status === 'failed';
}

/** Why a friend or guest cannot be removed now, in the user's wording, or null if they can. */
export function findRemovalRestriction(
  { user, balances, guestBalances }: LedgerEntry,
  writes: readonly PendingWrite[],
): string | null {
  if (balances.length > 0) return 'Settle up first: a balance is still open.';
  if (guestBalances.length > 0) return 'Settle up first: a balance with someone else is open.';
  // A refused payment is in no balance, and resolving it needs no friendship.
  const hasUnsentWrite = writes
    .filter((write) => !isRefusedPayment(write))
    .some(
      (write) => getEntityId(write) === user.id || listAffectedUserIds(write).includes(user.id),
    );
  return hasUnsentWrite ? `Changes with ${user.displayName} still have to sync.` : null;
}
