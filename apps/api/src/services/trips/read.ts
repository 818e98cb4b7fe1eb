import type { Queryable } from '../../db/client';
import { requireFound } from '../../errors';
import type { Trip } from '../../schemas/trips';
import { loadVisibleTrips, toTrip, type VisibleTrip } from './select';

export async function getVisibleTrip(
  db: Queryable,
  viewerId: string,
  tripId: string,
): Promise<VisibleTrip> {
  const [trip] = await loadVisibleTrips(db, viewerId, [tripId]);
  return requireFound(trip, 'trip');
}

export async function getTrip(db: Queryable, viewerId: string, tripId: string): Promise<Trip> {
  return toTrip(await getVisibleTrip(db, viewerId, tripId));
}
