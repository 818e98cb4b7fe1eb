import { takePage } from '@pitsplit/shared/server';
import type { Database } from '../../db/client';
import type { TripPage, TripQuery } from '../../schemas/trips';
import { listTripKeys } from './pages';
import { loadVisibleTrips, toTrip } from './select';

export async function listTrips(db: Database, userId: string, query: TripQuery): Promise<TripPage> {
  const { keys, nextCursor } = takePage(await listTripKeys(db, userId, query), query.limit);
  const tripIds = keys.map(({ id }) => id);
  return { trips: (await loadVisibleTrips(db, userId, tripIds)).map(toTrip), nextCursor };
}
