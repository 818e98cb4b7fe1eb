import { describe, expect, it } from 'vitest';
import { parseAmountCents, parseDistanceKm, parseEfficiency, parsePrice } from './parseFields';

describe('parsePrice', () => {
  it.each([
    ['1,659', 'EUR', 1.659],
    ['1.659', 'EUR', 1.659],
    [' $1.5 ', 'USD', 1.5],
    ['1,50 €', 'EUR', 1.5],
    ['CHF 1.85', 'CHF', 1.85],
    ['.32', 'USD', 0.32],
    ['2.', 'USD', 2],
    ['175', 'JPY', 175],
    ['１．５', 'USD', 1.5],
    ['٢٫٣٣', 'SAR', 2.33],
  ])('reads "%s" in %s as %d', (text, currency, value) => {
    expect(parsePrice(text, currency)).toEqual({ ok: true, value });
  });

  it.each([
    ['149.9', 'GBP', 'in pounds, not pence, such as 1.499'],
    ['0', 'USD', 'from 0.01 to 99.99'],
    ['1.65999', 'USD', 'at most 4 decimal places'],
    ['', 'USD', 'Enter the price'],
    ['$', 'USD', 'Enter the price'],
  ])('rejects "%s" in %s', (text, currency, message) => {
    expect(parsePrice(text, currency).message).toContain(message);
  });
});

describe('parseDistanceKm', () => {
  it.each([
    ['48,28', 48.28],
    ['48.280', 48.28],
    ['1,200.5', 1200.5],
    ['1.200,5', 1200.5],
    ['1 200,5', 1200.5],
    ['1\u202f200', 1200],
    ['1’200.5', 1200.5],
    ['0.125', 0.125],
    ['1.2340', 1.234],
    ['50 KM', 50],
  ])('reads "%s" as %d', (text, value) => {
    expect(parseDistanceKm(text, 'km')).toEqual({ ok: true, value });
  });

  it.each([
    ['1,200', 'Type 1200 or 1.2.'],
    ['1.200', 'Type 1200 or 1.2.'],
    ['1.234', 'Type 1234 or 1.2340.'],
    ['1e3', 'no letters'],
    ['1.2.3', 'only one decimal'],
    ['-4', 'negative'],
    ['4 5', 'space'],
    ['.', 'one digit'],
    ['5000.1', '0.1 to 5,000 km'],
    ['9'.repeat(400), '0.1 to 5,000 km'],
  ])('rejects "%s"', (text, message) => {
    expect(parseDistanceKm(text, 'km').message).toContain(message);
  });

  it('converts miles to km', () => {
    expect(parseDistanceKm('30', 'mi')).toEqual({ ok: true, value: 48.28032 });
  });

  it('applies the range after converting from miles', () => {
    expect(parseDistanceKm('3107', 'mi').message).toContain('3,106 mi');
  });
});

describe('parseEfficiency', () => {
  it('accepts a figure followed by its unit', () => {
    expect(parseEfficiency('30 mpg', 'MPG')).toEqual({ ok: true, value: 30 });
  });

  it('names the range of the chosen unit', () => {
    expect(parseEfficiency('25', 'mi/kWh').message).toBe('Enter 0.5 to 20 mi/kWh.');
  });
});

describe('parseAmountCents', () => {
  it.each([
    ['19.99', 'USD', 1999],
    ['1,200', 'JPY', 1200],
    ['1,20,000.50', 'INR', 12000050],
    ['12,50 €', 'EUR', 1250],
    ['R$ 12,50', 'BRL', 1250],
  ])('reads "%s" in %s as %d', (text, currency, value) => {
    expect(parseAmountCents(text, currency)).toEqual({ ok: true, value });
  });

  it.each([
    ['12.345', 'USD', 'Type 12345 with no separator'],
    ['10.5', 'JPY', 'whole number'],
    ['0', 'USD', 'at least $0.01'],
    ['10 €', 'CHF', 'Enter the amount in Swiss francs'],
  ])('rejects "%s" in %s', (text, currency, message) => {
    expect(parseAmountCents(text, currency).message).toContain(message);
  });

  it('accepts exactly maxCents', () => {
    expect(parseAmountCents('1.15', 'USD', { maxCents: 115 })).toEqual({ ok: true, value: 115 });
  });

  it('names maxCents when the amount exceeds it', () => {
    expect(parseAmountCents('6.01', 'USD', { maxCents: 600 }).message).toContain('$6.00');
  });

  it.each(['1,000', '1.000'])('does not read "%s" as 1.00 when 1000 exceeds maxCents', (text) => {
    expect(parseAmountCents(text, 'USD', { maxCents: 99_950 }).message).toContain('$999.50');
  });

  it('accepts zero when minCents is zero', () => {
    expect(parseAmountCents('0', 'USD', { minCents: 0 })).toEqual({ ok: true, value: 0 });
  });
});
