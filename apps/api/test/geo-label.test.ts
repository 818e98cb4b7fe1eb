import { LIMITS } from '@pitsplit/shared';
import { describe, expect, it } from 'vitest';
import { composeLabel } from '../src/services/geo/label';

describe('composeLabel', () => {
  it('orders the parts from most to least specific', () => {
    const address = {
      country: 'Canada',
      state: 'Ontario',
      city: 'Toronto',
      street: 'Bay Street',
      housenumber: '40',
      name: 'Arena',
    };
    expect(composeLabel(address)).toBe('Arena, 40 Bay Street, Toronto, Ontario, Canada');
  });

  it('labels an address that has no name', () => {
    expect(composeLabel({ housenumber: '40', street: 'Bay Street' })).toBe('40 Bay Street');
  });

  it('drops repeated parts', () => {
    expect(
      composeLabel({ name: 'Berlin', city: 'Berlin', state: 'Berlin', country: 'Germany' }),
    ).toBe('Berlin, Germany');
  });

  it('drops a house number that has no street', () => {
    expect(composeLabel({ housenumber: '40', city: 'Toronto' })).toBe('Toronto');
  });

  it('replaces the characters that a trip label rejects', () => {
    expect(composeLabel({ name: 'Old\nMill\u0000' })).toBe('Old Mill');
  });

  it('truncates to the label limit in code points', () => {
    expect(composeLabel({ name: '🚗'.repeat(300) })).toBe('🚗'.repeat(LIMITS.locationLabelLength));
  });
});
