import { FUEL_SOURCES } from '@pitsplit/shared';
import type { Projected } from '@/lib/sync/projection/overlayWrites';
import type { ProjectedGroup } from '@/lib/sync/projection/projectLedger';
import type { StoredExpense } from '@/lib/sync/records';
import {
  createExpense,
  deleteExpense,
  setExpenseDeclined,
  updateExpense,
} from '@/lib/sync/resources/expenses';
import { createGroup } from '@/lib/sync/resources/groups';
import { recordGroupPayment, voidSettlement } from '@/lib/sync/resources/settlements';
import { listShownEntries, listShownGroupEntries, listShownGroups } from '../phoneViews';
import type { Operation, OperationContext } from './context';
import { CURRENCIES, drawExpenseDraft, listMembers, pickGroup } from './drafts';

const MAX_GROUP_COUNT = 3;
/** A small window makes several phones change the same entry. */
const CHANGED_ENTRY_WINDOW = 4;

function pickRecentItem<Item>({ random }: OperationContext, items: Item[]): Item | undefined {
  return items.length > 0 ? random.pickItem(items.slice(0, CHANGED_ENTRY_WINDOW)) : undefined;
}

export const addGroup: Operation = ({ phone, account, random, label }) => {
  if (listShownGroups(account).length >= MAX_GROUP_COUNT) return null;
  const friends = listShownEntries(account)
    .filter(({ isFriend }) => isFriend && random.drawBoolean(0.8))
    .map(({ user }) => user);
  const group = {
    name: label,
    currency: random.pickItem(CURRENCIES),
    fuelSource: random.pickItem(FUEL_SOURCES),
    self: { id: account.userId, displayName: 'Me' },
    friends,
  };
  const intent = { type: 'group' as const, label, memberIds: friends.map(({ id }) => id) };
  return phone.performAction({ intent }, () => createGroup(account, group));
};

export const addExpense: Operation = (context) => {
  const group = pickGroup(context);
  if (!group) return null;
  const draft = drawExpenseDraft(context, group);
  return context.phone.performAction({ intent: { type: 'expense', draft } }, (account) =>
    createExpense(account, draft),
  );
};

export function listActiveExpenses({ account }: OperationContext): Projected<StoredExpense>[] {
  return listShownGroupEntries(account)
    .flatMap((entry) => (entry.type === 'expense' ? entry.expense : []))
    .filter(({ status }) => status === 'active');
}

export function editExpense(context: OperationContext, expense: StoredExpense) {
  const group = listShownGroups(context.account).find(({ id }) => id === expense.groupId);
  if (!group) return null;
  const draft = drawExpenseDraft(context, group);
  return context.phone.performAction(
    { entityId: expense.id, intent: { type: 'expense', draft } },
    (account) => updateExpense(account, expense, draft),
  );
}

export const changeRecentExpense: Operation = (context) => {
  const { phone, account, random } = context;
  const ownExpenses = listActiveExpenses(context).filter(
    (item) => item.creatorId === account.userId,
  );
  const expense = pickRecentItem(context, ownExpenses);
  if (!expense) return null;
  if (random.drawBoolean(0.75)) return editExpense(context, expense);
  return phone.performAction({ entityId: expense.id, intent: { type: 'removal' } }, () =>
    deleteExpense(account, expense),
  );
};

export const declineRecentExpense: Operation = (context) => {
  const { userId } = context.account;
  const expenses = listActiveExpenses(context).filter(
    ({ creatorId, payerId, shares }) =>
      creatorId !== userId &&
      (payerId === userId || shares.some((share) => share.userId === userId)),
  );
  const expense = pickRecentItem(context, expenses);
  if (!expense) return null;
  const isDeclined = !expense.declinedUserIds.includes(userId);
  return context.phone.performAction(
    { entityId: expense.id, intent: { type: 'decline', isDeclined } },
    (account) => setExpenseDeclined(account, expense, isDeclined),
  );
};

export function payInGroup(
  { phone }: OperationContext,
  group: ProjectedGroup,
  parties: { fromUser: string; toUser: string; amountCents: number },
) {
  const payment = { ...parties, currency: group.currency, groupId: group.id };
  return phone.performAction(
    { intent: { type: 'payment', payment, isConfirmed: false } },
    (account) => recordGroupPayment(account, group, parties),
  );
}

/** Either party records or voids a payment, and any member does so for a guest. */
function canHandlePayment(userId: string, group: ProjectedGroup, partyIds: string[]): boolean {
  const parties = listMembers(group).filter(({ id }) => partyIds.includes(id));
  return parties.length === 2 && parties.some(({ id, kind }) => id === userId || kind === 'guest');
}

export const makeSuggestedPayment: Operation = (context) => {
  const { account, random } = context;
  const suggestions = listShownGroups(account).flatMap((group) =>
    group.suggestedPayments
      .filter(({ fromUser, toUser }) => canHandlePayment(account.userId, group, [fromUser, toUser]))
      .map((payment) => ({ group, payment })),
  );
  if (suggestions.length === 0) return null;
  const { group, payment } = random.pickItem(suggestions);
  const amountCents = random.drawBoolean(0.5)
    ? payment.amountCents
    : random.drawInteger(1, 2 * payment.amountCents);
  return payInGroup(context, group, { ...payment, amountCents });
};

export const voidGroupPayment: Operation = (context) => {
  const { account } = context;
  const groups = listShownGroups(account);
  const settlements = listShownGroupEntries(account)
    .flatMap((entry) => (entry.type === 'settlement' ? entry.settlement : []))
    .filter(({ voidedAt, groupId, fromUser, toUser }) =>
      groups.some(
        (group) =>
          !voidedAt &&
          group.id === groupId &&
          canHandlePayment(account.userId, group, [fromUser, toUser]),
      ),
    );
  const settlement = pickRecentItem(context, settlements);
  if (!settlement) return null;
  return context.phone.performAction({ entityId: settlement.id, intent: { type: 'removal' } }, () =>
    voidSettlement(account, settlement),
  );
};
