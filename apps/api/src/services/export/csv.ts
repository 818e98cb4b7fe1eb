import {
  convertFromKm,
  CURRENCIES,
  roundToDecimals,
  type CurrencyCode,
  type DistanceUnit,
} from '@pitsplit/shared';
import { stringify, type Options } from 'csv-stringify/sync';
import type { ExportQuery } from '../../schemas/export';

/** A string is written so that a spreadsheet keeps it as text. A date or a time is not quoted. */
type Cell = string | number | { isoText: string } | undefined;

export interface CsvRow {
  /** Orders the rows. */
  epochMs: number;
  /** By the keys of the file's columns. */
  cells: Record<string, Cell>;
}

export interface CsvFormat extends Pick<ExportQuery, 'decimalMark' | 'timeZone'> {
  distanceUnit: DistanceUnit;
}

const DISTANCE_CELL_DECIMALS = 3;
/** Text that a spreadsheet turns into a number or a date, even in quotes: 007, 1/2. */
const NUMERIC_TEXT = /^[(.,$€£]?\d[\d\s.,:/%)eE-]*$/;

function createAmount(cents: number, currency: CurrencyCode): number {
  return cents / 10 ** CURRENCIES[currency].minorDigits;
}

function formatDecimal(value: number, decimalMark: string): string {
  return String(value).replace('.', decimalMark);
}

export type CellFactory = ReturnType<typeof createCellFactory>;

export function createCellFactory({ decimalMark, timeZone, distanceUnit }: CsvFormat) {
  // Swedish dates are in ISO 8601 order: 2027-01-10 09:41.
  const localTimeFormat = new Intl.DateTimeFormat('sv', {
    timeZone,
    dateStyle: 'short',
    timeStyle: 'short',
  });
  const splitLocalTime = (text: string) => ({
    date: { isoText: text.slice(0, 10) },
    time: { isoText: text.slice(11, 16) },
  });

  return {
    distanceHeader: `Distance (${distanceUnit})`,
    createAmount,
    describeAmount: (cents: number, currency: CurrencyCode) =>
      `${formatDecimal(createAmount(cents, currency), decimalMark)} ${currency}`,
    createDistance: (distanceKm: number) =>
      roundToDecimals(convertFromKm(distanceKm, distanceUnit), DISTANCE_CELL_DECIMALS),
    /** For a trip or an expense, which keeps the clock time of its creator's phone. */
    createClockTime: splitLocalTime,
    /** For a settlement, which has only an instant. */
    createLocalTime: (instant: string) => splitLocalTime(localTimeFormat.format(new Date(instant))),
  };
}

function getOptions(headersByKey: Record<string, string>, { decimalMark }: CsvFormat): Options {
  return {
    columns: headersByKey,
    delimiter: decimalMark === ',' ? ';' : ',',
    record_delimiter: 'windows',
    escape_formulas: true,
    // A spreadsheet may also split unquoted text at the other delimiter, which could start a formula.
    quoted_string: true,
    cast: {
      string: (text) => (NUMERIC_TEXT.test(text) ? `'${text}` : text),
      number: (value) => formatDecimal(value, decimalMark),
      object: ({ isoText }) => String(isoText),
    },
  };
}

export function encodeHeader(headersByKey: Record<string, string>, format: CsvFormat): string {
  // Without a byte order mark, Excel does not read the file as UTF-8.
  return stringify([], { ...getOptions(headersByKey, format), header: true, bom: true });
}

export function encodeRows(
  rows: CsvRow[],
  headersByKey: Record<string, string>,
  format: CsvFormat,
): { epochMs: number; line: string }[] {
  const options = getOptions(headersByKey, format);
  return rows.map(({ epochMs, cells }) => ({ epochMs, line: stringify([cells], options) }));
}
