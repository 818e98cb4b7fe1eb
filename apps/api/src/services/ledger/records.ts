import type { Queryable } from '../../db/client';
import type { GroupEntry } from '../../schemas/groups';
import type { LedgerRecords } from '../../schemas/ledger';
import { loadVisibleExpenses } from '../expenses/select';
import { loadVisibleTrips, toTrip } from '../trips/select';
import { loadVisibleSettlements, toSettlement } from './settlements';

export interface RecordKey {
  type: GroupEntry['type'];
  id: string;
}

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
