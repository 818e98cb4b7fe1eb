import { and, eq, type Column } from 'drizzle-orm';

export interface Pair {
  userA: string;
  userB: string;
}

export function orderPair(userId: string, otherUserId: string): Pair {
  return userId < otherUserId
    ? { userA: userId, userB: otherUserId }
    : { userA: otherUserId, userB: userId };
}

/** The condition for the rows of `table` that belong to the two users. */
export function matchPair(table: Record<keyof Pair, Column>, userId: string, otherUserId: string) {
  const { userA, userB } = orderPair(userId, otherUserId);
  return and(eq(table.userA, userA), eq(table.userB, userB));
}
