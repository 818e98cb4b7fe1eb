import { BADGE_KEYS } from '@pitsplit/shared';
import { boolean, integer, pgEnum, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { cents, currencyCode, instant, kilometres } from './columns';
import { userReference } from './users';

/** The `period` of the rows that count every trip. Other periods are months, as YYYY-MM. */
export const ALL_TIME_PERIOD = 'all';

export const userTotals = pgTable(
  'user_totals',
  {
    userId: userReference().notNull(),
    period: text().notNull(),
    currency: currencyCode().notNull(),
    tripCount: integer().notNull(),
    driverTripCount: integer().notNull(),
    multiDriverTripCount: integer().notNull(),
    ghostRiderTripCount: integer().notNull(),
    totalKm: kilometres().notNull(),
    driverKm: kilometres().notNull(),
    electricDriverKm: kilometres().notNull(),
    spendCents: cents().notNull(),
    /** What the user would have paid alone, less `spendCents`. */
    savedCents: cents().notNull().default(0),
  },
  (table) => [primaryKey({ columns: [table.userId, table.period, table.currency] })],
);

export const categoryType = pgEnum('category_type', ['group', 'route', 'companions']);

/** Divides each month's `userTotals` by where the money went. An entry is in one category. */
export const monthCategories = pgTable(
  'month_categories',
  {
    userId: userReference().notNull(),
    month: text().notNull(),
    currency: currencyCode().notNull(),
    type: categoryType().notNull(),
    /** The group, the user's saved route, or the other participants in id order. */
    subjectIds: uuid().array().notNull(),
    tripCount: integer().notNull(),
    expenseCount: integer().notNull(),
    spendCents: cents().notNull(),
  },
  (table) => [
    primaryKey({
      name: 'month_categories_pk',
      columns: [table.userId, table.month, table.currency, table.type, table.subjectIds],
    }),
  ],
);

export const badgeKey = pgEnum('badge_key', BADGE_KEYS);

/** Driving Hero is computed on read. Its row only records that it has been celebrated. */
export const badges = pgTable(
  'badges',
  {
    userId: userReference().notNull(),
    badgeKey: badgeKey().notNull(),
    earnedAt: instant().notNull().defaultNow(),
    isCelebrated: boolean().notNull().default(false),
  },
  (table) => [primaryKey({ columns: [table.userId, table.badgeKey] })],
);
