import { presentTrip } from '@pitsplit/shared/server';
import type { ActivityItem, Trip } from '@/lib/api/generated';
import { listPairSettlements } from './balances';
import type { Context } from './context';
import { listSharedTrips } from './store';

/** The caller's trips of every status, newest first. `otherUserId` narrows them to one pair's. */
export function listVisibleTrips({ store, user }: Context, otherUserId = user.id): Trip[] {
  return listSharedTrips(store, user.id, otherUserId)
    .sort((a, b) => Date.parse(b.tripAt) - Date.parse(a.tripAt))
    .map((version) => presentTrip(version, user.id, store.users));
}

function getItemTimeMs(item: ActivityItem): number {
  return Date.parse(item.type === 'trip' ? item.trip.tripAt : item.settlement.paidAt);
}

/** The trips and settlements of the caller and `otherUserId`, newest first. */
export function listPairActivity(context: Context, otherUserId: string): ActivityItem[] {
  const settlements = listPairSettlements(context.store, context.user.id, otherUserId);
  return [
    ...listVisibleTrips(context, otherUserId).map((trip) => ({ type: 'trip' as const, trip })),
    ...settlements.map((settlement) => ({ type: 'settlement' as const, settlement })),
  ].sort((a, b) => getItemTimeMs(b) - getItemTimeMs(a));
}
