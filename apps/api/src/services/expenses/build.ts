import type { ExpenseVersion } from '@pitsplit/shared';
import { buildAllowedExpense } from '@pitsplit/shared/server';
import type { ExpenseInput } from '../../schemas/expenses';
import { listTaggableMemberIds, type LockedGroup } from '../groups/access';
import { getClaimantIds, type Write } from '../writes';

/** The version to store for `input`, or a refusal. `previous` is the version being edited. */
export async function buildStoredExpense(
  write: Write,
  group: LockedGroup,
  input: ExpenseInput,
  previous?: ExpenseVersion,
): Promise<ExpenseVersion> {
  return buildAllowedExpense(input, {
    creatorId: write.userId,
    group,
    taggableIds: await listTaggableMemberIds(write, group),
    claimantIds: getClaimantIds(write),
    now: new Date(),
    previous,
  });
}
