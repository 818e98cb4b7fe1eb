import { describe, expect, it } from 'vitest';
import { isPriceJump, suggestEfficiencyUnit } from './plausibility';
import { getRegionDefaults, listEfficiencyUnits } from './regions';

describe('getRegionDefaults', () => {
  it.each([
    ['US', 'USD', 'mi'],
    ['GB', 'GBP', 'mi'],
    ['DE', 'EUR', 'km'],
    ['LI', 'CHF', 'km'],
    ['JP', 'JPY', 'km'],
    ['NP', 'NPR', 'km'],
    ['KW', 'KWD', 'km'],
    ['MA', 'MAD', 'km'],
    ['AL', 'ALL', 'km'],
    ['SN', 'XOF', 'km'],
    ['EC', 'USD', 'km'],
    ['BG', 'EUR', 'km'],
    ['LS', 'LSL', 'km'],
    ['419', 'USD', 'km'],
    [null, 'USD', 'km'],
  ])('gives %s the currency %s and the unit %s', (regionCode, currency, distanceUnit) => {
    expect(getRegionDefaults(regionCode)).toEqual({ currency, distanceUnit });
  });
});

describe('listEfficiencyUnits', () => {
  it.each([
    ['diesel', 'GB', ['MPG_UK', 'L/100km', 'MPG', 'km/L']],
    ['hybrid', 'IN', ['km/L', 'L/100km', 'MPG', 'MPG_UK']],
    ['electric', 'GB', ['mi/kWh', 'kWh/100km']],
    ['electric', 'DE', ['kWh/100km', 'mi/kWh']],
  ])('for %s in %s starts with the local unit', (fuelType, regionCode, expected) => {
    expect(listEfficiencyUnits(fuelType, regionCode)).toEqual(expected);
  });
});

describe('suggestEfficiencyUnit', () => {
  it.each([
    [4, 'kWh/100km', 'DE', 'mi/kWh'],
    [45, 'L/100km', 'GB', 'MPG_UK'],
    [6.5, 'MPG', 'US', 'L/100km'],
    [8, 'L/100km', 'US', null],
    [0.2, 'L/100km', 'DE', null],
  ])('for %d %s in %s suggests %s', (efficiency, unit, regionCode, expected) => {
    expect(suggestEfficiencyUnit(efficiency, unit, regionCode)).toBe(expected);
  });
});

describe('isPriceJump', () => {
  it.each([
    [15, 1.5, true],
    [0.15, 1.5, true],
    [0.3001, 0.1, true],
    [0.3, 0.1, false],
    [0.1, 0.3, false],
    [1.99, 1.5, false],
  ])('for %d after %d is %s', (price, lastPrice, expected) => {
    expect(isPriceJump(price, lastPrice)).toBe(expected);
  });
});
