import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Queryable } from '../../db/client';

/** The rows whose `column` holds one of `ids`, an SQL array, and that match `condition`. */
export interface Scope {
  column: PgColumn;
  ids: SQL;
  condition?: SQL;
}

interface NewestRows {
  field: PgColumn;
  /** An index must start with the scope's column and this one. */
  orderColumn: PgColumn;
  limit: number;
  condition?: SQL;
}

/**
 * A subquery with the column `value`: `field` of the newest rows for each id of each scope. It is an
 * index lookup for each id. With `column = any(ids)` the planner can scan a whole table.
 */
export function selectNewestInScopes(db: Queryable, scopes: Scope[], rows: NewestRows): SQL {
  const selects = scopes.map(({ column, ids, condition }) => {
    const newestRows = db
      .select({ field: rows.field })
      .from(column.table)
      .where(and(eq(column, sql`scope_id`), condition, rows.condition))
      .orderBy(desc(rows.orderColumn))
      .limit(rows.limit);
    return sql`select value from unnest(${ids}) as scope_id, lateral ${newestRows} as newest(value)`;
  });
  return sql`(${sql.join(selects, sql` union all `)})`;
}
