import { and, sql, type asc, type SQL } from 'drizzle-orm';
import { unionAll, type PgColumn } from 'drizzle-orm/pg-core';
import type { Queryable } from '../../db/client';
import { expenses, settlements, trips } from '../../db/schema';

/** Each kind of entry, with the column that orders it in the timeline. */
export const ENTRY_TABLES = [
  { type: 'trip', table: trips, instant: trips.tripInstant },
  { type: 'expense', table: expenses, instant: expenses.spentInstant },
  { type: 'settlement', table: settlements, instant: settlements.paidAt },
] as const;

export type CostTable = typeof trips | typeof expenses;

/** A subquery: the first in `order` of time of the active trips and expenses that match. */
export function selectFirstCost(
  db: Queryable,
  matchRows: (table: CostTable) => SQL | undefined,
  order: typeof asc,
) {
  function selectFirstOf(table: CostTable, [at, instant, totalCents]: PgColumn[]) {
    return db
      .select({
        at: sql<string>`${at}`.as('at'),
        instant: sql`${instant}`.as('instant'),
        totalCents: sql<number>`${totalCents}`.as('cost_cents'),
        convertedTotalCents: sql<number>`${table.convertedTotalCents}`.as('converted_cents'),
      })
      .from(table)
      .where(and(matchRows(table), sql`${table.status} = 'active'`))
      .orderBy(order(sql`instant`))
      .limit(1);
  }
  return unionAll(
    selectFirstOf(trips, [trips.tripAt, trips.tripInstant, trips.totalCost]),
    selectFirstOf(expenses, [expenses.spentAt, expenses.spentInstant, expenses.amountCents]),
  )
    .orderBy(order(sql`instant`))
    .limit(1)
    .as('first_cost');
}
