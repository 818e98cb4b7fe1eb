import { sql } from 'drizzle-orm';
import { check, index, pgTable, primaryKey } from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { userReference } from './users';

export const blocks = pgTable(
  'blocks',
  {
    blockerId: userReference().notNull(),
    blockedId: userReference().notNull(),
    createdAt: instant().notNull().defaultNow(),
  },
  (table) => [
    primaryKey({ columns: [table.blockerId, table.blockedId] }),
    index().on(table.blockedId),
    check('blocks_two_users', sql`blocker_id <> blocked_id`),
  ],
);
