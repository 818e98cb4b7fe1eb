import {
  acceptValue,
  convertFromKm,
  formatPlainNumber,
  isDistanceInRange,
  parseDistanceKm,
  type DistanceUnit,
  type ParseResult,
} from '@pitsplit/shared';
import { mapSpans } from './partialRides';
import { addRemoval, clearRemoval, type Endpoint, type TripFormValues } from './values';

/** Three decimals would read as digit grouping, as in 1.200. */
const DISTANCE_TEXT_DECIMALS = 2;

type RoutePoints = Pick<TripFormValues, 'origin' | 'stops' | 'destination'>;

/** The origin, the stops and the destination, in order. */
export function listRoutePoints({ origin, stops, destination }: RoutePoints): Endpoint[] {
  return [origin, ...stops, destination];
}

export function hasCoordinates(points: RoutePoints): boolean {
  return listRoutePoints(points).every(({ coordinates }) => coordinates !== null);
}

export function formatDistanceText(distanceKm: number, unit: DistanceUnit): string {
  return formatPlainNumber(convertFromKm(distanceKm, unit), DISTANCE_TEXT_DECIMALS);
}

export function parseManualDistanceKm(values: TripFormValues): ParseResult<number> {
  return values.exactDistanceKm === null
    ? parseDistanceKm(values.distanceText, values.distanceUnit)
    : acceptValue(values.exactDistanceKm);
}

/** Shows `distanceKm` in the distance field, and keeps its exact value until the user types. */
export function fillDistanceText(values: TripFormValues, distanceKm: number): TripFormValues {
  const distanceText = formatDistanceText(distanceKm, values.distanceUnit);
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
 * Drops the distance of the previous points. Points that have coordinates are looked up again. A
 * typed distance is kept while the user only names a point that had no name.
 */
export function setRoutePoints(
  values: TripFormValues,
  changes: Partial<RoutePoints>,
): TripFormValues {
  const next = { ...values, ...changes, road: null, routeId: null };
  const [points, nextPoints] = [listRoutePoints(values), listRoutePoints(next)];
  const isResized = points.length !== nextPoints.length;
  const changedPoints = points.filter(
    (point, index) => !isSameEndpoint(point, nextPoints[index] ?? point),
  );
  if (!isResized && changedPoints.length === 0) return values;

  const withoutDistance = { ...next, distanceText: '', exactDistanceKm: null };
  if (hasCoordinates(next)) {
    return { ...clearRemoval(withoutDistance, 'distance'), isManualDistance: false };
  }
  if (values.isManualDistance) {
    const isReplaced = !isResized && changedPoints.some(({ label }) => label !== '');
    return isReplaced && values.distanceText ? addRemoval(withoutDistance, 'distance') : next;
  }
  const hasTypedLabel = nextPoints.some(
    ({ label, coordinates }) => label !== '' && coordinates === null,
  );
  return { ...withoutDistance, isManualDistance: hasTypedLabel };
}

/** Keeps a typed distance. A road is looked up again, because one-way streets can change it. */
export function swapEndpoints(values: TripFormValues): TripFormValues {
  const { origin, stops, destination } = values;
  if (isSameEndpoint(origin, destination) && stops.length < 2) return values;
  return {
    ...mapSpans(values, (pointIndex) => stops.length + 1 - pointIndex),
    origin: destination,
    stops: [...stops].reverse(),
    destination: origin,
    road: null,
    routeId: null,
  };
}
