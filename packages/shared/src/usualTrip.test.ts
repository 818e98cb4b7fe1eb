import { expect, test } from 'vitest';
import { applyTripToUsualTrip, isSameUsualTrip, toUsualTrip } from './usualTrip';

const DRIVER = { userId: 'a', isDriver: true, isOneWay: false };
const RIDER = { userId: 'b', isDriver: false, isOneWay: false };
const USUAL_TRIP = {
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
