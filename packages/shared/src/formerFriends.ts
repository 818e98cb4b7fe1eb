import { calculateDebts, getNetCents, type ParticipantAmounts, type TripAmounts } from './debts';
import { getParticipantTotals, type CountedTrip } from './totals';
import { getLocalMonth } from './tripAt';

export interface ComparedTrip extends TripAmounts, CountedTrip {
  /** Only an `active` trip counts towards balances and distances. */
  status: string;
  tripAt: string;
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

const DISTANCE_FIELDS = ['totalKm', 'driverKm', 'electricDriverKm'] as const;

function getCreditedTotals(userId: string, trip: ComparedTrip) {
  const participant = listCountedParticipants(trip).find((other) => other.userId === userId);
  return participant && getParticipantTotals(trip, participant);
}

/** Moving a trip to another month raises that month's distance. */
function isDistanceRaised(userId: string, before: ComparedTrip, after: ComparedTrip): boolean {
  const isSameMonth = getLocalMonth(before.tripAt) === getLocalMonth(after.tripAt);
  const previous = isSameMonth ? getCreditedTotals(userId, before) : undefined;
  const next = getCreditedTotals(userId, after);
  return DISTANCE_FIELDS.some((field) => (next?.[field] ?? 0) > (previous?.[field] ?? 0));
}

/**
 * Why a trip may not change from `before` to `after` when `userId` is no longer its creator's
 * friend, or null if it may. `balance`: they would be worse off with some participant, in some
 * currency. `distance`: their total, driven or electric distance would grow in some month.
 */
export function findFormerFriendViolation(
  userId: string,
  before: ComparedTrip,
  after: ComparedTrip,
): 'balance' | 'distance' | null {
  if (isAnyBalanceLowered(userId, before, after)) return 'balance';
  return isDistanceRaised(userId, before, after) ? 'distance' : null;
}
