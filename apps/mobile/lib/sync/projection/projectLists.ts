import { normalizeSearchText, splitSearchWords } from '@pitsplit/shared';
import { getItemTimeMs, isItemWithUser } from '../activityItems';
import type { ActivityItem, StoredSettlement, StoredTrip } from '../records';
import { projectSettlements } from '../resources/settlements';
import { projectTrips } from '../resources/trips';
import type { Projected } from './overlayWrites';
import type { TrackedWrite } from './trackWrites';

export interface TripFilter {
  userId?: string;
  role?: 'driver' | 'rider';
  /** Each word matches either location label or the saved route's name, ignoring case and accents. */
  q?: string;
  /** Inclusive bounds of `tripAt`, in ISO 8601. */
  from?: string;
  to?: string;
}

export type ProjectedActivityItem =
  | { type: 'trip'; trip: Projected<StoredTrip> }
  | { type: 'settlement'; settlement: Projected<StoredSettlement> };

/** The server's filter, for the trips that it has not filtered. `routes` are the viewer's own. */
export function createTripMatcher(
  { userId, role, q = '', from, to }: TripFilter,
  viewerId: string,
  routes: readonly { id: string; name: string }[] = [],
) {
  const words = splitSearchWords(q);

  function containsEveryWord({ originLabel, destLabel, routeId }: StoredTrip): boolean {
    const routeName = routes.find(({ id }) => id === routeId)?.name ?? '';
    const text = normalizeSearchText([originLabel, destLabel, routeName].join('\n'));
    return words.every((word) => text.includes(word));
  }

  return (trip: StoredTrip): boolean => {
    const isDriver = trip.participants.some((item) => item.userId === viewerId && item.isDriver);
    return (
      (!userId || trip.participants.some((participant) => participant.userId === userId)) &&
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

/** The trips and settlements between the viewer and `userId`, queued ones included. Newest first. */
export function projectActivity(
  items: readonly ActivityItem[],
  writes: readonly TrackedWrite[],
  userId: string,
): ProjectedActivityItem[] {
  const trips = items.flatMap((item) => (item.type === 'trip' ? [item.trip] : []));
  const settlements = items.flatMap((item) =>
    item.type === 'settlement' ? [item.settlement] : [],
  );

  return [
    ...projectSettlements(settlements, writes)
      .map((settlement) => ({ type: 'settlement' as const, settlement }))
      .filter((item) => isItemWithUser(item, userId)),
    ...projectTripList(trips, writes, (trip) => isItemWithUser({ type: 'trip', trip }, userId)).map(
      (trip) => ({ type: 'trip' as const, trip }),
    ),
  ].sort((a, b) => getItemTimeMs(b) - getItemTimeMs(a));
}
