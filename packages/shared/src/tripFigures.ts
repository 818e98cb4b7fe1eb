import type { CurrencyCode } from './currencies';
import type { Debt } from './debts';
import { listTripAmounts, listTripDebts, type TripAmounts } from './entryAmounts';

/** The amounts of one version of a trip that concern one user. */
export interface TripFigures {
  currency: CurrencyCode;
  shareCents: number;
  paidCents: number;
  /** The debts in which the user is the debtor or the creditor. */
  debts: Debt[];
}

/** Returns null when the trip has no amounts for `userId`. */
export function getTripFigures(trip: TripAmounts, userId: string): TripFigures | null {
  const amounts = listTripAmounts(trip).find((candidate) => candidate.userId === userId);
  if (!amounts) return null;
  const { shareCents, paidCents } = amounts;
  const debts = listTripDebts(trip).filter(
    ({ debtorId, creditorId }) => debtorId === userId || creditorId === userId,
  );
  return { currency: trip.currency, shareCents, paidCents, debts };
}
