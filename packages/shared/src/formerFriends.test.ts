import { describe, expect, it } from 'vitest';
import { findFormerFriendViolation, isDebtRaised } from './formerFriends';
import { splitTrip } from './split';

/** 100 km that cost 12.00 USD. Each character of `drivers` and `riders` is a userId. */
function buildTrip(drivers: string, riders: string, overrides = {}) {
  const input = {
    status: 'active',
    tripAt: '2026-05-10T09:00:00+02:00',
    oneWayKm: 50,
    isReturn: true,
    vehicleSnapshot: { fuelType: 'gasoline', efficiency: 8, efficiencyUnit: 'L/100km' },
    price: 1.5,
    currency: 'USD',
    participants: [...drivers, ...riders].map((userId) => ({
      userId,
      isDriver: drivers.includes(userId),
      isOneWay: false,
    })),
    ...overrides,
  };
  return { ...input, ...splitTrip(input) };
}

describe('findFormerFriendViolation, for a rider B', () => {
  it.each([
    ['no change', buildTrip('A', 'BC'), null],
    ['a lower price', buildTrip('A', 'BC', { price: 1 }), null],
    ['a shorter distance', buildTrip('A', 'BC', { oneWayKm: 40 }), null],
    ['another rider', buildTrip('A', 'BCD'), null],
    ['the removal of B', buildTrip('A', 'C'), null],
    ['a deletion', buildTrip('A', 'BC', { status: 'deleted' }), null],
    ['a higher price', buildTrip('A', 'BC', { price: 1.51 }), 'balance'],
    ['the removal of another rider', buildTrip('A', 'B'), 'balance'],
    ['another currency', buildTrip('A', 'BC', { currency: 'EUR', price: 0.01 }), 'balance'],
    ['another creditor at the same share', buildTrip('C', 'AB'), 'balance'],
    [
      'a longer distance at no cost',
      buildTrip('A', 'BC', { oneWayKm: 5000, fuelCostOverrideCents: 0 }),
      'distance',
    ],
    [
      'another day of the month',
      buildTrip('A', 'BC', { tripAt: '2026-05-11T09:00:00+02:00' }),
      null,
    ],
    ['another month', buildTrip('A', 'BC', { tripAt: '2026-06-10T09:00:00+02:00' }), 'distance'],
    ['B as a driver at the same share', buildTrip('AB', 'C', { payerIds: ['A'] }), 'distance'],
  ])('classifies %s', (_description, after, expected) => {
    expect(findFormerFriendViolation('B', buildTrip('A', 'BC'), after)).toBe(expected);
  });
});

describe('findFormerFriendViolation, for a driver B', () => {
  it.each([
    ['a higher price', buildTrip('B', 'A', { price: 2 }), null],
    [
      'an electric vehicle at the same cost',
      buildTrip('B', 'A', {
        vehicleSnapshot: { fuelType: 'electric', efficiency: 8, efficiencyUnit: 'kWh/100km' },
      }),
      'distance',
    ],
    ['a lower price', buildTrip('B', 'A', { price: 1 }), 'balance'],
    ['a deletion', buildTrip('B', 'A', { status: 'deleted' }), 'balance'],
    ['the removal of B', buildTrip('A', 'C'), 'balance'],
    ['a part of the credit moved to another debtor', buildTrip('B', 'AC'), 'balance'],
    ['the credit in another currency', buildTrip('B', 'A', { currency: 'EUR' }), 'balance'],
  ])('classifies %s', (_description, after, expected) => {
    expect(findFormerFriendViolation('B', buildTrip('B', 'A'), after)).toBe(expected);
  });
});

describe('isDebtRaised', () => {
  const buildAmounts = (shareCents, paidCents, currency = 'USD') => ({
    currency,
    participants: [{ userId: 'A', shareCents, paidCents }],
  });

  it.each([
    ['an equal share', buildAmounts(600, 0), buildAmounts(600, 0), false],
    ['a lower share', buildAmounts(600, 0), buildAmounts(599, 0), false],
    ['a higher share', buildAmounts(600, 0), buildAmounts(601, 0), true],
    ['a lower credit', buildAmounts(600, 1200), buildAmounts(600, 1199), true],
    ['a debt in another currency', buildAmounts(600, 0), buildAmounts(1, 0, 'EUR'), true],
    ['a credit in another currency', buildAmounts(600, 1200), buildAmounts(600, 1200, 'EUR'), true],
  ])('judges an edit to %s', (_description, previous, edited, expected) => {
    expect(isDebtRaised('A', edited, previous)).toBe(expected);
  });
});
