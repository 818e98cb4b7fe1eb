import { and, eq, getTableColumns, isNull, or, sql, type SQL } from 'drizzle-orm';
import { defineQuery, type Queryable } from '../../db/client';
import { settlements, users } from '../../db/schema';
import type { KnownUser } from '../../schemas/common';
import type { Settlement } from '../../schemas/settlements';
import { matchMemberGroups } from '../groups/access';
import type { UserId } from '../pairs';
import { selectKnownUsers } from '../users';

export type SettlementRow = typeof settlements.$inferSelect;

export const IS_OUTSIDE_GROUPS = isNull(settlements.groupId);

/** The fields that `toSettlement` takes. */
export function getSettlementFields(db: Queryable) {
  const { fromUser, toUser, createdBy, voidedBy } = settlements;
  const userIds = sql`array[${fromUser}, ${toUser}, ${createdBy}, ${voidedBy}]`;
  return { ...getTableColumns(settlements), users: selectKnownUsers(db, userIds) };
}

export function toSettlement(settlementRow: SettlementRow & { users: KnownUser[] }): Settlement {
  const { sequence, userA, userB, ...row } = settlementRow;
  return {
    ...row,
    paidAt: row.paidAt.toISOString(),
    createdAt: row.createdAt.toISOString(),
    voidedAt: row.voidedAt?.toISOString() ?? null,
  };
}

/** An array of the user and their own guests: the parties whose settlements the user reads. */
export function selectOwnPartyIds(db: Queryable, userId: UserId): SQL {
  const guestIds = db.select({ id: users.id }).from(users).where(eq(users.guestOwnerId, userId));
  return sql`array(select ${userId}::uuid union all ${guestIds})`;
}

/** The condition for the settlements of the user, of their own guests and of their groups. */
export function matchVisibleSettlements(db: Queryable, userId: UserId) {
  const anyOwnPartyId = sql`any(${selectOwnPartyIds(db, userId)})`;
  return or(
    and(IS_OUTSIDE_GROUPS, eq(settlements.userA, anyOwnPartyId)),
    and(IS_OUTSIDE_GROUPS, eq(settlements.userB, anyOwnPartyId)),
    matchMemberGroups(settlements.groupId, userId),
  );
}

const selectVisibleSettlements = defineQuery((db) => {
  const isVisible = matchVisibleSettlements(db, sql.placeholder('viewerId'));
  // `is true` hides the condition from the indexes, so that this stays a lookup for each id.
  return db
    .select(getSettlementFields(db))
    .from(settlements)
    .where(and(eq(settlements.id, sql`any(${sql.placeholder('ids')})`), sql`${isVisible} is true`))
    .prepare('select_visible_settlements');
});

/** Omits each id that the viewer cannot read. */
export async function loadVisibleSettlements(db: Queryable, viewerId: string, ids: string[]) {
  return ids.length === 0 ? [] : selectVisibleSettlements(db).execute({ viewerId, ids });
}
