import { allocateCents } from './allocate';
import { validateAmountCents, type CurrencyCode } from './currencies';
import { passDeclinedAmounts } from './entryAmounts';
import type { GroupContribution } from './groups';
import { sortByUserId } from './split';
import { normalizeSearchText } from './text';

export const EXPENSE_KINDS = ['fuel', 'toll', 'parking', 'ferry', 'rental', 'other'] as const;
export type ExpenseKind = (typeof EXPENSE_KINDS)[number];

/** How the form filled the weights: 1 each, metres, share counts or minor units. */
export const SPLIT_MODES = ['equal', 'distance', 'shares', 'exact'] as const;
export type SplitMode = (typeof SPLIT_MODES)[number];

export interface ExpenseWeight {
  userId: string;
  weight: number;
}

export interface ExpenseShare extends ExpenseWeight {
  shareCents: number;
  /** In the group's currency. Null when that is the expense's own. */
  convertedShareCents: number | null;
}

export interface ExpenseSplitInput {
  /** Negative for a refund. */
  amountCents: number;
  convertedTotalCents?: number | null;
  shares: readonly ExpenseWeight[];
}

export interface ExpenseRequest extends ExpenseSplitInput {
  id: string;
  groupId: string;
  kind: ExpenseKind;
  title: string;
  currency: CurrencyCode;
  payerId: string;
  /** ISO 8601 with the creator's UTC offset. */
  spentAt: string;
  updatedAt: string;
  splitMode?: SplitMode | null;
  tripIds?: readonly string[];
}

/** An expense as it is stored. It holds no display names, so renaming or erasing a user reaches it. */
export interface ExpenseVersion extends ExpenseRequest {
  creatorId: string;
  convertedTotalCents: number | null;
  splitMode: SplitMode;
  tripIds: string[];
  /** In userId order, before declines. */
  shares: ExpenseShare[];
  declinedUserIds: string[];
  status: 'active' | 'deleted';
  changedAt: string | null;
}

type ExpenseAmounts = Pick<
  ExpenseVersion,
  'amountCents' | 'convertedTotalCents' | 'payerId' | 'shares' | 'creatorId' | 'declinedUserIds'
>;

/** Splits the absolute amount, and reverses each sign for a refund. `0 - cents` is never -0. */
function allocateSignedCents(totalCents: number, weights: readonly number[]): number[] {
  const amounts = allocateCents(Math.abs(totalCents), weights);
  return totalCents < 0 ? amounts.map((cents) => 0 - cents) : amounts;
}

export function splitExpense(input: ExpenseSplitInput): ExpenseShare[] {
  const { amountCents, convertedTotalCents = null } = input;
  const shares = sortByUserId(input.shares);
  const weights = shares.map(({ weight }) => weight);
  const amounts = allocateSignedCents(amountCents, weights);
  const convertedAmounts =
    convertedTotalCents === null ? [] : allocateSignedCents(convertedTotalCents, weights);
  return shares.map(({ userId, weight }, index) => ({
    userId,
    weight,
    shareCents: amounts[index] ?? 0,
    convertedShareCents: convertedAmounts[index] ?? null,
  }));
}

function serializeSplitInput({ amountCents, convertedTotalCents, shares }: ExpenseSplitInput) {
  const weights = sortByUserId(shares).map(({ userId, weight }) => [userId, weight]);
  return JSON.stringify([amountCents, convertedTotalCents ?? null, weights]);
}

/** Keeps the stored shares when no input of the split changed, since a claim may have merged two. */
export function splitEditedExpense(
  input: ExpenseSplitInput,
  previous: ExpenseSplitInput & { shares: ExpenseShare[] },
): ExpenseShare[] {
  const isSameSplit = serializeSplitInput(input) === serializeSplitInput(previous);
  return isSameSplit ? previous.shares : splitExpense(input);
}

/** The payer and everyone with a share, in userId order. */
export function listExpenseParticipantIds(expense: {
  payerId: string;
  shares: readonly { userId: string }[];
}): string[] {
  return [...new Set([expense.payerId, ...expense.shares.map(({ userId }) => userId)])].sort();
}

/** The text of an expense that History searches: its title and the names of its kind, normalised. */
export function getExpenseSearchText({
  title,
  kind,
}: {
  title: string;
  kind: ExpenseKind;
}): string {
  return normalizeSearchText(`${title}\n${kind === 'fuel' ? 'fuel fill-up' : kind}`);
}

/** The active version that `request` gives. `previous` is the version that it edits. */
export function buildExpenseVersion(
  request: ExpenseRequest,
  creatorId: string,
  previous?: ExpenseVersion,
): ExpenseVersion {
  const participantIds = listExpenseParticipantIds(request);
  const hasEqualWeights = new Set(request.shares.map(({ weight }) => weight)).size === 1;
  return {
    id: request.id,
    groupId: request.groupId,
    creatorId,
    kind: request.kind,
    title: request.title,
    amountCents: request.amountCents,
    currency: request.currency,
    convertedTotalCents: request.convertedTotalCents ?? null,
    payerId: request.payerId,
    shares: previous ? splitEditedExpense(request, previous) : splitExpense(request),
    splitMode: request.splitMode ?? (hasEqualWeights ? 'equal' : 'shares'),
    tripIds: [...(request.tripIds ?? [])],
    spentAt: request.spentAt,
    declinedUserIds: previous?.declinedUserIds.filter((id) => participantIds.includes(id)) ?? [],
    status: 'active',
    updatedAt: request.updatedAt,
    changedAt: previous?.changedAt ?? null,
  };
}

/** In the group's currency. */
export function getExpenseTotalCents(expense: Omit<ExpenseSplitInput, 'shares'>): number {
  return expense.convertedTotalCents ?? expense.amountCents;
}

/** What each user paid and owes, in the group's currency, after declines. It ignores `status`. */
export function listExpenseAmounts(expense: ExpenseAmounts) {
  const amounts = listExpenseParticipantIds(expense).map((userId) => {
    const share = expense.shares.find((item) => item.userId === userId);
    return {
      userId,
      shareCents: share?.convertedShareCents ?? share?.shareCents ?? 0,
      paidCents: userId === expense.payerId ? getExpenseTotalCents(expense) : 0,
    };
  });
  return passDeclinedAmounts(amounts, expense);
}

/** What an active expense adds to its group. */
export function getExpenseContribution(expense: ExpenseAmounts): GroupContribution {
  return { tripCount: 0, totalKm: 0, members: listExpenseAmounts(expense) };
}

/** Returns an API error message, or null for an input that is safe to give to `splitExpense`. */
export function validateExpense(
  input: ExpenseSplitInput & { currency: CurrencyCode },
): string | null {
  const { amountCents, convertedTotalCents = null, shares } = input;
  if (amountCents === 0) return 'amountCents must not be 0';
  if (convertedTotalCents !== null && Math.sign(convertedTotalCents) !== Math.sign(amountCents)) {
    return `convertedTotalCents must have the sign of amountCents=${amountCents}, received ${convertedTotalCents}`;
  }
  if (new Set(shares.map(({ userId }) => userId)).size < shares.length) {
    return 'shares must not repeat a userId';
  }
  if (!shares.some(({ weight }) => weight > 0)) return 'shares must include a weight above 0';
  return validateAmountCents('amountCents', amountCents, input.currency);
}
