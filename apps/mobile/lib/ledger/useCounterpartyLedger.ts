import { useActivity } from '@/lib/queries/activity';
import { useLedger } from '@/lib/queries/ledger';
import { getEntityId } from '@/lib/sync/pendingWrite';
import type { Counterparty } from '@/lib/sync/records';
import { isSettlementWrite } from '@/lib/sync/resources/settlements';
import { usePendingWrites } from '@/lib/queries/usePendingWrites';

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
  const isQueuedGuest = writes.some(
    (write) => write.kind === 'guest.create' && getEntityId(write) === userId,
  );

  return {
    entry,
    counterparty,
    items: activity.items,
    pagination: activity.pagination,
    // The queue holds the whole history of a guest whom the server does not know yet.
    isHistoryLoaded: activity.isLoaded || isQueuedGuest,
    error: ledger ? activity.error : ledgerError,
    failedSettlementIds: settlementWrites
      .filter(({ state }) => state === 'failed')
      .map(getEntityId),
  };
}
