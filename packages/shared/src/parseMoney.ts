import { CURRENCIES, PRICE_DECIMALS, type CurrencyCode } from './currencies';
import { splitCurrencyLabel } from './currencyLabels';
import { roundToDecimals } from './decimal';
import {
  formatMoney,
  formatNumber,
  formatPlainNumber,
  formatPlainPrice,
  formatPrice,
} from './format';
import { normalizeNumberText, parseNumber, type NumberRule } from './parseNumber';
import { acceptValue, rejectInput, type InputChoice, type ParseResult } from './parseResult';
import { isSubunitPriceLikely } from './plausibility';
import { PRICE_UNITS, type PriceUnit } from './units';
import { isPriceInRange } from './validate';

export const EXCHANGE_RATE_DECIMALS = 10;
const MAX_EXCHANGE_RATE = 10_000_000;

const PRICE_SUFFIXES: Record<PriceUnit, { name: string; pattern: RegExp }> = {
  per_L: { name: 'litre', pattern: / ?(\/|per ) ?(l|ltr?|lit(re|er))$/i },
  per_gal: { name: 'US gallon', pattern: / ?(\/|per ) ?(us )?gal(lon)?$/i },
  per_kWh: { name: 'kWh', pattern: / ?(\/|per ) ?kwh$/i },
};

/** A price in minor units is offered only if it would come to less than this. */
const MAX_CONVERTED_PRICE = 10;
const EXPLICIT_PRICE = new RegExp(`[.,]\\d{${PRICE_DECIMALS}}$`);

function rejectForeignCurrency(noun: string, currency: CurrencyCode): ParseResult<never> {
  const { pluralName } = CURRENCIES[currency];
  return rejectInput(`Enter the ${noun} in ${pluralName}. Other currencies aren’t converted.`);
}

function convertSubunitPrice(price: number, currency: CurrencyCode): number {
  return roundToDecimals(price / 10 ** CURRENCIES[currency].minorDigits, PRICE_DECIMALS);
}

function createPriceChoice(price: number, currency: CurrencyCode, unit?: PriceUnit): InputChoice {
  return { label: formatPrice(price, currency), text: formatPlainPrice(price, currency, unit) };
}

function rejectPriceOutOfRange(price: number, currency: CurrencyCode, unit?: PriceUnit) {
  const { minPrice, maxPrice, pluralName } = CURRENCIES[currency];
  const convertedPrice = convertSubunitPrice(price, currency);
  if (price > maxPrice && convertedPrice < MAX_CONVERTED_PRICE) {
    const choice = createPriceChoice(convertedPrice, currency, unit);
    const unitName = currency === 'GBP' ? 'pounds, not pence' : pluralName;
    return rejectInput(`Enter the price in ${unitName}, such as ${choice.text}.`, [choice]);
  }
  const range = [minPrice, maxPrice].map((limit) => formatNumber(limit, PRICE_DECIMALS));
  return rejectInput(`Enter a price from ${range.join(' to ')}.`);
}

function askAboutSubunit(price: number, currency: CurrencyCode, unit?: PriceUnit) {
  const likelyChoice = createPriceChoice(convertSubunitPrice(price, currency), currency, unit);
  const typedChoice = createPriceChoice(price, currency, unit);
  return rejectInput(`${typedChoice.label} is very high. Is it ${likelyChoice.label}?`, [
    likelyChoice,
    typedChoice,
  ]);
}

/**
 * Reads a price per litre, gallon or kWh. One that is probably in pence or cents is rejected with
 * both readings as choices, unless it has all four decimals.
 */
export function parsePrice(
  rawText: string,
  currency: CurrencyCode,
  priceUnit?: PriceUnit,
): ParseResult<number> {
  const text = normalizeNumberText(rawText);
  const typedUnit = PRICE_UNITS.find((unit) => PRICE_SUFFIXES[unit].pattern.test(text));
  if (typedUnit && priceUnit && typedUnit !== priceUnit) {
    return rejectInput(`Enter the price per ${PRICE_SUFFIXES[priceUnit].name}.`);
  }
  const priceText = typedUnit ? text.replace(PRICE_SUFFIXES[typedUnit].pattern, '') : text;
  const { labelKind, numberText } = splitCurrencyLabel(priceText, currency);
  if (labelKind === 'foreign') return rejectForeignCurrency('price', currency);

  const isSubunit = labelKind === 'subunit';
  const toPrice = (figure: number) => (isSubunit ? convertSubunitPrice(figure, currency) : figure);
  const result = parseNumber(numberText, {
    decimals: PRICE_DECIMALS - (isSubunit ? CURRENCIES[currency].minorDigits : 0),
    isInRange: (figure) => isPriceInRange(toPrice(figure), currency),
    emptyMessage: 'Enter the price.',
    rejectOutOfRange: (figure) => rejectPriceOutOfRange(toPrice(figure), currency, priceUnit),
    // Where a litre can cost 1250, it never costs 1.25.
    ambiguity: isSubunit ? 'regional' : 'grouped',
  });
  if (!result.ok) return result;

  const price = toPrice(result.value);
  return isSubunitPriceLikely(price, currency, priceUnit) && !EXPLICIT_PRICE.test(numberText)
    ? askAboutSubunit(price, currency, priceUnit)
    : acceptValue(price);
}

/** The bounds apply to the absolute amount. */
export interface AmountRange {
  minCents?: number;
  maxCents?: number;
  allowNegative?: boolean;
}

function getAmountAmbiguity(currency: CurrencyCode): NumberRule['ambiguity'] {
  const { minorDigits, maxPrice } = CURRENCIES[currency];
  if (minorDigits === 3) return 'regional';
  // Where a litre costs thousands, so does everything else.
  return minorDigits === 0 || maxPrice > 1000 ? 'grouped' : 'ask';
}

function rejectAmountOutOfRange(
  cents: number,
  currency: CurrencyCode,
  { minCents, maxCents }: Required<AmountRange>,
): ParseResult<never> {
  return rejectInput(
    cents > maxCents
      ? `The most you can enter is ${formatMoney(maxCents, currency)}.`
      : `Enter at least ${formatMoney(minCents, currency)}.`,
  );
}

function parseTermCents(text: string, currency: CurrencyCode, range: Required<AmountRange>) {
  const unsignedText = range.allowNegative ? text.replace(/^(\D*?)- ?/, '$1') : text;
  const sign = unsignedText === text ? 1 : -1;
  const { labelKind, numberText } = splitCurrencyLabel(unsignedText, currency);
  if (labelKind === 'foreign') return rejectForeignCurrency('amount', currency);

  const decimals = labelKind === 'subunit' ? 0 : CURRENCIES[currency].minorDigits;
  const centsPerUnit = 10 ** decimals;
  const toCents = (amount: number) => sign * Math.round(amount * centsPerUnit) || 0;
  const result = parseNumber(numberText, {
    decimals,
    isInRange: (amount) =>
      amount >= range.minCents / centsPerUnit && amount <= range.maxCents / centsPerUnit,
    emptyMessage: 'Enter the amount.',
    rejectOutOfRange: (amount) => rejectAmountOutOfRange(amount * centsPerUnit, currency, range),
    ambiguity: getAmountAmbiguity(currency),
    createChoice: (amount) => ({
      label: formatMoney(toCents(amount), currency),
      text: formatPlainNumber(sign * amount, decimals),
    }),
  });
  return result.ok ? acceptValue(toCents(result.value)) : result;
}

/** True when `text` adds amounts, so that the form should show the result. */
export function isSum(text: string): boolean {
  return normalizeNumberText(text).includes('+');
}

/** Reads an amount of money or a sum of amounts, and returns it in the currency's minor unit. */
export function parseAmountCents(
  text: string,
  currency: CurrencyCode,
  {
    minCents = 1,
    maxCents = CURRENCIES[currency].maxAmountCents,
    allowNegative = false,
  }: AmountRange = {},
): ParseResult<number> {
  const range = { minCents, maxCents, allowNegative };
  if (!isSum(text)) return parseTermCents(normalizeNumberText(text), currency, range);

  let totalCents = 0;
  for (const termText of normalizeNumberText(text).split(/ ?\+ ?/)) {
    if (termText === '') return rejectInput('Put an amount on each side of the +.');
    const term = parseTermCents(termText, currency, { ...range, minCents: 0 });
    // A choice would replace the whole sum with one term.
    if (!term.ok) return rejectInput(term.message);
    totalCents += term.value;
  }
  const absoluteCents = Math.abs(totalCents);
  return absoluteCents >= minCents && absoluteCents <= maxCents
    ? acceptValue(totalCents)
    : rejectAmountOutOfRange(absoluteCents, currency, range);
}

/** Reads the units of one currency that one unit of another buys. */
export function parseExchangeRate(text: string): ParseResult<number> {
  return parseNumber(normalizeNumberText(text), {
    decimals: EXCHANGE_RATE_DECIMALS,
    isInRange: (rate) => rate > 0 && rate <= MAX_EXCHANGE_RATE,
    emptyMessage: 'Enter the rate.',
    rejectOutOfRange: () =>
      rejectInput(`Enter a rate above 0, up to ${formatNumber(MAX_EXCHANGE_RATE)}.`),
    ambiguity: 'regional',
  });
}
