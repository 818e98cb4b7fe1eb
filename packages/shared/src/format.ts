import { CURRENCIES, PRICE_DECIMALS, type CurrencyCode } from './currencies';
import { roundToDecimals } from './decimal';
import { RATE_DECIMALS } from './limits';
import { getRegionalFormat } from './locale';
import { isSubunitPriceLikely } from './plausibility';
import {
  convertFromKm,
  EFFICIENCY_RULES,
  type DistanceUnit,
  type EfficiencyUnit,
  type PriceUnit,
} from './units';

// Examples are in the format of the United States. A `formatPlain…` function writes the text of an
// input, without a symbol or grouping, and its parser reads that text back as the same value.

const NO_BREAK_SPACE = '\u00a0';
/** Three decimals that could also be a group of digits: 1.234. */
const AMBIGUOUS_NUMBER = /^[1-9]\d{0,2}[.,]\d{3}$/;

export interface MoneyFormat {
  /** Shows the ISO code in place of the symbol, for currencies that share one. */
  showCode?: boolean;
  /** Shows a plus sign on positive amounts. */
  showSign?: boolean;
}

function formatGrouped(value: number, minDecimals: number, maxDecimals: number): string {
  return getRegionalFormat().formatDecimal(value, { minDecimals, maxDecimals, useGrouping: true });
}

function formatUngrouped(value: number, minDecimals: number, maxDecimals: number): string {
  return getRegionalFormat().formatDecimal(value, { minDecimals, maxDecimals, useGrouping: false });
}

function addCurrencyLabel(numberText: string, currency: CurrencyCode, showCode = false): string {
  const { isSymbolFirst, isSymbolSpaced } = getRegionalFormat();
  const label = showCode ? currency : CURRENCIES[currency].symbol;
  const isWord = /^[A-Za-z]/.test(label) && !label.endsWith('$');
  const separator = isSymbolSpaced || isWord ? NO_BREAK_SPACE : '';
  return isSymbolFirst ? `${label}${separator}${numberText}` : `${numberText}${separator}${label}`;
}

/** Groups thousands and drops trailing zeros beyond `minDecimals`: 1,234.5. */
export function formatNumber(value: number, maxDecimals = 0, minDecimals = 0): string {
  // iOS would round a half to the even digit.
  return formatGrouped(roundToDecimals(value, maxDecimals), minDecimals, maxDecimals);
}

/** Joins a number and its unit so that they never wrap apart. */
export function formatQuantity(value: number, unitLabel: string, maxDecimals = 0): string {
  return `${formatNumber(value, maxDecimals)}${NO_BREAK_SPACE}${unitLabel}`;
}

export function formatDistance(distanceKm: number, unit: DistanceUnit, maxDecimals = 1): string {
  return formatQuantity(convertFromKm(distanceKm, unit), unit, maxDecimals);
}

export function formatEfficiency(efficiency: number, unit: EfficiencyUnit): string {
  return formatQuantity(efficiency, EFFICIENCY_RULES[unit].label, RATE_DECIMALS);
}

export function formatMoney(
  cents: number,
  currency: CurrencyCode,
  { showCode, showSign }: MoneyFormat = {},
): string {
  const { minorDigits } = CURRENCIES[currency];
  const positiveSign = showSign && cents > 0 ? '+' : '';
  const numberText = formatGrouped(Math.abs(cents) / 10 ** minorDigits, minorDigits, minorDigits);
  return `${cents < 0 ? '-' : positiveSign}${addCurrencyLabel(numberText, currency, showCode)}`;
}

/** Rounded to whole units, for the label of a chart: $1,235. */
export function formatRoundedMoney(cents: number, currency: CurrencyCode): string {
  const units = Math.round(Math.abs(cents) / 10 ** CURRENCIES[currency].minorDigits);
  return `${cents < 0 && units > 0 ? '-' : ''}${addCurrencyLabel(formatNumber(units), currency)}`;
}

/** A price with at least the currency's minor digits: $1.50, €1.659. */
export function formatPrice(
  price: number,
  currency: CurrencyCode,
  { showCode }: MoneyFormat = {},
): string {
  const numberText = formatGrouped(price, CURRENCIES[currency].minorDigits, PRICE_DECIMALS);
  return addCurrencyLabel(numberText, currency, showCode);
}

/** A distance, an efficiency or a rate: 48.28. A fourth decimal keeps 1.2340 from reading as 1234. */
export function formatPlainNumber(value: number, maxDecimals: number): string {
  const text = formatUngrouped(value, 0, maxDecimals);
  return AMBIGUOUS_NUMBER.test(text) ? `${text}0` : text;
}

/** -1234.50 */
export function formatPlainAmount(cents: number, currency: CurrencyCode): string {
  const { minorDigits } = CURRENCIES[currency];
  return formatUngrouped(cents / 10 ** minorDigits, minorDigits, minorDigits);
}

/** 1.50 or 1.659. A price that `parsePrice` would misread or question gets all four decimals. */
export function formatPlainPrice(
  price: number,
  currency: CurrencyCode,
  priceUnit?: PriceUnit,
): string {
  const { minorDigits, maxPrice } = CURRENCIES[currency];
  const text = formatUngrouped(price, minorDigits, PRICE_DECIMALS);
  const isReadAsGrouped = AMBIGUOUS_NUMBER.test(text) && price * 1000 <= maxPrice;
  return isReadAsGrouped || isSubunitPriceLikely(price, currency, priceUnit)
    ? formatUngrouped(price, PRICE_DECIMALS, PRICE_DECIMALS)
    : text;
}
