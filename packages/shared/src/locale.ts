import { toAsciiDigits } from './digits';
import { findRegion } from './regions';

// Hermes has `format` on both platforms, but no `formatToParts` or `signDisplay` on iOS, which also
// ignores `numberingSystem`. So a convention is read from a formatted sample.

/** How a region writes numbers, money and dates. */
export interface RegionalFormat {
  decimalMark: string;
  isSymbolFirst: boolean;
  isSymbolSpaced: boolean;
  dateOrder: 'DMY' | 'MDY' | 'YMD';
  uses24HourClock: boolean;
  formatDecimal: (value: number, options: DecimalOptions) => string;
}

interface DecimalOptions {
  minDecimals: number;
  maxDecimals: number;
  useGrouping: boolean;
}

/** The fields of a phone's settings that decide its formats. */
export interface RegionSettings {
  regionCode: string | null;
  languageTags: readonly string[];
  /** Overrides the region's clock. */
  uses24HourClock?: boolean | null;
}

/** 22 November 2001, 15:00 UTC: each field differs from the others. */
const SAMPLE_TIME_MS = Date.UTC(2001, 10, 22, 15);

/** The phone's language if the region has it (fr-CA), else the region's main one (de-DE for English). */
function resolveLocale({ regionCode, languageTags }: RegionSettings): string {
  const language = languageTags[0]?.split('-')[0] ?? 'en';
  const languages = findRegion(regionCode)?.languages;
  if (!languages) return language;
  return `${languages.includes(language) ? language : (languages[0] ?? language)}-${regionCode}`;
}

function formatSampleTime(locale: string, options: Intl.DateTimeFormatOptions): string {
  const formatter = new Intl.DateTimeFormat(`${locale}-u-ca-gregory`, {
    ...options,
    timeZone: 'UTC',
  });
  return toAsciiDigits(formatter.format(SAMPLE_TIME_MS));
}

function getDateOrder(locale: string): RegionalFormat['dateOrder'] {
  const sample = formatSampleTime(locale, { year: 'numeric', month: 'numeric', day: 'numeric' });
  const firstField = /\d+/.exec(sample)?.[0];
  if (firstField === '22') return 'DMY';
  return firstField === '11' ? 'MDY' : 'YMD';
}

function createDecimalFormatter(locale: string): RegionalFormat['formatDecimal'] {
  // Creating a formatter is a slow native call.
  const formatters = new Map<string, Intl.NumberFormat>();
  return (value, { minDecimals, maxDecimals, useGrouping }) => {
    const key = [minDecimals, maxDecimals, useGrouping].join();
    const formatter =
      formatters.get(key) ??
      new Intl.NumberFormat(locale, {
        minimumFractionDigits: minDecimals,
        maximumFractionDigits: maxDecimals,
        useGrouping,
      });
    formatters.set(key, formatter);
    return `${value < 0 ? '-' : ''}${toAsciiDigits(formatter.format(Math.abs(value)))}`;
  };
}

function createRegionalFormat(settings: RegionSettings): RegionalFormat {
  const locale = resolveLocale(settings);
  const currency = findRegion(settings.regionCode)?.currency ?? 'USD';
  const formatDecimal = createDecimalFormatter(locale);
  const moneySample = toAsciiDigits(
    new Intl.NumberFormat(locale, { style: 'currency', currency }).format(1),
  );
  return {
    decimalMark: formatDecimal(0, { minDecimals: 1, maxDecimals: 1, useGrouping: false }).charAt(1),
    isSymbolFirst: !moneySample.startsWith('1'),
    isSymbolSpaced: /\s/.test(moneySample),
    dateOrder: getDateOrder(locale),
    uses24HourClock:
      settings.uses24HourClock ?? formatSampleTime(locale, { hour: 'numeric' }).includes('15'),
    formatDecimal,
  };
}

let regionalFormat: RegionalFormat | undefined;

/** Makes every `format…` and `parse…` function follow `settings`. The app calls it at launch. */
export function setRegionalFormat(settings: RegionSettings): void {
  regionalFormat = createRegionalFormat(settings);
}

/** That of the United States until `setRegionalFormat` is called, and so on a server. */
export function getRegionalFormat(): RegionalFormat {
  regionalFormat ??= createRegionalFormat({ regionCode: 'US', languageTags: ['en'] });
  return regionalFormat;
}
