import type { CurrencyCode } from '@pitsplit/shared';
import type { LedgerEntry, Settlement } from '@/lib/api/generated';
import { getLastSettlementId } from '@/lib/sync/resources/settlementConflicts';
import type { SettlementBasis } from '@/lib/sync/resources/settlements';
import { getBalanceCents } from './balances';
import { isSettlementParty } from './settlements';

/** A payment that awaits the user's confirmation. */
export interface PaymentRequest {
  /** The balances when the user chose the amount, and the settlements that the user knows of. */
  entry: SettlementBasis;
  currency: CurrencyCode;
  amountCents: number;
  /** Someone else's settlement that may be this same payment. The confirmation asks about it. */
  possibleDuplicate: Settlement | undefined;
}

interface PaymentContext {
  viewerId: string;
  /** The entry when Settle Up opened. */
  initialEntry: SettlementBasis;
  entry: SettlementBasis;
  /** The settlements that other users recorded in the last 24 hours, as of the last sync. */
  recentSettlements: readonly Settlement[];
  nowMs: number;
}

export const DUPLICATE_PAYMENT_WINDOW_MS = 24 * 60 * 60 * 1000;

/**
 * The possible duplicate is a recent settlement of the same amount and direction, or else one that
 * arrived while Settle Up was open. `lastSettlements` includes an arrived settlement only if that
 * is the duplicate. Otherwise the server refuses the payment, and the user is asked then.
 */
export function buildPaymentRequest(
  currency: CurrencyCode,
  amountCents: number,
  { viewerId, initialEntry, entry, recentSettlements, nowMs }: PaymentContext,
): PaymentRequest {
  const otherUserId = entry.user.id;
  const isOtherUserPayer = getBalanceCents(entry, currency) > 0;
  const candidates = recentSettlements.filter(
    (settlement) =>
      settlement.groupId === null &&
      settlement.currency === currency &&
      [viewerId, otherUserId].every((userId) => isSettlementParty(settlement, userId)),
  );
  const lastSettlementId = getLastSettlementId(entry, currency);
  const arrivedSettlement = candidates.find(
    ({ id }) => id === lastSettlementId && id !== getLastSettlementId(initialEntry, currency),
  );
  const equalSettlement = candidates.find(
    (settlement) =>
      settlement.amountCents === amountCents &&
      (settlement.fromUser === otherUserId) === isOtherUserPayer &&
      nowMs - Date.parse(settlement.createdAt) <= DUPLICATE_PAYMENT_WINDOW_MS,
  );

  const possibleDuplicate = equalSettlement ?? arrivedSettlement;
  const isLastConfirmed = possibleDuplicate && possibleDuplicate.id === lastSettlementId;
  const { lastSettlements, ledgerSequence } = isLastConfirmed ? entry : initialEntry;
  return {
    entry: { ...entry, lastSettlements, ledgerSequence },
    currency,
    amountCents,
    possibleDuplicate,
  };
}

/** True while the balance is the one against which the user chose the amount. */
export function isRequestCurrent(request: PaymentRequest, entry: LedgerEntry): boolean {
  const { currency } = request;
  return getBalanceCents(request.entry, currency) === getBalanceCents(entry, currency);
}
