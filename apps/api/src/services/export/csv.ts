import {
  convertFromKm,
  CURRENCIES,
  roundToDecimals,
  type CurrencyCode,
  type DistanceUnit,
} from '@pitsplit/shared';
import { stringify, type Options } from 'csv-stringify/sync';
import type { ExportQuery } from '../../schemas/export';

/** A number or a date, which a spreadsheet must read as one. */
interface ValueCell {
  value: string;
}

/** A string is written so that a spreadsheet keeps it as text. */
export type Cell = string | ValueCell | undefined;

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

export type CellFactory = ReturnType<typeof createCellFactory>;

export function createCellFactory({ decimalMark, timeZone, distanceUnit }: CsvFormat) {
  // Swedish dates are in ISO 8601 order: 2027-01-10 09:41.
  const localTimeFormat = new Intl.DateTimeFormat('sv', {
    timeZone,
    dateStyle: 'short',
    timeStyle: 'short',
  });
  const createNumber = (text: string) => ({ value: text.replace('.', decimalMark) });
  const splitLocalTime = (text: string) => ({
    date: { value: text.slice(0, 10) },
    time: { value: text.slice(11, 16) },
  });

  return {
    distanceHeader: `Distance (${distanceUnit})`,
    createAmount: (cents: number, currency: CurrencyCode): ValueCell => {
      const { minorDigits } = CURRENCIES[currency];
      return createNumber((cents / 10 ** minorDigits).toFixed(minorDigits));
    },
    createDistance: (distanceKm: number): ValueCell => {
      const distance = convertFromKm(distanceKm, distanceUnit);
      return createNumber(String(roundToDecimals(distance, DISTANCE_CELL_DECIMALS)));
    },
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
      object: ({ value }) => ({ value: String(value), escape_formulas: false }),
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
