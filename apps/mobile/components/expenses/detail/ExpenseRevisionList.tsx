import type { CurrencyCode } from '@pitsplit/shared';
import { RevisionSection } from '@/components/entries/RevisionSection';
import type { Expense } from '@/lib/api/generated';
import { getExpenseUser } from '@/lib/expenses/describeExpense';
import { diffExpenses } from '@/lib/expenses/diffExpenses';
import { getObjectName } from '@/lib/groups/members';
import type { LedgerFormat } from '@/lib/ledger/useLedgerFormat';
import { useExpenseRevisions } from '@/lib/queries/expenseRevisions';
import type { Projected } from '@/lib/sync/projection/overlayWrites';

interface ExpenseRevisionListProps {
  expense: Projected<Expense>;
  groupCurrency: CurrencyCode;
  format: LedgerFormat;
}

export function ExpenseRevisionList({ expense, groupCurrency, format }: ExpenseRevisionListProps) {
  const { revisions, ...status } = useExpenseRevisions(expense);
  const creatorName = getObjectName(getExpenseUser(expense, expense.creatorId), format);
  const cards = revisions?.map(({ kind, createdAt, before, after }) => {
    if (kind === 'deleted') return { title: `Deleted by ${creatorName}`, createdAt };
    const changes = diffExpenses(before, after, groupCurrency, format);
    const note = changes.length === 0 ? 'no figures changed' : undefined;
    return { title: `Edited by ${creatorName}`, createdAt, note, changes };
  });
  return <RevisionSection entry={expense} cards={cards} {...status} />;
}
