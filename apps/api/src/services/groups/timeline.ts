import { compareNewestFirst, takePage, type Cursor } from '@pitsplit/shared/server';
import { and, desc, eq, sql } from 'drizzle-orm';
import { defineQuery, type Queryable } from '../../db/client';
import type { GroupEntry, GroupEntryPage } from '../../schemas/groups';
import type { PageQuery } from '../../schemas/pagination';
import { loadRecords } from '../ledger/records';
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
  const candidates: (Cursor & Pick<GroupEntry, 'type'>)[] = [];
  for (const { type, selectKeys } of KEY_QUERIES) {
    const rows = await selectKeys(db).execute({ groupId, ...cursor, limit: limit + 1 });
    candidates.push(...rows.map((row) => ({ ...row, type })));
  }
  const { keys, nextCursor } = takePage(candidates.sort(compareNewestFirst), limit);

  const records = await loadRecords(db, userId, keys);
  const items = keys.flatMap(({ type, id }): GroupEntry[] => {
    // A trip may have been moved out of the group since its key was read.
    const isEntry = (record: { id: string; groupId: string | null }) =>
      record.id === id && record.groupId === groupId;
    if (type === 'trip') return records.trips.filter(isEntry).map((trip) => ({ type, trip }));
    if (type === 'expense')
      return records.expenses.filter(isEntry).map((expense) => ({ type, expense }));
    return records.settlements.filter(isEntry).map((settlement) => ({ type, settlement }));
  });
  return { items, nextCursor };
}
