import { eq, sql, type SQL } from 'drizzle-orm';
import { defineQuery, type Queryable } from '../db/client';
import { users } from '../db/schema';
import type { KnownUser, UserSummary } from '../schemas/common';

export type UsersById = ReadonlyMap<
  string,
  Pick<typeof users.$inferSelect, 'displayName' | 'kind'>
>;

const selectUsers = defineQuery((db) =>
  db
    .select({ id: users.id, displayName: users.displayName, kind: users.kind })
    .from(users)
    .where(eq(users.id, sql`any(${sql.placeholder('userIds')})`))
    .prepare('select_users'),
);

export async function loadUsersById(db: Queryable, userIds: string[]): Promise<UsersById> {
  if (userIds.length === 0) return new Map();
  const rows = await selectUsers(db).execute({ userIds: [...new Set(userIds)] });
  return new Map(rows.map((user) => [user.id, user]));
}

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
