import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { allocateCents } from './allocate';
import { calculateDebts, getNetCents } from './debts';
import { sumNumbers } from './decimal';
import {
  listGroupTripAmounts,
  listTripAmounts,
  listTripDebts,
  reassignDebts,
} from './entryAmounts';
import { applyGroupRules, splitEditedTrip, splitTrip } from './split';

/** 100 km that cost 12.00. The first participant drives. */
function buildInput(optionsByUserId, overrides = {}) {
  return {
    oneWayKm: 100,
    isReturn: false,
    vehicleSnapshot: { efficiency: 8, efficiencyUnit: 'L/100km' },
    price: 1.5,
    currency: 'USD',
    participants: Object.entries(optionsByUserId).map(([userId, options], index) => ({
      userId,
      isDriver: index === 0,
      ...options,
    })),
    ...overrides,
  };
}

const THREE_USERS = { A: {}, B: {}, C: {} };

function listField(input, field: string) {
  return splitTrip(input).participants.map((participant) => participant[field]);
}

function buildTrip(input, fields) {
  return { ...input, ...splitTrip(input), ...fields };
}

describe('splitTrip', () => {
  it.each([
    ['part of the way', { A: {}, B: {}, C: { riddenKm: 50 } }, [480, 480, 240]],
    ['shares', { A: { shareCount: 0 }, B: {}, C: { shareCount: 2 } }, [0, 400, 800]],
    ['both', { A: {}, B: {}, C: { riddenKm: 20, shareCount: 2 } }, [500, 500, 200]],
  ])('weights the shares by %s', (_description, options, expected) => {
    expect(listField(buildInput(options), 'shareCents')).toEqual(expected);
  });

  it('treats one way only as a riddenKm of oneWayKm', () => {
    const overrides = { isReturn: true, fuelCostOverrideCents: 565 };
    const input = buildInput({ ...THREE_USERS, D: { riddenKm: 100 } }, overrides);
    expect(listField(input, 'shareCents')).toEqual([162, 161, 161, 81]);
  });

  it('costs only its extra costs without a price or a receipt total', () => {
    const extraCosts = [{ kind: 'toll', amountCents: 300, payerId: 'B' }];
    expect(splitTrip(buildInput(THREE_USERS, { price: null, extraCosts }))).toMatchObject({
      fuelCostCents: 0,
      totalCost: 300,
    });
  });

  describe('with a conversion', () => {
    const input = buildInput(THREE_USERS, {
      currency: 'CHF',
      extraCosts: [{ kind: 'parking', amountCents: 800, payerId: 'B' }],
      convertedTotalCents: 2127,
    });

    it('allocates the converted total over the weights for the shares', () => {
      expect(listField(input, 'convertedShareCents')).toEqual([709, 709, 709]);
    });

    it('allocates the converted total over the payments', () => {
      expect(listField(input, 'convertedPaidCents')).toEqual([1276, 851, 0]);
    });
  });
});

describe('splitEditedTrip', () => {
  const input = buildInput(THREE_USERS, { fuelCostOverrideCents: 100 });
  const debts = [{ debtorId: 'B', creditorId: 'A', amountCents: 34 }];
  const shares = [33, 34, 33];
  const participants = splitTrip(input).participants.map((participant, index) => ({
    ...participant,
    shareCents: shares[index],
  }));
  const previous = buildTrip(input, { participants, debts });

  it('keeps the stored amounts and debts while no input of the split changes', () => {
    const reorderedInput = { ...input, participants: [...input.participants].reverse() };
    expect(splitEditedTrip(reorderedInput, previous)).toMatchObject({ participants, debts });
  });

  it('splits again when an input changes', () => {
    const editedInput = { ...input, fuelCostOverrideCents: 103 };
    expect(splitEditedTrip(editedInput, previous)).toEqual({
      ...splitTrip(editedInput),
      debts: null,
    });
  });
});

describe('applyGroupRules', () => {
  const input = buildInput(THREE_USERS, { fuelCostOverrideCents: 900, convertedTotalCents: 800 });

  it.each([
    ['outside a group', null, { price: 1.5, convertedTotalCents: null }],
    [
      'in its own currency',
      { currency: 'USD', fuelSource: 'distance' },
      { convertedTotalCents: null },
    ],
    [
      'in another currency',
      { currency: 'EUR', fuelSource: 'distance' },
      { convertedTotalCents: 800 },
    ],
    [
      'where receipts count the fuel',
      { currency: 'EUR', fuelSource: 'receipts' },
      { price: null, fuelCostOverrideCents: null, convertedTotalCents: null },
    ],
  ])('keeps only the inputs that count %s', (_description, group, expected) => {
    expect(applyGroupRules(input, group)).toMatchObject(expected);
  });
});

describe('a decline by C of 1200 that A drove', () => {
  it.each([
    ['A', 400],
    ['B', 800],
  ])('leaves one debt of B to A when %s logged it', (creatorId, amountCents) => {
    const trip = buildTrip(buildInput(THREE_USERS), { creatorId, declinedUserIds: ['C'] });
    expect(listTripDebts(trip)).toEqual([{ debtorId: 'B', creditorId: 'A', amountCents }]);
  });

  it('passes the share to a creator who is not on the trip', () => {
    const trip = buildTrip(buildInput(THREE_USERS), { creatorId: 'D', declinedUserIds: ['C'] });
    expect(listTripAmounts(trip).map(({ shareCents }) => shareCents)).toEqual([400, 400, 0, 400]);
  });
});

it('reassignDebts nets the debts of one pair in both directions', () => {
  const debts = [
    { debtorId: 'A', creditorId: 'B', amountCents: 100 },
    { debtorId: 'B', creditorId: 'C', amountCents: 300 },
  ];
  expect(reassignDebts(debts, (userId) => (userId === 'C' ? 'A' : userId))).toEqual([
    { debtorId: 'B', creditorId: 'A', amountCents: 200 },
  ]);
});

describe('with random weights, currencies, conversions and declines', () => {
  const optionsArbitrary = fc.record({
    isDriver: fc.boolean(),
    isOneWay: fc.boolean(),
    riddenFraction: fc.option(fc.integer({ min: 1, max: 1000 })),
    shareCount: fc.integer({ min: 0, max: 5 }),
    isDeclined: fc.boolean(),
    extraCostCents: fc.nat({ max: 100_000 }),
  });

  const tripArbitrary = fc
    .record({
      rows: fc.array(optionsArbitrary, { minLength: 2, maxLength: 20 }),
      metres: fc.integer({ min: 100, max: 5_000_000 }),
      isReturn: fc.boolean(),
      currency: fc.constantFrom('USD', 'JPY', 'KWD', 'BHD'),
      price: fc.integer({ min: 100, max: 99_999 }).map((value) => value / 10_000),
      convertedTotalCents: fc.option(fc.nat({ max: 1_000_000_000 })),
      creatorIndex: fc.nat(),
    })
    .map(({ rows, metres, creatorIndex, ...overrides }) => {
      const userIds = rows.map((_, index) => String.fromCharCode(65 + index));
      const creatorId = userIds[creatorIndex % userIds.length];
      const participants = rows.map(({ isOneWay, riddenFraction, shareCount, ...row }, index) => {
        const isDriver = row.isDriver || index === 0;
        return {
          userId: userIds[index],
          isDriver,
          isOneWay: isOneWay && !isDriver,
          riddenKm: riddenFraction && !isDriver ? (metres * riddenFraction) / 1e6 : null,
          shareCount: index === 1 ? Math.max(shareCount, 1) : shareCount,
        };
      });
      const extraCosts = rows.map(({ extraCostCents }, index) => ({
        amountCents: extraCostCents,
        payerId: userIds[index],
      }));
      const declinedUserIds = userIds.filter(
        (id, index) => rows[index].isDeclined && id !== creatorId,
      );
      const input = buildInput(
        {},
        { ...overrides, oneWayKm: metres / 1000, participants, extraCosts },
      );
      return buildTrip(input, { creatorId, declinedUserIds });
    });

  function assertProperty(checkTrip) {
    fc.assert(fc.property(tripArbitrary, checkTrip), { seed: 15, numRuns: 300 });
  }

  function sumDebts(trip, debts, userId: string) {
    return sumNumbers(trip.participants.map((other) => getNetCents(debts, userId, other.userId)));
  }

  it.each(['shareCents', 'paidCents'])('sums %s to the total', (field) => {
    assertProperty((trip) => {
      expect(sumNumbers(listTripAmounts(trip).map((row) => row[field]))).toBe(trip.totalCost);
    });
  });

  it.each(['shareCents', 'paidCents'])("sums %s to the total in the group's currency", (field) => {
    assertProperty((trip) => {
      fc.pre(trip.totalCost > 0);
      expect(sumNumbers(listGroupTripAmounts(trip).map((row) => row[field]))).toBe(
        trip.convertedTotalCents ?? trip.totalCost,
      );
    });
  });

  it('nets the debts of each user to payment minus share', () => {
    assertProperty((trip) => {
      const debts = listTripDebts(trip);
      for (const { userId, paidCents, shareCents } of listTripAmounts(trip)) {
        expect(sumDebts(trip, debts, userId)).toBe(paidCents - shareCents);
      }
    });
  });

  it("moves no third party's total by a decline", () => {
    assertProperty((trip) => {
      const [debtsBefore, debtsAfter] = [calculateDebts(trip.participants), listTripDebts(trip)];
      for (const { userId } of trip.participants) {
        if (userId === trip.creatorId || trip.declinedUserIds.includes(userId)) continue;
        expect(sumDebts(trip, debtsAfter, userId)).toBe(sumDebts(trip, debtsBefore, userId));
      }
    });
  });

  it('leaves a decliner in no debt', () => {
    assertProperty((trip) => {
      const userIds = listTripDebts(trip).flatMap((debt) => [debt.debtorId, debt.creditorId]);
      expect(userIds.filter((id) => trip.declinedUserIds.includes(id))).toEqual([]);
    });
  });

  it('gives a trip without riddenKm or shareCount the shares of weights 2, and 1 for one way', () => {
    assertProperty((trip) => {
      const participants = trip.participants.map(({ userId, isDriver, isOneWay }) => ({
        userId,
        isDriver,
        isOneWay,
      }));
      const weights = participants.map(({ isOneWay }) => (isOneWay ? 1 : 2));
      expect(listField({ ...trip, participants }, 'shareCents')).toEqual(
        allocateCents(trip.totalCost, weights),
      );
    });
  });
});
