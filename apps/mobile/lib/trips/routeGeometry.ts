import polyline from '@mapbox/polyline';
import { wrapLongitude } from '@/lib/longitude';
import type { Coordinates } from '@/lib/platform/adapters';

const POLYLINE_PRECISION = 6;

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** The points of a road route, or null if `encodedPolyline` holds no usable one. */
export function decodeRoute(encodedPolyline: string | null): Coordinates[] | null {
  const points = polyline
    .decode(encodedPolyline ?? '', POLYLINE_PRECISION)
    .map(([lat, lng]) => ({ lat, lng }));
  const isValid = points.every(({ lat, lng }) => Math.abs(lat) <= 90 && Math.abs(lng) <= 180);
  return isValid && points.length >= 2 ? points : null;
}

/** An equirectangular projection around the first point, with north at the top. */
export function projectCoordinates(coordinates: readonly Coordinates[]): Point[] {
  const [origin = { lat: 0, lng: 0 }] = coordinates;
  const longitudeScale = Math.cos((origin.lat * Math.PI) / 180);
  return coordinates.map(({ lat, lng }) => {
    // Wrapped to ±180°, so that a route across the antimeridian stays continuous.
    const longitudeOffset = wrapLongitude(lng - origin.lng);
    return { x: longitudeOffset * longitudeScale, y: origin.lat - lat };
  });
}

function getRange(values: number[]) {
  const min = Math.min(...values);
  const max = Math.max(...values);
  return { center: (min + max) / 2, span: Math.max(max - min, Number.EPSILON) };
}

/** Scales and centres `points` within `size`, keeping their aspect ratio. */
export function fitPoints(points: readonly Point[], size: Size, padding: number): Point[] {
  const horizontal = getRange(points.map(({ x }) => x));
  const vertical = getRange(points.map(({ y }) => y));
  const scale = Math.min(
    (size.width - 2 * padding) / horizontal.span,
    (size.height - 2 * padding) / vertical.span,
  );
  return points.map(({ x, y }) => ({
    x: size.width / 2 + (x - horizontal.center) * scale,
    y: size.height / 2 + (y - vertical.center) * scale,
  }));
}
