import { formatMoney } from '@pitsplit/shared';
import { BEA } from '@/test/fixtures';
import { buildContext, buildUsedRoute } from '@/test/tripFormFixtures';
import { describeRepeat } from './describeRepeat';
import { planRepeat } from './planRepeat';

function describeWith(usualTripOverrides) {
  const route = buildUsedRoute(usualTripOverrides);
  const context = buildContext({ routes: [route] });
  const plan = planRepeat({ route }, context, { tripAt: '2027-01-10T08:00:00+01:00' });
  return describeRepeat(route, plan, context, formatMoney).map((line) => line.replace(/\s/g, ' '));
}

it('shows the distance, cost, price and participants of a trip without options', () => {
  expect(describeWith({})).toEqual(['100 km · $12.00', 'At $1.50 per litre', 'With Bea']);
});

it('names each usual extra cost', () => {
  const extraCosts = [{ kind: 'parking', amountCents: 800, payerId: BEA.id }];

  expect(describeWith({ extraCosts })).toContain('Includes $8.00 parking');
});

it('names a payer other than the user', () => {
  expect(describeWith({ payerIds: [BEA.id] })).toContain('Paid by Bea');
});
