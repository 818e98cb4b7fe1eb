import { describe, expect, it } from 'vitest';
import { hasAmbiguousSymbol } from './currencies';
import { formatDistance, formatMoney, formatPrice, formatRoundedMoney } from './format';

describe('formatMoney', () => {
  it.each([
    [1234550, 'USD', {}, '$12,345.50'],
    [-5, 'EUR', {}, '-€0.05'],
    [1138, 'JPY', {}, '¥1,138'],
    [1000, 'CHF', {}, 'CHF\u00a010.00'],
    [1000, 'CAD', { showCode: true }, 'CAD\u00a010.00'],
    [687, 'USD', { showSign: true }, '+$6.87'],
    [0, 'USD', { showSign: true }, '$0.00'],
  ])('writes %d %s with %j as %s', (cents, currency, options, expected) => {
    expect(formatMoney(cents, currency, options)).toBe(expected);
  });
});

describe('formatRoundedMoney', () => {
  it.each([
    [123_450, 'USD', '$1,235'],
    [-250, 'USD', '-$3'],
    [-49, 'USD', '$0'],
    [1138, 'JPY', '¥1,138'],
  ] as const)('formats %i %s as %s', (cents, currency, expected) => {
    expect(formatRoundedMoney(cents, currency)).toBe(expected);
  });
});

describe('formatPrice', () => {
  it.each([
    [1.5, 'USD', '$1.50'],
    [1.659, 'EUR', '€1.659'],
    [175, 'JPY', '¥175'],
  ])('writes %d %s as %s', (price, currency, expected) => {
    expect(formatPrice(price, currency)).toBe(expected);
  });
});

describe('formatDistance', () => {
  it('formats kilometres as miles', () => {
    expect(formatDistance(2000, 'mi')).toBe('1,242.7\u00a0mi');
  });
});

describe('hasAmbiguousSymbol', () => {
  it.each([
    [['USD', 'CAD'], true],
    [['USD', 'EUR'], false],
  ])('for USD among %j is %s', (currenciesInUse, expected) => {
    expect(hasAmbiguousSymbol('USD', currenciesInUse)).toBe(expected);
  });
});
