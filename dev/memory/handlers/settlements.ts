import { isWithinVoidPeriod, type Payment } from '@pitsplit/shared';
import { ApiError, isSamePayment, requireFound } from '@pitsplit/shared/server';
import type { Settlement, SettlementInput } from '@/lib/api/generated';
import { listBalances, listPairSettlements } from '../balances';
import { applyOnce, type Context } from '../context';
import { settlementInputSchema } from '../schemas';
import type { Store } from '../store';

function requireParty<Item extends Payment>({ user }: Context, payment: Item | undefined): Item {
  const isParty = user.id === payment?.fromUser || user.id === payment?.toUser;
  return requireFound(isParty ? payment : undefined, 'settlement of the caller');
}

function assertPayable(store: Store, input: SettlementInput): void {
  const { fromUser, toUser, currency } = input;
  const settlements = listPairSettlements(store, fromUser, toUser).filter(
    (settlement) => settlement.currency === currency,
  );
  const lastKnownIndex = settlements.findIndex(({ id }) => id === input.lastSettlementId);
  if (settlements.slice(lastKnownIndex + 1).some(({ voidedAt }) => voidedAt === null)) {
    throw new ApiError('newer_settlement', 'A settlement is newer than lastSettlementId');
  }
  const balance = listBalances(store, toUser, fromUser).find((item) => item.currency === currency);
  if (input.amountCents > (balance?.netCents ?? 0)) {
    throw new ApiError('overpayment', 'amountCents exceeds the amount owed');
  }
}

export function createSettlement(context: Context): Settlement {
  const { store, events, user } = context;
  const input = requireParty(context, settlementInputSchema.parse(context.body));
  applyOnce(context, () => {
    const existing = store.settlements.get(input.id);
    if (existing && isSamePayment(existing, input)) return;
    if (existing) throw new ApiError('id_conflict', 'The id belongs to a different settlement');
    assertPayable(store, input);

    const { lastSettlementId, ...payment } = input;
    store.settlements.set(input.id, {
      ...payment,
      createdBy: user.id,
      createdAt: new Date().toISOString(),
      voidedAt: null,
      voidedBy: null,
    });
    events.publish('ledger.changed', [input.fromUser, input.toUser]);
  });
  return requireParty(context, store.settlements.get(input.id));
}

export function voidSettlement(context: Context): Settlement {
  const { store, events, user, pathId } = context;
  const settlement = requireParty(context, store.settlements.get(pathId));
  const partyIds = [settlement.fromUser, settlement.toUser];
  applyOnce(context, () => {
    if (settlement.voidedAt !== null) return;
    if (!isWithinVoidPeriod(Date.parse(settlement.createdAt), Date.now())) {
      throw new ApiError('void_unavailable', 'The settlement is too old');
    }
    if (partyIds.some((id) => store.users.get(id)?.kind === 'deleted')) {
      throw new ApiError('void_unavailable', 'The other user no longer exists');
    }
    settlement.voidedAt = new Date().toISOString();
    settlement.voidedBy = user.id;
    events.publish('ledger.changed', partyIds);
  });
  return settlement;
}
