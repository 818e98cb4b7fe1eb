import type { InfiniteData, Query, QueryClient, QueryKey } from '@tanstack/react-query';
import { getItemRecord, getItemTimeMs, isItemWithUser, toTripItem } from './activityItems';
import { matchQueries, type QueryName } from './queryKeys';
import type { ActivityItem, ActivityPage, RecordSet, StoredTrip, TripPage } from './records';

// A ledger reply lists the trips and settlements that changed since the cached ledger. Applying them
// keeps every cached list current with no request of its own.

/** The queries that hold trips, settlements or the names of the users on them. */
export const LIST_QUERIES: QueryName[] = [
  'trips',
  'filteredTrips',
  'trip',
  'tripChanges',
  'tripRevisions',
  'activity',
  'contacts',
];

function isNewer(change: ActivityItem, item: ActivityItem): boolean {
  const [changed, current] = [getItemRecord(change), getItemRecord(item)];
  return changed.id === current.id && changed.changeSequence > current.changeSequence;
}

/** Puts each changed item, and each new `addable` one, in the loaded page that covers its time. */
function mergeItems(
  pages: ActivityItem[][],
  hasNextPage: boolean,
  changes: ActivityItem[],
  addable: ActivityItem[],
): ActivityItem[][] {
  const loadedById = new Map(pages.flat().map((item) => [getItemRecord(item).id, item]));
  const updates = changes.filter((change) => {
    const loaded = loadedById.get(getItemRecord(change).id);
    return loaded ? isNewer(change, loaded) : addable.includes(change);
  });
  const updatedIds = new Set(updates.map((item) => getItemRecord(item).id));
  const oldestTimesMs = pages.map((items, index) =>
    hasNextPage || index < pages.length - 1 ? Math.min(...items.map(getItemTimeMs)) : -Infinity,
  );
  const findPageIndex = (item: ActivityItem) =>
    oldestTimesMs.findIndex((oldestTimeMs) => getItemTimeMs(item) >= oldestTimeMs);

  return pages.map((items, index) =>
    [
      ...updates.filter((item) => findPageIndex(item) === index),
      ...items.filter((item) => !updatedIds.has(getItemRecord(item).id)),
    ].sort((a, b) => getItemTimeMs(b) - getItemTimeMs(a)),
  );
}

function hasNextPage({ pages }: InfiniteData<{ nextCursor: string | null }>): boolean {
  return pages.at(-1)?.nextCursor !== null;
}

function mergeIntoTrips(data: InfiniteData<TripPage>, trips: ActivityItem[]) {
  const loadedPages = data.pages.map((page) => page.trips.map(toTripItem));
  const merged = mergeItems(loadedPages, hasNextPage(data), trips, trips);
  const pages = data.pages.map((page, index) => ({
    ...page,
    trips: merged[index]?.flatMap((item) => (item.type === 'trip' ? [item.trip] : [])) ?? [],
  }));
  return { ...data, pages };
}

function mergeIntoActivity(data: InfiniteData<ActivityPage>, changes: ActivityItem[]) {
  const userId = data.pages[0]?.user.id ?? '';
  const addable = changes.filter((item) => isItemWithUser(item, userId));
  const loadedPages = data.pages.map((page) => page.items);
  const merged = mergeItems(loadedPages, hasNextPage(data), changes, addable);
  return { ...data, pages: data.pages.map((page, index) => ({ ...page, items: merged[index] })) };
}

function updateQueries<Data>(
  queryClient: QueryClient,
  name: QueryName,
  update: (data: Data) => unknown,
): void {
  // setState, unlike setQueryData, leaves a stale query stale.
  const updateQuery = (query: Query) => {
    const data = queryClient.getQueryData<Data>(query.queryKey);
    if (data !== undefined) query.setState({ data: update(data) });
  };
  for (const query of queryClient.getQueryCache().findAll(matchQueries([name]))) {
    updateQuery(query);
    // A reply in flight can predate the changes. Its error, if any, is in the query's state.
    const updateAgain = () => updateQuery(query);
    if (query.state.fetchStatus === 'fetching') query.promise?.then(updateAgain, updateAgain);
  }
}

/** The queries that the server derives from `trips`, and that the phone cannot update itself. */
function listDerivedQueries(trips: StoredTrip[], userId: string): QueryName[] {
  const isOwn = (trip: StoredTrip) => trip.creatorId === userId;
  const names: QueryName[] = trips.length > 0 ? ['filteredTrips', 'contacts'] : [];
  if (trips.some(isOwn)) names.push('vehicles', 'routes');
  if (trips.some((trip) => !isOwn(trip) && trip.changedAt !== null)) names.push('tripChanges');
  return names;
}

export function applyChanges(
  queryClient: QueryClient,
  { trips, settlements }: RecordSet,
  userId: string,
): void {
  const tripItems = trips.map(toTripItem);
  const items = [
    ...tripItems,
    ...settlements.map((settlement) => ({ type: 'settlement' as const, settlement })),
  ];
  if (items.length === 0) return;

  updateQueries(queryClient, 'trips', (data: InfiniteData<TripPage>) =>
    mergeIntoTrips(data, tripItems),
  );
  updateQueries(queryClient, 'activity', (data: InfiniteData<ActivityPage>) =>
    mergeIntoActivity(data, items),
  );
  updateQueries(
    queryClient,
    'trip',
    (current: StoredTrip) =>
      trips.find((trip) => isNewer(toTripItem(trip), toTripItem(current))) ?? current,
  );
  restartQueries(queryClient, listDerivedQueries(trips, userId));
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
  const names: QueryName[] = [...LIST_QUERIES, 'leaderboard'];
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
