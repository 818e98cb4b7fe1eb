import { parseTripAt } from '@/lib/dates';
import { setSystemTimeZone } from '@/test/setSystemTimeZone';
import { getInitialWeekStart, getTripAt, listPastDays, toDateKey } from './weeks';

jest.useFakeTimers();
afterEach(() => jest.restoreAllMocks());

test.each([
  ['Sunday', '2027-01-10', '2027-01-04'],
  ['Monday', '2027-01-11', '2027-01-04'],
  ['Tuesday', '2027-01-12', '2027-01-11'],
])('on a %s, the first week shown starts on the right Monday', (_weekday, today, expected) => {
  expect(toDateKey(getInitialWeekStart(parseTripAt(`${today}T09:00:00`)))).toBe(expected);
});

test('a week has no day after today', () => {
  const days = listPastDays(parseTripAt('2027-01-11'), parseTripAt('2027-01-12T00:10:00'));
  expect(days.map(toDateKey)).toEqual(['2027-01-11', '2027-01-12']);
});

test('a day before a clock change keeps its own offset', () => {
  setSystemTimeZone('Europe/Berlin');
  const nowMs = Date.parse('2027-03-29T12:00:00Z');
  expect(getTripAt('2027-03-26', '07:45', nowMs)).toBe('2027-03-26T07:45:00+01:00');
});

test("today's trip is never in the future", () => {
  setSystemTimeZone('UTC');
  const nowMs = Date.parse('2027-01-12T06:30:00Z');
  expect(getTripAt('2027-01-12', '08:00', nowMs)).toBe('2027-01-12T06:30:00+00:00');
});
