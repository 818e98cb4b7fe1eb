import { inArray } from 'drizzle-orm';
import { union } from 'drizzle-orm/pg-core';
import type { Queryable } from '../db/client';
import { pairTripCounts, userFriends, users } from '../db/schema';
import type { Write } from './writes';

/** `userIds` and everyone who can see their names: their friends and fellow participants. */
export async function listWithContacts(db: Queryable, userIds: string[]): Promise<string[]> {
  const { userA, userB } = pairTripCounts;
  const contacts = await union(
    db.select({ id: userA }).from(pairTripCounts).where(inArray(userB, userIds)),
    db.select({ id: userB }).from(pairTripCounts).where(inArray(userA, userIds)),
    db
      .select({ id: userFriends.friendId })
      .from(userFriends)
      .where(inArray(userFriends.userId, userIds)),
  );
  return [...userIds, ...contacts.map(({ id }) => id)];
}

/** Makes the change feed of every locked user invalidate the lists that their apps have cached. */
export async function resetHistories(write: Write): Promise<void> {
  await write.tx
    .update(users)
    .set({ historyResetSequence: await write.getChangeSequence() })
    .where(inArray(users.id, [...write.lockedUsers.keys()]));
}
