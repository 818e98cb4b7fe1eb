import type {
  SavedRoute,
  SavedRouteInput,
  Settlement,
  SettlementInput,
  Trip,
  TripInput,
  Vehicle,
  VehicleInput,
} from '@/lib/api/generated';

/** The end points and road geometry that trips and saved routes share. */
export type RoutePath = Pick<
  Trip,
  'originLabel' | 'originLat' | 'originLng' | 'destLabel' | 'destLat' | 'destLng' | 'polyline'
>;

export function pickRoutePath(source: RoutePath): RoutePath {
  const { originLabel, originLat, originLng, destLabel, destLat, destLng, polyline } = source;
  return { originLabel, originLat, originLng, destLabel, destLat, destLng, polyline };
}

export function toTripInput(trip: Trip): TripInput {
  return {
    ...pickRoutePath(trip),
    id: trip.id,
    oneWayKm: trip.oneWayKm,
    isReturn: trip.isReturn,
    vehicleId: trip.vehicleId,
    routeId: trip.routeId,
    vehicleSnapshot: trip.vehicleSnapshot,
    price: trip.price,
    currency: trip.currency,
    tripAt: trip.tripAt,
    participants: trip.participants.map(({ userId, isDriver, isOneWay }) => ({
      userId,
      isDriver,
      isOneWay,
    })),
    payerIds: trip.payerIds,
    extraCosts: trip.extraCosts,
    fuelCostOverrideCents: trip.fuelCostOverrideCents,
    updatedAt: trip.updatedAt,
  };
}

export function toSettlementInput(
  { id, fromUser, toUser, amountCents, currency }: Settlement,
  lastSettlementId: string | null,
): SettlementInput {
  return { id, fromUser, toUser, amountCents, currency, lastSettlementId };
}

export function toVehicleInput({ priceUnit, lastUsedAt, ...input }: Vehicle): VehicleInput {
  return input;
}

export function toRouteInput(route: SavedRoute): SavedRouteInput {
  return { ...pickRoutePath(route), id: route.id, name: route.name, distanceKm: route.distanceKm };
}
