import { DISTANCE_DECIMALS, roundToDecimals, sumNumbers } from '@pitsplit/shared';
import { and, between, desc, eq, ne, or, sql } from 'drizzle-orm';
import { defineQuery, getOnlyRow, type Queryable } from '../../db/client';
import { groups, monthCategories, savedRoutes, users, userTotals } from '../../db/schema';
import type { KnownUser } from '../../schemas/common';
import type { Month, MonthCategory } from '../../schemas/statistics';
import { matchMemberGroups } from '../groups/access';
import { nestRows } from '../queries/nested';
import { selectKnownUsers } from '../users';

/** The newest months of a list include their categories, so that they open offline. */
const DETAILED_MONTH_COUNT = 3;
const MAX_CATEGORY_COUNT = 8;

/** These bounds exclude `ALL_TIME_PERIOD`, because a letter sorts after a digit. */
const ALL_MONTHS = { firstMonth: '0000-01', lastMonth: '9999-12' };

const USER_ID = sql`${sql.placeholder('userId')}::uuid`;

const IS_LISTED_TOTAL = and(
  eq(userTotals.userId, USER_ID),
  between(userTotals.period, sql.placeholder('firstMonth'), sql.placeholder('lastMonth')),
  or(ne(userTotals.tripCount, 0), ne(userTotals.spendCents, 0)),
);

function selectTotals(db: Queryable) {
  const { period, currency, tripCount, driverTripCount, totalKm, spendCents, savedCents } =
    userTotals;
  const fields = { period, currency, tripCount, driverTripCount, totalKm, spendCents, savedCents };
  return nestRows(fields, (selection) =>
    db.select(selection).from(userTotals).where(IS_LISTED_TOTAL).orderBy(desc(period), currency),
  );
}

function selectCategories(db: Queryable) {
  const { month, currency, type, subjectIds, tripCount, expenseCount, spendCents } =
    monthCategories;
  const detailedMonths = db
    .selectDistinct({ period: userTotals.period })
    .from(userTotals)
    .where(IS_LISTED_TOTAL)
    .orderBy(desc(userTotals.period))
    .limit(DETAILED_MONTH_COUNT);
  const subjectId = sql`${subjectIds}[1]`;
  const groupName = db
    .select({ name: groups.name })
    .from(groups)
    .where(and(eq(groups.id, subjectId), matchMemberGroups(groups.id, USER_ID)));
  const routeName = db
    .select({ name: savedRoutes.name })
    .from(savedRoutes)
    .where(and(eq(savedRoutes.id, subjectId), eq(savedRoutes.ownerId, USER_ID)));
  const order = [desc(spendCents), desc(tripCount), type, subjectIds];
  const rank = sql`row_number() over (partition by ${month}, ${currency} order by ${sql.join(order, sql`, `)})`;
  const fields = {
    month,
    currency,
    type,
    id: sql<string | null>`case when ${type} <> 'companions' then ${subjectId} end`,
    name: sql<string | null>`case ${type} when 'group' then ${groupName}
      when 'route' then ${routeName} end`,
    // The lookups are most of the statement's cost, and `limitCategories` discards later names.
    companions: sql<
      KnownUser[]
    >`case when ${type} = 'companions' and ${rank} <= ${MAX_CATEGORY_COUNT}
      then ${selectKnownUsers(db, sql`${subjectIds}`)} else '[]' end`,
    tripCount,
    expenseCount,
    shareCents: spendCents,
  };
  return nestRows(fields, (selection) =>
    db
      .select(selection)
      .from(monthCategories)
      .where(
        and(
          eq(monthCategories.userId, USER_ID),
          eq(month, sql`any(array${detailedMonths})`),
          or(ne(tripCount, 0), ne(spendCents, 0)),
        ),
      )
      .orderBy(month, currency, ...order),
  );
}

// One statement, so that a month's categories add up to its totals.
const selectMonthRows = defineQuery((db) =>
  db
    .select({ totals: selectTotals(db), categories: selectCategories(db) })
    .from(users)
    .where(eq(users.id, USER_ID))
    .prepare('select_month_rows'),
);

function sumField<Field extends string>(rows: Record<Field, number>[], field: Field): number {
  return sumNumbers(rows.map((row) => row[field]));
}

/** Replaces the smallest of `categories`, which are in descending order, with their sum. */
function limitCategories(categories: MonthCategory[]): MonthCategory[] {
  if (categories.length <= MAX_CATEGORY_COUNT) return categories;
  const smallest = categories.slice(MAX_CATEGORY_COUNT - 1);
  const other: MonthCategory = {
    type: 'other',
    id: null,
    name: null,
    companions: [],
    tripCount: sumField(smallest, 'tripCount'),
    expenseCount: sumField(smallest, 'expenseCount'),
    shareCents: sumField(smallest, 'shareCents'),
  };
  return [...categories.slice(0, MAX_CATEGORY_COUNT - 1), other];
}

/** The months in which the user has a trip or a share, newest first, or `onlyMonth` among them. */
export async function listMonths(
  db: Queryable,
  userId: string,
  onlyMonth?: string,
): Promise<Month[]> {
  const range = onlyMonth ? { firstMonth: onlyMonth, lastMonth: onlyMonth } : ALL_MONTHS;
  const { totals, categories } = getOnlyRow(
    await selectMonthRows(db).execute({ userId, ...range }),
  );
  const listCategories = (month: string, currency: string) =>
    limitCategories(categories.filter((row) => row.month === month && row.currency === currency));

  const rowsByMonth = new Map<string, typeof totals>();
  for (const row of totals)
    rowsByMonth.set(row.period, [...(rowsByMonth.get(row.period) ?? []), row]);

  return [...rowsByMonth].map(([month, rows], index) => ({
    month,
    tripCount: sumField(rows, 'tripCount'),
    driverTripCount: sumField(rows, 'driverTripCount'),
    totalKm: roundToDecimals(sumField(rows, 'totalKm'), DISTANCE_DECIMALS),
    amounts: rows.map(({ currency, spendCents, savedCents }) => ({
      currency,
      shareCents: spendCents,
      savedCents,
      categories: index < DETAILED_MONTH_COUNT ? listCategories(month, currency) : null,
    })),
  }));
}
