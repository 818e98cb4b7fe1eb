import {
  EXPENSE_KINDS,
  SPLIT_MODES,
  type ExpenseShare,
  type ExpenseVersion,
} from '@pitsplit/shared';
import { sql } from 'drizzle-orm';
import {
  bigint,
  check,
  index,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { cents, currencyCode, instant, writeSequence } from './columns';
import { groups } from './groups';
import { userReference } from './users';

export const expenseKind = pgEnum('expense_kind', EXPENSE_KINDS);
export const splitMode = pgEnum('split_mode', SPLIT_MODES);
export const expenseStatus = pgEnum('expense_status', ['active', 'deleted']);

/** The payer and the users with a share, as a JSON array. A query must match the indexed expression. */
export const EXPENSE_PARTICIPANT_IDS = sql`(jsonb_path_query_array(shares, '$[*].userId') || ('"' || payer_id::text || '"')::jsonb)`;

export const expenses = pgTable(
  'expenses',
  {
    id: uuid().primaryKey(),
    groupId: uuid()
      .notNull()
      .references(() => groups.id, { onDelete: 'cascade' }),
    creatorId: userReference().notNull(),
    kind: expenseKind().notNull(),
    title: text().notNull(),
    searchText: text().notNull(),
    amountCents: cents().notNull(),
    currency: currencyCode().notNull(),
    convertedTotalCents: cents(),
    payerId: userReference().notNull(),
    /** Every member reads the whole expense, so no query needs a row for each share. */
    shares: jsonb().$type<ExpenseShare[]>().notNull(),
    splitMode: splitMode().notNull(),
    tripIds: uuid().array().notNull(),
    /** ISO 8601 with the creator's offset, which a timestamp column would drop. */
    spentAt: text().notNull(),
    spentInstant: instant().notNull(),
    declinedUserIds: uuid().array().notNull(),
    status: expenseStatus().notNull(),
    /** Null once the creator's account is deleted. */
    createHash: text(),
    updatedAt: instant().notNull(),
    changedAt: instant(),
    changeSequence: writeSequence(),
  },
  (table) => [
    index().on(table.groupId, table.spentInstant, table.id),
    index().on(table.groupId, table.changeSequence),
    index().on(table.creatorId),
    index('expenses_rate_index')
      .on(table.groupId, table.currency, table.spentInstant)
      .where(sql`converted_total_cents is not null and status = 'active'`),
    index('expenses_search_index')
      .using('gin', EXPENSE_PARTICIPANT_IDS, table.searchText.op('gin_trgm_ops'))
      .with({ gin_pending_list_limit: 64 }),
    check('expenses_nonzero_amount', sql`amount_cents <> 0`),
    check('expenses_converted_sign', sql`sign(converted_total_cents) = sign(amount_cents)`),
    check('expenses_have_shares', sql`jsonb_array_length(shares) > 0`),
  ],
);

export const expenseRevisions = pgTable(
  'expense_revisions',
  {
    expenseId: uuid()
      .notNull()
      .references(() => expenses.id, { onDelete: 'cascade' }),
    sequence: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    before: jsonb().$type<ExpenseVersion>().notNull(),
    after: jsonb().$type<ExpenseVersion>().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.expenseId, table.sequence] })],
);
