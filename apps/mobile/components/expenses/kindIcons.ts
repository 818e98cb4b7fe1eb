import type { ExpenseKind } from '@pitsplit/shared';
import type { IconName } from '@/components/ui/Icon';
import type { Expense } from '@/lib/api/generated';

export const EXPENSE_KIND_ICONS: Record<ExpenseKind, IconName> = {
  fuel: 'gas-station',
  toll: 'ticket-confirmation',
  parking: 'parking',
  ferry: 'ferry',
  rental: 'car-key',
  other: 'receipt-text-outline',
};

export function getExpenseIcon({ kind, amountCents }: Expense): IconName {
  return amountCents < 0 ? 'cash-refund' : EXPENSE_KIND_ICONS[kind];
}
