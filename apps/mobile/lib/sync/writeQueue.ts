import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { getAccountKeyPrefix, listKeys, type KeyValueStorage } from './keyValueStorage';
import type { PendingWrite } from './pendingWrite';

const QUEUE_FORMAT_VERSION = 1;

interface StoredWrite {
  version: number;
  write: PendingWrite;
  /** The writes that the same change removes. Their keys outlive it if the app is killed midway. */
  removedWriteIds?: string[];
}

export interface QueueChange {
  /** Writes to add, or to store in place of the write that has the same `sequence`. */
  put?: PendingWrite[];
  remove?: PendingWrite[];
}

export interface WriteQueue {
  store: StoreApi<{ writes: PendingWrite[] }>;
  /**
   * Persists the change that `planChange` derives from the current writes, and only then shows it
   * in `store`. Changes run one at a time, and `remove` takes effect atomically with the first
   * `put`. Rejects if storage fails.
   */
  applyChange: (planChange: (writes: PendingWrite[]) => QueueChange) => Promise<void>;
}

function sortBySequence(writes: PendingWrite[]): PendingWrite[] {
  return [...writes].sort((a, b) => a.sequence - b.sequence);
}

function parseStoredWrite(key: string, json: string): StoredWrite {
  const stored = JSON.parse(json) as StoredWrite;
  const { version } = stored;
  if (version !== QUEUE_FORMAT_VERSION) {
    throw new Error(`${key} has format version ${version}, expected ${QUEUE_FORMAT_VERSION}`);
  }
  return stored;
}

/** Opens one account's queue. Each write has its own key, since Android caps one value at 2 MB. */
export async function loadWriteQueue(
  storage: KeyValueStorage,
  userId: string,
): Promise<WriteQueue> {
  const keyPrefix = `${getAccountKeyPrefix(userId)}queue/`;
  const getKey = (write: PendingWrite) => `${keyPrefix}${write.sequence}`;

  const entries = await storage.multiGet(await listKeys(storage, keyPrefix));
  const storedWrites = entries.flatMap(([key, json]) =>
    json ? [parseStoredWrite(key, json)] : [],
  );
  const store = createStore(() => ({
    writes: sortBySequence(storedWrites.map(({ write }) => write)),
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

  async function persistChange({ put = [], remove = [] }: QueueChange) {
    const removedWriteIds = remove.length > 0 ? remove.map(({ id }) => id) : undefined;
    for (const write of put) {
      const stored: StoredWrite = { version: QUEUE_FORMAT_VERSION, write, removedWriteIds };
      await storage.setItem(getKey(write), JSON.stringify(stored));
      publishChange([write, ...remove], [write]);
    }
    if (remove.length > 0) {
      await storage.multiRemove(remove.map(getKey));
      publishChange(remove, []);
    }
  }

  const removedIds = new Set(storedWrites.flatMap((stored) => stored.removedWriteIds ?? []));
  await persistChange({ remove: store.getState().writes.filter(({ id }) => removedIds.has(id)) });

  return {
    store,
    applyChange: (planChange) =>
      runExclusively(() => persistChange(planChange(store.getState().writes))),
  };
}
