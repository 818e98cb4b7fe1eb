import { BEA, buildLedgerEntry, CAL } from '@/test/fixtures';
import { buildContext, buildUsedRoute, VEHICLE } from '@/test/tripFormFixtures';
import { planRepeat } from './planRepeat';

const TRIP_AT = '2027-01-10T08:00:00+01:00';

function planWith(contextOverrides, route = buildUsedRoute()) {
  return planRepeat(route, buildContext({ routes: [route], ...contextOverrides }), TRIP_AT);
}

it('uses the given time and the vehicle’s last price', () => {
  const plan = planWith({ vehicles: [{ ...VEHICLE, lastPrice: 1.659 }] });

  expect(plan.trip).toMatchObject({ tripAt: TRIP_AT, price: 1.659, totalKm: 100, totalCost: 1327 });
});

it('keeps the remembered options', () => {
  const options = {
    payerIds: [BEA.id],
    extraCosts: [{ kind: 'toll', amountCents: 123_450, payerId: BEA.id }],
    fuelCostOverrideCents: 0,
  };

  expect(planWith({}, buildUsedRoute(options)).trip).toMatchObject(options);
});

it.each([
  ['vehicle', { vehicles: [] }],
  ['participant', { entries: [buildLedgerEntry(CAL)] }],
  ['price', { vehicles: [{ ...VEHICLE, lastPriceCurrency: 'CAD' }] }],
  ['price', { vehicles: [{ ...VEHICLE, lastPrice: null, lastPriceCurrency: null }] }],
])('reports a missing %s', (missing, contextOverrides) => {
  expect(planWith(contextOverrides)).toEqual({ missing });
});
