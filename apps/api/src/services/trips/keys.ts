import { and, desc, eq, or, sql, type Column, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../db/client';
import { participantSets, sharedTrips, tripParticipants } from '../../db/schema';
import type { HistoryQuery } from '../../schemas/history';
import { createCursorAfter } from '../pagination';
import { IS_SET_OF_PAIR } from './shared-trips';

// The queries that list the sort keys of a user's trips. `KeyFilter` fills their placeholders.

/** A filter tests this many pages of the newest trips before it uses an index of its own. */
const SCAN_PAGE_COUNT = 10;

export type KeyFilter = ReturnType<typeof toKeyFilter>;

/** `limit` is one above the page size. The extra key signals another page. */
export function toKeyFilter(userId: string, query: HistoryQuery, includesGroups: boolean) {
  const before = query.cursor ?? createCursorAfter(query.to);
  return {
    userId,
    otherUserId: query.userId ?? null,
    groupId: query.groupId ?? null,
    includesGroups,
    isDriverValues: query.role ? [query.role === 'driver'] : [true, false],
    beforeInstant: before.instant,
    beforeId: before.id,
    fromInstant: query.from ? new Date(query.from) : '-infinity',
    limit: query.limit + 1,
    scanLimit: (query.limit + 1) * SCAN_PAGE_COUNT,
  };
}

export function isInKeyRange(instant: Column, id: Column) {
  return and(
    sql`(${instant}, ${id}) < (${sql.placeholder('beforeInstant')}, ${sql.placeholder('beforeId')})`,
    sql`${instant} >= ${sql.placeholder('fromInstant')}`,
  );
}

export function isOwnRowOf(tripId: Column) {
  return and(
    eq(tripParticipants.tripId, tripId),
    eq(tripParticipants.userId, sql.placeholder('userId')),
  );
}

export const HAS_NO_GROUP_FILTER = sql`${sql.placeholder('groupId')}::uuid is null`;
export const IS_IN_FILTERED_GROUP = eq(tripParticipants.groupId, sql.placeholder('groupId'));

/** The page indexes are ordered within one role, so each role is scanned by itself. */
const ROLES = sql`unnest(${sql.placeholder('isDriverValues')}::boolean[]) as role (is_driver)`;

/** A lateral subquery: the user's newest keys in `table` for one row of ROLES. */
function scanPageIndex(
  db: Queryable,
  table: typeof tripParticipants | typeof sharedTrips,
  limitName: string,
  condition?: SQL,
) {
  const { userId, isDriver, tripInstant, tripId } = table;
  return db
    .select({ instant: tripInstant, id: tripId })
    .from(table)
    .where(
      and(
        condition,
        eq(userId, sql.placeholder('userId')),
        eq(isDriver, sql`role.is_driver`),
        isInKeyRange(tripInstant, tripId),
      ),
    )
    .orderBy(desc(tripInstant), desc(tripId))
    .limit(sql.placeholder(limitName))
    .as('scan');
}

/** The newest keys of the user's trips. `limitName` is the placeholder of their number. */
export function selectOwnKeys(db: Queryable, limitName: string, condition?: SQL) {
  const scan = scanPageIndex(db, tripParticipants, limitName, condition);
  return db
    .select({ instant: scan.instant, id: scan.id })
    .from(ROLES)
    .crossJoinLateral(scan)
    .orderBy(desc(scan.instant), desc(scan.id))
    .limit(sql.placeholder(limitName));
}

/** The newest keys of the user's trips in the group `groupId`. */
export function selectGroupKeys(db: Queryable, limitName: string) {
  return selectOwnKeys(db, limitName, IS_IN_FILTERED_GROUP);
}

/**
 * The newest keys of the user's trips with `otherUserId`. It scans each participant set of the pair
 * for one page, so its cost follows the number of those sets and not of either user's trips.
 */
export function selectPairKeys(db: Queryable, limitName: string) {
  const isInSet = eq(sharedTrips.participantSetId, participantSets.id);
  const isInGroup = db
    .select({ isInGroup: sql`${IS_IN_FILTERED_GROUP}` })
    .from(tripParticipants)
    .where(isOwnRowOf(sharedTrips.tripId));
  const condition = and(isInSet, or(HAS_NO_GROUP_FILTER, isInGroup));
  const scan = scanPageIndex(db, sharedTrips, limitName, condition);
  return db
    .selectDistinct({ instant: scan.instant, id: scan.id })
    .from(participantSets)
    .crossJoin(ROLES)
    .crossJoinLateral(scan)
    .where(and(IS_SET_OF_PAIR, or(HAS_NO_GROUP_FILTER, participantSets.isInGroup)))
    .orderBy(desc(scan.instant), desc(scan.id))
    .limit(sql.placeholder(limitName));
}
