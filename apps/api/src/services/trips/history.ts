import { takePage, TRIP_CHANGE_COUNT } from '@pitsplit/shared/server';
import type { Database } from '../../db/client';
import type { Trip, TripPage, TripQuery } from '../../schemas/trips';
import { loadTripPage } from './pages';
import { defineTripQuery, toTrip } from './select';

export async function listTrips(db: Database, userId: string, query: TripQuery): Promise<TripPage> {
  const { keys, nextCursor } = takePage(await loadTripPage(db, userId, query), query.limit);
  return { trips: keys.map(toTrip), nextCursor };
}

const selectChangedTrips = defineTripQuery<[userId: string]>(
  'select_changed_trips',
  `select trip_id as id, changed_at as instant from trip_participants
   where user_id = $1 and changed_at is not null
   order by changed_at desc limit ${TRIP_CHANGE_COUNT}`,
);

export async function listTripChanges(db: Database, userId: string): Promise<Trip[]> {
  return (await selectChangedTrips(db, userId, [userId])).map(toTrip);
}
