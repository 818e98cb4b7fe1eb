import { splitSearchWords } from '@pitsplit/shared';
import type { Cursor } from '@pitsplit/shared/server';
import { desc, sql } from 'drizzle-orm';
import { defineQuery, type Queryable } from '../../db/client';
import type { HistoryQuery } from '../../schemas/history';
import type { PageQuery } from '../../schemas/pagination';
import {
  selectGroupKeys,
  selectOwnKeys,
  selectPairKeys,
  toKeyFilter,
  type KeyFilter,
} from './keys';
import { searchTripKeys } from './search';
import { isTripOfPair } from './shared-trips';

const selectOwnPage = defineQuery((db) => selectOwnKeys(db, 'limit').prepare('select_own_page'));
const selectGroupPage = defineQuery((db) =>
  selectGroupKeys(db, 'limit').prepare('select_group_page'),
);
const selectPairPage = defineQuery((db) => selectPairKeys(db, 'limit').prepare('select_pair_page'));

function definePairScan(name: string, selectKeys: typeof selectGroupKeys) {
  return defineQuery((db) => {
    const newest = selectKeys(db, 'scanLimit').as('newest');
    return db
      .select()
      .from(newest)
      .where(isTripOfPair(db, newest.id))
      .orderBy(desc(newest.instant), desc(newest.id))
      .limit(sql.placeholder('limit'))
      .prepare(name);
  });
}

const scanPairPage = definePairScan('scan_pair_page', selectOwnKeys);
const scanGroupPairPage = definePairScan('scan_group_pair_page', selectGroupKeys);

/** A frequent pair fills a page from the newest trips. An infrequent one has few participant sets. */
async function listPairKeys(db: Queryable, filter: KeyFilter): Promise<Cursor[]> {
  const scanPage = filter.groupId ? scanGroupPairPage : scanPairPage;
  const newestKeys = await scanPage(db).execute(filter);
  return newestKeys.length === filter.limit ? newestKeys : selectPairPage(db).execute(filter);
}

/** The keys of up to `limit + 1` trips, newest first. The extra one signals another page. */
export function listTripKeys(
  db: Queryable,
  userId: string,
  query: HistoryQuery,
): Promise<Cursor[]> {
  const filter = toKeyFilter(userId, query, true);
  const words = splitSearchWords(query.q ?? '');
  if (words.length > 0) return searchTripKeys(db, filter, words);
  if (filter.otherUserId) return listPairKeys(db, filter);
  return (filter.groupId ? selectGroupPage : selectOwnPage)(db).execute(filter);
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
