import { eq, inArray } from 'drizzle-orm';
import type { Transaction } from '../../db/client';
import { expenseRevisions, expenses } from '../../db/schema';
import { ROWS_PER_STATEMENT, splitIntoBatches } from '../batches';

export async function eraseExpenseText(tx: Transaction, ids: string[]): Promise<void> {
  await tx
    .update(expenses)
    .set({ title: '', searchText: '', createHash: null })
    .where(inArray(expenses.id, ids));
  await tx.delete(expenseRevisions).where(inArray(expenseRevisions.expenseId, ids));
}

/** Erases the titles and revisions. Keeps the amounts, from which the groups' nets are derived. */
export async function eraseCreatedExpenses(tx: Transaction, userId: string): Promise<void> {
  const rows = await tx
    .select({ id: expenses.id })
    .from(expenses)
    .where(eq(expenses.creatorId, userId));
  const allIds = rows.map(({ id }) => id);
  for (const ids of splitIntoBatches(allIds, ROWS_PER_STATEMENT)) {
    await eraseExpenseText(tx, ids);
  }
}
