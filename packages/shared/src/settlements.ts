import type { Debt } from './debts';
import { LIMITS } from './limits';

const VOID_PERIOD_MS = LIMITS.settlementVoidDays * 24 * 60 * 60 * 1000;

export interface Payment {
  fromUser: string;
  toUser: string;
  amountCents: number;
}

/** A payment moves a balance exactly as a debt in the opposite direction does. */
export function convertPaymentToDebt({ fromUser, toUser, amountCents }: Payment): Debt {
  return { debtorId: toUser, creditorId: fromUser, amountCents };
}

export function isWithinVoidPeriod(createdAtMs: number, nowMs: number): boolean {
  return nowMs - createdAtMs <= VOID_PERIOD_MS;
}

/** `lastSettlementId` is a precondition and not content, so a retry may carry a different one. */
export function isSamePayment(
  stored: Payment & { currency: string },
  input: Payment & { currency: string },
): boolean {
  const fields = ['fromUser', 'toUser', 'amountCents', 'currency'] as const;
  return fields.every((field) => stored[field] === input[field]);
}
