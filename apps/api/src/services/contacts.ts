import { desc, eq, sql } from 'drizzle-orm';
import type { Database } from '../db/client';
import { pairTripCounts, users } from '../db/schema';
import type { UserSummary } from '../schemas/common';
import { matchAnyPair } from './pairs';

/** Above the limits of friends and guests together, so that former ones are listed too. */
export const MAX_CONTACT_COUNT = 500;

/** The users who have been on a trip with `userId`, friends or not. Most shared trips first. */
export function listContacts(db: Database, userId: string): Promise<UserSummary[]> {
  const { userA, userB, tripCount } = pairTripCounts;
  const otherUserId = sql`case when ${userA} = ${userId} then ${userB} else ${userA} end`;
  return db
    .select({ id: users.id, displayName: sql<string>`coalesce(${users.displayName}, '')` })
    .from(pairTripCounts)
    .innerJoin(users, eq(users.id, otherUserId))
    .where(matchAnyPair(pairTripCounts, userId))
    .orderBy(desc(tripCount), users.id)
    .limit(MAX_CONTACT_COUNT);
}
