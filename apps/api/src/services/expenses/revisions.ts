import { presentExpense } from '@pitsplit/shared/server';
import { and, desc, eq, lt } from 'drizzle-orm';
import type { Database } from '../../db/client';
import { expenseRevisions } from '../../db/schema';
import type { ExpenseRevisionPage } from '../../schemas/expenses';
import type { TripRevisionQuery } from '../../schemas/trip-revisions';
import { getVisibleExpenseRow, loadExpenseUsers } from './select';

/** One page of an expense's changes, newest first. Every member of its group may read them all. */
export async function listExpenseRevisions(
  db: Database,
  viewerId: string,
  expenseId: string,
  { cursor = Number.MAX_SAFE_INTEGER, limit }: TripRevisionQuery,
): Promise<ExpenseRevisionPage> {
  await getVisibleExpenseRow(db, viewerId, expenseId);
  // The extra row signals another page.
  const candidates = await db
    .select()
    .from(expenseRevisions)
    .where(and(eq(expenseRevisions.expenseId, expenseId), lt(expenseRevisions.sequence, cursor)))
    .orderBy(desc(expenseRevisions.sequence))
    .limit(limit + 1);
  const rows = candidates.slice(0, limit);
  const lastRow = rows.at(-1);
  const versions = rows.flatMap(({ before, after }) => [before, after]);
  const usersById = await loadExpenseUsers(db, versions);

  return {
    revisions: rows.map(({ before, after, createdAt }) => ({
      kind: after.status === 'deleted' ? 'deleted' : 'edited',
      createdAt: createdAt.toISOString(),
      before: presentExpense(before, usersById),
      after: presentExpense(after, usersById),
    })),
    nextCursor: lastRow && candidates.length > rows.length ? String(lastRow.sequence) : null,
  };
}
