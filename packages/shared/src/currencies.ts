import { CURRENCY_DATA } from './regionData.gen';

export type CurrencyCode = keyof typeof CURRENCY_DATA;

export interface Currency {
  name: string;
  /** For use in a sentence: "euros", "Swiss francs". */
  pluralName: string;
  symbol: string;
  /** ISO 4217 minor digits. "Cents" in this codebase means the minor unit. */
  minorDigits: number;
  /** Lowest accepted price per litre, gallon or kWh. */
  minPrice: number;
  /** Highest accepted price per litre, gallon or kWh. */
  maxPrice: number;
  /** Upper bound of one typed amount, in minor units. */
  maxAmountCents: number;
}

/** Decimal places of a price per litre, gallon or kWh. */
export const PRICE_DECIMALS = 4;

const DEFAULT_MAX_PRICE = 99.99;
const DEFAULT_MAX_AMOUNT_CENTS = 1_000_000_000;
/** An amount may be this many times the highest price. */
const AMOUNT_TO_PRICE_RATIO = 10_000;

/** The currencies in which fuel costs, or may soon cost, more than 99.99. Never lower a limit. */
const CODES_BY_MAX_PRICE: [maxPrice: number, codes: string][] = [
  [999.99, 'AFN ALL BDT BTN CVE DJF DOP DZD EGP ETB GMD GYD HNL INR JMD JPY KES KGS LKR MKD'],
  [999.99, 'MRU MUR MXN MZN NIO NPR PHP RSD RUB SLE SRD TRY UAH UYU VUV XPF ZMW ZWG'],
  [9999.99, 'AMD AOA CLP CRC CUP HTG HUF IQD ISK KMF KRW KZT LRD NGN PKR RWF XAF XOF YER'],
  [99_999.99, 'ARS BIF CDF COP GNF IDR KHR KPW MGA MMK MNT MWK PYG SDG SOS SSP SYP TZS'],
  [99_999.99, 'UGX UZS VES VND'],
  [999_999.99, 'IRR LAK LBP'],
];

/** Replaces the CLDR symbols that are only a code, right-to-left, or missing from phone fonts. */
const SYMBOL_OVERRIDES: Partial<Record<CurrencyCode, string>> = {
  AFN: 'AFN',
  KES: 'KSh',
  KGS: 'som',
  RSD: 'din',
  XCG: 'Cg',
  XOF: 'CFA',
};

function defineCurrency(code: CurrencyCode): Currency {
  const data = CURRENCY_DATA[code];
  const [maxPrice = DEFAULT_MAX_PRICE] =
    CODES_BY_MAX_PRICE.find(([, codes]) => codes.includes(code)) ?? [];
  const maxAmount = Math.ceil(maxPrice) * AMOUNT_TO_PRICE_RATIO;
  return {
    ...data,
    symbol: SYMBOL_OVERRIDES[code] ?? data.symbol,
    minPrice: data.minorDigits === 3 ? 0.001 : 0.01,
    maxPrice,
    maxAmountCents: Math.max(DEFAULT_MAX_AMOUNT_CENTS, maxAmount * 10 ** data.minorDigits),
  };
}

export const CURRENCY_CODES = Object.keys(CURRENCY_DATA) as [CurrencyCode, ...CurrencyCode[]];

export const CURRENCIES = Object.fromEntries(
  CURRENCY_CODES.map((code) => [code, defineCurrency(code)]),
) as Record<CurrencyCode, Currency>;

/** The highest `maxAmountCents` of any currency. */
export const MAX_AMOUNT_CENTS = Math.max(
  ...Object.values(CURRENCIES).map(({ maxAmountCents }) => maxAmountCents),
);

/** Returns an API error message when `cents`, of either sign, exceeds the currency's bound. */
export function validateAmountCents(
  fieldName: string,
  cents: number,
  currency: CurrencyCode,
): string | null {
  const { maxAmountCents } = CURRENCIES[currency];
  if (Math.abs(cents) <= maxAmountCents) return null;
  return `${fieldName} must be at most ${maxAmountCents} in ${currency}, received ${cents}`;
}

/** True when another currency in `currenciesInUse` has the same symbol as `currency`. */
export function hasAmbiguousSymbol(
  currency: CurrencyCode,
  currenciesInUse: readonly CurrencyCode[],
): boolean {
  return currenciesInUse.some(
    (other) => other !== currency && CURRENCIES[other].symbol === CURRENCIES[currency].symbol,
  );
}
