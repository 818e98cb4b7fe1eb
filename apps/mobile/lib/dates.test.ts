import { setSystemTimeZone } from '@/test/setSystemTimeZone';
import { formatDay, parseLocalTime, parseTripAt, toLocalTime, toTripAt } from './dates';

jest.useFakeTimers({ now: Date.parse('2027-01-31T23:30:00Z') });
afterEach(() => jest.restoreAllMocks());

test.each([
  ['UTC', '2027-01-10T03:00:00Z', '2027-01-10T03:00:00+00:00'],
  ['America/Denver', '2027-01-10T03:00:00Z', '2027-01-09T20:00:00-07:00'],
  ['America/Denver', '2026-07-10T03:00:00Z', '2026-07-09T21:00:00-06:00'],
  ['America/St_Johns', '2027-01-10T03:30:00Z', '2027-01-10T00:00:00-03:30'],
  ['Asia/Kathmandu', '2027-01-10T03:00:59.999Z', '2027-01-10T08:45:59+05:45'],
  ['Pacific/Kiritimati', '2026-12-31T10:00:00Z', '2027-01-01T00:00:00+14:00'],
])('in %s, %s has the tripAt %s', (timeZone, instant, expected) => {
  setSystemTimeZone(timeZone);
  expect(toTripAt(new Date(instant))).toBe(expected);
});

test('a tripAt takes the new offset after the system time zone changes', () => {
  const date = new Date('2027-01-10T12:00:00Z');
  setSystemTimeZone('America/Chicago');
  toTripAt(date);

  setSystemTimeZone('America/Denver');
  expect(toTripAt(date)).toBe('2027-01-10T05:00:00-07:00');
});

test('an instant is displayed in the system time zone', () => {
  setSystemTimeZone('Asia/Tokyo');
  expect(toLocalTime('2027-01-10T20:15:00Z').format('D MMM H:mm')).toBe('11 Jan 5:15');
});

test('the current day follows the system time zone', () => {
  setSystemTimeZone('Asia/Tokyo');
  expect(formatDay(parseTripAt('2027-02-01T08:00:00+09:00'))).toBe('Today');
});

test.each([
  ['2027-01-10T09:41:00+01:00', '2027-01-10T16:41:00.000Z'],
  ['2027-03-14T01:30:00', '2027-03-14T08:30:00.000Z'],
  ['2027-03-14T03:30:00', '2027-03-14T09:30:00.000Z'],
])('in Denver, the clock time of %s occurs at %s', (isoText, expected) => {
  setSystemTimeZone('America/Denver');
  expect(parseLocalTime(isoText).toISOString()).toBe(expected);
});

test('a formatter that writes midnight as hour 24 gives the same tripAt', () => {
  setSystemTimeZone('Europe/Paris', { hour12: undefined, hourCycle: 'h24' });
  expect(toTripAt(new Date('2027-01-09T23:30:00Z'))).toBe('2027-01-10T00:30:00+01:00');
});
