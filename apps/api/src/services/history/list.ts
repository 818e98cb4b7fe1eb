import { splitSearchWords } from '@pitsplit/shared';
import type { Cursor } from '@pitsplit/shared/server';
import { and, eq, sql } from 'drizzle-orm';
import { defineQuery, type Queryable } from '../../db/client';
import { groupMembers } from '../../db/schema';
import type { GroupEntryPage } from '../../schemas/groups';
import type { HistoryQuery } from '../../schemas/history';
import { IS_ACTIVE_MEMBER } from '../groups/access';
import { loadEntryPage, type EntryKey } from '../ledger/records';
import { toKeyFilter } from '../trips/keys';
import { listTripKeys } from '../trips/pages';
import { listExpenseKeys } from './expense-keys';
import { listSettlementKeys } from './settlement-keys';

const selectMemberships = defineQuery((db) =>
  db
    .select({ groupId: groupMembers.groupId })
    .from(groupMembers)
    .where(and(eq(groupMembers.userId, sql.placeholder('userId')), IS_ACTIVE_MEMBER))
    .prepare('select_history_memberships'),
);

function addType(type: EntryKey['type'], keys: Cursor[]): EntryKey[] {
  return keys.map((key) => ({ ...key, type }));
}

/** Expenses and settlements have no `role`, and settlements have no text for `q` to match. */
async function listOtherKeys(db: Queryable, userId: string, query: HistoryQuery) {
  if (query.role) return [];
  const filter = toKeyFilter(userId, query, true);
  const words = splitSearchWords(query.q ?? '');
  const groupIds = (await selectMemberships(db).execute({ userId }))
    .map(({ groupId }) => groupId)
    .filter((groupId) => query.groupId === undefined || groupId === query.groupId);

  const expenseKeys = await listExpenseKeys(db, filter, groupIds, words);
  const settlementKeys = words.length > 0 ? [] : await listSettlementKeys(db, filter, groupIds);
  return [...addType('expense', expenseKeys), ...addType('settlement', settlementKeys)];
}

/**
 * The trips that the user is or was on, the expenses that they paid or share, and the settlements
 * that they sent or received, newest first. Of a group that they have left, only the trips remain.
 */
export async function listHistory(
  db: Queryable,
  userId: string,
  query: HistoryQuery,
): Promise<GroupEntryPage> {
  const tripKeys = addType('trip', await listTripKeys(db, userId, query));
  const otherKeys = await listOtherKeys(db, userId, query);
  return loadEntryPage(db, userId, [...tripKeys, ...otherKeys], query.limit);
}
