import {
  BADGE_KEYS,
  findEarnedBadges,
  getBadgeProgress,
  isDrivingHero,
  type BadgeKey,
  type BadgeStats,
} from '@pitsplit/shared';
import { defineStatement, getOnlyRow, type Database, type Queryable } from '../../db/client';
import { ALL_TIME_PERIOD, badges } from '../../db/schema';
import type { Badge } from '../../schemas/statistics';
import { runWrite, type Write } from '../writes';

interface BadgeState extends BadgeStats {
  userId: string;
  storedBadges: Partial<Record<BadgeKey, { earnedAt: string; isCelebrated: boolean }>>;
}

const selectBadgeStates = defineStatement<[userIds: string[]], BadgeState>(
  'select_badge_states',
  `select u.id as "userId", totals.*,
     (select coalesce(max(counted_total_km), 0)::float8 from trip_participants where user_id = u.id)
       as "longestTripKm",
     (select coalesce(max(counted_participant_count), 0) from trip_participants
      where user_id = u.id) as "largestParticipantCount",
     (select coalesce(max(trip_count), 0) from saved_routes
      where owner_id = u.id and deleted_at is null) as "topRouteTripCount",
     (select coalesce(json_object_agg(
        badge_key, json_build_object('earnedAt', earned_at, 'isCelebrated', is_celebrated)), '{}')
      from badges where user_id = u.id) as "storedBadges"
   from unnest($1::uuid[]) as u (id)
   cross join lateral (
     select coalesce(sum(trip_count), 0)::integer as "tripCount",
       coalesce(sum(driver_trip_count), 0)::integer as "driverTripCount",
       coalesce(sum(multi_driver_trip_count), 0)::integer as "multiDriverTripCount",
       coalesce(sum(ghost_rider_trip_count), 0)::integer as "ghostRiderTripCount",
       coalesce(sum(total_km), 0)::float8 as "totalKm",
       coalesce(sum(driver_km), 0)::float8 as "driverKm",
       coalesce(sum(electric_driver_km), 0)::float8 as "electricDriverKm"
     from user_totals where user_id = u.id and period = '${ALL_TIME_PERIOD}'
   ) totals`,
);

const selectHighestFriendKm = defineStatement<[userId: string], { driverKm: number }>(
  'select_highest_friend_km',
  `select coalesce(max((
     select sum(driver_km) from user_totals
     where user_id = f.friend_id and period = '${ALL_TIME_PERIOD}')), 0)::float8 as "driverKm"
   from user_friends f where f.user_id = $1`,
);

/** Awards each locked account the permanent badges that its stored figures now earn. */
export async function awardBadges({ tx, lockedUsers }: Write): Promise<void> {
  const accountIds = [...lockedUsers.values()]
    .filter(({ kind }) => kind === 'account')
    .map(({ id }) => id);
  const states = await selectBadgeStates(tx, accountIds);
  const newBadges = states.flatMap((state) =>
    findEarnedBadges(state)
      .filter((badgeKey) => !state.storedBadges[badgeKey])
      .map((badgeKey) => ({ userId: state.userId, badgeKey })),
  );
  if (newBadges.length > 0) await tx.insert(badges).values(newBadges);
}

export async function listBadges(db: Queryable, userId: string): Promise<Badge[]> {
  const state = getOnlyRow(await selectBadgeStates(db, [userId]));
  const highestFriend = getOnlyRow(await selectHighestFriendKm(db, userId));
  const isHero = isDrivingHero(state.driverKm, highestFriend.driverKm);

  return BADGE_KEYS.map((badgeKey) => {
    const stored = state.storedBadges[badgeKey];
    const isEarned = badgeKey === 'driving_hero' ? isHero : stored !== undefined;
    return {
      badgeKey,
      // Driving Hero has no stored date until it is first celebrated.
      earnedAt: isEarned ? new Date(stored?.earnedAt ?? Date.now()).toISOString() : null,
      progress: getBadgeProgress(badgeKey, state),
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
