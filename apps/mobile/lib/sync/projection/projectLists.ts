import { getTripSearchText, normalizeSearchText, splitSearchWords } from '@pitsplit/shared';
import {
  getItemRecord,
  hasParticipant,
  isActivityItem,
  sortNewestFirst,
  toItems,
  toRecordSet,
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

export type ProjectedActivityItem =
  | { type: 'trip'; trip: Projected<StoredTrip> }
  | { type: 'settlement'; settlement: Projected<StoredSettlement> };

export type ProjectedGroupEntry =
  ProjectedActivityItem | { type: 'expense'; expense: Projected<StoredExpense> };

/** The server's filter, for the trips that it has not filtered. `routes` are the viewer's own. */
export function createTripMatcher(
  { userId, role, q = '', from, to }: TripFilter,
  viewerId: string,
  routes: readonly { id: string; name: string }[] = [],
) {
  const words = splitSearchWords(q);

  function containsEveryWord(trip: StoredTrip): boolean {
    const routeName = routes.find(({ id }) => id === trip.routeId)?.name ?? '';
    const text = `${getTripSearchText(trip)}\n${normalizeSearchText(routeName)}`;
    return words.every((word) => text.includes(word));
  }

  return (trip: StoredTrip): boolean => {
    const isDriver = trip.participants.some((item) => item.userId === viewerId && item.isDriver);
    return (
      hasParticipant(trip, viewerId) &&
      (!userId || hasParticipant(trip, userId)) &&
      (!role || isDriver === (role === 'driver')) &&
      (words.length === 0 || containsEveryWord(trip)) &&
      (!from || Date.parse(trip.tripAt) >= Date.parse(from)) &&
      (!to || Date.parse(trip.tripAt) <= Date.parse(to))
    );
  };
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
