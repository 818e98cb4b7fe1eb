import type { InfiniteData, Query, QueryClient, QueryKey } from '@tanstack/react-query';
import {
  getItemRecord,
  getItemTimeMs,
  hasParticipant,
  isActivityItem,
  isItemOfUser,
  sortNewestFirst,
  toItems,
  toRecordSet,
  toTripItem,
} from './listItems';
import { matchQueries, type QueryName } from './queryKeys';
import type { CachedLedger, GroupEntryPage, RecordSet, TripPage } from './documents';
import type { GroupEntry } from './records';

// A ledger reply lists the records that changed since the cached ledger. Applying them
// keeps every cached list current with no request of its own.

/** The queries that hold records, or the names of the users on them. */
export const LIST_QUERIES: QueryName[] = [
  'trips',
  'filteredTrips',
  'history',
  'filteredHistory',
  'trip',
  'tripRevisions',
  'activity',
  'groupEntries',
  'groupDefaults',
  'expense',
  'expenseRevisions',
  'notifications',
  'blocks',
  'contacts',
];

interface RecordVersion {
  id: string;
  changeSequence: number;
}

function isNewer(changed: RecordVersion, current: RecordVersion): boolean {
  return changed.id === current.id && changed.changeSequence > current.changeSequence;
}

/** Puts each changed item, and each new one that `isAddable` accepts, in the loaded page that covers its time. */
function mergeItems(
  pages: GroupEntry[][],
  hasNextPage: boolean,
  changes: GroupEntry[],
  isAddable: (item: GroupEntry) => boolean,
): GroupEntry[][] {
  const loadedById = new Map(pages.flat().map((item) => [getItemRecord(item).id, item]));
  const updates = changes.filter((change) => {
    const loaded = loadedById.get(getItemRecord(change).id);
    return loaded ? isNewer(getItemRecord(change), getItemRecord(loaded)) : isAddable(change);
  });
  const updatedIds = new Set(updates.map((item) => getItemRecord(item).id));
  const oldestTimesMs = pages.map((items, index) =>
    hasNextPage || index < pages.length - 1 ? Math.min(...items.map(getItemTimeMs)) : -Infinity,
  );
  const findPageIndex = (item: GroupEntry) =>
    oldestTimesMs.findIndex((oldestTimeMs) => getItemTimeMs(item) >= oldestTimeMs);

  return pages.map((items, index) =>
    sortNewestFirst([
      ...updates.filter((item) => findPageIndex(item) === index),
      ...items.filter((item) => !updatedIds.has(getItemRecord(item).id)),
    ]),
  );
}

function hasNextPage({ pages }: InfiniteData<{ nextCursor: string | null }>): boolean {
  return pages.at(-1)?.nextCursor !== null;
}

/** A group's trip that the user is not on is in its timeline only. */
function mergeIntoTrips(data: InfiniteData<TripPage>, changes: GroupEntry[], userId: string) {
  const loadedPages = data.pages.map((page) => page.trips.map(toTripItem));
  const isOwnTrip = (item: GroupEntry) => item.type === 'trip' && hasParticipant(item.trip, userId);
  const merged = mergeItems(loadedPages, hasNextPage(data), changes, isOwnTrip);
  const pages = data.pages.map((page, index) => ({
    ...page,
    trips: toRecordSet(merged[index] ?? []).trips,
  }));
  return { ...data, pages };
}

function mergeIntoItems(
  data: InfiniteData<GroupEntryPage>,
  changes: GroupEntry[],
  isAddable: (item: GroupEntry) => boolean,
) {
  const loadedPages = data.pages.map((page) => page.items);
  const merged = mergeItems(loadedPages, hasNextPage(data), changes, isAddable);
  return { ...data, pages: data.pages.map((page, index) => ({ ...page, items: merged[index] })) };
}

/** `subjectId` is the first parameter of the query's key. */
function updateQueries<Data>(
  queryClient: QueryClient,
  name: QueryName,
  update: (data: Data, subjectId: string) => unknown,
): void {
  // setState, unlike setQueryData, leaves a stale query stale.
  const updateQuery = (query: Query) => {
    const data = queryClient.getQueryData<Data>(query.queryKey);
    if (data !== undefined) query.setState({ data: update(data, String(query.queryKey[2])) });
  };
  for (const query of queryClient.getQueryCache().findAll(matchQueries([name]))) {
    updateQuery(query);
    // A reply in flight can predate the changes. Its error, if any, is in the query's state.
    const updateAgain = () => updateQuery(query);
    if (query.state.fetchStatus === 'fetching') query.promise?.then(updateAgain, updateAgain);
  }
}

/** The queries that the server derives from the records, and that the phone cannot update itself. */
function listDerivedQueries({ trips, expenses }: RecordSet, userId: string): QueryName[] {
  const names: QueryName[] = ['filteredHistory'];
  if (trips.length > 0) names.push('filteredTrips', 'contacts');
  if (trips.some((trip) => trip.creatorId === userId)) names.push('vehicles', 'routes');
  const isEditedInGroup = [...trips, ...expenses].some((item) => item.groupId && item.changedAt);
  if (isEditedInGroup) names.push('groupDefaults');
  return names;
}

export function applyChanges(
  queryClient: QueryClient,
  changes: RecordSet,
  viewerId: string,
  entries: CachedLedger['entries'],
): void {
  const items = toItems(changes);
  if (items.length === 0) return;

  updateQueries(queryClient, 'trips', (data: InfiniteData<TripPage>) =>
    mergeIntoTrips(data, items, viewerId),
  );
  updateQueries(queryClient, 'history', (data: InfiniteData<GroupEntryPage>) =>
    mergeIntoItems(data, items, (item) => isItemOfUser(item, viewerId)),
  );
  updateQueries(queryClient, 'activity', (data: InfiniteData<GroupEntryPage>, userId) => {
    const isOwnGuest = entries.some((entry) => entry.user.id === userId && entry.isOwnGuest);
    const scope = { viewerId, userId, isOwnGuest };
    return mergeIntoItems(data, items, (item) => isActivityItem(item, scope));
  });
  updateQueries(queryClient, 'groupEntries', (data: InfiniteData<GroupEntryPage>, groupId) =>
    mergeIntoItems(data, items, (item) => getItemRecord(item).groupId === groupId),
  );
  const findNewestVersion = (current: RecordVersion) =>
    items.map(getItemRecord).find((record) => isNewer(record, current)) ?? current;
  updateQueries(queryClient, 'trip', findNewestVersion);
  updateQueries(queryClient, 'expense', findNewestVersion);
  restartQueries(queryClient, listDerivedQueries(changes, viewerId));
}

/** Marks the queries stale, and refetches those on screen. Each reports its own error. */
export function restartQueries(queryClient: QueryClient, names: readonly QueryName[]): void {
  const filters = matchQueries(names);
  // A request in flight can predate the change, so its reply must not be reused.
  void queryClient.cancelQueries(filters);
  void queryClient.invalidateQueries(filters);
}

/** For when the server cannot list the changes, or a name or a location has changed or been erased. */
export function resetLists(queryClient: QueryClient): void {
  const names: QueryName[] = [...LIST_QUERIES, 'leaderboard', 'months', 'month'];
  queryClient.removeQueries({ ...matchQueries(names), type: 'inactive' });
  restartQueries(queryClient, [...names, 'vehicles', 'routes']);
  for (const query of queryClient.getQueryCache().findAll(matchQueries(names))) {
    query.setState({ dataUpdatedAt: 0 });
  }
}

/** False for a list that is missing, or that stays on screen after a reset until it is refetched. */
export function hasCurrentData(queryClient: QueryClient, queryKey: QueryKey): boolean {
  return (queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0) > 0;
}
