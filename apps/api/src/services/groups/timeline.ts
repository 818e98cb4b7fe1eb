import { and, desc, eq, sql } from 'drizzle-orm';
import { defineQuery, type Queryable } from '../../db/client';
import type { GroupEntry, GroupEntryPage } from '../../schemas/groups';
import type { PageQuery } from '../../schemas/pagination';
import { loadEntryPage, type EntryKey } from '../ledger/records';
import { createCursorAfter } from '../pagination';
import { requireGroup } from './access';
import { ENTRY_TABLES } from './entries';

const KEY_QUERIES = ENTRY_TABLES.map(({ type, table, instant }) => {
  const cursor = sql`(${sql.placeholder('instant')}, ${sql.placeholder('id')})`;
  const selectKeys = defineQuery((db) =>
    db
      .select({ instant, id: table.id })
      .from(table)
      .where(
        and(
          eq(table.groupId, sql.placeholder('groupId')),
          sql`(${instant}, ${table.id}) < ${cursor}`,
        ),
      )
      .orderBy(desc(instant), desc(table.id))
      .limit(sql.placeholder('limit'))
      .prepare(`select_group_${type}_keys`),
  );
  return { type, selectKeys };
});

/** The group's trips, expenses and settlements, newest first, deleted and voided ones included. */
export async function listGroupEntries(
  db: Queryable,
  userId: string,
  groupId: string,
  { cursor = createCursorAfter(), limit }: PageQuery,
): Promise<GroupEntryPage> {
  await requireGroup({ tx: db, userId }, groupId);
  const candidates: EntryKey[] = [];
  for (const { type, selectKeys } of KEY_QUERIES) {
    const rows = await selectKeys(db).execute({ groupId, ...cursor, limit: limit + 1 });
    candidates.push(...rows.map((row) => ({ ...row, type })));
  }
  const { items, nextCursor } = await loadEntryPage(db, userId, candidates, limit);
  // A trip may have been moved out of the group since its key was read.
  const isInGroup = (item: GroupEntry) => item.type !== 'trip' || item.trip.groupId === groupId;
  return { items: items.filter(isInGroup), nextCursor };
}
