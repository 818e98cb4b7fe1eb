import { listParticipantIds } from '@pitsplit/shared';
import { ERASED_COORDINATES, presentTrip } from '@pitsplit/shared/server';
import { and, desc, eq, isNotNull, lt, sql } from 'drizzle-orm';
import { defineQuery, type Database } from '../../db/client';
import { tripParticipants, tripRevisions, users, type TripVersion } from '../../db/schema';
import { requireFound } from '../../errors';
import type { TripRevisionPage, TripRevisionQuery } from '../../schemas/trip-revisions';

type RevisionRow = typeof tripRevisions.$inferSelect;

const selectParticipant = defineQuery((db) =>
  db
    .select({ isRemoved: sql<boolean>`${isNotNull(tripParticipants.removedVersion)}` })
    .from(tripParticipants)
    .where(
      and(
        eq(tripParticipants.tripId, sql.placeholder('tripId')),
        eq(tripParticipants.userId, sql.placeholder('viewerId')),
      ),
    )
    .prepare('select_revision_viewer'),
);

/** The revisions whose `after` contains the JSON `versionPattern`. */
const selectRevisions = defineQuery((db) =>
  db
    .select()
    .from(tripRevisions)
    .where(
      and(
        eq(tripRevisions.tripId, sql.placeholder('tripId')),
        lt(tripRevisions.sequence, sql.placeholder('cursor')),
        sql`${tripRevisions.after} @> ${sql.placeholder('versionPattern')}::jsonb`,
      ),
    )
    .orderBy(desc(tripRevisions.sequence))
    .limit(sql.placeholder('limit'))
    .prepare('select_revisions'),
);

const selectUsers = defineQuery((db) =>
  db
    .select({ id: users.id, displayName: users.displayName, kind: users.kind })
    .from(users)
    .where(eq(users.id, sql`any(${sql.placeholder('userIds')})`))
    .prepare('select_revision_users'),
);

/** By id rather than by trip, so that a concurrent edit or deletion cannot omit a user. */
async function loadUsersById(db: Database, rows: RevisionRow[]) {
  const userIds = rows.flatMap(({ before, after }) => [before, after]).flatMap(listParticipantIds);
  const userRows = await selectUsers(db).execute({ userIds: [...new Set(userIds)] });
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
  { cursor = Number.MAX_SAFE_INTEGER, limit }: TripRevisionQuery,
): Promise<TripRevisionPage> {
  const [participant] = await selectParticipant(db).execute({ tripId, viewerId });
  const { isRemoved } = requireFound(participant, 'trip');

  const versionPattern = JSON.stringify({ participants: [{ userId: viewerId }] });
  // The extra row signals another page.
  const candidates = await selectRevisions(db).execute({
    tripId,
    cursor,
    versionPattern,
    limit: limit + 1,
  });
  const rows = candidates.slice(0, limit);
  const lastRow = rows.at(-1);
  const usersById = await loadUsersById(db, rows);
  const presentVersion = (version: TripVersion) =>
    presentTrip(isRemoved ? { ...version, ...ERASED_COORDINATES } : version, viewerId, usersById);
  const isAddition = ({ before }: RevisionRow) => !listParticipantIds(before).includes(viewerId);

  return {
    revisions: rows
      .filter((row) => !isAddition(row))
      .map(({ before, after, createdAt }) => ({
        kind: after.status === 'deleted' ? 'deleted' : 'edited',
        createdAt: createdAt.toISOString(),
        before: presentVersion(before),
        after: presentVersion(after),
      })),
    additions: rows
      .filter(isAddition)
      .map(({ createdAt }) => ({ createdAt: createdAt.toISOString() })),
    nextCursor: lastRow && candidates.length > rows.length ? String(lastRow.sequence) : null,
  };
}
