import { and, desc, eq, ne, sql } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/pg-core';
import type { Database } from '../db/client';
import { groupMembers, pairTripCounts, users } from '../db/schema';
import type { UserSummary } from '../schemas/common';
import { IS_ACTIVE_MEMBER, matchMemberGroups } from './groups/access';
import { matchAnyPair } from './pairs';

/** Above the limits of friends and guests together, so that former ones are listed too. */
export const MAX_CONTACT_COUNT = 500;

/**
 * The users who have been on a trip with `userId`, friends or not, and the members of their groups.
 * Most shared trips outside groups first.
 */
export function listContacts(db: Database, userId: string): Promise<UserSummary[]> {
  const { userA, userB, tripCount } = pairTripCounts;
  const otherUserId = sql<string>`case when ${userA} = ${userId} then ${userB} else ${userA} end`;
  const contacts = unionAll(
    db
      .select({ id: otherUserId.as('contact_id'), tripCount })
      .from(pairTripCounts)
      .where(matchAnyPair(pairTripCounts, userId)),
    db
      .select({ id: groupMembers.userId, tripCount: sql<number>`0` })
      .from(groupMembers)
      .where(
        and(
          matchMemberGroups(groupMembers.groupId, userId),
          IS_ACTIVE_MEMBER,
          ne(groupMembers.userId, userId),
        ),
      ),
  ).as('contacts');
  return db
    .select({ id: users.id, displayName: sql<string>`coalesce(${users.displayName}, '')` })
    .from(contacts)
    .innerJoin(users, eq(users.id, contacts.id))
    .groupBy(users.id)
    .orderBy(desc(sql`max(${contacts.tripCount})`), users.id)
    .limit(MAX_CONTACT_COUNT);
}
