import type { CurrencyCode } from '@pitsplit/shared';
import { addMonths, countMonthsBetween, isMonth, type MonthRange } from './calendarMonths';
import type { MonthFigures } from './monthSchema';

const BAR_COUNT = 6;

export interface MonthBar {
  month: string;
  shareCents: number;
}

/** One month in one currency. The trips and the distance of `figures` cover every currency. */
export interface MonthSummary {
  figures: MonthFigures;
  range: MonthRange;
  isCurrentMonth: boolean;
  currency: CurrencyCode;
  shareCents: number;
  savedCents: number;
  /** Null when either this month or the one before has nothing in `currency`. */
  changeCents: number | null;
  bars: MonthBar[];
}

interface MonthSelection {
  /** A route parameter, so it can be malformed or out of range. */
  requestedMonth: unknown;
  currentMonth: string;
  /** The first of these that the month has is shown. */
  preferredCurrencies: readonly [CurrencyCode, ...CurrencyCode[]];
}

function getMonthRange(months: readonly MonthFigures[], currentMonth: string): MonthRange {
  const sortedMonths = [currentMonth, ...months.map(({ month }) => month)].sort();
  return {
    firstMonth: sortedMonths[0] ?? currentMonth,
    lastMonth: sortedMonths.at(-1) ?? currentMonth,
  };
}

/** The requested month, or else the newest that has begun and has figures. */
function selectMonth(
  months: readonly MonthFigures[],
  { firstMonth, lastMonth }: MonthRange,
  { requestedMonth, currentMonth }: MonthSelection,
): string {
  if (isMonth(requestedMonth) && requestedMonth >= firstMonth && requestedMonth <= lastMonth) {
    return requestedMonth;
  }
  return months.find(({ month }) => month <= currentMonth)?.month ?? lastMonth;
}

function selectCurrency(
  months: readonly MonthFigures[],
  preferredCurrencies: MonthSelection['preferredCurrencies'],
): CurrencyCode {
  const currencies = months.flatMap(({ amounts }) => amounts.map(({ currency }) => currency));
  const preferredCurrency = preferredCurrencies.find((currency) => currencies.includes(currency));
  return preferredCurrency ?? currencies[0] ?? preferredCurrencies[0];
}

/** Pages count back from `lastMonth`, so that selecting a bar does not move the others. */
function listBarMonths(month: string, lastMonth: string): string[] {
  const pageIndex = Math.floor(countMonthsBetween(month, lastMonth) / BAR_COUNT);
  const firstMonth = addMonths(lastMonth, 1 - (pageIndex + 1) * BAR_COUNT);
  return Array.from({ length: BAR_COUNT }, (_, index) => addMonths(firstMonth, index));
}

/** `months` is newest first. */
export function summarizeMonth(
  months: readonly MonthFigures[],
  selection: MonthSelection,
): MonthSummary {
  const range = getMonthRange(months, selection.currentMonth);
  const month = selectMonth(months, range, selection);
  const findFigures = (key: string) => months.find((candidate) => candidate.month === key);
  const figures = findFigures(month);
  const currency = selectCurrency(figures ? [figures] : months, selection.preferredCurrencies);
  const findAmount = (key: string) =>
    findFigures(key)?.amounts.find((candidate) => candidate.currency === currency);
  const amount = findAmount(month);
  const previousAmount = findAmount(addMonths(month, -1));

  return {
    figures: figures ?? { month, tripCount: 0, driverTripCount: 0, totalKm: 0, amounts: [] },
    range,
    isCurrentMonth: month === selection.currentMonth,
    currency,
    shareCents: amount?.shareCents ?? 0,
    savedCents: amount?.savedCents ?? 0,
    changeCents: amount && previousAmount ? amount.shareCents - previousAmount.shareCents : null,
    bars: listBarMonths(month, range.lastMonth).map((barMonth) => ({
      month: barMonth,
      shareCents: findAmount(barMonth)?.shareCents ?? 0,
    })),
  };
}
