import { describe, expect, it } from 'vitest';
import { findEarnedBadges, isDrivingHero, isGhostRiderHour } from './badges';

const EMPTY_STATS = {
  tripCount: 0,
  driverTripCount: 0,
  multiDriverTripCount: 0,
  totalKm: 0,
  driverKm: 0,
  electricDriverKm: 0,
  longestTripKm: 0,
  largestParticipantCount: 0,
  ghostRiderTripCount: 0,
  topRouteTripCount: 0,
};

describe('findEarnedBadges', () => {
  it.each([
    ['road_warrior', 'driverKm', 999.999999, 1000],
    ['iron_butt', 'longestTripKm', 200, 200.000001],
    ['electron_jockey', 'electricDriverKm', 499.999999, 500],
    ['ghost_rider', 'ghostRiderTripCount', 0, 1],
    ['true_north', 'totalKm', 4999.999999, 5000],
    ['free_rider', 'tripCount', 9, 10],
    ['full_cabin', 'largestParticipantCount', 4, 5],
    ['co_pilot', 'multiDriverTripCount', 4, 5],
    ['regular', 'topRouteTripCount', 19, 20],
  ])('awards %s when %s goes from %d to %d', (badgeKey, field, below, threshold) => {
    expect(findEarnedBadges({ ...EMPTY_STATS, [field]: below })).toEqual([]);
    expect(findEarnedBadges({ ...EMPTY_STATS, [field]: threshold })).toEqual([badgeKey]);
  });

  it('does not award free_rider to a user with a driven trip', () => {
    expect(findEarnedBadges({ ...EMPTY_STATS, tripCount: 11, driverTripCount: 1 })).toEqual([]);
  });
});

describe('isGhostRiderHour', () => {
  it('holds for hours 3 and 4 only', () => {
    const hours = Array.from({ length: 24 }, (_, hour) => hour);
    expect(hours.filter(isGhostRiderHour)).toEqual([3, 4]);
  });
});

describe('isDrivingHero', () => {
  it.each([
    [0, 0, false],
    [0.1, 0, true],
    [50, 50, true],
    [50, 50.000001, false],
  ])('at %d km against a friend at %d km is %s', (driverKm, friendKm, expected) => {
    expect(isDrivingHero(driverKm, friendKm)).toBe(expected);
  });
});
