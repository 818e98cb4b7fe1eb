import type { CurrencyCode } from '@pitsplit/shared';
import { describeErrorCode } from '@/lib/api/errorMessages';
import type { LedgerEntry } from '@/lib/api/generated';
import type { StoredSettlement } from '../records';
import type { Refusal, Resolution, WriteFix } from './resource';
import type { SettlementCreatePayload } from './settlements';

type Parties = Pick<StoredSettlement, 'fromUser' | 'toUser' | 'currency'>;

/** What the ledger says now about the two parties of a refused payment. */
interface PaymentState {
  /** Null in a group, where a payment may be of any amount. */
  owedCents: number | null;
  canOverpay: boolean;
  lastSettlementId: string | null;
}

export function getLastSettlementId(entry: LedgerEntry, currency: CurrencyCode): string | null {
  return entry.lastSettlements.find((item) => item.currency === currency)?.settlementId ?? null;
}

/** The newest of `pendingSettlements` between the same two parties, in either direction. */
export function findLastPendingId(
  pendingSettlements: readonly StoredSettlement[] = [],
  { fromUser, toUser, currency }: Parties,
): string | null {
  const partyIds = [fromUser, toUser];
  const matches = pendingSettlements.filter(
    (item) =>
      item.currency === currency &&
      partyIds.includes(item.fromUser) &&
      partyIds.includes(item.toUser),
  );
  return matches.at(-1)?.id ?? null;
}

/** What `fromUser` owes, given the balances that someone has with `other`. */
function getOwedCents(other: Pick<LedgerEntry, 'user' | 'balances'> | undefined, payment: Parties) {
  const netCents =
    other?.balances.find((item) => item.currency === payment.currency)?.netCents ?? 0;
  return Math.max(0, payment.fromUser === other?.user.id ? netCents : -netCents);
}

function getPaymentState(
  { entity, counterparty, lastSettlementId }: SettlementCreatePayload,
  { entries, groups }: Refusal,
): PaymentState {
  if (counterparty) {
    const entry = entries?.find(({ user }) => user.id === counterparty.user.id);
    return {
      owedCents: getOwedCents(entry, entity),
      // The server puts a debt on the payment's recipient only if they are a friend, or record it.
      canOverpay: entry?.isFriend || entry?.isOwnGuest || entity.toUser === entity.createdBy,
      lastSettlementId: entry ? getLastSettlementId(entry, entity.currency) : lastSettlementId,
    };
  }
  if (entity.groupId !== null) {
    const { pendingSettlements } = groups?.find(({ id }) => id === entity.groupId) ?? {};
    const lastPendingId = findLastPendingId(pendingSettlements, entity);
    return { owedCents: null, canOverpay: true, lastSettlementId: lastPendingId };
  }
  const isParty = ({ user }: Pick<LedgerEntry, 'user'>) =>
    user.id === entity.fromUser || user.id === entity.toUser;
  const guest = entries?.find((entry) => entry.isOwnGuest && isParty(entry));
  return {
    owedCents: getOwedCents(guest?.guestBalances.find(isParty), entity),
    canOverpay: false,
    lastSettlementId: findLastPendingId(guest?.pendingSettlements, entity),
  };
}

/** A refused payment can be recorded again on top of the balance that the ledger has now. */
export function findConflictResolution(
  payload: SettlementCreatePayload,
  refusal: Refusal,
): Resolution {
  const { entity, counterparty } = payload;
  const { amountCents, currency } = entity;
  const { code, ledgerSequence, formatAmount } = refusal;
  const { owedCents, canOverpay, lastSettlementId } = getPaymentState(payload, refusal);
  const exceedsBalance = (cents: number) => owedCents !== null && cents > owedCents;
  const canRecord = canOverpay || !exceedsBalance(amountCents);
  const amount = formatAmount(amountCents, currency);
  const owedAmount = owedCents ? formatAmount(owedCents, currency) : 'Nothing';
  const buildAdvice = (sentence: string) =>
    [owedCents !== null && `${owedAmount} is owed now.`, canRecord && sentence]
      .filter(Boolean)
      .join(' ');

  const buildFix = (label: string, fixCents: number): WriteFix => ({
    kind: 'resubmit',
    label,
    operation: {
      kind: 'settlement.create',
      payload: {
        entity: { ...entity, amountCents: fixCents },
        counterparty,
        paidAt: entity.paidAt,
        lastSettlementId,
        ledgerSequence,
        allowOverpayment: exceedsBalance(fixCents),
      },
    },
  });

  if (code === 'newer_settlement') {
    return {
      reason: describeErrorCode(code),
      advice: buildAdvice(`Is this ${amount} a second payment? If it’s the same one, discard it.`),
      fixes: canRecord ? [buildFix('It’s a second payment', amountCents)] : [],
      canRetry: false,
    };
  }

  // In a group, only a payment to someone who has blocked the user is refused for its amount.
  if (owedCents === null) return { reason: describeErrorCode(code), fixes: [], canRetry: false };

  const fixes = canRecord ? [buildFix('Record anyway', amountCents)] : [];
  if (owedCents > 0 && owedCents < amountCents) {
    fixes.push(buildFix(`Record ${owedAmount}`, owedCents));
  }
  return {
    reason: 'The balance changed before this payment was sent.',
    advice: buildAdvice(`If the ${amount} really was paid, record it anyway.`),
    fixes,
    canRetry: false,
  };
}
