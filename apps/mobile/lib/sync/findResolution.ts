import type { ErrorCode } from '@pitsplit/shared';
import { describeErrorCode } from '@/lib/api/errorMessages';
import type { LedgerEntry, UserSummary } from '@/lib/api/generated';
import type { MoneyFormatter } from '@/lib/ledger/useMoneyFormatter';
import type { PendingWrite, SettlementWrite } from './pendingWrite';

export type WriteFix = { label: string } & (
  | { kind: 'navigate'; href: string }
  | { kind: 'renameGuest'; guest: UserSummary }
  | { kind: 'resubmit'; write: SettlementWrite; entry: LedgerEntry; amountCents: number }
);

/** What the user can do about a failed write, besides discarding it. */
export interface Resolution {
  reason: string;
  fix: WriteFix | null;
  canRetry: boolean;
}

/** Refusals of a record that is gone or closed. Neither an edit nor a retry can succeed. */
const FINAL_CODES: (ErrorCode | null)[] = ['trip_deleted', 'void_unavailable', 'id_conflict'];

function findFix(write: PendingWrite): WriteFix | null {
  const { id } = write.payload.entity;
  const isListFull = write.failureCode === 'limit_reached';
  const openRoute = (href: string): WriteFix => ({ kind: 'navigate', label: 'Fix', href });
  switch (write.kind) {
    case 'trip.create':
    case 'trip.update':
      return openRoute(`/trips/${id}/edit`);
    case 'vehicle.create':
    case 'vehicle.update':
      return openRoute(isListFull ? '/garage' : `/vehicles/${id}`);
    case 'route.create':
    case 'route.rename':
      return openRoute('/saved-routes');
    case 'guest.create':
    case 'guest.rename':
      return isListFull
        ? openRoute('/')
        : { kind: 'renameGuest', label: 'Fix', guest: write.payload.entity };
    default:
      return null;
  }
}

/** What the payer of `write` owes its recipient according to `entry`, or 0. */
function getOwedCents({ payload: { entity } }: SettlementWrite, entry: LedgerEntry): number {
  const netCents = entry.balances.find((item) => item.currency === entity.currency)?.netCents ?? 0;
  return Math.max(0, entity.fromUser === entry.user.id ? netCents : -netCents);
}

function findSettlementResolution(
  write: SettlementWrite,
  entries: readonly LedgerEntry[],
  formatAmount: MoneyFormatter,
): Resolution {
  const { amountCents, currency } = write.payload.entity;
  const entry = entries.find(({ user }) => user.id === write.payload.counterparty.user.id);
  const owedCents = entry ? getOwedCents(write, entry) : 0;
  const owedAmount = formatAmount(owedCents, currency);
  const offerFix = (reason: string, fix: WriteFix | null): Resolution => ({
    reason,
    fix,
    canRetry: false,
  });

  if (write.failureCode === 'newer_settlement') {
    const cause = describeErrorCode(write.failureCode);
    if (!entry || owedCents === 0) return offerFix(`${cause} Nothing is owed now.`, null);
    if (owedCents < amountCents) return offerFix(`${cause} Only ${owedAmount} is owed now.`, null);
    return offerFix(
      `${cause} Is this ${formatAmount(amountCents, currency)} a second payment? If it’s the same one, discard it.`,
      { kind: 'resubmit', label: 'It’s a second payment', write, entry, amountCents },
    );
  }

  const cause = 'The balance changed before this payment was saved.';
  if (!entry || owedCents === 0) return offerFix(`${cause} Nothing is owed now.`, null);
  const payableCents = Math.min(owedCents, amountCents);
  return offerFix(`${cause} ${owedAmount} is owed now.`, {
    kind: 'resubmit',
    label: `Record ${formatAmount(payableCents, currency)}`,
    write,
    entry,
    amountCents: payableCents,
  });
}

/** `entries` is the projected ledger, once loaded. It does not count the failed `write`. */
export function findResolution(
  write: PendingWrite,
  entries: readonly LedgerEntry[] | undefined,
  formatAmount: MoneyFormatter,
): Resolution {
  const code = write.failureCode;
  const isBalanceConflict = code === 'newer_settlement' || code === 'overpayment';
  if (write.kind === 'settlement.create' && isBalanceConflict && entries) {
    return findSettlementResolution(write, entries, formatAmount);
  }
  const reason = describeErrorCode(code);
  if (FINAL_CODES.includes(code)) return { reason, fix: null, canRetry: false };
  // A stale edit keeps its `updatedAt`, so the server would refuse it again.
  return { reason, fix: findFix(write), canRetry: code !== 'stale_edit' };
}
