import type { Payment } from '@pitsplit/shared';
import type { GroupMember, UserSummary } from '@/lib/api/generated';
import { DUPLICATE_PAYMENT_WINDOW_MS } from '@/lib/ledger/paymentRequest';
import type { LedgerFormat } from '@/lib/ledger/useLedgerFormat';
import type { ProjectedGroup } from '@/lib/sync/projection/projectLedger';
import type { StoredSettlement } from '@/lib/sync/records';
import { findMember, getObjectName, getSubjectName } from './members';

export interface MemberPayment extends Payment {
  payer: GroupMember;
  payee: GroupMember;
}

/** The suggested payments with their members. Those of `firstUserId`, if given, come first. */
export function listSuggestedPayments(
  group: ProjectedGroup,
  firstUserId?: string,
): MemberPayment[] {
  const isFirst = ({ fromUser, toUser }: Payment) =>
    Number(fromUser === firstUserId || toUser === firstUserId);
  return group.suggestedPayments
    .flatMap((payment) => {
      const payer = findMember(group, payment.fromUser);
      const payee = findMember(group, payment.toUser);
      return payer && payee ? { ...payment, payer, payee } : [];
    })
    .sort((a, b) => isFirst(b) - isFirst(a));
}

/** What the suggestions ask `fromUser` to pay `toUser`, or 0. */
export function getSuggestedCents(group: ProjectedGroup, { fromUser, toUser }: Partial<Payment>) {
  const suggestion = group.suggestedPayments.find(
    (payment) => payment.fromUser === fromUser && payment.toUser === toUser,
  );
  return suggestion?.amountCents ?? 0;
}

/** "Ben pays you", or "You pay Ben". */
export function describeDuePayment(payer: UserSummary, payee: UserSummary, format: LedgerFormat) {
  const verb = payer.id === format.viewerId ? 'pay' : 'pays';
  return `${getSubjectName(payer, format)} ${verb} ${getObjectName(payee, format)}`;
}

interface DuplicateContext {
  groupId: string | null;
  /** The settlements that other users recorded in the last 24 hours, as of the last sync. */
  recentSettlements: readonly StoredSettlement[];
  /** The ids that `recentSettlements` had when the form opened. */
  initialSettlementIds: readonly string[];
  nowMs: number;
}

/**
 * Another user's settlement between the same two users that may be `payment` itself: one that
 * arrived while the form was open, or else a recent one of the same amount and direction.
 */
export function findPossibleDuplicate(
  { fromUser, toUser, amountCents }: Payment,
  { groupId, recentSettlements, initialSettlementIds, nowMs }: DuplicateContext,
): StoredSettlement | undefined {
  const partyIds = [fromUser, toUser];
  const candidates = recentSettlements.filter(
    (settlement) =>
      settlement.groupId === groupId &&
      partyIds.includes(settlement.fromUser) &&
      partyIds.includes(settlement.toUser),
  );
  return (
    candidates.find(({ id }) => !initialSettlementIds.includes(id)) ??
    candidates.find(
      (settlement) =>
        settlement.fromUser === fromUser &&
        settlement.amountCents === amountCents &&
        nowMs - Date.parse(settlement.createdAt) <= DUPLICATE_PAYMENT_WINDOW_MS,
    )
  );
}
