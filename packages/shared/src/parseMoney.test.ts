import { describe, expect, it } from 'vitest';
import { parseAmountCents, parseExchangeRate, parsePrice } from './parseMoney';

describe('parsePrice', () => {
  it.each([
    ['1,659', 'EUR', 'per_L', 1.659],
    ['1.659', 'EUR', 'per_L', 1.659],
    [' $1.5 ', 'USD', 'per_L', 1.5],
    ['1,50 €', 'EUR', 'per_L', 1.5],
    ['1,50 €/L', 'EUR', 'per_L', 1.5],
    ['€1.50 per litre', 'EUR', 'per_L', 1.5],
    ['3.459/gal', 'USD', 'per_gal', 3.459],
    ['0.2486', 'GBP', 'per_kWh', 0.2486],
    ['24.86p/kWh', 'GBP', 'per_kWh', 0.2486],
    ['32 ct', 'EUR', 'per_kWh', 0.32],
    ['149.9p', 'GBP', 'per_L', 1.499],
    ['CHF 1.85', 'CHF', 'per_L', 1.85],
    ['$.32', 'USD', 'per_kWh', 0.32],
    ['2.', 'USD', 'per_L', 2],
    ['175円', 'JPY', 'per_L', 175],
    ['1.250', 'CLP', 'per_L', 1250],
    ['12.500', 'IDR', 'per_L', 12_500],
    ['0.105', 'KWD', 'per_L', 0.105],
    ['9.5', 'CZK', 'per_kWh', 9.5],
    ['１．５', 'USD', 'per_L', 1.5],
    ['٢٫٣٣', 'SAR', 'per_L', 2.33],
  ])('reads "%s" in %s %s as %d', (text, currency, unit, value) => {
    expect(parsePrice(text, currency, unit)).toEqual({ ok: true, value });
  });

  it.each([
    ['149.9', 'GBP', 'in pounds, not pence, such as 1.499'],
    ['105', 'KWD', 'in Kuwaiti dinars, such as 0.105'],
    ['£1.50', 'EUR', 'in euros'],
    ['1.50 USD', 'EUR', 'in euros'],
    ['R$ 5', 'USD', 'in US dollars'],
    ['3.459/gal', 'USD', 'per litre'],
    ['0', 'USD', 'from 0.01 to 99.99'],
    ['1.65999', 'USD', 'at most 4 decimal places'],
    ['1e3', 'USD', 'no letters'],
    ['', 'USD', 'Enter the price'],
    ['$', 'USD', 'Enter the price'],
  ])('rejects "%s" in %s per litre', (text, currency, message) => {
    expect(parsePrice(text, currency, 'per_L').message).toContain(message);
  });

  it.each([
    ['28', 'GBP', 'per_kWh', [0.28, 28]],
    ['24.5', 'EUR', 'per_kWh', [0.245, 24.5]],
    ['16.42', 'USD', 'per_kWh', [0.1642, 16.42]],
    ['85', 'NOK', 'per_kWh', [0.85, 85]],
    ['89.9', 'GBP', 'per_L', [0.899, 89.9]],
    ['85', 'KWD', 'per_L', [0.085, 85]],
    ['149.9', 'GBP', 'per_L', [1.499]],
  ])('offers to read "%s" in %s %s as %j', (text, currency, unit, expected) => {
    const { choices } = parsePrice(text, currency, unit);
    expect(choices.map((choice) => parsePrice(choice.text, currency, unit).value)).toEqual(
      expected,
    );
  });
});

describe('parseAmountCents', () => {
  it.each([
    ['19.99', 'USD', 1999],
    ['1,200', 'JPY', 1200],
    ['25.000', 'IDR', 2_500_000],
    ['1.250', 'KWD', 1250],
    ['1,20,000.50', 'INR', 12_000_050],
    ['Rs. 100', 'INR', 10_000],
    ['12,50 €', 'EUR', 1250],
    ['12 euros', 'EUR', 1200],
    ['R$ 12,50', 'BRL', 1250],
    ['C$5', 'CAD', 500],
    ['80p', 'GBP', 80],
    ['40.–', 'CHF', 4000],
    ['Fr. 40.—', 'CHF', 4000],
    ['12,-', 'EUR', 1200],
    ['12,- €', 'EUR', 1200],
    ['120:-', 'SEK', 12_000],
    ['12.50+3.20', 'EUR', 1570],
    ['12,50 + 3,20', 'EUR', 1570],
    ['€0.10 + €0.20 + 5.–', 'EUR', 530],
    ['১২.৫', 'BDT', 1250],
  ])('reads "%s" in %s as %d', (text, currency, value) => {
    expect(parseAmountCents(text, currency)).toEqual({ ok: true, value });
  });

  it.each([
    ['12.345', 'USD', 'Type 12345 with no separator'],
    ['1,250', 'KWD', 'two things'],
    ['10.5', 'JPY', 'whole number'],
    ['0', 'USD', 'at least $0.01'],
    ['0+0', 'USD', 'at least $0.01'],
    ['-4', 'USD', 'negative'],
    ['-$4', 'USD', 'negative'],
    ['20-5', 'USD', 'digits only'],
    ['5k', 'USD', 'no letters'],
    ['12+', 'USD', 'each side of the +'],
    ['10 €', 'CHF', 'Enter the amount in Swiss francs'],
    ['5 + £5', 'EUR', 'Enter the amount in euros'],
    ['10000000.01', 'USD', '$10,000,000.00'],
  ])('rejects "%s" in %s', (text, currency, message) => {
    expect(parseAmountCents(text, currency).message).toContain(message);
  });

  it('accepts exactly maxCents', () => {
    expect(parseAmountCents('1.15', 'USD', { maxCents: 115 })).toEqual({ ok: true, value: 115 });
  });

  it.each(['6.01', '3+3.01'])('names maxCents when "%s" exceeds it', (text) => {
    expect(parseAmountCents(text, 'USD', { maxCents: 600 }).message).toContain('$6.00');
  });

  it.each(['1,000', '1.000'])('does not read "%s" as 1.00 when 1000 exceeds maxCents', (text) => {
    expect(parseAmountCents(text, 'USD', { maxCents: 99_950 }).message).toContain('$999.50');
  });

  it('accepts zero when minCents is zero', () => {
    expect(parseAmountCents('0', 'USD', { minCents: 0 })).toEqual({ ok: true, value: 0 });
  });

  it.each([
    ['-10', -1000],
    ['−€10', -1000],
    ['€-10', -1000],
    ['10.–', 1000],
    ['-10 + 2.50', -750],
  ])('with allowNegative, reads "%s" as %d', (text, value) => {
    expect(parseAmountCents(text, 'EUR', { allowNegative: true })).toEqual({ ok: true, value });
  });
});

describe('parseExchangeRate', () => {
  it.each([
    ['1.064', 1.064],
    ['1,0635', 1.0635],
    ['0.0000094', 0.0000094],
    ['17,450.5', 17_450.5],
  ])('reads "%s" as %d', (text, value) => {
    expect(parseExchangeRate(text)).toEqual({ ok: true, value });
  });

  it.each([
    ['0', 'above 0'],
    ['1,064', 'two things'],
  ])('rejects "%s"', (text, message) => {
    expect(parseExchangeRate(text).message).toContain(message);
  });
});
