import { convertFromKm, roundToDecimals, type DistanceUnit } from '@pitsplit/shared';

/** The smallest difference that `formatDistance` shows by default. */
export const DISPLAYED_DISTANCE_STEP = 0.1;

/** The number that `formatDistance` shows by default, in `unit`. */
export function getDisplayedDistance(distanceKm: number, unit: DistanceUnit): number {
  return roundToDecimals(convertFromKm(distanceKm, unit), 1);
}
