import { expect, test } from 'vitest';
import {
  getGroupChange,
  getMemberNetCents,
  getPaymentContribution,
  getTripContribution,
} from './contributions';

/** 12.00 that A logged, and that B drove and paid for. */
function buildTrip(overrides = {}) {
  return {
    creatorId: 'A',
    currency: 'EUR' as const,
    totalKm: 0.3,
    participants: [
      { userId: 'B', isDriver: true, shareCents: 600, paidCents: 1200 },
      { userId: 'C', isDriver: false, shareCents: 600, paidCents: 0 },
    ],
    ...overrides,
  };
}

function getNets({ members }) {
  return Object.fromEntries(members.map((member) => [member.userId, getMemberNetCents(member)]));
}

test('a trip adds its cost, its distance and its nets', () => {
  const change = getGroupChange([], [getTripContribution(buildTrip())]);
  expect(change).toMatchObject({ totalCents: 1200, tripCount: 1, totalKm: 0.3 });
  expect(getNets(change)).toEqual({ B: 600, C: -600 });
});

test('an edit adds only the difference', () => {
  const [before, after] = [buildTrip(), buildTrip({ totalKm: 0.1 })].map(getTripContribution);
  const change = getGroupChange([before], [after]);
  expect(change).toMatchObject({ totalCents: 0, tripCount: 0, totalKm: -0.2 });
  expect(getNets(change)).toEqual({ B: 0, C: 0 });
});

test('a driver who declines has not driven', () => {
  const change = getGroupChange([], [getTripContribution(buildTrip({ declinedUserIds: ['B'] }))]);
  expect(change.members.filter(({ driverTripCount }) => driverTripCount > 0)).toEqual([]);
});

test('a payment moves two nets, and is no cost', () => {
  const payment = { fromUser: 'C', toUser: 'B', amountCents: 250 };
  const change = getGroupChange([], [getPaymentContribution(payment)]);
  expect(change.totalCents).toBe(0);
  expect(getNets(change)).toEqual({ B: -250, C: 250 });
});
