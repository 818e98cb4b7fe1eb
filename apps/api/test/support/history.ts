import { calculateDebts, splitExpense, splitTrip } from '@pitsplit/shared';
import { toExpenseEntry } from './recomputation';

// The records that accepted requests leave, as `recomputation.ts` takes them. Only the split of
// one entry comes from the product's code.

const AMOUNT_NAMES = ['shareCents', 'paidCents', 'convertedShareCents', 'convertedPaidCents'];

function mergeParticipants(first, second) {
  const merged = {
    ...first,
    isDriver: first.isDriver || second.isDriver,
    isOneWay: first.isOneWay && second.isOneWay,
  };
  for (const name of AMOUNT_NAMES.filter((name) => typeof first[name] === 'number')) {
    merged[name] += second[name];
  }
  return merged;
}

/** Each map holds the active records by id, with each claimed guest replaced by its claimant. */
export function createHistory() {
  const [trips, expenses, settlements] = [new Map(), new Map(), new Map()];
  const claimantIds = new Map();
  const resolveId = (userId) => claimantIds.get(userId) ?? userId;

  function replaceGuests(entry) {
    const participants = new Map();
    for (const row of entry.participants) {
      const [userId, earlierRow] = [resolveId(row.userId), participants.get(resolveId(row.userId))];
      participants.set(
        userId,
        earlierRow ? mergeParticipants(earlierRow, row) : { ...row, userId },
      );
    }
    entry.participants = [...participants.values()];
    entry.debts = entry.debts?.map((debt) => ({
      ...debt,
      debtorId: resolveId(debt.debtorId),
      creditorId: resolveId(debt.creditorId),
    }));
  }

  /** A decline outlives an edit while the user stays on the entry. */
  function saveEntry(entries, entry, creatorId) {
    replaceGuests(entry);
    const declinedUserIds = (entries.get(entry.id)?.declinedUserIds ?? []).filter((id) =>
      entry.participants.some(({ userId }) => userId === id),
    );
    entries.set(entry.id, { ...entry, creatorId, declinedUserIds });
  }

  function saveSettlement(input) {
    const [fromUser, toUser] = [input.fromUser, input.toUser].map(resolveId);
    if (fromUser === toUser) settlements.delete(input.id);
    else settlements.set(input.id, { ...input, fromUser, toUser });
  }

  return {
    trips,
    expenses,
    settlements,
    claimantIds,
    saveSettlement,
    saveTrip(input, creatorId) {
      const split = splitTrip(input);
      saveEntry(
        trips,
        { ...input, ...split, debts: calculateDebts(split.participants) },
        creatorId,
      );
    },
    saveExpense(input, creatorId) {
      saveEntry(expenses, toExpenseEntry({ ...input, shares: splitExpense(input) }), creatorId);
    },
    saveClaim(guestId, claimantId) {
      claimantIds.set(guestId, claimantId);
      [...trips.values(), ...expenses.values()].forEach(replaceGuests);
      [...settlements.values()].forEach(saveSettlement);
    },
  };
}
