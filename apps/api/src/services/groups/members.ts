import { and, eq, ne } from 'drizzle-orm';
import type { Database, Queryable, Transaction } from '../../db/client';
import { groupMembers, groups } from '../../db/schema';
import { ApiError } from '../../errors';
import type { GroupDetail, JoinInput } from '../../schemas/groups';
import { createUnknownCodeError, findByCode } from '../accounts/code-attempts';
import { claimGroupGuest, listClaimUserIds } from '../claims/claim';
import { isFriendPair } from '../friends';
import { resetHistories } from '../history-reset';
import { recordNotifications } from '../notifications/record';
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
import { passOrEraseGroup } from './erasure';
import { addMember, endMembership } from './membership';

/** The members, and those whom the claim of one of the group's guests concerns. */
async function listJoinUserIds(db: Queryable, groupId: string, guestId: string | null) {
  const memberIds = (await findGroup(db, groupId))?.memberIds ?? [];
  const isGroupGuest = guestId !== null && memberIds.includes(guestId);
  return isGroupGuest ? [...memberIds, ...(await listClaimUserIds(db, guestId))] : memberIds;
}

async function findGroupIdByCode(db: Queryable, code: string): Promise<string | undefined> {
  const [group] = await db.select({ id: groups.id }).from(groups).where(eq(groups.joinCode, code));
  return group?.id;
}

export async function joinGroup(
  db: Database,
  writer: Writer,
  { code, guestId }: JoinInput,
  clientAddress: string,
): Promise<GroupDetail> {
  const { userId } = writer;
  const attempt = { codeKind: 'invite', clientAddress, userId } as const;
  const groupId = await findByCode(db, attempt, (tx) => findGroupIdByCode(tx, code));
  if (!groupId) throw createUnknownCodeError();

  const listUserIds = (source: Queryable) => listJoinUserIds(source, groupId, guestId);
  return runWrite(db, writer, listUserIds, async (write) => {
    if (write.isReplay) return getGroup(write.tx, userId, groupId);
    const group = await findGroup(write.tx, groupId);
    if (group?.joinCode !== code) throw createUnknownCodeError();
    assertWriterHasName(write);

    if (guestId !== null) {
      await claimGroupGuest(write, groupId, guestId);
    } else if (await addMember(write, groupId, userId)) {
      await resetHistories(write, [userId]);
      const recipientIds = group.memberIds;
      await recordNotifications(write, {
        type: 'member_joined',
        subjectId: userId,
        groupId,
        recipientIds,
      });
    } else {
      write.markUnchanged();
    }
    return getGroup(write.tx, userId, groupId);
  });
}

/** A block ends the friendship, so this also stops a blocked writer. */
export async function addFriendAsMember(
  write: Write,
  groupId: string,
  friendId: string,
  recipientIds: string[],
): Promise<void> {
  if (!(await isFriendPair(write.tx, write.userId, friendId))) {
    throw new ApiError('participant_not_friend', `User ${friendId} is not the caller's friend`);
  }
  await addMember(write, groupId, friendId);
  await recordNotifications(write, {
    type: 'member_added',
    subjectId: friendId,
    groupId,
    recipientIds,
  });
}

export function addGroupMember(
  db: Database,
  writer: Writer,
  groupId: string,
  friendId: string,
): Promise<GroupDetail> {
  const listUserIds = async (source: Queryable) => [
    friendId,
    ...(await listGroupUserIds(source, groupId, writer.userId)),
  ];
  return runWrite(db, writer, listUserIds, async (write) => {
    const { memberIds } = await requireGroup(write, groupId);
    if (write.isReplay || memberIds.includes(friendId)) {
      write.markUnchanged();
    } else {
      await addFriendAsMember(write, groupId, friendId, [friendId, ...memberIds]);
      await resetHistories(write, [friendId]);
    }
    return getGroup(write.tx, write.userId, groupId);
  });
}

export async function assertZeroNet(
  tx: Transaction,
  groupId: string,
  userId: string,
): Promise<void> {
  const hasOpenNet = and(matchMember(groupId, userId), ne(groupMembers.netCents, 0));
  if ((await tx.$count(groupMembers, hasOpenNet)) > 0) {
    throw new ApiError('open_balance', `The net of member ${userId} is not 0`);
  }
}

/** With the former members, whose histories change if the removal erases the group. */
export async function listPastAndPresentIds(db: Queryable, groupId: string, callerId: string) {
  const members = await db.select().from(groupMembers).where(eq(groupMembers.groupId, groupId));
  const isMember = members.some(({ userId, isFormer }) => userId === callerId && !isFormer);
  return isMember ? members.map(({ userId }) => userId) : [];
}

/** The users of `listPastAndPresentIds` must be locked. */
export async function applyRemoval(
  write: Write,
  group: LockedGroup,
  memberId: string,
): Promise<void> {
  const groupId = group.id;
  await assertZeroNet(write.tx, groupId, memberId);

  await endMembership(write, groupId, memberId);
  await resetHistories(write, [memberId]);
  await recordNotifications(write, {
    type: memberId === write.userId ? 'member_left' : 'member_removed',
    subjectId: memberId,
    groupId,
    recipientIds: group.memberIds,
  });
  await passOrEraseGroup(write, groupId);
}

/** The writer leaves, or as the owner removes someone else. */
export function removeGroupMember(
  db: Database,
  writer: Writer,
  groupId: string,
  memberId: string,
): Promise<void> {
  const isLeaving = memberId === writer.userId;
  const listUserIds = (source: Queryable) => listPastAndPresentIds(source, groupId, writer.userId);

  return runWrite(db, writer, listUserIds, async (write) => {
    if (write.isReplay) return;
    const group = await requireGroup(write, groupId);
    if (!isLeaving) assertGroupOwner(write, group);
    if (!group.memberIds.includes(memberId)) throw new ApiError('not_found', 'No such member');
    await applyRemoval(write, group, memberId);
  });
}
