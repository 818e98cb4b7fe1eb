import { LIMITS } from '@pitsplit/shared';
import { assertBelowLimit } from '@pitsplit/shared/server';
import { and, desc, eq } from 'drizzle-orm';
import type { Database, Queryable } from '../../db/client';
import { blocks, friendships, users } from '../../db/schema';
import { ApiError } from '../../errors';
import type { BlockInput } from '../../schemas/blocks';
import type { UserSummary } from '../../schemas/common';
import { getCounterparty } from '../ledger/activity';
import { matchPair } from '../pairs';
import { toUserSummary } from '../users';
import { runWrite, type Write, type Writer } from '../writes';
import { hasBlocked } from './queries';
import { applyReversal, listReversalUserIds } from './reversal';

/** The most recently blocked first. */
export async function listBlockedUsers(db: Database, userId: string): Promise<UserSummary[]> {
  const rows = await db
    .select({ id: users.id, displayName: users.displayName })
    .from(blocks)
    .innerJoin(users, eq(users.id, blocks.blockedId))
    .where(eq(blocks.blockerId, userId))
    .orderBy(desc(blocks.createdAt), users.id);
  return rows.map(toUserSummary);
}

async function insertBlock({ tx, userId: blockerId }: Write, blockedId: string): Promise<void> {
  if (await hasBlocked(tx, blockerId, blockedId)) return;
  const blockCount = await tx.$count(blocks, eq(blocks.blockerId, blockerId));
  assertBelowLimit(blockCount, LIMITS.blockedUsers, 'blocked users');
  await tx.insert(blocks).values({ blockerId, blockedId });
}

/** Ends the friendship whatever its balance. Blocking a user again changes nothing by itself. */
export function blockUser(db: Database, writer: Writer, input: BlockInput): Promise<void> {
  const { userId: blockedId, reverseEntries } = input;
  const listUserIds = async (source: Queryable) => [
    blockedId,
    ...(reverseEntries ? await listReversalUserIds(source, writer.userId, blockedId) : []),
  ];

  return runWrite(db, writer, listUserIds, async (write) => {
    if (write.isReplay) return;
    const { tx, userId } = write;
    if (blockedId === userId) throw new ApiError('validation_failed', 'body/userId is the caller');
    const { kind } = await getCounterparty(tx, userId, blockedId);
    if (kind !== 'account') throw new ApiError('not_found', 'No such account');

    await insertBlock(write, blockedId);
    await tx.delete(friendships).where(matchPair(friendships, userId, blockedId));
    if (reverseEntries) await applyReversal(write, blockedId);
  });
}

/** Restores no friendship and no entry. Only the caller's own phones get an event. */
export function unblockUser(db: Database, writer: Writer, blockedId: string): Promise<void> {
  return runWrite(db, writer, [], async (write) => {
    if (write.isReplay) return;
    const { rowCount } = await write.tx
      .delete(blocks)
      .where(and(eq(blocks.blockerId, write.userId), eq(blocks.blockedId, blockedId)));
    if (rowCount === 0) write.markUnchanged();
  });
}
