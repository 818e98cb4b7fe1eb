import { CITY_DISTANCES, type CityDistance } from './cityDistances';

export interface FunFact {
  /** The largest distance that is at most `totalKm`; null below the first. */
  passed: CityDistance | null;
  /** The smallest distance that is greater than `totalKm`; null from the last on. */
  next: CityDistance | null;
  /** Distance left to `next`; 0 when `next` is null. */
  remainingKm: number;
}

export function findFunFact(totalKm: number): FunFact {
  const passedCount = CITY_DISTANCES.filter(({ approximateKm }) => approximateKm <= totalKm).length;
  const next = CITY_DISTANCES[passedCount] ?? null;
  return {
    passed: CITY_DISTANCES[passedCount - 1] ?? null,
    next,
    remainingKm: next ? next.approximateKm - totalKm : 0,
  };
}
