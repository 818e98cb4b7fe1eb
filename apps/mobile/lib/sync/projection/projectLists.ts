import {
  getExpenseSearchText,
  getTripSearchText,
  normalizeSearchText,
  splitSearchWords,
} from '@pitsplit/shared';
import {
  getItemRecord,
  getItemTimeMs,
  isActivityItem,
  isItemOfUser,
  sortNewestFirst,
  toItems,
  toRecordSet,
  toTripItem,
  type ActivityScope,
} from '../listItems';
import type {
  ActivityItem,
  GroupEntry,
  StoredExpense,
  StoredSettlement,
  StoredTrip,
} from '../records';
import { projectExpenses } from '../resources/expenses';
import { projectSettlements } from '../resources/settlements';
import { projectTrips } from '../resources/trips';
import type { Projected } from './overlayWrites';
import type { TrackedWrite } from './trackWrites';

export interface TripFilter {
  userId?: string;
  role?: 'driver' | 'rider';
  /** Each word matches a location label, the note or the saved route's name, ignoring case and accents. */
  q?: string;
  /** Inclusive bounds of `tripAt`, in ISO 8601. */
  from?: string;
  to?: string;
}

/** `role` leaves only trips, and `q` only trips and expenses. The bounds apply to each item's time. */
export interface HistoryFilter extends TripFilter {
  groupId?: string;
}

export type ProjectedActivityItem =
  | { type: 'trip'; trip: Projected<StoredTrip> }
  | { type: 'settlement'; settlement: Projected<StoredSettlement> };

export type ProjectedGroupEntry =
  ProjectedActivityItem | { type: 'expense'; expense: Projected<StoredExpense> };

/** The server's filter, for the items that it has not filtered. `routes` are the viewer's own. */
export function createHistoryMatcher(
  { userId, groupId, role, q = '', from, to }: HistoryFilter,
  viewerId: string,
  routes: readonly { id: string; name: string }[] = [],
) {
  const words = splitSearchWords(q);

  function getSearchText(item: GroupEntry): string {
    if (item.type === 'settlement') return '';
    if (item.type === 'expense') return getExpenseSearchText(item.expense);
    const routeName = routes.find(({ id }) => id === item.trip.routeId)?.name ?? '';
    return `${getTripSearchText(item.trip)}\n${normalizeSearchText(routeName)}`;
  }

  function getRole(item: GroupEntry): TripFilter['role'] {
    if (item.type !== 'trip') return undefined;
    const viewer = item.trip.participants.find((participant) => participant.userId === viewerId);
    return viewer?.isDriver ? 'driver' : 'rider';
  }

  return (item: GroupEntry): boolean =>
    isItemOfUser(item, viewerId) &&
    (!userId || isItemOfUser(item, userId)) &&
    (!groupId || getItemRecord(item).groupId === groupId) &&
    (!role || getRole(item) === role) &&
    words.every((word) => getSearchText(item).includes(word)) &&
    (!from || getItemTimeMs(item) >= Date.parse(from)) &&
    (!to || getItemTimeMs(item) <= Date.parse(to));
}

export function createTripMatcher(...parameters: Parameters<typeof createHistoryMatcher>) {
  const isMatch = createHistoryMatcher(...parameters);
  return (trip: StoredTrip) => isMatch(toTripItem(trip));
}

/** The trips that the server listed, plus the queued ones that `isMatch` accepts. Newest first. */
export function projectTripList(
  trips: readonly StoredTrip[],
  writes: readonly TrackedWrite[],
  isMatch: (trip: StoredTrip) => boolean = () => true,
): Projected<StoredTrip>[] {
  return projectTrips(trips, writes)
    .filter((trip) => trip.syncState === 'synced' || isMatch(trip))
    .sort((a, b) => Date.parse(b.tripAt) - Date.parse(a.tripAt));
}

/** The items with every queued record added and every queued change applied. Newest first. */
function projectItems(
  items: readonly GroupEntry[],
  writes: readonly TrackedWrite[],
): ProjectedGroupEntry[] {
  const { trips, expenses, settlements } = toRecordSet(items);
  const projectedItems = toItems({
    trips: projectTrips(trips, writes),
    expenses: projectExpenses(expenses, writes),
    settlements: projectSettlements(settlements, writes),
  });
  return sortNewestFirst(projectedItems);
}

/**
 * The items that the server listed, plus the queued ones that `isMatch` accepts. Newest first. The
 * server also lists a trip from which an edit has removed a user, but never such an expense.
 */
export function projectHistory(
  items: readonly GroupEntry[],
  writes: readonly TrackedWrite[],
  isMatch: (item: GroupEntry) => boolean,
): ProjectedGroupEntry[] {
  const isListedTrip = (item: ProjectedGroupEntry) =>
    item.type === 'trip' && item.trip.syncState === 'synced';
  return projectItems(items, writes).filter((item) => isListedTrip(item) || isMatch(item));
}

/** The trips and settlements with one user, queued ones included. Newest first. */
export function projectActivity(
  items: readonly ActivityItem[],
  writes: readonly TrackedWrite[],
  scope: ActivityScope,
): ProjectedActivityItem[] {
  // The server also lists a trip from which an edit has removed the user.
  const isListedTrip = (item: ProjectedGroupEntry) =>
    item.type === 'trip' && item.trip.syncState === 'synced' && item.trip.groupId === null;
  return projectItems(items, writes)
    .filter((item) => item.type !== 'expense')
    .filter((item) => isListedTrip(item) || isActivityItem(item, scope));
}

/** A group's trips, expenses and settlements, queued ones included. Newest first. */
export function projectGroupEntries(
  items: readonly GroupEntry[],
  writes: readonly TrackedWrite[],
  groupId: string,
): ProjectedGroupEntry[] {
  return projectItems(items, writes).filter((item) => getItemRecord(item).groupId === groupId);
}
