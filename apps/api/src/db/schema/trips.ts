import type { ExtraCost, ParticipantSplit } from '@pitsplit/shared';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import type { Trip } from '../../schemas/trips';
import type { VehicleSnapshot } from '../../schemas/vehicles';
import {
  cents,
  currencyCode,
  instant,
  kilometres,
  pathColumns,
  rate,
  writeSequence,
} from './columns';
import { savedRoutes, vehicles } from './garage';
import { userReference } from './users';

/** One version of a trip. It holds no display names, so renaming or erasing a user reaches it. */
export type TripVersion = Omit<Trip, 'participants' | 'changeSequence'> & {
  participants: ParticipantSplit[];
};

export const tripStatus = pgEnum('trip_status', ['active', 'deleted']);

export const trips = pgTable(
  'trips',
  {
    id: uuid().primaryKey(),
    creatorId: userReference().notNull(),
    ...pathColumns,
    oneWayKm: kilometres().notNull(),
    isReturn: boolean().notNull(),
    vehicleSnapshot: jsonb().$type<VehicleSnapshot>().notNull(),
    price: rate().notNull(),
    currency: currencyCode().notNull(),
    /** ISO 8601 with the creator's offset, which a timestamp column would drop. */
    tripAt: text().notNull(),
    tripInstant: instant().notNull(),
    vehicleId: uuid().references(() => vehicles.id, { onDelete: 'set null' }),
    routeId: uuid().references(() => savedRoutes.id, { onDelete: 'set null' }),
    payerIds: uuid().array(),
    extraCosts: jsonb().$type<ExtraCost[]>().notNull(),
    fuelCostOverrideCents: cents(),
    fuelCostCents: cents().notNull(),
    totalCost: cents().notNull(),
    status: tripStatus().notNull().default('active'),
    /** Null once the creator's account is deleted. */
    createHash: text(),
    updatedAt: instant().notNull(),
    changedAt: instant(),
  },
  (table) => [
    index()
      .on(table.vehicleId, table.tripInstant)
      .where(sql`vehicle_id is not null`),
    index()
      .on(table.routeId, table.tripInstant, table.id)
      .where(sql`route_id is not null`),
    check('trips_positive_rates', sql`one_way_km > 0 and price > 0`),
    check('trips_costs', sql`fuel_cost_cents between 0 and total_cost`),
  ],
);

const tripReference = () =>
  uuid()
    .notNull()
    .references(() => trips.id, { onDelete: 'cascade' });

/** Everyone who is or was on a trip, and so may read it. */
export const tripParticipants = pgTable(
  'trip_participants',
  {
    tripId: tripReference(),
    userId: userReference().notNull(),
    isDriver: boolean().notNull(),
    isOneWay: boolean().notNull(),
    shareCents: cents().notNull(),
    paidCents: cents().notNull(),
    /** Set when an edit removes the user: the last version that they were on. */
    removedVersion: jsonb().$type<TripVersion>(),
    /** The location labels of the version that this user sees, normalised for search. */
    searchText: text().notNull(),
    /** The time of the version that this user sees, which orders their history. */
    tripInstant: instant().notNull(),
    changeSequence: writeSequence(),
    /** When someone else last changed the trip. Always null for its creator. */
    changedAt: instant(),
    /** The trip's figures while it counts for this user, so that a maximum is one index lookup. */
    countedTotalKm: kilometres(),
    countedParticipantCount: integer(),
  },
  (table) => [
    primaryKey({ columns: [table.tripId, table.userId] }),
    index('trip_participants_page_index').on(
      table.userId,
      table.isDriver,
      table.tripInstant,
      table.tripId,
    ),
    index().on(table.userId, table.changeSequence),
    index()
      .on(table.userId, table.changedAt)
      .where(sql`changed_at is not null`),
    index().on(table.userId, table.countedTotalKm),
    index().on(table.userId, table.countedParticipantCount),
    // GIN indexes a uuid only inside an array. Each search reads the pending list, so it is small.
    index('trip_participants_search_index')
      .using('gin', sql`(array[user_id])`, table.searchText.op('gin_trgm_ops'))
      .with({ gin_pending_list_limit: 64 }),
    check('trip_participants_amounts', sql`share_cents >= 0 and paid_cents >= 0`),
    check('trip_participants_driver_both_ways', sql`not (is_driver and is_one_way)`),
  ],
);

/** Each combination of users that has been on a trip. The same people share one row. */
export const participantSets = pgTable(
  'participant_sets',
  {
    /** A hash of `userIds`. */
    id: uuid().primaryKey(),
    userIds: uuid().array().notNull(),
  },
  // Sets are searched far more often than inserted, so the index has no pending list.
  (table) => [index().using('gin', table.userIds).with({ fastupdate: false })],
);

/**
 * The index behind a pair's history: one row for each account in each participant set that a trip
 * has had. `isDriver` and `tripInstant` are those of the account's row in `tripParticipants`.
 */
export const sharedTrips = pgTable(
  'shared_trips',
  {
    tripId: tripReference(),
    userId: uuid().notNull(),
    participantSetId: uuid()
      .notNull()
      .references(() => participantSets.id),
    isDriver: boolean().notNull(),
    tripInstant: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.tripId, table.userId, table.participantSetId] }),
    index('shared_trips_page_index').on(
      table.participantSetId,
      table.userId,
      table.isDriver,
      table.tripInstant,
      table.tripId,
    ),
  ],
);

export const tripRevisions = pgTable(
  'trip_revisions',
  {
    tripId: tripReference(),
    sequence: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    before: jsonb().$type<TripVersion>().notNull(),
    after: jsonb().$type<TripVersion>().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.tripId, table.sequence] })],
);
