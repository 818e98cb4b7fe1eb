import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { reassignExpense, reassignTrip } from './claims';
import { getNetCents } from './debts';
import { listTripDebts } from './entryAmounts';
import { splitTrip } from './split';

const CLAIM = new Map([['G', 'B']]);

function buildTrip(participants, overrides = {}) {
  const input = {
    creatorId: 'A',
    groupId: null,
    vehicleOwnerId: null,
    oneWayKm: 50,
    isReturn: true,
    vehicleSnapshot: { efficiency: 8, efficiencyUnit: 'L/100km' },
    price: 1.5,
    currency: 'USD',
    payerIds: null,
    extraCosts: [],
    declinedUserIds: [],
    debts: null,
    participants: participants.map((participant) => ({ isDriver: false, ...participant })),
    ...overrides,
  };
  return { ...input, ...splitTrip(input) };
}

const DRIVER = { userId: 'A', isDriver: true };

const findParticipant = (trip, id) => trip.participants.find(({ userId }) => userId === id);

describe('reassignTrip', () => {
  it('returns a trip that names no claimed guest as it is', () => {
    const trip = buildTrip([DRIVER, { userId: 'B' }]);
    expect(reassignTrip(trip, CLAIM)).toBe(trip);
  });

  it('merges two rows into one with both shares and the longer distance', () => {
    const trip = buildTrip([DRIVER, { userId: 'B', riddenKm: 20 }, { userId: 'G', riddenKm: 80 }]);
    expect(findParticipant(reassignTrip(trip, CLAIM), 'B')).toMatchObject({
      shareCents: 600,
      shareCount: 2,
      riddenKm: 80,
    });
  });

  it('caps the merged shareCount at its limit', () => {
    const trip = buildTrip([
      DRIVER,
      { userId: 'B', shareCount: 4 },
      { userId: 'G', shareCount: 3 },
    ]);
    expect(findParticipant(reassignTrip(trip, CLAIM), 'B').shareCount).toBe(5);
  });

  it("passes on the guest's roles as driver, payer and vehicle owner", () => {
    const trip = buildTrip(
      [{ userId: 'A' }, { userId: 'B', isOneWay: true }, { userId: 'G', isDriver: true }],
      {
        payerIds: ['B', 'G'],
        extraCosts: [{ kind: 'toll', amountCents: 5, payerId: 'G' }],
        vehicleOwnerId: 'G',
      },
    );
    expect(reassignTrip(trip, CLAIM)).toMatchObject({
      payerIds: ['B'],
      extraCosts: [{ payerId: 'B' }],
      vehicleOwnerId: 'B',
      participants: [{ userId: 'A' }, { userId: 'B', isDriver: true, isOneWay: false }],
    });
  });

  it('keeps a driver when the only one was a claimant who declined', () => {
    const trip = buildTrip([{ userId: 'B', isDriver: true }, { userId: 'G' }], {
      groupId: 'group',
      declinedUserIds: ['B'],
    });
    expect(reassignTrip(trip, CLAIM)).toMatchObject({
      declinedUserIds: [],
      participants: [
        { userId: 'A', isDriver: false, shareCents: 600, paidCents: 1200 },
        { userId: 'B', isDriver: true, shareCents: 600, paidCents: 0 },
      ],
    });
  });

  it("moves no pair's debt but the guest's, which the claimant takes over", () => {
    const userIds = ['A', 'B', 'C', 'D', 'G'];
    const tripArbitrary = fc
      .record({
        riderIds: fc.subarray(['B', 'C', 'D']),
        driverIds: fc.subarray(userIds),
        declinerIds: fc.subarray(['B', 'C']),
        fuelCostOverrideCents: fc.nat(5000),
      })
      .map(({ riderIds, driverIds, declinerIds, fuelCostOverrideCents }) => {
        const ids = ['A', 'G', ...riderIds];
        const hasDriver = ids.some((id) => driverIds.includes(id));
        return buildTrip(
          ids.map((userId) => ({
            userId,
            isDriver: hasDriver ? driverIds.includes(userId) : true,
          })),
          { fuelCostOverrideCents, declinedUserIds: declinerIds.filter((id) => ids.includes(id)) },
        );
      });

    const property = fc.property(tripArbitrary, (trip) => {
      const before = listTripDebts(trip);
      const after = listTripDebts(reassignTrip(trip, CLAIM));
      for (const id of ['A', 'C', 'D']) {
        expect(['A', 'B', 'C', 'D', 'G'].map((otherId) => getNetCents(after, id, otherId))).toEqual(
          [
            getNetCents(before, id, 'A'),
            getNetCents(before, id, 'B') + getNetCents(before, id, 'G'),
            getNetCents(before, id, 'C'),
            getNetCents(before, id, 'D'),
            0,
          ],
        );
      }
    });
    fc.assert(property, { seed: 14, numRuns: 1000 });
  });
});

describe('reassignExpense', () => {
  const buildShare = (userId, shareCents) => ({
    userId,
    weight: 1,
    shareCents,
    convertedShareCents: null,
  });
  const expense = {
    creatorId: 'A',
    payerId: 'G',
    splitMode: 'equal',
    shares: [buildShare('B', 334), buildShare('C', 333), buildShare('G', 333)],
    declinedUserIds: [],
  };

  it('merges two equal shares into one of double weight', () => {
    expect(reassignExpense(expense, CLAIM)).toMatchObject({
      payerId: 'B',
      splitMode: 'shares',
      shares: [{ ...buildShare('B', 667), weight: 2 }, buildShare('C', 333)],
    });
  });

  it('leaves a share that the claimant declined with the creator', () => {
    expect(reassignExpense({ ...expense, declinedUserIds: ['B'] }, CLAIM)).toMatchObject({
      declinedUserIds: [],
      shares: [buildShare('A', 334), buildShare('B', 333), buildShare('C', 333)],
    });
  });
});
