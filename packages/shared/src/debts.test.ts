import { describe, expect, it } from 'vitest';
import { isDebtRaised } from './debts';

const buildTrip = (shareCents, paidCents, currency = 'USD') => ({
  currency,
  participants: [{ userId: 'A', shareCents, paidCents }],
});

describe('isDebtRaised', () => {
  it.each([
    ['an equal share', buildTrip(600, 0), buildTrip(600, 0), false],
    ['a lower share', buildTrip(600, 0), buildTrip(599, 0), false],
    ['a higher share', buildTrip(600, 0), buildTrip(601, 0), true],
    ['a lower credit', buildTrip(600, 1200), buildTrip(600, 1199), true],
    ['a debt in another currency', buildTrip(600, 0), buildTrip(1, 0, 'EUR'), true],
    ['a credit in another currency', buildTrip(600, 1200), buildTrip(600, 1200, 'EUR'), true],
  ])('judges an edit to %s', (_description, previous, edited, expected) => {
    expect(isDebtRaised('A', edited, previous)).toBe(expected);
  });
});
