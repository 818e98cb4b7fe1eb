import {
  EMPTY_TRIP_TOTALS,
  getLocalMonth,
  listExpenseAmounts,
  type CurrencyCode,
  type ExpenseVersion,
} from '@pitsplit/shared';
import { ALL_TIME_PERIOD } from '../../db/schema';
import { addUserTotals } from '../statistics/totals';
import type { Write } from '../writes';

function listSpendRows(version: ExpenseVersion, sign: 1 | -1) {
  const periods = [ALL_TIME_PERIOD, getLocalMonth(version.spentAt)];
  return listExpenseAmounts(version).flatMap(({ userId, shareCents }) =>
    periods.map((period) => ({ userId, period, spendCents: sign * shareCents })),
  );
}

/**
 * Replaces the active versions `before` with `after` in the spend of the locked accounts, in their
 * group's `currency`. An expense counts towards no other total.
 */
export async function moveExpenseSpend(
  write: Write,
  currency: CurrencyCode,
  before: ExpenseVersion[],
  after: ExpenseVersion[],
): Promise<void> {
  const signedRows = [
    ...before.flatMap((version) => listSpendRows(version, -1)),
    ...after.flatMap((version) => listSpendRows(version, 1)),
  ];
  const sumsByKey = new Map<string, (typeof signedRows)[number]>();
  for (const row of signedRows) {
    const key = row.userId + row.period;
    const spendCents = (sumsByKey.get(key)?.spendCents ?? 0) + row.spendCents;
    sumsByKey.set(key, { ...row, spendCents });
  }
  const rows = [...sumsByKey.values()]
    .filter((row) => row.spendCents !== 0 && write.lockedUsers.get(row.userId)?.kind === 'account')
    .map((row) => ({ ...EMPTY_TRIP_TOTALS, ghostRiderTripCount: 0, currency, ...row }));
  await addUserTotals(write.tx, rows);
}
