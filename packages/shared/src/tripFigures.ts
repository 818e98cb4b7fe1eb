import type { CurrencyCode } from './currencies';
import { calculateDebts, type Debt, type TripAmounts } from './debts';

/** The amounts of one version of a trip that concern one user. */
export interface TripFigures {
  currency: CurrencyCode;
  shareCents: number;
  paidCents: number;
  /** The debts in which the user is the debtor or the creditor. */
  debts: Debt[];
}

/** Returns null when `userId` is not a participant. */
export function getTripFigures(
  { currency, participants }: TripAmounts,
  userId: string,
): TripFigures | null {
  const participant = participants.find((candidate) => candidate.userId === userId);
  if (!participant) return null;
  const { shareCents, paidCents } = participant;
  const debts = calculateDebts(participants).filter(
    ({ debtorId, creditorId }) => debtorId === userId || creditorId === userId,
  );
  return { currency, shareCents, paidCents, debts };
}
