import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { sumNumbers } from '../decimal';
import { findNextDriverId, suggestPayments } from './nets';

const PROPERTY_OPTIONS = { seed: 13, numRuns: 500 };

const toNets = (centsByUserId) =>
  Object.entries(centsByUserId).map(([userId, netCents]) => ({ userId, netCents }));

const formatPayments = (payments) =>
  payments.map(({ fromUser, toUser, amountCents }) => `${fromUser}→${toUser} ${amountCents}`);

function applyPayment(nets, { fromUser, toUser, amountCents }) {
  return nets.map(({ userId, netCents }) => ({
    userId,
    netCents: netCents + amountCents * (Number(userId === fromUser) - Number(userId === toUser)),
  }));
}

/** The nets of up to 30 members, which sum to zero. Small amounts make ties and zeros common. */
const netsArbitrary = fc
  .array(fc.oneof(fc.integer({ min: -3, max: 3 }), fc.integer({ min: -1e9, max: 1e9 })), {
    maxLength: 29,
    size: 'max',
  })
  .map((amounts) =>
    [...amounts, 0 - sumNumbers(amounts)].map((netCents, index) => ({
      userId: `${index}`,
      netCents,
    })),
  );

describe('suggestPayments', () => {
  const nets = toNets({ A: 5000, B: -2000, C: 1000, D: -2500, E: -1500 });

  test('debtors pay creditors in userId order', () => {
    expect(formatPayments(suggestPayments(nets.toReversed()))).toEqual([
      'B→A 2000',
      'D→A 2500',
      'E→A 500',
      'E→C 1000',
    ]);
  });

  test('the others remain after D has paid A', () => {
    const paidNets = applyPayment(nets, { fromUser: 'D', toUser: 'A', amountCents: 2500 });
    expect(formatPayments(suggestPayments(paidNets))).toEqual(['B→A 2000', 'E→A 500', 'E→C 1000']);
  });

  test('the payments clear every net', () => {
    const property = fc.property(netsArbitrary, (nets) => {
      const remainingNets = suggestPayments(nets).reduce(applyPayment, nets);
      expect(remainingNets.filter(({ netCents }) => netCents !== 0)).toEqual([]);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('there are fewer payments than members', () => {
    const property = fc.property(netsArbitrary, (nets) => {
      expect(suggestPayments(nets).length).toBeLessThan(nets.length);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test.each([
    ['in full', (amountCents) => amountCents],
    ['in part', (amountCents, draw) => 1 + (draw % amountCents)],
  ])('making one payment %s changes no other', (_name, getPaidCents) => {
    const property = fc.property(netsArbitrary, fc.nat(), fc.nat(), (nets, index, draw) => {
      const payments = suggestPayments(nets);
      fc.pre(payments.length > 0);
      const chosen = payments[index % payments.length];
      const paidCents = getPaidCents(chosen.amountCents, draw);
      const expectedPayments = payments
        .map((payment) =>
          payment === chosen
            ? { ...payment, amountCents: payment.amountCents - paidCents }
            : payment,
        )
        .filter(({ amountCents }) => amountCents > 0);
      const paidNets = applyPayment(nets, { ...chosen, amountCents: paidCents });
      expect(suggestPayments(paidNets)).toEqual(expectedPayments);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('findNextDriverId', () => {
  const buildMember = (id, netCents, overrides = {}) => ({
    user: { id },
    kind: 'account',
    isFormer: false,
    netCents,
    driverTripCount: 1,
    ...overrides,
  });
  const findInCarpool = (...members) => findNextDriverId({ fuelSource: 'distance', members });

  test('is the driver with the lowest net', () => {
    expect(findInCarpool(buildMember('A', 300), buildMember('B', -100))).toBe('B');
  });

  test('is the lower userId of a tie', () => {
    expect(findInCarpool(buildMember('B', 0), buildMember('A', 0))).toBe('A');
  });

  test.each([{ driverTripCount: 0 }, { isFormer: true }, { kind: 'deleted' }])(
    'is never a member with %j',
    (overrides) => {
      expect(findInCarpool(buildMember('A', 300), buildMember('B', -300, overrides))).toBe('A');
    },
  );

  test('is no one in a receipts group', () => {
    const members = [buildMember('A', 0)];
    expect(findNextDriverId({ fuelSource: 'receipts', members })).toBeUndefined();
  });
});
