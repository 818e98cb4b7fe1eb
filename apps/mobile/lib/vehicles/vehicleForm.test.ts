import { buildVehicle } from '@/test/fixtures';
import { buildPricedVehicle, buildPriceRecord } from '@/test/tripFormFixtures';
import { createVehicleSchema, getVehicleFormDefaults } from './vehicleForm';

function parseForm(overrides) {
  const values = { ...getVehicleFormDefaults(buildVehicle(), null, 'USD'), ...overrides };
  return createVehicleSchema(values).safeParse(values);
}

test.each([
  ['US', 'MPG'],
  ['GB', 'MPG_UK'],
  ['IN', 'km/L'],
  ['DE', 'L/100km'],
])('a new vehicle in region %s starts in %s', (regionCode, expectedUnit) => {
  expect(getVehicleFormDefaults(undefined, regionCode, 'USD').efficiencyUnit).toBe(expectedUnit);
});

test('a saved price keeps its own currency', () => {
  const vehicle = buildPricedVehicle({ price: 1.659, currency: 'EUR' });
  expect(getVehicleFormDefaults(vehicle, null, 'USD')).toMatchObject({
    price: '1.659',
    currency: 'EUR',
  });
});

test('the price in the profile’s currency is shown before a newer one in another', () => {
  const foreignPrice = buildPriceRecord({ currency: 'CAD', typedAt: '2026-01-01T00:00:00Z' });
  const vehicle = buildVehicle({ prices: [buildPriceRecord({ price: 3.3 }), foreignPrice] });
  expect(getVehicleFormDefaults(vehicle, null, 'USD')).toMatchObject({
    price: '3.30',
    currency: 'USD',
  });
});

test('a blank price clears the price of the selected currency', () => {
  expect(parseForm({ price: ' ' }).data).toMatchObject({
    lastPrice: null,
    lastPriceCurrency: 'USD',
  });
});

test('the efficiency range follows the unit', () => {
  expect(parseForm({ efficiency: '150', efficiencyUnit: 'MPG' }).success).toBe(true);
  expect(parseForm({ efficiency: '150', efficiencyUnit: 'L/100km' }).success).toBe(false);
});

test('the price range follows the currency', () => {
  expect(parseForm({ price: '175', currency: 'JPY' }).success).toBe(true);
  expect(parseForm({ price: '175', currency: 'USD' }).success).toBe(false);
});
