import { describe, expect, it } from 'vitest';
import { isLikelyDuplicate } from './duplicates';

function buildTrip({ time = '09:00', totalKm = 100, userIds = 'AB' } = {}) {
  return {
    tripAt: `2027-01-10T${time}:00+01:00`,
    totalKm,
    participants: [...userIds].map((userId) => ({ userId })),
  };
}

describe('isLikelyDuplicate', () => {
  it.each([
    [{}, true],
    [{ time: '12:00' }, true],
    [{ time: '12:01' }, false],
    [{ totalKm: 90 }, true],
    [{ totalKm: 89 }, false],
    [{ userIds: 'ABC' }, true],
    [{ userIds: 'AC' }, false],
  ])('for a trip that differs by %j is %s', (difference, expected) => {
    expect(isLikelyDuplicate(buildTrip(), buildTrip(difference))).toBe(expected);
  });
});
