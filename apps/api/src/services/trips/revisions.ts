import { listParticipantIds } from '@pitsplit/shared';
import { presentTrip, TRIP_CHANGE_COUNT } from '@pitsplit/shared/server';
import { desc, eq } from 'drizzle-orm';
import type { Database } from '../../db/client';
import { tripRevisions, type TripVersion } from '../../db/schema';
import type { TripRevision } from '../../schemas/trip-revisions';
import type { Trip } from '../../schemas/trips';
import { getVisibleTrip } from './read';
import { defineTripQuery, toTrip } from './select';

const selectChangedTrips = defineTripQuery<[userId: string]>(
  'select_changed_trips',
  `select trip_id as id, changed_at as instant from trip_participants
   where user_id = $1 and changed_at is not null
   order by changed_at desc limit ${TRIP_CHANGE_COUNT}`,
);

export async function listTripChanges(db: Database, userId: string): Promise<Trip[]> {
  return (await selectChangedTrips(db, userId, [userId])).map(toTrip);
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
