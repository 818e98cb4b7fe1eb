import type { UserSummary } from '@/lib/api/generated';
import type { LedgerFormat } from '@/lib/ledger/useLedgerFormat';

/** "Gran owes Bea". A positive `netCents` is owed to the guest. */
export function describeGuestBalance(
  guest: UserSummary,
  otherUser: UserSummary,
  netCents: number,
  { getUserLabel }: LedgerFormat,
): string {
  if (netCents === 0) return 'All square';
  const [debtor, creditor] = netCents > 0 ? [otherUser, guest] : [guest, otherUser];
  return `${getUserLabel(debtor)} owes ${getUserLabel(creditor)}`;
}
