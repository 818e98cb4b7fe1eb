import polyline from '@mapbox/polyline';
import simplify from 'simplify-js';

const POLYLINE_PRECISION = 6;
/** A point encodes to at most 12 characters, so the result fits `LIMITS.polylineLength`. */
const MAX_POINT_COUNT = 150;
const INITIAL_TOLERANCE_DEGREES = 1e-5;
const TOLERANCE_GROWTH_FACTOR = 1.3;

/** Joins `legShapes` into at most `MAX_POINT_COUNT` points, keeping the first and the last. */
export function simplifyPolyline(...legShapes: string[]): string {
  let points = legShapes
    // Each leg starts with the last point of the one before.
    .flatMap((shape, index) => polyline.decode(shape, POLYLINE_PRECISION).slice(index > 0 ? 1 : 0))
    .map(([y, x]) => ({ x, y }));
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
