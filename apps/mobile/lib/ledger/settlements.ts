import {
  convertPaymentToDebt,
  getNetCents,
  isWithinVoidPeriod,
  LIMITS,
  type Payment,
} from '@pitsplit/shared';
import dayjs, { type Dayjs } from 'dayjs';
import type { Settlement, UserKind, UserSummary } from '@/lib/api/generated';
import type { Projected } from '@/lib/sync/projection/overlayWrites';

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

/** The recording of a settlement and, if it was voided, that event too. */
export function listSettlementEvents(
  { createdAt, createdBy, voidedAt, voidedBy }: Settlement,
  otherUser: UserSummary,
  formatDate: (date: Dayjs) => string,
): string[] {
  const describeEvent = (time: string, verb: string, userId: string | null) =>
    `${formatDate(dayjs(time))} · ${verb} by ${userId === otherUser.id ? otherUser.displayName : 'you'}`;
  const recording = describeEvent(createdAt, 'marked', createdBy);
  return voidedAt ? [recording, describeEvent(voidedAt, 'voided', voidedBy)] : [recording];
}

/** Why a settlement cannot be voided, in the user's wording, or null if it can. */
export function findVoidRestriction(
  settlement: Projected<Settlement>,
  otherUserKind: UserKind,
  nowMs: number,
): string | null {
  if (settlement.voidedAt) return 'This payment was voided, so it doesn’t count.';
  if (settlement.isUnsaved) return 'This payment hasn’t been saved, so it doesn’t count.';
  if (otherUserKind === 'deleted') return 'A payment with a retired player can’t be voided.';
  if (!isWithinVoidPeriod(Date.parse(settlement.createdAt), nowMs)) {
    return `A payment can only be voided in its first ${LIMITS.settlementVoidDays} days.`;
  }
  return null;
}
