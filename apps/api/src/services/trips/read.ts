import type { ParticipantSplit } from '@pitsplit/shared';
import { and, desc, eq, getTableColumns, sql } from 'drizzle-orm';
import { defineQuery, type Database, type Queryable } from '../../db/client';
import { tripParticipants, tripRevisions, trips, type TripVersion } from '../../db/schema';
import { requireFound } from '../../errors';
import type { UserKind } from '../../schemas/common';
import type { Trip, TripRevision } from '../../schemas/trips';
import { fromTripRow, listParticipantIds, presentTrip, type UserDirectory } from './version';

interface ParticipantRow {
  split: ParticipantSplit;
  isRemoved: boolean;
  displayName: string | null;
  kind: UserKind;
}

export interface VisibleTrip {
  /** The current version, or the last one that the viewer was on. */
  version: TripVersion;
  users: UserDirectory;
}

const selectTrips = defineQuery((db) => {
  const { createHash, tripInstant, ...columns } = getTableColumns(trips);
  return db
    .select({
      trip: columns,
      removedVersion: tripParticipants.removedVersion,
      participants: sql<ParticipantRow[]>`(
        select json_agg(json_build_object(
          'split', json_build_object(
            'userId', p.user_id, 'isDriver', p.is_driver, 'isOneWay', p.is_one_way,
            'shareCents', p.share_cents, 'paidCents', p.paid_cents),
          'isRemoved', p.removed_version is not null,
          'displayName', u.display_name, 'kind', u.kind) order by p.user_id)
        from trip_participants p join users u on u.id = p.user_id
        where p.trip_id = trips.id)`,
    })
    .from(trips)
    .innerJoin(
      tripParticipants,
      and(
        eq(tripParticipants.tripId, trips.id),
        eq(tripParticipants.userId, sql.placeholder('viewerId')),
      ),
    )
    .where(sql`${tripParticipants.tripId} = any(${sql.placeholder('tripIds')})`)
    .prepare('select_trips');
});

/** The only way to read trips, so that it alone decides who sees which version. */
async function loadVisibleTrips(
  db: Queryable,
  viewerId: string,
  tripIds: string[],
): Promise<VisibleTrip[]> {
  const rows = await selectTrips(db).execute({ viewerId, tripIds });
  return rows.map(({ trip, removedVersion, participants }) => {
    const current = participants.filter(({ isRemoved }) => !isRemoved).map(({ split }) => split);
    return {
      version: removedVersion ?? fromTripRow(trip, current),
      users: new Map(participants.map((row) => [row.split.userId, row])),
    };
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
