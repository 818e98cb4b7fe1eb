import { useLocalSearchParams } from 'expo-router';
import { GroupLoader } from '@/components/groups/GroupLoader';
import { showWriteOutcome } from '@/components/trips/showWriteOutcome';
import { useExpenseForm } from '@/lib/expenses/useExpenseForm';
import { useAccount } from '@/lib/session/AccountContext';
import type { ProjectedGroup } from '@/lib/sync/projection/projectLedger';
import { createExpense, type ExpenseDraft } from '@/lib/sync/resources/expenses';
import { ExpenseFormScreen } from './ExpenseFormScreen';

const TITLE = 'Add cost';

const OUTCOME_MESSAGES = {
  applied: 'Cost added.',
  pending: 'Cost added on this phone. The group sees it once it has synced.',
  blocked: 'Cost on hold. It counts once an earlier change is fixed.',
};

function NewExpenseForm({ group }: { group: ProjectedGroup }) {
  const account = useAccount();
  const form = useExpenseForm(group);

  async function saveExpense(draft: ExpenseDraft) {
    const expense = await createExpense(account, draft);
    void showWriteOutcome(account, expense.id, OUTCOME_MESSAGES);
  }

  return <ExpenseFormScreen title={TITLE} form={form} saveLabel="Save cost" onSave={saveExpense} />;
}

export function NewExpenseScreen() {
  const { groupId } = useLocalSearchParams<{ groupId: string }>();
  return (
    <GroupLoader groupId={groupId} title={TITLE}>
      {(group) => <NewExpenseForm group={group} />}
    </GroupLoader>
  );
}
