import { allocateCents } from './allocate';
import { sumNumbers } from './decimal';
import { sortByUserId } from './split';

export interface Debt {
  debtorId: string;
  creditorId: string;
  amountCents: number;
}

export interface ParticipantAmounts {
  userId: string;
  shareCents: number;
  paidCents: number;
}

/**
 * The pairwise debts of one trip. Each participant whose share exceeds their payment, in userId
 * order, owes the difference to the others in proportion to the credit that those still have.
 */
export function calculateDebts(participants: readonly ParticipantAmounts[]): Debt[] {
  const positions = sortByUserId(participants).map(({ userId, shareCents, paidCents }) => ({
    userId,
    creditCents: paidCents - shareCents,
  }));
  const debtors = positions.filter((position) => position.creditCents < 0);
  const creditors = positions.filter((position) => position.creditCents > 0);

  const debts: Debt[] = [];
  for (const debtor of debtors) {
    const amounts = allocateCents(
      -debtor.creditCents,
      creditors.map((creditor) => creditor.creditCents),
    );
    creditors.forEach((creditor, index) => {
      const amountCents = amounts[index] ?? 0;
      if (amountCents === 0) return;
      creditor.creditCents -= amountCents;
      debts.push({ debtorId: debtor.userId, creditorId: creditor.userId, amountCents });
    });
  }
  return debts;
}

/** What `otherUserId` owes `userId` under `debts`. Negative when `userId` is the one who owes. */
export function getNetCents(debts: readonly Debt[], userId: string, otherUserId: string): number {
  const sumDebts = (debtorId: string, creditorId: string) =>
    sumNumbers(
      debts
        .filter((debt) => debt.debtorId === debtorId && debt.creditorId === creditorId)
        .map((debt) => debt.amountCents),
    );
  return sumDebts(otherUserId, userId) - sumDebts(userId, otherUserId);
}
