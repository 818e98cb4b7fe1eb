import { createStore, type StoreApi } from 'zustand/vanilla';
import { parseApiError } from '@/lib/api/apiError';
import { getBackoffDelayMs } from './backoff';
import { coalesceCalls } from './coalesceCalls';
import { getResource } from './pendingWrite';
import type { RefreshScope } from './refreshQueries';
import { findNextWrite } from './writeOrder';
import type { WriteQueue } from './writeQueue';

export interface SyncStatus {
  isSyncing: boolean;
  /** Why the latest sync did not finish, or null if it did. */
  error: unknown;
  /** Whether the phone reports a network connection. */
  hasNetwork: boolean;
}

export interface SyncEngine {
  status: StoreApi<SyncStatus>;
  /** Sends the queue, then refreshes all cached data. A failure goes to `status` and is retried. */
  requestSync: () => Promise<void>;
  /** The same, but refreshes only `scopes` and what the sent writes have changed. */
  requestPartialSync: (...scopes: RefreshScope[]) => Promise<void>;
  /** Stops syncing permanently. Resolves once a sync in progress has finished. */
  stop: () => Promise<void>;
}

interface SyncEngineOptions {
  queue: WriteQueue;
  /** Rejects unless the API answers. */
  probeApi: () => Promise<unknown>;
  sendWrites: (signal: AbortSignal) => Promise<void>;
  /** Refetches the outdated data and persists it. Rejects if either step fails. */
  refreshCache: (scopes: RefreshScope[]) => Promise<void>;
  /** Starts after each refresh. No sync waits for it, so it never delays a write. */
  prefetchCache: (signal: AbortSignal) => Promise<void>;
}

export function createSyncEngine(options: SyncEngineOptions): SyncEngine {
  const { queue, probeApi, sendWrites, refreshCache, prefetchCache } = options;
  const status = createStore<SyncStatus>(() => ({
    isSyncing: false,
    error: null,
    hasNetwork: true,
  }));
  const stopController = new AbortController();
  const { signal } = stopController;
  const outdatedScopes = new Set<RefreshScope>();
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  const runPrefetch = coalesceCalls(() => prefetchCache(signal));
  const findSendableWrite = () => findNextWrite(queue.store.getState().writes, new Set());

  /** Only a write that was never attempted can be cancelled, so none is attempted into an outage. */
  async function sendQueue() {
    const { error, hasNetwork } = status.getState();
    const isInOutage = !hasNetwork || (error !== null && !parseApiError(error));
    if (isInOutage && findSendableWrite()?.status === 'queued') await probeApi();
    await sendWrites(signal);
  }

  /** Acknowledged writes leave the queue only after the stored cache includes them. */
  async function refreshAndPruneQueue() {
    if (signal.aborted) return;
    const sentWrites = queue.store.getState().writes.filter((write) => write.status !== 'queued');
    const scopes = [
      ...outdatedScopes,
      ...sentWrites.map((write) => getResource(write).changedResource),
    ];
    outdatedScopes.clear();
    try {
      await refreshCache(scopes);
    } catch (error) {
      scopes.forEach((scope) => outdatedScopes.add(scope));
      throw error;
    }
    await queue.applyChange((writes) => ({
      remove: writes.filter((write) => write.status === 'acknowledged'),
    }));
    void runPrefetch();
  }

  function scheduleRetry() {
    failureCount += 1;
    if (signal.aborted) return;
    retryTimer = setTimeout(() => void runSync(), getBackoffDelayMs(failureCount));
  }

  const runSync: () => Promise<void> = coalesceCalls(async () => {
    clearTimeout(retryTimer);
    if (signal.aborted) return;
    // After a failure, only an answer from the API shows that the outage is over.
    if (status.getState().error !== null) outdatedScopes.add('ledger');
    status.setState({ isSyncing: true });
    try {
      await sendQueue().finally(refreshAndPruneQueue);
      failureCount = 0;
      status.setState({ isSyncing: false, error: null });
      // The refresh can merge a duplicate guest, which releases the writes that it held.
      if (findSendableWrite()) void runSync();
    } catch (error) {
      status.setState({ isSyncing: false, error });
      scheduleRetry();
    }
  });

  function requestPartialSync(...scopes: RefreshScope[]) {
    scopes.forEach((scope) => outdatedScopes.add(scope));
    return runSync();
  }

  function stop() {
    stopController.abort();
    return runSync();
  }

  return { status, requestSync: () => requestPartialSync('all'), requestPartialSync, stop };
}
