import { convertPaymentToDebt, getPaymentContribution } from '@pitsplit/shared';
import { moveGroupNets } from '../groups/nets';
import { moveBalances } from '../ledger/movements';
import type { SettlementRow } from '../ledger/settlements';
import { recordSettlementNotifications } from '../notifications/record';
import type { Write } from '../writes';

/** Counts a stored settlement, or stops counting a voided one, and notifies its parties. */
export async function applySettlementEffects(
  write: Write,
  settlement: SettlementRow,
  { isReversal = false } = {},
): Promise<void> {
  const { id: settlementId, groupId, amountCents, currency } = settlement;
  const isVoided = settlement.voidedAt !== null;
  const reason = isVoided ? 'settlement_voided' : 'settlement_recorded';
  const payment = { ...settlement, amountCents: isVoided ? -amountCents : amountCents };

  const cause = { reason, settlementId, isReversal } as const;
  if (groupId) await moveGroupNets(write, cause, groupId, [], [getPaymentContribution(payment)]);
  else await moveBalances(write, cause, [{ ...convertPaymentToDebt(payment), currency }]);
  await recordSettlementNotifications(write, reason, settlement);
}
