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
  [48, 'LAP 048'],
  [2000, 'LAP 2000'],
])('formats a trip count of %i as %s', (tripCount, expected) => {
  expect(formatTripCount(tripCount)).toBe(expected);
});
