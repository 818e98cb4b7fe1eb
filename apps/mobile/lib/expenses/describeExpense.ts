import {
  formatDistance,
  getUserAmounts,
  listExpenseAmounts,
  type CurrencyCode,
  type DistanceUnit,
  type ExpenseKind,
} from '@pitsplit/shared';
import type { Expense } from '@/lib/api/generated';
import { formatCount } from '@/lib/formatCount';
import { getObjectName, getSubjectName } from '@/lib/groups/members';
import type { LedgerFormat } from '@/lib/ledger/useLedgerFormat';
import type { Projected } from '@/lib/sync/projection/overlayWrites';
import { METRES_PER_KM } from './tripSelection';

export const EXPENSE_KIND_LABELS: Record<ExpenseKind, string> = {
  fuel: 'Fill-up',
  toll: 'Toll',
  parking: 'Parking',
  ferry: 'Ferry',
  rental: 'Rental',
  other: 'Other',
};

/** The typed title, or else the name of the kind. */
export function getExpenseTitle({ title, kind }: { title: string; kind: ExpenseKind }): string {
  return title || (kind === 'other' ? 'Other cost' : EXPENSE_KIND_LABELS[kind]);
}

/** False for a deleted expense, and for one whose creation failed or is on hold. */
export function isExpenseCounted({ status, isUnsaved }: Projected<Expense>): boolean {
  return status === 'active' && !isUnsaved;
}

export function getExpenseUser({ users }: Expense, userId: string): Expense['users'][number] {
  return users.find(({ id }) => id === userId) ?? { id: userId, displayName: '', kind: 'deleted' };
}

/** "Ben paid", or "Ben got back" for a refund. */
export function describePayer(expense: Expense, format: LedgerFormat): string {
  const name = getSubjectName(getExpenseUser(expense, expense.payerId), format);
  return `${name} ${expense.amountCents < 0 ? 'got back' : 'paid'}`;
}

/** "5 ways", "by distance" or "for Cara". */
export function describeSplit(expense: Expense, format: LedgerFormat): string {
  const [firstShare, ...otherShares] = expense.shares;
  if (firstShare && otherShares.length === 0) {
    return `for ${getObjectName(getExpenseUser(expense, firstShare.userId), format)}`;
  }
  const descriptions = {
    equal: `${expense.shares.length}\u00a0ways`,
    distance: 'by\u00a0distance',
    shares: 'by\u00a0shares',
    exact: 'exact\u00a0amounts',
  };
  return descriptions[expense.splitMode];
}

/** "you €16.80", in the group's currency. */
export function describeViewerShare(
  expense: Expense,
  groupCurrency: CurrencyCode,
  { viewerId, formatAmount }: LedgerFormat,
): string {
  const { shareCents } = getUserAmounts(listExpenseAmounts(expense), viewerId);
  return shareCents === 0 ? 'not your cost' : `you ${formatAmount(shareCents, groupCurrency)}`;
}

export function formatMetres(metres: number, distanceUnit: DistanceUnit): string {
  return formatDistance(metres / METRES_PER_KM, distanceUnit);
}

/** What a user's weight stands for. Undefined where the amount says it all. */
export function describeWeight(expense: Expense, weight: number, distanceUnit: DistanceUnit) {
  if (expense.splitMode === 'shares') return formatCount(weight, 'share');
  // The weights are metres only when the expense names its trips.
  return expense.tripIds.length > 0 ? formatMetres(weight, distanceUnit) : undefined;
}
