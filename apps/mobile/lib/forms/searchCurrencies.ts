import {
  CURRENCIES,
  CURRENCY_CODES,
  listRegionNames,
  normalizeSearchText,
  splitSearchWords,
  type CurrencyCode,
} from '@pitsplit/shared';

const COMMON_CODES: CurrencyCode[] = ['USD', 'EUR', 'GBP'];

function getSearchText(currency: CurrencyCode): string {
  const { name, pluralName, symbol } = CURRENCIES[currency];
  return normalizeSearchText(
    [currency, name, pluralName, symbol, ...listRegionNames(currency)].join(' '),
  );
}

/**
 * The currencies whose code, name, symbol or countries have every word of `query`. An exact code
 * comes first, then `preferredCodes` and the common currencies, then the rest by name.
 */
export function searchCurrencies(query: string, preferredCodes: CurrencyCode[]): CurrencyCode[] {
  const words = splitSearchWords(query);
  const exactCodes = CURRENCY_CODES.filter((code) => code === query.trim().toUpperCase());
  const sortedCodes = [...CURRENCY_CODES].sort((a, b) =>
    CURRENCIES[a].name.toLowerCase() < CURRENCIES[b].name.toLowerCase() ? -1 : 1,
  );
  return [...new Set([...exactCodes, ...preferredCodes, ...COMMON_CODES, ...sortedCodes])].filter(
    (code) => words.every((word) => getSearchText(code).includes(word)),
  );
}
