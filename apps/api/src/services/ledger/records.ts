import { compareNewestFirst, takePage, type Cursor } from '@pitsplit/shared/server';
import type { Queryable } from '../../db/client';
import type { GroupEntry, GroupEntryPage } from '../../schemas/groups';
import type { LedgerRecords } from '../../schemas/ledger';
import { loadVisibleExpenses } from '../expenses/select';
import { loadVisibleTrips, toTrip } from '../trips/select';
import { loadVisibleSettlements, toSettlement } from './settlements';

export interface RecordKey {
  type: GroupEntry['type'];
  id: string;
}

export type EntryKey = RecordKey & Cursor;

/** Each of the records once. Omits those that the viewer cannot read. */
export async function loadRecords(
  db: Queryable,
  viewerId: string,
  keys: RecordKey[],
): Promise<LedgerRecords> {
  const listIds = (type: RecordKey['type']) => [
    ...new Set(keys.filter((key) => key.type === type).map(({ id }) => id)),
  ];
  return {
    trips: (await loadVisibleTrips(db, viewerId, listIds('trip'))).map(toTrip),
    expenses: await loadVisibleExpenses(db, viewerId, listIds('expense')),
    settlements: (await loadVisibleSettlements(db, viewerId, listIds('settlement'))).map(
      toSettlement,
    ),
  };
}

/** The newest `limit` of `candidates`, which hold up to `limit + 1` keys of each type. */
export async function loadEntryPage(
  db: Queryable,
  viewerId: string,
  candidates: EntryKey[],
  limit: number,
): Promise<GroupEntryPage> {
  const { keys, nextCursor } = takePage([...candidates].sort(compareNewestFirst), limit);
  const { trips, expenses, settlements } = await loadRecords(db, viewerId, keys);
  const items = keys.flatMap(({ type, id }): GroupEntry[] => {
    const hasId = (record: { id: string }) => record.id === id;
    if (type === 'trip') return trips.filter(hasId).map((trip) => ({ type, trip }));
    if (type === 'expense') return expenses.filter(hasId).map((expense) => ({ type, expense }));
    return settlements.filter(hasId).map((settlement) => ({ type, settlement }));
  });
  return { items, nextCursor };
}
