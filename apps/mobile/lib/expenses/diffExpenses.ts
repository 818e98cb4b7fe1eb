import { formatMoney, type CurrencyCode } from '@pitsplit/shared';
import type { Expense } from '@/lib/api/generated';
import { formatDayAndTime, parseTripAt } from '@/lib/dates';
import { getSubjectName, sortUsersByName } from '@/lib/groups/members';
import type { LedgerFormat } from '@/lib/ledger/useLedgerFormat';
import type { FieldChange } from '@/lib/trips/diffTrips';
import { describeSplit, EXPENSE_KIND_LABELS, getExpenseUser } from './describeExpense';
import { listShareAmounts } from './shares';

/** The fields that differ between two versions of an expense, in the user's wording. */
export function diffExpenses(
  before: Expense,
  after: Expense,
  groupCurrency: CurrencyCode,
  format: LedgerFormat,
): FieldChange[] {
  const showCode = [before, after].some(({ currency }) => currency !== groupCurrency);
  const formatAmount = (cents: number | null | undefined, currency: CurrencyCode) =>
    typeof cents === 'number' ? formatMoney(cents, currency, { showCode }) : '';
  const users = [...after.users, ...before.users].filter(
    (user, index, all) => all.findIndex(({ id }) => id === user.id) === index,
  );

  const fields: [label: string, describe: (expense: Expense) => string][] = [
    ['Title', ({ title }) => title],
    ['Kind', ({ kind }) => EXPENSE_KIND_LABELS[kind]],
    ['Date', ({ spentAt }) => formatDayAndTime(parseTripAt(spentAt))],
    ['Amount', ({ amountCents, currency }) => formatAmount(amountCents, currency)],
    [`In ${groupCurrency}`, (expense) => formatAmount(expense.convertedTotalCents, groupCurrency)],
    ['Paid by', (expense) => getSubjectName(getExpenseUser(expense, expense.payerId), format)],
    ['Split', (expense) => describeSplit(expense, format)],
    ...sortUsersByName(users, format.viewerId).map((user): (typeof fields)[number] => [
      user.id === format.viewerId ? 'Your share' : `${format.getUserLabel(user)}’s share`,
      (expense) => {
        const shares = listShareAmounts(expense.shares, expense);
        const share = shares.find(({ userId }) => userId === user.id);
        return formatAmount(share?.shareCents, expense.currency);
      },
    ]),
  ];
  return fields
    .map(([label, describe]) => ({
      label,
      before: describe(before) || 'none',
      after: describe(after) || 'none',
    }))
    .filter((change) => change.before !== change.after);
}
