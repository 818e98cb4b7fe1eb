import { EFFICIENCY_UNITS, FUEL_TYPES, PRICE_UNITS, type UsualTripSource } from '@pitsplit/shared';
import { sql } from 'drizzle-orm';
import {
  bigint,
  check,
  foreignKey,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { currencyCode, instant, kilometres, pathColumns, rate } from './columns';
import { stopColumns } from './stops';
import { userReference } from './users';

export const fuelType = pgEnum('fuel_type', FUEL_TYPES);
export const efficiencyUnit = pgEnum('efficiency_unit', EFFICIENCY_UNITS);
export const priceUnit = pgEnum('price_unit', PRICE_UNITS);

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
  },
  (table) => [
    index().on(table.ownerId),
    check('vehicles_positive_efficiency', sql`efficiency > 0`),
  ],
);

/** The currencies and units that a vehicle has prices in, so that a read need not scan its prices. */
export const vehiclePriceGroups = pgTable(
  'vehicle_price_groups',
  {
    vehicleId: uuid()
      .notNull()
      .references(() => vehicles.id, { onDelete: 'cascade' }),
    currency: currencyCode().notNull(),
    priceUnit: priceUnit().notNull(),
  },
  (table) => [primaryKey({ columns: [table.vehicleId, table.currency, table.priceUnit] })],
);

/** One row for each `PriceRecord`. */
export const vehiclePrices = pgTable(
  'vehicle_prices',
  {
    vehicleId: uuid().notNull(),
    currency: currencyCode().notNull(),
    priceUnit: priceUnit().notNull(),
    effectiveAt: instant().notNull(),
    typedAt: instant().notNull(),
    /** Orders the records whose times are equal. */
    sequence: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    price: rate(),
    tripId: uuid(),
  },
  (table) => [
    primaryKey({
      name: 'vehicle_prices_pk',
      columns: [
        table.vehicleId,
        table.currency,
        table.priceUnit,
        table.effectiveAt,
        table.typedAt,
        table.sequence,
      ],
    }),
    foreignKey({
      name: 'vehicle_prices_group_fk',
      columns: [table.vehicleId, table.currency, table.priceUnit],
      foreignColumns: [
        vehiclePriceGroups.vehicleId,
        vehiclePriceGroups.currency,
        vehiclePriceGroups.priceUnit,
      ],
    }).onDelete('cascade'),
    uniqueIndex().on(table.tripId),
    check('vehicle_prices_positive_price', sql`price > 0`),
    check('vehicle_prices_trip_has_price', sql`trip_id is null or price is not null`),
  ],
);

export const savedRoutes = pgTable(
  'saved_routes',
  {
    ...ownedColumns,
    name: text().notNull(),
    ...pathColumns,
    ...stopColumns,
    distanceKm: kilometres().notNull(),
    /** Active trips on this route. */
    tripCount: integer().notNull().default(0),
    /** Read through `toUsualTrip`, because a row may predate an option. */
    usualTrip: jsonb().$type<UsualTripSource>(),
  },
  (table) => [
    index().on(table.ownerId),
    check('saved_routes_positive_distance', sql`distance_km > 0`),
    check('saved_routes_trip_count', sql`trip_count >= 0`),
  ],
);
