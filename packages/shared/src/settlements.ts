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
