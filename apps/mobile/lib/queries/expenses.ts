import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useAccount } from '@/lib/session/AccountContext';
import { getExpenseQuery } from '@/lib/sync/queries';
import { projectExpenses } from '@/lib/sync/resources/expenses';
import { findListedRecords } from './listedRecords';
import { usePendingWrites } from './usePendingWrites';

/** One expense with its pending writes applied. It opens at once, and offline, from its timeline. */
export function useExpense(expenseId: string) {
  const account = useAccount();
  const writes = usePendingWrites();
  const { data, error } = useQuery(getExpenseQuery(account, expenseId));

  const stored = data ?? findListedRecords(account.queryClient, expenseId).expenses[0];
  const expense = useMemo(
    () => projectExpenses(stored ? [stored] : [], writes).find(({ id }) => id === expenseId),
    [stored, writes, expenseId],
  );
  return { expense, error };
}
