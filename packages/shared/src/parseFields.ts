import { CURRENCIES, type CurrencyCode } from './currencies';
import { roundToDecimals } from './decimal';
import { formatMoney } from './format';
import { DISTANCE_DECIMALS, LIMITS, RATE_DECIMALS } from './limits';
import { parseNumber } from './parseNumber';
import { acceptValue, rejectInput, type ParseResult } from './parseResult';
import { convertToKm, EFFICIENCY_RULES, type DistanceUnit, type EfficiencyUnit } from './units';
import { isDistanceInRange, isEfficiencyInRange, isPriceInRange } from './validate';

const CURRENCY_SIGNS = Object.values(CURRENCIES)
  .map((currency) => currency.symbol)
  .filter((symbol) => !/[A-Za-z]/.test(symbol));

const DISTANCE_RANGE_LABELS: Record<DistanceUnit, string> = {
  km: '0.1 to 5,000 km',
  mi: '0.07 to 3,106 mi',
};

/** Removes the first of `labels` that `text` starts or ends with, ignoring case. */
function stripLabel(text: string, labels: readonly string[]): string {
  const trimmed = text.trim().toLowerCase();
  for (const label of labels.map((item) => item.toLowerCase())) {
    if (trimmed.startsWith(label)) return trimmed.slice(label.length);
    if (trimmed.endsWith(label)) return trimmed.slice(0, -label.length);
  }
  return trimmed;
}

function stripCurrency(text: string, currency: CurrencyCode): string {
  return stripLabel(text, [currency, CURRENCIES[currency].symbol, ...CURRENCY_SIGNS]);
}

/** Reads a one-way distance typed in `unit`, and returns it in km. */
export function parseDistanceKm(text: string, unit: DistanceUnit): ParseResult<number> {
  const result = parseNumber(stripLabel(text, [unit]), {
    decimals: DISTANCE_DECIMALS,
    isInRange: (distance) => isDistanceInRange(convertToKm(distance, unit)),
    emptyMessage: 'Enter the distance.',
    getRangeMessage: () => `Enter a distance from ${DISTANCE_RANGE_LABELS[unit]}.`,
  });
  return result.ok ? acceptValue(convertToKm(result.value, unit)) : result;
}

export function parseEfficiency(text: string, unit: EfficiencyUnit): ParseResult<number> {
  const { min, max, label } = EFFICIENCY_RULES[unit];
  return parseNumber(stripLabel(text, [label]), {
    decimals: RATE_DECIMALS,
    isInRange: (efficiency) => isEfficiencyInRange(efficiency, unit),
    emptyMessage: 'Enter the efficiency.',
    getRangeMessage: () => `Enter ${min} to ${max} ${label}.`,
  });
}

function describePriceRange(price: number, currency: CurrencyCode): string {
  const { maxPrice } = CURRENCIES[currency];
  // Pumps in several countries show pence or cents per litre.
  const priceInMajorUnits = roundToDecimals(price / 100, RATE_DECIMALS);
  if (price > maxPrice && priceInMajorUnits < 10) {
    const unitName = currency === 'GBP' ? 'pounds, not pence' : `${currency}, not cents`;
    return `Enter the price in ${unitName}, such as ${priceInMajorUnits}.`;
  }
  return `Enter a price from ${LIMITS.minPrice} to ${maxPrice}.`;
}

/** Reads a price per litre, gallon or kWh. */
export function parsePrice(text: string, currency: CurrencyCode): ParseResult<number> {
  return parseNumber(stripCurrency(text, currency), {
    decimals: RATE_DECIMALS,
    isInRange: (price) => isPriceInRange(price, currency),
    emptyMessage: 'Enter the price.',
    getRangeMessage: (price) => describePriceRange(price, currency),
  });
}

export interface AmountRange {
  minCents?: number;
  maxCents?: number;
}

/** Reads an amount of money, and returns it in the currency's minor unit. */
export function parseAmountCents(
  text: string,
  currency: CurrencyCode,
  { minCents = 1, maxCents = LIMITS.maxCostCents }: AmountRange = {},
): ParseResult<number> {
  const { minorDigits, symbol } = CURRENCIES[currency];
  if (CURRENCY_SIGNS.some((sign) => !symbol.includes(sign) && text.includes(sign))) {
    return rejectInput(`Enter the amount in ${currency}. Other currencies aren’t converted.`);
  }
  const centsPerUnit = 10 ** minorDigits;
  const result = parseNumber(stripCurrency(text, currency), {
    decimals: minorDigits,
    isInRange: (amount) => amount >= minCents / centsPerUnit && amount <= maxCents / centsPerUnit,
    emptyMessage: 'Enter the amount.',
    getRangeMessage: (amount) =>
      amount > maxCents / centsPerUnit
        ? `The most you can enter is ${formatMoney(maxCents, currency)}.`
        : `Enter at least ${formatMoney(minCents, currency)}.`,
  });
  return result.ok ? acceptValue(Math.round(result.value * centsPerUnit)) : result;
}
