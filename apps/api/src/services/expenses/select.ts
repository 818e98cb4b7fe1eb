import type { ExpenseVersion } from '@pitsplit/shared';
import { listExpenseUserIds, presentExpense } from '@pitsplit/shared/server';
import { and, eq, sql } from 'drizzle-orm';
import { defineQuery, type Queryable } from '../../db/client';
import { expenses } from '../../db/schema';
import { requireFound } from '../../errors';
import type { Expense } from '../../schemas/expenses';
import { matchMemberGroups } from '../groups/access';
import { loadUsersById } from '../users';
import { toExpenseVersion, type ExpenseRow } from './rows';

/** The only query that reads expenses for a user, so that it alone decides who sees them. */
const selectVisibleExpenses = defineQuery((db) =>
  db
    .select()
    .from(expenses)
    .where(
      and(
        eq(expenses.id, sql`any(${sql.placeholder('ids')})`),
        // As a filter only: the planner must not read a group's expenses through its index.
        sql`(${matchMemberGroups(expenses.groupId, sql.placeholder('viewerId'))}) is true`,
      ),
    )
    .prepare('select_visible_expenses'),
);

export function loadExpenseUsers(db: Queryable, versions: ExpenseVersion[]) {
  return loadUsersById(db, versions.flatMap(listExpenseUserIds));
}

export async function getVisibleExpenseRow(
  db: Queryable,
  viewerId: string,
  id: string,
): Promise<ExpenseRow> {
  const [row] = await selectVisibleExpenses(db).execute({ viewerId, ids: [id] });
  return requireFound(row, 'expense');
}

/** Keeps the order of `ids`, and omits each expense of a group that the viewer is not in. */
export async function loadVisibleExpenses(
  db: Queryable,
  viewerId: string,
  ids: string[],
): Promise<Expense[]> {
  if (ids.length === 0) return [];
  const rows = await selectVisibleExpenses(db).execute({ viewerId, ids });
  if (rows.length === 0) return [];
  const usersById = await loadExpenseUsers(db, rows.map(toExpenseVersion));
  const rowsById = new Map(rows.map((row) => [row.id, row]));
  return ids.flatMap((id) => {
    const row = rowsById.get(id);
    return row ? presentExpense(toExpenseVersion(row), usersById, row.changeSequence) : [];
  });
}

export async function getExpense(db: Queryable, viewerId: string, id: string): Promise<Expense> {
  const [expense] = await loadVisibleExpenses(db, viewerId, [id]);
  return requireFound(expense, 'expense');
}
