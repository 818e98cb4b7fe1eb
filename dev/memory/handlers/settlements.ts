import type { Payment } from '@pitsplit/shared';
import { ApiError, isSamePayment, requireFound } from '@pitsplit/shared/server';
import type { Settlement, SettlementInput } from '@/lib/api/generated';
import { listBalances, listPairSettlements } from '../balances';
import { applyOnce, notifyOtherUsers, type Context } from '../context';
import { settlementInputSchema } from '../schemas';
import { toUserSummary, type Store } from '../store';

function requireParty<Item extends Payment>({ user }: Context, payment: Item | undefined): Item {
  const isParty = user.id === payment?.fromUser || user.id === payment?.toUser;
  return requireFound(isParty ? payment : undefined, 'settlement of the caller');
}

function getOwedCents(store: Store, { fromUser, toUser, currency }: SettlementInput): number {
  const balance = listBalances(store, toUser, fromUser).find((item) => item.currency === currency);
  return Math.max(0, balance?.netCents ?? 0);
}

function assertPayable(store: Store, input: SettlementInput): void {
  const { fromUser, toUser, currency } = input;
  const newest = listPairSettlements(store, fromUser, toUser).findLast(
    (settlement) => settlement.currency === currency,
  );
  if (newest && newest.id !== input.lastSettlementId) {
    throw new ApiError('newer_settlement', 'A settlement is newer than lastSettlementId');
  }
  if (!input.allowOverpayment && input.amountCents > getOwedCents(store, input)) {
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
      overpaidCents: Math.max(0, input.amountCents - getOwedCents(store, input)),
      users: [...store.users.values()]
        .filter(({ id }) => id === input.fromUser || id === input.toUser)
        .map((party) => ({ ...toUserSummary(party), kind: party.kind })),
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
