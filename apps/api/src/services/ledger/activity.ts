import { compareNewestFirst, takePage, type Cursor } from '@pitsplit/shared/server';
import { and, desc, eq, sql } from 'drizzle-orm';
import { defineQuery, defineStatement, type Database, type Queryable } from '../../db/client';
import { settlements } from '../../db/schema';
import { requireFound } from '../../errors';
import type { ActivityItem, ActivityPage } from '../../schemas/ledger';
import type { PageQuery } from '../../schemas/pagination';
import { createCursorAfter } from '../pagination';
import { orderPair } from '../pairs';
import { loadTripPage } from '../trips/pages';
import { toTrip } from '../trips/select';
import { toSettlement } from './settlements';

type Counterparty = Pick<ActivityPage, 'user' | 'kind'>;

type SortableItem = Cursor & { item: ActivityItem };

const selectCounterparty = defineStatement<[userId: string, otherUserId: string], Counterparty>(
  'select_counterparty',
  `select json_build_object('id', id, 'displayName', display_name) as user, kind from users
   where id = $2 and (
     guest_owner_id = $1
     or exists (select from user_friends where user_id = $1 and friend_id = $2)
     or exists (
       select from pair_trip_counts where user_a = least($1, $2) and user_b = greatest($1, $2)))`,
);

/** A friend, an own guest, or someone who has been on a trip with the user. Otherwise 404. */
export async function getCounterparty(
  db: Queryable,
  userId: string,
  otherUserId: string,
): Promise<Counterparty> {
  const [counterparty] = await selectCounterparty(db, userId, otherUserId);
  return requireFound(counterparty, 'user');
}

const selectSettlementPage = defineQuery((db) =>
  db
    .select()
    .from(settlements)
    .where(
      and(
        eq(settlements.userA, sql.placeholder('userA')),
        eq(settlements.userB, sql.placeholder('userB')),
        sql`(created_at, id) < (${sql.placeholder('instant')}, ${sql.placeholder('id')})`,
      ),
    )
    .orderBy(desc(settlements.createdAt), desc(settlements.id))
    .limit(sql.placeholder('limit'))
    .prepare('select_settlement_page'),
);

async function listSettlementItems(
  db: Database,
  userId: string,
  otherUserId: string,
  { cursor, limit }: PageQuery,
): Promise<SortableItem[]> {
  const rows = await selectSettlementPage(db).execute({
    ...orderPair(userId, otherUserId),
    ...(cursor ?? createCursorAfter()),
    limit: limit + 1,
  });
  return rows.map((row) => ({
    instant: row.createdAt,
    id: row.id,
    item: { type: 'settlement', settlement: toSettlement(row) },
  }));
}

export async function listActivity(
  db: Database,
  userId: string,
  otherUserId: string,
  query: PageQuery,
): Promise<ActivityPage> {
  const counterparty = await getCounterparty(db, userId, otherUserId);
  const trips = await loadTripPage(db, userId, { ...query, userId: otherUserId });
  const candidates = [
    ...trips.map((trip): SortableItem => ({
      instant: trip.instant,
      id: trip.id,
      item: { type: 'trip', trip: toTrip(trip) },
    })),
    ...(await listSettlementItems(db, userId, otherUserId, query)),
  ];
  const { keys, nextCursor } = takePage(candidates.sort(compareNewestFirst), query.limit);
  return { ...counterparty, items: keys.map(({ item }) => item), nextCursor };
}
