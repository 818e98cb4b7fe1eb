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
    ['no price beside a receipt total', { price: null, fuelCostOverrideCents: 0 }],
    ['no price in a group', { price: null, groupId: 'G' }],
    ['one participant in a group', { participants: [driver], groupId: 'G' }],
  ])('accepts %s', (_description, overrides) => {
    expect(validateTrip({ ...trip, ...overrides })).toBeNull();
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
    ['price must not be null', { price: null }],
    [
      'shareCount above 0',
      { participants: [driver, rider].map((item) => ({ ...item, shareCount: 0 })) },
    ],
    ['at most totalKm=10000', { participants: [driver, { ...rider, riddenKm: 10000.001 }] }],
    ['must be above 0', { participants: [driver, { ...rider, riddenKm: 0 }] }],
    ['riddenKm of driver A', { participants: [{ ...driver, riddenKm: 50 }, rider] }],
    ['legDistancesKm must have 2 items', { stops: [{}], legDistancesKm: [5000] }],
    ['payerIds must have', { payerIds: [] }],
    ['payer C is not', { payerIds: ['C'] }],
    ['payer C is not', { extraCosts: [{ kind: 'toll', amountCents: 1, payerId: 'C' }] }],
  ])('reports "%s" for %j', (message, overrides) => {
    expect(validateTrip({ ...trip, ...overrides })).toContain(message);
  });
});
