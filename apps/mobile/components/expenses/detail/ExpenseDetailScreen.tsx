import { listExpenseParticipantIds } from '@pitsplit/shared';
import { router, useLocalSearchParams } from 'expo-router';
import { GroupLoader } from '@/components/groups/GroupLoader';
import { ConnectionNotice } from '@/components/sync/ConnectionNotice';
import { FailedWriteNotice } from '@/components/sync/FailedWriteNotice';
import { MissingRecordScreen } from '@/components/trips/MissingRecordScreen';
import { ListGroup } from '@/components/ui/ListGroup';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { ValueRow } from '@/components/ui/ValueRow';
import type { Expense } from '@/lib/api/generated';
import { describeSplit } from '@/lib/expenses/describeExpense';
import { formatCount } from '@/lib/formatCount';
import { useLedgerFormat } from '@/lib/ledger/useLedgerFormat';
import { useExpense } from '@/lib/queries/expenses';
import { useAccount } from '@/lib/session/AccountContext';
import type { Projected } from '@/lib/sync/projection/overlayWrites';
import type { ProjectedGroup } from '@/lib/sync/projection/projectLedger';
import { CreatorActions, DeclineExpenseButton } from './ExpenseActions';
import { ExpenseRevisionList } from './ExpenseRevisionList';
import { ExpenseShareList } from './ExpenseShareList';
import { ExpenseStatusNotice } from './ExpenseStatusNotice';
import { ExpenseSummaryCard } from './ExpenseSummaryCard';

const TITLE = 'Cost detail';

function ExpenseDetail({ expense, group }: { expense: Projected<Expense>; group: ProjectedGroup }) {
  const { userId, engine } = useAccount();
  const format = useLedgerFormat();
  const isActive = expense.status === 'active';
  const isCreator = expense.creatorId === userId;
  const canDecline = isActive && !isCreator && listExpenseParticipantIds(expense).includes(userId);
  const contentProps = { expense, groupCurrency: group.currency, format };
  const tripsText =
    expense.tripIds.length > 0 ? ` · ${formatCount(expense.tripIds.length, 'lap')}` : '';

  return (
    <Screen
      title={TITLE}
      onRefresh={engine.requestSync}
      actions={
        isActive && isCreator && <CreatorActions expense={expense} group={group} format={format} />
      }
    >
      <ConnectionNotice />
      <FailedWriteNotice entityId={expense.id} />
      <ExpenseStatusNotice expense={expense} format={format} />
      <ExpenseSummaryCard {...contentProps} />
      <Section title="Split" detail={`${describeSplit(expense, format)}${tripsText}`}>
        <ExpenseShareList {...contentProps} />
      </Section>
      {canDecline && <DeclineExpenseButton expense={expense} group={group} format={format} />}
      <ExpenseRevisionList {...contentProps} />
      <ListGroup>
        <ValueRow
          icon="account-group-outline"
          label={group.name}
          onPress={() => router.dismissTo(`/groups/${group.id}`)}
        />
      </ListGroup>
    </Screen>
  );
}

export function ExpenseDetailScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { expense, error } = useExpense(id);
  if (!expense) {
    return <MissingRecordScreen title={TITLE} notFoundTitle="Cost not found" error={error} />;
  }
  return (
    <GroupLoader groupId={expense.groupId} title={TITLE}>
      {(group) => <ExpenseDetail expense={expense} group={group} />}
    </GroupLoader>
  );
}
