import { LIMITS } from '@pitsplit/shared';
import { assertBelowLimit } from '@pitsplit/shared/server';
import { and, eq } from 'drizzle-orm';
import type { Database, Queryable } from '../db/client';
import { friendships, groupMembers, pairTripCounts, userFriends, users } from '../db/schema';
import { ApiError, requireFound } from '../errors';
import type { UserSummary } from '../schemas/common';
import { createUnknownCodeError, findUserIdByCode } from './accounts/code-attempts';
import { hasBlocked } from './blocks/queries';
import { publishToUsers } from './events/publish';
import { matchMemberGroups } from './groups/access';
import { assertSettled } from './ledger/balances';
import { recordNotifications } from './notifications/record';
import { matchPair, orderPair, type UserId } from './pairs';
import { toUserSummary } from './users';
import { assertWriterHasName, runWrite, type Write, type Writer } from './writes';

/** A subquery. */
export function selectFriendIds(db: Queryable, userId: UserId) {
  return db
    .select({ id: userFriends.friendId })
    .from(userFriends)
    .where(eq(userFriends.userId, userId));
}

export async function isFriendPair(
  db: Queryable,
  userId: string,
  otherUserId: string,
): Promise<boolean> {
  return (await db.$count(friendships, matchPair(friendships, userId, otherUserId))) > 0;
}

/** Makes the writer and a locked account friends, within their limits. Does nothing if they are. */
export async function insertFriendship({ tx, userId }: Write, friendId: string): Promise<void> {
  if (await isFriendPair(tx, userId, friendId)) return;
  for (const id of [userId, friendId]) {
    const friendCount = await tx.$count(userFriends, eq(userFriends.userId, id));
    assertBelowLimit(friendCount, LIMITS.friends, 'friends');
  }
  await tx.insert(friendships).values(orderPair(userId, friendId));
  await publishToUsers(tx, 'friend.added', [userId, friendId]);
}

/** An account that has blocked the writer gets the same refusal as one that does not exist. */
async function startFriendship(
  write: Write,
  friendId: string,
  createUnknownUserError: () => ApiError,
): Promise<UserSummary> {
  const { tx, userId } = write;
  const friend = write.lockedUsers.get(friendId);
  if (friend?.kind !== 'account') throw createUnknownUserError();
  if (write.isReplay) return toUserSummary(friend);
  if (await hasBlocked(tx, userId, friendId)) {
    throw new ApiError('user_blocked', `The caller has blocked user ${friendId}`);
  }
  if (await hasBlocked(tx, friendId, userId)) throw createUnknownUserError();
  assertWriterHasName(write);
  if (await isFriendPair(tx, userId, friendId)) {
    throw new ApiError('already_friends', 'The two accounts are already friends');
  }

  await insertFriendship(write, friendId);
  const recipientIds = [friendId];
  await recordNotifications(write, { type: 'friend_added', subjectId: userId, recipientIds });
  return toUserSummary(friend);
}

export async function addFriend(
  db: Database,
  userId: string,
  code: string,
  clientAddress: string,
): Promise<UserSummary> {
  const attempt = { codeKind: 'invite', clientAddress, userId } as const;
  const friendId = await findUserIdByCode(db, attempt, eq(users.inviteCode, code));
  if (!friendId) throw createUnknownCodeError();
  if (friendId === userId) throw new ApiError('own_invite_code', 'The code is the caller’s own');

  return runWrite(db, { userId }, [friendId], (write) =>
    startFriendship(write, friendId, createUnknownCodeError),
  );
}

/** True if the two have been on a trip together, or in a group that `userId` is still in. */
async function isContactPair(db: Queryable, userId: string, otherUserId: string) {
  const isSharedGroup = and(
    eq(groupMembers.userId, otherUserId),
    matchMemberGroups(groupMembers.groupId, userId),
  );
  return (
    (await db.$count(pairTripCounts, matchPair(pairTripCounts, userId, otherUserId))) > 0 ||
    (await db.$count(groupMembers, isSharedGroup)) > 0
  );
}

/** Has the effect of entering the contact's invite code. */
export function addContactAsFriend(
  db: Database,
  writer: Writer,
  contactId: string,
): Promise<UserSummary> {
  const createUnknownUserError = () => new ApiError('not_found', 'No such contact');
  return runWrite(db, writer, [contactId], async (write) => {
    const { tx, userId } = write;
    if (contactId === userId || !(await isContactPair(tx, userId, contactId))) {
      throw createUnknownUserError();
    }
    return startFriendship(write, contactId, createUnknownUserError);
  });
}

export function removeFriend(db: Database, userId: string, friendId: string): Promise<void> {
  return runWrite(db, { userId }, [friendId], async ({ tx }) => {
    const [friendship] = await tx
      .delete(friendships)
      .where(matchPair(friendships, userId, friendId))
      .returning();
    requireFound(friendship, 'friend');
    await assertSettled(tx, userId, friendId);
  });
}
