import type { LedgerEntry } from '@/lib/api/generated';
import { useActivity } from '@/lib/queries/activity';
import { useLedger } from '@/lib/queries/ledger';
import { getEntityId } from '@/lib/sync/pendingWrite';
import type { Counterparty } from '@/lib/sync/records';
import { isSettlementWrite } from '@/lib/sync/resources/settlements';
import { usePendingWrites } from '@/lib/queries/usePendingWrites';
import type { ProjectedActivityItem } from '@/lib/sync/projection/projectLists';
import { isTripCounted } from '@/lib/trips/balanceEffects';

/** True when `entry` implies no record beyond `items`, as for a new friend or a queued guest. */
function isEntryAccountedFor(entry: LedgerEntry, items: readonly ProjectedActivityItem[]): boolean {
  const countedTrips = items.filter((item) => item.type === 'trip' && isTripCounted(item.trip));
  const hasSettlement = ({ settlementId }: LedgerEntry['lastSettlements'][number]) =>
    items.some((item) => item.type === 'settlement' && item.settlement.id === settlementId);
  return countedTrips.length === entry.tripCount && entry.lastSettlements.every(hasSettlement);
}

/** Everything between the viewer and one user. `entry` is absent for a settled non-friend. */
export function useCounterpartyLedger(userId: string) {
  const { ledger, error: ledgerError } = useLedger();
  const activity = useActivity(userId);
  const writes = usePendingWrites();

  const entry = ledger?.entries.find(({ user }) => user.id === userId);
  const settlementWrites = writes
    .filter(isSettlementWrite)
    .filter((write) => write.payload.counterparty.user.id === userId);
  const counterparty: Counterparty | undefined = ledger && (entry ?? activity.counterparty);

  return {
    entry,
    counterparty,
    isRemoved: activity.isRemoved,
    items: activity.items,
    pagination: activity.pagination,
    isHistoryComplete:
      activity.isLoaded || (entry !== undefined && isEntryAccountedFor(entry, activity.items)),
    error: ledger ? activity.error : ledgerError,
    failedSettlementIds: settlementWrites
      .filter(({ state }) => state === 'failed')
      .map(getEntityId),
  };
}
