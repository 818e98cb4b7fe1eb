import { getTableColumns, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { userTotals } from '../../db/schema';
import { defineInsert, getExcluded, mapColumns } from '../queries/batch';

/** The sum as a number, and 0 over no rows. */
export function sumOrZero(value: SQLWrapper): SQL<number> {
  return sql`coalesce(sum(${value}), 0)`.mapWith(Number);
}

/** Adds each row's counters to the stored ones. */
export const addUserTotals = defineInsert(
  'add_user_totals',
  getTableColumns(userTotals),
  (db, rows) => {
    const { userId, period, currency, ...counters } = getTableColumns(userTotals);
    return db
      .insert(userTotals)
      .values(rows)
      .onConflictDoUpdate({
        target: [userId, period, currency],
        set: mapColumns(counters, (column) => sql`${column} + ${getExcluded(column)}`),
      });
  },
);
