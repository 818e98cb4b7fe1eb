import dayjs, { type Dayjs } from 'dayjs';
import { getUtcOffsetMinutes } from './timeZone';

// A `Dayjs` in this app is a clock time for display. Never convert one back to an instant.

const MS_PER_MINUTE = 60_000;

/** The date and time of an ISO 8601 string, without its offset. */
function getClockText(isoText: string): string {
  return isoText.slice(0, 'YYYY-MM-DDTHH:mm:ss'.length);
}

function formatUtcOffset(offsetMinutes: number): string {
  const hoursAndMinutes = new Date(Math.abs(offsetMinutes) * MS_PER_MINUTE).toISOString();
  return `${offsetMinutes < 0 ? '-' : '+'}${hoursAndMinutes.slice(11, 16)}`;
}

/** The clock time that the creator's phone showed, so that every phone shows the same. */
export function parseTripAt(tripAt: string): Dayjs {
  return dayjs(getClockText(tripAt));
}

/** A `tripAt` in the system's current time zone. */
export function toTripAt(date: Date): string {
  const offsetMinutes = getUtcOffsetMinutes(date.getTime());
  const clockTime = new Date(date.getTime() + offsetMinutes * MS_PER_MINUTE);
  return getClockText(clockTime.toISOString()) + formatUtcOffset(offsetMinutes);
}

/** The clock time of `instant` in the system's current time zone. Replaces `dayjs(instant)`. */
export function toLocalTime(instant: Date | string | number = Date.now()): Dayjs {
  return parseTripAt(toTripAt(new Date(instant)));
}

/** The instant at which the system's clock shows the date and time of `isoText`. */
export function parseLocalTime(isoText: string): Date {
  const clockTimeMs = Date.parse(`${getClockText(isoText)}Z`);
  // The offset depends on the instant, so a first estimate selects the side of a DST transition.
  const estimateMs = clockTimeMs - getUtcOffsetMinutes(clockTimeMs) * MS_PER_MINUTE;
  return new Date(clockTimeMs - getUtcOffsetMinutes(estimateMs) * MS_PER_MINUTE);
}

/** Today, Yesterday, 8 Jan, or 8 Jan 2025 for another year. */
export function formatDay(date: Dayjs): string {
  const today = toLocalTime();
  if (date.isSame(today, 'day')) return 'Today';
  if (date.isSame(today.subtract(1, 'day'), 'day')) return 'Yesterday';
  return date.format(date.isSame(today, 'year') ? 'D\u00a0MMM' : 'D\u00a0MMM\u00a0YYYY');
}

export function formatDayAndTime(date: Dayjs): string {
  return `${formatDay(date)}, ${date.format('H:mm')}`;
}
