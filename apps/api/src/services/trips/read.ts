import { listParticipantIds } from '@pitsplit/shared';
import { presentTrip } from '@pitsplit/shared/server';
import { desc, eq } from 'drizzle-orm';
import type { Database, Queryable } from '../../db/client';
import { tripRevisions, type TripVersion } from '../../db/schema';
import { requireFound } from '../../errors';
import type { Trip, TripRevision } from '../../schemas/trips';
import { defineTripQuery, toTrip, type VisibleTrip } from './select';

const selectTrip = defineTripQuery<[tripId: string]>(
  'select_trip',
  'select id, trip_instant as instant from trips where id = $1',
);

export async function getVisibleTrip(
  db: Queryable,
  viewerId: string,
  tripId: string,
): Promise<VisibleTrip> {
  const [trip] = await selectTrip(db, viewerId, [tripId]);
  return requireFound(trip, 'trip');
}

export async function getTrip(db: Queryable, viewerId: string, tripId: string): Promise<Trip> {
  return toTrip(await getVisibleTrip(db, viewerId, tripId));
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
