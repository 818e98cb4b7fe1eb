import {
  convertPaymentToDebt,
  getNetCents,
  isWithinVoidPeriod,
  LIMITS,
  type Payment,
} from '@pitsplit/shared';
import type { Dayjs } from 'dayjs';
import type { Settlement, UserKind, UserSummary } from '@/lib/api/generated';
import { formatDayAndTime, toLocalTime } from '@/lib/dates';
import type { Projected } from '@/lib/sync/projection/overlayWrites';
import type { MoneyFormatter } from './useMoneyFormatter';

export function isSettlementCounted({ voidedAt, isUnsaved }: Projected<Settlement>): boolean {
  return voidedAt === null && !isUnsaved;
}

/** How a payment moves what `otherUserId` owes the viewer. */
export function getSettlementNetCents(payment: Payment, viewerId: string, otherUserId: string) {
  return getNetCents([convertPaymentToDebt(payment)], viewerId, otherUserId);
}

export function describePayment(isPaidToViewer: boolean, otherUser: UserSummary): string {
  return isPaidToViewer ? `${otherUser.displayName} paid you` : `You paid ${otherUser.displayName}`;
}

/** `settlement` is one that `otherUser` recorded. */
export function describePossibleDuplicate(
  { amountCents, currency, paidAt }: Settlement,
  otherUser: UserSummary,
  formatAmount: MoneyFormatter,
): string {
  const amount = formatAmount(amountCents, currency);
  const time = formatDayAndTime(toLocalTime(paidAt));
  return `${otherUser.displayName} already marked ${amount} as paid (${time}), and it’s counted. Is this another payment?`;
}

/** The recording of a settlement and, if it was voided, that event too. */
export function listSettlementEvents(
  { paidAt, createdBy, voidedAt, voidedBy }: Settlement,
  otherUser: UserSummary,
  formatDate: (date: Dayjs) => string,
): string[] {
  const describeEvent = (time: string, verb: string, userId: string | null) =>
    `${formatDate(toLocalTime(time))} · ${verb} by ${userId === otherUser.id ? otherUser.displayName : 'you'}`;
  const recording = describeEvent(paidAt, 'marked', createdBy);
  return voidedAt ? [recording, describeEvent(voidedAt, 'voided', voidedBy)] : [recording];
}

/** Why a settlement cannot be voided, in the user's wording, or null if it can. */
export function findVoidRestriction(
  settlement: Projected<Settlement>,
  otherUser: { kind: UserKind; isRemoved: boolean },
  nowMs: number,
): string | null {
  if (settlement.voidedAt) return 'This payment was voided, so it doesn’t count.';
  if (settlement.isUnsaved) return 'This payment hasn’t been saved, so it doesn’t count.';
  if (otherUser.kind === 'deleted') return 'A payment with a retired player can’t be voided.';
  if (otherUser.isRemoved) return 'A payment with a removed guest can’t be voided.';
  if (!isWithinVoidPeriod(Date.parse(settlement.createdAt), nowMs)) {
    return `A payment can only be voided in its first ${LIMITS.settlementVoidDays} days.`;
  }
  return null;
}
