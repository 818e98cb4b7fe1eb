import { describe, expect, it } from 'vitest';
import { suggestEfficiencyUnit } from './plausibility';
import { getRegionDefaults, listEfficiencyUnits } from './regions';

describe('getRegionDefaults', () => {
  it.each([
    ['US', 'USD', 'mi'],
    ['GB', 'GBP', 'mi'],
    ['DE', 'EUR', 'km'],
    ['LI', 'CHF', 'km'],
    ['JP', 'JPY', 'km'],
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
