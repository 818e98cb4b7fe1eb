import { and, eq, isNotNull, sql } from 'drizzle-orm';
import { defineQuery, type Queryable } from '../../db/client';
import { users } from '../../db/schema';

const selectClaimedGuests = defineQuery((db) =>
  db
    .select({ guestId: users.id, claimantId: sql<string>`${users.claimantId}` })
    .from(users)
    .where(and(eq(users.id, sql`any(${sql.placeholder('userIds')})`), isNotNull(users.claimantId)))
    .prepare('select_claimed_guests'),
);

/** Maps each claimed guest among `userIds` to its claimant. Other ids have no entry. */
export async function resolveClaimedIds(
  db: Queryable,
  userIds: readonly string[],
): Promise<Map<string, string>> {
  const rows = await selectClaimedGuests(db).execute({ userIds });
  return new Map(rows.map(({ guestId, claimantId }) => [guestId, claimantId]));
}
