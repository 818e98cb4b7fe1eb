import { EFFICIENCY_UNITS, getPriceUnit, type EfficiencyUnit } from '@pitsplit/shared';
import { toRouteLastTrip } from '@pitsplit/shared/server';
import { defineStatement, type Transaction } from '../../db/client';
import type { TripVersion } from '../../db/schema';
import type { RouteLastTrip } from '../../schemas/saved-routes';
import type { Write } from '../writes';

const updateLastUsed = defineStatement<
  [
    tripInstant: Date,
    vehicleId: string | null,
    price: number,
    currency: string,
    unitsWithSamePriceUnit: EfficiencyUnit[],
    routeId: string | null,
    lastTrip: RouteLastTrip,
  ]
>(
  'update_last_used',
  `with vehicle as (
     update vehicles set last_price = $3, last_price_currency = $4
     where id = $2 and deleted_at is null and efficiency_unit = any($5) and not exists (
       select from trips where vehicle_id = $2 and trip_instant > $1 and status = 'active')
   )
   update saved_routes set last_trip = $7
   where id = $6 and deleted_at is null and not exists (
     select from trips where route_id = $6 and trip_instant > $1 and status = 'active')`,
);

/**
 * Stores the trip's price on its vehicle and its options on its route, unless they have a later
 * trip. A vehicle that is now priced in another unit keeps its price.
 */
export async function saveLastUsed(tx: Transaction, version: TripVersion): Promise<void> {
  if (version.vehicleId === null && version.routeId === null) return;
  const priceUnit = getPriceUnit(version.vehicleSnapshot.efficiencyUnit);
  await updateLastUsed(
    tx,
    new Date(version.tripAt),
    version.vehicleId,
    version.price,
    version.currency,
    EFFICIENCY_UNITS.filter((unit) => getPriceUnit(unit) === priceUnit),
    version.routeId,
    toRouteLastTrip(version),
  );
}

export interface TripChange {
  /** Undefined when the write creates the trip. */
  before: TripVersion | undefined;
  after: TripVersion;
  /** When the user typed the price. Null if they did not change it, undefined from app version 1. */
  priceTypedAt?: string | null;
}

/** Updates what the trip's vehicle and saved route remember. Call it after the trip row is stored. */
export async function rememberTripChoices(write: Write, { after }: TripChange): Promise<void> {
  if (after.status === 'active') await saveLastUsed(write.tx, after);
}
