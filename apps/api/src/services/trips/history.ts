import { takePage } from '@pitsplit/shared/server';
import type { Database } from '../../db/client';
import type { TripPage, TripQuery } from '../../schemas/trips';
import { loadTripPage } from './pages';
import { toTrip } from './select';

export async function listTrips(db: Database, userId: string, query: TripQuery): Promise<TripPage> {
  const { keys, nextCursor } = takePage(await loadTripPage(db, userId, query), query.limit);
  return { trips: keys.map(toTrip), nextCursor };
}
