export interface Currency {
  name: string;
  symbol: string;
  /** ISO 4217 minor digits. "Cents" in this codebase means the minor unit. */
  minorDigits: number;
  /** Highest accepted price per litre, gallon or kWh. */
  maxPrice: number;
}

function defineCurrency(name: string, symbol: string, minorDigits = 2, maxPrice = 99.99): Currency {
  return { name, symbol, minorDigits, maxPrice };
}

export const CURRENCIES = {
  USD: defineCurrency('US dollar', '$'),
  EUR: defineCurrency('Euro', '€'),
  GBP: defineCurrency('British pound', '£'),
  CAD: defineCurrency('Canadian dollar', '$'),
  AUD: defineCurrency('Australian dollar', '$'),
  NZD: defineCurrency('New Zealand dollar', '$'),
  AED: defineCurrency('UAE dirham', 'AED'),
  ARS: defineCurrency('Argentine peso', '$', 2, 9999.99),
  BRL: defineCurrency('Brazilian real', 'R$'),
  CHF: defineCurrency('Swiss franc', 'CHF'),
  CLP: defineCurrency('Chilean peso', '$', 0, 9999.99),
  CNY: defineCurrency('Chinese yuan', '¥'),
  COP: defineCurrency('Colombian peso', '$', 2, 99999.99),
  CZK: defineCurrency('Czech koruna', 'Kč'),
  DKK: defineCurrency('Danish krone', 'kr'),
  HKD: defineCurrency('Hong Kong dollar', '$'),
  HUF: defineCurrency('Hungarian forint', 'Ft', 2, 9999.99),
  IDR: defineCurrency('Indonesian rupiah', 'Rp', 2, 99999.99),
  ILS: defineCurrency('Israeli shekel', '₪'),
  INR: defineCurrency('Indian rupee', '₹', 2, 999.99),
  ISK: defineCurrency('Icelandic króna', 'kr', 0, 9999.99),
  JPY: defineCurrency('Japanese yen', '¥', 0, 999.99),
  KES: defineCurrency('Kenyan shilling', 'KSh', 2, 999.99),
  KRW: defineCurrency('South Korean won', '₩', 0, 9999.99),
  MXN: defineCurrency('Mexican peso', '$', 2, 999.99),
  MYR: defineCurrency('Malaysian ringgit', 'RM'),
  NGN: defineCurrency('Nigerian naira', '₦', 2, 9999.99),
  NOK: defineCurrency('Norwegian krone', 'kr'),
  PHP: defineCurrency('Philippine peso', '₱', 2, 999.99),
  PKR: defineCurrency('Pakistani rupee', 'Rs', 2, 9999.99),
  PLN: defineCurrency('Polish złoty', 'zł'),
  RON: defineCurrency('Romanian leu', 'lei'),
  RSD: defineCurrency('Serbian dinar', 'din', 2, 999.99),
  SAR: defineCurrency('Saudi riyal', 'SAR'),
  SEK: defineCurrency('Swedish krona', 'kr'),
  SGD: defineCurrency('Singapore dollar', '$'),
  THB: defineCurrency('Thai baht', '฿'),
  TRY: defineCurrency('Turkish lira', '₺', 2, 999.99),
  TWD: defineCurrency('New Taiwan dollar', '$'),
  UAH: defineCurrency('Ukrainian hryvnia', '₴', 2, 999.99),
  VND: defineCurrency('Vietnamese đồng', '₫', 0, 99999.99),
  ZAR: defineCurrency('South African rand', 'R'),
} satisfies Record<string, Currency>;

export type CurrencyCode = keyof typeof CURRENCIES;

export const CURRENCY_CODES = Object.keys(CURRENCIES) as [CurrencyCode, ...CurrencyCode[]];

/** True when another currency in `currenciesInUse` has the same symbol as `currency`. */
export function hasAmbiguousSymbol(
  currency: CurrencyCode,
  currenciesInUse: readonly CurrencyCode[],
): boolean {
  return currenciesInUse.some(
    (other) => other !== currency && CURRENCIES[other].symbol === CURRENCIES[currency].symbol,
  );
}
