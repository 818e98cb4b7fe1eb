import { findFunFact } from './findFunFact';

describe('findFunFact', () => {
  it('has no passed distance below the first', () => {
    expect(findFunFact(0)).toMatchObject({
      passed: null,
      next: { approximateKm: 20 },
      remainingKm: 20,
    });
  });

  it('returns the neighbouring distances and the remainder', () => {
    expect(findFunFact(450.5)).toMatchObject({
      passed: { from: { name: 'São Paulo' }, to: { name: 'Rio de Janeiro' } },
      next: { from: { name: 'Tokyo' }, to: { name: 'Osaka' } },
      remainingKm: 49.5,
    });
  });

  it('counts a distance equal to totalKm as passed', () => {
    expect(findFunFact(500).passed?.approximateKm).toBe(500);
  });

  it('does not count a distance just above totalKm', () => {
    expect(findFunFact(499.999).passed?.approximateKm).toBe(435);
  });

  it('has no next distance beyond the last', () => {
    expect(findFunFact(50_000)).toMatchObject({
      passed: { approximateKm: 11_000 },
      next: null,
      remainingKm: 0,
    });
  });
});
