import type { InfiniteData, Query, QueryClient, QueryKey } from '@tanstack/react-query';
import { ACCOUNT_KEY, PERSISTED_RESOURCES } from './queryKeys';
import { getAccountKeyPrefix, type KeyValueStorage } from './keyValueStorage';

const CACHE_FORMAT_VERSION = 1;

/** At three bytes a character, this stays under Android's limit of 2 MB for one stored value. */
export const MAX_CACHE_LENGTH = 600_000;

interface StoredQuery {
  queryKey: QueryKey;
  data: unknown;
  updatedAt: number;
}

interface StoredCache {
  version: number;
  queries: StoredQuery[];
}

export function getCacheKey(userId: string): string {
  return `${getAccountKeyPrefix(userId)}cache`;
}

function isPaginated(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pages' in data;
}

export function keepFirstPage<Page>(data: InfiniteData<Page>): InfiniteData<Page> {
  return { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) };
}

function toStoredQuery({ queryKey, state }: Query): StoredQuery {
  const data = isPaginated(state.data) ? keepFirstPage(state.data) : state.data;
  return { queryKey, data, updatedAt: state.dataUpdatedAt };
}

/** The queries that fit `MAX_CACHE_LENGTH`, taken by resource priority and then by recency. */
function selectQueriesToStore(queryClient: QueryClient): StoredQuery[] {
  const candidates = PERSISTED_RESOURCES.flatMap((resource) =>
    queryClient
      .getQueryCache()
      .findAll({ queryKey: [ACCOUNT_KEY, resource] })
      .filter((query) => query.state.data !== undefined)
      .map(toStoredQuery)
      .sort((a, b) => b.updatedAt - a.updatedAt),
  );

  const selected: StoredQuery[] = [];
  let totalLength = 0;
  for (const query of candidates) {
    const { length } = JSON.stringify(query);
    if (totalLength + length > MAX_CACHE_LENGTH) continue;
    selected.push(query);
    totalLength += length;
  }
  return selected;
}

export function saveQueryCache(
  storage: KeyValueStorage,
  userId: string,
  queryClient: QueryClient,
): Promise<void> {
  const cache: StoredCache = {
    version: CACHE_FORMAT_VERSION,
    queries: selectQueriesToStore(queryClient),
  };
  return storage.setItem(getCacheKey(userId), JSON.stringify(cache));
}

export async function restoreQueryCache(
  storage: KeyValueStorage,
  userId: string,
  queryClient: QueryClient,
): Promise<void> {
  const json = await storage.getItem(getCacheKey(userId));
  if (json === null) return;
  const { version, queries } = JSON.parse(json) as StoredCache;
  // Another version can only come from a newer release. The server has all of that data.
  if (version !== CACHE_FORMAT_VERSION) return;
  for (const { queryKey, data, updatedAt } of queries) {
    queryClient.setQueryData(queryKey, data, { updatedAt });
  }
}
