import { normalizeSearchText } from '@pitsplit/shared';
import { compareNewestFirst, type Cursor } from '@pitsplit/shared/server';
import { and, desc, eq, isNull, like, or, sql, type Column } from 'drizzle-orm';
import { defineQuery, type Queryable } from '../../db/client';
import { savedRoutes, tripParticipants, trips } from '../../db/schema';
import { defineSizedQuery } from '../queries/batch';
import {
  HAS_NO_GROUP_FILTER,
  IS_IN_FILTERED_GROUP,
  isInKeyRange,
  isOwnRowOf,
  selectGroupKeys,
  selectOwnKeys,
  selectPairKeys,
  type KeyFilter,
} from './keys';
import { isTripOfPair } from './shared-trips';

export const ALL_PATTERNS = sql`all(${sql.placeholder('patterns')}::text[])`;

export function toLikePattern(word: string): string {
  return `%${word.replace(/[\\%_]/g, '\\$&')}%`;
}

/** The role, group and pair conditions of `KeyFilter`, for one row of `tripParticipants`. */
function matchTripFilter(db: Queryable) {
  return and(
    eq(tripParticipants.isDriver, sql`any(${sql.placeholder('isDriverValues')})`),
    or(HAS_NO_GROUP_FILTER, IS_IN_FILTERED_GROUP),
    or(
      sql`${sql.placeholder('otherUserId')}::uuid is null`,
      isTripOfPair(db, tripParticipants.tripId),
    ),
  );
}

function defineScan(name: string, selectKeys: typeof selectOwnKeys | typeof selectPairKeys) {
  return defineQuery((db) => {
    const newest = selectKeys(db, 'scanLimit').as('newest');
    const searchText = db
      .select({ searchText: tripParticipants.searchText })
      .from(tripParticipants)
      .where(isOwnRowOf(newest.id));
    return db
      .select()
      .from(newest)
      .where(sql`${searchText} like ${ALL_PATTERNS}`)
      .orderBy(desc(newest.instant), desc(newest.id))
      .limit(sql.placeholder('limit'))
      .prepare(name);
  });
}

const scanOwnTrips = defineScan('scan_own_trips', selectOwnKeys);
const scanGroupTrips = defineScan('scan_group_trips', selectGroupKeys);
const scanPairTrips = defineScan('scan_pair_trips', selectPairKeys);

/** A trigram index serves `like` but not `like all`, so each word is a condition. */
export function matchEachPattern(searchText: Column, wordCount: number) {
  return and(
    ...Array.from({ length: wordCount }, (_, index) =>
      like(searchText, sql`(${sql.placeholder('patterns')}::text[])[${index + 1}]`),
    ),
  );
}

const selectIndexedMatches = defineSizedQuery((db, wordCount) => {
  const { userId, searchText, tripInstant, tripId } = tripParticipants;
  return db
    .select({ instant: tripInstant, id: tripId })
    .from(tripParticipants)
    .where(
      and(
        sql`array[${userId}] @> array[${sql.placeholder('userId')}::uuid]`,
        matchEachPattern(searchText, wordCount),
        isInKeyRange(tripInstant, tripId),
        matchTripFilter(db),
      ),
    )
    .orderBy(desc(tripInstant), desc(tripId))
    .limit(sql.placeholder('limit'))
    .prepare(`select_indexed_matches_${wordCount}`);
});

/** Frequent words fill a page from the newest trips. The index costs a lookup for every match. */
async function searchLocations(db: Queryable, filter: KeyFilter, patterns: string[]) {
  const scanUnpairedTrips = filter.groupId ? scanGroupTrips : scanOwnTrips;
  const scanTrips = filter.otherUserId ? scanPairTrips : scanUnpairedTrips;
  const newestMatches = await scanTrips(db).execute({ ...filter, patterns });
  if (newestMatches.length === filter.limit) return newestMatches;
  return selectIndexedMatches(db, patterns.length).execute({ ...filter, patterns });
}

const selectRouteNames = defineQuery((db) =>
  db
    .select({ id: savedRoutes.id, name: savedRoutes.name })
    .from(savedRoutes)
    .where(and(eq(savedRoutes.ownerId, sql.placeholder('userId')), isNull(savedRoutes.deletedAt)))
    .prepare('select_route_names'),
);

const selectRouteMatches = defineQuery((db) => {
  const isMatch = db
    .select({
      isMatch: sql`${and(
        like(sql`${tripParticipants.searchText} || ' ' || route.name`, ALL_PATTERNS),
        matchTripFilter(db),
      )}`,
    })
    .from(tripParticipants)
    .where(isOwnRowOf(trips.id));
  const scan = db
    .select({ instant: trips.tripInstant, id: trips.id })
    .from(trips)
    .where(
      and(eq(trips.routeId, sql`route.id`), isInKeyRange(trips.tripInstant, trips.id), isMatch),
    )
    .orderBy(desc(trips.tripInstant), desc(trips.id))
    .limit(sql.placeholder('limit'))
    .as('scan');
  return db
    .select({ instant: scan.instant, id: scan.id })
    .from(
      sql`unnest(${sql.placeholder('routeIds')}::uuid[], ${sql.placeholder('routeNames')}::text[])
        as route (id, name)`,
    )
    .crossJoinLateral(scan)
    .orderBy(desc(scan.instant), desc(scan.id))
    .limit(sql.placeholder('limit'))
    .prepare('select_route_matches');
});

/** A route's name is private to its owner, who created all of its trips. */
async function searchRoutes(db: Queryable, filter: KeyFilter, words: string[]) {
  const routes = (await selectRouteNames(db).execute(filter))
    .map(({ id, name }) => ({ id, name: normalizeSearchText(name) }))
    .filter(({ name }) => words.some((word) => name.includes(word)));
  if (routes.length === 0) return [];
  return selectRouteMatches(db).execute({
    ...filter,
    patterns: words.map(toLikePattern),
    routeIds: routes.map(({ id }) => id),
    routeNames: routes.map(({ name }) => name),
  });
}

/** The keys of the trips that have each of `words` in a location, the note or their route's name. */
export async function searchTripKeys(
  db: Queryable,
  filter: KeyFilter,
  words: string[],
): Promise<Cursor[]> {
  const matches = [
    ...(await searchLocations(db, filter, words.map(toLikePattern))),
    ...(await searchRoutes(db, filter, words)),
  ];
  const distinctMatches = new Map(matches.map((key) => [key.id, key]));
  return [...distinctMatches.values()].sort(compareNewestFirst).slice(0, filter.limit);
}
