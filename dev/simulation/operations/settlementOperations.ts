import type { CurrencyCode } from '@pitsplit/shared';
import {
  recordGuestPayment,
  recordSettlement,
  voidSettlement,
} from '@/lib/sync/resources/settlements';
import type { Payment } from '../intent';
import { listShownEntries, listShownSettlements } from '../phoneViews';
import { continueOnPhone, findSecondPhone, type Operation, type OperationContext } from './context';

const VOIDED_PAYMENT_WINDOW = 2;

/** Does nothing unless `phone` shows that much as owed, as in the Settle Up form. */
async function recordPayment(
  { phone, account }: OperationContext,
  payment: Payment & { currency: CurrencyCode },
): Promise<void> {
  const { userId } = account;
  const otherUserId = payment.toUser === userId ? payment.fromUser : payment.toUser;
  const entry = listShownEntries(account).find(({ user }) => user.id === otherUserId);
  const netCents =
    entry?.balances.find((item) => item.currency === payment.currency)?.netCents ?? 0;
  if (!entry || payment.amountCents > (payment.toUser === userId ? netCents : -netCents)) return;
  await phone.performAction({ intent: { type: 'payment', payment, isConfirmed: false } }, () =>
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
  return payment && recordPayment(context, payment);
};

export const settleGuestBalance: Operation = ({ phone, account, random }) => {
  const balances = listShownEntries(account).flatMap((guest) =>
    guest.guestBalances.flatMap(({ user, balances }) =>
      balances.map((balance) => ({ ...balance, guest, otherId: user.id })),
    ),
  );
  if (balances.length === 0) return null;
  const { guest, otherId, currency, netCents } = random.pickItem(balances);
  const [fromUser, toUser] = netCents > 0 ? [otherId, guest.user.id] : [guest.user.id, otherId];
  const amountCents = random.drawInteger(1, Math.abs(netCents));
  const payment = { fromUser, toUser, currency, amountCents };
  return phone.performAction({ intent: { type: 'payment', payment, isConfirmed: false } }, () =>
    recordGuestPayment(account, guest, otherId, payment),
  );
};

export const settleOnBothSides: Operation = (context) => {
  const { phones, account } = context;
  const otherPhone = context.random.pickItem(
    phones.filter((other) => other.getAccount().userId !== account.userId),
  );
  const payment = drawPayment(context, [otherPhone.getAccount().userId]);
  return (
    payment &&
    recordPayment(context, payment)
      .then(() => continueOnPhone(context, otherPhone))
      .then((otherContext) => recordPayment(otherContext, payment))
  );
};

function listVoidablePayments({ account }: OperationContext) {
  return listShownEntries(account).flatMap((entry) =>
    listShownSettlements(account, entry)
      .filter(({ voidedAt }) => !voidedAt)
      .slice(0, VOIDED_PAYMENT_WINDOW)
      .map((settlement) => ({ settlement, entry })),
  );
}

type ShownPayment = ReturnType<typeof listVoidablePayments>[number];

function pickPayment(context: OperationContext): ShownPayment | null {
  const payments = listVoidablePayments(context);
  return payments.length > 0 ? context.random.pickItem(payments) : null;
}

function voidPayment({ phone }: OperationContext, { settlement, entry }: ShownPayment) {
  return phone.performAction({ entityId: settlement.id, intent: { type: 'removal' } }, (account) =>
    voidSettlement(account, settlement, entry),
  );
}

export const voidRecentPayment: Operation = (context) => {
  const payment = pickPayment(context);
  return payment && voidPayment(context, payment);
};

/** The second void comes from the other party, or from the same account's other phone. */
export const voidPaymentOnBothPhones: Operation = (context) => {
  const payment = pickPayment(context);
  if (!payment) return null;
  const otherPhone =
    context.phones.find((phone) => phone.getAccount().userId === payment.entry.user.id) ??
    findSecondPhone(context);
  if (!otherPhone) return null;

  return voidPayment(context, payment).then(async () => {
    const otherContext = await continueOnPhone(context, otherPhone);
    const samePayment = listVoidablePayments(otherContext).find(
      ({ settlement }) => settlement.id === payment.settlement.id,
    );
    if (samePayment) await voidPayment(otherContext, samePayment);
  });
};
