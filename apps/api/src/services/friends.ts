import { LIMITS } from '@pitsplit/shared';
import { assertBelowLimit } from '@pitsplit/shared/server';
import { eq } from 'drizzle-orm';
import type { Database, Queryable } from '../db/client';
import { friendships, userFriends, users } from '../db/schema';
import { ApiError, requireFound } from '../errors';
import type { UserSummary } from '../schemas/common';
import { findUserIdByCode } from './accounts/code-attempts';
import { publishToUsers } from './events/publish';
import { assertSettled } from './ledger/balances';
import { matchPair, orderPair, type UserId } from './pairs';
import { toUserSummary } from './users';
import { assertWriterHasName, runWrite } from './writes';

const createUnknownCodeError = () =>
  new ApiError('unknown_invite_code', 'No account has this code');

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

  return runWrite(db, { userId }, [friendId], async (write) => {
    const { tx } = write;
    const friend = write.lockedUsers.get(friendId);
    if (friend?.kind !== 'account') throw createUnknownCodeError();
    assertWriterHasName(write);
    if (await isFriendPair(tx, userId, friendId)) {
      throw new ApiError('already_friends', 'The two accounts are already friends');
    }
    for (const id of [userId, friendId]) {
      const friendCount = await tx.$count(userFriends, eq(userFriends.userId, id));
      assertBelowLimit(friendCount, LIMITS.friends, 'friends');
    }

    await tx.insert(friendships).values(orderPair(userId, friendId));
    await publishToUsers(tx, 'friend.added', [userId, friendId]);
    return toUserSummary(friend);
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
