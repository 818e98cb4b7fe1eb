import { and, eq, getTableColumns, sql, type Column, type SQL } from 'drizzle-orm';
import { QueryBuilder } from 'drizzle-orm/pg-core';
import { defineQuery, type Queryable } from '../../db/client';
import { groupMembers, groups } from '../../db/schema';
import { ApiError, requireFound } from '../../errors';
import { listBlockerIds } from '../blocks/queries';
import type { UserId } from '../pairs';
import type { Write } from '../writes';

export type LockedGroup = typeof groups.$inferSelect & {
  /** The active members: accounts, guests and deleted accounts. */
  memberIds: string[];
};

const GROUP_ID = sql.placeholder('groupId');

export const IS_ACTIVE_MEMBER = sql`not ${groupMembers.isFormer}`;

export function matchMember(groupId: string | Column | SQL, userId: UserId) {
  return and(eq(groupMembers.groupId, groupId), eq(groupMembers.userId, userId));
}

/** An SQL array of the groups of which the user is an active member. */
export function selectMemberGroupIds(userId: UserId): SQL {
  const groupIds = new QueryBuilder({ casing: 'snake_case' })
    .select({ id: groupMembers.groupId })
    .from(groupMembers)
    .where(and(eq(groupMembers.userId, userId), IS_ACTIVE_MEMBER));
  return sql`array${groupIds}`;
}

/** The condition that `groupIdColumn` holds a group of which the user is an active member. */
export function matchMemberGroups(groupIdColumn: Column | SQL, userId: UserId): SQL {
  return sql`${groupIdColumn} = any(${selectMemberGroupIds(userId)})`;
}

const selectGroup = defineQuery((db) => {
  const memberIds = db
    .select({ id: groupMembers.userId })
    .from(groupMembers)
    .where(and(eq(groupMembers.groupId, GROUP_ID), IS_ACTIVE_MEMBER))
    .orderBy(groupMembers.userId);
  return db
    .select({ ...getTableColumns(groups), memberIds: sql<string[]>`array${memberIds}` })
    .from(groups)
    .where(eq(groups.id, GROUP_ID))
    .prepare('select_group');
});

/** Checks no access. For a caller who holds a code, and is not a member yet. */
export async function findGroup(db: Queryable, groupId: string): Promise<LockedGroup | undefined> {
  const [group] = await selectGroup(db).execute({ groupId });
  return group;
}

async function findMemberGroup(db: Queryable, groupId: string, userId: string) {
  const group = await findGroup(db, groupId);
  return group?.memberIds.includes(userId) ? group : undefined;
}

/** The users to lock for a write in the group. Empty unless `callerId` is an active member. */
export async function listGroupUserIds(
  db: Queryable,
  groupId: string,
  callerId: string,
): Promise<string[]> {
  return (await findMemberGroup(db, groupId, callerId))?.memberIds ?? [];
}

/** 404 unless `userId` is an active member. */
export async function requireGroup(
  { tx, userId }: Pick<Write, 'userId'> & { tx: Queryable },
  groupId: string,
): Promise<LockedGroup> {
  return requireFound(await findMemberGroup(tx, groupId, userId), 'group');
}

/** The members whom the writer can put on a trip or an expense. */
export async function listTaggableMemberIds(
  write: Write,
  { memberIds }: LockedGroup,
): Promise<string[]> {
  const blockerIds = await listBlockerIds(write.tx, write.userId, memberIds);
  return memberIds.filter(
    (id) => !blockerIds.includes(id) && write.lockedUsers.get(id)?.kind !== 'deleted',
  );
}

export function assertGroupOwner({ userId }: Write, group: LockedGroup): void {
  if (group.ownerId !== userId) {
    throw new ApiError('not_group_owner', 'The caller is not the owner of the group');
  }
}
