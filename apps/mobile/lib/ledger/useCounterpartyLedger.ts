import type { LedgerEntry } from '@/lib/api/generated';
import { useActivity } from '@/lib/queries/activity';
import { useBlockedUsers } from '@/lib/queries/blocks';
import { useLedger } from '@/lib/queries/ledger';
import { getEntityId } from '@/lib/sync/pendingWrite';
import type { Counterparty } from '@/lib/sync/records';
import { isSettlementWrite } from '@/lib/sync/resources/settlements';
import { usePendingWrites } from '@/lib/queries/usePendingWrites';
import type { ProjectedGroup } from '@/lib/sync/projection/projectLedger';
import type { ProjectedActivityItem } from '@/lib/sync/projection/projectLists';
import { isTripCounted } from '@/lib/trips/balanceEffects';
import { isSettlementParty } from './settlements';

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
  const { data: blockedUsers } = useBlockedUsers();

  const entry = ledger?.entries.find(({ user }) => user.id === userId);
  const findMember = ({ members }: ProjectedGroup) =>
    members.find(({ user, isFormer }) => user.id === userId && !isFormer);
  const sharedGroups = ledger?.groups.filter(findMember) ?? [];
  const member = sharedGroups[0] && findMember(sharedGroups[0]);
  const counterparty: Counterparty | undefined =
    ledger && (entry ?? activity.counterparty ?? member);
  const failedSettlementWrites = writes
    .filter(isSettlementWrite)
    .filter(({ state, payload: { entity } }) => state === 'failed' && entity.groupId === null)
    .filter(({ payload }) => isSettlementParty(payload.entity, userId));

  return {
    entry,
    counterparty,
    sharedGroups,
    paymentDetails: entry?.paymentDetails ?? member?.paymentDetails ?? null,
    isBlocked: entry?.isBlocked ?? blockedUsers?.some(({ id }) => id === userId) ?? false,
    isRemoved: activity.isRemoved,
    items: activity.items,
    pagination: activity.pagination,
    isHistoryComplete:
      activity.isLoaded || (entry !== undefined && isEntryAccountedFor(entry, activity.items)),
    error: ledger ? activity.error : ledgerError,
    failedSettlementIds: failedSettlementWrites.map(getEntityId),
  };
}
