import {
  BADGE_KEYS,
  findEarnedBadges,
  getBadgeProgress,
  isDrivingHero,
  listCountedParticipants,
  type BadgeKey,
  type BadgeStats,
} from '@pitsplit/shared';
import { and, desc, eq, isNull, max, sql } from 'drizzle-orm';
import { defineQuery, getOnlyRow, type Database, type Queryable } from '../../db/client';
import {
  ALL_TIME_PERIOD,
  badges,
  savedRoutes,
  tripParticipants,
  userTotals,
  type TripVersion,
} from '../../db/schema';
import type { Badge } from '../../schemas/statistics';
import { selectFriendIds } from '../friends';
import { runWrite, type Write } from '../writes';
import { sumOrZero } from './totals';

const USER_ID = sql.placeholder('userId');

const IS_ALL_TIME = eq(userTotals.period, ALL_TIME_PERIOD);

/** A user has one row of totals for each currency. */
const SUMMED_TOTALS = {
  tripCount: sumOrZero(userTotals.tripCount),
  driverTripCount: sumOrZero(userTotals.driverTripCount),
  multiDriverTripCount: sumOrZero(userTotals.multiDriverTripCount),
  ghostRiderTripCount: sumOrZero(userTotals.ghostRiderTripCount),
  totalKm: sumOrZero(userTotals.totalKm),
  driverKm: sumOrZero(userTotals.driverKm),
  electricDriverKm: sumOrZero(userTotals.electricDriverKm),
};

const selectAwardStates = defineQuery((db) => {
  const storedKeys = db
    .select({ badgeKey: badges.badgeKey })
    .from(badges)
    .where(eq(badges.userId, userTotals.userId));
  const ownRouteTripCount = db
    .select({ tripCount: savedRoutes.tripCount })
    .from(savedRoutes)
    .where(
      and(
        eq(savedRoutes.id, sql.placeholder('routeId')),
        eq(savedRoutes.ownerId, userTotals.userId),
        isNull(savedRoutes.deletedAt),
      ),
    );
  return db
    .select({
      userId: userTotals.userId,
      storedKeys: sql<BadgeKey[]>`array${storedKeys}::text[]`,
      topRouteTripCount: sql<number>`coalesce(${ownRouteTripCount}, 0)`,
      ...SUMMED_TOTALS,
    })
    .from(userTotals)
    .where(and(eq(userTotals.userId, sql`any(${sql.placeholder('userIds')})`), IS_ALL_TIME))
    .groupBy(userTotals.userId)
    .prepare('select_award_states');
});

const selectBadgeStats = defineQuery((db) => {
  const isOwnParticipation = eq(tripParticipants.userId, USER_ID);
  const longestTripKm = db
    .select({ value: max(tripParticipants.countedTotalKm) })
    .from(tripParticipants)
    .where(isOwnParticipation);
  const largestParticipantCount = db
    .select({ value: max(tripParticipants.countedParticipantCount) })
    .from(tripParticipants)
    .where(isOwnParticipation);
  const topRouteTripCount = db
    .select({ value: max(savedRoutes.tripCount) })
    .from(savedRoutes)
    .where(and(eq(savedRoutes.ownerId, USER_ID), isNull(savedRoutes.deletedAt)));
  return db
    .select({
      ...SUMMED_TOTALS,
      longestTripKm: sql`coalesce(${longestTripKm}, 0)`.mapWith(Number),
      largestParticipantCount: sql<number>`coalesce(${largestParticipantCount}, 0)`,
      topRouteTripCount: sql<number>`coalesce(${topRouteTripCount}, 0)`,
    })
    .from(userTotals)
    .where(and(eq(userTotals.userId, USER_ID), IS_ALL_TIME))
    .prepare('select_badge_stats');
});

const selectTopDrivingFriend = defineQuery((db) => {
  const friendIds = selectFriendIds(db, USER_ID);
  return db
    .select({ driverKm: SUMMED_TOTALS.driverKm })
    .from(userTotals)
    .where(and(eq(userTotals.userId, sql`any(array${friendIds})`), IS_ALL_TIME))
    .groupBy(userTotals.userId)
    .orderBy(desc(SUMMED_TOTALS.driverKm))
    .limit(1)
    .prepare('select_top_driving_friend');
});

const selectStoredBadges = defineQuery((db) =>
  db.select().from(badges).where(eq(badges.userId, USER_ID)).prepare('select_stored_badges'),
);

/**
 * Awards the permanent badges that the accounts among `userIds` earn through `version`, the trip as just
 * written. Call it after the totals and the route's trip count are updated. Earlier trips have
 * already awarded their own badges, so `version` and its route are checked instead of the all-time maxima.
 */
export async function awardBadges(
  { tx }: Write,
  userIds: string[],
  version: TripVersion,
): Promise<void> {
  const countedParticipants = version.status === 'active' ? listCountedParticipants(version) : [];
  const states = await selectAwardStates(tx).execute({
    userIds,
    routeId: version.routeId,
  });
  const newBadges = states.flatMap(({ userId, storedKeys, ...totals }) => {
    const isCounted = countedParticipants.some((participant) => participant.userId === userId);
    const stats: BadgeStats = {
      longestTripKm: isCounted ? version.totalKm : 0,
      largestParticipantCount: isCounted ? version.participants.length : 0,
      ...totals,
    };
    return findEarnedBadges(stats)
      .filter((badgeKey) => !storedKeys.includes(badgeKey))
      .map((badgeKey) => ({ userId, badgeKey }));
  });
  if (newBadges.length > 0) await tx.insert(badges).values(newBadges);
}

/** Awards the permanent badges that the user's whole history earns, such as after a claim. */
export async function awardAllTimeBadges({ tx }: Write, userId: string): Promise<void> {
  const stats = getOnlyRow(await selectBadgeStats(tx).execute({ userId }));
  const rows = findEarnedBadges(stats).map((badgeKey) => ({ userId, badgeKey }));
  if (rows.length > 0) await tx.insert(badges).values(rows).onConflictDoNothing();
}

export async function listBadges(db: Queryable, userId: string): Promise<Badge[]> {
  const stats = getOnlyRow(await selectBadgeStats(db).execute({ userId }));
  const storedBadges = await selectStoredBadges(db).execute({ userId });
  const [topFriend] = await selectTopDrivingFriend(db).execute({ userId });
  const isHero = isDrivingHero(stats.driverKm, topFriend?.driverKm ?? 0);

  return BADGE_KEYS.map((badgeKey) => {
    const stored = storedBadges.find((badge) => badge.badgeKey === badgeKey);
    const isEarned = badgeKey === 'driving_hero' ? isHero : stored !== undefined;
    return {
      badgeKey,
      // Driving Hero has no stored date until it is first celebrated.
      earnedAt: isEarned ? (stored?.earnedAt ?? new Date()).toISOString() : null,
      progress: getBadgeProgress(badgeKey, stats),
      isCelebrated: stored?.isCelebrated ?? false,
    };
  });
}

/** Keys of badges that the user does not hold are ignored. */
export function markBadgesCelebrated(
  db: Database,
  userId: string,
  badgeKeys: BadgeKey[],
): Promise<void> {
  return runWrite(db, { userId }, [], async ({ tx }) => {
    const rows = (await listBadges(tx, userId))
      .filter(({ badgeKey, earnedAt }) => earnedAt !== null && badgeKeys.includes(badgeKey))
      .map(({ badgeKey }) => ({ userId, badgeKey, isCelebrated: true }));
    if (rows.length === 0) return;
    await tx
      .insert(badges)
      .values(rows)
      .onConflictDoUpdate({
        target: [badges.userId, badges.badgeKey],
        set: { isCelebrated: true },
      });
  });
}
