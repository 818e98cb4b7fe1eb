import { LIMITS } from '@pitsplit/shared';
import { and, desc, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { Database, Queryable } from '../db/client';
import { savedRoutes } from '../db/schema';
import { requireFound } from '../errors';
import type { SavedRoute, SavedRouteInput } from '../schemas/saved-routes';
import { hashContent } from './hash';
import {
  deleteOwnedRow,
  isNewRow,
  matchActiveRow,
  matchActiveRows,
  selectLastUsedAt,
} from './owned-rows';
import { runWrite, type Write, type Writer } from './writes';

function selectRoutes(db: Queryable, condition: SQL | undefined): Promise<SavedRoute[]> {
  const { ownerId, createHash, createdAt, deletedAt, tripCount, ...columns } =
    getTableColumns(savedRoutes);
  return db
    .select({
      ...columns,
      lastUsedAt: selectLastUsedAt(savedRoutes, 'route_id').as('last_used_at'),
    })
    .from(savedRoutes)
    .where(condition)
    .orderBy(sql`last_used_at desc nulls last`, desc(createdAt), savedRoutes.id);
}

/** Finds a deleted route too, because a repeated write answers with the current state. */
async function getOwnRoute({ tx, userId }: Write, id: string): Promise<SavedRoute> {
  const [route] = await selectRoutes(
    tx,
    and(eq(savedRoutes.ownerId, userId), eq(savedRoutes.id, id)),
  );
  return requireFound(route, 'route');
}

export function listRoutes(db: Database, userId: string): Promise<SavedRoute[]> {
  return selectRoutes(db, matchActiveRows(savedRoutes, userId));
}

export function createRoute(
  db: Database,
  writer: Writer,
  input: SavedRouteInput,
): Promise<SavedRoute> {
  return runWrite(db, writer, [], async (write) => {
    const createHash = hashContent(write.userId, input);
    if (
      await isNewRow(write, savedRoutes, { id: input.id, createHash, limit: LIMITS.savedRoutes })
    ) {
      await write.tx.insert(savedRoutes).values({ ...input, ownerId: write.userId, createHash });
    }
    return getOwnRoute(write, input.id);
  });
}

export function renameRoute(
  db: Database,
  writer: Writer,
  id: string,
  name: string,
): Promise<SavedRoute> {
  return runWrite(db, writer, [], async (write) => {
    if (!write.isReplay) {
      const [updated] = await write.tx
        .update(savedRoutes)
        .set({ name })
        .where(matchActiveRow(savedRoutes, write.userId, id))
        .returning({ id: savedRoutes.id });
      requireFound(updated, 'route');
    }
    return getOwnRoute(write, id);
  });
}

export function deleteRoute(db: Database, writer: Writer, id: string): Promise<void> {
  return deleteOwnedRow(db, writer, savedRoutes, id);
}
