import { LIMITS } from '@pitsplit/shared';
import { infiniteQueryOptions, queryOptions, type QueryClient } from '@tanstack/react-query';
import * as api from '@/lib/api/generated';
import type { Client } from '@/lib/api/generated/client';
import { getItemRecord } from './listItems';
import type { HistoryFilter, TripFilter } from './projection/projectLists';
import { getQueryKey } from './queryKeys';
import type { CachedLedger, DocumentSchemas } from './documents';
import { badgeSchema, expenseSchema, profileSchema, tripSchema } from './records';
import { routeSchema } from './resources/routes';
import { vehicleSchema } from './resources/vehicles';

/** What a query needs to fetch and cache its data. */
export interface DataSource {
  client: Client;
  queryClient: QueryClient;
  schemas: DocumentSchemas;
  /** Reads the ledger into the cache, with the changes to the cached lists. */
  refreshLedger: () => Promise<CachedLedger>;
}

export const FIRST_PAGE_SIZE = 30;

/** As a `nextCursor`, requests the newest rows again. It follows a page that was shortened. */
export const RESTART_CURSOR = '';

export const CURSOR_PAGINATION = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page: { nextCursor: string | null }) => page.nextCursor,
};

/**
 * The first page is small, because it is persisted. Later pages have the maximum size, because a
 * refetch requests the loaded pages one after another.
 */
export function getPageParameters(cursor: string | undefined) {
  const isFirstPage = cursor !== RESTART_CURSOR && !cursor;
  return { cursor: cursor || undefined, limit: isFirstPage ? FIRST_PAGE_SIZE : LIMITS.pageSize };
}

/**
 * The generated validator rejects a whole reply for one unknown value, so the phone's own schemas
 * parse it. There is no abort signal: a sync may be waiting for the request of a screen that closes.
 */
export function getRequestOptions({ client }: DataSource) {
  return { client, responseValidator: undefined };
}

/** A write is projected from the version that the user saw, so no list may be ahead of the ledger. */
async function waitForLedger(source: DataSource, records: { changeSequence: number }[]) {
  const ledger = source.queryClient.getQueryData<CachedLedger>(getQueryKey('ledger'));
  const ledgerSequence = ledger?.changeSequence ?? Infinity;
  if (records.some((record) => record.changeSequence > ledgerSequence)) {
    await source.refreshLedger();
  }
}

export function getLedgerQuery({ refreshLedger }: DataSource) {
  return queryOptions({ queryKey: getQueryKey('ledger'), queryFn: () => refreshLedger() });
}

export function getProfileQuery(source: DataSource) {
  return queryOptions({
    queryKey: getQueryKey('profile'),
    queryFn: async () =>
      profileSchema.parse((await api.getProfile(getRequestOptions(source))).data),
  });
}

export function getVehiclesQuery(source: DataSource) {
  return queryOptions({
    queryKey: getQueryKey('vehicles'),
    queryFn: async () => {
      const { data } = await api.listVehicles(getRequestOptions(source));
      return source.schemas.listOf(vehicleSchema).parse(data.vehicles);
    },
  });
}

export function getRoutesQuery(source: DataSource) {
  return queryOptions({
    queryKey: getQueryKey('routes'),
    queryFn: async () => {
      const { data } = await api.listRoutes(getRequestOptions(source));
      return source.schemas.listOf(routeSchema).parse(data.routes);
    },
  });
}

export function getBadgesQuery(source: DataSource) {
  return queryOptions({
    queryKey: getQueryKey('badges'),
    queryFn: async () => {
      const { data } = await api.listBadges(getRequestOptions(source));
      return source.schemas.listOf(badgeSchema).parse(data.badges);
    },
  });
}

/** `month` is YYYY-MM. Without it, the board covers all time. */
export function getLeaderboardQuery(source: DataSource, month?: string) {
  return queryOptions({
    queryKey: getQueryKey('leaderboard', month ?? 'all'),
    queryFn: async () => {
      const { data } = await api.getLeaderboard({ ...getRequestOptions(source), query: { month } });
      return source.schemas.leaderboard.parse(data);
    },
  });
}

export function getTripQuery(source: DataSource, id: string) {
  return queryOptions({
    queryKey: getQueryKey('trip', id),
    gcTime: 0,
    queryFn: async () => {
      const { data } = await api.getTrip({ ...getRequestOptions(source), path: { id } });
      const trip = tripSchema.parse(data);
      await waitForLedger(source, [trip]);
      return trip;
    },
  });
}

export function getExpenseQuery(source: DataSource, id: string) {
  return queryOptions({
    queryKey: getQueryKey('expense', id),
    gcTime: 0,
    queryFn: async () => {
      const { data } = await api.getExpense({ ...getRequestOptions(source), path: { id } });
      const expense = expenseSchema.parse(data);
      await waitForLedger(source, [expense]);
      return expense;
    },
  });
}

export function getTripsQuery(source: DataSource, filter: TripFilter = {}) {
  const isFiltered = Object.values(filter).some(Boolean);
  return infiniteQueryOptions({
    ...CURSOR_PAGINATION,
    queryKey: isFiltered ? getQueryKey('filteredTrips', filter) : getQueryKey('trips'),
    gcTime: isFiltered ? 0 : Infinity,
    queryFn: async ({ pageParam: cursor }) => {
      const query = { ...filter, q: filter.q || undefined, ...getPageParameters(cursor) };
      const { data } = await api.listTrips({ ...getRequestOptions(source), query });
      const page = source.schemas.tripPage.parse(data);
      await waitForLedger(source, page.trips);
      return page;
    },
  });
}

export function getHistoryQuery(source: DataSource, filter: HistoryFilter = {}) {
  const isFiltered = Object.values(filter).some(Boolean);
  return infiniteQueryOptions({
    ...CURSOR_PAGINATION,
    queryKey: isFiltered ? getQueryKey('filteredHistory', filter) : getQueryKey('history'),
    gcTime: isFiltered ? 0 : Infinity,
    queryFn: async ({ pageParam: cursor }) => {
      const query = { ...filter, ...getPageParameters(cursor) };
      const { data } = await api.listHistory({ ...getRequestOptions(source), query });
      const page = source.schemas.groupEntryPage.parse(data);
      await waitForLedger(source, page.items.map(getItemRecord));
      return page;
    },
  });
}

export function getActivityQuery(source: DataSource, userId: string) {
  return infiniteQueryOptions({
    ...CURSOR_PAGINATION,
    queryKey: getQueryKey('activity', userId),
    queryFn: async ({ pageParam: cursor }) => {
      const query = { ...getPageParameters(cursor), includeGuestPayments: 'true' };
      const request = { path: { userId }, query };
      const { data } = await api.listActivity({ ...getRequestOptions(source), ...request });
      const page = source.schemas.activityPage.parse(data);
      await waitForLedger(source, page.items.map(getItemRecord));
      return page;
    },
  });
}

/** Every page has the maximum size, so that a whole road trip opens offline. */
export function getGroupEntriesQuery(source: DataSource, id: string) {
  return infiniteQueryOptions({
    ...CURSOR_PAGINATION,
    queryKey: getQueryKey('groupEntries', id),
    queryFn: async ({ pageParam: cursor }) => {
      const query = { ...getPageParameters(cursor), limit: LIMITS.pageSize };
      const request = { ...getRequestOptions(source), path: { id }, query };
      const page = source.schemas.groupEntryPage.parse((await api.listGroupEntries(request)).data);
      await waitForLedger(source, page.items.map(getItemRecord));
      return page;
    },
  });
}

/** The ledger holds a group's members and figures. This holds what its forms pre-fill. */
export function getGroupDefaultsQuery(source: DataSource, id: string) {
  return queryOptions({
    queryKey: getQueryKey('groupDefaults', id),
    queryFn: async () => {
      const { data } = await api.getGroup({ ...getRequestOptions(source), path: { id } });
      return source.schemas.groupDefaults.parse(data);
    },
  });
}
