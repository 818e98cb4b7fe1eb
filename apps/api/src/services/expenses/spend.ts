import type { CurrencyCode, ExpenseVersion } from '@pitsplit/shared';
import { listExpenseFigures } from '../statistics/entry-figures';
import { addToTotals } from '../statistics/totals';
import type { Write } from '../writes';

/** Replaces the active versions `before` with `after` in the totals, in their group's `currency`. */
export function moveExpenseSpend(
  write: Write,
  currency: CurrencyCode,
  before: ExpenseVersion[],
  after: ExpenseVersion[],
): Promise<void> {
  return addToTotals(write, [
    ...before.flatMap((version) => listExpenseFigures(version, currency, -1)),
    ...after.flatMap((version) => listExpenseFigures(version, currency, 1)),
  ]);
}
