import { calculateEstimate, describeUnevenShares } from './calculatorForm';

test.each([
  ['50', 'km', '4.1', 'L/100km', '1.70', 'USD', 349],
  ['240', 'mi', '24', 'MPG', '3.459', 'USD', 3459],
  ['100', 'mi', '45', 'MPG_UK', '1.459', 'GBP', 1474],
  ['300', 'km', '18', 'km/L', '104.5', 'INR', 174167],
  ['212', 'km', '16,5', 'kWh/100km', '0,32', 'EUR', 1119],
  ['100', 'mi', '4', 'mi/kWh', '0.28', 'GBP', 700],
  ['100', 'km', '6.5', 'L/100km', '175', 'JPY', 1138],
])(
  '%s %s at %s %s and %s %s costs %i cents',
  (distance, distanceUnit, efficiency, efficiencyUnit, price, currency, expectedCents) => {
    const values = { distance, efficiency, efficiencyUnit, price, currency };
    expect(calculateEstimate(values, distanceUnit, 1).value.totalCents).toBe(expectedCents);
  },
);

test('the first missing input is named', () => {
  const values = {
    distance: '5',
    efficiency: '',
    efficiencyUnit: 'MPG',
    price: '',
    currency: 'USD',
  };
  expect(calculateEstimate(values, 'km', 2)).toEqual({
    ok: false,
    message: 'Enter the efficiency.',
  });
});

test.each([
  [[600, 600], null],
  [[34, 33, 33], '1 person pays $0.34, so it adds up.'],
  [[667, 667, 666], '2 people pay $6.67, so it adds up.'],
])('shares %j are described as %j', (sharesCents, expected) => {
  expect(describeUnevenShares(sharesCents, 'USD')).toBe(expected);
});
