import { listParticipantIds } from '@pitsplit/shared';
import { eraseCoordinates, presentTrip } from '@pitsplit/shared/server';
import { and, desc, eq, lt, sql } from 'drizzle-orm';
import { defineQuery, type Database } from '../../db/client';
import { tripRevisions, type TripVersion } from '../../db/schema';
import type { TripRevisionPage, TripRevisionQuery } from '../../schemas/trip-revisions';
import { loadUsersById } from '../users';
import { getVisibleTrip } from './read';
import { listTripUserIds } from './select';

/** The revisions whose `after` contains one of the JSON `versionPatterns`. */
const selectRevisions = defineQuery((db) =>
  db
    .select()
    .from(tripRevisions)
    .where(
      and(
        eq(tripRevisions.tripId, sql.placeholder('tripId')),
        lt(tripRevisions.sequence, sql.placeholder('cursor')),
        sql`${tripRevisions.after} @> any(${sql.placeholder('versionPatterns')}::jsonb[])`,
      ),
    )
    .orderBy(desc(tripRevisions.sequence))
    .limit(sql.placeholder('limit'))
    .prepare('select_revisions'),
);

/**
 * One page of a trip's changes, newest first. A revision shows two versions, so the viewer must be
 * able to read both: they were on it, or it was in the group through which they read the trip. An
 * edit that added the viewer to a trip that they could not read is an addition, with only its time.
 */
export async function listTripRevisions(
  db: Database,
  viewerId: string,
  tripId: string,
  { cursor = Number.MAX_SAFE_INTEGER, limit }: TripRevisionQuery,
): Promise<TripRevisionPage> {
  const { version: current, isGroupMember } = await getVisibleTrip(db, viewerId, tripId);
  const patterns: object[] = [{ participants: [{ userId: viewerId }] }];
  if (isGroupMember) patterns.push({ groupId: current.groupId });
  const hasViewer = (version: TripVersion) => listParticipantIds(version).includes(viewerId);
  const isReadable = (version: TripVersion) =>
    hasViewer(version) || (isGroupMember && version.groupId === current.groupId);

  // The extra row signals another page.
  const candidates = await selectRevisions(db).execute({
    tripId,
    cursor,
    versionPatterns: patterns.map((pattern) => JSON.stringify(pattern)),
    limit: limit + 1,
  });
  const rows = candidates.slice(0, limit);
  const lastRow = rows.at(-1);
  const readableRows = rows.filter(({ before }) => isReadable(before));
  // By id rather than by trip, so that a concurrent edit or deletion cannot omit a user.
  const usersById = await loadUsersById(
    db,
    readableRows.flatMap(({ before, after }) => [before, after]).flatMap(listTripUserIds),
  );
  const isRemoved = current.status === 'removed';
  const presentVersion = (version: TripVersion) =>
    presentTrip(isRemoved ? eraseCoordinates(version) : version, viewerId, usersById);

  return {
    revisions: readableRows.map(({ before, after, createdAt }) => ({
      kind: after.status === 'deleted' ? 'deleted' : 'edited',
      createdAt: createdAt.toISOString(),
      before: presentVersion(before),
      after: presentVersion(after),
    })),
    additions: rows
      .filter(({ before, after }) => !isReadable(before) && hasViewer(after))
      .map(({ createdAt }) => ({ createdAt: createdAt.toISOString() })),
    nextCursor: lastRow && candidates.length > rows.length ? String(lastRow.sequence) : null,
  };
}
