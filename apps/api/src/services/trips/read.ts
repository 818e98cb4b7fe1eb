import type { Queryable } from '../../db/client';
import { requireFound } from '../../errors';
import type { Trip } from '../../schemas/trips';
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
