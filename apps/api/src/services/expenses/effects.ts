import { getExpenseContribution, listExpenseAmounts, type ExpenseVersion } from '@pitsplit/shared';
import { listExpenseUserIds } from '@pitsplit/shared/server';
import { publishToFriends } from '../events/publish';
import type { LockedGroup } from '../groups/access';
import { moveGroupNets } from '../groups/nets';
import type { EntryWriteAction } from '../ledger/events';
import { recordEntryNotifications } from '../notifications/record';
import type { Write } from '../writes';
import { moveExpenseSpend } from './spend';

interface ExpenseChange {
  action: EntryWriteAction;
  before?: ExpenseVersion;
  after: ExpenseVersion;
}

/** Omits former members, who cannot read the expense and so are not notified. */
function toSnapshot(version: ExpenseVersion, { id, currency, memberIds }: LockedGroup) {
  const amounts = listExpenseAmounts(version).filter(({ userId }) => memberIds.includes(userId));
  return { groupId: id, currency, amounts };
}

/** Updates everything that derives from an expense, once its new version is stored. */
export async function applyExpenseEffects(
  write: Write,
  group: LockedGroup,
  { action, before, after }: ExpenseChange,
): Promise<void> {
  const removed = before ? [before] : [];
  const added = after.status === 'active' ? [after] : [];
  await moveGroupNets(
    write,
    { reason: `expense_${action}`, expenseId: after.id },
    group.id,
    removed.map(getExpenseContribution),
    added.map(getExpenseContribution),
  );
  await moveExpenseSpend(write, group.currency, removed, added);
  await recordEntryNotifications(write, {
    entryType: 'expense',
    action,
    subjectId: after.id,
    before: removed.map((version) => toSnapshot(version, group))[0],
    after: added.map((version) => toSnapshot(version, group))[0],
  });
  const userIds = new Set([...removed, ...added].flatMap(listExpenseUserIds));
  await publishToFriends(write.tx, 'leaderboard.changed', [...userIds]);
}
