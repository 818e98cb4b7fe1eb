import { getLocalHour, sortByUserId, splitTrip } from '@pitsplit/shared';
import type { Trip, TripParticipant } from '@/lib/api/generated';
import { pickRoutePath, type RoutePath } from '@/lib/sync/requestBodies';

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
  > & { participants: DraftParticipant[] };

type TripIdentity = Pick<Trip, 'id' | 'creatorId' | 'updatedAt' | 'changedAt'>;

/** The trip that the server will return for `draft`, with the same split. */
export function buildTrip(draft: TripDraft, identity: TripIdentity): Trip {
  const split = splitTrip(draft);
  const { nickname, fuelType, efficiency, efficiencyUnit } = draft.vehicleSnapshot;
  const participants = sortByUserId(draft.participants).flatMap(({ userId, displayName, kind }) =>
    split.participants
      .filter((amounts) => amounts.userId === userId)
      .map((amounts) => ({ ...amounts, displayName, kind })),
  );

  return {
    ...identity,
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
