import type { ChangedResource, ServerEventType } from '@pitsplit/shared';
import { and, eq, ne, sql } from 'drizzle-orm';
import { defineQuery, type Transaction } from '../../db/client';
import { userFriends } from '../../db/schema';
import { splitIntoBatches } from '../batches';

export const EVENT_CHANNEL = 'pitsplit_events';

/** A NOTIFY payload must stay under 8000 bytes, and each id takes 40. */
const IDS_PER_NOTIFICATION = 150;

/** `sessions.revoked` stays on the server, where it closes the sockets of those sessions. */
type NotificationType = Exclude<ServerEventType, 'ready' | 'heartbeat'> | 'sessions.revoked';

export interface Notification {
  type: NotificationType;
  /** User ids, or session ids for `sessions.revoked`. */
  ids: string[];
  /** For `ledger.changed`: the cause. Its details reach only the writer's own sockets. */
  writer?: { userId: string; idempotencyKey?: string; resource?: ChangedResource };
}

const sendNotifications = defineQuery((db) =>
  db
    .select({ result: sql`pg_notify(${EVENT_CHANNEL}, payload)` })
    .from(sql`unnest(${sql.placeholder('payloads')}::text[]) as payload`)
    .prepare('send_notifications'),
);

const selectOtherFriendIds = defineQuery((db) => {
  const userIds = sql.placeholder('userIds');
  return db
    .selectDistinct({ id: userFriends.friendId })
    .from(userFriends)
    .where(
      and(
        eq(userFriends.userId, sql`any(${userIds})`),
        ne(userFriends.friendId, sql`all(${userIds})`),
      ),
    )
    .prepare('select_other_friend_ids');
});

/** PostgreSQL delivers the notifications when `tx` commits, and drops them on rollback. */
export async function publishToUsers(
  tx: Transaction,
  type: NotificationType,
  ids: string[],
  writer?: Notification['writer'],
): Promise<void> {
  const payloads = splitIntoBatches(ids, IDS_PER_NOTIFICATION).map((batchIds) =>
    JSON.stringify({ type, ids: batchIds, writer } satisfies Notification),
  );
  if (payloads.length > 0) await sendNotifications(tx).execute({ payloads });
}

/** Publishes to the friends of `userIds`, except those users themselves. */
export async function publishToFriends(
  tx: Transaction,
  type: NotificationType,
  userIds: string[],
): Promise<void> {
  const friends = await selectOtherFriendIds(tx).execute({ userIds });
  await publishToUsers(
    tx,
    type,
    friends.map(({ id }) => id),
  );
}
