import type { CurrencyCode } from '@pitsplit/shared';
import { sql } from 'drizzle-orm';
import {
  bigint,
  check,
  index,
  integer,
  pgTable,
  pgView,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { cents, currencyCode, instant, writeSequence } from './columns';
import { groups } from './groups';
import { pairColumns, userReference } from './users';

/** Every pair that has shared a trip or an overpayment, with the number of their active trips. */
export const pairTripCounts = pgTable(
  'pair_trip_counts',
  { ...pairColumns, tripCount: integer().notNull() },
  (table) => [
    primaryKey({ columns: [table.userA, table.userB] }),
    index().on(table.userB),
    check('pair_trip_counts_pair_order', sql`user_a < user_b`),
  ],
);

/** `netCents` is what `userB` owes `userA`. */
export const balances = pgTable(
  'balances',
  { ...pairColumns, currency: currencyCode().notNull(), netCents: cents().notNull() },
  (table) => [
    primaryKey({ columns: [table.userA, table.userB, table.currency] }),
    index().on(table.userB),
    check('balances_pair_order', sql`user_a < user_b`),
  ],
);

/** Each balance from both sides. `netCents` is what `otherUserId` owes `userId`. */
export const userBalances = pgView('user_balances', {
  userId: uuid('user_id').notNull(),
  otherUserId: uuid('other_user_id').notNull(),
  currency: text('currency').$type<CurrencyCode>().notNull(),
  netCents: bigint('net_cents', { mode: 'number' }).notNull(),
}).as(
  sql`select user_a as user_id, user_b as other_user_id, currency, net_cents from balances union all select user_b, user_a, currency, -net_cents from balances`,
);

const IS_OUTSIDE_GROUPS = sql`group_id is null`;
const IS_IN_GROUP = sql`group_id is not null`;

/** The group, or the nil uuid outside groups, so that one index and one `=` serve both. */
export const SETTLEMENT_LEDGER_ID = sql`coalesce(group_id, '00000000-0000-0000-0000-000000000000')`;

export const settlements = pgTable(
  'settlements',
  {
    id: uuid().primaryKey(),
    /** Assigned while both users are locked, so it orders a pair's settlements exactly. */
    sequence: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    /** A group's settlement moves its members' nets, and no balance. */
    groupId: uuid().references(() => groups.id),
    fromUser: userReference().notNull(),
    toUser: userReference().notNull(),
    userA: uuid()
      .notNull()
      .generatedAlwaysAs(sql`least(from_user, to_user)`),
    userB: uuid()
      .notNull()
      .generatedAlwaysAs(sql`greatest(from_user, to_user)`),
    amountCents: cents().notNull(),
    /** The part of `amountCents` that exceeded the debt when it was recorded. */
    overpaidCents: cents().notNull().default(0),
    currency: currencyCode().notNull(),
    createdBy: uuid().notNull(),
    createdAt: instant().notNull(),
    /** When the payment was made, by the phone's clock. It orders the pair's activity. */
    paidAt: instant().notNull().defaultNow(),
    voidedBy: uuid(),
    voidedAt: instant(),
    changeSequence: writeSequence(),
  },
  (table) => [
    index().on(table.userA, table.userB, table.currency, table.sequence).where(IS_OUTSIDE_GROUPS),
    index().on(table.userA, table.userB, table.paidAt, table.id).where(IS_OUTSIDE_GROUPS),
    index().on(table.userA, table.createdAt).where(IS_OUTSIDE_GROUPS),
    index().on(table.userB, table.createdAt).where(IS_OUTSIDE_GROUPS),
    index().on(table.userA, table.changeSequence).where(IS_OUTSIDE_GROUPS),
    index().on(table.userB, table.changeSequence).where(IS_OUTSIDE_GROUPS),
    index().on(table.groupId, table.userA, table.userB, table.sequence).where(IS_IN_GROUP),
    index().on(table.groupId, table.paidAt, table.id).where(IS_IN_GROUP),
    index().on(table.groupId, table.createdAt).where(IS_IN_GROUP),
    index().on(table.groupId, table.changeSequence).where(IS_IN_GROUP),
    index('settlements_user_a_history_index').on(
      table.userA,
      SETTLEMENT_LEDGER_ID,
      table.paidAt,
      table.id,
    ),
    index('settlements_user_b_history_index').on(
      table.userB,
      SETTLEMENT_LEDGER_ID,
      table.paidAt,
      table.id,
    ),
    index('settlements_pair_history_index').on(
      table.userA,
      table.userB,
      SETTLEMENT_LEDGER_ID,
      table.paidAt,
      table.id,
    ),
    check('settlements_positive_amount', sql`amount_cents > 0`),
    check('settlements_two_users', sql`from_user <> to_user`),
    check('settlements_void_complete', sql`(voided_at is null) = (voided_by is null)`),
  ],
);
