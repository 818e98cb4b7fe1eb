import { eq, sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../db/client';
import { users } from '../db/schema';
import type { KnownUser, UserSummary } from '../schemas/common';

/** An account has no display name until its first profile update. */
export function toUserSummary(user: { id: string; displayName: string | null }): UserSummary {
  return { id: user.id, displayName: user.displayName ?? '' };
}

/** A selected field: the users in `userIds`, an SQL array that may hold nulls, in id order. */
export function selectKnownUsers(db: Queryable, userIds: SQL): SQL<KnownUser[]> {
  const { id, displayName, kind } = users;
  const user = sql`json_build_object('id', ${id}, 'displayName', coalesce(${displayName}, ''), 'kind', ${kind})`;
  const rows = db
    .select({ user })
    .from(users)
    .where(eq(id, sql`any(${userIds})`))
    .orderBy(id);
  return sql`to_json(array${rows})`;
}
