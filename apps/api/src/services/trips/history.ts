import { normalizeSearchText, takePage, TRIP_CHANGE_COUNT, type Cursor } from '@pitsplit/shared';
import { and, desc, eq, isNotNull, sql } from 'drizzle-orm';
import { defineQuery, defineStatement, type Database, type Queryable } from '../../db/client';
import { tripParticipants } from '../../db/schema';
import type { Trip, TripPage, TripQuery } from '../../schemas/trips';
import { createCursorAfter } from '../pagination';
import { getTrips } from './read';

// The index is ordered within one role, so each role is scanned by itself and the scans are merged.
const selectTripKeys = defineStatement<
  [
    userId: string,
    otherUserId: string,
    isDriverValues: boolean[],
    beforeInstant: Date,
    beforeId: string,
    from: Date | '-infinity',
    searchText: string,
    limit: number,
  ],
  Cursor
>(
  'select_trip_keys',
  `select page.* from unnest($3::boolean[]) as role (is_driver)
   cross join lateral (
     select h.trip_instant as instant, h.trip_id as id from trip_history h
     where h.user_id = $1 and h.other_user_id = $2 and h.is_driver = role.is_driver
       and (h.trip_instant, h.trip_id) < ($4, $5) and h.trip_instant >= $6
       and ($7 = '' or (
         select strpos(p.search_text, $7) > 0 from trip_participants p
         where p.trip_id = h.trip_id and p.user_id = $1))
     order by h.trip_instant desc, h.trip_id desc limit $8
   ) page
   order by instant desc, id desc limit $8`,
);

/** The sort keys of up to `limit + 1` trips, newest first. The extra one signals another page. */
export function listTripKeys(db: Queryable, userId: string, query: TripQuery): Promise<Cursor[]> {
  const before = query.cursor ?? createCursorAfter(query.to);
  return selectTripKeys(
    db,
    userId,
    query.userId ?? userId,
    query.role ? [query.role === 'driver'] : [true, false],
    before.instant,
    before.id,
    query.from ? new Date(query.from) : '-infinity',
    normalizeSearchText(query.q ?? ''),
    query.limit + 1,
  );
}

export async function listTrips(db: Database, userId: string, query: TripQuery): Promise<TripPage> {
  const { keys, nextCursor } = takePage(await listTripKeys(db, userId, query), query.limit);
  const tripIds = keys.map(({ id }) => id);
  return { trips: await getTrips(db, userId, tripIds), nextCursor };
}

const selectChangedTripIds = defineQuery((db) =>
  db
    .select({ id: tripParticipants.tripId })
    .from(tripParticipants)
    .where(
      and(
        eq(tripParticipants.userId, sql.placeholder('userId')),
        isNotNull(tripParticipants.changedAt),
      ),
    )
    .orderBy(desc(tripParticipants.changedAt))
    .limit(TRIP_CHANGE_COUNT)
    .prepare('select_changed_trip_ids'),
);

export async function listTripChanges(db: Database, userId: string): Promise<Trip[]> {
  const rows = await selectChangedTripIds(db).execute({ userId });
  const tripIds = rows.map(({ id }) => id);
  return getTrips(db, userId, tripIds);
}
