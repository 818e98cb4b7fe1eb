import { inArray } from 'drizzle-orm';
import { union } from 'drizzle-orm/pg-core';
import type { Queryable } from '../db/client';
import { groupMembers, pairTripCounts, userFriends, users } from '../db/schema';
import type { Write } from './writes';

/**
 * `userIds` and everyone who can see their names: their friends, fellow participants, and the
 * active and former members of each group that they have been in.
 */
export async function listWithContacts(db: Queryable, userIds: string[]): Promise<string[]> {
  const { userA, userB } = pairTripCounts;
  const { groupId, userId: memberId } = groupMembers;
  const groupIds = db.select({ groupId }).from(groupMembers).where(inArray(memberId, userIds));
  const contacts = await union(
    db.select({ id: userA }).from(pairTripCounts).where(inArray(userB, userIds)),
    db.select({ id: userB }).from(pairTripCounts).where(inArray(userA, userIds)),
    db
      .select({ id: userFriends.friendId })
      .from(userFriends)
      .where(inArray(userFriends.userId, userIds)),
    db.select({ id: memberId }).from(groupMembers).where(inArray(groupId, groupIds)),
  );
  return [...userIds, ...contacts.map(({ id }) => id)];
}

/** Makes the change feed of `userIds`, who are locked, invalidate the lists that their apps cache. */
export async function resetHistories(
  write: Write,
  userIds = [...write.lockedUsers.keys()],
): Promise<void> {
  await write.tx
    .update(users)
    .set({ historyResetSequence: await write.getChangeSequence() })
    .where(inArray(users.id, userIds));
}
