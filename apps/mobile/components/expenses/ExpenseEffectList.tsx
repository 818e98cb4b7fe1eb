import { listExpenseAmounts } from '@pitsplit/shared';
import { GroupEffectList } from '@/components/trips/GroupEffectList';
import type { Expense } from '@/lib/api/generated';
import type { ProjectedGroup } from '@/lib/sync/projection/projectLedger';

interface ExpenseEffectListProps {
  group: ProjectedGroup;
  /** Undefined for an expense that the group does not count. */
  before?: Expense;
  /** Undefined for a deletion. */
  after?: Expense;
}

export function ExpenseEffectList({ group, before, after }: ExpenseEffectListProps) {
  const listAmounts = (expense?: Expense) => (expense ? listExpenseAmounts(expense) : []);
  return <GroupEffectList group={group} before={listAmounts(before)} after={listAmounts(after)} />;
}
