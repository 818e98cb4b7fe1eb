import {
  acceptValue,
  CURRENCIES,
  EXCHANGE_RATE_DECIMALS,
  formatMoney,
  formatNumber,
  formatPlainAmount,
  formatPlainNumber,
  parseAmountCents,
  parseExchangeRate,
  rejectInput,
  type CurrencyCode,
  type ParseResult,
} from '@pitsplit/shared';
import { z } from 'zod';
import { convertCents, inferRate, type ConvertedTotal, type CurrencyPair } from './exchangeRate';

export const conversionValuesSchema = z.object({
  method: z.enum(['rate', 'charged']),
  /** Null until the user types, so that the field follows the group's last rate. */
  rateText: z.string().nullable(),
  chargedText: z.string(),
});

export type ConversionValues = z.output<typeof conversionValuesSchema>;

export interface ConversionContext extends CurrencyPair {
  /** The entry's absolute total in `currency`. Null while its own fields are invalid. */
  totalCents: number | null;
  /** The group's last entry in each other currency. */
  rates: readonly (ConvertedTotal & { currency: CurrencyCode })[];
}

/** Also the values after a change of currency. */
export const EMPTY_CONVERSION: ConversionValues = {
  method: 'rate',
  rateText: null,
  chargedText: '',
};

function formatRateText(entry: ConvertedTotal, pair: CurrencyPair): string {
  return formatPlainNumber(inferRate(entry, pair), EXCHANGE_RATE_DECIMALS);
}

/** "1 CHF = 1.0635 EUR". */
export function describeRate(entry: ConvertedTotal, pair: CurrencyPair): string {
  const rateText = formatNumber(inferRate(entry, pair), EXCHANGE_RATE_DECIMALS);
  return `1 ${pair.currency} = ${rateText} ${pair.groupCurrency}`;
}

/** The typed rate, or else that of the group's last entry in the currency. */
export function getRateText({ rateText }: ConversionValues, context: ConversionContext): string {
  if (rateText !== null) return rateText;
  const lastEntry = context.rates.find(({ currency }) => currency === context.currency);
  return lastEntry ? formatRateText(lastEntry, context) : '';
}

/** The absolute total in the group's currency. A valid rate gives 0 while the total is unknown. */
export function parseConversion(
  values: ConversionValues,
  context: ConversionContext,
): ParseResult<number> {
  const { totalCents, groupCurrency } = context;
  if (values.method === 'charged') return parseAmountCents(values.chargedText, groupCurrency);

  const rate = parseExchangeRate(getRateText(values, context));
  if (!rate.ok) return rate;
  if (!totalCents) return acceptValue(0);
  const convertedCents = convertCents(totalCents, rate.value, context);
  const { maxAmountCents } = CURRENCIES[groupCurrency];
  if (convertedCents === 0) {
    return rejectInput(`At this rate it comes to less than ${formatMoney(1, groupCurrency)}.`);
  }
  if (convertedCents > maxAmountCents) {
    return rejectInput(
      `At this rate it comes to over ${formatMoney(maxAmountCents, groupCurrency)}.`,
    );
  }
  return acceptValue(convertedCents);
}

/**
 * The values that reopen a stored entry with its exact converted total. They hold a rate wherever
 * one gives that total, so that a change of the amount carries over to it.
 */
export function createConversionValues(
  { totalCents, convertedTotalCents }: { totalCents: number; convertedTotalCents: number | null },
  pair: CurrencyPair,
): ConversionValues {
  if (convertedTotalCents === null) return EMPTY_CONVERSION;
  const values: ConversionValues = {
    method: 'rate',
    rateText: formatRateText({ totalCents, convertedTotalCents }, pair),
    chargedText: formatPlainAmount(Math.abs(convertedTotalCents), pair.groupCurrency),
  };
  const result = parseConversion(values, { ...pair, totalCents: Math.abs(totalCents), rates: [] });
  const isExact = result.ok && result.value === Math.abs(convertedTotalCents);
  return isExact ? values : { ...values, method: 'charged' };
}
