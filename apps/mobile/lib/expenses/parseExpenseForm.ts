import {
  formatMoney,
  LIMITS,
  parseAmountCents,
  parseOptionalText,
  splitEditedExpense,
  splitExpense,
  type CurrencyCode,
  type ExpenseShare,
  type ParseResult,
} from '@pitsplit/shared';
import type { Expense, KnownUser } from '@/lib/api/generated';
import { parseConversion, type ConversionContext } from '@/lib/conversion/conversion';
import type { ProjectedGroup } from '@/lib/sync/projection/projectLedger';
import type { ExpenseDraft } from '@/lib/sync/resources/expenses';
import { getSplitMode, type ExpenseFormValues } from './formValues';
import { parseSplit, type ParsedSplit } from './parseSplit';
import type { TripSelection } from './tripSelection';

export interface ExpenseFormContext {
  group: ProjectedGroup;
  /** Everyone whom the form lists: the active members, and the users of an edited expense. */
  users: KnownUser[];
  rates: ConversionContext['rates'];
  /** The user's selection, or else the trips since the previous fill-up. */
  tripSelection: TripSelection;
  /** The version being edited. */
  previous?: Expense;
}

export type ExpenseFormErrors = Partial<
  Record<'amount' | 'conversion' | 'title' | 'split', string>
>;

export interface ParsedExpenseForm {
  amount: ParseResult<number>;
  /** Undefined in the group's own currency. */
  conversionContext?: ConversionContext;
  /** The absolute total in the group's currency, once it is known. */
  groupTotalCents?: number;
  split: ParsedSplit;
  /** Empty until the amount and the weights allow a split. */
  shares: ExpenseShare[];
  /** What a split by exact amounts has yet to assign. Negative when it assigns too much. */
  unassignedCents?: number;
  errors: ExpenseFormErrors;
  /** Undefined while there is an error. */
  draft?: Omit<ExpenseDraft, 'spentAt'>;
}

const getMessage = (result?: ParseResult<unknown>) =>
  result?.ok === false ? result.message : undefined;

export function describeUnassigned(unassignedCents: number, currency: CurrencyCode): string {
  if (unassignedCents === 0) return 'All assigned';
  const amount = formatMoney(Math.abs(unassignedCents), currency);
  return unassignedCents > 0 ? `${amount} left to assign` : `${amount} too much`;
}

export function parseExpenseForm(
  values: ExpenseFormValues,
  { group, users, rates, tripSelection, previous }: ExpenseFormContext,
): ParsedExpenseForm {
  const { currency, kind, payerId } = values;
  const amount = parseAmountCents(values.amountText, currency);
  const totalCents = amount.ok ? amount.value : null;
  const title = parseOptionalText(values.title, LIMITS.expenseTitleLength);

  const conversionContext =
    currency === group.currency
      ? undefined
      : { totalCents, currency, groupCurrency: group.currency, rates };
  const conversion = conversionContext && parseConversion(values.conversion, conversionContext);
  const groupTotal = conversion ?? amount;

  const splitMode = getSplitMode(values, group);
  const userIds = users.map(({ id }) => id);
  const split = parseSplit(values, { splitMode, userIds, tripSelection });
  const unassignedCents =
    splitMode === 'exact' && totalCents !== null ? totalCents - split.totalWeight : undefined;

  function findSplitError(): string | undefined {
    if (Object.keys(split.exactErrors).length > 0) return 'Fix the amounts marked in red.';
    if (unassignedCents) return `${describeUnassigned(unassignedCents, currency)}.`;
    if (split.totalWeight > 0 || splitMode === 'exact') return undefined;
    return splitMode === 'distance' && tripSelection.tripIds.length === 0
      ? 'Choose at least one lap, or split it another way.'
      : 'Choose at least one person to share this.';
  }

  const errors = {
    amount: getMessage(amount),
    conversion: getMessage(conversion),
    title: getMessage(title),
    split: findSplitError(),
  };
  const groupTotalCents = amount.ok && groupTotal.ok ? groupTotal.value : undefined;
  const parsed = { amount, conversionContext, groupTotalCents, split, unassignedCents, errors };
  if (totalCents === null || errors.split) return { ...parsed, shares: [] };

  const sign = values.isRefund ? -1 : 1;
  const splitInput = {
    amountCents: sign * totalCents,
    convertedTotalCents: conversion?.ok ? sign * conversion.value : null,
    shares: split.weights,
  };
  const shares = previous ? splitEditedExpense(splitInput, previous) : splitExpense(splitInput);
  if (!title.ok || errors.conversion) return { ...parsed, shares };

  const tripIds = splitMode === 'distance' ? tripSelection.tripIds : [];
  const fields = { groupId: group.id, kind, currency, payerId, splitMode, tripIds, users };
  return { ...parsed, shares, draft: { ...fields, ...splitInput, title: title.value } };
}
