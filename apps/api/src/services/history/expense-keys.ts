import type { Cursor } from '@pitsplit/shared/server';
import { and, count, desc, eq, like, sql } from 'drizzle-orm';
import { defineQuery, getOnlyRow, type Queryable } from '../../db/client';
import { EXPENSE_PARTICIPANT_IDS, expenses } from '../../db/schema';
import { defineSizedQuery } from '../queries/batch';
import { isInKeyRange, type KeyFilter } from '../trips/keys';
import { ALL_PATTERNS, matchEachPattern, toLikePattern } from '../trips/search';

const GROUP_IDS = sql`${sql.placeholder('groupIds')}::uuid[]`;
const HAS_PARTICIPANTS = sql`${EXPENSE_PARTICIPANT_IDS} @> to_jsonb(${sql.placeholder('userIds')}::uuid[])`;
const KEY_FIELDS = { instant: expenses.spentInstant, id: expenses.id };
const IS_IN_RANGE = isInKeyRange(expenses.spentInstant, expenses.id);
const NEWEST_FIRST = [desc(expenses.spentInstant), desc(expenses.id)];

/** A subquery: the newest `scanLimit` keys of the groups' expenses, whoever is on them. */
function selectNewestKeys(db: Queryable) {
  const scan = db
    .select(KEY_FIELDS)
    .from(expenses)
    .where(and(eq(expenses.groupId, sql`scanned_group_id`), IS_IN_RANGE))
    .orderBy(...NEWEST_FIRST)
    .limit(sql.placeholder('scanLimit'))
    .as('scan');
  return db
    .select({ instant: scan.instant, id: scan.id })
    .from(sql`unnest(${GROUP_IDS}) as scanned_group_id`)
    .crossJoinLateral(scan)
    .orderBy(desc(scan.instant), desc(scan.id))
    .limit(sql.placeholder('scanLimit'))
    .as('newest');
}

const scanNewestExpenses = defineQuery((db) => {
  const newest = selectNewestKeys(db);
  const isMatch = db
    .select({ isMatch: sql`${and(HAS_PARTICIPANTS, like(expenses.searchText, ALL_PATTERNS))}` })
    .from(expenses)
    .where(eq(expenses.id, newest.id));
  return db
    .select()
    .from(newest)
    .where(sql`${isMatch}`)
    .orderBy(desc(newest.instant), desc(newest.id))
    .limit(sql.placeholder('limit'))
    .prepare('scan_newest_expenses');
});

const countNewestExpenses = defineQuery((db) =>
  db.select({ rowCount: count() }).from(selectNewestKeys(db)).prepare('count_newest_expenses'),
);

const selectIndexedMatches = defineSizedQuery((db, wordCount) =>
  db
    .select(KEY_FIELDS)
    .from(expenses)
    .where(
      and(
        HAS_PARTICIPANTS,
        matchEachPattern(expenses.searchText, wordCount),
        // `is true` hides these from the indexes, so that the planner takes the search index.
        sql`(${and(eq(expenses.groupId, sql`any(${GROUP_IDS})`), IS_IN_RANGE)}) is true`,
      ),
    )
    .orderBy(...NEWEST_FIRST)
    .limit(sql.placeholder('limit'))
    .prepare(`select_indexed_expenses_${wordCount}`),
);

/**
 * The newest keys of the expenses in `groupIds` that name the users of `filter` and contain `words`.
 * Frequent matches fill a page from the newest expenses. The index costs a lookup for every match.
 */
export async function listExpenseKeys(
  db: Queryable,
  filter: KeyFilter,
  groupIds: string[],
  words: string[],
): Promise<Cursor[]> {
  if (groupIds.length === 0) return [];
  const userIds = [filter.userId, filter.otherUserId ?? filter.userId];
  const parameters = { ...filter, groupIds, userIds, patterns: words.map(toLikePattern) };

  const newestMatches = await scanNewestExpenses(db).execute(parameters);
  if (newestMatches.length === filter.limit) return newestMatches;
  const { rowCount } = getOnlyRow(await countNewestExpenses(db).execute(parameters));
  const isScanComplete = rowCount < filter.scanLimit;
  return isScanComplete
    ? newestMatches
    : selectIndexedMatches(db, words.length).execute(parameters);
}
