import type { CurrencyCode } from './currencies';
import { calculateDebts, type Debt, type ParticipantAmounts } from './debts';
import { sortByUserId } from './split';

// A trip or an expense stores nominal amounts. These functions apply its declines, so they are the
// only way to read what someone owes or has paid.

export interface DeclinableEntry {
  creatorId: string;
  declinedUserIds?: readonly string[];
}

export interface TripAmounts extends DeclinableEntry {
  currency: CurrencyCode;
  groupId?: string | null;
  debts?: readonly Debt[] | null;
  participants: readonly (ParticipantAmounts & {
    convertedShareCents?: number | null;
    convertedPaidCents?: number | null;
  })[];
}

export function hasDeclined(
  entry: Pick<DeclinableEntry, 'declinedUserIds'>,
  userId: string,
): boolean {
  return entry.declinedUserIds?.includes(userId) ?? false;
}

/** `declinedUserIds`, sorted, after `userId` declines or takes a decline back. */
export function updateDeclinedUserIds(
  declinedUserIds: readonly string[],
  userId: string,
  isDeclined: boolean,
): string[] {
  const otherIds = declinedUserIds.filter((id) => id !== userId);
  return isDeclined ? [...otherIds, userId].sort() : otherIds;
}

function getLiableUserId(entry: DeclinableEntry, userId: string): string {
  return hasDeclined(entry, userId) ? entry.creatorId : userId;
}

/**
 * Moves each decliner's amounts to the creator, who is added if absent. A decliner stays in the
 * result with zeros. The result is in userId order.
 */
export function passDeclinedAmounts(
  amounts: readonly ParticipantAmounts[],
  entry: DeclinableEntry,
): ParticipantAmounts[] {
  const createRow = (userId: string) => ({ userId, shareCents: 0, paidCents: 0 });
  const rowsByUserId = new Map(amounts.map(({ userId }) => [userId, createRow(userId)]));
  for (const { userId, shareCents, paidCents } of amounts) {
    const liableUserId = getLiableUserId(entry, userId);
    const row = rowsByUserId.get(liableUserId) ?? createRow(liableUserId);
    row.shareCents += shareCents;
    row.paidCents += paidCents;
    rowsByUserId.set(liableUserId, row);
  }
  return sortByUserId([...rowsByUserId.values()]);
}

/** Each user's share and payment, in the trip's currency. */
export function listTripAmounts(trip: TripAmounts): ParticipantAmounts[] {
  return passDeclinedAmounts(trip.participants, trip);
}

/** Each user's share and payment, in the currency of the trip's group. */
export function listGroupTripAmounts(trip: TripAmounts): ParticipantAmounts[] {
  const amounts = trip.participants.map((participant) => ({
    userId: participant.userId,
    shareCents: participant.convertedShareCents ?? participant.shareCents,
    paidCents: participant.convertedPaidCents ?? participant.paidCents,
  }));
  return passDeclinedAmounts(amounts, trip);
}

/** The row of `userId`, or zeros when `amounts` has none. */
export function getUserAmounts(
  amounts: readonly ParticipantAmounts[],
  userId: string,
): ParticipantAmounts {
  return amounts.find((row) => row.userId === userId) ?? { userId, shareCents: 0, paidCents: 0 };
}

/** Replaces the users of `debts`, nets those of one pair, and drops those of a user with themself. */
export function reassignDebts(
  debts: readonly Debt[],
  mapUserId: (userId: string) => string,
): Debt[] {
  const debtsByPair = new Map<string, Debt>();
  for (const debt of debts) {
    const debtorId = mapUserId(debt.debtorId);
    const creditorId = mapUserId(debt.creditorId);
    if (debtorId === creditorId) continue;
    const pairKey = [debtorId, creditorId].sort().join();
    const sum = debtsByPair.get(pairKey) ?? { debtorId, creditorId, amountCents: 0 };
    sum.amountCents += sum.debtorId === debtorId ? debt.amountCents : -debt.amountCents;
    debtsByPair.set(pairKey, sum);
  }
  return [...debtsByPair.values()]
    .filter(({ amountCents }) => amountCents !== 0)
    .map(({ debtorId, creditorId, amountCents }) =>
      amountCents > 0
        ? { debtorId, creditorId, amountCents }
        : { debtorId: creditorId, creditorId: debtorId, amountCents: -amountCents },
    );
}

/**
 * What the trip adds to pair balances: nothing for a trip in a group. The creator takes over each
 * decliner's debts as they were rounded, so a decline moves no one else's total.
 */
export function listTripDebts(trip: TripAmounts): Debt[] {
  if (trip.groupId) return [];
  const debts = trip.debts ?? calculateDebts(trip.participants);
  return reassignDebts(debts, (userId) => getLiableUserId(trip, userId));
}
