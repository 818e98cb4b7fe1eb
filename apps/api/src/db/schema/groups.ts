import { FUEL_SOURCES } from '@pitsplit/shared';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { cents, currencyCode, instant, kilometres, writeSequence } from './columns';
import { userReference } from './users';

export const fuelSource = pgEnum('fuel_source', FUEL_SOURCES);

/** A group and its rows change only while all of its active members are locked. */
export const groups = pgTable(
  'groups',
  {
    id: uuid().primaryKey(),
    name: text().notNull(),
    currency: currencyCode().notNull(),
    fuelSource: fuelSource().notNull(),
    /** Null, as is `ownerId`, once no account is a member. */
    joinCode: text(),
    ownerId: userReference(),
    createHash: text(),
    createdAt: instant().notNull().defaultNow(),
    /** The last write that changed the group, a member or an entry. */
    changeSequence: writeSequence(),
    totalCents: cents().notNull().default(0),
    tripCount: integer().notNull().default(0),
    totalKm: kilometres().notNull().default(0),
  },
  (table) => [
    uniqueIndex()
      .on(table.joinCode)
      .where(sql`join_code is not null`),
    check('groups_join_code_format', sql`join_code ~ '^[A-HJ-NP-Z2-9]{8}$'`),
    check('groups_join_code_has_owner', sql`(join_code is null) = (owner_id is null)`),
    check('groups_trip_totals', sql`trip_count >= 0 and total_km >= 0`),
  ],
);

/** Active and former members. A former member's row stays, because entries still name them. */
export const groupMembers = pgTable(
  'group_members',
  {
    groupId: uuid()
      .notNull()
      .references(() => groups.id, { onDelete: 'cascade' }),
    userId: userReference().notNull(),
    /** The write by which the member last joined. Ownership passes in this order. */
    joinSequence: writeSequence(),
    isFormer: boolean().notNull().default(false),
    isArchived: boolean().notNull().default(false),
    paidCents: cents().notNull().default(0),
    shareCents: cents().notNull().default(0),
    sentCents: cents().notNull().default(0),
    receivedCents: cents().notNull().default(0),
    netCents: cents()
      .notNull()
      .generatedAlwaysAs(sql`paid_cents - share_cents + sent_cents - received_cents`),
    driverTripCount: integer().notNull().default(0),
  },
  (table) => [
    primaryKey({ columns: [table.groupId, table.userId] }),
    index().on(table.userId, table.isFormer),
    check('group_members_archived_at_zero', sql`not is_archived or net_cents = 0`),
    check(
      'group_members_counters',
      sql`sent_cents >= 0 and received_cents >= 0 and driver_trip_count >= 0`,
    ),
  ],
);
