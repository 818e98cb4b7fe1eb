import { LIMITS } from '@pitsplit/shared';
import type { Dayjs } from 'dayjs';
import { formatDateRange, parseTripAt } from '@/lib/dates';
import { DAY_KEY_FORMAT, MAX_UTC_OFFSET_MS } from '@/lib/ledger/entries';
import { formatMonth } from '@/lib/months/calendarMonths';

/** No entry is dated before this day. */
export const EARLIEST_DAY = `${LIMITS.earliestTripYear}-01-01`;

/** Inclusive days, as YYYY-MM-DD. */
export interface DayRange {
  firstDay: string;
  lastDay: string;
}

export function parseDay(day: string): Dayjs {
  return parseTripAt(`${day}T12:00:00`);
}

export function getDayMonth(day: string): string {
  return day.slice(0, 'YYYY-MM'.length);
}

export function getMonthDays(month: string): DayRange {
  const firstDay = `${month}-01`;
  return { firstDay, lastDay: parseDay(firstDay).endOf('month').format(DAY_KEY_FORMAT) };
}

/** The instants that fall on the days in any time zone. Each entry is dated in its own. */
export function getInstantBounds({ firstDay, lastDay }: DayRange) {
  return {
    from: new Date(Date.parse(`${firstDay}T00:00:00Z`) - MAX_UTC_OFFSET_MS).toISOString(),
    to: new Date(Date.parse(`${lastDay}T23:59:59.999Z`) + MAX_UTC_OFFSET_MS).toISOString(),
  };
}

export function isInDayRange(date: Dayjs, { firstDay, lastDay }: DayRange): boolean {
  const day = date.format(DAY_KEY_FORMAT);
  return day >= firstDay && day <= lastDay;
}

/** Sets one bound. The other follows if they would cross. */
export function setRangeBound(range: DayRange, bound: keyof DayRange, day: string): DayRange {
  const nextRange = { ...range, [bound]: day };
  return nextRange.firstDay <= nextRange.lastDay ? nextRange : { firstDay: day, lastDay: day };
}

/** December 2026 for a whole month, or else 4 Jan to 10 Jan. */
export function formatDayRange({ firstDay, lastDay }: DayRange): string {
  const month = getDayMonth(firstDay);
  const monthDays = getMonthDays(month);
  return monthDays.firstDay === firstDay && monthDays.lastDay === lastDay
    ? formatMonth(month)
    : formatDateRange(parseDay(firstDay), parseDay(lastDay));
}
