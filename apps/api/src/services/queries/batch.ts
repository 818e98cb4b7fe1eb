import { sql, type Column, type InferColumnsDataTypes, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { defineQuery, type Queryable } from '../../db/client';

/** `defineQuery` for a query whose text depends on `size`, such as the number of inserted rows. */
export function defineSizedQuery<Query>(build: (db: Queryable, size: number) => Query) {
  const queriesBySize: ((db: Queryable) => Query)[] = [];
  return (db: Queryable, size: number): Query =>
    (queriesBySize[size] ??= defineQuery((source) => build(source, size)))(db);
}

/** Drizzle passes a placeholder's null to the column's encoder, which throws on it. */
function createNullablePlaceholder(name: string, column: Column): SQL {
  const mapToDriverValue = (value: unknown) =>
    value === null ? null : column.mapToDriverValue(value);
  return sql`${sql.param(sql.placeholder(name), { mapToDriverValue })}`;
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
  const columnEntries = Object.entries(columns);
  const createPlaceholderRow = (_: unknown, index: number) =>
    Object.fromEntries(
      columnEntries.map(([key, column]) => [key, createNullablePlaceholder(key + index, column)]),
    ) as Record<keyof Columns, SQL>;
  const insertRows = defineSizedQuery((db, rowCount) =>
    build(db, Array.from({ length: rowCount }, createPlaceholderRow)).prepare(
      `${name}_${rowCount}`,
    ),
  );

  return async (db: Queryable, rows: InferColumnsDataTypes<Columns>[], parameters = {}) => {
    if (rows.length === 0) return;
    const values: Record<string, unknown> = { ...parameters };
    rows.forEach((row, index) => {
      for (const [key] of columnEntries) values[key + index] = row[key];
    });
    await insertRows(db, rows.length).execute(values);
  };
}

/** In `onConflictDoUpdate`, the value of `column` in the row that was to be inserted. */
export function getExcluded(column: Column): SQL {
  return sql`excluded.${sql.identifier(toSnakeCase(column.name))}`;
}

/** The `set` of `onConflictDoUpdate` that assigns `getValue(column)` to each of `columns`. */
export function mapColumns(columns: Record<string, Column>, getValue: (column: Column) => SQL) {
  return Object.fromEntries(
    Object.entries(columns).map(([key, column]) => [key, getValue(column)]),
  );
}
