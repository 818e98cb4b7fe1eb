import { QueryCache, QueryClient } from '@tanstack/react-query';
import pLimit from 'p-limit';
import { getProfile } from '@/lib/api/generated';
import type { Client } from '@/lib/api/generated/client';
import { coalesceCalls } from './coalesceCalls';
import type { KeyValueStorage } from './keyValueStorage';
import { readLedger } from './ledgerReader';
import { mergeDuplicateGuests } from './mergeDuplicateGuests';
import { getLedgerQuery, getRequestOptions, type DataSource } from './queries';
import { restoreQueryCache, saveQueryCache } from './queryCache';
import { getQueryKey, SKIPPED_ROW_COUNT_KEY } from './queryKeys';
import { createQueueActions, type QueueActions } from './queueActions';
import { createDocumentSchemas, createListSchemaFactory } from './documents';
import { prefetchLists } from './prefetchLists';
import { refreshQueries, type RefreshScope } from './refreshQueries';
import { createSyncEngine, type SyncEngine } from './syncEngine';
import { loadWriteQueue, type WriteQueue } from './writeQueue';
import { createWriteSender } from './writeSender';

const CACHE_SAVE_DELAY_MS = 1000;

export interface SyncDependencies {
  storage: KeyValueStorage;
  createUuid: () => string;
  getNowMs: () => number;
}

/** One account's cache and queue, and the engine that keeps them in step with the server. */
export interface Sync extends DataSource, QueueActions {
  queue: WriteQueue;
  engine: SyncEngine;
  /** Stops all requests and timers. Resolves once nothing more will be written to storage. */
  close: () => Promise<void>;
}

function createQueryClient(onFetchSuccess: () => void): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({ onSuccess: onFetchSuccess }),
    defaultOptions: {
      // The sync engine decides when data is stale and when to retry.
      queries: { staleTime: Infinity, gcTime: Infinity, retry: false, networkMode: 'always' },
      mutations: { networkMode: 'always' },
    },
  });
}

/** Loads the queue and the cached data of `userId` from storage. It makes no request. */
export async function openSync(
  userId: string,
  client: Client,
  { storage, createUuid, getNowMs }: SyncDependencies,
): Promise<Sync> {
  let isClosed = false;
  let saveTimer: ReturnType<typeof setTimeout> | undefined;
  let savedLedger: unknown;

  const getLedger = () => queryClient.getQueryData(getQueryKey('ledger'));
  const saveCache = coalesceCalls(async () => {
    clearTimeout(saveTimer);
    const ledger = getLedger();
    if (!isClosed) await saveQueryCache(storage, userId, queryClient);
    savedLedger = ledger;
  });
  const queryClient = createQueryClient(() => {
    clearTimeout(saveTimer);
    saveTimer = setTimeout(() => void saveCache().catch(console.error), CACHE_SAVE_DELAY_MS);
  });
  const schemas = createDocumentSchemas(
    createListSchemaFactory(() => {
      queryClient.setQueryData<number>(SKIPPED_ROW_COUNT_KEY, (count = 0) => count + 1);
    }),
  );

  /** A write builds on the ledger that the user saw, so a restart must not restore an older one. */
  async function saveChangedLedger() {
    if (getLedger() !== savedLedger) await saveCache();
  }

  const [queue] = await Promise.all([
    loadWriteQueue(storage, userId, saveChangedLedger),
    restoreQueryCache(storage, userId, { queryClient, schemas }),
  ]);
  savedLedger = getLedger();

  // Writes and ledger reads never overlap. See `readLedger`.
  const runExclusively = pLimit(1);
  const refreshLedger = coalesceCalls(() =>
    runExclusively(readLedger, { userId, client, queryClient, schemas, queue }),
  );
  const source = { client, queryClient, schemas, refreshLedger };

  async function refreshCache(scopes: RefreshScope[]) {
    await refreshQueries(source, scopes);
    await saveCache();
    const ledger = queryClient.getQueryData(getLedgerQuery(source).queryKey);
    if (ledger) await mergeDuplicateGuests(queue, ledger);
  }

  const engine = createSyncEngine({
    queue,
    probeApi: () => getProfile(getRequestOptions(source)),
    sendWrites: createWriteSender(client, queue, runExclusively),
    refreshCache,
    prefetchCache: (signal) => prefetchLists(source, signal),
  });
  const onChange = () => void engine.requestPartialSync();
  const actions = createQueueActions({ queue, createUuid, getNowMs, onChange });

  async function close() {
    await engine.stop();
    isClosed = true;
    await saveCache();
    queryClient.clear();
  }

  return { ...source, ...actions, queue, engine, close };
}
