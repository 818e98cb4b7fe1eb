import { and, eq, inArray } from 'drizzle-orm';
import type { Transaction } from '../../db/client';
import { expenses, groupMembers, groups, users } from '../../db/schema';
import { eraseUsers } from '../accounts/erased-users';
import { ROWS_PER_STATEMENT, splitIntoBatches } from '../batches';
import { eraseExpenseText } from '../expenses/erasure';
import { resetHistories } from '../history-reset';
import type { Write } from '../writes';
import { findGroup } from './access';
import { ENTRY_TABLES } from './entries';
import { markGroupChanged } from './nets';

type EntryTable = (typeof ENTRY_TABLES)[number]['table'];

async function listIdBatches(tx: Transaction, table: EntryTable, groupId: string) {
  const rows = await tx.select({ id: table.id }).from(table).where(eq(table.groupId, groupId));
  return splitIntoBatches(
    rows.map(({ id }) => id),
    ROWS_PER_STATEMENT,
  );
}

/** Keeps only the figures, on which the former members' histories and totals rest. */
async function eraseGroupText(tx: Transaction, groupId: string): Promise<void> {
  await tx
    .update(groups)
    .set({ name: '', joinCode: null, ownerId: null, createHash: null })
    .where(eq(groups.id, groupId));
  await tx.update(groupMembers).set({ isFormer: true }).where(eq(groupMembers.groupId, groupId));
  for (const ids of await listIdBatches(tx, expenses, groupId)) {
    await eraseExpenseText(tx, ids);
  }
}

async function deleteGroup(tx: Transaction, groupId: string): Promise<void> {
  for (const { table } of ENTRY_TABLES) {
    for (const ids of await listIdBatches(tx, table, groupId)) {
      await tx.delete(table).where(inArray(table.id, ids));
    }
  }
  await tx.delete(groups).where(eq(groups.id, groupId));
}

/**
 * Call it after an account has left the group or been deleted, with the former members locked too.
 * Ownership passes to the earliest remaining account. Without one the group is erased, and its
 * rows are deleted once no former member has an account either.
 */
export async function passOrEraseGroup(write: Write, groupId: string): Promise<void> {
  const { tx } = write;
  const accounts = await tx
    .select({ id: users.id, isFormer: groupMembers.isFormer })
    .from(groupMembers)
    .innerJoin(users, eq(users.id, groupMembers.userId))
    .where(and(eq(groupMembers.groupId, groupId), eq(users.kind, 'account')))
    .orderBy(groupMembers.joinSequence, users.id);
  const activeIds = accounts.filter(({ isFormer }) => !isFormer).map(({ id }) => id);
  const [earliestId] = activeIds;

  if (earliestId) {
    const group = await findGroup(tx, groupId);
    if (activeIds.some((id) => id === group?.ownerId)) return;
    await tx.update(groups).set({ ownerId: earliestId }).where(eq(groups.id, groupId));
    return markGroupChanged(write, groupId);
  }
  await eraseUsers(tx, eq(users.guestGroupId, groupId));
  await resetHistories(
    write,
    accounts.map(({ id }) => id),
  );
  if (accounts.length > 0) await eraseGroupText(tx, groupId);
  else await deleteGroup(tx, groupId);
}
