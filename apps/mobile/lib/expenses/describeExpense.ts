import type { ExpenseKind } from '@pitsplit/shared';

export const EXPENSE_KIND_LABELS: Record<ExpenseKind, string> = {
  fuel: 'Fill-up',
  toll: 'Toll',
  parking: 'Parking',
  ferry: 'Ferry',
  rental: 'Rental',
  other: 'Other',
};

/** The typed title, or else the name of the kind. */
export function getExpenseTitle({ title, kind }: { title: string; kind: ExpenseKind }): string {
  return title || (kind === 'other' ? 'Other cost' : EXPENSE_KIND_LABELS[kind]);
}
