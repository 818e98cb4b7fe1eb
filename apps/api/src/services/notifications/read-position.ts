import { and, eq, lt, max, sql, type SQL } from 'drizzle-orm';
import type { Database, Queryable } from '../../db/client';
import { notifications, users } from '../../db/schema';
import type { UserId } from '../pairs';
import { runWrite, type Writer } from '../writes';

/** The id of the user's newest item, or 0. */
export function selectLastNotificationId(db: Queryable, userId: UserId): SQL<number> {
  const lastId = db
    .select({ id: max(notifications.id) })
    .from(notifications)
    .where(eq(notifications.userId, userId));
  return sql`coalesce(${lastId}, 0)`.mapWith(Number);
}

/** The position only advances, and never past the newest item. */
export function markNotificationsRead(db: Database, writer: Writer, readId: number): Promise<void> {
  return runWrite(db, writer, [], async (write) => {
    if (write.isReplay) return;
    const { tx, userId } = write;
    const position = sql`least(${readId}::bigint, ${selectLastNotificationId(tx, userId)})`;
    const { rowCount } = await tx
      .update(users)
      .set({ notificationsReadId: position })
      .where(and(eq(users.id, userId), lt(users.notificationsReadId, position)));
    if (rowCount === 0) write.markUnchanged();
  });
}
