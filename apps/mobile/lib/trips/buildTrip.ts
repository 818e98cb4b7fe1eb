import { getLocalHour, sortByUserId, splitTrip } from '@pitsplit/shared';
import type { Trip, TripInput, TripParticipant } from '@/lib/api/generated';
import { pickRoutePath, type RoutePath } from './routePath';

export type DraftParticipant = Omit<TripParticipant, 'shareCents' | 'paidCents'>;

/** What the user chooses about a trip. Every `Trip` is also a valid draft. */
export type TripDraft = RoutePath &
  Pick<
    Trip,
    | 'oneWayKm'
    | 'isReturn'
    | 'vehicleId'
    | 'vehicleSnapshot'
    | 'routeId'
    | 'price'
    | 'currency'
    | 'tripAt'
    | 'payerIds'
    | 'extraCosts'
    | 'fuelCostOverrideCents'
  > & {
    participants: DraftParticipant[];
    /** When the user typed `price`, or null if they did not touch it. */
    priceTypedAt?: string | null;
  };

type TripIdentity = Pick<Trip, 'id' | 'creatorId' | 'updatedAt' | 'changedAt'>;

/** The trip that the server will return for `draft`, with the same split. */
export function buildTrip(
  draft: TripDraft,
  { id, creatorId, updatedAt, changedAt }: TripIdentity,
): Trip {
  const split = splitTrip(draft);
  const { nickname, fuelType, efficiency, efficiencyUnit } = draft.vehicleSnapshot;
  const participants = sortByUserId(draft.participants).flatMap(({ userId, displayName, kind }) =>
    split.participants
      .filter((amounts) => amounts.userId === userId)
      .map((amounts) => ({ ...amounts, displayName, kind })),
  );

  return {
    id,
    creatorId,
    updatedAt,
    changedAt,
    changeSequence: 0,
    ...pickRoutePath(draft),
    ...split,
    participants,
    oneWayKm: draft.oneWayKm,
    isReturn: draft.isReturn,
    vehicleId: draft.vehicleId,
    vehicleSnapshot: { nickname, fuelType, efficiency, efficiencyUnit },
    routeId: draft.routeId,
    price: draft.price,
    currency: draft.currency,
    tripAt: draft.tripAt,
    tripAtLocalHour: getLocalHour(draft.tripAt),
    payerIds: draft.payerIds,
    extraCosts: draft.extraCosts,
    fuelCostOverrideCents: draft.fuelCostOverrideCents,
    status: 'active',
  };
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
