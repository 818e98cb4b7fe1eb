import { randomInt } from 'node:crypto';
import { generateCode, JOIN_CODE_LENGTH } from '@pitsplit/shared';
import { isRepeatedCreate } from '@pitsplit/shared/server';
import { eq } from 'drizzle-orm';
import type { Database, Queryable, Transaction } from '../../db/client';
import { groupMembers, groups } from '../../db/schema';
import { ApiError } from '../../errors';
import type { GroupDetail, GroupInput, GroupUpdate } from '../../schemas/groups';
import { hashContent } from '../hash';
import { assertWriterHasName, runWrite, type Write, type Writer } from '../writes';
import {
  assertGroupOwner,
  findGroup,
  listGroupUserIds,
  matchMember,
  requireGroup,
  type LockedGroup,
} from './access';
import { getGroup } from './detail';
import { ENTRY_TABLES } from './entries';
import { addFriendAsMember, assertZeroNet } from './members';
import { addMember } from './membership';
import { markGroupChanged } from './nets';

async function generateJoinCode(tx: Transaction): Promise<string> {
  for (;;) {
    const joinCode = generateCode(JOIN_CODE_LENGTH, randomInt);
    if ((await tx.$count(groups, eq(groups.joinCode, joinCode))) === 0) return joinCode;
  }
}

export function createGroup(db: Database, writer: Writer, input: GroupInput): Promise<GroupDetail> {
  const { memberIds, ...settings } = input;
  const createHash = hashContent(writer.userId, input);

  return runWrite(db, writer, memberIds, async (write) => {
    const { tx, userId } = write;
    if (write.isReplay || isRepeatedCreate(await findGroup(tx, input.id), createHash)) {
      write.markUnchanged();
      return getGroup(tx, userId, input.id);
    }
    assertWriterHasName(write);

    const joinCode = await generateJoinCode(tx);
    await tx.insert(groups).values({ ...settings, joinCode, ownerId: userId, createHash });
    await addMember(write, input.id, userId);
    for (const friendId of memberIds.filter((id) => id !== userId)) {
      await addFriendAsMember(write, input.id, friendId, [friendId]);
    }
    return getGroup(tx, userId, input.id);
  });
}

/** Stores the columns that `getChanges` returns, if the writer owns the group. */
function changeSettings(
  db: Database,
  writer: Writer,
  groupId: string,
  getChanges: (write: Write, group: LockedGroup) => Promise<Partial<typeof groups.$inferInsert>>,
): Promise<GroupDetail> {
  const listUserIds = (source: Queryable) => listGroupUserIds(source, groupId, writer.userId);
  return runWrite(db, writer, listUserIds, async (write) => {
    if (!write.isReplay) {
      const group = await requireGroup(write, groupId);
      assertGroupOwner(write, group);
      const changes = await getChanges(write, group);
      await write.tx.update(groups).set(changes).where(eq(groups.id, groupId));
      await markGroupChanged(write, groupId);
    }
    return getGroup(write.tx, write.userId, groupId);
  });
}

async function assertNoEntries(tx: Transaction, groupId: string): Promise<void> {
  for (const { type, table } of ENTRY_TABLES) {
    const [entry] = await tx
      .select({ id: table.id })
      .from(table)
      .where(eq(table.groupId, groupId))
      .limit(1);
    if (entry) {
      const message = `currency and fuelSource are fixed, because the group has ${type} ${entry.id}`;
      throw new ApiError('group_has_entries', message);
    }
  }
}

export function updateGroup(
  db: Database,
  writer: Writer,
  groupId: string,
  input: GroupUpdate,
): Promise<GroupDetail> {
  return changeSettings(db, writer, groupId, async ({ tx }, group) => {
    const { name = group.name, currency = group.currency, fuelSource = group.fuelSource } = input;
    if (currency !== group.currency || fuelSource !== group.fuelSource) {
      await assertNoEntries(tx, groupId);
    }
    return { name, currency, fuelSource };
  });
}

export function replaceJoinCode(
  db: Database,
  writer: Writer,
  groupId: string,
): Promise<GroupDetail> {
  return changeSettings(db, writer, groupId, async ({ tx }) => ({
    joinCode: await generateJoinCode(tx),
  }));
}

/** Concerns only the writer, whose lock already excludes every other write in the group. */
export function setGroupArchived(
  db: Database,
  writer: Writer,
  groupId: string,
  isArchived: boolean,
): Promise<GroupDetail> {
  return runWrite(db, writer, [], async (write) => {
    const { tx, userId } = write;
    if (!write.isReplay) {
      await requireGroup(write, groupId);
      if (isArchived) await assertZeroNet(tx, groupId, userId);
      await tx.update(groupMembers).set({ isArchived }).where(matchMember(groupId, userId));
    }
    return getGroup(tx, userId, groupId);
  });
}
