import { sumNumbers } from './decimal';

/**
 * Divides `totalCents` in proportion to the integer `weights` by the largest remainder method.
 * The result sums to `totalCents`. Ties go to the lower index, so callers order weights by userId.
 */
export function allocateCents(totalCents: number, weights: readonly number[]): number[] {
  const totalWeight = BigInt(sumNumbers(weights));
  if (totalCents < 0 || totalWeight <= 0n || weights.some((weight) => weight < 0)) {
    throw new RangeError(
      `Cannot allocate totalCents=${totalCents} over weights=[${weights.join(', ')}]`,
    );
  }

  const quotas = weights.map((weight, index) => {
    const product = BigInt(totalCents) * BigInt(weight);
    return { index, cents: Number(product / totalWeight), remainder: product % totalWeight };
  });
  const leftoverCents = totalCents - sumNumbers(quotas.map((quota) => quota.cents));
  const roundedUpQuotas = [...quotas]
    .sort((a, b) => Number(b.remainder - a.remainder) || a.index - b.index)
    .slice(0, leftoverCents);

  return quotas.map((quota) => quota.cents + (roundedUpQuotas.includes(quota) ? 1 : 0));
}
