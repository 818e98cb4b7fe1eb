import { sql, type Column, type InferColumnsDataTypes, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { defineQuery, type Queryable } from '../../db/client';

/** `defineQuery` for a query whose text depends on `size`, such as the number of inserted rows. */
export function defineSizedQuery<Query>(build: (db: Queryable, size: number) => Query) {
  const queriesBySize: ((db: Queryable) => Query)[] = [];
  return (db: Queryable, size: number): Query =>
    (queriesBySize[size] ??= defineQuery((source) => build(source, size)))(db);
}

/** A parameter that takes `rows[index][key]` from the placeholder `rows`, encoded for `column`. */
function createRowParameter(index: number, key: string, column: Column): SQL {
  function mapToDriverValue(rows: unknown) {
    const value = (rows as Record<string, unknown>[])[index]?.[key];
    if (value === undefined) throw new Error(`rows[${index}] has no value for "${key}"`);
    return value === null ? null : column.mapToDriverValue(value);
  }
  return sql`${sql.param(sql.placeholder('rows'), { mapToDriverValue })}`;
}

interface PreparableQuery {
  prepare(name: string): { execute(values: Record<string, unknown>): Promise<unknown> };
}

/**
 * A prepared insert of a few rows, each with a value for all of `columns`. `build` passes its rows
 * of placeholders to `values`. `parameters` fills any other placeholders of the query.
 */
export function defineInsert<Columns extends Record<string, Column>>(
  name: string,
  columns: Columns,
  build: (db: Queryable, placeholderRows: Record<keyof Columns, SQL>[]) => PreparableQuery,
) {
  const createPlaceholderRow = (_: unknown, index: number) =>
    mapColumns(columns, (column, key) => createRowParameter(index, key, column));
  const insertRows = defineSizedQuery((db, rowCount) =>
    build(db, Array.from({ length: rowCount }, createPlaceholderRow)).prepare(
      `${name}_${rowCount}`,
    ),
  );

  return async (db: Queryable, rows: InferColumnsDataTypes<Columns>[], parameters = {}) => {
    if (rows.length > 0) await insertRows(db, rows.length).execute({ ...parameters, rows });
  };
}

/** In `onConflictDoUpdate`, the value of `column` in the row that was to be inserted. */
export function getExcluded(column: Column): SQL {
  return sql`excluded.${sql.identifier(toSnakeCase(column.name))}`;
}

/** An expression for each of `columns`, as `values` and `set` take them. */
export function mapColumns<Columns extends Record<string, Column>>(
  columns: Columns,
  getValue: (column: Column, key: string) => SQL,
) {
  const entries = Object.entries(columns).map(([key, column]) => [key, getValue(column, key)]);
  return Object.fromEntries(entries) as Record<keyof Columns, SQL>;
}
