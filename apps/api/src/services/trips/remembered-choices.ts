import { buildTripPriceRecord, toUsualTrip, type TripPriceChange } from '@pitsplit/shared';
import { and, eq, isNull, sql } from 'drizzle-orm';
import { defineQuery } from '../../db/client';
import { savedRoutes, type TripVersion } from '../../db/schema';
import { deleteTripPriceRecord, insertPriceRecord } from '../vehicle-prices';
import type { Write } from '../writes';

const updateMissingUsualTrip = defineQuery((db) =>
  db
    .update(savedRoutes)
    .set({ usualTrip: sql`${sql.placeholder('usualTrip')}` })
    .where(and(eq(savedRoutes.id, sql.placeholder('routeId')), isNull(savedRoutes.usualTrip)))
    .prepare('update_missing_usual_trip'),
);

/** Updates the price record of a trip, and gives its route a usual trip if that has none. */
export async function rememberTripChoices(
  { tx }: Write,
  change: TripPriceChange<TripVersion>,
): Promise<void> {
  const { before, after } = change;
  const storedRecord = before?.vehicleId ? await deleteTripPriceRecord(tx, after) : undefined;
  const record = buildTripPriceRecord(storedRecord, change, Date.now());
  if (record && after.vehicleId) await insertPriceRecord(tx, after.vehicleId, record);

  const { routeId } = after;
  if (routeId && routeId !== before?.routeId) {
    await updateMissingUsualTrip(tx).execute({ routeId, usualTrip: toUsualTrip(after) });
  }
}
