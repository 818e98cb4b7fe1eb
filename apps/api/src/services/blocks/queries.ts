import { and, eq, exists, or, sql, type SQL } from 'drizzle-orm';
import { defineQuery, type Queryable, type Transaction } from '../../db/client';
import { blocks } from '../../db/schema';
import type { UserId } from '../pairs';

/** The condition, or the boolean field, that `blockerId` has blocked `blockedId`. */
export function matchBlock(db: Queryable, blockerId: UserId, blockedId: UserId) {
  return exists(
    db
      .select({ blockedId: blocks.blockedId })
      .from(blocks)
      .where(and(eq(blocks.blockerId, blockerId), eq(blocks.blockedId, blockedId))),
  ) as SQL<boolean>;
}

const selectBlockerIds = defineQuery((db) =>
  db
    .select({ id: blocks.blockerId })
    .from(blocks)
    .where(
      and(
        eq(blocks.blockedId, sql.placeholder('userId')),
        eq(blocks.blockerId, sql`any(${sql.placeholder('otherIds')})`),
      ),
    )
    .prepare('select_blocker_ids'),
);

/** Those of `otherIds` who have blocked `userId`. */
export async function listBlockerIds(
  db: Queryable,
  userId: string,
  otherIds: string[],
): Promise<string[]> {
  const rows = await selectBlockerIds(db).execute({ userId, otherIds });
  return rows.map(({ id }) => id);
}

export async function hasBlocked(
  db: Queryable,
  blockerId: string,
  blockedId: string,
): Promise<boolean> {
  return (await listBlockerIds(db, blockedId, [blockerId])).length > 0;
}

/** Deletes the blocks by and against `userId`. */
export async function eraseBlocks(tx: Transaction, userId: string): Promise<void> {
  await tx.delete(blocks).where(or(eq(blocks.blockerId, userId), eq(blocks.blockedId, userId)));
}
