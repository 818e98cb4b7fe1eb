import { hasAtMostDecimals } from './decimal';
import { acceptValue, rejectInput, type ParseResult } from './parseResult';

export interface NumberRule {
  decimals: number;
  isInRange: (value: number) => boolean;
  emptyMessage: string;
  getRangeMessage: (value: number) => string;
}

/** The code points of zero in the Arabic-Indic, Persian and Devanagari digits of phone keypads. */
const ZERO_CODE_POINTS = [0x0660, 0x06f0, 0x0966];

const DIGIT_GROUP_LENGTH = 3;
const DECIMAL_NUMBER = /^(\d*)[.,]?(\d*)$/;
/** Digits in groups of three (or the Indian two), then an optional fraction after the other mark. */
const GROUPED_NUMBER = /^([1-9]\d{0,2}(?=([., ']))(?:\2\d{2,3})*\2\d{3})(?:(?!\2)[.,](\d*))?$/;

function normalizeDigits(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\u0660-\u0669\u06f0-\u06f9\u0966-\u096f]/g, (digit) => {
      const offsets = ZERO_CODE_POINTS.map((zero) => digit.charCodeAt(0) - zero);
      return String(offsets.find((offset) => offset >= 0 && offset <= 9));
    })
    .replace(/\u066b/g, '.')
    .replace(/\u2019/g, "'")
    .trim();
}

/** Each value that `text` can mean, the decimal reading first: "1,200" is 1.2 or 1200. */
function listReadings(text: string): number[] {
  const readings: number[] = [];
  const decimal = DECIMAL_NUMBER.exec(text);
  if (decimal && /\d/.test(text)) readings.push(Number(`0${decimal[1]}.${decimal[2]}0`));
  const grouped = GROUPED_NUMBER.exec(text);
  if (grouped?.[1]) readings.push(Number(`${grouped[1].replace(/\D/g, '')}.${grouped[3] ?? ''}0`));
  return readings;
}

function describeSyntaxError(text: string): string {
  if (/^[-\u2212]/.test(text)) return 'This can’t be negative.';
  if (/[^\d.,' ]/.test(text)) return 'Use digits only, with no letters or symbols.';
  if (!/\d/.test(text)) return 'Type at least one digit.';
  if (/\d[ ']+\d/.test(text)) return 'Remove the space between the digits.';
  return 'Use only one decimal point or comma.';
}

function describeDecimalsError(decimals: number): string {
  return decimals === 0 ? 'Use a whole number.' : `Use at most ${decimals} decimal places.`;
}

function describeAmbiguity(decimal: number, grouped: number, decimals: number): string {
  if (!hasAtMostDecimals(decimal, decimals)) {
    return `Type ${grouped} with no separator, or use at most ${decimals} decimal places.`;
  }
  // Three decimal places would be ambiguous again, so the suggestion gets a fourth.
  const decimalText = hasAtMostDecimals(decimal, 2) ? String(decimal) : decimal.toFixed(4);
  return `That could mean two things. Type ${grouped} or ${decimalText}.`;
}

/** Reads a number with either decimal mark and optional digit grouping. It never guesses. */
export function parseNumber(rawText: string, rule: NumberRule): ParseResult<number> {
  const text = normalizeDigits(rawText);
  if (text === '') return rejectInput(rule.emptyMessage);

  const allReadings = listReadings(text);
  // Where only whole numbers are valid, the mark in "1,200" can only be digit grouping.
  const readings = rule.decimals === 0 ? allReadings.slice(-1) : allReadings;
  if (readings[0] === undefined) return rejectInput(describeSyntaxError(text));

  const [value, otherValue] = readings.filter(rule.isInRange);
  if (value === undefined) return rejectInput(rule.getRangeMessage(readings[0]));
  if (otherValue !== undefined) {
    return rejectInput(describeAmbiguity(value, otherValue, rule.decimals));
  }
  if (!hasAtMostDecimals(value, rule.decimals)) {
    return rejectInput(describeDecimalsError(rule.decimals));
  }
  // Money has fewer than three decimal places, so "1,000" above the maximum is not read as 1.00.
  const groupedReading = readings[1];
  if (
    rule.decimals < DIGIT_GROUP_LENGTH &&
    groupedReading !== undefined &&
    groupedReading !== value
  ) {
    return rejectInput(rule.getRangeMessage(groupedReading));
  }
  return acceptValue(value);
}
