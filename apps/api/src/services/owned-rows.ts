import { assertBelowLimit, isRepeatedCreate } from '@pitsplit/shared/server';
import { and, desc, eq, getTableName, isNull, sql, type Placeholder } from 'drizzle-orm';
import type { Database, Queryable } from '../db/client';
import { trips, type savedRoutes, type vehicles } from '../db/schema';
import { requireFound } from '../errors';
import { runWrite, type Write, type Writer } from './writes';

// What vehicles and saved routes have in common: one owner, a count limit and soft deletion.

type OwnedTable = typeof vehicles | typeof savedRoutes;

export function matchActiveRows(table: OwnedTable, ownerId: string | Placeholder) {
  return and(eq(table.ownerId, ownerId), isNull(table.deletedAt));
}

export function matchActiveRow(table: OwnedTable, ownerId: string, id: string) {
  return and(matchActiveRows(table, ownerId), eq(table.id, id));
}

/** Matches a deleted row too, because the reply to a repeated write is the current state. */
export function matchOwnRow(table: OwnedTable) {
  return and(eq(table.ownerId, sql.placeholder('userId')), eq(table.id, sql.placeholder('id')));
}

/** A lateral subquery: the latest active trip whose `tripColumn` refers to the row of `table`. */
export function selectLatestTrip(
  db: Queryable,
  table: OwnedTable,
  tripColumn: typeof trips.vehicleId | typeof trips.routeId,
) {
  return db
    .select({ tripInstant: trips.tripInstant })
    .from(trips)
    .where(and(eq(tripColumn, table.id), eq(trips.status, 'active')))
    .orderBy(desc(trips.tripInstant))
    .limit(1)
    .as('latest_trip');
}

/** False when the create repeats an earlier one. Throws when the owner is at `limit`. */
export async function isNewRow(
  { tx, userId, isReplay, markUnchanged }: Write,
  table: OwnedTable,
  { id, createHash, limit }: { id: string; createHash: string; limit: number },
): Promise<boolean> {
  const [existing] = await tx
    .select({ createHash: table.createHash })
    .from(table)
    .where(eq(table.id, id));
  if (isReplay || isRepeatedCreate(existing, createHash)) {
    markUnchanged();
    return false;
  }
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
