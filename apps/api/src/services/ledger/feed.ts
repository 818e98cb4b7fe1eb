import { and, eq, gt, sql } from 'drizzle-orm';
import { defineQuery, runInTransaction, type Database, type Transaction } from '../../db/client';
import { settlements, tripParticipants } from '../../db/schema';
import type { Ledger, LedgerQuery, LedgerRecords } from '../../schemas/ledger';
import { matchAnyPair } from '../pairs';
import { loadVisibleTrips, toTrip } from '../trips/select';
import { toSettlement } from './settlements';
import { loadSummary, type LedgerSummary } from './summary';

/** With more changed records than this, the app reloads its lists instead. */
const MAX_CHANGE_COUNT = 100;

const NO_RECORDS: LedgerRecords = { trips: [], settlements: [] };

const USER_ID = sql.placeholder('userId');
const IS_OWN_SETTLEMENT = matchAnyPair(settlements, USER_ID);

const selectChangedTripIds = defineQuery((db) =>
  db
    .select({ id: tripParticipants.tripId })
    .from(tripParticipants)
    .where(
      and(
        eq(tripParticipants.userId, USER_ID),
        gt(tripParticipants.changeSequence, sql.placeholder('since')),
      ),
    )
    .orderBy(tripParticipants.changeSequence)
    .limit(MAX_CHANGE_COUNT + 1)
    .prepare('select_changed_trip_ids'),
);

const selectChangedSettlements = defineQuery((db) =>
  db
    .select()
    .from(settlements)
    .where(and(IS_OWN_SETTLEMENT, gt(settlements.changeSequence, sql.placeholder('since'))))
    .orderBy(settlements.changeSequence)
    .limit(MAX_CHANGE_COUNT + 1)
    .prepare('select_changed_settlements'),
);

const selectOwnSettlements = defineQuery((db) =>
  db
    .select()
    .from(settlements)
    .where(and(eq(settlements.id, sql`any(${sql.placeholder('ids')})`), IS_OWN_SETTLEMENT))
    .prepare('select_own_settlements'),
);

/** Null when the changes after `since` cannot bring a client's cached lists up to date. */
async function loadChanges(
  tx: Transaction,
  userId: string,
  since: number | undefined,
  { changeSequence, historyResetSequence }: LedgerSummary,
): Promise<LedgerRecords | null> {
  if (since === undefined || since > changeSequence || since < historyResetSequence) return null;
  if (since === changeSequence) return NO_RECORDS;

  const tripIds = (await selectChangedTripIds(tx).execute({ userId, since })).map(({ id }) => id);
  const settlementRows = await selectChangedSettlements(tx).execute({ userId, since });
  if (tripIds.length + settlementRows.length > MAX_CHANGE_COUNT) return null;
  const trips = await loadVisibleTrips(tx, userId, tripIds);
  return { trips: trips.map(toTrip), settlements: settlementRows.map(toSettlement) };
}

async function loadRecords(tx: Transaction, userId: string, ids: string[]): Promise<LedgerRecords> {
  if (ids.length === 0) return NO_RECORDS;
  const trips = await loadVisibleTrips(tx, userId, [...new Set(ids)]);
  const settlementRows = await selectOwnSettlements(tx).execute({ userId, ids });
  return { trips: trips.map(toTrip), settlements: settlementRows.map(toSettlement) };
}

/** The balances, and the records that they include, from one snapshot. */
export async function getLedger(
  db: Database,
  userId: string,
  { writeIds = [], recordIds = [], since }: LedgerQuery,
): Promise<Ledger> {
  if (since === undefined && recordIds.length === 0) {
    return { ...(await loadSummary(db, userId, writeIds)), changes: null, records: NO_RECORDS };
  }
  return runInTransaction(
    db,
    async (tx) => {
      const summary = await loadSummary(tx, userId, writeIds);
      const changes = await loadChanges(tx, userId, since, summary);
      return { ...summary, changes, records: await loadRecords(tx, userId, recordIds) };
    },
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
}
