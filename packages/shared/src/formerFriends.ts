import type { CurrencyCode } from './currencies';
import { getNetCents } from './debts';
import { getUserAmounts, listTripAmounts, listTripDebts, type TripAmounts } from './entryAmounts';
import { listParticipantIds, type ParticipantInput } from './split';
import { getParticipantTotals, type CountedTrip } from './totals';
import { getLocalMonth } from './tripAt';

export interface ComparedTrip extends TripAmounts, CountedTrip {
  /** Only an `active` trip counts towards balances and distances. */
  status: string;
  tripAt: string;
  participants: readonly (TripAmounts['participants'][number] & ParticipantInput)[];
}

/** What the trip adds to the user's debts in `currency`. Negative when it leaves them in credit. */
function getDebtCents(trip: TripAmounts, userId: string, currency: CurrencyCode): number {
  if (trip.currency !== currency) return 0;
  const { shareCents, paidCents } = getUserAmounts(listTripAmounts(trip), userId);
  return shareCents - paidCents;
}

/** True when the edit from `previous` to `edited` raises the user's net debt in any currency. */
export function isDebtRaised(userId: string, edited: TripAmounts, previous: TripAmounts): boolean {
  return [previous.currency, edited.currency].some(
    (currency) => getDebtCents(edited, userId, currency) > getDebtCents(previous, userId, currency),
  );
}

function isAnyBalanceLowered(userId: string, before: ComparedTrip, after: ComparedTrip): boolean {
  const otherIds = [before.creatorId, ...[before, after].flatMap(listParticipantIds)];
  return [before.currency, after.currency].some((currency) => {
    const listDebts = (trip: ComparedTrip) =>
      trip.currency === currency && trip.status === 'active' ? listTripDebts(trip) : [];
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
  if (trip.status !== 'active') return undefined;
  const participant = trip.participants.find((other) => other.userId === userId);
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
