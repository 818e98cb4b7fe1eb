import { parseTripAt, toLocalTime } from '@/lib/dates';

// A month is a YYYY-MM string, so months compare and sort as text.

const MONTH_PATTERN = 'YYYY-MM';

/** Both bounds are inclusive. */
export interface MonthRange {
  firstMonth: string;
  lastMonth: string;
}

function parseMonth(month: string) {
  return parseTripAt(`${month}-01T12:00:00`);
}

export function isMonth(text: unknown): text is string {
  return typeof text === 'string' && /^\d{4}-(0[1-9]|1[0-2])$/.test(text);
}

export function getCurrentMonth(): string {
  return toLocalTime().format(MONTH_PATTERN);
}

export function addMonths(month: string, monthCount: number): string {
  return parseMonth(month).add(monthCount, 'month').format(MONTH_PATTERN);
}

export function countMonthsBetween(earlierMonth: string, laterMonth: string): number {
  return parseMonth(laterMonth).diff(parseMonth(earlierMonth), 'month');
}

/** December 2026, or its name alone: December or Dec. */
export function formatMonth(month: string, pattern: 'MMMM YYYY' | 'MMMM' | 'MMM' = 'MMMM YYYY') {
  return parseMonth(month).format(pattern);
}
