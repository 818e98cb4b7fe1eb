import { listParticipantIds, presentTrip } from '@pitsplit/shared';
import { desc, eq } from 'drizzle-orm';
import type { Database, Queryable } from '../../db/client';
import { tripRevisions, type TripVersion } from '../../db/schema';
import { requireFound } from '../../errors';
import type { Trip, TripRevision } from '../../schemas/trips';
import { loadVisibleTrips, type VisibleTrip } from './select';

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
