import type { ExpenseVersion } from '@pitsplit/shared';
import { buildAllowedExpense } from '@pitsplit/shared/server';
import type { ExpenseInput } from '../../schemas/expenses';
import { listBlockerIds } from '../blocks/queries';
import type { LockedGroup } from '../groups/access';
import { getClaimantIds, type Write } from '../writes';

/** The version to store for `input`, or a refusal. `previous` is the version being edited. */
export async function buildStoredExpense(
  write: Write,
  group: LockedGroup,
  input: ExpenseInput,
  previous?: ExpenseVersion,
): Promise<ExpenseVersion> {
  const { tx, userId: creatorId } = write;
  const blockerIds = await listBlockerIds(tx, creatorId, group.memberIds);
  return buildAllowedExpense(input, {
    creatorId,
    group,
    taggableIds: group.memberIds.filter((id) => !blockerIds.includes(id)),
    claimantIds: getClaimantIds(write),
    now: new Date(),
    previous,
  });
}
