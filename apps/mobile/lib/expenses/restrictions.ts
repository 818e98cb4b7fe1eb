import { listExpenseAmounts, listExpenseParticipantIds } from '@pitsplit/shared';
import type { Expense } from '@/lib/api/generated';
import { listActiveMembers } from '@/lib/groups/members';
import type { ProjectedGroup } from '@/lib/sync/projection/projectLedger';
import { getAmountsNetCents } from '@/lib/trips/balanceEffects';
import type { UserLabeler } from '@/lib/users/userLabels';

function getNetCents(expense: Expense | undefined, userId: string): number {
  return expense ? getAmountsNetCents(listExpenseAmounts(expense), userId) : 0;
}

const hasParticipant = (expense: Expense | undefined, userId: string) =>
  expense !== undefined && listExpenseParticipantIds(expense).includes(userId);

/**
 * Why the server would refuse a change because of someone who has left the group, in the user's
 * wording, or null. `before` is undefined for a creation, and `after` for a deletion.
 */
export function findFormerMemberRestriction(
  { before, after }: { before?: Expense; after?: Expense },
  group: ProjectedGroup,
  getUserLabel: UserLabeler,
): string | null {
  const memberIds = listActiveMembers(group).map(({ user }) => user.id);
  const users = [...(before?.users ?? []), ...(after?.users ?? [])];
  for (const user of users.filter(({ id }) => !memberIds.includes(id))) {
    const event = user.kind === 'guest' ? 'was removed or taken over' : 'has left the group';
    const reason = `${getUserLabel(user)} ${event}`;
    if (hasParticipant(after, user.id) && !hasParticipant(before, user.id)) {
      return `${reason}. Take them off this cost.`;
    }
    if (getNetCents(before, user.id) !== getNetCents(after, user.id)) {
      return `${reason}, so their part of this cost can’t change.`;
    }
  }
  return null;
}
