import { LIMITS } from './limits';

// A `tripAt` is ISO 8601 with the creator's UTC offset: 2027-01-10T09:41:00+01:00.

const MS_PER_HOUR = 60 * 60 * 1000;

export function getLocalHour(tripAt: string): number {
  return Number(tripAt.slice(11, 13));
}

/** The trip's own calendar month, as YYYY-MM. */
export function getLocalMonth(tripAt: string): string {
  return tripAt.slice(0, 7);
}

export function isTripAtInRange(tripAt: string, nowMs: number): boolean {
  const latestMs = nowMs + LIMITS.maxTripFutureHours * MS_PER_HOUR;
  return Number(tripAt.slice(0, 4)) >= LIMITS.earliestTripYear && Date.parse(tripAt) <= latestMs;
}
