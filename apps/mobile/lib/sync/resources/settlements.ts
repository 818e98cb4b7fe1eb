import type { CurrencyCode } from '@pitsplit/shared';
import type { LedgerEntry, Settlement } from '@/lib/api/generated';
import type { Account } from '@/lib/session/account';
import type { Counterparty, SettlementWrite } from '../pendingWrite';
import { submitWrite } from '../submitWrite';

function getLastSettlementId(entry: LedgerEntry, currency: CurrencyCode): string | null {
  return entry.lastSettlements.find((item) => item.currency === currency)?.settlementId ?? null;
}

/**
 * Records a payment towards the balance with `entry`, from whichever of the two owes it.
 * `entry` is the projected entry as the user saw it when they chose the amount: if the other user
 * has recorded a payment since, the server refuses this one and the user is asked.
 */
export function recordSettlement(
  account: Account,
  entry: LedgerEntry,
  { currency, amountCents }: { currency: CurrencyCode; amountCents: number },
): Promise<void> {
  const { user, kind } = entry;
  const isOwed = entry.balances.some((item) => item.currency === currency && item.netCents > 0);
  const entity: Settlement = {
    id: account.createUuid(),
    fromUser: isOwed ? user.id : account.userId,
    toUser: isOwed ? account.userId : user.id,
    amountCents,
    currency,
    createdBy: account.userId,
    createdAt: new Date(account.getNowMs()).toISOString(),
    voidedAt: null,
    voidedBy: null,
  };
  const lastSettlementId = getLastSettlementId(entry, currency);
  return submitWrite(account, {
    kind: 'settlement.create',
    payload: { entity, counterparty: { user, kind }, lastSettlementId },
  });
}

/**
 * Sends a refused settlement again on top of the payments in the current `entry`: as a second
 * payment after `newer_settlement`, or with a lower `amountCents` after `overpayment`.
 */
export function resubmitSettlement(
  account: Account,
  write: SettlementWrite,
  entry: LedgerEntry,
  amountCents = write.payload.entity.amountCents,
): Promise<void> {
  const { entity, counterparty } = write.payload;
  const lastSettlementId = getLastSettlementId(entry, entity.currency);
  return submitWrite(account, {
    kind: 'settlement.create',
    payload: { entity: { ...entity, amountCents }, counterparty, lastSettlementId },
  });
}

export function voidSettlement(
  account: Account,
  settlement: Settlement,
  { user, kind }: Counterparty,
): Promise<void> {
  const voidedAt = new Date(account.getNowMs()).toISOString();
  return submitWrite(account, {
    kind: 'settlement.void',
    payload: {
      entity: { ...settlement, voidedAt, voidedBy: account.userId },
      counterparty: { user, kind },
    },
  });
}
