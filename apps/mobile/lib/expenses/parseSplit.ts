import { parseAmountCents, sumNumbers, type ExpenseWeight, type SplitMode } from '@pitsplit/shared';
import { getShareCount, type ExpenseFormValues } from './formValues';
import type { TripSelection } from './tripSelection';

interface SplitContext {
  splitMode: SplitMode;
  /** Everyone whom the form lists. */
  userIds: readonly string[];
  tripSelection: TripSelection;
}

export interface ParsedSplit {
  /** Only the weights above 0. */
  weights: ExpenseWeight[];
  totalWeight: number;
  /** The message of each exact amount that cannot be read, by userId. */
  exactErrors: Record<string, string>;
}

/** The weights that the selected way to split gives. */
export function parseSplit(values: ExpenseFormValues, context: SplitContext): ParsedSplit {
  const exactErrors: Record<string, string> = {};

  function parseExactCents(userId: string): number {
    const text = values.exactTexts[userId] ?? '';
    if (text.trim() === '') return 0;
    const result = parseAmountCents(text, values.currency, { minCents: 0 });
    if (result.ok) return result.value;
    exactErrors[userId] = result.message;
    return 0;
  }

  function getWeight(userId: string): number {
    switch (context.splitMode) {
      case 'equal':
        return Number(values.includedUserIds.includes(userId));
      case 'distance':
        if (values.excludedRiderIds.includes(userId)) return 0;
        return context.tripSelection.metresByUserId[userId] ?? 0;
      case 'shares':
        return getShareCount(values, userId);
      case 'exact':
        return parseExactCents(userId);
    }
  }

  const weights = context.userIds
    .map((userId) => ({ userId, weight: getWeight(userId) }))
    .filter(({ weight }) => weight > 0);
  return { weights, totalWeight: sumNumbers(weights.map(({ weight }) => weight)), exactErrors };
}
