import { describe, expect, it } from 'vitest';
import { calculateEnergyUsed, calculateFuelCostCents } from './cost';
import { convertToKm } from './units';

describe('calculateFuelCostCents', () => {
  it.each([
    [100, 'km', 8, 'L/100km', 1.5, 'USD', 1200],
    [48.28, 'km', 30, 'MPG', 3, 'USD', 300],
    [50, 'km', 4.1, 'L/100km', 1.7, 'EUR', 349],
    [50, 'km', 5, 'L/100km', 1.39, 'EUR', 348],
    [500, 'km', 8, 'L/100km', 1.659, 'EUR', 6636],
    [240, 'mi', 24, 'MPG', 3.459, 'USD', 3459],
    [212, 'km', 16.5, 'kWh/100km', 0.32, 'USD', 1119],
    [100, 'km', 6.5, 'L/100km', 175, 'JPY', 1138],
    [100, 'km', 9, 'L/100km', 0.105, 'KWD', 945],
    [300, 'km', 17, 'kWh/100km', 0.2486, 'GBP', 1268],
    [0.1, 'km', 0.1, 'L/100km', 0.01, 'USD', 0],
    [100, 'mi', 45, 'MPG_UK', 1.459, 'GBP', 1474],
    [100, 'mi', 43.4, 'MPG_UK', 1.299, 'GBP', 1361],
    [300, 'km', 18, 'km/L', 104.5, 'INR', 174167],
    [100, 'mi', 4, 'mi/kWh', 0.28, 'GBP', 700],
  ])(
    '%d %s at %d %s and %d %s costs %d',
    (distance, distanceUnit, efficiency, efficiencyUnit, price, currency, expectedCents) => {
      const totalKm = convertToKm(distance, distanceUnit);

      expect(calculateFuelCostCents({ totalKm, efficiency, efficiencyUnit, price, currency })).toBe(
        expectedCents,
      );
    },
  );
});

describe('calculateEnergyUsed', () => {
  it('returns litres for UK MPG, which is priced per litre', () => {
    const totalKm = convertToKm(45, 'mi');

    expect(calculateEnergyUsed({ totalKm, efficiency: 45, efficiencyUnit: 'MPG_UK' })).toBeCloseTo(
      4.54609,
      5,
    );
  });
});
