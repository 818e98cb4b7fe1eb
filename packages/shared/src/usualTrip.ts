import type { CurrencyCode } from './currencies';
import { sortByUserId, type ExtraCost } from './split';

/** What a saved route fills in for its next trip. It never includes a price or a receipt total. */
export interface UsualTrip {
  vehicleId: string | null;
  isReturn: boolean;
  currency: CurrencyCode;
  participants: { userId: string; isDriver: boolean; isOneWay: boolean }[];
  payerIds: string[] | null;
  extraCosts: ExtraCost[];
}

/** Copies the usual fields of `trip` in a fixed order, so that equal choices serialize equally. */
export function toUsualTrip(trip: UsualTrip): UsualTrip {
  return {
    vehicleId: trip.vehicleId,
    isReturn: trip.isReturn,
    currency: trip.currency,
    participants: sortByUserId(trip.participants).map(({ userId, isDriver, isOneWay }) => ({
      userId,
      isDriver,
      isOneWay,
    })),
    payerIds: trip.payerIds && [...trip.payerIds].sort(),
    extraCosts: trip.extraCosts.map(({ kind, amountCents, payerId }) => ({
      kind,
      amountCents,
      payerId,
    })),
  };
}

export function isSameUsualTrip(a: UsualTrip, b: UsualTrip): boolean {
  return JSON.stringify(toUsualTrip(a)) === JSON.stringify(toUsualTrip(b));
}

/** A route that was saved without a usual trip takes that of the first trip logged on it. */
export function applyTripToUsualTrip(
  route: { id: string; usualTrip: UsualTrip | null },
  trip: UsualTrip & { routeId: string | null; status: string },
): UsualTrip | null {
  const isOnRoute = trip.routeId === route.id && trip.status === 'active';
  return route.usualTrip ?? (isOnRoute ? toUsualTrip(trip) : null);
}

/** The `lastTrip` of a route reply, which version 1.0 of the app reads instead of `usualTrip`. */
export function toLastTrip(usualTrip: UsualTrip | null) {
  return usualTrip && { ...usualTrip, fuelCostOverrideCents: null };
}
