import type { BalanceChange, NotificationType } from '@pitsplit/shared';
import { sql } from 'drizzle-orm';
import { bigint, check, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { userReference } from './users';

/**
 * What another user did that concerns `userId`. A row holds ids and no text, so a reader sees only
 * the names and locations that they may still read. It outlives its subject and its group.
 */
export const notifications = pgTable(
  'notifications',
  {
    userId: userReference().notNull(),
    /** Counts from 1 for each user without gaps, so the unread count is a subtraction. */
    id: bigint({ mode: 'number' }).notNull(),
    type: text().$type<NotificationType>().notNull(),
    actorId: userReference().notNull(),
    /** A trip, an expense, a settlement or a user, according to `type`. */
    subjectId: uuid().notNull(),
    groupId: uuid(),
    changes: jsonb().$type<BalanceChange[]>().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    check('notifications_other_actor', sql`actor_id <> user_id`),
  ],
);
