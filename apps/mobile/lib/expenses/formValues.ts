import {
  formatPlainAmount,
  type CurrencyCode,
  type ExpenseKind,
  type SplitMode,
} from '@pitsplit/shared';
import type { Expense } from '@/lib/api/generated';
import {
  createConversionValues,
  EMPTY_CONVERSION,
  type ConversionValues,
} from '@/lib/conversion/conversion';
import { listActiveMembers } from '@/lib/groups/members';
import type { ProjectedGroup } from '@/lib/sync/projection/projectLedger';
import type { TripSelection } from './tripSelection';

/** Each way to split keeps its own input, so that trying another loses nothing. */
export interface ExpenseFormValues {
  amountText: string;
  isRefund: boolean;
  currency: CurrencyCode;
  conversion: ConversionValues;
  kind: ExpenseKind;
  title: string;
  /** Null stands for the time of saving. */
  spentAt: string | null;
  payerId: string;
  /** Null until the user chooses one. Until then it follows `kind`. */
  splitMode: SplitMode | null;
  /** The users of an equal split. They also start with one share each. */
  includedUserIds: string[];
  /** Null for the trips since the previous fill-up. */
  tripSelection: TripSelection | null;
  excludedRiderIds: string[];
  shareCounts: Record<string, number>;
  exactTexts: Record<string, string>;
}

export function createNewValues(group: ProjectedGroup, viewerId: string): ExpenseFormValues {
  return {
    amountText: '',
    isRefund: false,
    currency: group.currency,
    conversion: EMPTY_CONVERSION,
    kind: group.fuelSource === 'receipts' ? 'fuel' : 'toll',
    title: '',
    spentAt: null,
    payerId: viewerId,
    splitMode: null,
    includedUserIds: listActiveMembers(group)
      .filter(({ kind }) => kind !== 'deleted')
      .map(({ user }) => user.id),
    tripSelection: null,
    excludedRiderIds: [],
    shareCounts: {},
    exactTexts: {},
  };
}

/** The input of the way in which `expense` was split. */
function createSplitValues(expense: Expense): Partial<ExpenseFormValues> {
  const { shares, tripIds, currency } = expense;
  const weights = Object.fromEntries(shares.map(({ userId, weight }) => [userId, weight]));
  switch (expense.splitMode) {
    case 'equal':
      return {};
    case 'distance':
      return { tripSelection: { tripIds, metresByUserId: weights } };
    case 'shares':
      return { shareCounts: weights };
    case 'exact':
      return {
        exactTexts: Object.fromEntries(
          shares.map(({ userId, shareCents }) => [
            userId,
            formatPlainAmount(Math.abs(shareCents), currency),
          ]),
        ),
      };
  }
}

export function createEditValues(expense: Expense, group: ProjectedGroup): ExpenseFormValues {
  const { amountCents, convertedTotalCents, currency } = expense;
  return {
    ...createNewValues(group, expense.payerId),
    amountText: formatPlainAmount(Math.abs(amountCents), currency),
    isRefund: amountCents < 0,
    currency,
    conversion: createConversionValues(
      { totalCents: amountCents, convertedTotalCents },
      { currency, groupCurrency: group.currency },
    ),
    kind: expense.kind,
    title: expense.title,
    spentAt: expense.spentAt,
    splitMode: expense.splitMode,
    includedUserIds: expense.shares.map(({ userId }) => userId),
    ...createSplitValues(expense),
  };
}

/** A fill-up is split by distance once the group has a trip, and anything else equally. */
export function getSplitMode(
  { splitMode, kind }: ExpenseFormValues,
  group: ProjectedGroup,
): SplitMode {
  return splitMode ?? (kind === 'fuel' && group.tripCount > 0 ? 'distance' : 'equal');
}

export function getShareCount(values: ExpenseFormValues, userId: string): number {
  return values.shareCounts[userId] ?? Number(values.includedUserIds.includes(userId));
}

/** In a carpool, trips already charge for fuel. */
export function isCarpoolFillUp({ kind }: ExpenseFormValues, group: ProjectedGroup): boolean {
  return kind === 'fuel' && group.fuelSource === 'distance';
}

/** `ids` with or without `id`, sorted, so that undoing a change restores equal values. */
export function toggleId(ids: readonly string[], id: string, isPresent: boolean): string[] {
  const otherIds = ids.filter((otherId) => otherId !== id);
  return isPresent ? [...otherIds, id].sort() : otherIds;
}
