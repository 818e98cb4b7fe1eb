import { getExpenseSearchText, type ExpenseVersion } from '@pitsplit/shared';
import type { expenses } from '../../db/schema';

export type ExpenseRow = typeof expenses.$inferSelect;

export function toExpenseRow(
  version: ExpenseVersion,
  changeSequence: number,
): Omit<ExpenseRow, 'createHash'> {
  return {
    ...version,
    searchText: getExpenseSearchText(version),
    spentInstant: new Date(version.spentAt),
    updatedAt: new Date(version.updatedAt),
    changedAt: version.changedAt === null ? null : new Date(version.changedAt),
    changeSequence,
  };
}

export function toExpenseVersion(row: ExpenseRow): ExpenseVersion {
  const { searchText, spentInstant, createHash, changeSequence, ...columns } = row;
  return {
    ...columns,
    updatedAt: row.updatedAt.toISOString(),
    changedAt: row.changedAt?.toISOString() ?? null,
  };
}
