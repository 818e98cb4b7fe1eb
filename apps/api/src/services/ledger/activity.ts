import { compareNewestFirst, takePage } from '@pitsplit/shared/server';
import { and, desc, eq, exists, or, sql } from 'drizzle-orm';
import { defineQuery, type Database, type Queryable } from '../../db/client';
import { friendships, pairTripCounts, settlements, users } from '../../db/schema';
import { requireFound } from '../../errors';
import type { ActivityItem, ActivityPage } from '../../schemas/ledger';
import type { PageQuery } from '../../schemas/pagination';
import { createCursorAfter } from '../pagination';
import { matchPair } from '../pairs';
import { listTripKeys } from '../trips/pages';
import { loadVisibleTrips, toTrip } from '../trips/select';
import { toUserSummary } from '../users';
import { toSettlement } from './settlements';

const USER_ID = sql.placeholder('userId');
const OTHER_USER_ID = sql.placeholder('otherUserId');

const selectCounterparty = defineQuery((db) => {
  const { id, displayName, kind, guestRemovedAt } = users;
  const isRelated = or(
    eq(users.guestOwnerId, USER_ID),
    exists(
      db
        .select()
        .from(friendships)
        .where(matchPair(friendships, USER_ID, OTHER_USER_ID)),
    ),
    exists(
      db
        .select()
        .from(pairTripCounts)
        .where(matchPair(pairTripCounts, USER_ID, OTHER_USER_ID)),
    ),
  );
  return db
    .select({ id, displayName, kind, guestRemovedAt })
    .from(users)
    .where(and(eq(id, OTHER_USER_ID), isRelated))
    .prepare('select_counterparty');
});

/** A friend, an own guest, or someone who has been on a trip with the user. Otherwise 404. */
export async function getCounterparty(
  db: Queryable,
  userId: string,
  otherUserId: string,
): Promise<Pick<ActivityPage, 'user' | 'kind' | 'isRemoved'>> {
  const [row] = await selectCounterparty(db).execute({ userId, otherUserId });
  const user = requireFound(row, 'user');
  return { user: toUserSummary(user), kind: user.kind, isRemoved: user.guestRemovedAt !== null };
}

const selectSettlementPage = defineQuery((db) => {
  const { paidAt, id } = settlements;
  const isAfterCursor = sql`(${paidAt}, ${id}) < (${sql.placeholder('instant')}, ${sql.placeholder('id')})`;
  return db
    .select()
    .from(settlements)
    .where(and(matchPair(settlements, USER_ID, OTHER_USER_ID), isAfterCursor))
    .orderBy(desc(paidAt), desc(id))
    .limit(sql.placeholder('limit'))
    .prepare('select_settlement_page');
});

/** The pair's trips by `tripAt` and settlements by `paidAt`, newest first. */
export async function listActivity(
  db: Database,
  userId: string,
  otherUserId: string,
  query: PageQuery,
): Promise<ActivityPage> {
  const counterparty = await getCounterparty(db, userId, otherUserId);
  const tripKeys = await listTripKeys(db, userId, { ...query, userId: otherUserId });
  const settlementRows = await selectSettlementPage(db).execute({
    userId,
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
