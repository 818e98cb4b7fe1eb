import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { GroupLoader } from '@/components/groups/GroupLoader';
import { RefusalNotice } from '@/components/logTrip/RefusalNotice';
import { MissingRecordScreen } from '@/components/trips/MissingRecordScreen';
import { showWriteOutcome } from '@/components/trips/showWriteOutcome';
import { EmptyState } from '@/components/ui/EmptyState';
import { navigateBack } from '@/components/ui/navigateBack';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import type { Expense } from '@/lib/api/generated';
import { diffExpenses } from '@/lib/expenses/diffExpenses';
import { useExpenseForm } from '@/lib/expenses/useExpenseForm';
import { useLedgerFormat } from '@/lib/ledger/useLedgerFormat';
import { useExpense } from '@/lib/queries/expenses';
import { useStoppedWrite } from '@/lib/queries/useStoppedWrite';
import { useAccount } from '@/lib/session/AccountContext';
import type { Projected } from '@/lib/sync/projection/overlayWrites';
import type { ProjectedGroup } from '@/lib/sync/projection/projectLedger';
import { isExpenseWrite, updateExpense, type ExpenseDraft } from '@/lib/sync/resources/expenses';
import { ExpenseFormScreen } from './ExpenseFormScreen';

const TITLE = 'Edit cost';

const OUTCOME_MESSAGES = {
  applied: 'Cost updated.',
  pending: 'Cost updated on this phone. The group sees that once it has synced.',
  blocked: 'Edit on hold. It counts once an earlier change is fixed.',
};

interface EditExpenseFormProps {
  expense: Projected<Expense>;
  group: ProjectedGroup;
}

/** Starts from the content of the expense's failed or blocked write, if any, and replaces it. */
function EditExpenseForm({ expense, group }: EditExpenseFormProps) {
  const account = useAccount();
  const format = useLedgerFormat();
  const stoppedWrite = useStoppedWrite(isExpenseWrite, expense.id);
  const { declinedUserIds } = expense;
  const form = useExpenseForm(group, stoppedWrite?.payload.entity ?? expense, declinedUserIds);
  const [openedExpense, setOpenedExpense] = useState<Expense>(expense);
  // Saving keeps a decline, so that is no newer version.
  const hasNewerVersion =
    diffExpenses({ ...openedExpense, declinedUserIds }, expense, group.currency, format).length > 0;

  async function saveChanges(draft: ExpenseDraft) {
    if (!form.isDirty && !stoppedWrite) return;
    await updateExpense(account, expense, draft);
    void showWriteOutcome(account, expense.id, OUTCOME_MESSAGES);
  }

  function restartFromNewerVersion() {
    setOpenedExpense(expense);
    form.restartFrom(expense);
  }

  return (
    <ExpenseFormScreen
      title={TITLE}
      form={form}
      savedExpense={expense.isUnsaved ? undefined : expense}
      notice={
        <>
          {stoppedWrite?.status === 'failed' && <RefusalNotice write={stoppedWrite} />}
          {hasNewerVersion && (
            <Notice
              kind="warning"
              title="Changed on another phone"
              message="This cost has a newer version. Saving here replaces it."
              actions={[{ label: 'Edit the newer one', onPress: restartFromNewerVersion }]}
            />
          )}
        </>
      }
      saveLabel="Save changes"
      onSave={saveChanges}
    />
  );
}

export function EditExpenseScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { userId } = useAccount();
  const { expense, error } = useExpense(id);

  if (!expense) {
    return <MissingRecordScreen title={TITLE} notFoundTitle="Cost not found" error={error} />;
  }
  if (expense.status === 'active' && expense.creatorId === userId) {
    return (
      <GroupLoader groupId={expense.groupId} title={TITLE}>
        {(group) => <EditExpenseForm expense={expense} group={group} />}
      </GroupLoader>
    );
  }
  return (
    <Screen title={TITLE}>
      <EmptyState
        title="Can’t edit this cost"
        message={
          expense.status === 'deleted'
            ? 'This cost has been deleted.'
            : 'Only the player who added a cost can edit it.'
        }
        action={{ label: 'Go back', onPress: navigateBack }}
      />
    </Screen>
  );
}
