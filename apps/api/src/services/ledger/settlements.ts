import { and, eq, getTableColumns, isNull, or, sql } from 'drizzle-orm';
import { defineQuery, type Queryable } from '../../db/client';
import { settlements, users } from '../../db/schema';
import type { KnownUser } from '../../schemas/common';
import type { Settlement } from '../../schemas/settlements';
import { selectMemberGroupIds } from '../groups/access';
import type { UserId } from '../pairs';
import type { Scope } from '../queries/scopes';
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

/** The settlements that the user reads: their own, their own guests' and their groups'. */
export function listSettlementScopes(db: Queryable, userId: UserId): Scope[] {
  const guestIds = db.select({ id: users.id }).from(users).where(eq(users.guestOwnerId, userId));
  const partyIds = sql`array(select ${userId}::uuid union all ${guestIds})`;
  return [
    { column: settlements.userA, ids: partyIds, condition: IS_OUTSIDE_GROUPS },
    { column: settlements.userB, ids: partyIds, condition: IS_OUTSIDE_GROUPS },
    { column: settlements.groupId, ids: selectMemberGroupIds(userId) },
  ];
}

const selectVisibleSettlements = defineQuery((db) => {
  const isVisible = or(
    ...listSettlementScopes(db, sql.placeholder('viewerId')).map(({ column, ids, condition }) =>
      and(condition, eq(column, sql`any(${ids})`)),
    ),
  );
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
