import polyline from '@mapbox/polyline';
import { LIMITS } from '@pitsplit/shared';
import { describe, expect, it } from 'vitest';
import { simplifyPolyline } from '../src/services/geo/polyline';

const windingPoints = Array.from({ length: 20_000 }, (_, index): [number, number] => [
  -30 + Math.sin(index / 900) * 4 + Math.sin(index / 17) / 20,
  115 + index / 600,
]);
const windingShape = polyline.encode(windingPoints, 6);

describe('simplifyPolyline', () => {
  it('returns a short shape unchanged', () => {
    const shape = polyline.encode(windingPoints.slice(0, 150), 6);
    expect(simplifyPolyline(shape)).toBe(shape);
  });

  it('reduces a long shape to at most 150 points, within the stored length', () => {
    const simplifiedShape = simplifyPolyline(windingShape);
    const pointCount = polyline.decode(simplifiedShape, 6).length;
    expect(pointCount).toBeGreaterThan(20);
    expect(pointCount).toBeLessThanOrEqual(150);
    expect(simplifiedShape.length).toBeLessThanOrEqual(LIMITS.polylineLength);
  });

  it('keeps the first and last points', () => {
    const original = polyline.decode(windingShape, 6);
    const simplified = polyline.decode(simplifyPolyline(windingShape), 6);
    expect([simplified[0], simplified.at(-1)]).toEqual([original[0], original.at(-1)]);
  });
});
