import type { Account } from '@/lib/session/account';
import { getEntityId, isWriteOf, type PendingWrite, type WriteOperation } from './pendingWrite';
import { findBlockedWriteIds } from './writeOrder';
import type { QueueChange } from './writeQueue';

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

/** Rewrites a change that follows `stoppedWrite` to start from the version before that write. */
function rebaseOperation(operation: WriteOperation, stoppedWrite: PendingWrite): WriteOperation {
  if (operation.kind !== 'trip.update' && operation.kind !== 'trip.delete') return operation;
  if (!isWriteOf('trip', stoppedWrite) || stoppedWrite.kind === 'trip.create') return operation;
  const { entity } = operation.payload;
  const { previous } = stoppedWrite.payload;
  const base = operation.kind === 'trip.delete' ? { ...previous, status: entity.status } : entity;
  return { kind: operation.kind, payload: { entity: base, previous } };
}

/** A change to a record whose create was refused becomes the create. */
function convertToFix(operation: WriteOperation, stoppedWrite: PendingWrite): WriteOperation {
  if (operation.kind === 'trip.update' && stoppedWrite.kind === 'trip.create') {
    const entity = { ...operation.payload.entity, changedAt: null };
    return { kind: stoppedWrite.kind, payload: { entity } };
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

/** True when the screen still showed `write` as pending when the user started `operation`. */
function isBasedOn(operation: WriteOperation, write: PendingWrite): boolean {
  return (
    (operation.kind === 'trip.update' || operation.kind === 'trip.delete') &&
    write.kind === 'trip.update' &&
    operation.payload.previous.changedAt === write.payload.entity.changedAt
  );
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
    // Without a rebase, `previous` is the server's version, which another phone may have changed.
    const needsRebase = [stoppedWrite, ...laterWrites].some((write) => isBasedOn(operation, write));
    const rebased = needsRebase ? rebaseOperation(operation, stoppedWrite) : operation;
    const fix = buildWrite(account, convertToFix(rebased, stoppedWrite), stoppedWrite.sequence);
    return { put: [fix], remove: laterWrites };
  });
}

/** Sends a failed write again, unchanged. Its id has been sent before, so it is `attempted`. */
export function retryWrite(account: Account, writeId: string): Promise<void> {
  return changeQueue(account, (writes) => ({
    put: writes
      .filter((write) => write.id === writeId && write.status === 'failed')
      .map((write) => ({ ...write, status: 'attempted', failureCode: null })),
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
