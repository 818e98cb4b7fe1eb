import type { TripTotals } from './totals';

export const BADGE_KEYS = [
  'driving_hero',
  'road_warrior',
  'iron_butt',
  'electron_jockey',
  'ghost_rider',
  'true_north',
  'free_rider',
  'full_cabin',
  'co_pilot',
  'regular',
] as const;
export type BadgeKey = (typeof BADGE_KEYS)[number];

/** Badges that stay once earned. Driving Hero is computed on read instead. */
export type PermanentBadgeKey = Exclude<BadgeKey, 'driving_hero'>;

export const BADGE_TARGETS: Record<PermanentBadgeKey, number> = {
  road_warrior: 1000,
  iron_butt: 200,
  electron_jockey: 500,
  ghost_rider: 1,
  true_north: 5000,
  free_rider: 10,
  full_cabin: 5,
  co_pilot: 5,
  regular: 20,
};

export interface BadgeStats extends TripTotals {
  /** The highest `totalKm` of one trip. */
  longestTripKm: number;
  largestParticipantCount: number;
  /** Trips for which `isGhostRiderHour` holds. */
  ghostRiderTripCount: number;
  /** The highest trip count on one of the user's own saved routes. */
  topRouteTripCount: number;
}

export function isGhostRiderHour(localHour: number): boolean {
  return localHour === 3 || localHour === 4;
}

/** The figure that counts towards a badge's target. For Driving Hero it is the km driven. */
export function getBadgeProgress(badgeKey: BadgeKey, stats: BadgeStats): number {
  const progressByKey: Record<BadgeKey, number> = {
    driving_hero: stats.driverKm,
    road_warrior: stats.driverKm,
    iron_butt: stats.longestTripKm,
    electron_jockey: stats.electricDriverKm,
    ghost_rider: stats.ghostRiderTripCount,
    true_north: stats.totalKm,
    free_rider: stats.driverTripCount === 0 ? stats.tripCount : 0,
    full_cabin: stats.largestParticipantCount,
    co_pilot: stats.multiDriverTripCount,
    regular: stats.topRouteTripCount,
  };
  return progressByKey[badgeKey];
}

/** The permanent badges whose condition `stats` meets. */
export function findEarnedBadges(stats: BadgeStats): PermanentBadgeKey[] {
  return BADGE_KEYS.filter((badgeKey) => badgeKey !== 'driving_hero').filter((badgeKey) => {
    const progress = getBadgeProgress(badgeKey, stats);
    const target = BADGE_TARGETS[badgeKey];
    // Iron Butt is the only badge whose target must be exceeded.
    return badgeKey === 'iron_butt' ? progress > target : progress >= target;
  });
}

export function isDrivingHero(driverKm: number, highestFriendDriverKm: number): boolean {
  return driverKm > 0 && driverKm >= highestFriendDriverKm;
}
