import { formatTripCount, getTripTitle } from './describeTrip';

it.each([
  ['Home', 'Northgate Campus, Cedar Hollow', 'Home → Northgate Campus'],
  ['45.1, -30.2', 'Lake', '45.1, -30.2 → Lake'],
  ['Home', '', 'From Home'],
  ['', 'Lake', 'Lake'],
  ['', '', 'Shared lap'],
])('titles a trip from "%s" to "%s" as "%s"', (originLabel, destLabel, expected) => {
  expect(getTripTitle({ originLabel, destLabel })).toBe(expected);
});

it.each([
  [['Schaan, Liechtenstein'], 'Vaduz → Malbun via Schaan'],
  [['Schaan', 'Triesen'], 'Vaduz → Malbun via 2\u00a0stops'],
])('titles a trip through %j as "%s"', (labels, expected) => {
  const stops = labels.map((label) => ({ label, lat: null, lng: null }));
  expect(getTripTitle({ originLabel: 'Vaduz', destLabel: 'Malbun', stops })).toBe(expected);
});

it.each([
  ['Office run', 'Office run'],
  [undefined, 'Ski day'],
])(
  'titles a trip without places, with a note and the route name %s as "%s"',
  (routeName, expected) => {
    expect(getTripTitle({ originLabel: '', destLabel: '', note: 'Ski day' }, routeName)).toBe(
      expected,
    );
  },
);

it.each([
  [48, 'LAP 048'],
  [2000, 'LAP 2000'],
])('formats a trip count of %i as %s', (tripCount, expected) => {
  expect(formatTripCount(tripCount)).toBe(expected);
});
