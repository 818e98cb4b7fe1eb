import { sumLegDistances } from '@pitsplit/shared';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import { ApiError } from '../../errors';
import { simplifyPolyline } from './polyline';
import { parseUpstreamResponse, requestUpstream, type Coordinates } from './upstream';

/** Valhalla's default is 35 km, which routes a point outside the map to the map's edge. */
const SEARCH_CUTOFF_METERS = 2000;
/** 154: distance limit exceeded. 170 and 442: no path. 171: no road within `search_cutoff`. */
const NO_ROUTE_ERROR_CODES = [154, 170, 171, 442];
const ROUTE_CACHE_OPTIONS = { max: 1000, ttl: 24 * 60 * 60 * 1000 };

interface RoadRoute {
  distanceKm: number;
  legDistancesKm: number[];
  polyline: string;
}

const legSchema = z.object({
  summary: z.object({ length: z.number().nonnegative() }),
  shape: z.string(),
});

function createRouteResponseSchema(legCount: number) {
  return z.object({ trip: z.object({ legs: z.array(legSchema).length(legCount) }) });
}

const errorResponseSchema = z.object({ error_code: z.number() });

async function fetchRoute(
  valhallaUrl: string | undefined,
  points: Coordinates[],
): Promise<RoadRoute> {
  const response = await requestUpstream({ name: 'Valhalla', baseUrl: valhallaUrl }, '/route', {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({
      // A location's default type is `break`, which ends a leg and allows a U-turn.
      locations: points.map(({ lat, lng }) => ({
        lat,
        lon: lng,
        search_cutoff: SEARCH_CUTOFF_METERS,
      })),
      costing: 'auto',
      units: 'kilometers',
      directions_type: 'none',
    }),
  });
  if (response.status !== 200) {
    const { error_code: errorCode } = parseUpstreamResponse(response, 400, errorResponseSchema);
    throw NO_ROUTE_ERROR_CODES.includes(errorCode)
      ? new ApiError('no_route', 'No road route connects the points')
      : new ApiError('geo_upstream_error', `Valhalla answered with error_code ${errorCode}`);
  }
  const responseSchema = createRouteResponseSchema(points.length - 1);
  const { legs } = parseUpstreamResponse(response, 200, responseSchema).trip;
  const legDistancesKm = legs.map(({ summary }) => summary.length);
  return {
    // Valhalla rounds its own total separately, so that can differ from the sum of the legs.
    distanceKm: sumLegDistances(legDistancesKm),
    legDistancesKm,
    polyline: simplifyPolyline(...legs.map(({ shape }) => shape)),
  };
}

/** Returns a look-up of the route through `points`, which caches its successes in memory. */
export function createRouteFinder(valhallaUrl: string | undefined) {
  const cache = new LRUCache<string, RoadRoute>(ROUTE_CACHE_OPTIONS);
  return async function findRoute(points: Coordinates[]): Promise<RoadRoute> {
    // The key keeps the order of the points: the reverse direction can have another distance.
    const cacheKey = points.flatMap(({ lat, lng }) => [lat, lng]).join();
    const cachedRoute = cache.get(cacheKey);
    if (cachedRoute) return cachedRoute;
    const route = await fetchRoute(valhallaUrl, points);
    cache.set(cacheKey, route);
    return route;
  };
}
