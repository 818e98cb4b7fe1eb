import { compareNewestFirst, takePage } from '@pitsplit/shared/server';
import { and, desc, eq, exists, isNull, ne, or, sql } from 'drizzle-orm';
import { defineQuery, type Database, type Queryable } from '../../db/client';
import {
  friendships,
  groupMembers,
  notifications,
  pairTripCounts,
  settlements,
  userBalances,
  users,
} from '../../db/schema';
import { requireFound } from '../../errors';
import type { ActivityItem, ActivityPage } from '../../schemas/ledger';
import type { PageQuery } from '../../schemas/pagination';
import { matchBlock } from '../blocks/queries';
import { matchMemberGroups } from '../groups/access';
import { createCursorAfter } from '../pagination';
import { matchPair } from '../pairs';
import { listPairTripKeys } from '../trips/pages';
import { loadVisibleTrips, toTrip } from '../trips/select';
import { toUserSummary } from '../users';
import { getSettlementFields, IS_OUTSIDE_GROUPS, toSettlement } from './settlements';

const USER_ID = sql.placeholder('userId');
const OTHER_USER_ID = sql.placeholder('otherUserId');

const selectCounterparty = defineQuery((db) => {
  const { id, displayName, kind, guestOwnerId, guestRemovedAt, claimantId } = users;
  const hasPairRow = (table: typeof friendships | typeof pairTripCounts) =>
    exists(
      db
        .select()
        .from(table)
        .where(matchPair(table, USER_ID, OTHER_USER_ID)),
    );
  const sharedGroups = db
    .select()
    .from(groupMembers)
    .where(
      and(eq(groupMembers.userId, OTHER_USER_ID), matchMemberGroups(groupMembers.groupId, USER_ID)),
    );
  const friendAdditions = db
    .select()
    .from(notifications)
    .where(
      and(
        eq(notifications.userId, USER_ID),
        eq(notifications.type, 'friend_added'),
        eq(notifications.actorId, OTHER_USER_ID),
      ),
    );
  const isRelated = or(
    eq(guestOwnerId, USER_ID),
    hasPairRow(friendships),
    hasPairRow(pairTripCounts),
    exists(sharedGroups),
    matchBlock(db, USER_ID, OTHER_USER_ID),
    // Last, because it scans the user's items.
    exists(friendAdditions),
  );
  return db
    .select({ id, displayName, kind, guestOwnerId, guestRemovedAt })
    .from(users)
    .where(and(eq(id, OTHER_USER_ID), ne(id, USER_ID), isNull(claimantId), isRelated))
    .prepare('select_counterparty');
});

/**
 * A friend, an own guest, a fellow member, a user whom `userId` has blocked, or someone who has been
 * on a trip with them or once added them as a friend. Otherwise 404, as for a claimed guest.
 */
export async function getCounterparty(
  db: Queryable,
  userId: string,
  otherUserId: string,
): Promise<Pick<ActivityPage, 'user' | 'kind' | 'isRemoved'> & { isOwnGuest: boolean }> {
  const [row] = await selectCounterparty(db).execute({ userId, otherUserId });
  const user = requireFound(row, 'user');
  return {
    user: toUserSummary(user),
    kind: user.kind,
    isRemoved: user.guestRemovedAt !== null,
    isOwnGuest: user.guestOwnerId === userId,
  };
}

/** The newest settlements of `otherUserId` with any of `partyIds`: one index scan for each party. */
const selectSettlementPage = defineQuery((db) => {
  const { paidAt, id } = settlements;
  const limit = sql.placeholder('limit');
  const isAfterCursor = sql`(${paidAt}, ${id}) < (${sql.placeholder('instant')}, ${sql.placeholder('id')})`;
  const scan = db
    .select({ paidAt, id })
    .from(settlements)
    .where(
      and(matchPair(settlements, sql`party_id`, OTHER_USER_ID), IS_OUTSIDE_GROUPS, isAfterCursor),
    )
    .orderBy(desc(paidAt), desc(id))
    .limit(limit)
    .as('scan');
  const pageIds = db
    .select({ id: scan.id })
    .from(sql`unnest(${sql.placeholder('partyIds')}::uuid[]) as party_id`)
    .crossJoinLateral(scan)
    .orderBy(desc(scan.paidAt), desc(scan.id))
    .limit(limit);
  return db
    .select(getSettlementFields(db))
    .from(settlements)
    .where(eq(id, sql`any(array${pageIds})`))
    .prepare('select_settlement_page');
});

/** Everyone with whom the guest has, or has had, a balance. */
async function listGuestPartyIds(db: Queryable, guestId: string): Promise<string[]> {
  const rows = await db
    .selectDistinct({ id: userBalances.otherUserId })
    .from(userBalances)
    .where(eq(userBalances.userId, guestId));
  return rows.map(({ id }) => id);
}

/** The pair's trips by `tripAt` and settlements by `paidAt`, newest first. */
export async function listActivity(
  db: Database,
  userId: string,
  otherUserId: string,
  { includeGuestPayments, ...query }: PageQuery & { includeGuestPayments?: boolean },
): Promise<ActivityPage> {
  const { isOwnGuest, ...counterparty } = await getCounterparty(db, userId, otherUserId);
  const tripKeys = await listPairTripKeys(db, userId, otherUserId, query);
  const settlementRows = await selectSettlementPage(db).execute({
    partyIds:
      isOwnGuest && includeGuestPayments ? await listGuestPartyIds(db, otherUserId) : [userId],
    otherUserId,
    ...(query.cursor ?? createCursorAfter()),
    limit: query.limit + 1,
  });
  const candidates = [
    ...tripKeys.map(({ instant, id }) => ({ instant, id, settlementRow: null })),
    ...settlementRows.map((row) => ({ instant: row.paidAt, id: row.id, settlementRow: row })),
  ];
  const { keys, nextCursor } = takePage(candidates.sort(compareNewestFirst), query.limit);

  const tripIds = keys.filter(({ settlementRow }) => !settlementRow).map(({ id }) => id);
  const trips = await loadVisibleTrips(db, userId, tripIds);
  const items = keys.flatMap(({ id, settlementRow }): ActivityItem | [] => {
    if (settlementRow) return { type: 'settlement', settlement: toSettlement(settlementRow) };
    const trip = trips.find((candidate) => candidate.id === id);
    return trip ? { type: 'trip', trip: toTrip(trip) } : [];
  });
  return { ...counterparty, items, nextCursor };
}
