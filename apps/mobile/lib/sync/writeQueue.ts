import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { getAccountKeyPrefix, listKeys, type KeyValueStorage } from './keyValueStorage';
import type { PendingWrite } from './pendingWrite';
import { QUEUE_FORMAT } from './queueFormat';
import { parseStoredValue, serializeStoredValue } from './storedFormat';

/** A stored write that is damaged, or that a newer release wrote. It stays until it is discarded. */
export interface UnreadableWrite {
  sequence: number;
}

export interface QueueChange {
  /** Writes to add, or to store in place of the write that has the same `sequence`. */
  put?: PendingWrite[];
  remove?: PendingWrite[];
  /** New writes that are stored in one storage transaction. */
  append?: PendingWrite[];
}

interface QueueState {
  writes: PendingWrite[];
  unreadableWrites: UnreadableWrite[];
}

export interface WriteQueue {
  store: StoreApi<QueueState>;
  /**
   * Persists the change that `planChange` derives from the current writes, and only then shows it
   * in `store`. Changes run one at a time, and `remove` takes effect atomically with the first
   * `put`. Rejects if storage fails.
   */
  applyChange: (
    planChange: (writes: PendingWrite[], nextSequence: number) => QueueChange,
  ) => Promise<void>;
  /** The writes after every change that has been requested so far. */
  listSettledWrites: () => Promise<PendingWrite[]>;
  discardUnreadableWrite: (write: UnreadableWrite) => Promise<void>;
}

/** The number of writes that exist only on this phone. */
export function countUnsentWrites({ writes, unreadableWrites }: QueueState): number {
  return writes.filter((write) => write.status !== 'acknowledged').length + unreadableWrites.length;
}

function sortBySequence<Write extends UnreadableWrite>(writes: Write[]): Write[] {
  return [...writes].sort((a, b) => a.sequence - b.sequence);
}

/**
 * Opens one account's queue. Each write has its own key, since Android caps one value at 2 MB.
 * `beforeChange` runs first in each change, and its rejection cancels the change.
 */
export async function loadWriteQueue(
  storage: KeyValueStorage,
  userId: string,
  beforeChange: () => Promise<void>,
): Promise<WriteQueue> {
  const keyPrefix = `${getAccountKeyPrefix(userId)}queue/`;
  const getKey = ({ sequence }: UnreadableWrite) => `${keyPrefix}${sequence}`;

  const entries = (await storage.multiGet(await listKeys(storage, keyPrefix))).map(
    ([key, json]) => ({
      sequence: Number(key.slice(keyPrefix.length)),
      stored: parseStoredValue(QUEUE_FORMAT, json ?? ''),
    }),
  );
  const storedWrites = entries.flatMap(({ stored }) => stored ?? []);
  const store = createStore(() => ({
    writes: sortBySequence(storedWrites.map(({ write }) => write)),
    unreadableWrites: sortBySequence<UnreadableWrite>(entries.filter(({ stored }) => !stored)),
  }));
  const runExclusively = pLimit(1);

  function publishChange(replacedWrites: PendingWrite[], addedWrites: PendingWrite[]) {
    const replacedSequences = new Set(replacedWrites.map((write) => write.sequence));
    store.setState(({ writes }) => ({
      writes: sortBySequence([
        ...writes.filter((write) => !replacedSequences.has(write.sequence)),
        ...addedWrites,
      ]),
    }));
  }

  async function persistChange({ put = [], remove = [], append = [] }: QueueChange) {
    if (append.length > 0) {
      await storage.multiSet(
        append.map((write) => [getKey(write), serializeStoredValue(QUEUE_FORMAT, { write })]),
      );
      publishChange([], append);
    }
    const removedWriteIds = remove.length > 0 ? remove.map(({ id }) => id) : undefined;
    for (const write of put) {
      const json = serializeStoredValue(QUEUE_FORMAT, { write, removedWriteIds });
      await storage.setItem(getKey(write), json);
      publishChange([write, ...remove], [write]);
    }
    if (remove.length > 0) {
      await storage.multiRemove(remove.map(getKey));
      publishChange(remove, []);
    }
  }

  async function planAndPersistChange(planChange: Parameters<WriteQueue['applyChange']>[0]) {
    await beforeChange();
    const { writes, unreadableWrites } = store.getState();
    const lastSequences = [writes, unreadableWrites].map((list) => list.at(-1)?.sequence ?? 0);
    return persistChange(planChange(writes, Math.max(...lastSequences) + 1));
  }

  async function discardUnreadableWrite(write: UnreadableWrite) {
    const { unreadableWrites } = store.getState();
    if (!unreadableWrites.includes(write)) return;
    await storage.multiRemove([getKey(write)]);
    store.setState({ unreadableWrites: unreadableWrites.filter((other) => other !== write) });
  }

  const removedIds = new Set(storedWrites.flatMap((stored) => stored.removedWriteIds ?? []));
  await persistChange({ remove: store.getState().writes.filter(({ id }) => removedIds.has(id)) });

  return {
    store,
    applyChange: (planChange) => runExclusively(planAndPersistChange, planChange),
    listSettledWrites: () => runExclusively(() => store.getState().writes),
    discardUnreadableWrite: (write) => runExclusively(discardUnreadableWrite, write),
  };
}
