import {
  CURRENCIES,
  divideRoundingHalfUp,
  EXCHANGE_RATE_DECIMALS,
  scaleToInteger,
  type CurrencyCode,
} from '@pitsplit/shared';

// A rate is the major units of `groupCurrency` that one major unit of `currency` buys.

export interface CurrencyPair {
  currency: CurrencyCode;
  groupCurrency: CurrencyCode;
}

export interface ConvertedTotal {
  totalCents: number;
  convertedTotalCents: number;
}

const getPowerOfTen = (exponent: number) => BigInt(10 ** exponent);
const getCentsPerUnit = (currency: CurrencyCode) => getPowerOfTen(CURRENCIES[currency].minorDigits);

/** Converts a non-negative amount exactly, and rounds half up once. */
export function convertCents(cents: number, rate: number, pair: CurrencyPair): number {
  const scaledRate = scaleToInteger(rate, EXCHANGE_RATE_DECIMALS);
  const numerator = BigInt(cents) * scaledRate * getCentsPerUnit(pair.groupCurrency);
  const denominator = getPowerOfTen(EXCHANGE_RATE_DECIMALS) * getCentsPerUnit(pair.currency);
  return Number(divideRoundingHalfUp(numerator, denominator));
}

/** The rate with the fewest decimals that gives `convertedTotalCents`, or else the nearest one. */
export function inferRate(entry: ConvertedTotal, pair: CurrencyPair): number {
  const totalCents = Math.abs(entry.totalCents);
  const convertedCents = Math.abs(entry.convertedTotalCents);
  const numerator = BigInt(convertedCents) * getCentsPerUnit(pair.currency);
  const denominator = BigInt(totalCents) * getCentsPerUnit(pair.groupCurrency);
  const roundRate = (decimals: number) =>
    Number(divideRoundingHalfUp(numerator * getPowerOfTen(decimals), denominator)) / 10 ** decimals;

  for (let decimals = 0; decimals < EXCHANGE_RATE_DECIMALS; decimals += 1) {
    const rate = roundRate(decimals);
    if (convertCents(totalCents, rate, pair) === convertedCents) return rate;
  }
  return roundRate(EXCHANGE_RATE_DECIMALS);
}
