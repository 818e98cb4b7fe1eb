import { listParticipantIds } from '@pitsplit/shared';
import { presentTrip } from '@pitsplit/shared/server';
import { and, desc, eq, inArray, lt, sql } from 'drizzle-orm';
import type { Database } from '../../db/client';
import { tripParticipants, tripRevisions, users } from '../../db/schema';
import { requireFound } from '../../errors';
import type { TripRevisionPage, TripRevisionQuery } from '../../schemas/trip-revisions';

type RevisionRow = typeof tripRevisions.$inferSelect;

/** Answers 404 unless the viewer is or was on the trip. */
async function assertParticipant(db: Database, viewerId: string, tripId: string): Promise<void> {
  const [participant] = await db
    .select({ userId: tripParticipants.userId })
    .from(tripParticipants)
    .where(and(eq(tripParticipants.tripId, tripId), eq(tripParticipants.userId, viewerId)));
  requireFound(participant, 'trip');
}

/** Up to `limit + 1` revisions whose `after` has the viewer. The extra one signals another page. */
function loadRevisionRows(
  db: Database,
  viewerId: string,
  tripId: string,
  { cursor, limit }: TripRevisionQuery,
): Promise<RevisionRow[]> {
  const versionWithViewer = JSON.stringify({ participants: [{ userId: viewerId }] });
  return db
    .select()
    .from(tripRevisions)
    .where(
      and(
        eq(tripRevisions.tripId, tripId),
        cursor === undefined ? undefined : lt(tripRevisions.sequence, cursor),
        sql`${tripRevisions.after} @> ${versionWithViewer}::jsonb`,
      ),
    )
    .orderBy(desc(tripRevisions.sequence))
    .limit(limit + 1);
}

/** By id rather than by trip, so that a concurrent edit or deletion cannot omit a user. */
async function loadUsersById(db: Database, rows: RevisionRow[]) {
  const userIds = rows.flatMap(({ before, after }) => [before, after]).flatMap(listParticipantIds);
  const userRows = await db
    .select({ id: users.id, displayName: users.displayName, kind: users.kind })
    .from(users)
    .where(inArray(users.id, [...new Set(userIds)]));
  return new Map(userRows.map((user) => [user.id, user]));
}

/**
 * One page of a trip's changes, newest first. A revision shows two versions, so the viewer must
 * have been on both. An edit that added the viewer is an addition, which has only its time.
 */
export async function listTripRevisions(
  db: Database,
  viewerId: string,
  tripId: string,
  query: TripRevisionQuery,
): Promise<TripRevisionPage> {
  await assertParticipant(db, viewerId, tripId);
  const candidates = await loadRevisionRows(db, viewerId, tripId, query);
  const rows = candidates.slice(0, query.limit);
  const lastRow = rows.at(-1);
  const usersById = await loadUsersById(db, rows);
  const isAddition = ({ before }: RevisionRow) => !listParticipantIds(before).includes(viewerId);

  return {
    revisions: rows
      .filter((row) => !isAddition(row))
      .map(({ before, after, createdAt }) => ({
        kind: after.status === 'deleted' ? 'deleted' : 'edited',
        createdAt: createdAt.toISOString(),
        before: presentTrip(before, viewerId, usersById),
        after: presentTrip(after, viewerId, usersById),
      })),
    additions: rows
      .filter(isAddition)
      .map(({ createdAt }) => ({ createdAt: createdAt.toISOString() })),
    nextCursor: lastRow && candidates.length > rows.length ? String(lastRow.sequence) : null,
  };
}
