import { and, eq, or, sql, type Column, type SQLWrapper } from 'drizzle-orm';

export interface Pair {
  userA: string;
  userB: string;
}

type PairColumns = Record<keyof Pair, Column>;

/** A value, a placeholder or a column. */
export type UserId = string | SQLWrapper;

export function orderPair(userId: string, otherUserId: string): Pair {
  return userId < otherUserId
    ? { userA: userId, userB: otherUserId }
    : { userA: otherUserId, userB: userId };
}

/** The condition for the rows of `table` that belong to the two users. */
export function matchPair(table: PairColumns, userId: UserId, otherUserId: UserId) {
  const userIds = sql`${userId}::uuid, ${otherUserId}::uuid`;
  return and(eq(table.userA, sql`least(${userIds})`), eq(table.userB, sql`greatest(${userIds})`));
}

/** The condition for the rows of `table` that belong to the user and any other. */
export function matchAnyPair(table: PairColumns, userId: UserId) {
  return or(eq(table.userA, userId), eq(table.userB, userId));
}
