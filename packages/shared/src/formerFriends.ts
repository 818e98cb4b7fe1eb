import { calculateDebts, getNetCents, type ParticipantAmounts, type TripAmounts } from './debts';
import { getParticipantTotals, type CountedTrip } from './totals';

export interface ComparedTrip extends TripAmounts, CountedTrip {
  /** Only an `active` trip counts towards balances and distances. */
  status: string;
  participants: readonly (ParticipantAmounts & { isDriver: boolean; isOneWay: boolean })[];
}

function listCountedParticipants(trip: ComparedTrip): ComparedTrip['participants'] {
  return trip.status === 'active' ? trip.participants : [];
}

function isAnyBalanceLowered(userId: string, before: ComparedTrip, after: ComparedTrip): boolean {
  const otherIds = [...before.participants, ...after.participants].map((other) => other.userId);
  return [before.currency, after.currency].some((currency) => {
    const listDebts = (trip: ComparedTrip) =>
      trip.currency === currency ? calculateDebts(listCountedParticipants(trip)) : [];
    const debtsBefore = listDebts(before);
    const debtsAfter = listDebts(after);
    return otherIds.some(
      (otherId) =>
        getNetCents(debtsAfter, userId, otherId) < getNetCents(debtsBefore, userId, otherId),
    );
  });
}

function getCreditedDistances(userId: string, trip: ComparedTrip) {
  const participant = listCountedParticipants(trip).find((other) => other.userId === userId);
  return participant ? getParticipantTotals(trip, participant) : { totalKm: 0, driverKm: 0 };
}

function isDistanceRaised(userId: string, before: ComparedTrip, after: ComparedTrip): boolean {
  const previous = getCreditedDistances(userId, before);
  const next = getCreditedDistances(userId, after);
  return next.totalKm > previous.totalKm || next.driverKm > previous.driverKm;
}

/**
 * Why a trip may not change from `before` to `after` when `userId` is no longer its creator's
 * friend, or null if it may. `balance`: they would be worse off with some participant, in some
 * currency. `distance`: their total or driven distance would grow.
 */
export function findFormerFriendViolation(
  userId: string,
  before: ComparedTrip,
  after: ComparedTrip,
): 'balance' | 'distance' | null {
  if (isAnyBalanceLowered(userId, before, after)) return 'balance';
  return isDistanceRaised(userId, before, after) ? 'distance' : null;
}
