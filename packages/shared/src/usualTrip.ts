import type { CurrencyCode } from './currencies';
import { sortByUserId, type ExtraCost, type ParticipantInput, type ParticipantRole } from './split';

/** What a saved route fills in for its next trip. It never includes a price or a receipt total. */
export interface UsualTrip {
  groupId: string | null;
  /** Null also when the vehicle is that of another member of the group. */
  vehicleId: string | null;
  isReturn: boolean;
  currency: CurrencyCode;
  participants: ParticipantRole[];
  payerIds: string[] | null;
  extraCosts: ExtraCost[];
}

/** A trip, a request or a stored usual trip, each of which may omit the options that it does not use. */
export interface UsualTripSource extends Omit<UsualTrip, 'groupId' | 'participants'> {
  groupId?: string | null;
  participants: readonly ParticipantInput[];
}

/** Copies the usual fields of `trip` in a fixed order, so that equal choices serialize equally. */
export function toUsualTrip(trip: UsualTripSource): UsualTrip {
  return {
    groupId: trip.groupId ?? null,
    vehicleId: trip.vehicleId,
    isReturn: trip.isReturn,
    currency: trip.currency,
    participants: sortByUserId(trip.participants).map(
      ({ userId, isDriver, isOneWay = false, riddenKm = null, shareCount = 1 }) => ({
        userId,
        isDriver,
        isOneWay,
        riddenKm,
        shareCount,
      }),
    ),
    payerIds: trip.payerIds && [...trip.payerIds].sort(),
    extraCosts: trip.extraCosts.map(({ kind, amountCents, payerId }) => ({
      kind,
      amountCents,
      payerId,
    })),
  };
}

export function isSameUsualTrip(a: UsualTripSource, b: UsualTripSource): boolean {
  return JSON.stringify(toUsualTrip(a)) === JSON.stringify(toUsualTrip(b));
}

/** Gives the roles of `replacedUserId` to `userId`. If both take part, a driver's role wins. */
export function replaceUsualTripUser(
  source: UsualTripSource,
  replacedUserId: string,
  userId: string,
): UsualTrip {
  const mapUserId = (id: string) => (id === replacedUserId ? userId : id);
  const replaced = source.participants.find((item) => item.userId === replacedUserId);
  if (!replaced) return toUsualTrip(source);
  const own = source.participants.find((item) => item.userId === userId);
  const kept = own && (own.isDriver || !replaced.isDriver) ? own : replaced;
  const others = source.participants.filter((item) => item !== replaced && item !== own);
  return toUsualTrip({
    ...source,
    participants: [...others, { ...kept, userId }],
    payerIds: source.payerIds && [...new Set(source.payerIds.map(mapUserId))],
    extraCosts: source.extraCosts.map((cost) => ({ ...cost, payerId: mapUserId(cost.payerId) })),
  });
}

/** A route that was saved without a usual trip takes that of the first trip logged on it. */
export function applyTripToUsualTrip(
  route: { id: string; usualTrip: UsualTrip | null },
  trip: UsualTripSource & { routeId: string | null; status: string },
): UsualTrip | null {
  const isOnRoute = trip.routeId === route.id && trip.status === 'active';
  return route.usualTrip ?? (isOnRoute ? toUsualTrip(trip) : null);
}

/** The `lastTrip` of a route reply, which version 1.0 of the app reads instead of `usualTrip`. */
export function toLastTrip(usualTrip: UsualTrip | null) {
  return usualTrip && { ...usualTrip, fuelCostOverrideCents: null };
}
