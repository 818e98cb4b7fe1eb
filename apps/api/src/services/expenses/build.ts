import { listExpenseParticipantIds, type ExpenseVersion } from '@pitsplit/shared';
import { buildAllowedExpense } from '@pitsplit/shared/server';
import type { ExpenseInput } from '../../schemas/expenses';
import { listBlockerIds } from '../blocks/queries';
import { resolveClaimedIds } from '../claims/claimed-ids';
import type { LockedGroup } from '../groups/access';
import type { Write } from '../writes';

/** The version to store for `input`, or a refusal. `previous` is the version being edited. */
export async function buildStoredExpense(
  { tx, userId: creatorId }: Write,
  group: LockedGroup,
  input: ExpenseInput,
  previous?: ExpenseVersion,
): Promise<ExpenseVersion> {
  const blockerIds = await listBlockerIds(tx, creatorId, group.memberIds);
  return buildAllowedExpense(input, {
    creatorId,
    group,
    taggableIds: group.memberIds.filter((id) => !blockerIds.includes(id)),
    claimantIds: await resolveClaimedIds(tx, listExpenseParticipantIds(input)),
    now: new Date(),
    previous,
  });
}
