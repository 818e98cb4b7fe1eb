import type { Dayjs } from 'dayjs';
import { parseLocalTime, toTripAt } from '@/lib/dates';

export const DAYS_PER_WEEK = 7;

/** YYYY-MM-DD, which is also how a `tripAt` starts. */
export function toDateKey(date: Dayjs): string {
  return date.format('YYYY-MM-DD');
}

/** The Monday of the week that has yesterday, so that on a Monday it is the week just missed. */
export function getInitialWeekStart(today: Dayjs): Dayjs {
  const yesterday = today.startOf('day').subtract(1, 'day');
  return yesterday.subtract((yesterday.day() + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK, 'day');
}

/** The days of the week up to `today`. */
export function listPastDays(weekStart: Dayjs, today: Dayjs): Dayjs[] {
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => weekStart.add(index, 'day')).filter(
    (day) => !day.isAfter(today, 'day'),
  );
}

/** The `tripAt` of `clockTime` (HH:mm) on a day, but no later than `nowMs`. */
export function getTripAt(dateKey: string, clockTime: string, nowMs: number): string {
  const tripMs = parseLocalTime(`${dateKey}T${clockTime}:00`).getTime();
  return toTripAt(new Date(Math.min(tripMs, nowMs)));
}
