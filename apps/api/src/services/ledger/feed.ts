import { gt, sql } from 'drizzle-orm';
import { unionAll, type PgColumn } from 'drizzle-orm/pg-core';
import { defineQuery, runInTransaction, type Database, type Transaction } from '../../db/client';
import { expenses, settlements, tripParticipants, trips } from '../../db/schema';
import type { Ledger, LedgerQuery, LedgerRecords } from '../../schemas/ledger';
import { selectMemberGroupIds } from '../groups/access';
import { ENTRY_TABLES } from '../groups/entries';
import { selectNewestInScopes, type Scope } from '../queries/scopes';
import { listClaims } from './claimed-guests';
import { loadRecords, type RecordKey } from './records';
import { listSettlementScopes } from './settlements';
import { loadSummary, type LedgerSummary } from './summary';

/** With more changed records than this, the app reloads its lists instead. */
const MAX_CHANGE_COUNT = 100;

const NO_RECORDS: LedgerRecords = { trips: [], expenses: [], settlements: [] };

const USER_ID = sql.placeholder('userId');

/** A group's trip that the user is on is listed twice. */
const selectChangedKeys = defineQuery((db) => {
  function selectChangedOf(
    type: RecordKey['type'],
    field: PgColumn,
    changeSequence: PgColumn,
    scopes: Scope[],
  ) {
    const ids = selectNewestInScopes(db, scopes, {
      field,
      orderColumn: changeSequence,
      limit: MAX_CHANGE_COUNT + 1,
      condition: gt(changeSequence, sql.placeholder('since')),
    });
    return db
      .select({ type: sql<RecordKey['type']>`${type}::text`, id: sql<string>`value` })
      .from(sql`${ids} as changed`);
  }
  const ownTrips = { column: tripParticipants.userId, ids: sql`array[${USER_ID}::uuid]` };
  const ids = selectMemberGroupIds(USER_ID);
  return unionAll(
    selectChangedOf('trip', tripParticipants.tripId, tripParticipants.changeSequence, [ownTrips]),
    selectChangedOf('trip', trips.id, trips.changeSequence, [{ column: trips.groupId, ids }]),
    selectChangedOf('expense', expenses.id, expenses.changeSequence, [
      { column: expenses.groupId, ids },
    ]),
    selectChangedOf(
      'settlement',
      settlements.id,
      settlements.changeSequence,
      listSettlementScopes(db, USER_ID),
    ),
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
