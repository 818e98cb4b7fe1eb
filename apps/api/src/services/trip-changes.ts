import { TRIP_CHANGE_COUNT } from '@pitsplit/shared/server';
import { and, desc, eq, isNotNull, sql } from 'drizzle-orm';
import { defineQuery, type Database } from '../db/client';
import { tripParticipants } from '../db/schema';
import type { Trip } from '../schemas/trips';
import { loadVisibleTrips, toTrip } from './trips/select';

const selectChangedTripIds = defineQuery((db) =>
  db
    .select({ tripId: tripParticipants.tripId })
    .from(tripParticipants)
    .where(
      and(
        eq(tripParticipants.userId, sql.placeholder('viewerId')),
        isNotNull(tripParticipants.changedAt),
      ),
    )
    .orderBy(desc(tripParticipants.changedAt))
    .limit(TRIP_CHANGE_COUNT)
    .prepare('select_trip_ids_changed_by_others'),
);

/** The trips that someone else most recently changed. */
export async function listChangedTrips(db: Database, viewerId: string): Promise<Trip[]> {
  const idRows = await selectChangedTripIds(db).execute({ viewerId });
  const tripIds = idRows.map(({ tripId }) => tripId);
  return (await loadVisibleTrips(db, viewerId, tripIds)).map(toTrip);
}
