import { describe, expect, it } from 'vitest';
import { CURRENCIES, validateAmountCents } from './currencies';

/** The currencies of version 1.0, whose stored amounts and prices must keep their meaning. */
const RELEASED_CURRENCIES = [
  [2, 99.99, 'USD EUR GBP CAD AUD NZD AED BRL CHF CNY CZK DKK HKD ILS MYR NOK PLN RON SAR SEK'],
  [2, 99.99, 'SGD THB TWD ZAR'],
  [2, 999.99, 'INR KES MXN PHP RSD TRY UAH'],
  [2, 9999.99, 'ARS HUF NGN PKR'],
  [2, 99_999.99, 'COP IDR'],
  [0, 999.99, 'JPY'],
  [0, 9999.99, 'CLP ISK KRW'],
  [0, 99_999.99, 'VND'],
].flatMap(([minorDigits, maxPrice, codes]) =>
  codes.split(' ').map((code) => [code, minorDigits, maxPrice]),
);

describe('CURRENCIES', () => {
  it.each(RELEASED_CURRENCIES)(
    'keeps %s at %d minor digits and a price of up to %d',
    (code, minorDigits, maxPrice) => {
      expect(CURRENCIES[code].minorDigits).toBe(minorDigits);
      expect(CURRENCIES[code].maxPrice).toBeGreaterThanOrEqual(maxPrice);
    },
  );

  it.each([
    ['KWD', 3],
    ['IQD', 3],
    ['ALL', 2],
    ['XCG', 2],
    ['XOF', 0],
  ])('gives %s the %d minor digits of ISO 4217', (code, minorDigits) => {
    expect(CURRENCIES[code].minorDigits).toBe(minorDigits);
  });
});

describe('validateAmountCents', () => {
  it('accepts an amount in rupiah that is too high in dollars', () => {
    expect(validateAmountCents('amountCents', 2_000_000_000, 'IDR')).toBeNull();
  });

  it.each([1_000_000_001, -1_000_000_001])('refuses %d in USD', (cents) => {
    expect(validateAmountCents('amountCents', cents, 'USD')).toContain('at most 1000000000');
  });
});
