import { assertBelowLimit, isRepeatedCreate } from '@pitsplit/shared/server';
import { and, eq, getTableName, isNull, sql } from 'drizzle-orm';
import type { Database } from '../db/client';
import type { savedRoutes, vehicles } from '../db/schema';
import { requireFound } from '../errors';
import { runWrite, type Write, type Writer } from './writes';

// What vehicles and saved routes have in common: one owner, a count limit and soft deletion.

type OwnedTable = typeof vehicles | typeof savedRoutes;

export function matchActiveRows(table: OwnedTable, ownerId: string) {
  return and(eq(table.ownerId, ownerId), isNull(table.deletedAt));
}

export function matchActiveRow(table: OwnedTable, ownerId: string, id: string) {
  return and(matchActiveRows(table, ownerId), eq(table.id, id));
}

/** The time of the latest active trip whose `tripColumn` refers to the selected row of `table`. */
export function selectLastUsedAt(table: OwnedTable, tripColumn: 'vehicle_id' | 'route_id') {
  const rowId = sql.raw(`${getTableName(table)}.id`);
  return sql`(
    select max(trip_instant) from trips where ${sql.raw(tripColumn)} = ${rowId} and status = 'active'
  )`.mapWith((value): string | null => new Date(String(value)).toISOString());
}

/** False when the create repeats an earlier one. Throws when the owner is at `limit`. */
export async function isNewRow(
  { tx, userId, isReplay }: Write,
  table: OwnedTable,
  { id, createHash, limit }: { id: string; createHash: string; limit: number },
): Promise<boolean> {
  const [existing] = await tx
    .select({ createHash: table.createHash })
    .from(table)
    .where(eq(table.id, id));
  if (isReplay || isRepeatedCreate(existing, createHash)) return false;
  assertBelowLimit(
    await tx.$count(table, matchActiveRows(table, userId)),
    limit,
    getTableName(table),
  );
  return true;
}

export function deleteOwnedRow(
  db: Database,
  writer: Writer,
  table: OwnedTable,
  id: string,
): Promise<void> {
  return runWrite(db, writer, [], async ({ tx, userId, isReplay }) => {
    if (isReplay) return;
    const [row] = await tx
      .update(table)
      .set({ deletedAt: new Date() })
      .where(matchActiveRow(table, userId, id))
      .returning({ id: table.id });
    requireFound(row, `id in ${getTableName(table)}`);
  });
}
