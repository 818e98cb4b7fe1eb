import { describe, expect, it } from 'vitest';
import { validateTrip } from './validate';

const driver = { userId: 'A', isDriver: true };
const rider = { userId: 'B', isDriver: false };
const vehicleSnapshot = { fuelType: 'hybrid', efficiency: 8, efficiencyUnit: 'L/100km' };
const trip = {
  oneWayKm: 5000,
  isReturn: true,
  vehicleSnapshot,
  price: 1.659,
  currency: 'USD',
  participants: [driver, rider],
};

describe('validateTrip', () => {
  it('applies the distance limit to one way only', () => {
    expect(validateTrip(trip)).toBeNull();
  });

  it.each([
    ['oneWayKm must be', { oneWayKm: 5000.1 }],
    ['price must be', { price: 100 }],
    ['price must be', { price: 1.65912 }],
    ['efficiency must be', { vehicleSnapshot: { ...vehicleSnapshot, efficiency: 101 } }],
    ['does not apply', { vehicleSnapshot: { ...vehicleSnapshot, efficiencyUnit: 'mi/kWh' } }],
    ['2 to 20 items', { participants: [driver] }],
    ['repeat a userId', { participants: [driver, driver] }],
    ['isDriver=true', { participants: [{ ...driver, isDriver: false }, rider] }],
    ['isOneWay=true', { participants: [{ ...driver, isOneWay: true }, rider] }],
    ['payerIds must have', { payerIds: [] }],
    ['payer C is not', { payerIds: ['C'] }],
    ['payer C is not', { extraCosts: [{ kind: 'toll', amountCents: 1, payerId: 'C' }] }],
  ])('reports "%s" for %j', (message, overrides) => {
    expect(validateTrip({ ...trip, ...overrides })).toContain(message);
  });
});
