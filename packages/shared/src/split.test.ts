import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { calculateDebts, getNetCents } from './debts';
import { sumNumbers } from './decimal';
import { splitTrip } from './split';

function buildTrip(userIds, driverIds, overrides = {}) {
  return {
    oneWayKm: 50,
    isReturn: true,
    vehicleSnapshot: { efficiency: 8, efficiencyUnit: 'L/100km' },
    price: 1.5,
    currency: 'USD',
    participants: [...userIds].map((userId) => ({ userId, isDriver: driverIds.includes(userId) })),
    ...overrides,
  };
}

function listShares(trip) {
  return splitTrip(trip).participants.map(({ shareCents }) => shareCents);
}

function describeDebts(trip) {
  return calculateDebts(splitTrip(trip).participants)
    .map(({ debtorId, creditorId, amountCents }) => `${debtorId}>${creditorId} ${amountCents}`)
    .join(', ');
}

describe.each([
  [1200, 'AB', 'A', [600, 600], 'B>A 600'],
  [3000, 'ABC', 'AB', [1000, 1000, 1000], 'C>A 500, C>B 500'],
  [100, 'ABC', 'A', [34, 33, 33], 'B>A 33, C>A 33'],
  [1000, 'ABC', 'AB', [334, 333, 333], 'C>A 166, C>B 167'],
  [
    1001,
    'ABCDE',
    'BDE',
    [201, 200, 200, 200, 200],
    'A>B 67, A>D 67, A>E 67, C>B 67, C>D 67, C>E 66',
  ],
  [1001, 'AB', 'AB', [501, 500], ''],
  [0, 'AB', 'A', [0, 0], ''],
])('%d cents among %s with drivers %s', (cents, userIds, driverIds, shares, debts) => {
  const trip = buildTrip(userIds, driverIds, { fuelCostOverrideCents: cents });

  it('has the expected shares', () => {
    expect(listShares(trip)).toEqual(shares);
  });

  it('has the expected debts', () => {
    expect(describeDebts(trip)).toBe(debts);
  });
});

describe('splitTrip', () => {
  it('doubles the distance of a return trip', () => {
    expect(splitTrip(buildTrip('AB', 'A'))).toMatchObject({ totalKm: 100, totalCost: 1200 });
  });

  it('credits the fuel to the chosen payers in place of the drivers', () => {
    const trip = buildTrip('ABC', 'AB', { fuelCostOverrideCents: 9000, payerIds: ['A'] });

    expect(describeDebts(trip)).toBe('B>A 3000, C>A 3000');
  });

  describe('with parking paid by a rider', () => {
    const trip = buildTrip('ABC', 'A', {
      extraCosts: [{ kind: 'parking', amountCents: 800, payerId: 'B' }],
    });

    it('shares the parking with the fuel', () => {
      expect(listShares(trip)).toEqual([667, 667, 666]);
    });

    it('credits the parking to that rider', () => {
      expect(describeDebts(trip)).toBe('C>A 533, C>B 133');
    });
  });

  describe('with a one-way rider', () => {
    const trip = buildTrip('ABC', 'A', { fuelCostOverrideCents: 565 });
    trip.participants.push({ userId: 'D', isDriver: false, isOneWay: true });

    it('gives that rider half the weight on a return trip', () => {
      expect(listShares(trip)).toEqual([162, 161, 161, 81]);
    });

    it('gives that rider the full weight on a one-way trip', () => {
      expect(listShares({ ...trip, isReturn: false })).toEqual([142, 141, 141, 141]);
    });
  });
});

describe('conservation of cents', () => {
  const tripArbitrary = fc
    .uniqueArray(fc.uuid(), { minLength: 2, maxLength: 20 })
    .chain((userIds) =>
      fc.record({
        oneWayKm: fc.integer({ min: 100, max: 5_000_000 }).map((metres) => metres / 1000),
        isReturn: fc.boolean(),
        price: fc.integer({ min: 10, max: 99_990 }).map((value) => value / 1000),
        driverIds: fc.subarray(userIds, { minLength: 1 }),
        oneWayIds: fc.subarray(userIds),
        payerIds: fc.option(fc.subarray(userIds, { minLength: 1 })),
        fuelCostOverrideCents: fc.option(fc.nat({ max: 1_000_000_000 })),
        extraCosts: fc.array(
          fc.record({
            amountCents: fc.integer({ min: 1, max: 1_000_000_000 }),
            payerId: fc.constantFrom(...userIds),
          }),
        ),
        userIds: fc.constant(userIds),
      }),
    )
    .map(({ userIds, driverIds, oneWayIds, ...overrides }) => ({
      ...buildTrip([], [], overrides),
      participants: userIds.map((userId) => ({
        userId,
        isDriver: driverIds.includes(userId),
        isOneWay: oneWayIds.includes(userId) && !driverIds.includes(userId),
      })),
    }));

  function assertProperty(checkTrip) {
    fc.assert(fc.property(tripArbitrary, checkTrip), { seed: 3, numRuns: 300 });
  }

  it.each(['shareCents', 'paidCents'])('sums %s to the total', (field) => {
    assertProperty((trip) => {
      const { participants, totalCost } = splitTrip(trip);
      expect(sumNumbers(participants.map((participant) => participant[field]))).toBe(totalCost);
    });
  });

  it('nets the debts of each user to payment minus share', () => {
    assertProperty((trip) => {
      const { participants } = splitTrip(trip);
      const debts = calculateDebts(participants);
      for (const { userId, paidCents, shareCents } of participants) {
        const nets = participants.map((other) => getNetCents(debts, userId, other.userId));
        expect(sumNumbers(nets)).toBe(paidCents - shareCents);
      }
    });
  });

  it('does not depend on the order of participants', () => {
    assertProperty((trip) => {
      const participants = [...trip.participants].reverse();
      expect(splitTrip({ ...trip, participants })).toEqual(splitTrip(trip));
    });
  });
});
