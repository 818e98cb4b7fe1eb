import { BEA, buildLedgerEntry, CAL } from '@/test/fixtures';
import { buildContext, buildPricedVehicle, buildUsedRoute, VEHICLE } from '@/test/tripFormFixtures';
import { planRepeat } from './planRepeat';

const TRIP_AT = '2027-01-10T08:00:00+01:00';

function planWith(contextOverrides, route = buildUsedRoute()) {
  return planRepeat({ route }, buildContext({ routes: [route], ...contextOverrides }), { tripAt: TRIP_AT });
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
