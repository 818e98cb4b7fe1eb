import { and, eq, exists, or, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { defineQuery, type Queryable } from '../../db/client';
import { pairTripCounts, users } from '../../db/schema';
import type { Ledger } from '../../schemas/ledger';
import { matchMemberGroups } from '../groups/access';
import { matchPair } from '../pairs';

const USER_ID = sql.placeholder('userId');

const selectClaims = defineQuery((db) => {
  const guests = alias(users, 'guests');
  const { id, kind } = users;
  const isKnown = or(
    eq(id, USER_ID),
    eq(guests.guestOwnerId, USER_ID),
    matchMemberGroups(guests.guestGroupId, USER_ID),
    exists(
      db
        .select()
        .from(pairTripCounts)
        .where(matchPair(pairTripCounts, USER_ID, id)),
    ),
  );
  const displayName = sql<string>`${users.displayName}`;
  return db
    .select({ guestId: guests.id, claimant: { id, displayName, kind } })
    .from(guests)
    .innerJoin(users, eq(id, guests.claimantId))
    .where(and(eq(guests.id, sql`any(${sql.placeholder('guestIds')})`), isKnown))
    .prepare('select_claims');
});

/** Who claimed each of `guestIds`. Omits the unclaimed, and those whom the user cannot have met. */
export async function listClaims(
  db: Queryable,
  userId: string,
  guestIds: string[],
): Promise<Ledger['claims']> {
  return guestIds.length === 0 ? [] : selectClaims(db).execute({ userId, guestIds });
}
