import { QueryCache, QueryClient } from '@tanstack/react-query';
import { createApiClient } from '@/lib/api/createApiClient';
import type { Client } from '@/lib/api/generated/client';
import { createApiRoutingService } from '@/lib/routing/apiRoutingService';
import type { RoutingService } from '@/lib/routing/RoutingService';
import { coalesceCalls } from '@/lib/sync/coalesceCalls';
import type { KeyValueStorage } from '@/lib/sync/keyValueStorage';
import { restoreQueryCache, saveQueryCache } from '@/lib/sync/queryCache';
import { refreshQueries } from '@/lib/sync/refreshQueries';
import { createSyncEngine, type SyncEngine } from '@/lib/sync/syncEngine';
import { loadWriteQueue, type WriteQueue } from '@/lib/sync/writeQueue';
import { createWriteSender, type WriteSender } from '@/lib/sync/writeSender';

const CACHE_SAVE_DELAY_MS = 1000;

export interface Credentials {
  userId: string;
  token: string;
}

export interface AccountDependencies {
  apiUrl: string;
  storage: KeyValueStorage;
  createUuid: () => string;
  getNowMs: () => number;
}

/** What a query needs to fetch and cache its data. */
export interface DataSource {
  client: Client;
  queryClient: QueryClient;
  sender: WriteSender;
}

/** Everything that belongs to one signed-in account. Nothing in it is shared with another account. */
export interface Account extends Credentials, AccountDependencies, DataSource {
  queue: WriteQueue;
  engine: SyncEngine;
  routing: RoutingService;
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

/** Loads an account's queue and cached data from storage. It makes no request. */
export async function openAccount(
  credentials: Credentials,
  dependencies: AccountDependencies,
  onUnauthorized: () => void,
): Promise<Account> {
  const { userId, token } = credentials;
  const { apiUrl, storage } = dependencies;
  let isClosed = false;
  let saveTimer: ReturnType<typeof setTimeout> | undefined;

  const saveCache = coalesceCalls(async () => {
    clearTimeout(saveTimer);
    if (!isClosed) await saveQueryCache(storage, userId, queryClient);
  });
  const queryClient = createQueryClient(() => {
    clearTimeout(saveTimer);
    saveTimer = setTimeout(() => void saveCache().catch(console.error), CACHE_SAVE_DELAY_MS);
  });

  const [queue] = await Promise.all([
    loadWriteQueue(storage, userId),
    restoreQueryCache(storage, userId, queryClient),
  ]);
  const client = createApiClient({ apiUrl, token, onUnauthorized });
  const sender = createWriteSender(client, queue);
  const source = { client, queryClient, sender };
  const engine = createSyncEngine({
    queue,
    sender,
    refreshCache: () => refreshQueries(source).then(saveCache),
  });

  async function close() {
    await engine.stop();
    isClosed = true;
    await saveCache();
    queryClient.clear();
  }

  const routing = createApiRoutingService(client);
  return { ...credentials, ...dependencies, ...source, queue, engine, routing, close };
}
