import { getTableColumns, sql, type Placeholder, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';

function serializeRows(rows: unknown): string {
  const records = (rows as object[]).map((row) =>
    Object.fromEntries(Object.entries(row).map(([key, value]) => [toSnakeCase(key), value])),
  );
  return JSON.stringify(records);
}

/**
 * `rows` as a relation with the columns of `table`, of which those that a row lacks are null. It
 * takes one parameter, where `values` takes one for each field and is limited to 65,535.
 */
export function createJsonRelation<Table extends PgTable>(
  table: Table,
  rows: readonly Partial<Table['$inferSelect']>[] | Placeholder,
): SQL {
  const json = sql.param(rows, { mapToDriverValue: serializeRows });
  return sql`jsonb_populate_recordset(null::${table}, ${json}::jsonb)`;
}

/** A query for `insert(table).select`, which yields `rows`. */
export function selectJsonRows<Table extends PgTable>(
  table: Table,
  rows: readonly Table['$inferSelect'][] | Placeholder,
): SQL {
  const names = Object.keys(getTableColumns(table)).map((key) => sql.identifier(toSnakeCase(key)));
  return sql`select ${sql.join(names, sql`, `)} from ${createJsonRelation(table, rows)}`;
}
