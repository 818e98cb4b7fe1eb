import {
  BADGE_TARGETS,
  convertFromKm,
  formatDistance,
  formatNumber,
  type BadgeKey,
  type DistanceUnit,
} from '@pitsplit/shared';
import type { Badge } from '@/lib/api/generated';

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

/** What the progress of a badge counts. Every other badge counts km. */
const COUNT_LABELS: Partial<Record<BadgeKey, string>> = {
  ghost_rider: 'lap',
  free_rider: 'laps',
  full_cabin: 'people',
  co_pilot: 'laps',
  regular: 'laps',
};

export function describeBadgeCondition(badgeKey: BadgeKey, unit: DistanceUnit): string {
  const conditions: Record<BadgeKey, string> = {
    driving_hero: 'Drive further than any of your friends. It’s yours while you lead or tie.',
    road_warrior: `Drive ${formatDistance(BADGE_TARGETS.road_warrior, unit)} in total.`,
    iron_butt: `Finish one lap of more than ${formatDistance(BADGE_TARGETS.iron_butt, unit)}.`,
    electron_jockey: `Drive ${formatDistance(BADGE_TARGETS.electron_jockey, unit)} in electric rides.`,
    ghost_rider: 'Be on a lap between 3 and 5 in the morning.',
    true_north: `Travel ${formatDistance(BADGE_TARGETS.true_north, unit)}, driving or riding.`,
    free_rider: `Ride along on ${BADGE_TARGETS.free_rider} laps without ever driving.`,
    full_cabin: `Be on a lap with a crew of ${BADGE_TARGETS.full_cabin} or more.`,
    co_pilot: `Be on ${BADGE_TARGETS.co_pilot} laps with more than one driver.`,
    regular: `Log ${BADGE_TARGETS.regular} laps on one of your saved routes.`,
  };
  return conditions[badgeKey];
}

interface BadgeProgress {
  /** From 0 to 1. */
  fraction: number;
  label: string;
}

/** `topDriverKm`, the most that the user or a friend has driven, is the target of Driving Hero. */
export function getBadgeProgressView(
  { badgeKey, earnedAt, progress }: Badge,
  unit: DistanceUnit,
  topDriverKm: number,
): BadgeProgress {
  const target =
    badgeKey === 'driving_hero' ? Math.max(topDriverKm, progress) : BADGE_TARGETS[badgeKey];
  if (target === 0) return { fraction: 0, label: `${formatDistance(0, unit)} driven` };

  // An earned badge stays complete, also after the trip that earned it is deleted.
  const value = earnedAt ? target : Math.min(progress, target);
  const fraction = value / target;
  const countLabel = COUNT_LABELS[badgeKey];
  if (countLabel) return { fraction, label: `${value} of ${target} ${countLabel}` };

  // Rounding down keeps 999.96 km from reading as "1,000 of 1,000 km".
  const distance = convertFromKm(value, unit);
  const displayedDistance = value < target ? Math.floor(distance * 10) / 10 : distance;
  return {
    fraction,
    label: `${formatNumber(displayedDistance, 1)} of ${formatDistance(target, unit)}`,
  };
}
