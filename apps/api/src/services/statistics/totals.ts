import { getTableColumns, sql, type Column, type SQL, type SQLWrapper } from 'drizzle-orm';
import { defineQuery } from '../../db/client';
import { ALL_TIME_PERIOD, monthCategories, userTotals } from '../../db/schema';
import { getExcluded, mapColumns } from '../queries/batch';
import { selectJsonRows } from '../queries/json-rows';
import type { Write } from '../writes';
import type { EntryFigures } from './entry-figures';

/** The sum as a number, and 0 over no rows. */
export function sumOrZero(value: SQLWrapper): SQL<number> {
  return sql`coalesce(sum(${value}), 0)`.mapWith(Number);
}

function splitTotalColumns() {
  const { userId, period, currency, ...counters } = getTableColumns(userTotals);
  return { keys: { userId, period, currency }, counters };
}

function splitCategoryColumns() {
  const { tripCount, expenseCount, spendCents, ...keys } = getTableColumns(monthCategories);
  return { keys, counters: { tripCount, expenseCount, spendCents } };
}

const TOTAL_COLUMNS = splitTotalColumns();
const CATEGORY_COLUMNS = splitCategoryColumns();

const addExcluded = (column: Column) => sql`${column} + ${getExcluded(column)}`;

const upsertCounters = defineQuery((db) => {
  const categories = db.$with('categories').as(
    db
      .insert(monthCategories)
      .select(selectJsonRows(monthCategories, sql.placeholder('categoryRows')))
      .onConflictDoUpdate({
        target: Object.values(CATEGORY_COLUMNS.keys),
        set: mapColumns(CATEGORY_COLUMNS.counters, addExcluded),
      }),
  );
  return db
    .with(categories)
    .insert(userTotals)
    .select(selectJsonRows(userTotals, sql.placeholder('totalRows')))
    .onConflictDoUpdate({
      target: Object.values(TOTAL_COLUMNS.keys),
      set: mapColumns(TOTAL_COLUMNS.counters, addExcluded),
    })
    .prepare('add_to_totals');
});

/** Sums `rows` by `columns.keys`, because an upsert may touch a row only once. Omits sums of 0. */
function sumRows<Key extends string, Counter extends string>(
  rows: NoInfer<Record<Key, unknown> & Record<Counter | 'sign', number>>[],
  columns: { keys: Record<Key, Column>; counters: Record<Counter, Column> },
): object[] {
  const keyNames = Object.keys(columns.keys) as Key[];
  const counterNames = Object.keys(columns.counters) as Counter[];
  const sumsByKey = new Map<string, { keys: object; counters: Record<string, number> }>();
  for (const row of rows) {
    const keys = Object.fromEntries(keyNames.map((name) => [name, row[name]]));
    const key = JSON.stringify(keys);
    const sum = sumsByKey.get(key) ?? { keys, counters: {} };
    for (const name of counterNames) {
      sum.counters[name] = (sum.counters[name] ?? 0) + row.sign * row[name];
    }
    sumsByKey.set(key, sum);
  }
  return [...sumsByKey.values()]
    .filter(({ counters }) => Object.values(counters).some((value) => value !== 0))
    .map(({ keys, counters }) => ({ ...keys, ...counters }));
}

/** Adds `figures` to the totals and categories of the locked accounts. No other user has any. */
export async function addToTotals(write: Write, figures: EntryFigures[]): Promise<void> {
  const rows = figures.filter(({ userId }) => write.lockedUsers.get(userId)?.kind === 'account');
  const periodRows = rows.flatMap((row) =>
    [ALL_TIME_PERIOD, row.month].map((period) => ({ ...row, period })),
  );
  const totalRows = sumRows(periodRows, TOTAL_COLUMNS);
  const categoryRows = sumRows(rows, CATEGORY_COLUMNS);
  if (totalRows.length + categoryRows.length === 0) return;
  await upsertCounters(write.tx).execute({ totalRows, categoryRows });
}
