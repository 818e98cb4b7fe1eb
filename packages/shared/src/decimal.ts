/** Returns `value` × 10^`decimals` as an integer, so that later arithmetic is exact. */
export function scaleToInteger(value: number, decimals: number): bigint {
  return BigInt(Math.round(value * 10 ** decimals));
}

export function roundToDecimals(value: number, decimals: number): number {
  return Math.round(value * 10 ** decimals) / 10 ** decimals;
}

export function hasAtMostDecimals(value: number, decimals: number): boolean {
  return roundToDecimals(value, decimals) === value;
}

/** Divides two non-negative integers and rounds half up. */
export function divideRoundingHalfUp(numerator: bigint, denominator: bigint): bigint {
  return (2n * numerator + denominator) / (2n * denominator);
}

export function sumNumbers(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}
