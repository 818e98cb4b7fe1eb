import {
  buildExpenseVersion,
  getExpenseContribution,
  listExpenseParticipantIds,
  reassignExpense,
  type ExpenseRequest,
} from '@pitsplit/shared';
import { z } from 'zod';
import * as api from '@/lib/api/generated';
import { getExpenseTitle } from '@/lib/expenses/describeExpense';
import type { LedgerDraft } from '../projection/LedgerDraft';
import { overlayWrites, type Projected } from '../projection/overlayWrites';
import type { TrackedWrite } from '../projection/trackWrites';
import { expenseSchema, type StoredExpense } from '../records';
import {
  applyEntryOperation,
  buildDeclinePayload,
  buildDeletePayload,
  getEditTimes,
  getPreviousVersion,
  listGuestIds,
  toClaimantIds,
} from './entries';
import { buildNavigationFix, createKindGuard, type Resource, type WriteContext } from './resource';

/** `previous` is the version that the user saw, which the ledger counted at that time. */
const changePayloadSchema = z.object({ entity: expenseSchema, previous: expenseSchema });

export const expenseOperationSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('expense.create'), payload: z.object({ entity: expenseSchema }) }),
  z.object({ kind: z.enum(['expense.update', 'expense.delete']), payload: changePayloadSchema }),
  z.object({
    kind: z.enum(['expense.decline', 'expense.undecline']),
    payload: changePayloadSchema.extend({ userId: z.string() }),
  }),
]);

type ExpenseOperation = z.output<typeof expenseOperationSchema>;

/** What the user chooses about an expense. `users` names its payer, its shares and its creator. */
export type ExpenseDraft = Omit<ExpenseRequest, 'id' | 'updatedAt'> & {
  users: readonly api.KnownUser[];
};

const KINDS = {
  'expense.create': { action: 'create', label: 'New cost' },
  'expense.update': { action: 'update', label: 'Cost edited' },
  'expense.delete': { action: 'remove', label: 'Cost deleted' },
  'expense.decline': { action: 'update', label: 'Cost declined' },
  'expense.undecline': { action: 'update', label: 'Decline taken back' },
} as const;

export const isExpenseWrite = createKindGuard(KINDS);

/** The expense that the server will return for `draft`. `previous` is the version that it edits. */
export function buildExpense(
  draft: ExpenseDraft,
  identity: Pick<StoredExpense, 'id' | 'creatorId' | 'updatedAt' | 'changedAt'>,
  previous?: StoredExpense,
): StoredExpense {
  const { id, creatorId, updatedAt, changedAt } = identity;
  const version = buildExpenseVersion({ ...draft, id, updatedAt }, creatorId, previous);
  const namedIds = [creatorId, ...listExpenseParticipantIds(version)];
  const users = draft.users.filter((user) => namedIds.includes(user.id));
  return { ...version, changedAt, users, changeSequence: 0 };
}

function toExpenseInput(expense: StoredExpense): api.ExpenseInput {
  return {
    id: expense.id,
    groupId: expense.groupId,
    kind: expense.kind,
    title: expense.title,
    amountCents: expense.amountCents,
    currency: expense.currency,
    convertedTotalCents: expense.convertedTotalCents,
    payerId: expense.payerId,
    shares: expense.shares.map(({ userId, weight }) => ({ userId, weight })),
    splitMode: expense.splitMode,
    tripIds: expense.tripIds,
    spentAt: expense.spentAt,
    updatedAt: expense.updatedAt,
  };
}

function applyOperation(current: StoredExpense, operation: ExpenseOperation) {
  return applyEntryOperation(current, operation, (edited) => buildExpense(edited, edited, current));
}

function listVersions(operation: ExpenseOperation): StoredExpense[] {
  return [operation.payload.entity, getPreviousVersion(operation) ?? []].flat();
}

function addExpenseToLedger(draft: LedgerDraft, expense: StoredExpense, sign: 1 | -1) {
  if (expense.status !== 'active') return;
  const groupDraft = draft.getPendingGroup(expense.groupId);
  groupDraft?.addContribution(getExpenseContribution(expense), expense.users, sign);
  if (sign === 1) groupDraft?.includeTime(expense.spentAt);
}

export const expenseResource: Resource<ExpenseOperation> = {
  kinds: KINDS,
  changedResource: 'ledger',
  icon: 'receipt-text-outline',

  sendWrite(request, { kind, payload: { entity } }) {
    const path = { id: entity.id };
    switch (kind) {
      case 'expense.create':
        return api.createExpense({ ...request, body: toExpenseInput(entity) });
      case 'expense.update':
        return api.updateExpense({ ...request, path, body: toExpenseInput(entity) });
      case 'expense.delete':
        return api.deleteExpense({ ...request, path });
      case 'expense.decline':
        return api.declineExpense({ ...request, path });
      case 'expense.undecline':
        return api.undeclineExpense({ ...request, path });
    }
  },

  describeWrite: ({ payload: { entity } }, { formatAmount }) => ({
    subject: getExpenseTitle(entity),
    amount: formatAmount(entity.amountCents, entity.currency),
  }),

  findResolution({ kind, payload }, { code }) {
    const isEditable = kind === 'expense.create' || kind === 'expense.update';
    const isStale = code === 'stale_edit';
    return {
      reason: isStale ? 'This cost was changed more recently on another phone.' : undefined,
      fixes: isEditable ? [buildNavigationFix(`/expenses/${payload.entity.id}/edit`)] : [],
      // A stale edit keeps its `updatedAt`, so the server would refuse it again.
      canRetry: !isStale,
    };
  },

  listAffectedUserIds: (operation) => listVersions(operation).flatMap(listExpenseParticipantIds),

  listGuestIds: ({ payload }) => listGuestIds(payload.entity.users),

  getGroupId: ({ payload }) => payload.entity.groupId,

  listReferencedIds: ({ payload }) => payload.entity.tripIds,

  replaceUser(operation, replacedUserId, user) {
    const replaceId = (id: string) => (id === replacedUserId ? user.id : id);
    const replaceInExpense = (expense: StoredExpense): StoredExpense => {
      const draft = {
        ...expense,
        payerId: replaceId(expense.payerId),
        shares: expense.shares.map((share) => ({ ...share, userId: replaceId(share.userId) })),
        users: expense.users.map((item) =>
          item.id === replacedUserId ? { ...item, ...user } : item,
        ),
      };
      // The user ids decide who gets a remainder, so the expense is split again.
      return { ...buildExpense(draft, expense, expense), status: expense.status };
    };
    const [entity, previous] = listVersions(operation).map(replaceInExpense);
    const payload = { ...operation.payload, entity, previous };
    return expenseOperationSchema.parse({ kind: operation.kind, payload });
  },

  replaceStoppedWrite(operation, stopped) {
    if (operation.kind === 'expense.create' || stopped.kind === 'expense.create') {
      const entity = { ...operation.payload.entity, changedAt: null };
      return { kind: 'expense.create', payload: { entity } };
    }
    const payload = { ...operation.payload, previous: stopped.payload.previous };
    return expenseOperationSchema.parse({ kind: operation.kind, payload });
  },

  projectLedger(draft, operation, isApplied) {
    const { entity } = operation.payload;
    draft.getPendingGroup(entity.groupId);
    if (isApplied) return;
    const resolveClaims = (expense: StoredExpense) =>
      reassignExpense(expense, toClaimantIds(draft.claims));
    const stored = draft.expensesById.get(entity.id) ?? getPreviousVersion(operation);
    const before = stored && resolveClaims(stored);
    const after = resolveClaims(before ? applyOperation(before, operation) : entity);
    if (before) addExpenseToLedger(draft, before, -1);
    addExpenseToLedger(draft, after, 1);
    draft.expensesById.set(entity.id, after);
  },
};

export function projectExpenses(
  expenses: readonly StoredExpense[],
  writes: readonly TrackedWrite[],
): Projected<StoredExpense>[] {
  return overlayWrites(expenses, writes.filter(isExpenseWrite), applyOperation);
}

export async function createExpense(
  context: WriteContext,
  draft: ExpenseDraft,
): Promise<StoredExpense> {
  const entity = buildExpense(draft, {
    id: context.createUuid(),
    creatorId: context.userId,
    updatedAt: new Date(context.getNowMs()).toISOString(),
    changedAt: null,
  });
  await context.submitWrite({ kind: 'expense.create', payload: { entity } });
  return entity;
}

/** `previous` is the expense as the screen shows it, with pending writes applied. */
export function updateExpense(
  context: WriteContext,
  previous: StoredExpense,
  draft: ExpenseDraft,
): Promise<void> {
  const entity = buildExpense(draft, { ...previous, ...getEditTimes(context, previous) }, previous);
  return context.submitWrite({ kind: 'expense.update', payload: { entity, previous } });
}

export function deleteExpense(context: WriteContext, previous: StoredExpense): Promise<void> {
  const payload = buildDeletePayload(context, previous);
  return context.submitWrite({ kind: 'expense.delete', payload });
}

export function setExpenseDeclined(
  context: WriteContext,
  previous: StoredExpense,
  isDeclined: boolean,
): Promise<void> {
  const payload = buildDeclinePayload(context, previous, isDeclined);
  return context.submitWrite({
    kind: isDeclined ? 'expense.decline' : 'expense.undecline',
    payload,
  });
}
