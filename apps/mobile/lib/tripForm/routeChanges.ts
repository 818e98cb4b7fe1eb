import {
  acceptValue,
  convertFromKm,
  isDistanceInRange,
  parseDistanceKm,
  roundToDecimals,
  type ParseResult,
} from '@pitsplit/shared';
import { addRemoval, clearRemoval, type Endpoint, type TripFormValues } from './values';

/** Three decimals would read as digit grouping, as in 1.200. */
const DISTANCE_TEXT_DECIMALS = 2;

const ENDPOINT_NAMES = ['origin', 'destination'] as const;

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
  return { ...clearRemoval(values, 'distance'), exactDistanceKm: null, routeId: null };
}

export function switchToManualDistance(values: TripFormValues): TripFormValues {
  const manualValues = { ...values, isManualDistance: true };
  return values.road && isDistanceInRange(values.road.distanceKm)
    ? fillDistanceText(manualValues, values.road.distanceKm)
    : manualValues;
}

export function isSameEndpoint(a: Endpoint, b: Endpoint): boolean {
  return (
    a.label === b.label &&
    a.coordinates?.lat === b.coordinates?.lat &&
    a.coordinates?.lng === b.coordinates?.lng
  );
}

/**
 * Drops the distance of the previous pair. A pair that has coordinates is looked up again. A typed
 * distance stays when the change only names an endpoint that was empty.
 */
export function setEndpoints(
  values: TripFormValues,
  changes: { origin?: Endpoint; destination?: Endpoint },
): TripFormValues {
  const next = { ...values, ...changes, road: null, routeId: null };
  const changedNames = ENDPOINT_NAMES.filter((name) => !isSameEndpoint(values[name], next[name]));
  if (changedNames.length === 0) return values;

  const withoutDistance = { ...next, distanceText: '', exactDistanceKm: null };
  if (hasCoordinates(next)) {
    return { ...clearRemoval(withoutDistance, 'distance'), isManualDistance: false };
  }
  if (values.isManualDistance) {
    const isReplaced = changedNames.some((name) => values[name].label !== '');
    return isReplaced && values.distanceText ? addRemoval(withoutDistance, 'distance') : next;
  }
  const hasTypedLabel = [next.origin, next.destination].some(
    ({ label, coordinates }) => label !== '' && coordinates === null,
  );
  return { ...withoutDistance, isManualDistance: hasTypedLabel };
}

/** Keeps a typed distance. A road is looked up again, because one-way streets can change it. */
export function swapEndpoints(values: TripFormValues): TripFormValues {
  const { origin, destination } = values;
  if (isSameEndpoint(origin, destination)) return values;
  return { ...values, origin: destination, destination: origin, road: null, routeId: null };
}
