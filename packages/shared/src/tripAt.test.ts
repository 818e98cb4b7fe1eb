import { describe, expect, it } from 'vitest';
import { getLocalHour, getLocalMonth, isTripAtInRange } from './tripAt';

describe('tripAt', () => {
  it('has the hour of its own offset', () => {
    expect(getLocalHour('2027-01-01T03:30:00+13:00')).toBe(3);
  });

  it('has the month of its own offset', () => {
    expect(getLocalMonth('2027-01-01T03:30:00+13:00')).toBe('2027-01');
  });

  it.each([
    ['1999-12-31T23:59:59Z', false],
    ['2000-01-01T00:00:00Z', true],
    ['2027-01-03T00:00:00Z', true],
    ['2027-01-03T00:00:01Z', false],
  ])('%s in range on 1 January 2027: %s', (tripAt, expected) => {
    expect(isTripAtInRange(tripAt, Date.parse('2027-01-01T00:00:00Z'))).toBe(expected);
  });
});
