import {
  getNetCents,
  getUserAmounts,
  listGroupTripAmounts,
  listTripAmounts,
  listTripDebts,
  type CurrencyCode,
  type Debt,
  type ParticipantAmounts,
} from '@pitsplit/shared';
import type { Trip, TripParticipant } from '@/lib/api/generated';
import { sortViewerFirst } from './describeTrip';

/** `isUnsaved` marks a trip whose creation failed or is on hold. */
type CountableTrip = Trip & { isUnsaved?: boolean };

/** How a change to a trip moves what `other` owes `user`. */
export interface BalanceEffect {
  user: TripParticipant;
  other: TripParticipant;
  currency: CurrencyCode;
  changeCents: number;
}

export function isTripCounted(trip: CountableTrip): boolean {
  return trip.status === 'active' && !trip.isUnsaved;
}

function listCountedDebts(trip: CountableTrip | null, currency: CurrencyCode): Debt[] {
  const isCounted = trip !== null && trip.currency === currency && isTripCounted(trip);
  return isCounted ? listTripDebts(trip) : [];
}

/** What a trip's figures owe the viewer: from `otherUserId` if given, otherwise from everyone. */
export function getTripNetCents(trip: Trip, viewerId: string, otherUserId?: string): number {
  if (otherUserId) return getNetCents(listTripDebts(trip), viewerId, otherUserId);
  return getAmountsNetCents(listTripAmounts(trip), viewerId);
}

/** What `amounts` add to the user's net. */
export function getAmountsNetCents(amounts: readonly ParticipantAmounts[], userId: string): number {
  const { paidCents, shareCents } = getUserAmounts(amounts, userId);
  return paidCents - shareCents;
}

/** What the trip adds to the nets of `groupId`: nothing unless it is counted there. */
export function listCountedGroupAmounts(
  trip: CountableTrip | null,
  groupId: string,
): ParticipantAmounts[] {
  return trip?.groupId === groupId && isTripCounted(trip) ? listGroupTripAmounts(trip) : [];
}

/**
 * Every pairwise balance that moves when `before` becomes `after`, or is deleted if that is null.
 * The viewer's pairs come first, with the viewer as `user`.
 */
export function listBalanceEffects(
  before: CountableTrip,
  after: Trip | null,
  viewerId: string,
): BalanceEffect[] {
  const versions = after ? [before, after] : [before];
  const participantsById = new Map(
    versions.flatMap((trip) => trip.participants).map((item) => [item.userId, item]),
  );
  const participants = sortViewerFirst([...participantsById.values()], viewerId);
  const debtsByCurrency = [...new Set(versions.map((trip) => trip.currency))].map((currency) => ({
    currency,
    previousDebts: listCountedDebts(before, currency),
    nextDebts: listCountedDebts(after, currency),
  }));

  return participants
    .flatMap((user, index) => participants.slice(index + 1).map((other) => ({ user, other })))
    .flatMap(({ user, other }) =>
      debtsByCurrency.map(({ currency, previousDebts, nextDebts }) => ({
        user,
        other,
        currency,
        changeCents:
          getNetCents(nextDebts, user.userId, other.userId) -
          getNetCents(previousDebts, user.userId, other.userId),
      })),
    )
    .filter((effect) => effect.changeCents !== 0);
}
