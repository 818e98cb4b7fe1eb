import type { InfiniteData, Query, QueryClient } from '@tanstack/react-query';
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

/** Replaces the changed items of `pages`, and adds each `addable` item that lies in their range. */
function mergeItems(
  pages: ActivityItem[][],
  hasNextPage: boolean,
  changes: ActivityItem[],
  addable: ActivityItem[],
): ActivityItem[][] {
  const loadedItems = pages.flat();
  const loadedIds = new Set(loadedItems.map((item) => getItemRecord(item).id));
  const oldestTimeMs = hasNextPage ? Math.min(...loadedItems.map(getItemTimeMs)) : -Infinity;
  const addedItems = addable.filter(
    (item) => !loadedIds.has(getItemRecord(item).id) && getItemTimeMs(item) >= oldestTimeMs,
  );
  return pages.map((items, index) =>
    [...(index === 0 ? addedItems : []), ...items]
      .map((item) => changes.find((change) => isNewer(change, item)) ?? item)
      .sort((a, b) => getItemTimeMs(b) - getItemTimeMs(a)),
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
  queryClient.removeQueries({ ...matchQueries(LIST_QUERIES), type: 'inactive' });
  restartQueries(queryClient, [...LIST_QUERIES, 'vehicles', 'routes']);
}
