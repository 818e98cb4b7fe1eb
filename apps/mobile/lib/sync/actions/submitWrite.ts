import type { Account } from '@/lib/session/account';
import { getEntityId, isWriteOf, type PendingWrite, type WriteOperation } from '../pendingWrite';
import { findBlockedWriteIds } from '../writeOrder';
import type { QueueChange } from '../writeQueue';

// Each action resolves once the queue is persisted, and rejects only if storage fails.

function buildWrite(account: Account, operation: WriteOperation, sequence: number): PendingWrite {
  return {
    ...operation,
    id: account.createUuid(),
    sequence,
    createdAt: new Date(account.getNowMs()).toISOString(),
    status: 'queued',
    serverErrorCount: 0,
    failureCode: null,
  };
}

async function changeQueue(account: Account, planChange: (writes: PendingWrite[]) => QueueChange) {
  await account.queue.applyChange(planChange);
  void account.engine.requestSync();
}

/** The failed or blocked writes to one record. The server has applied none of them. */
function listStoppedWrites(writes: PendingWrite[], entityId: string): PendingWrite[] {
  const blockedIds = findBlockedWriteIds(writes);
  return writes.filter(
    (write) =>
      getEntityId(write) === entityId && blockedIds.has(write.id) && write.status !== 'attempted',
  );
}

/** Rewrites `operation` to start from the state that the server had before `stoppedWrite`. */
function rebaseOperation(operation: WriteOperation, stoppedWrite: PendingWrite): WriteOperation {
  if (operation.kind === 'trip.update' || operation.kind === 'trip.delete') {
    const { entity } = operation.payload;
    if (stoppedWrite.kind === 'trip.create') {
      return { kind: 'trip.create', payload: { entity: { ...entity, changedAt: null } } };
    }
    if (isWriteOf('trip', stoppedWrite)) {
      const { previous } = stoppedWrite.payload;
      const base =
        operation.kind === 'trip.delete' ? { ...previous, status: entity.status } : entity;
      return { kind: operation.kind, payload: { entity: base, previous } };
    }
  }
  if (operation.kind === 'vehicle.update' && stoppedWrite.kind === 'vehicle.create') {
    return { kind: stoppedWrite.kind, payload: operation.payload };
  }
  if (operation.kind === 'route.rename' && stoppedWrite.kind === 'route.create') {
    return { kind: stoppedWrite.kind, payload: operation.payload };
  }
  if (operation.kind === 'guest.rename' && stoppedWrite.kind === 'guest.create') {
    return { kind: stoppedWrite.kind, payload: operation.payload };
  }
  return operation;
}

function isRemoval({ kind }: WriteOperation): boolean {
  return kind.endsWith('.delete') || kind === 'settlement.void';
}

/**
 * Adds `operation` to the end of the queue. If an earlier write to the same record has failed, the
 * operation is the fix for it, and takes its position instead.
 */
export function submitWrite(account: Account, operation: WriteOperation): Promise<void> {
  return changeQueue(account, (writes) => {
    const [stoppedWrite, ...laterWrites] = listStoppedWrites(writes, getEntityId(operation));
    if (!stoppedWrite) {
      return { put: [buildWrite(account, operation, (writes.at(-1)?.sequence ?? 0) + 1)] };
    }
    if (isRemoval(operation) && stoppedWrite.kind.endsWith('.create')) {
      return { remove: [stoppedWrite, ...laterWrites] };
    }
    const fix = buildWrite(
      account,
      rebaseOperation(operation, stoppedWrite),
      stoppedWrite.sequence,
    );
    return { put: [fix], remove: laterWrites };
  });
}

/** Sends a failed write again, unchanged. */
export function retryWrite(account: Account, writeId: string): Promise<void> {
  return changeQueue(account, (writes) => ({
    put: writes
      .filter((write) => write.id === writeId && write.status === 'failed')
      .map((write) => ({ ...write, status: 'queued', failureCode: null })),
  }));
}

/** Drops a failed or blocked write. Dropping a create also drops the later writes to its record. */
export function discardWrite(account: Account, writeId: string): Promise<void> {
  return changeQueue(account, (writes) => {
    const write = writes.find(({ id }) => id === writeId);
    const stoppedWrites = write ? listStoppedWrites(writes, getEntityId(write)) : [];
    if (!write || !stoppedWrites.includes(write)) return {};
    if (write.kind.endsWith('.create')) return { remove: stoppedWrites };

    const nextWrite = stoppedWrites[stoppedWrites.indexOf(write) + 1];
    const put = nextWrite ? [{ ...nextWrite, ...rebaseOperation(nextWrite, write) }] : [];
    return { put, remove: [write] };
  });
}
