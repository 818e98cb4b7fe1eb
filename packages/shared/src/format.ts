import { CURRENCIES, type CurrencyCode } from './currencies';
import { hasAtMostDecimals, roundToDecimals } from './decimal';
import { RATE_DECIMALS } from './limits';
import { convertFromKm, EFFICIENCY_RULES, type DistanceUnit, type EfficiencyUnit } from './units';

const NO_BREAK_SPACE = '\u00a0';

export interface MoneyFormat {
  /** Shows the ISO code in place of the symbol, for currencies that share one. */
  showCode?: boolean;
  /** Shows a plus sign on positive amounts. */
  showSign?: boolean;
}

function groupDigits(numberText: string): string {
  return numberText.replace(/^\d+/, (digits) => digits.replace(/\B(?=(\d{3})+$)/g, ','));
}

function addCurrencyLabel(numberText: string, currency: CurrencyCode, showCode = false): string {
  const label = showCode ? currency : CURRENCIES[currency].symbol;
  const separator = /^[A-Za-z]/.test(label) && !label.endsWith('$') ? NO_BREAK_SPACE : '';
  return `${label}${separator}${groupDigits(numberText)}`;
}

/** Groups thousands and drops trailing zeros: 1,234.5. */
export function formatNumber(value: number, maxDecimals = 0): string {
  return groupDigits(String(roundToDecimals(value, maxDecimals)));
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

/** An amount with no symbol or grouping, as in a text field or a spreadsheet: -1234.50. */
export function formatPlainAmount(cents: number, currency: CurrencyCode): string {
  const { minorDigits } = CURRENCIES[currency];
  return (cents / 10 ** minorDigits).toFixed(minorDigits);
}

export function formatMoney(
  cents: number,
  currency: CurrencyCode,
  { showCode, showSign }: MoneyFormat = {},
): string {
  const positiveSign = showSign && cents > 0 ? '+' : '';
  const amount = addCurrencyLabel(formatPlainAmount(Math.abs(cents), currency), currency, showCode);
  return `${cents < 0 ? '-' : positiveSign}${amount}`;
}

/** A price with no symbol or grouping, and with at least the currency's minor digits: 1.50, 1.659. */
export function formatPlainPrice(price: number, currency: CurrencyCode): string {
  const { minorDigits } = CURRENCIES[currency];
  return hasAtMostDecimals(price, minorDigits) ? price.toFixed(minorDigits) : String(price);
}

export function formatPrice(
  price: number,
  currency: CurrencyCode,
  { showCode }: MoneyFormat = {},
): string {
  return addCurrencyLabel(formatPlainPrice(price, currency), currency, showCode);
}
