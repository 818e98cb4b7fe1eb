import { listParticipantIds, presentTrip, type ParticipantSplit } from '@pitsplit/shared';
import { desc, eq, getTableColumns, sql } from 'drizzle-orm';
import { defineQuery, type Database, type Queryable } from '../../db/client';
import { tripRevisions, trips, type TripVersion } from '../../db/schema';
import { requireFound } from '../../errors';
import type { UserKind } from '../../schemas/common';
import type { Trip, TripRevision } from '../../schemas/trips';
import { fromTripRow, type UserDirectory } from './version';

interface ParticipantRow extends ParticipantSplit {
  isRemoved: boolean;
  /** Loaded for the viewer's own row only. */
  removedVersion: TripVersion | null;
  displayName: string | null;
  kind: UserKind;
}

export interface VisibleTrip {
  /** The current version, or the last one that the viewer was on. */
  version: TripVersion;
  users: UserDirectory;
}

// The viewer is not in the WHERE clause, where the planner could scan all of their trips.
const selectTrips = defineQuery((db) => {
  const { createHash, tripInstant, ...columns } = getTableColumns(trips);
  return db
    .select({
      ...columns,
      participantRows: sql<ParticipantRow[]>`(
        select json_agg(participant) from (
          select p.user_id as "userId", p.is_driver as "isDriver", p.is_one_way as "isOneWay",
            p.share_cents as "shareCents", p.paid_cents as "paidCents",
            p.removed_version is not null as "isRemoved",
            case when p.user_id = ${sql.placeholder('viewerId')} then p.removed_version end
              as "removedVersion",
            u.display_name as "displayName", u.kind
          from trip_participants p join users u on u.id = p.user_id
          where p.trip_id = trips.id order by p.user_id
        ) participant)`,
    })
    .from(trips)
    .where(sql`${trips.id} = any(${sql.placeholder('tripIds')})`)
    .prepare('select_trips');
});

function toSplit({
  userId,
  isDriver,
  isOneWay,
  shareCents,
  paidCents,
}: ParticipantRow): ParticipantSplit {
  return { userId, isDriver, isOneWay, shareCents, paidCents };
}

/** The only way to read trips, so that it alone decides who sees which version. */
async function loadVisibleTrips(
  db: Queryable,
  viewerId: string,
  tripIds: string[],
): Promise<VisibleTrip[]> {
  const rows = await selectTrips(db).execute({ viewerId, tripIds });
  return rows.flatMap(({ participantRows, ...trip }) => {
    const users = new Map(participantRows.map((row) => [row.userId, row]));
    const viewer = users.get(viewerId);
    if (!viewer) return [];
    const participants = participantRows.filter(({ isRemoved }) => !isRemoved).map(toSplit);
    return { version: viewer.removedVersion ?? fromTripRow(trip, participants), users };
  });
}

export async function getVisibleTrip(
  db: Queryable,
  viewerId: string,
  tripId: string,
): Promise<VisibleTrip> {
  const [trip] = await loadVisibleTrips(db, viewerId, [tripId]);
  return requireFound(trip, 'trip');
}

export async function getTrip(db: Queryable, viewerId: string, tripId: string): Promise<Trip> {
  const { version, users } = await getVisibleTrip(db, viewerId, tripId);
  return presentTrip(version, viewerId, users);
}

/** Those of `tripIds` that the viewer may read, in the given order. */
export async function getTrips(
  db: Queryable,
  viewerId: string,
  tripIds: string[],
): Promise<Trip[]> {
  if (tripIds.length === 0) return [];
  const visibleTrips = await loadVisibleTrips(db, viewerId, tripIds);
  const tripsById = new Map(
    visibleTrips.map(({ version, users }) => [version.id, presentTrip(version, viewerId, users)]),
  );
  return tripIds.flatMap((id) => tripsById.get(id) ?? []);
}

/** A revision shows two versions, so the viewer must have been on both. */
export async function listTripRevisions(
  db: Database,
  viewerId: string,
  tripId: string,
): Promise<TripRevision[]> {
  const rows = await db
    .select()
    .from(tripRevisions)
    .where(eq(tripRevisions.tripId, tripId))
    .orderBy(desc(tripRevisions.sequence));
  // Read second, so that it includes every user of the revisions above.
  const { users } = await getVisibleTrip(db, viewerId, tripId);
  const hasViewer = (version: TripVersion) => listParticipantIds(version).includes(viewerId);
  return rows
    .filter(({ before, after }) => hasViewer(before) && hasViewer(after))
    .map(({ before, after, createdAt }) => ({
      kind: after.status === 'deleted' ? 'deleted' : 'edited',
      createdAt: createdAt.toISOString(),
      before: presentTrip(before, viewerId, users),
      after: presentTrip(after, viewerId, users),
    }));
}
