import {
  acceptValue,
  convertFromKm,
  isDistanceInRange,
  parseDistanceKm,
  roundToDecimals,
  type ParseResult,
} from '@pitsplit/shared';
import type { Endpoint, TripFormValues } from './values';

/** Three decimals would read as digit grouping, as in 1.200. */
const DISTANCE_TEXT_DECIMALS = 2;

export function hasCoordinates({
  origin,
  destination,
}: Pick<TripFormValues, 'origin' | 'destination'>): boolean {
  return origin.coordinates !== null && destination.coordinates !== null;
}

export function parseManualDistanceKm(values: TripFormValues): ParseResult<number> {
  return values.exactDistanceKm === null
    ? parseDistanceKm(values.distanceText, values.distanceUnit)
    : acceptValue(values.exactDistanceKm);
}

/** Shows `distanceKm` in the distance field, and keeps its exact value until the user types. */
export function fillDistanceText(values: TripFormValues, distanceKm: number): TripFormValues {
  const distance = convertFromKm(distanceKm, values.distanceUnit);
  const distanceText = String(roundToDecimals(distance, DISTANCE_TEXT_DECIMALS));
  return { ...values, distanceText, exactDistanceKm: distanceKm };
}

export function markDistanceTyped(values: TripFormValues): TripFormValues {
  return { ...values, exactDistanceKm: null, routeId: null };
}

export function switchToManualDistance(values: TripFormValues): TripFormValues {
  const manualValues = { ...values, isManualDistance: true };
  return values.road && isDistanceInRange(values.road.distanceKm)
    ? fillDistanceText(manualValues, values.road.distanceKm)
    : manualValues;
}

/** Drops the road of the previous pair. A pair that has coordinates is looked up again. */
export function setEndpoints(
  values: TripFormValues,
  changes: { origin?: Endpoint; destination?: Endpoint },
): TripFormValues {
  const next = { ...values, ...changes, road: null, routeId: null };
  if (
    JSON.stringify([next.origin, next.destination]) ===
    JSON.stringify([values.origin, values.destination])
  ) {
    return values;
  }
  if (hasCoordinates(next)) {
    return { ...next, isManualDistance: false, distanceText: '', exactDistanceKm: null };
  }
  const hasTypedLabel = [next.origin, next.destination].some(
    ({ label, coordinates }) => label !== '' && coordinates === null,
  );
  return { ...next, isManualDistance: values.isManualDistance || hasTypedLabel };
}

export function swapEndpoints(values: TripFormValues): TripFormValues {
  return setEndpoints(values, { origin: values.destination, destination: values.origin });
}
