import { toAsciiDigits } from './digits';
import { formatPlainNumber } from './format';
import { getRegionalFormat } from './locale';
import { acceptValue, rejectInput, type InputChoice, type ParseResult } from './parseResult';

export interface NumberRule {
  decimals: number;
  isInRange: (value: number) => boolean;
  emptyMessage: string;
  rejectOutOfRange: (value: number) => ParseResult<never>;
  /**
   * How to read "1,250" when 1.25 and 1250 are both in range: ask (the default), as 1250, or as
   * 1.25 if that is the region's decimal mark.
   */
  ambiguity?: 'ask' | 'grouped' | 'regional';
  createChoice?: (value: number) => InputChoice;
}

interface Reading {
  value: number;
  /** Trailing zeros do not count. */
  decimalCount: number;
}

const DIGIT_GROUP_LENGTH = 3;
const DECIMAL_NUMBER = /^(\d*)(?:[.,](\d*))?$/;
/** Digits in groups of three (or the Indian two), then an optional fraction after the other mark. */
const GROUPED_NUMBER = /^([1-9]\d{0,2}(?=([., ']))(?:\2\d{2,3})*\2\d{3})(?:(?!\2)[.,](\d*))?$/;

/** Rewrites what keyboards and pasted text vary in: digits, widths, spaces, dashes, apostrophes. */
export function normalizeNumberText(text: string): string {
  return toAsciiDigits(text.replace(/[\u20a8\u2113\uff01-\uffe6]/g, (c) => c.normalize('NFKC')))
    .replace(/\s+/g, ' ')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/\u2019/g, "'")
    .replace(/\u3002/g, '.')
    .trim();
}

function createReading(integerText = '', fractionText = ''): Reading {
  return {
    value: Number(`0${integerText.replace(/\D/g, '')}.${fractionText}0`),
    decimalCount: fractionText.search(/[1-9]0*$/) + 1,
  };
}

/** Each value that `text` can mean, the decimal reading first: "1,200" is 1.2 or 1200. */
function listReadings(text: string): Reading[] {
  const decimal = /\d/.test(text) ? DECIMAL_NUMBER.exec(text) : null;
  const grouped = GROUPED_NUMBER.exec(text);
  return [
    ...(decimal ? [createReading(decimal[1], decimal[2])] : []),
    ...(grouped ? [createReading(grouped[1], grouped[3])] : []),
  ];
}

function describeSyntaxError(text: string): string {
  if (text.startsWith('-')) return 'This can’t be negative.';
  if (/[^\d.,' ]/.test(text)) return 'Use digits only, with no letters or symbols.';
  if (!/\d/.test(text)) return 'Type at least one digit.';
  if (/\d[ ']+\d/.test(text)) return 'Remove the space between the digits.';
  return 'Use only one decimal point or comma.';
}

function acceptReading({ value, decimalCount }: Reading, rule: NumberRule): ParseResult<number> {
  if (!rule.isInRange(value)) return rule.rejectOutOfRange(value);
  if (decimalCount <= rule.decimals) return acceptValue(value);
  return rejectInput(
    rule.decimals === 0 ? 'Use a whole number.' : `Use at most ${rule.decimals} decimal places.`,
  );
}

function askForReading(decimal: Reading, grouped: Reading, rule: NumberRule): ParseResult<never> {
  const createChoice =
    rule.createChoice ??
    ((value: number) => {
      const text = formatPlainNumber(value, DIGIT_GROUP_LENGTH);
      return { label: text, text };
    });
  const groupedChoice = createChoice(grouped.value);
  if (decimal.decimalCount > rule.decimals) {
    return rejectInput(
      `Type ${groupedChoice.text} with no separator, or use at most ${rule.decimals} decimal places.`,
      [groupedChoice],
    );
  }
  const decimalChoice = createChoice(decimal.value);
  return rejectInput(
    `That could mean two things. Type ${groupedChoice.text} or ${decimalChoice.text}.`,
    [groupedChoice, decimalChoice],
  );
}

function resolveAmbiguity(text: string, decimal: Reading, grouped: Reading, rule: NumberRule) {
  if (rule.ambiguity === 'regional' && text.includes(getRegionalFormat().decimalMark)) {
    return acceptReading(decimal, rule);
  }
  if (!rule.isInRange(grouped.value)) {
    // Where three decimals are invalid, "1,000" above the maximum is not read as 1.00.
    return acceptReading(rule.decimals < DIGIT_GROUP_LENGTH ? grouped : decimal, rule);
  }
  return rule.ambiguity === 'grouped' || !rule.isInRange(decimal.value)
    ? acceptReading(grouped, rule)
    : askForReading(decimal, grouped, rule);
}

/** Reads normalised `text` with either decimal mark and optional digit grouping. */
export function parseNumber(text: string, rule: NumberRule): ParseResult<number> {
  if (text === '') return rejectInput(rule.emptyMessage);
  const [reading, groupedReading] = listReadings(text);
  if (!reading) return rejectInput(describeSyntaxError(text));
  if (groupedReading) return resolveAmbiguity(text, reading, groupedReading, rule);
  return acceptReading(reading, rule);
}
