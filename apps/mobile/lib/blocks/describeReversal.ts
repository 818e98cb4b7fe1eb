import type { BlockReversal, UserSummary } from '@/lib/api/generated';
import { formatCount } from '@/lib/formatCount';
import type { MoneyFormatter } from '@/lib/ledger/useMoneyFormatter';
import { joinNames } from '@/lib/trips/describeTrip';

/** Null when there is nothing to reverse. */
export function describeReversal(reversal: BlockReversal): string | null {
  const { tripCount, expenseCount, settlementCount, groupCount } = reversal;
  const actions = [
    tripCount > 0 && `decline their ${formatCount(tripCount, 'lap')}`,
    expenseCount > 0 && `decline their ${formatCount(expenseCount, 'cost')}`,
    settlementCount > 0 && `void their ${formatCount(settlementCount, 'payment')}`,
    groupCount > 0 && `leave their ${formatCount(groupCount, 'group')}`,
  ].filter((action) => action !== false);
  return actions.length > 0 ? `Also ${joinNames(actions)}` : null;
}

export function describeReversalEffect(
  { changes, remainingBalances }: BlockReversal,
  { displayName }: UserSummary,
  formatAmount: MoneyFormatter,
): string {
  const amounts = changes.map(({ netCents, currency }) =>
    formatAmount(netCents, currency, { showSign: true }),
  );
  const debts = remainingBalances.map(({ netCents, currency }) => {
    const amount = formatAmount(Math.abs(netCents), currency);
    return netCents > 0 ? `${displayName} would owe you ${amount}` : `you’d owe ${amount}`;
  });
  const change = amounts.length > 0 ? `${joinNames(amounts)} for you` : 'No change for you';
  return `${change}, and ${debts.length > 0 ? joinNames(debts) : 'you two would be all square'}.`;
}
