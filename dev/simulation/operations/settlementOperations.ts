import type { Settlement } from '@/lib/api/generated';
import { recordSettlement, voidSettlement } from '@/lib/sync/resources/settlements';
import type { Intent } from '../model';
import type { Phone } from '../phone';
import { listShownEntries, listShownSettlements } from '../phoneViews';
import type { Operation, OperationContext } from './context';

type Payment = Pick<Settlement, 'fromUser' | 'toUser' | 'currency' | 'amountCents'>;

/** A payment offsets a debt, so it counts as a debt in the opposite direction. */
function listPaymentDebts({ fromUser, toUser, currency, amountCents }: Payment) {
  return [{ debtorId: toUser, creditorId: fromUser, currency, amountCents }];
}

export function buildPaymentIntent(payment: Payment): Intent {
  const version = { label: String(payment.amountCents), debts: listPaymentDebts(payment) };
  return { version, previousDebts: [] };
}

/** Does nothing unless `phone` shows that much as owed, as in the Settle Up form. */
async function recordPayment(phone: Phone, payment: Payment): Promise<void> {
  const { userId } = phone.getAccount();
  const otherUserId = payment.toUser === userId ? payment.fromUser : payment.toUser;
  const entry = listShownEntries(phone.getAccount()).find(({ user }) => user.id === otherUserId);
  const netCents =
    entry?.balances.find((item) => item.currency === payment.currency)?.netCents ?? 0;
  if (!entry || payment.amountCents > (payment.toUser === userId ? netCents : -netCents)) return;
  await phone.performAction({ intent: buildPaymentIntent(payment) }, (account) =>
    recordSettlement(account, entry, payment),
  );
}

function drawPayment({ account, random }: OperationContext, otherUserIds?: string[]) {
  const balances = listShownEntries(account)
    .filter(({ user }) => otherUserIds?.includes(user.id) ?? true)
    .flatMap(({ user, balances }) => balances.map((balance) => ({ ...balance, id: user.id })));
  if (balances.length === 0) return null;

  const { id, netCents, currency } = random.pickItem(balances);
  const owedCents = Math.abs(netCents);
  return {
    fromUser: netCents > 0 ? id : account.userId,
    toUser: netCents > 0 ? account.userId : id,
    currency,
    amountCents: random.drawBoolean(0.4) ? owedCents : random.drawInteger(1, owedCents),
  };
}

export const settleBalance: Operation = (context) => {
  const payment = drawPayment(context);
  return payment && recordPayment(context.phone, payment);
};

export const settleOnBothSides: Operation = (context) => {
  const { phone, phones, account } = context;
  const otherPhone = context.random.pickItem(
    phones.filter((other) => other.getAccount().userId !== account.userId),
  );
  const payment = drawPayment(context, [otherPhone.getAccount().userId]);
  return (
    payment &&
    recordPayment(phone, payment)
      .then(otherPhone.restartAppIfKilled)
      .then(() => recordPayment(otherPhone, payment))
  );
};

export const voidRecentSettlement: Operation = ({ phone, account, random }) => {
  const entry = random.pickItem(listShownEntries(account));
  const settlement = listShownSettlements(account, entry.user.id).find(({ voidedAt }) => !voidedAt);
  if (!settlement) return null;
  const previousDebts = settlement.isUnsaved ? [] : listPaymentDebts(settlement);
  return phone.performAction(
    { entityId: settlement.id, intent: { version: null, previousDebts } },
    () => voidSettlement(account, settlement, entry),
  );
};
