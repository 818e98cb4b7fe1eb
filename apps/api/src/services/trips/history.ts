import { takePage, TRIP_CHANGE_COUNT } from '@pitsplit/shared';
import { and, desc, eq, isNotNull, sql } from 'drizzle-orm';
import { defineQuery, type Database } from '../../db/client';
import { tripParticipants } from '../../db/schema';
import type { Trip, TripPage, TripQuery } from '../../schemas/trips';
import { listTripKeys } from './keys';
import { getTrips } from './read';

export async function listTrips(db: Database, userId: string, query: TripQuery): Promise<TripPage> {
  const { keys, nextCursor } = takePage(await listTripKeys(db, userId, query), query.limit);
  const tripIds = keys.map(({ id }) => id);
  return { trips: await getTrips(db, userId, tripIds), nextCursor };
}

const selectChangedTripIds = defineQuery((db) =>
  db
    .select({ id: tripParticipants.tripId })
    .from(tripParticipants)
    .where(
      and(
        eq(tripParticipants.userId, sql.placeholder('userId')),
        isNotNull(tripParticipants.changedAt),
      ),
    )
    .orderBy(desc(tripParticipants.changedAt))
    .limit(TRIP_CHANGE_COUNT)
    .prepare('select_changed_trip_ids'),
);

export async function listTripChanges(db: Database, userId: string): Promise<Trip[]> {
  const rows = await selectChangedTripIds(db).execute({ userId });
  const tripIds = rows.map(({ id }) => id);
  return getTrips(db, userId, tripIds);
}
