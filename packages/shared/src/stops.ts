import { roundToDecimals, sumNumbers } from './decimal';
import { DISTANCE_DECIMALS } from './limits';
import { normalizeSearchText } from './text';
import { getTotalKm } from './units';

// A route's points are indexed from 0, the origin, through its stops to `legDistancesKm.length`,
// the destination.

export interface Stop {
  label: string;
  lat: number | null;
  lng: number | null;
}

export interface RiddenSpan {
  fromIndex: number;
  toIndex: number;
}

/** The text of a trip that History searches: its places and its note, normalised. */
export function getTripSearchText(trip: {
  originLabel: string;
  stops: readonly Stop[];
  destLabel: string;
  note: string | null;
}): string {
  const labels = [trip.originLabel, ...trip.stops.map(({ label }) => label), trip.destLabel];
  return normalizeSearchText((trip.note === null ? labels : [...labels, trip.note]).join('\n'));
}

export function sumLegDistances(legDistancesKm: readonly number[]): number {
  return roundToDecimals(sumNumbers(legDistancesKm), DISTANCE_DECIMALS);
}

/** The distance between two points. On a return trip the rider covers it both ways. */
export function getRiddenKm(
  legDistancesKm: readonly number[],
  isReturn: boolean,
  fromIndex: number,
  toIndex: number,
): number {
  return getTotalKm(sumLegDistances(legDistancesKm.slice(fromIndex, toIndex)), isReturn);
}

/** The inverse of `getRiddenKm`: the first span with that distance, or null for a typed distance. */
export function findRiddenSpan(
  legDistancesKm: readonly number[],
  isReturn: boolean,
  riddenKm: number,
): RiddenSpan | null {
  for (let fromIndex = 0; fromIndex < legDistancesKm.length; fromIndex++) {
    for (let toIndex = fromIndex + 1; toIndex <= legDistancesKm.length; toIndex++) {
      if (getRiddenKm(legDistancesKm, isReturn, fromIndex, toIndex) === riddenKm) {
        return { fromIndex, toIndex };
      }
    }
  }
  return null;
}
