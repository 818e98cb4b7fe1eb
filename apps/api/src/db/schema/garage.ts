import { EFFICIENCY_UNITS, FUEL_TYPES } from '@pitsplit/shared';
import { sql } from 'drizzle-orm';
import { check, index, integer, jsonb, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import type { RouteLastTrip } from '../../schemas/saved-routes';
import { currencyCode, instant, kilometres, pathColumns, rate } from './columns';
import { userReference } from './users';

export const fuelType = pgEnum('fuel_type', FUEL_TYPES);
export const efficiencyUnit = pgEnum('efficiency_unit', EFFICIENCY_UNITS);

/** Deletion is soft and `createHash` is kept, so that a late repeat of the create is recognised. */
const ownedColumns = {
  id: uuid().primaryKey(),
  ownerId: userReference().notNull(),
  createHash: text().notNull(),
  createdAt: instant().notNull().defaultNow(),
  deletedAt: instant(),
};

export const vehicles = pgTable(
  'vehicles',
  {
    ...ownedColumns,
    nickname: text().notNull(),
    fuelType: fuelType().notNull(),
    efficiency: rate().notNull(),
    efficiencyUnit: efficiencyUnit().notNull(),
    lastPrice: rate(),
    lastPriceCurrency: currencyCode(),
  },
  (table) => [
    index().on(table.ownerId),
    check('vehicles_positive_rates', sql`efficiency > 0 and last_price > 0`),
    check('vehicles_price_has_currency', sql`(last_price is null) = (last_price_currency is null)`),
  ],
);

export const savedRoutes = pgTable(
  'saved_routes',
  {
    ...ownedColumns,
    name: text().notNull(),
    ...pathColumns,
    distanceKm: kilometres().notNull(),
    /** Active trips on this route. */
    tripCount: integer().notNull().default(0),
    lastTrip: jsonb().$type<RouteLastTrip>(),
  },
  (table) => [
    index().on(table.ownerId),
    check('saved_routes_positive_distance', sql`distance_km > 0`),
    check('saved_routes_trip_count', sql`trip_count >= 0`),
  ],
);
