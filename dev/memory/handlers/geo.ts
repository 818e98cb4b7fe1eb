import polyline from '@mapbox/polyline';
import { normalizeSearchText, roundToDecimals, sumLegDistances } from '@pitsplit/shared';
import { ApiError } from '@pitsplit/shared/server';
import type { GeoLocation, GeoRoute } from '@/lib/api/generated';
import type { Context } from '../context';
import { coordinatesSchema, geoRouteQuerySchema, geoSearchQuerySchema } from '../schemas';

const POLYLINE_PRECISION = 6;
const KM_PER_DEGREE = 111.2;
const MATCH_RADIUS_KM = 1;

type Point = Omit<GeoLocation, 'label'>;

// Towns of the geo server's default map.
const CONNECTED_LOCATIONS: GeoLocation[] = [
  { label: 'Maple Harbor', lat: 45, lng: -30 },
  { label: 'Juniper Falls', lat: 45.099, lng: -29.8217 },
  { label: 'Cedar Hollow', lat: 45.189, lng: -30.1146 },
  { label: 'Amber Ridge', lat: 45.216, lng: -29.5159 },
  { label: 'Silver Lake', lat: 45.423, lng: -29.6943 },
  { label: 'Sunset Point', lat: 45.153, lng: -27.0955 },
];
const LOCATIONS = [...CONNECTED_LOCATIONS, { label: 'Gull Island', lat: 44.766, lng: -30.4076 }];

/** An equirectangular approximation, which suits points a few degrees apart. */
function calculateDistanceKm(from: Point, to: Point): number {
  const longitudeScale = Math.cos(((from.lat + to.lat) / 2) * (Math.PI / 180));
  return KM_PER_DEGREE * Math.hypot(to.lat - from.lat, (to.lng - from.lng) * longitudeScale);
}

function findNearbyLocation(locations: GeoLocation[], point: Point): GeoLocation | undefined {
  return locations.find((location) => calculateDistanceKm(location, point) <= MATCH_RADIUS_KM);
}

export function searchLocations({ query }: Context): GeoLocation[] {
  const searchText = normalizeSearchText(geoSearchQuerySchema.parse(query).q);
  return LOCATIONS.filter(({ label }) => normalizeSearchText(label).includes(searchText));
}

export function reverseGeocode({ query }: Context): GeoLocation {
  const point = coordinatesSchema.parse(query);
  const coordinateLabel = `${point.lat.toFixed(4)}, ${point.lng.toFixed(4)}`;
  return { label: findNearbyLocation(LOCATIONS, point)?.label ?? coordinateLabel, ...point };
}

/** Straight lines between some of `CONNECTED_LOCATIONS`. */
export function findRoute({ query }: Context): GeoRoute {
  const { from, via, to } = geoRouteQuerySchema.parse(query);
  const points = [from, ...via, to];
  if (!points.every((point) => findNearbyLocation(CONNECTED_LOCATIONS, point))) {
    throw new ApiError('no_route', 'No road route connects the points');
  }
  const legDistancesKm = [...via, to].map((point, index) =>
    roundToDecimals(calculateDistanceKm(points[index] ?? from, point), 3),
  );
  return {
    distanceKm: sumLegDistances(legDistancesKm),
    legDistancesKm,
    polyline: polyline.encode(
      points.map(({ lat, lng }) => [lat, lng]),
      POLYLINE_PRECISION,
    ),
  };
}
