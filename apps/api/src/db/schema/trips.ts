import type { Debt, ExtraCost } from '@pitsplit/shared';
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
import { groups } from './groups';
import { stopColumns } from './stops';
import { tripVersion, type TripVersion } from './trip-version';
import { userReference } from './users';

export type { TripVersion };

export const tripStatus = pgEnum('trip_status', ['active', 'deleted']);

const IS_IN_GROUP = sql`group_id is not null`;

export const trips = pgTable(
  'trips',
  {
    id: uuid().primaryKey(),
    creatorId: userReference().notNull(),
    groupId: uuid().references(() => groups.id, { onDelete: 'cascade' }),
    ...pathColumns,
    ...stopColumns,
    note: text(),
    oneWayKm: kilometres().notNull(),
    isReturn: boolean().notNull(),
    vehicleSnapshot: jsonb().$type<VehicleSnapshot>().notNull(),
    /** Null for the creator's own vehicle. It is only a label, so it has no foreign key. */
    vehicleOwnerId: uuid(),
    price: rate(),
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
    convertedTotalCents: cents(),
    declinedUserIds: uuid().array().notNull().default([]),
    debts: jsonb().$type<Debt[]>(),
    status: tripStatus().notNull().default('active'),
    /** Null once the creator's account is deleted. */
    createHash: text(),
    updatedAt: instant().notNull(),
    changedAt: instant(),
    changeSequence: writeSequence(),
  },
  (table) => [
    index()
      .on(table.vehicleId, table.tripInstant)
      .where(sql`vehicle_id is not null`),
    index()
      .on(table.routeId, table.tripInstant, table.id)
      .where(sql`route_id is not null`),
    index().on(table.groupId, table.tripInstant, table.id).where(IS_IN_GROUP),
    index().on(table.groupId, table.changeSequence).where(IS_IN_GROUP),
    index()
      .on(table.groupId, table.currency, table.tripInstant)
      .where(sql`converted_total_cents is not null and status = 'active'`),
    // Outside a group the creator is a participant, and is found through that row.
    index().on(table.creatorId).where(IS_IN_GROUP),
    index()
      .on(table.vehicleOwnerId)
      .where(sql`vehicle_owner_id is not null`),
    check(
      'trips_fuel_priced',
      sql`price is not null or fuel_cost_override_cents is not null or group_id is not null`,
    ),
    check(
      'trips_conversion',
      sql`converted_total_cents is null or (converted_total_cents >= 0 and group_id is not null)`,
    ),
    check('trips_creator_not_declined', sql`creator_id <> all(declined_user_ids)`),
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
    riddenKm: kilometres(),
    shareCount: integer().notNull().default(1),
    /** Nominal amounts, before any decline. */
    shareCents: cents().notNull(),
    paidCents: cents().notNull(),
    convertedShareCents: cents(),
    convertedPaidCents: cents(),
    /** The group of the version that this user is or was on. */
    groupId: uuid(),
    /** Set when an edit removes the user: the last version that they were on. */
    removedVersion: tripVersion(),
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
    index('trip_participants_group_page_index')
      .on(table.groupId, table.userId, table.isDriver, table.tripInstant, table.tripId)
      .where(IS_IN_GROUP),
    index().on(table.userId, table.changeSequence),
    index()
      .on(table.userId, table.changedAt)
      .where(sql`changed_at is not null`),
    index().on(table.userId, table.countedTotalKm),
    index().on(table.userId, table.countedParticipantCount),
    index('trip_participants_group_driver_index')
      .on(table.groupId, table.userId, table.tripInstant)
      .where(sql`group_id is not null and is_driver and counted_total_km is not null`),
    // GIN indexes a uuid only inside an array. Each search reads the pending list, so it is small.
    index('trip_participants_search_index')
      .using('gin', sql`(array[user_id])`, table.searchText.op('gin_trgm_ops'))
      .with({ gin_pending_list_limit: 64 }),
    check('trip_participants_amounts', sql`share_cents >= 0 and paid_cents >= 0`),
    check('trip_participants_weight', sql`ridden_km > 0 and share_count >= 0`),
    check('trip_participants_driver_both_ways', sql`not (is_driver and is_one_way)`),
  ],
);

/** Each combination of users that has been on a trip: one row in groups, and one outside them. */
export const participantSets = pgTable(
  'participant_sets',
  {
    /** A hash of the other columns. */
    id: uuid().primaryKey(),
    userIds: uuid().array().notNull(),
    isInGroup: boolean().notNull().default(false),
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
    before: tripVersion().notNull(),
    after: tripVersion().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.tripId, table.sequence] })],
);
