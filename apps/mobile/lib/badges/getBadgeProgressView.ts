import {
  BADGE_TARGETS,
  formatDistance,
  formatNumber,
  formatQuantity,
  type BadgeKey,
  type DistanceUnit,
} from '@pitsplit/shared';
import type { Badge } from '@/lib/api/generated';
import { DISPLAYED_DISTANCE_STEP, getDisplayedDistance } from '@/lib/leaderboard/displayedDistance';

/** Leaves a visible gap at the end of a locked badge's progress bar. */
const MAX_LOCKED_FRACTION = 0.97;

/** What the progress of a badge counts. Every other badge counts km. */
const COUNT_LABELS: Partial<Record<BadgeKey, string>> = {
  ghost_rider: 'lap',
  free_rider: 'laps',
  full_cabin: 'people',
  co_pilot: 'laps',
  regular: 'laps',
};

interface BadgeProgressView {
  /** From 0 to 1. */
  fraction: number;
  label: string;
}

function formatDistanceProgress(value: number, target: number, unit: DistanceUnit): string {
  return `${formatNumber(value, 1)} of ${formatQuantity(target, unit, 1)}`;
}

/** The displayed progress is below the displayed target, also where both round to one number. */
function formatLockedProgress(progressKm: number, targetKm: number, unit: DistanceUnit): string {
  const value = getDisplayedDistance(progressKm, unit);
  const target = getDisplayedDistance(targetKm, unit);
  if (value < target) return formatDistanceProgress(value, target, unit);
  // Iron Butt's target must be exceeded, so a distance that equals it is still locked.
  return progressKm < targetKm
    ? formatDistanceProgress(target - DISPLAYED_DISTANCE_STEP, target, unit)
    : formatDistanceProgress(target, target + DISPLAYED_DISTANCE_STEP, unit);
}

/** `topDriverKm`, the most that the user or a friend has driven, is the target of Driving Hero. */
export function getBadgeProgressView(
  { badgeKey, earnedAt, progress }: Badge,
  unit: DistanceUnit,
  topDriverKm: number,
): BadgeProgressView {
  const isEarned = earnedAt !== null;
  // No higher distance is known: the user leads, no one has driven, or `topDriverKm` is stale.
  if (badgeKey === 'driving_hero' && (isEarned || topDriverKm <= progress)) {
    return { fraction: Number(isEarned), label: `${formatDistance(progress, unit)} driven` };
  }

  const target = badgeKey === 'driving_hero' ? topDriverKm : BADGE_TARGETS[badgeKey];
  const countLabel = COUNT_LABELS[badgeKey];
  // An earned badge stays complete, also after the trip that earned it is deleted.
  const fraction = isEarned ? 1 : Math.min(progress / target, MAX_LOCKED_FRACTION);
  if (countLabel) {
    const count = isEarned ? target : Math.min(progress, target - 1);
    return { fraction, label: `${count} of ${target} ${countLabel}` };
  }
  if (!isEarned) return { fraction, label: formatLockedProgress(progress, target, unit) };
  const displayedTarget = getDisplayedDistance(target, unit);
  return { fraction, label: formatDistanceProgress(displayedTarget, displayedTarget, unit) };
}
