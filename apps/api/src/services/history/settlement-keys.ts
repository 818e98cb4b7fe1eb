import type { Cursor } from '@pitsplit/shared/server';
import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/pg-core';
import { defineQuery, type Queryable } from '../../db/client';
import { SETTLEMENT_LEDGER_ID, settlements } from '../../db/schema';
import { NIL_UUID } from '../pagination';
import { matchPair } from '../pairs';
import { isInKeyRange, type KeyFilter } from '../trips/keys';

const USER_ID = sql.placeholder('userId');

/** One index scan for each of the placeholder `ledgerIds`. */
function selectNewestKeys(db: Queryable, partyCondition: SQL | undefined) {
  const { paidAt, id } = settlements;
  const scan = db
    .select({ instant: paidAt, id })
    .from(settlements)
    .where(and(partyCondition, eq(SETTLEMENT_LEDGER_ID, sql`ledger_id`), isInKeyRange(paidAt, id)))
    .orderBy(desc(paidAt), desc(id))
    .limit(sql.placeholder('limit'))
    .as('scan');
  return db
    .select({ instant: scan.instant, id: scan.id })
    .from(sql`unnest(${sql.placeholder('ledgerIds')}::uuid[]) as ledger_id`)
    .crossJoinLateral(scan)
    .orderBy(desc(scan.instant), desc(scan.id))
    .limit(sql.placeholder('limit'));
}

const selectOwnKeys = defineQuery((db) =>
  unionAll(
    selectNewestKeys(db, eq(settlements.userA, USER_ID)),
    selectNewestKeys(db, eq(settlements.userB, USER_ID)),
  ).prepare('select_own_settlement_keys'),
);

const selectPairKeys = defineQuery((db) =>
  selectNewestKeys(db, matchPair(settlements, USER_ID, sql.placeholder('otherUserId'))).prepare(
    'select_pair_settlement_keys',
  ),
);

/** The newest keys, unsorted, in `groupIds` and, unless `filter` has a group, outside groups. */
export function listSettlementKeys(
  db: Queryable,
  filter: KeyFilter,
  groupIds: string[],
): Promise<Cursor[]> {
  const ledgerIds = filter.groupId ? groupIds : [NIL_UUID, ...groupIds];
  const selectKeys = filter.otherUserId ? selectPairKeys : selectOwnKeys;
  return selectKeys(db).execute({ ...filter, ledgerIds });
}
