import { describe, expect, it } from 'vitest';
import { findRiddenSpan, getRiddenKm } from './stops';

const LEG_DISTANCES_KM = [3.1, 14.689, 0.2];

describe.each([
  [false, 0, 1, 3.1],
  [false, 1, 3, 14.889],
  [true, 0, 2, 35.578],
])('with isReturn=%s, from point %i to point %i', (isReturn, fromIndex, toIndex, riddenKm) => {
  it(`getRiddenKm is ${riddenKm}`, () => {
    expect(getRiddenKm(LEG_DISTANCES_KM, isReturn, fromIndex, toIndex)).toBe(riddenKm);
  });

  it('findRiddenSpan finds the points again', () => {
    expect(findRiddenSpan(LEG_DISTANCES_KM, isReturn, riddenKm)).toEqual({ fromIndex, toIndex });
  });
});

it('findRiddenSpan is null for a distance that no legs add up to', () => {
  expect(findRiddenSpan(LEG_DISTANCES_KM, false, 10)).toBeNull();
});
