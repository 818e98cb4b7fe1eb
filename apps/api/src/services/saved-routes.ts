import { LIMITS, toLastTrip, toUsualTrip, type UsualTrip } from '@pitsplit/shared';
import { omitDefaultShareCount } from '@pitsplit/shared/server';
import { desc, getTableColumns, sql, type SQL } from 'drizzle-orm';
import { defineQuery, type Database, type Queryable } from '../db/client';
import { savedRoutes, trips } from '../db/schema';
import { requireFound } from '../errors';
import type { SavedRoute, SavedRouteInput } from '../schemas/saved-routes';
import { hashContent } from './hash';
import {
  deleteOwnedRow,
  isNewRow,
  matchActiveRow,
  matchActiveRows,
  matchOwnRow,
  selectLatestTrip,
} from './owned-rows';
import { runWrite, type Write, type Writer } from './writes';

function selectRouteRows(db: Queryable, condition: SQL | undefined) {
  const { ownerId, createHash, createdAt, deletedAt, tripCount, ...columns } =
    getTableColumns(savedRoutes);
  const latestTrip = selectLatestTrip(db, savedRoutes, trips.routeId);
  return db
    .select({ ...columns, lastUsedAt: latestTrip.tripInstant })
    .from(savedRoutes)
    .leftJoinLateral(latestTrip, sql`true`)
    .where(condition)
    .orderBy(sql`${latestTrip.tripInstant} desc nulls last`, desc(createdAt), savedRoutes.id);
}

const selectActiveRoutes = defineQuery((db) =>
  selectRouteRows(db, matchActiveRows(savedRoutes, sql.placeholder('userId'))).prepare(
    'select_active_routes',
  ),
);

const selectOwnRoute = defineQuery((db) =>
  selectRouteRows(db, matchOwnRow(savedRoutes)).prepare('select_own_route'),
);

function toSavedRoute(row: Awaited<ReturnType<typeof selectRouteRows>>[number]): SavedRoute {
  const lastUsedAt = row.lastUsedAt?.toISOString() ?? null;
  const usualTrip = row.usualTrip && toUsualTrip(row.usualTrip);
  return { ...row, lastUsedAt, usualTrip, lastTrip: toLastTrip(usualTrip) };
}

/** What a repeated create must equal. */
function getRouteContent(input: SavedRouteInput): object {
  if (!input.usualTrip) return input;
  const participants = input.usualTrip.participants.map(omitDefaultShareCount);
  return { ...input, usualTrip: { ...input.usualTrip, participants } };
}

async function getOwnRoute({ tx, userId }: Write, id: string): Promise<SavedRoute> {
  const [row] = await selectOwnRoute(tx).execute({ userId, id });
  return toSavedRoute(requireFound(row, 'route'));
}

export async function listRoutes(db: Database, userId: string): Promise<SavedRoute[]> {
  return (await selectActiveRoutes(db).execute({ userId })).map(toSavedRoute);
}

export function createRoute(
  db: Database,
  writer: Writer,
  input: SavedRouteInput,
): Promise<SavedRoute> {
  return runWrite(db, writer, [], async (write) => {
    const createHash = hashContent(write.userId, getRouteContent(input));
    if (
      await isNewRow(write, savedRoutes, { id: input.id, createHash, limit: LIMITS.savedRoutes })
    ) {
      await write.tx.insert(savedRoutes).values({ ...input, ownerId: write.userId, createHash });
    }
    return getOwnRoute(write, input.id);
  });
}

export function updateRoute(
  db: Database,
  writer: Writer,
  id: string,
  changes: { name: string } | { usualTrip: UsualTrip },
): Promise<SavedRoute> {
  return runWrite(db, writer, [], async (write) => {
    if (!write.isReplay) {
      const [updated] = await write.tx
        .update(savedRoutes)
        .set(changes)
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
