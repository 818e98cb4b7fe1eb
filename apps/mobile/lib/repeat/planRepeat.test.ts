import { ACE, BEA, buildLedgerEntry, buildParticipant, CAL } from '@/test/fixtures';
import {
  buildContext,
  buildGroupContext,
  buildGroupTrip,
  buildPricedVehicle,
  buildUsedRoute,
  CARPOOL,
  VEHICLE,
} from '@/test/tripFormFixtures';
import { planRepeat } from './planRepeat';

const TRIP_AT = '2027-01-10T08:00:00+01:00';

function planWith(contextOverrides, route = buildUsedRoute()) {
  return planRepeat({ route }, buildContext({ routes: [route], ...contextOverrides }), {
    tripAt: TRIP_AT,
  });
}

it('uses the given tripAt', () => {
  expect(planWith({}).trip.tripAt).toBe(TRIP_AT);
});

it('uses the vehicle’s remembered price', () => {
  const plan = planWith({ vehicles: [buildPricedVehicle({ price: 1.659 }, { id: VEHICLE.id })] });

  expect(plan.trip).toMatchObject({ price: 1.659, totalKm: 100, totalCost: 1327 });
});

it('keeps the remembered options', () => {
  const options = {
    payerIds: [BEA.id],
    extraCosts: [{ kind: 'toll', amountCents: 123_450, payerId: BEA.id }],
  };

  expect(planWith({}, buildUsedRoute(options)).trip).toMatchObject(options);
});

it.each([
  ['vehicle', { vehicles: [] }],
  ['participant', { entries: [buildLedgerEntry(CAL)] }],
  ['price', { vehicles: [buildPricedVehicle({ currency: 'CAD' }, { id: VEHICLE.id })] }],
  ['price', { vehicles: [{ ...VEHICLE, prices: [] }] }],
])('returns missing=%s', (missing, contextOverrides) => {
  expect(planWith(contextOverrides)).toEqual({ missing });
});

describe('in a group', () => {
  const planInGroup = (source, options) =>
    planRepeat(source, buildGroupContext(), { tripAt: TRIP_AT, ...options });
  const route = buildUsedRoute({ groupId: CARPOOL.id });

  it('prices a route that another member drives on their last vehicle', () => {
    const participants = [buildParticipant(ACE), buildParticipant(CAL, { isDriver: true })];
    const calRoute = buildUsedRoute({ groupId: CARPOOL.id, vehicleId: null, participants });

    expect(planInGroup({ route: calRoute }).trip).toMatchObject({
      groupId: CARPOOL.id,
      vehicleOwnerId: CAL.id,
      totalCost: 2000,
    });
  });

  it('gives the vehicle and the driver’s costs to driverId', () => {
    const extraCosts = [{ kind: 'toll', amountCents: 300, payerId: CAL.id }];

    const { trip } = planInGroup({ trip: buildGroupTrip({ extraCosts }) }, { driverId: ACE.id });

    expect(trip).toMatchObject({
      vehicleId: VEHICLE.id,
      participants: [{ isDriver: true, paidCents: 1500 }, { isDriver: false }],
    });
  });

  it('has only driverId and riderIds on the trip', () => {
    const { trip } = planInGroup({ route }, { driverId: CAL.id, riderIds: [BEA.id] });

    expect(trip.participants).toMatchObject([{ userId: BEA.id }, { userId: CAL.id }]);
  });

  it('does not repeat a conversion unseen', () => {
    const trip = buildGroupTrip({ currency: 'CHF', convertedTotalCents: 2127 });

    expect(planInGroup({ trip })).toEqual({ missing: 'conversion' });
  });

  it('does not log a route outside the group that the user has left', () => {
    expect(planWith({}, route)).toEqual({ missing: 'participant' });
  });
});
