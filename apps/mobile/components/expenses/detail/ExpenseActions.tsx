import { hasDeclined, updateDeclinedUserIds } from '@pitsplit/shared';
import { router } from 'expo-router';
import { DeleteEntryButton } from '@/components/entries/DeleteEntryButton';
import { DeclineButton } from '@/components/trips/DeclineButton';
import { IconButton } from '@/components/ui/IconButton';
import type { Expense } from '@/lib/api/generated';
import { getExpenseUser } from '@/lib/expenses/describeExpense';
import { findFormerMemberRestriction } from '@/lib/expenses/restrictions';
import type { LedgerFormat } from '@/lib/ledger/useLedgerFormat';
import { useAccount } from '@/lib/session/AccountContext';
import type { Projected } from '@/lib/sync/projection/overlayWrites';
import type { ProjectedGroup } from '@/lib/sync/projection/projectLedger';
import { deleteExpense, setExpenseDeclined } from '@/lib/sync/resources/expenses';
import { ExpenseEffectList } from '../ExpenseEffectList';

interface ExpenseActionProps {
  expense: Projected<Expense>;
  group: ProjectedGroup;
  format: LedgerFormat;
}

/** The header's buttons for the expense's creator. */
export function CreatorActions({ expense, group, format }: ExpenseActionProps) {
  const account = useAccount();
  const before = expense.isUnsaved ? undefined : expense;
  return (
    <>
      <DeleteEntryButton
        noun="cost"
        entityId={expense.id}
        restriction={findFormerMemberRestriction({ before }, group, format.getUserLabel)}
        effect={<ExpenseEffectList group={group} before={before} />}
        onDelete={() => deleteExpense(account, expense)}
      />
      <IconButton
        icon="pencil-outline"
        label="Edit cost"
        onPress={() => router.push(`/expenses/${expense.id}/edit`)}
      />
    </>
  );
}

export function DeclineExpenseButton({ expense, group, format }: ExpenseActionProps) {
  const account = useAccount();
  const { viewerId, getUserLabel } = format;
  const isDeclined = hasDeclined(expense, viewerId);
  const declinedUserIds = updateDeclinedUserIds(expense.declinedUserIds, viewerId, !isDeclined);
  return (
    <DeclineButton
      noun="cost"
      entityId={expense.id}
      isDeclined={isDeclined}
      creatorName={getUserLabel(getExpenseUser(expense, expense.creatorId))}
      effect={
        <ExpenseEffectList group={group} before={expense} after={{ ...expense, declinedUserIds }} />
      }
      onChange={(shouldDecline) => setExpenseDeclined(account, expense, shouldDecline)}
    />
  );
}
