import { getExpenseTotalCents } from '@pitsplit/shared';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { TripTags } from '@/components/trips/TripTags';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowAmount } from '@/components/ui/RowAmount';
import type { Expense, Group } from '@/lib/api/generated';
import {
  describePayer,
  describeSplit,
  describeViewerShare,
  getExpenseTitle,
  isExpenseCounted,
} from '@/lib/expenses/describeExpense';
import { joinDetails } from '@/lib/ledger/joinDetails';
import type { LedgerFormat } from '@/lib/ledger/useLedgerFormat';
import type { Projected } from '@/lib/sync/projection/overlayWrites';
import { getExpenseIcon } from './kindIcons';

interface ExpenseRowProps {
  expense: Projected<Expense>;
  group: Pick<Group, 'currency'>;
  format: LedgerFormat;
  /** Leads the title, in a list whose headings do not give the day. */
  day?: string;
  groupName?: string;
  /** Replaces the total and the viewer's share. */
  trailing?: ReactNode;
}

export const ExpenseRow = memo(function ExpenseRow(props: ExpenseRowProps) {
  const { expense, group, format, day, groupName, trailing } = props;
  const isCounted = isExpenseCounted(expense);
  const payerText = describePayer(expense, format);
  const subtitle =
    expense.convertedTotalCents === null
      ? `${payerText} · ${describeSplit(expense, format)}`
      : `${payerText} ${format.formatAmount(Math.abs(expense.amountCents), expense.currency)}`;

  return (
    <ListRow
      testID="expense-row"
      leading={<IconTile icon={getExpenseIcon(expense)} tone={isCounted ? 'highlight' : 'muted'} />}
      title={joinDetails(day, getExpenseTitle(expense))}
      titleTone={isCounted ? 'text' : 'muted'}
      tag={<TripTags trip={expense} />}
      subtitle={joinDetails(subtitle, groupName)}
      trailing={
        trailing ?? (
          <RowAmount
            value={format.formatAmount(getExpenseTotalCents(expense), group.currency)}
            caption={
              isCounted ? describeViewerShare(expense, group.currency, format) : 'not counted'
            }
            isStruck={!isCounted}
          />
        )
      }
      onPress={() => router.push(`/expenses/${expense.id}`)}
    />
  );
});
