import { Column, is, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';

/**
 * A subquery's rows as one selected field, so that a statement can return several lists. `build`
 * passes `selection` to `select`. Each row has the type and values that `select(fields)` gives.
 */
export function nestRows<Fields extends Record<string, Column | SQL>>(
  fields: Fields,
  build: (selection: { row: SQL }) => SQLWrapper,
): SQL<SelectResultFields<Fields>[]> {
  const decoders = Object.entries(fields).map(([key, field]) => ({
    key,
    column: is(field, Column) ? field : undefined,
  }));

  function decodeRow(values: unknown[]) {
    const row: Record<string, unknown> = {};
    decoders.forEach(({ key, column }, index) => {
      const value = values[index];
      row[key] = column && value !== null ? column.mapFromDriverValue(value) : value;
    });
    return row as SelectResultFields<Fields>;
  }

  const row = sql`json_build_array(${sql.join(Object.values(fields), sql`, `)})`;
  return sql`to_json(array${build({ row })})`.mapWith((rows: unknown[][]) => rows.map(decodeRow));
}
