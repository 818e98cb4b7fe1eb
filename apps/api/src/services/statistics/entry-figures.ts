import {
  DISTANCE_DECIMALS,
  divideRoundingHalfUp,
  EMPTY_TRIP_TOTALS,
  getExpenseTotalCents,
  getLocalMonth,
  getParticipantTotals,
  hasDeclined,
  isGhostRiderHour,
  listCountedParticipants,
  listExpenseAmounts,
  listGroupTripAmounts,
  scaleToInteger,
  type CurrencyCode,
  type ExpenseVersion,
} from '@pitsplit/shared';
import type { monthCategories, TripVersion, userTotals } from '../../db/schema';

type CategoryRow = typeof monthCategories.$inferSelect;
type Counters = Omit<typeof userTotals.$inferSelect, 'userId' | 'period' | 'currency'> &
  Pick<CategoryRow, 'expenseCount'>;

/** What one trip or expense adds to one user's totals. With a `sign` of -1 it is taken back. */
export type EntryFigures = Counters &
  Pick<CategoryRow, 'userId' | 'month' | 'currency' | 'type' | 'subjectIds'> & { sign: 1 | -1 };

/** The part of `totalCents` that `distance` of `totalDistance` costs. A refund stays negative. */
function prorateCents(totalCents: number, distance: bigint, totalDistance: bigint): number {
  const cents = divideRoundingHalfUp(BigInt(Math.abs(totalCents)) * distance, totalDistance);
  return Math.sign(totalCents) * Number(cents);
}

/** What driving `riddenKm` of the trip alone would have cost. */
function getSoloTripCents(trip: TripVersion, riddenKm: number): number {
  return prorateCents(
    trip.convertedTotalCents ?? trip.totalCost,
    scaleToInteger(riddenKm, DISTANCE_DECIMALS),
    scaleToInteger(trip.totalKm, DISTANCE_DECIMALS),
  );
}

/** A saved route is private, so it is the category of its owner only, who created the trip. */
function getTripCategory(
  trip: TripVersion,
  userId: string,
): Pick<CategoryRow, 'type' | 'subjectIds'> {
  if (trip.groupId !== null) return { type: 'group', subjectIds: [trip.groupId] };
  if (trip.routeId !== null && trip.creatorId === userId) {
    return { type: 'route', subjectIds: [trip.routeId] };
  }
  const participantIds = listCountedParticipants(trip).map((participant) => participant.userId);
  return { type: 'companions', subjectIds: participantIds.filter((id) => id !== userId).sort() };
}

/** A creator who is not on the trip spends the shares of those who declined it, and saves nothing. */
export function listTripFigures(
  trip: TripVersion,
  currency: CurrencyCode,
  sign: 1 | -1,
): EntryFigures[] {
  const participants = listCountedParticipants(trip);
  return listGroupTripAmounts(trip).map(({ userId, shareCents }) => {
    const participant = participants.find((candidate) => candidate.userId === userId);
    const totals = participant ? getParticipantTotals(trip, participant) : EMPTY_TRIP_TOTALS;
    return {
      userId,
      month: getLocalMonth(trip.tripAt),
      currency,
      sign,
      ...getTripCategory(trip, userId),
      ...totals,
      ghostRiderTripCount: isGhostRiderHour(trip.tripAtLocalHour) ? totals.tripCount : 0,
      expenseCount: 0,
      spendCents: shareCents,
      savedCents: participant ? getSoloTripCents(trip, totals.totalKm) - shareCents : 0,
    };
  });
}

/** Only a fill-up saves money, because it stands for the fuel cost of its group's trips. */
function getExpenseSavedCents(expense: ExpenseVersion, userId: string, shareCents: number): number {
  const weight = expense.shares.find((share) => share.userId === userId)?.weight ?? 0;
  if (expense.kind !== 'fuel' || weight === 0 || hasDeclined(expense, userId)) return 0;
  const totalCents = getExpenseTotalCents(expense);
  if (expense.splitMode !== 'distance') return totalCents - shareCents;
  const maxWeight = Math.max(...expense.shares.map((share) => share.weight));
  return prorateCents(totalCents, BigInt(weight), BigInt(maxWeight)) - shareCents;
}

export function listExpenseFigures(
  expense: ExpenseVersion,
  currency: CurrencyCode,
  sign: 1 | -1,
): EntryFigures[] {
  return listExpenseAmounts(expense).map(({ userId, shareCents }) => ({
    userId,
    month: getLocalMonth(expense.spentAt),
    currency,
    sign,
    type: 'group',
    subjectIds: [expense.groupId],
    ...EMPTY_TRIP_TOTALS,
    ghostRiderTripCount: 0,
    expenseCount: shareCents === 0 ? 0 : 1,
    spendCents: shareCents,
    savedCents: getExpenseSavedCents(expense, userId, shareCents),
  }));
}
