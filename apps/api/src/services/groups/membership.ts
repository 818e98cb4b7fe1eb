import { LIMITS } from '@pitsplit/shared';
import { assertBelowLimit } from '@pitsplit/shared/server';
import { and, eq, isNull } from 'drizzle-orm';
import { groupMembers, users } from '../../db/schema';
import { ApiError } from '../../errors';
import type { Write } from '../writes';
import { IS_ACTIVE_MEMBER, matchMember } from './access';
import { markGroupChanged } from './nets';

/**
 * Makes the user an active member, within the limits of members and groups. A former member
 * regains their figures. Returns false, and changes nothing, if they are one already.
 */
export async function addMember(write: Write, groupId: string, userId: string): Promise<boolean> {
  const { tx } = write;
  const members = await tx
    .select({ id: groupMembers.userId })
    .from(groupMembers)
    .where(and(eq(groupMembers.groupId, groupId), IS_ACTIVE_MEMBER));
  if (members.some(({ id }) => id === userId)) return false;
  if (members.length >= LIMITS.groupMembers) {
    throw new ApiError('group_full', `A group can have at most ${LIMITS.groupMembers} members`);
  }
  const isOwnMembership = and(eq(groupMembers.userId, userId), IS_ACTIVE_MEMBER);
  assertBelowLimit(await tx.$count(groupMembers, isOwnMembership), LIMITS.groups, 'groups');

  const membership = { isFormer: false, joinSequence: await write.getChangeSequence() };
  await tx
    .insert(groupMembers)
    .values({ groupId, userId, ...membership })
    .onConflictDoUpdate({ target: [groupMembers.groupId, groupMembers.userId], set: membership });
  await markGroupChanged(write, groupId);
  return true;
}

/** Makes the user a former member, whatever their net. A guest is marked as removed. */
export async function endMembership(write: Write, groupId: string, userId: string): Promise<void> {
  const { tx } = write;
  await tx
    .update(groupMembers)
    .set({ isFormer: true, isArchived: false })
    .where(matchMember(groupId, userId));
  await tx
    .update(users)
    .set({ guestRemovedAt: new Date() })
    .where(
      and(eq(users.id, userId), eq(users.guestGroupId, groupId), isNull(users.guestRemovedAt)),
    );
  await markGroupChanged(write, groupId);
}
