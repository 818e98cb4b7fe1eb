import { and, gt, sql, eq, type Column, type SQL } from 'drizzle-orm';
import { unionAll, type PgColumn } from 'drizzle-orm/pg-core';
import {
  defineQuery,
  runInTransaction,
  type Database,
  type Queryable,
  type Transaction,
} from '../../db/client';
import { expenses, settlements, tripParticipants, trips } from '../../db/schema';
import type { Ledger, LedgerQuery, LedgerRecords } from '../../schemas/ledger';
import { matchMemberGroups } from '../groups/access';
import { ENTRY_TABLES } from '../groups/entries';
import { listClaims } from './claimed-guests';
import { loadRecords, type RecordKey } from './records';
import { matchVisibleSettlements } from './settlements';
import { loadSummary, type LedgerSummary } from './summary';

/** With more changed records than this, the app reloads its lists instead. */
const MAX_CHANGE_COUNT = 100;

const NO_RECORDS: LedgerRecords = { trips: [], expenses: [], settlements: [] };

const USER_ID = sql.placeholder('userId');

function selectChangedKeysOf(
  db: Queryable,
  type: RecordKey['type'],
  { id, changeSequence }: { id: PgColumn; changeSequence: Column },
  isVisible: SQL | undefined,
) {
  return db
    .select({ type: sql<RecordKey['type']>`${type}::text`, id: sql<string>`${id}` })
    .from(id.table)
    .where(and(isVisible, gt(changeSequence, sql.placeholder('since'))))
    .orderBy(sql`${changeSequence}`)
    .limit(MAX_CHANGE_COUNT + 1);
}

/** A group's trip that the user is on is listed twice. */
const selectChangedKeys = defineQuery((db) => {
  const { tripId, userId, changeSequence } = tripParticipants;
  return unionAll(
    selectChangedKeysOf(db, 'trip', { id: tripId, changeSequence }, eq(userId, USER_ID)),
    selectChangedKeysOf(db, 'trip', trips, matchMemberGroups(trips.groupId, USER_ID)),
    selectChangedKeysOf(db, 'expense', expenses, matchMemberGroups(expenses.groupId, USER_ID)),
    selectChangedKeysOf(db, 'settlement', settlements, matchVisibleSettlements(db, USER_ID)),
  ).prepare('select_changed_keys');
});

/** Null when the changes after `since` cannot bring a client's cached lists up to date. */
async function loadChanges(
  tx: Transaction,
  userId: string,
  since: number | undefined,
  { changeSequence, historyResetSequence }: LedgerSummary,
): Promise<LedgerRecords | null> {
  if (since === undefined || since > changeSequence || since < historyResetSequence) return null;
  if (since === changeSequence) return NO_RECORDS;

  const keys = await selectChangedKeys(tx).execute({ userId, since });
  const changeCount = new Set(keys.map(({ type, id }) => type + id)).size;
  return changeCount > MAX_CHANGE_COUNT ? null : loadRecords(tx, userId, keys);
}

/** The balances, and the records that they include, from one snapshot. */
export async function getLedger(
  db: Database,
  userId: string,
  { writeIds = [], recordIds = [], guestIds = [], since }: LedgerQuery,
): Promise<Ledger> {
  if (since === undefined && recordIds.length === 0 && guestIds.length === 0) {
    const summary = await loadSummary(db, userId, writeIds);
    return { ...summary, changes: null, records: NO_RECORDS, claims: [] };
  }
  const recordKeys = ENTRY_TABLES.flatMap(({ type }) => recordIds.map((id) => ({ type, id })));
  return runInTransaction(
    db,
    async (tx) => {
      const summary = await loadSummary(tx, userId, writeIds);
      return {
        ...summary,
        changes: await loadChanges(tx, userId, since, summary),
        records: await loadRecords(tx, userId, recordKeys),
        claims: await listClaims(tx, userId, guestIds),
      };
    },
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
}
