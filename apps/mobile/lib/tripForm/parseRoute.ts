import {
  acceptValue,
  formatDistance,
  isDistanceInRange,
  LIMITS,
  rejectInput,
  type ParseResult,
} from '@pitsplit/shared';
import type { RoutePath } from '@/lib/trips/routePath';
import { getPrompt, type ProblemCollector } from './problems';
import { hasCoordinates, parseManualDistanceKm } from './routeChanges';
import type { Endpoint, TripFormValues } from './values';

function parseRoadKm({ road, distanceUnit }: TripFormValues): ParseResult<number> {
  if (!road) return rejectInput('The road distance isn’t known yet.');
  if (isDistanceInRange(road.distanceKm)) return acceptValue(road.distanceKm);
  return rejectInput(
    road.distanceKm < LIMITS.minDistanceKm
      ? 'The start and the destination are the same place.'
      : `A lap can be at most ${formatDistance(LIMITS.maxDistanceKm, distanceUnit, 0)} each way.`,
  );
}

export function parseOneWayKm(
  values: TripFormValues,
  { unwrapResult, addProblem }: ProblemCollector,
) {
  if (values.isManualDistance) {
    const prompt = getPrompt(values.distanceText, 'the distance');
    return unwrapResult('distanceText', prompt, parseManualDistanceKm(values));
  }
  if (hasCoordinates(values))
    return unwrapResult('road', 'Enter the distance', parseRoadKm(values));
  return values.origin.coordinates
    ? addProblem('destination', 'Choose destination', 'Choose where the lap ends.')
    : addProblem('origin', 'Choose a start', 'Choose where the lap starts.');
}

/** The distances between the route's points. Null unless it has stops and follows the road. */
export function getLegDistancesKm({ stops, road, isManualDistance }: TripFormValues) {
  return stops.length === 0 || isManualDistance ? null : (road?.legDistancesKm ?? null);
}

/** A manual distance keeps the labels only. */
export function getRoutePath(values: TripFormValues): RoutePath {
  const { road, isManualDistance } = values;
  function toStop({ label, coordinates }: Endpoint) {
    const point = isManualDistance ? null : coordinates;
    return { label, lat: point?.lat ?? null, lng: point?.lng ?? null };
  }
  const [origin, destination] = [toStop(values.origin), toStop(values.destination)];
  return {
    originLabel: origin.label,
    originLat: origin.lat,
    originLng: origin.lng,
    stops: values.stops.map(toStop),
    destLabel: destination.label,
    destLat: destination.lat,
    destLng: destination.lng,
    polyline: isManualDistance ? null : (road?.polyline ?? null),
    legDistancesKm: getLegDistancesKm(values),
  };
}
