import {
  getEntityId,
  getResource,
  getWriteKind,
  isCreateWrite,
  type PendingWrite,
  type WriteOperation,
} from './pendingWrite';
import { writeOperationSchema } from './resources';
import { findStoppedWriteIds } from './writeOrder';
import type { QueueChange, WriteQueue } from './writeQueue';

/** Each action resolves once the queue is persisted, and rejects only if storage fails. */
export interface QueueActions {
  /**
   * Adds `operation` to the end of the queue. If earlier writes to the same record have failed or
   * are held, the operation is their fix and replaces them.
   */
  submitWrite: (operation: WriteOperation) => Promise<void>;
  /** Adds the creates of several new records to the end of the queue, in one change. */
  submitCreates: (operations: WriteOperation[]) => Promise<void>;
  /** Sends a failed write again. It takes a new id, because the server remembers a refusal. */
  retryWrite: (writeId: string) => Promise<void>;
  /** Drops a failed write, and the later writes to its record, which build on it. */
  discardWrite: (writeId: string) => Promise<void>;
}

interface QueueActionOptions {
  queue: WriteQueue;
  createUuid: () => string;
  getNowMs: () => number;
  onChange: () => void;
}

const UNSENT_PROGRESS = { status: 'queued', serverErrorCount: 0, failureCode: null } as const;

/** The failed or held writes to one record, in order. The server has applied none of them. */
export function listStoppedWrites<Write extends PendingWrite>(
  writes: readonly Write[],
  entityId: string,
): Write[] {
  const stoppedIds = findStoppedWriteIds(writes);
  return writes.filter((write) => getEntityId(write) === entityId && stoppedIds.has(write.id));
}

/** The unsent writes that build on `abandoned`, rewritten so that they do not. */
export function detachWrites(writes: PendingWrite[], abandoned: PendingWrite): PendingWrite[] {
  return writes.flatMap((write) => {
    if (write.status !== 'queued') return [];
    const operation = getResource(write).detachWrite?.(write, abandoned) ?? write;
    return operation === write ? [] : [{ ...write, ...operation }];
  });
}

/** A write can be refused after the user has built `operation` on it, and before that is queued. */
function detachFromFailedWrites(operation: WriteOperation, writes: PendingWrite[]): WriteOperation {
  return writes
    .filter((write) => write.status === 'failed')
    .reduce(
      (result, write) => getResource(result).detachWrite?.(result, write) ?? result,
      operation,
    );
}

/** Plans the removal of a record that the server has never accepted. Null if it may have. */
function planCancellation(writes: PendingWrite[], entityId: string): QueueChange | null {
  const recordWrites = writes.filter((write) => getEntityId(write) === entityId);
  const [firstWrite] = recordWrites;
  const isUnapplied = firstWrite?.status === 'queued' || firstWrite?.status === 'failed';
  if (!isUnapplied || !isCreateWrite(firstWrite)) return null;
  return { put: detachWrites(writes, firstWrite), remove: recordWrites };
}

export function createQueueActions(options: QueueActionOptions): QueueActions {
  const { queue, createUuid, getNowMs, onChange } = options;

  async function changeQueue(planChange: Parameters<WriteQueue['applyChange']>[0]) {
    await queue.applyChange(planChange);
    onChange();
  }

  function buildWrite(operation: WriteOperation, sequence: number): PendingWrite {
    const createdAt = new Date(getNowMs()).toISOString();
    // Parsing drops the fields that a projection added, so the write equals its stored form.
    const storedOperation = writeOperationSchema.parse(operation);
    return { ...storedOperation, ...UNSENT_PROGRESS, id: createUuid(), sequence, createdAt };
  }

  const submitWrite = (operation: WriteOperation) =>
    changeQueue((writes, nextSequence) => {
      const entityId = getEntityId(operation);
      const isRemoval = getWriteKind(operation).action === 'remove';
      const cancellation = isRemoval ? planCancellation(writes, entityId) : null;
      if (cancellation) return cancellation;

      const stoppedWrites = listStoppedWrites(writes, entityId);
      const [stoppedWrite, ...laterWrites] = stoppedWrites;
      const fix =
        stoppedWrite && getResource(operation).replaceStoppedWrite?.(operation, stoppedWrite);
      return fix
        ? { put: [buildWrite(fix, stoppedWrite.sequence)], remove: laterWrites }
        : {
            put: [buildWrite(detachFromFailedWrites(operation, writes), nextSequence)],
            remove: stoppedWrites,
          };
    });

  const submitCreates = (operations: WriteOperation[]) =>
    changeQueue((_writes, nextSequence) => ({
      append: operations.map((operation, index) => buildWrite(operation, nextSequence + index)),
    }));

  const findFailedWrite = (writes: PendingWrite[], writeId: string) =>
    writes.find((write) => write.id === writeId && write.status === 'failed');

  const retryWrite = (writeId: string) =>
    changeQueue((writes) => {
      const write = findFailedWrite(writes, writeId);
      return write ? { put: [{ ...write, ...UNSENT_PROGRESS, id: createUuid() }] } : {};
    });

  const discardWrite = (writeId: string) =>
    changeQueue((writes) => {
      const write = findFailedWrite(writes, writeId);
      if (!write) return {};
      const remove = listStoppedWrites(writes, getEntityId(write));
      return { put: detachWrites(writes, write), remove };
    });

  return { submitWrite, submitCreates, retryWrite, discardWrite };
}
