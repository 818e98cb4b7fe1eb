import { getRegionalFormat } from '@pitsplit/shared';
import dayjs, { type Dayjs } from 'dayjs';
import { getUtcOffsetMinutes } from './timeZone';

// A `Dayjs` in this app is a clock time for display. Never convert one back to an instant.

const MS_PER_MINUTE = 60_000;

/** Month names stay in the app's language. The order of the fields is the region's. */
const DATE_PATTERNS = {
  DMY: { day: 'D MMM', dayWithYear: 'D MMM YYYY', weekday: 'ddd' },
  MDY: { day: 'MMM D', dayWithYear: 'MMM D, YYYY', weekday: 'ddd,' },
  YMD: { day: 'MMM D', dayWithYear: 'YYYY MMM D', weekday: 'ddd,' },
};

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

function getDatePatterns() {
  return DATE_PATTERNS[getRegionalFormat().dateOrder];
}

function formatUnbroken(date: Dayjs, pattern: string): string {
  return date.format(pattern).replace(/ /g, '\u00a0');
}

/** 8 Jan 2027 */
export function formatDate(date: Dayjs): string {
  return formatUnbroken(date, getDatePatterns().dayWithYear);
}

/** 8 Jan, or 8 Jan 2025 for another year. */
function formatShortDate(date: Dayjs): string {
  return date.isSame(toLocalTime(), 'year')
    ? formatUnbroken(date, getDatePatterns().day)
    : formatDate(date);
}

function findRelativeDay(date: Dayjs): string | undefined {
  const today = toLocalTime();
  if (date.isSame(today, 'day')) return 'Today';
  return date.isSame(today.subtract(1, 'day'), 'day') ? 'Yesterday' : undefined;
}

/** Today, Yesterday, 8 Jan, or 8 Jan 2025 for another year. */
export function formatDay(date: Dayjs): string {
  return findRelativeDay(date) ?? formatShortDate(date);
}

/** Today, Yesterday or Fri 8, below a heading that names the month. */
export function formatDayInMonth(date: Dayjs): string {
  return findRelativeDay(date) ?? formatUnbroken(date, 'ddd D');
}

/** Fri 8 Jan */
export function formatWeekdayDate(date: Dayjs): string {
  return `${date.format(getDatePatterns().weekday)} ${formatShortDate(date)}`;
}

/** 4 Jan to 10 Jan, or one date when both are the same day. */
export function formatDateRange(from: Dayjs, to: Dayjs): string {
  return from.isSame(to, 'day')
    ? formatShortDate(from)
    : `${formatShortDate(from)} to ${formatShortDate(to)}`;
}

/** 15:05 or 3:05 PM */
function formatTime(date: Dayjs): string {
  return formatUnbroken(date, getRegionalFormat().uses24HourClock ? 'H:mm' : 'h:mm A');
}

export function formatDayAndTime(date: Dayjs): string {
  return `${formatDay(date)}, ${formatTime(date)}`;
}
