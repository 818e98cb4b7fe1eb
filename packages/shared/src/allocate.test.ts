import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { allocateCents } from './allocate';
import { sumNumbers } from './decimal';

const totalArbitrary = fc.nat({ max: 100_000_000_000 });
const weightsArbitrary = fc
  .array(fc.nat({ max: 10_000_000_000 }), { minLength: 1, maxLength: 20 })
  .filter((weights) => sumNumbers(weights) > 0);

describe('allocateCents', () => {
  it('gives leftover cents to the lowest indexes when weights are equal', () => {
    expect(allocateCents(101, [1, 1, 1])).toEqual([34, 34, 33]);
  });

  it('gives a leftover cent to the largest remainder before a lower index', () => {
    expect(allocateCents(10, [1, 2])).toEqual([3, 7]);
  });

  it('rejects weights that sum to zero', () => {
    expect(() => allocateCents(10, [0, 0])).toThrow('weights=[0, 0]');
  });

  it('allocates exactly the total', () => {
    fc.assert(
      fc.property(totalArbitrary, weightsArbitrary, (totalCents, weights) => {
        expect(sumNumbers(allocateCents(totalCents, weights))).toBe(totalCents);
      }),
      { seed: 1 },
    );
  });

  it('keeps each part within one cent of its exact proportion', () => {
    fc.assert(
      fc.property(totalArbitrary, weightsArbitrary, (totalCents, weights) => {
        allocateCents(totalCents, weights).forEach((cents, index) => {
          const exactCents = (totalCents * weights[index]) / sumNumbers(weights);
          expect(Math.abs(cents - exactCents)).toBeLessThan(1);
        });
      }),
      { seed: 2 },
    );
  });
});
