import { isDeepStrictEqual } from 'node:util';
import {
  hasDeclined,
  listExpenseParticipantIds,
  updateDeclinedUserIds,
  type ExpenseVersion,
} from '@pitsplit/shared';
import {
  assertExpenseDeclinable,
  assertExpenseEditable,
  listExpenseUserIds,
} from '@pitsplit/shared/server';
import { eq } from 'drizzle-orm';
import type { Database, Queryable } from '../../db/client';
import { expenseRevisions, expenses } from '../../db/schema';
import { ApiError } from '../../errors';
import type { Expense, ExpenseInput } from '../../schemas/expenses';
import { listGroupUserIds, requireGroup, type LockedGroup } from '../groups/access';
import { markGroupChanged } from '../groups/nets';
import { runWrite, type Write, type Writer } from '../writes';
import { buildStoredExpense } from './build';
import { applyExpenseEffects } from './effects';
import { toExpenseRow, toExpenseVersion } from './rows';
import { getExpense, getVisibleExpenseRow } from './select';

/** Runs `apply` on the stored expense, with its users, its group's members and `addedUserIds` locked. */
function runExpenseWrite<Result>(
  db: Database,
  writer: Writer,
  { expenseId, addedUserIds = [] }: { expenseId: string; addedUserIds?: string[] },
  apply: (write: Write, group: LockedGroup, before: ExpenseVersion) => Promise<Result>,
): Promise<Result> {
  const loadVersion = async (source: Queryable) =>
    toExpenseVersion(await getVisibleExpenseRow(source, writer.userId, expenseId));

  async function listUserIds(source: Queryable) {
    const version = await loadVersion(source);
    const memberIds = await listGroupUserIds(source, version.groupId, writer.userId);
    return [...memberIds, ...listExpenseUserIds(version), ...addedUserIds];
  }

  return runWrite(db, writer, listUserIds, async (write) => {
    const before = await loadVersion(write.tx);
    return apply(write, await requireGroup(write, before.groupId), before);
  });
}

function assertCreator({ userId }: Write, { creatorId }: ExpenseVersion): void {
  if (creatorId !== userId)
    throw new ApiError('not_found', 'No such expense created by the caller');
}

async function saveVersion(write: Write, version: ExpenseVersion): Promise<void> {
  const row = toExpenseRow(version, await write.getChangeSequence());
  await write.tx.update(expenses).set(row).where(eq(expenses.id, version.id));
}

async function saveRevision(
  write: Write,
  group: LockedGroup,
  before: ExpenseVersion,
  version: ExpenseVersion,
): Promise<void> {
  const createdAt = new Date();
  const after = { ...version, changedAt: createdAt.toISOString() };
  await saveVersion(write, after);
  await write.tx.insert(expenseRevisions).values({ expenseId: after.id, before, after, createdAt });
  const action = after.status === 'deleted' ? 'deleted' : 'edited';
  await applyExpenseEffects(write, group, { action, before, after });
}

export function updateExpense(db: Database, writer: Writer, input: ExpenseInput): Promise<Expense> {
  const target = { expenseId: input.id, addedUserIds: listExpenseParticipantIds(input) };
  return runExpenseWrite(db, writer, target, async (write, group, before) => {
    assertCreator(write, before);
    if (write.isReplay) return getExpense(write.tx, write.userId, input.id);
    assertExpenseEditable(before, input);

    const after = await buildStoredExpense(write, group, input, before);
    if (isDeepStrictEqual({ ...before, updatedAt: after.updatedAt }, after)) {
      // An edit that changes nothing still supersedes older ones, but it is not a revision.
      await saveVersion(write, after);
      await markGroupChanged(write, group.id);
    } else {
      await saveRevision(write, group, before, after);
    }
    return getExpense(write.tx, write.userId, input.id);
  });
}

export function deleteExpense(db: Database, writer: Writer, expenseId: string): Promise<void> {
  return runExpenseWrite(db, writer, { expenseId }, async (write, group, before) => {
    assertCreator(write, before);
    if (write.isReplay || before.status === 'deleted') return write.markUnchanged();
    await saveRevision(write, group, before, { ...before, status: 'deleted' });
  });
}

/** A decline is not an edit: it leaves `updatedAt` alone, so the creator's queued edit still applies. */
export async function applyExpenseDecline(
  write: Write,
  group: LockedGroup,
  before: ExpenseVersion,
  isDeclined: boolean,
): Promise<void> {
  const declinedUserIds = updateDeclinedUserIds(before.declinedUserIds, write.userId, isDeclined);
  const after = { ...before, declinedUserIds };
  await saveVersion(write, after);
  const action = isDeclined ? 'declined' : 'undeclined';
  await applyExpenseEffects(write, group, { action, before, after });
}

export function setExpenseDeclined(
  db: Database,
  writer: Writer,
  expenseId: string,
  isDeclined: boolean,
): Promise<Expense> {
  return runExpenseWrite(db, writer, { expenseId }, async (write, group, before) => {
    const { tx, userId, isReplay } = write;
    if (!isReplay) assertExpenseDeclinable(before, userId);
    if (isReplay || hasDeclined(before, userId) === isDeclined) {
      write.markUnchanged();
      return getExpense(tx, userId, expenseId);
    }

    await applyExpenseDecline(write, group, before, isDeclined);
    return getExpense(tx, userId, expenseId);
  });
}
