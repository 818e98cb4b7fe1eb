import { expect, test } from 'vitest';
import {
  applyTripToUsualTrip,
  isSameUsualTrip,
  replaceUsualTripUser,
  toUsualTrip,
} from './usualTrip';

const DRIVER = { userId: 'a', isDriver: true, isOneWay: false, riddenKm: null, shareCount: 1 };
const RIDER = { userId: 'b', isDriver: false, isOneWay: false, riddenKm: null, shareCount: 1 };
const USUAL_TRIP = {
  groupId: null,
  vehicleId: 'car',
  isReturn: true,
  currency: 'USD',
  participants: [DRIVER, RIDER],
  payerIds: ['a', 'b'],
  extraCosts: [{ kind: 'parking', amountCents: 1500, payerId: 'a' }],
};
const TRIP = { ...USUAL_TRIP, routeId: 'route', status: 'active', fuelCostOverrideCents: 4001 };

test('a usual trip has no receipt total', () => {
  expect(toUsualTrip(TRIP)).toEqual(USUAL_TRIP);
});

test('the order of participants and payers is not a difference', () => {
  const reordered = { ...TRIP, participants: [RIDER, DRIVER], payerIds: ['b', 'a'] };
  expect(isSameUsualTrip(reordered, USUAL_TRIP)).toBe(true);
});

test('another driver is a difference', () => {
  const participants = [DRIVER, { ...RIDER, isDriver: true }];
  expect(isSameUsualTrip({ ...TRIP, participants }, USUAL_TRIP)).toBe(false);
});

test('a route without a usual trip takes that of its first trip', () => {
  expect(applyTripToUsualTrip({ id: 'route', usualTrip: null }, TRIP)).toEqual(USUAL_TRIP);
});

test('a later trip does not change the usual trip', () => {
  const route = { id: 'route', usualTrip: USUAL_TRIP };
  expect(applyTripToUsualTrip(route, { ...TRIP, isReturn: false })).toBe(USUAL_TRIP);
});

test('a trip on another route is ignored', () => {
  expect(applyTripToUsualTrip({ id: 'other', usualTrip: null }, TRIP)).toBeNull();
});

test('a usual trip stored without the newer options gets their defaults', () => {
  const { groupId, ...stored } = USUAL_TRIP;
  const participants = [
    { userId: 'a', isDriver: true, isOneWay: false },
    { userId: 'b', isDriver: false, isOneWay: false },
  ];
  expect(toUsualTrip({ ...stored, participants })).toEqual(USUAL_TRIP);
});

test.each([
  { groupId: 'group' },
  { participants: [DRIVER, { ...RIDER, riddenKm: 12 }] },
  { participants: [DRIVER, { ...RIDER, shareCount: 2 }] },
])('%j is a difference', (changes) => {
  expect(isSameUsualTrip({ ...TRIP, ...changes }, USUAL_TRIP)).toBe(false);
});

test('a replaced user passes on their role and their payments', () => {
  expect(replaceUsualTripUser(USUAL_TRIP, 'a', 'c')).toMatchObject({
    participants: [RIDER, { ...DRIVER, userId: 'c' }],
    payerIds: ['b', 'c'],
    extraCosts: [{ payerId: 'c' }],
  });
});

test('a rider who replaces the driver is listed once, as the driver', () => {
  expect(replaceUsualTripUser(USUAL_TRIP, 'a', 'b')).toMatchObject({
    participants: [{ ...DRIVER, userId: 'b' }],
    payerIds: ['b'],
  });
});
