import { splitSearchWords } from '@pitsplit/shared';
import type { Cursor } from '@pitsplit/shared/server';
import { defineQuery, type Queryable } from '../../db/client';
import type { TripQuery } from '../../schemas/trips';
import { selectOwnKeys, selectPairKeys, toKeyFilter } from './keys';
import { searchTripKeys } from './search';
import { loadVisibleTrips, type VisibleTrip } from './select';

const selectOwnPage = defineQuery((db) => selectOwnKeys(db, 'limit').prepare('select_own_page'));
const selectPairPage = defineQuery((db) => selectPairKeys(db, 'limit').prepare('select_pair_page'));

/** The keys of up to `limit + 1` trips, newest first. The extra one signals another page. */
export function listTripKeys(db: Queryable, userId: string, query: TripQuery): Promise<Cursor[]> {
  const filter = toKeyFilter(userId, query);
  const words = splitSearchWords(query.q ?? '');
  if (words.length > 0) return searchTripKeys(db, filter, words);
  const selectPage = filter.otherUserId ? selectPairPage : selectOwnPage;
  return selectPage(db).execute(filter);
}

/** The trips of `listTripKeys`. */
export async function loadTripPage(
  db: Queryable,
  userId: string,
  query: TripQuery,
): Promise<VisibleTrip[]> {
  const keys = await listTripKeys(db, userId, query);
  return loadVisibleTrips(
    db,
    userId,
    keys.map(({ id }) => id),
  );
}
