import { presentTrip } from '@pitsplit/shared/server';
import type { ActivityItem, Settlement, Trip } from '@/lib/api/generated';
import { sortNewestFirst, toTripItem } from '@/lib/sync/listItems';
import { listPairSettlements } from './balances';
import type { Context } from './context';
import { listSharedTrips } from './store';

/** The caller's trips of every status, newest first. `otherUserId` narrows them to one pair's. */
export function listVisibleTrips({ store, user }: Context, otherUserId = user.id): Trip[] {
  return listSharedTrips(store, user.id, otherUserId)
    .sort((a, b) => Date.parse(b.tripAt) - Date.parse(a.tripAt))
    .map((version) => presentTrip(version, user.id, store.users));
}

/** The trips and `settlements` as one list, newest first. */
export function mergeItems(trips: Trip[], settlements: Settlement[]): ActivityItem[] {
  return sortNewestFirst([
    ...trips.map(toTripItem),
    ...settlements.map((settlement) => ({ type: 'settlement' as const, settlement })),
  ]);
}

/** The trips and settlements of the caller and `otherUserId`, newest first. */
export function listPairActivity(context: Context, otherUserId: string): ActivityItem[] {
  const settlements = listPairSettlements(context.store, context.user.id, otherUserId);
  return mergeItems(listVisibleTrips(context, otherUserId), settlements);
}
