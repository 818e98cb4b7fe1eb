import { LIMITS } from './limits';

// A `tripAt` is ISO 8601 with the creator's UTC offset: 2027-01-10T09:41:00+01:00.

const MS_PER_MINUTE = 60_000;

export function getLocalHour(tripAt: string): number {
  return Number(tripAt.slice(11, 13));
}

/** The trip's own calendar month, as YYYY-MM. */
export function getLocalMonth(tripAt: string): string {
  return tripAt.slice(0, 7);
}

export function getUtcOffsetMinutes(tripAt: string): number {
  const match = /([+-])(\d\d):(\d\d)$/.exec(tripAt);
  if (!match) return 0;
  const minutes = Number(match[2]) * 60 + Number(match[3]);
  return match[1] === '-' ? 0 - minutes : minutes;
}

/** Writes an instant as a `tripAt` in the given offset, to the second. */
export function formatTripAt(epochMs: number, utcOffsetMinutes: number): string {
  const localTime = new Date(epochMs + utcOffsetMinutes * MS_PER_MINUTE).toISOString().slice(0, 19);
  const offset = new Date(Math.abs(utcOffsetMinutes) * MS_PER_MINUTE).toISOString().slice(11, 16);
  return `${localTime}${utcOffsetMinutes < 0 ? '-' : '+'}${offset}`;
}

export function isTripAtInRange(tripAt: string, nowMs: number): boolean {
  const latestMs = nowMs + LIMITS.maxTripFutureHours * 60 * MS_PER_MINUTE;
  return Number(tripAt.slice(0, 4)) >= LIMITS.earliestTripYear && Date.parse(tripAt) <= latestMs;
}
