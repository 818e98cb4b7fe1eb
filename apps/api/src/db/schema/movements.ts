import { sql } from 'drizzle-orm';
import {
  bigint,
  check,
  foreignKey,
  index,
  pgEnum,
  pgTable,
  primaryKey,
  uuid,
} from 'drizzle-orm/pg-core';
import { cents, currencyCode, instant } from './columns';
import { expenses } from './expenses';
import { groupMembers } from './groups';
import { balances, settlements } from './ledger';
import { trips } from './trips';
import { userReference } from './users';

export const ledgerEventReason = pgEnum('ledger_event_reason', [
  'trip_created',
  'trip_edited',
  'trip_deleted',
  'settlement_recorded',
  'settlement_voided',
  'trip_declined',
  'trip_undeclined',
  'expense_created',
  'expense_edited',
  'expense_deleted',
  'expense_declined',
  'expense_undeclined',
  'guest_claimed',
]);

/** Who did what to which record. An event that changed no balance has no movements. */
export const ledgerEvents = pgTable(
  'ledger_events',
  {
    /** Assigned while the users are locked, so it orders the events of each balance exactly. */
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    actorId: userReference().notNull(),
    reason: ledgerEventReason().notNull(),
    tripId: uuid().references(() => trips.id, { onDelete: 'cascade' }),
    settlementId: uuid().references(() => settlements.id, { onDelete: 'cascade' }),
    expenseId: uuid().references(() => expenses.id, { onDelete: 'cascade' }),
    guestId: userReference(),
    createdAt: instant().notNull().defaultNow(),
  },
  (table) => [
    index()
      .on(table.tripId)
      .where(sql`trip_id is not null`),
    index()
      .on(table.settlementId)
      .where(sql`settlement_id is not null`),
    index()
      .on(table.expenseId)
      .where(sql`expense_id is not null`),
    check(
      'ledger_events_one_record',
      sql`num_nonnulls(trip_id, settlement_id, expense_id, guest_id) = 1`,
    ),
  ],
);

/** What an event added to `balances.netCents`. A balance is the sum of its movements. */
export const balanceMovements = pgTable(
  'balance_movements',
  {
    eventId: bigint({ mode: 'number' })
      .notNull()
      .references(() => ledgerEvents.id, { onDelete: 'cascade' }),
    userA: uuid().notNull(),
    userB: uuid().notNull(),
    currency: currencyCode().notNull(),
    netCents: cents().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userA, table.userB, table.currency, table.eventId] }),
    index().on(table.eventId),
    foreignKey({
      name: 'balance_movements_balance_fk',
      columns: [table.userA, table.userB, table.currency],
      foreignColumns: [balances.userA, balances.userB, balances.currency],
    }).onDelete('cascade'),
    check('balance_movements_nonzero', sql`net_cents <> 0`),
  ],
);

/** What an event added to `groupMembers.netCents`. A net is the sum of its movements. */
export const groupMovements = pgTable(
  'group_movements',
  {
    eventId: bigint({ mode: 'number' })
      .notNull()
      .references(() => ledgerEvents.id, { onDelete: 'cascade' }),
    groupId: uuid().notNull(),
    userId: uuid().notNull(),
    netCents: cents().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.groupId, table.userId, table.eventId] }),
    index().on(table.eventId),
    foreignKey({
      name: 'group_movements_member_fk',
      columns: [table.groupId, table.userId],
      foreignColumns: [groupMembers.groupId, groupMembers.userId],
    }).onDelete('cascade'),
    check('group_movements_nonzero', sql`net_cents <> 0`),
  ],
);
