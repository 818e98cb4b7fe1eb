import {
  getLocalHour,
  listParticipantIds,
  splitEditedTrip,
  type ParticipantInput,
} from '@pitsplit/shared';
import type { Trip, TripInput, TripParticipant } from '@/lib/api/generated';
import { pickRoutePath, type RoutePath } from './routePath';

export type DraftParticipant = ParticipantInput & Pick<TripParticipant, 'displayName' | 'kind'>;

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
  > &
  Partial<Pick<Trip, 'groupId' | 'convertedTotalCents' | 'note' | 'vehicleOwnerId'>> & {
    /** Needed when the creator is not a participant. */
    creatorName?: string;
    participants: DraftParticipant[];
    /** When the user typed `price`, or null if they did not touch it. */
    priceTypedAt?: string | null;
  };

type TripIdentity = Pick<Trip, 'id' | 'creatorId' | 'updatedAt' | 'changedAt'>;

/** The trip that the server will return for `draft`, with the same split. `previous` is the version that it edits. */
export function buildTrip(
  draft: TripDraft,
  { id, creatorId, updatedAt, changedAt }: TripIdentity,
  previous?: Trip,
): Trip {
  const split = splitEditedTrip(draft, previous);
  const { nickname, fuelType, efficiency, efficiencyUnit } = draft.vehicleSnapshot;
  const participants = split.participants.flatMap((amounts) =>
    draft.participants
      .filter(({ userId }) => userId === amounts.userId)
      .map(({ displayName, kind }) => ({ ...amounts, displayName, kind })),
  );
  const participantIds = listParticipantIds(draft);
  const creator = participants.find(({ userId }) => userId === creatorId);

  return {
    id,
    creatorId,
    creatorName: creator?.displayName ?? draft.creatorName ?? previous?.creatorName ?? '',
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
    groupId: draft.groupId ?? null,
    convertedTotalCents: draft.convertedTotalCents ?? null,
    note: draft.note ?? null,
    vehicleOwnerId: draft.vehicleOwnerId ?? null,
    declinedUserIds:
      previous?.declinedUserIds.filter((userId) => participantIds.includes(userId)) ?? [],
    status: 'active',
  };
}

/** Omits each unused option, so that a write that an earlier release attempted keeps its body. */
export function toTripInput(trip: Trip): TripInput {
  return {
    ...pickRoutePath(trip),
    stops: trip.stops.length > 0 ? trip.stops : undefined,
    legDistancesKm: trip.legDistancesKm ?? undefined,
    id: trip.id,
    oneWayKm: trip.oneWayKm,
    isReturn: trip.isReturn,
    vehicleId: trip.vehicleId,
    routeId: trip.routeId,
    vehicleSnapshot: trip.vehicleSnapshot,
    price: trip.price,
    currency: trip.currency,
    tripAt: trip.tripAt,
    participants: trip.participants.map(({ userId, isDriver, isOneWay, riddenKm, shareCount }) => ({
      userId,
      isDriver,
      isOneWay,
      riddenKm: riddenKm ?? undefined,
      shareCount: shareCount === 1 ? undefined : shareCount,
    })),
    payerIds: trip.payerIds,
    extraCosts: trip.extraCosts,
    fuelCostOverrideCents: trip.fuelCostOverrideCents,
    groupId: trip.groupId ?? undefined,
    convertedTotalCents: trip.convertedTotalCents ?? undefined,
    note: trip.note ?? undefined,
    vehicleOwnerId: trip.vehicleOwnerId ?? undefined,
    updatedAt: trip.updatedAt,
  };
}
