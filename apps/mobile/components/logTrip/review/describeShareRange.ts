import { hasDeclined, listTripAmounts } from '@pitsplit/shared';
import type { Trip } from '@/lib/api/generated';
import type { MoneyFormatter } from '@/lib/ledger/useMoneyFormatter';

/** The lowest and the highest share, or the one amount that all shares have. */
export function describeShareRange(trip: Trip, formatAmount: MoneyFormatter): string {
  const shares = listTripAmounts(trip)
    .filter(({ userId }) => !hasDeclined(trip, userId))
    .map(({ shareCents }) => shareCents);
  return [...new Set([Math.min(...shares), Math.max(...shares)])]
    .map((cents) => formatAmount(cents, trip.currency))
    .join('-');
}
