import { normalizeSearchText } from '@pitsplit/shared';
import type { ActivityItem, Settlement, Trip } from '@/lib/api/generated';
import { projectSettlements, projectTrips, type Projected } from './overlayWrites';
import type { TrackedWrite } from './trackWrites';

export interface TripFilter {
  userId?: string;
  role?: 'driver' | 'rider';
  /** Matches either location label, ignoring case and accents. */
  q?: string;
  /** Inclusive bounds of `tripAt`, in ISO 8601. */
  from?: string;
  to?: string;
}

export type ProjectedActivityItem =
  | { type: 'trip'; trip: Projected<Trip> }
  | { type: 'settlement'; settlement: Projected<Settlement> };

export function matchesFilter(trip: Trip, filter: TripFilter, viewerId: string): boolean {
  const { userId, role, q, from, to } = filter;
  const isDriver = trip.participants.some((item) => item.userId === viewerId && item.isDriver);
  const labels = [trip.originLabel, trip.destLabel];
  return (
    (!userId || trip.participants.some((participant) => participant.userId === userId)) &&
    (!role || isDriver === (role === 'driver')) &&
    (!q || labels.some((label) => normalizeSearchText(label).includes(normalizeSearchText(q)))) &&
    (!from || Date.parse(trip.tripAt) >= Date.parse(from)) &&
    (!to || Date.parse(trip.tripAt) <= Date.parse(to))
  );
}

function getTimeMs(item: ProjectedActivityItem): number {
  return Date.parse(item.type === 'trip' ? item.trip.tripAt : item.settlement.createdAt);
}

/** The trips that the server matched to `filter`, plus the queued ones that match it. Newest first. */
export function projectTripList(
  trips: readonly Trip[],
  writes: readonly TrackedWrite[],
  filter: TripFilter,
  viewerId: string,
): Projected<Trip>[] {
  return projectTrips(trips, writes)
    .filter((trip) => trip.syncState === 'synced' || matchesFilter(trip, filter, viewerId))
    .sort((a, b) => Date.parse(b.tripAt) - Date.parse(a.tripAt));
}

/** The trips and settlements between the viewer and `userId`, queued ones included. Newest first. */
export function projectActivity(
  items: readonly ActivityItem[],
  writes: readonly TrackedWrite[],
  userId: string,
  viewerId: string,
): ProjectedActivityItem[] {
  const trips = items.flatMap((item) => (item.type === 'trip' ? [item.trip] : []));
  const settlements = items.flatMap((item) =>
    item.type === 'settlement' ? [item.settlement] : [],
  );

  return [
    ...projectSettlements(settlements, writes)
      .filter(({ fromUser, toUser }) => fromUser === userId || toUser === userId)
      .map((settlement) => ({ type: 'settlement' as const, settlement })),
    ...projectTripList(trips, writes, { userId }, viewerId).map((trip) => ({
      type: 'trip' as const,
      trip,
    })),
  ].sort((a, b) => getTimeMs(b) - getTimeMs(a));
}
