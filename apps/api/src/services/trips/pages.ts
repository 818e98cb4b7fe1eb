import { splitSearchWords } from '@pitsplit/shared';
import type { Cursor } from '@pitsplit/shared/server';
import { desc, sql } from 'drizzle-orm';
import { defineQuery, type Queryable } from '../../db/client';
import type { PageQuery } from '../../schemas/pagination';
import type { TripQuery } from '../../schemas/trips';
import { selectOwnKeys, selectPairKeys, toKeyFilter, type KeyFilter } from './keys';
import { searchTripKeys } from './search';
import { isTripOfPair } from './shared-trips';

const selectOwnPage = defineQuery((db) => selectOwnKeys(db, 'limit').prepare('select_own_page'));
const selectPairPage = defineQuery((db) => selectPairKeys(db, 'limit').prepare('select_pair_page'));

const scanPairPage = defineQuery((db) => {
  const newest = selectOwnKeys(db, 'scanLimit').as('newest');
  return db
    .select()
    .from(newest)
    .where(isTripOfPair(db, newest.id))
    .orderBy(desc(newest.instant), desc(newest.id))
    .limit(sql.placeholder('limit'))
    .prepare('scan_pair_page');
});

/** A frequent pair fills a page from the newest trips. An infrequent one has few participant sets. */
async function listPairKeys(db: Queryable, filter: KeyFilter): Promise<Cursor[]> {
  const newestKeys = await scanPairPage(db).execute(filter);
  return newestKeys.length === filter.limit ? newestKeys : selectPairPage(db).execute(filter);
}

/** The keys of up to `limit + 1` trips, newest first. The extra one signals another page. */
export function listTripKeys(db: Queryable, userId: string, query: TripQuery): Promise<Cursor[]> {
  const filter = toKeyFilter(userId, query, true);
  const words = splitSearchWords(query.q ?? '');
  if (words.length > 0) return searchTripKeys(db, filter, words);
  return filter.otherUserId ? listPairKeys(db, filter) : selectOwnPage(db).execute(filter);
}

/** Like `listTripKeys`, for the trips that count towards the pair's balance: none of a group. */
export function listPairTripKeys(
  db: Queryable,
  userId: string,
  otherUserId: string,
  query: PageQuery,
): Promise<Cursor[]> {
  return listPairKeys(db, toKeyFilter(userId, { ...query, userId: otherUserId }, false));
}
