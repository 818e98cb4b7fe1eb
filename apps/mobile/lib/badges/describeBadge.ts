import { BADGE_TARGETS, formatDistance, type BadgeKey, type DistanceUnit } from '@pitsplit/shared';

export const BADGE_NAMES: Record<BadgeKey, string> = {
  driving_hero: 'Driving Hero',
  road_warrior: 'Road Warrior',
  iron_butt: 'Iron Butt',
  electron_jockey: 'Electron Jockey',
  ghost_rider: 'Ghost Rider',
  true_north: 'True North',
  free_rider: 'The Free Rider',
  full_cabin: 'Full Cabin',
  co_pilot: 'Co-Pilot',
  regular: 'Regular',
};

export function describeBadgeCondition(badgeKey: BadgeKey, unit: DistanceUnit): string {
  const conditions: Record<BadgeKey, string> = {
    driving_hero: 'Drive further than any of your friends. It’s yours while you lead or tie.',
    road_warrior: `Drive ${formatDistance(BADGE_TARGETS.road_warrior, unit)} in total.`,
    iron_butt: `Finish one lap of more than ${formatDistance(BADGE_TARGETS.iron_butt, unit)}.`,
    electron_jockey: `Drive ${formatDistance(BADGE_TARGETS.electron_jockey, unit)} in electric cars.`,
    ghost_rider: 'Be on a lap between 3 and 5 in the morning.',
    true_north: `Travel ${formatDistance(BADGE_TARGETS.true_north, unit)}, driving or riding.`,
    free_rider: `Ride along on ${BADGE_TARGETS.free_rider} laps without ever driving.`,
    full_cabin: `Be on a lap with a crew of ${BADGE_TARGETS.full_cabin} or more.`,
    co_pilot: `Be on ${BADGE_TARGETS.co_pilot} laps with more than one driver.`,
    regular: `Log ${BADGE_TARGETS.regular} laps on one of your saved routes.`,
  };
  return conditions[badgeKey];
}
