import { getPriceUnit } from '@pitsplit/shared';
import type { SavedRoute, Trip, Vehicle } from '@/lib/api/generated';
import { getEntityId, isWriteOf } from '../pendingWrite';
import { overlayWrites, type Projected } from './overlayWrites';
import type { TrackedWrite } from './trackWrites';

/** The trips of the pending creates and edits that follow the last write to the record `entityId`. */
function listLaterTrips(writes: readonly TrackedWrite[], entityId: string): Trip[] {
  const lastWriteIndex = writes.map(getEntityId).lastIndexOf(entityId);
  return writes
    .slice(lastWriteIndex + 1)
    .filter((write) => isWriteOf('trip', write))
    .filter((write) => write.state === 'pending' && write.kind !== 'trip.delete')
    .map((write) => write.payload.entity);
}

function isLatestUse(trip: Trip, lastUsedAt: string | null): boolean {
  return lastUsedAt === null || Date.parse(trip.tripAt) >= Date.parse(lastUsedAt);
}

function isPendingDeletion(writes: readonly TrackedWrite[], entityId: string): boolean {
  return writes.some(
    (write) =>
      write.state === 'pending' &&
      write.kind.endsWith('.delete') &&
      getEntityId(write) === entityId,
  );
}

function applyTripToVehicle(vehicle: Projected<Vehicle>, trip: Trip): Projected<Vehicle> {
  const setsPrice =
    trip.vehicleId === vehicle.id &&
    getPriceUnit(trip.vehicleSnapshot.efficiencyUnit) === vehicle.priceUnit &&
    isLatestUse(trip, vehicle.lastUsedAt);
  if (!setsPrice) return vehicle;
  return {
    ...vehicle,
    lastPrice: trip.price,
    lastPriceCurrency: trip.currency,
    lastUsedAt: trip.tripAt,
  };
}

function applyTripToRoute(route: Projected<SavedRoute>, trip: Trip): Projected<SavedRoute> {
  if (trip.routeId !== route.id || !isLatestUse(trip, route.lastUsedAt)) return route;
  const { vehicleId, isReturn, currency, participants } = trip;
  const { payerIds, extraCosts, fuelCostOverrideCents } = trip;
  return {
    ...route,
    lastUsedAt: trip.tripAt,
    lastTrip: {
      vehicleId,
      isReturn,
      currency,
      participants,
      payerIds,
      extraCosts,
      fuelCostOverrideCents,
    },
  };
}

/** Vehicles with their pending changes, and with the price of a pending trip as their last price. */
export function projectVehicles(
  vehicles: readonly Vehicle[],
  writes: readonly TrackedWrite[],
): Projected<Vehicle>[] {
  const vehicleWrites = writes.filter((write) => isWriteOf('vehicle', write));
  return overlayWrites(vehicles, vehicleWrites)
    .filter((vehicle) => !isPendingDeletion(writes, vehicle.id))
    .map((vehicle) => listLaterTrips(writes, vehicle.id).reduce(applyTripToVehicle, vehicle));
}

/** Saved routes with their pending changes and latest pending trip, most recently used first. */
export function projectRoutes(
  routes: readonly SavedRoute[],
  writes: readonly TrackedWrite[],
): Projected<SavedRoute>[] {
  const routeWrites = writes.filter((write) => isWriteOf('route', write));
  const getLastUsedMs = ({ lastUsedAt }: SavedRoute) => (lastUsedAt ? Date.parse(lastUsedAt) : 0);
  return overlayWrites(routes, routeWrites)
    .filter((route) => !isPendingDeletion(writes, route.id))
    .map((route) => listLaterTrips(writes, route.id).reduce(applyTripToRoute, route))
    .sort((a, b) => getLastUsedMs(b) - getLastUsedMs(a));
}
