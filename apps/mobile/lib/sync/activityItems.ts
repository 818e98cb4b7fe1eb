import type { ActivityItem, StoredSettlement, StoredTrip } from './records';

export function toTripItem(trip: StoredTrip): ActivityItem {
  return { type: 'trip', trip };
}

export function getItemRecord(item: ActivityItem): StoredTrip | StoredSettlement {
  return item.type === 'trip' ? item.trip : item.settlement;
}

/** The time under which the item is listed. */
export function getItemTimeMs(item: ActivityItem): number {
  return Date.parse(item.type === 'trip' ? item.trip.tripAt : item.settlement.paidAt);
}

export function isItemWithUser(item: ActivityItem, userId: string): boolean {
  return item.type === 'trip'
    ? item.trip.participants.some((participant) => participant.userId === userId)
    : item.settlement.fromUser === userId || item.settlement.toUser === userId;
}
