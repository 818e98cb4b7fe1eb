import polyline from '@mapbox/polyline';
import simplify from 'simplify-js';

const POLYLINE_PRECISION = 6;
/** A point encodes to at most 12 characters, so the result fits `LIMITS.polylineLength`. */
const MAX_POINT_COUNT = 150;
const INITIAL_TOLERANCE_DEGREES = 1e-5;
const TOLERANCE_GROWTH_FACTOR = 1.3;

/** Reduces `encodedShape` to at most `MAX_POINT_COUNT` points, keeping its first and last. */
export function simplifyPolyline(encodedShape: string): string {
  let points = polyline.decode(encodedShape, POLYLINE_PRECISION).map(([y, x]) => ({ x, y }));
  let tolerance = INITIAL_TOLERANCE_DEGREES;
  while (points.length > MAX_POINT_COUNT) {
    points = simplify(points, tolerance);
    tolerance *= TOLERANCE_GROWTH_FACTOR;
  }
  return polyline.encode(
    points.map(({ x, y }) => [y, x]),
    POLYLINE_PRECISION,
  );
}
