import { LIMITS } from '@pitsplit/shared';
import type { QueryClient } from '@tanstack/react-query';
import { getLedger } from '@/lib/api/generated';
import type { Client } from '@/lib/api/generated/client';
import { applyChanges, resetLists } from './changeFeed';
import {
  getEntityId,
  getResource,
  isBalanceWrite,
  isCreateWrite,
  type PendingWrite,
} from './pendingWrite';
import { getQueryKey } from './queryKeys';
import type { CachedLedger, DocumentSchemas } from './documents';
import type { WriteQueue } from './writeQueue';

interface LedgerReaderOptions {
  userId: string;
  client: Client;
  queryClient: QueryClient;
  schemas: DocumentSchemas;
  queue: WriteQueue;
}

function listWriteIds(writes: PendingWrite[], status: PendingWrite['status']): string[] {
  return writes.filter((write) => write.status === status).map((write) => write.id);
}

function countRecords(records: Record<string, unknown[]> | null): number {
  return Object.values(records ?? {}).flat().length;
}

function listGuestIds(writes: PendingWrite[]): string[] {
  const guestIds = writes.flatMap((write) => getResource(write).listGuestIds?.(write) ?? []);
  return [...new Set(guestIds)].slice(0, LIMITS.ledgerWriteIds);
}

/** The records that move balances, that the server may have, and that `writes` change. */
function listRecordIds(writes: PendingWrite[]): string[] {
  const recordIds = writes
    .filter(isBalanceWrite)
    .filter(
      (write) => !isCreateWrite(write) || ['attempted', 'acknowledged'].includes(write.status),
    )
    .map(getEntityId);
  return [...new Set(recordIds)].slice(0, LIMITS.ledgerWriteIds);
}

/**
 * Reads the ledger, and brings the cached ledger and lists to that snapshot in one step. No write may
 * be sent meanwhile: the reply could include it without naming it, and it would count twice.
 */
export async function readLedger(options: LedgerReaderOptions): Promise<CachedLedger> {
  const { userId, client, queryClient, schemas, queue } = options;
  const queryKey = getQueryKey('ledger');
  const writes = await queue.listSettledWrites();
  const recordIds = listRecordIds(writes);
  const guestIds = listGuestIds(writes);
  const attemptedIds = listWriteIds(writes, 'attempted').slice(0, LIMITS.ledgerWriteIds);
  const query = {
    writeIds: attemptedIds.join(',') || undefined,
    recordIds: recordIds.join(',') || undefined,
    guestIds: guestIds.join(',') || undefined,
    since: queryClient.getQueryData<CachedLedger>(queryKey)?.changeSequence ?? undefined,
  };
  const { data } = await getLedger({ client, query, responseValidator: undefined });

  // A write that was queued during the request needs its record and its guests in the same snapshot.
  const currentWrites = await queue.listSettledWrites();
  const neededIds = [...listRecordIds(currentWrites), ...listGuestIds(currentWrites)];
  const requestedIds = [...recordIds, ...guestIds];
  if (neededIds.some((id) => !requestedIds.includes(id))) return readLedger(options);

  const { changes, ...reply } = schemas.ledgerReply.parse(data);
  const appliedWriteIds = [...listWriteIds(writes, 'acknowledged'), ...reply.appliedWriteIds];
  const ledger = { ...reply, appliedWriteIds };
  // A changed record that this release cannot read would leave its earlier version in the lists.
  if (changes && countRecords(changes) === countRecords(data.changes))
    applyChanges(queryClient, changes, userId, ledger.entries);
  else resetLists(queryClient);
  queryClient.setQueryData(queryKey, ledger);
  return ledger;
}
