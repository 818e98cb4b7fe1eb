import { LIMITS } from '@pitsplit/shared';
import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';
import { z } from 'zod';
import { createMonthSchema } from '@/lib/months/monthSchema';
import { createNotificationPageSchema } from '@/lib/notifications/notificationSchema';
import { hasCurrentData } from './changeFeed';
import { getAccountKeyPrefix, type KeyValueStorage } from './keyValueStorage';
import { FIRST_PAGE_SIZE, RESTART_CURSOR } from './queries';
import { matchQueries } from './queryKeys';
import type { DocumentSchemas, GroupEntryPage, TripPage } from './documents';
import {
  badgeSchema,
  omitDefaults,
  profileSchema,
  supportSchema,
  userSummarySchema,
} from './records';
import { routeSchema } from './resources/routes';
import { vehicleSchema } from './resources/vehicles';
import { parseStoredValue, serializeStoredValue } from './storedFormat';

/** At three bytes a character, this stays under Android's limit of 2 MB for one stored value. */
export const MAX_CACHE_LENGTH = 600_000;

const storedQuerySchema = z.object({
  queryKey: z.array(z.unknown()).readonly(),
  data: z.unknown(),
  updatedAt: z.number(),
});

type StoredQuery = z.output<typeof storedQuerySchema>;

const CACHE_FORMAT = { schema: z.object({ queries: z.array(storedQuerySchema) }), migrations: [] };

/** The queries that open offline, most important first. Timelines and activity share the rest. */
const STORED_QUERY_NAMES = [
  'skippedRowCount',
  'profile',
  'support',
  'ledger',
  'vehicles',
  'routes',
  'trips',
  'history',
  'groupDefaults',
  'notifications',
  'blocks',
  'badges',
  'months',
  'leaderboard',
] as const;

type StoredQueryName = (typeof STORED_QUERY_NAMES)[number] | 'groupEntries' | 'activity';

function createFirstPageSchema(pageSchema: z.ZodType) {
  return z
    .object({ pages: z.tuple([pageSchema]) })
    .transform(({ pages }) => ({ pages, pageParams: [undefined] }));
}

function createDataSchemas(schemas: DocumentSchemas): Record<StoredQueryName, z.ZodType> {
  return {
    skippedRowCount: z.number(),
    profile: profileSchema,
    support: supportSchema,
    ledger: schemas.ledger,
    vehicles: schemas.listOf(vehicleSchema),
    routes: schemas.listOf(routeSchema),
    trips: createFirstPageSchema(schemas.tripPage),
    history: createFirstPageSchema(schemas.groupEntryPage),
    badges: schemas.listOf(badgeSchema),
    months: schemas.listOf(createMonthSchema(schemas.listOf)),
    leaderboard: schemas.leaderboard,
    notifications: createFirstPageSchema(createNotificationPageSchema(schemas.listOf)),
    blocks: schemas.listOf(userSummarySchema),
    groupDefaults: schemas.groupDefaults,
    groupEntries: createFirstPageSchema(schemas.groupEntryPage),
    activity: createFirstPageSchema(schemas.activityPage),
  };
}

export function getCacheKey(userId: string): string {
  return `${getAccountKeyPrefix(userId)}cache`;
}

export function keepFirstPage<Page>(data: InfiniteData<Page>): InfiniteData<Page> {
  return { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) };
}

function getJsonLength(value: unknown): number {
  return JSON.stringify(value).length;
}

interface PageLimit {
  maxLength: number;
  maxRowCount: number;
}

/** The first rows that fit the limit, and at least one. */
function takeRows(rows: unknown[], { maxLength, maxRowCount }: PageLimit): unknown[] {
  let length = 0;
  return rows
    .slice(0, maxRowCount)
    .map(omitDefaults)
    .filter((row, index) => {
      length += getJsonLength(row) + 1;
      return index === 0 || length <= maxLength;
    });
}

function shortenPage(page: TripPage | GroupEntryPage, limit: PageLimit): object {
  const [field, rows]: [string, unknown[]] =
    'trips' in page ? ['trips', page.trips] : ['items', page.items];
  const keptRows = takeRows(rows, limit);
  const nextCursor = keptRows.length === rows.length ? page.nextCursor : RESTART_CURSOR;
  return { ...page, [field]: keptRows, nextCursor };
}

function isList(data: unknown): data is InfiniteData<TripPage | GroupEntryPage> {
  return typeof data === 'object' && data !== null && 'pages' in data;
}

/**
 * The queries that fit `MAX_CACHE_LENGTH`. The groups' timelines get equal parts of up to two thirds
 * of the space that is left, and each user's activity an equal part of the rest.
 */
function selectQueriesToStore(queryClient: QueryClient): StoredQuery[] {
  const selected: StoredQuery[] = [];
  let remainingLength = MAX_CACHE_LENGTH - getJsonLength({ version: 0, queries: [] });

  const listQueries = (name: StoredQueryName) =>
    queryClient
      .getQueriesData(matchQueries([name]))
      .filter(([queryKey]) => hasCurrentData(queryClient, queryKey));

  function addQuery(
    [queryKey, fullData]: [QueryKey, unknown],
    maxLength: number,
    maxRowCount = FIRST_PAGE_SIZE,
  ) {
    const limit = { maxLength, maxRowCount };
    const data = isList(fullData)
      ? { pages: fullData.pages.slice(0, 1).map((page) => shortenPage(page, limit)) }
      : fullData;
    const updatedAt = queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0;
    const query = { queryKey, data, updatedAt };
    const length = getJsonLength(query) + 1;
    if (length > remainingLength) return;
    selected.push(query);
    remainingLength -= length;
  }

  for (const query of STORED_QUERY_NAMES.flatMap(listQueries)) addQuery(query, remainingLength / 2);
  const timelines = listQueries('groupEntries');
  const timelineLength = (remainingLength * 2) / 3 / timelines.length;
  for (const query of timelines) addQuery(query, timelineLength, LIMITS.pageSize);
  listQueries('activity').forEach((query, index, { length: queryCount }) => {
    // Two parts for the last one, so that it fits together with its key and counterparty.
    addQuery(query, remainingLength / (queryCount - index + 1));
  });
  return selected;
}

/** When storage refuses the cache, the older one is erased, so that no restart restores it. */
export async function saveQueryCache(
  storage: KeyValueStorage,
  userId: string,
  queryClient: QueryClient,
): Promise<void> {
  const json = serializeStoredValue(CACHE_FORMAT, { queries: selectQueriesToStore(queryClient) });
  try {
    await storage.setItem(getCacheKey(userId), json);
  } catch (error) {
    console.error(`Storage refused a cache of ${json.length} characters`, error);
    await storage.multiRemove([getCacheKey(userId)]);
  }
}

/** An unreadable cache or query is left out. The server has all of that data. */
export async function restoreQueryCache(
  storage: KeyValueStorage,
  userId: string,
  { queryClient, schemas }: { queryClient: QueryClient; schemas: DocumentSchemas },
): Promise<void> {
  const json = await storage.getItem(getCacheKey(userId));
  const storedQueries = (json && parseStoredValue(CACHE_FORMAT, json)?.queries) || [];
  const schemasByName = new Map(Object.entries(createDataSchemas(schemas)));
  for (const { queryKey, data, updatedAt } of storedQueries) {
    const result = schemasByName.get(String(queryKey[1]))?.safeParse(data);
    if (result?.success) queryClient.setQueryData(queryKey, result.data, { updatedAt });
  }
}
