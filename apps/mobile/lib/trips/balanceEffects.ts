import { calculateDebts, getNetCents, type CurrencyCode, type Debt } from '@pitsplit/shared';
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
  return isCounted ? calculateDebts(trip.participants) : [];
}

/** What a trip's figures owe the viewer: from `otherUserId` if given, otherwise from everyone. */
export function getTripNetCents(trip: Trip, viewerId: string, otherUserId?: string): number {
  if (otherUserId) return getNetCents(calculateDebts(trip.participants), viewerId, otherUserId);
  const viewer = trip.participants.find(({ userId }) => userId === viewerId);
  return viewer ? viewer.paidCents - viewer.shareCents : 0;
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
