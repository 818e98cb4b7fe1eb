import type { Payment } from '@pitsplit/shared';
import { ApiError, isSamePayment, requireFound } from '@pitsplit/shared/server';
import type { Settlement, SettlementInput } from '@/lib/api/generated';
import { listBalances, listPairSettlements } from '../balances';
import { applyOnce, notifyOtherUsers, type Context } from '../context';
import { settlementInputSchema } from '../schemas';
import type { Store } from '../store';

function requireParty<Item extends Payment>({ user }: Context, payment: Item | undefined): Item {
  const isParty = user.id === payment?.fromUser || user.id === payment?.toUser;
  return requireFound(isParty ? payment : undefined, 'settlement of the caller');
}

function assertPayable(store: Store, input: SettlementInput): void {
  const { fromUser, toUser, currency } = input;
  const newest = listPairSettlements(store, fromUser, toUser).findLast(
    (settlement) => settlement.currency === currency,
  );
  if (newest && newest.id !== input.lastSettlementId) {
    throw new ApiError('newer_settlement', 'A settlement is newer than lastSettlementId');
  }
  const balance = listBalances(store, toUser, fromUser).find((item) => item.currency === currency);
  if (!input.allowOverpayment && input.amountCents > (balance?.netCents ?? 0)) {
    throw new ApiError('overpayment', 'amountCents exceeds the amount owed');
  }
}

export function createSettlement(context: Context): Settlement {
  const { store, user } = context;
  const input = requireParty(context, settlementInputSchema.parse(context.body));
  applyOnce(context, 'ledger', () => {
    const existing = store.settlements.get(input.id);
    if (existing && isSamePayment(existing, input)) return;
    if (existing) throw new ApiError('id_conflict', 'The id belongs to a different settlement');
    assertPayable(store, input);

    const { lastSettlementId, ledgerSequence, allowOverpayment, paidAt, ...payment } = input;
    const createdAt = new Date().toISOString();
    store.settlements.set(input.id, {
      ...payment,
      createdBy: user.id,
      createdAt,
      paidAt: paidAt ?? createdAt,
      changeSequence: 0,
      voidedAt: null,
      voidedBy: null,
    });
    notifyOtherUsers(context, [input.fromUser, input.toUser]);
  });
  return requireParty(context, store.settlements.get(input.id));
}
