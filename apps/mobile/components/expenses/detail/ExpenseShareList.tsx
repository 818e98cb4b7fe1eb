import { hasDeclined, listExpenseAmounts, type CurrencyCode } from '@pitsplit/shared';
import { UserAvatar } from '@/components/trips/UserAvatar';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { RowAmount } from '@/components/ui/RowAmount';
import { Tag } from '@/components/ui/Tag';
import type { Expense } from '@/lib/api/generated';
import { describeWeight, getExpenseUser } from '@/lib/expenses/describeExpense';
import { getObjectName, getSubjectName, sortUsersByName } from '@/lib/groups/members';
import type { LedgerFormat } from '@/lib/ledger/useLedgerFormat';

interface ExpenseShareListProps {
  expense: Expense;
  groupCurrency: CurrencyCode;
  format: LedgerFormat;
}

/** Each user's share and payment in the group's currency, after declines. */
export function ExpenseShareList({ expense, groupCurrency, format }: ExpenseShareListProps) {
  const { viewerId, distanceUnit, formatAmount } = format;
  const creatorName = getObjectName(getExpenseUser(expense, expense.creatorId), format);
  const rows = listExpenseAmounts(expense).map((amounts) => ({
    ...getExpenseUser(expense, amounts.userId),
    ...amounts,
  }));

  function renderRow(row: (typeof rows)[number]) {
    const { id, kind, shareCents, paidCents } = row;
    const share = expense.shares.find(({ userId }) => userId === id);
    const isDeclined = hasDeclined(expense, id);
    const hasTakenOver = id === expense.creatorId && expense.declinedUserIds.length > 0;
    const isConverted = share && share.convertedShareCents !== null && !isDeclined && !hasTakenOver;
    const details = [
      share && describeWeight(expense, share.weight, distanceUnit),
      paidCents !== 0 &&
        `${paidCents < 0 ? 'got back' : 'paid'} ${formatAmount(Math.abs(paidCents), groupCurrency)}`,
      hasTakenOver && 'includes what was declined',
    ];

    return (
      <ListRow
        key={id}
        testID="share-row"
        leading={<UserAvatar userId={id} kind={kind} />}
        title={getSubjectName(row, format)}
        titleTone={isDeclined ? 'muted' : 'text'}
        tag={
          isDeclined ? (
            <Tag label="DECLINED" tone="muted" />
          ) : (
            kind === 'guest' && <Tag label="GUEST" tone="muted" />
          )
        }
        subtitle={isDeclined ? `passed to ${creatorName}` : details.filter(Boolean).join(' · ')}
        trailing={
          <RowAmount
            value={formatAmount(shareCents, groupCurrency)}
            tone={isDeclined ? 'muted' : 'text'}
            caption={isConverted ? formatAmount(share.shareCents, expense.currency) : undefined}
          />
        }
      />
    );
  }

  return <ListGroup>{sortUsersByName(rows, viewerId).map(renderRow)}</ListGroup>;
}
