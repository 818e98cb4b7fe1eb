import { convertPaymentToDebt, getPaymentContribution } from '@pitsplit/shared';
import type { CachedLedger } from '../documents';
import type { StoredSettlement } from '../records';
import type { LedgerDraft } from './LedgerDraft';

/** The payment with each claimed guest replaced by their claimant, as the server stores it. */
export function resolveSettlementClaims(
  settlement: StoredSettlement,
  claims: CachedLedger['claims'],
): StoredSettlement {
  const findClaimant = (id: string) => claims.find(({ guestId }) => guestId === id)?.claimant;
  const { fromUser, toUser, users } = settlement;
  return {
    ...settlement,
    fromUser: findClaimant(fromUser)?.id ?? fromUser,
    toUser: findClaimant(toUser)?.id ?? toUser,
    users: users.map((user) => findClaimant(user.id) ?? user),
  };
}

/** Marks what the payment concerns as pending, and makes it the last that the phone knows. */
export function markSettlementPending(
  draft: LedgerDraft,
  settlement: StoredSettlement,
  isCreate: boolean,
) {
  const { id, groupId, currency, fromUser, toUser, users } = settlement;
  const createdSettlements = isCreate ? [settlement] : [];
  if (groupId !== null) {
    draft.getPendingGroup(groupId)?.pendingSettlements.push(...createdSettlements);
    return;
  }
  const isOwnPayment = fromUser === draft.userId || toUser === draft.userId;
  const otherParties = users.filter(
    (user) => user.id !== draft.userId && [fromUser, toUser].includes(user.id),
  );
  for (const user of otherParties) {
    if (isOwnPayment) {
      const entry = draft.getPendingEntry(user);
      const otherCurrencies = entry.lastSettlements.filter((item) => item.currency !== currency);
      if (isCreate) entry.lastSettlements = [...otherCurrencies, { currency, settlementId: id }];
    } else if (draft.entriesByUserId.get(user.id)?.isOwnGuest) {
      const entry = draft.getPendingEntry(user);
      entry.pendingSettlements = [...(entry.pendingSettlements ?? []), ...createdSettlements];
    }
  }
}

/** `sign` 1 adds the payment to the balances, and -1 subtracts it. */
export function addSettlementToLedger(
  draft: LedgerDraft,
  settlement: StoredSettlement,
  sign: 1 | -1,
): void {
  const { groupId, users } = settlement;
  if (groupId === null) draft.addDebts([convertPaymentToDebt(settlement)], settlement, sign);
  else
    draft
      .getPendingGroup(groupId)
      ?.addContribution(getPaymentContribution(settlement), users, sign);
}
