import { and, desc, eq, getTableColumns, lt, sql } from 'drizzle-orm';
import { defineQuery, getOnlyRow, type Database } from '../../db/client';
import { groups, notifications, users } from '../../db/schema';
import type { NotificationPage, NotificationQuery } from '../../schemas/notifications';
import { matchMemberGroups } from '../groups/access';
import { presentNotifications } from './present';
import { selectLastNotificationId } from './read-position';

const USER_ID = sql`${sql.placeholder('userId')}::uuid`;

const selectPositions = defineQuery((db) =>
  db
    .select({ readId: users.notificationsReadId, lastId: selectLastNotificationId(db, USER_ID) })
    .from(users)
    .where(eq(users.id, USER_ID))
    .prepare('select_notification_positions'),
);

const selectPage = defineQuery((db) => {
  const { userId, id, groupId } = notifications;
  const groupName = db
    .select({ name: groups.name })
    .from(groups)
    .where(and(eq(groups.id, groupId), matchMemberGroups(groups.id, USER_ID)));
  return db
    .select({ ...getTableColumns(notifications), groupName: sql<string | null>`${groupName}` })
    .from(notifications)
    .where(and(eq(userId, USER_ID), lt(id, sql.placeholder('beforeId'))))
    .orderBy(desc(id))
    .limit(sql.placeholder('limit'))
    .prepare('select_notification_page');
});

/** Newest first, in the order of recording. */
export async function listNotifications(
  db: Database,
  userId: string,
  { cursor, limit }: NotificationQuery,
): Promise<NotificationPage> {
  const { readId, lastId } = getOnlyRow(await selectPositions(db).execute({ userId }));
  // Bounded by `lastId`, so that the page holds no item that `unreadCount` leaves out.
  const rows = await selectPage(db).execute({ userId, beforeId: cursor ?? lastId + 1, limit });
  const oldestId = rows.at(-1)?.id ?? 1;
  return {
    items: await presentNotifications(db, userId, rows),
    unreadCount: lastId - readId,
    readId,
    nextCursor: oldestId > 1 ? String(oldestId) : null,
  };
}
