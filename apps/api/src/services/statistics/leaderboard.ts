import { and, desc, eq, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { defineQuery, getOnlyRow, type Database } from '../../db/client';
import { ALL_TIME_PERIOD, users, userTotals } from '../../db/schema';
import type { Leaderboard } from '../../schemas/statistics';
import { selectFriendIds } from '../friends';
import { toUserSummary } from '../users';
import { sumOrZero } from './totals';

const selectRankedUsers = defineQuery((db) => {
  const viewer = alias(users, 'viewer');
  const friendIds = selectFriendIds(db, viewer.id);
  const isViewerCurrency = eq(userTotals.currency, viewer.currency);
  const totals = db
    .select({
      totalKm: sumOrZero(userTotals.totalKm).as('total_km'),
      driverKm: sumOrZero(userTotals.driverKm).as('driver_km'),
      tripCount: sumOrZero(userTotals.tripCount).as('trip_count'),
      driverTripCount: sumOrZero(userTotals.driverTripCount).as('driver_trip_count'),
      spendCents: sumOrZero(
        sql`case when ${isViewerCurrency} then ${userTotals.spendCents} end`,
      ).as('spend_cents'),
    })
    .from(userTotals)
    .where(and(eq(userTotals.userId, users.id), eq(userTotals.period, sql.placeholder('period'))))
    .as('totals');

  return db
    .select({
      id: users.id,
      displayName: users.displayName,
      viewerCurrency: viewer.currency,
      totalKm: totals.totalKm,
      driverKm: totals.driverKm,
      tripCount: totals.tripCount,
      driverTripCount: totals.driverTripCount,
      spendCents: totals.spendCents,
    })
    .from(viewer)
    .innerJoin(users, eq(users.id, sql`any(array${friendIds} || ${viewer.id})`))
    .crossJoinLateral(totals)
    .where(eq(viewer.id, sql.placeholder('userId')))
    .orderBy(desc(totals.totalKm), users.id)
    .prepare('select_ranked_users');
});

export async function getLeaderboard(
  db: Database,
  userId: string,
  period = ALL_TIME_PERIOD,
): Promise<Leaderboard> {
  const rows = await selectRankedUsers(db).execute({ userId, period });
  return {
    currency: getOnlyRow(rows.filter(({ id }) => id === userId)).viewerCurrency,
    entries: rows.map(({ id, displayName, viewerCurrency, ...totals }) => ({
      user: toUserSummary({ id, displayName }),
      ...totals,
    })),
  };
}
