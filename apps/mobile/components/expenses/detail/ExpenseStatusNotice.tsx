import { hasDeclined } from '@pitsplit/shared';
import { Notice } from '@/components/ui/Notice';
import type { Expense } from '@/lib/api/generated';
import { getExpenseUser } from '@/lib/expenses/describeExpense';
import { getObjectName } from '@/lib/groups/members';
import type { LedgerFormat } from '@/lib/ledger/useLedgerFormat';
import { joinNames } from '@/lib/trips/describeTrip';

interface ExpenseStatusNoticeProps {
  expense: Expense;
  format: LedgerFormat;
}

/** Explains a deletion, or a decline that moved the viewer's net. Renders nothing otherwise. */
export function ExpenseStatusNotice({ expense, format }: ExpenseStatusNoticeProps) {
  const getName = (userId: string) => getObjectName(getExpenseUser(expense, userId), format);
  const creatorName = getName(expense.creatorId);

  if (expense.status === 'deleted') {
    return (
      <Notice
        kind="warning"
        icon="flag-remove-outline"
        title={`This cost was deleted by ${creatorName}`}
        message="These are the figures from before. They no longer count in the group."
      />
    );
  }
  if (hasDeclined(expense, format.viewerId)) {
    return (
      <Notice
        icon="account-remove-outline"
        title="You declined this cost"
        message={`Your share, and anything you paid, passed to ${creatorName}.`}
      />
    );
  }
  if (expense.creatorId !== format.viewerId || expense.declinedUserIds.length === 0) return null;
  return (
    <Notice
      kind="warning"
      icon="account-remove-outline"
      title={`${joinNames(expense.declinedUserIds.map(getName))} declined this cost`}
      message="Their part passed to you. To split it among the others, edit the cost and take them off."
    />
  );
}
