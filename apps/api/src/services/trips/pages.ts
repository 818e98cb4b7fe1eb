import { normalizeSearchText } from '@pitsplit/shared';
import type { Queryable } from '../../db/client';
import type { TripQuery } from '../../schemas/trips';
import { createCursorAfter } from '../pagination';
import { defineTripQuery, type VisibleTrip } from './select';

/** A search reads this many pages of the newest trips before it turns to the trigram index. */
const SEARCH_SCAN_PAGE_COUNT = 10;

type PageValues = [
  userId: string,
  otherUserId: string,
  isDriverValues: boolean[],
  beforeInstant: Date,
  beforeId: string,
  from: Date | '-infinity',
  limit: number,
];
type SearchValues = [...PageValues, likePattern: string];

const IS_IN_RANGE = '(h.trip_instant, h.trip_id) < ($4, $5) and h.trip_instant >= $6';

/** The index is ordered within one role, so each role is scanned by itself and the scans are merged. */
function buildPageQuery(limit: string): string {
  return `select page.* from unnest($3::boolean[]) as role (is_driver)
    cross join lateral (
      select h.trip_instant as instant, h.trip_id as id from trip_history h
      where h.user_id = $1 and h.other_user_id = $2 and h.is_driver = role.is_driver
        and ${IS_IN_RANGE}
      order by h.trip_instant desc, h.trip_id desc limit ${limit}
    ) page
    order by instant desc, id desc limit ${limit}`;
}

const selectTripPage = defineTripQuery<PageValues>('select_trip_page', buildPageQuery('$7'));

const searchNewestTrips = defineTripQuery<SearchValues>(
  'search_newest_trips',
  `select * from (${buildPageQuery(`$7::integer * ${SEARCH_SCAN_PAGE_COUNT}`)}) newest
   where (
     select search_text like $8 from trip_participants where trip_id = newest.id and user_id = $1)
   order by instant desc, id desc limit $7`,
);

// OFFSET 0 keeps the user out of the inner scan, where the planner could read all of their trips.
const searchAllTrips = defineTripQuery<SearchValues>(
  'search_all_trips',
  `select h.trip_instant as instant, h.trip_id as id from trip_participants p
   cross join lateral (select * from trip_history where trip_id = p.trip_id offset 0) h
   where array[p.user_id] @> array[$1::uuid] and p.search_text like $8
     and h.user_id = $1 and h.other_user_id = $2 and h.is_driver = any($3)
     and ${IS_IN_RANGE}
   order by instant desc, id desc limit $7`,
);

function toLikePattern(searchText: string): string {
  return `%${searchText.replace(/[\\%_]/g, '\\$&')}%`;
}

/** Up to `limit + 1` trips, newest first. The extra one signals another page. */
export async function loadTripPage(
  db: Queryable,
  userId: string,
  query: TripQuery,
): Promise<VisibleTrip[]> {
  const before = query.cursor ?? createCursorAfter(query.to);
  const pageValues: PageValues = [
    userId,
    query.userId ?? userId,
    query.role ? [query.role === 'driver'] : [true, false],
    before.instant,
    before.id,
    query.from ? new Date(query.from) : '-infinity',
    query.limit + 1,
  ];
  const searchText = normalizeSearchText(query.q ?? '');
  if (searchText === '') return selectTripPage(db, userId, pageValues);

  // Frequent text fills a page from the newest trips. The index costs a lookup for every match.
  const searchValues: SearchValues = [...pageValues, toLikePattern(searchText)];
  const newestMatches = await searchNewestTrips(db, userId, searchValues);
  return newestMatches.length > query.limit
    ? newestMatches
    : searchAllTrips(db, userId, searchValues);
}
