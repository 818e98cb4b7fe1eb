import { createStore, type StoreApi } from 'zustand/vanilla';
import { getBackoffDelayMs } from './backoff';
import { coalesceCalls } from './coalesceCalls';
import { findNextWrite } from './writeOrder';
import type { WriteQueue } from './writeQueue';
import type { WriteSender } from './writeSender';

export interface SyncStatus {
  isSyncing: boolean;
  /** Why the latest sync did not finish, or null if it did. */
  error: unknown;
}

export interface SyncEngine {
  status: StoreApi<SyncStatus>;
  /** Sends the queue, then refreshes the cached data. A failure goes to `status` and is retried. */
  requestSync: () => Promise<void>;
  /** Ends syncing for good. Resolves once a sync in progress has finished. */
  stop: () => Promise<void>;
}

interface SyncEngineOptions {
  queue: WriteQueue;
  sender: WriteSender;
  /** Refetches the account's data and persists it. Rejects if either step fails. */
  refreshCache: () => Promise<void>;
}

export function createSyncEngine({ queue, sender, refreshCache }: SyncEngineOptions): SyncEngine {
  const status = createStore<SyncStatus>(() => ({ isSyncing: false, error: null }));
  const stopController = new AbortController();
  const { signal } = stopController;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  /** Acknowledged writes leave the queue only after the stored cache includes them. */
  async function refreshAndPruneQueue() {
    if (signal.aborted) return;
    await refreshCache();
    await queue.applyChange((writes) => ({
      remove: writes.filter((write) => write.status === 'acknowledged'),
    }));
  }

  function scheduleRetry() {
    failureCount += 1;
    if (signal.aborted) return;
    retryTimer = setTimeout(() => void requestSync(), getBackoffDelayMs(failureCount));
  }

  const requestSync: SyncEngine['requestSync'] = coalesceCalls(async () => {
    clearTimeout(retryTimer);
    if (signal.aborted) return;
    status.setState({ isSyncing: true });
    try {
      await sender.sendWrites(signal).finally(refreshAndPruneQueue);
      failureCount = 0;
      status.setState({ isSyncing: false, error: null });
      // The refresh can reveal that a failed write was applied, which makes it sendable again.
      if (findNextWrite(queue.store.getState().writes, new Set())) void requestSync();
    } catch (error) {
      status.setState({ isSyncing: false, error });
      scheduleRetry();
    }
  });

  function stop() {
    stopController.abort();
    return requestSync();
  }

  return { status, requestSync, stop };
}
