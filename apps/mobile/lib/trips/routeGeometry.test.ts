import polyline from '@mapbox/polyline';
import { decodeRoute, fitPoints, projectCoordinates } from './routeGeometry';

const SIZE = { width: 200, height: 100 };

describe('decodeRoute', () => {
  it('decodes at precision 6', () => {
    const encodedPolyline = polyline.encode(
      [
        [47.139286, 9.522796],
        [47.102619, 9.608307],
      ],
      6,
    );
    expect(decodeRoute(encodedPolyline)).toEqual([
      { lat: 47.139286, lng: 9.522796 },
      { lat: 47.102619, lng: 9.608307 },
    ]);
  });

  it.each([
    null,
    '',
    polyline.encode([[1, 1]], 6),
    polyline.encode(
      [
        [0, 0],
        [95, 0],
      ],
      6,
    ),
  ])('returns null for %p', (encodedPolyline) => {
    expect(decodeRoute(encodedPolyline)).toBeNull();
  });
});

it('projects an eastward route across the antimeridian to the right', () => {
  const [, end] = projectCoordinates([
    { lat: 0, lng: 179.5 },
    { lat: 0, lng: -179.5 },
  ]);
  expect(end.x).toBeCloseTo(1);
});

describe('fitPoints', () => {
  it('fits a square of points into the centre of a wide area', () => {
    expect(
      fitPoints(
        [
          { x: 0, y: 0 },
          { x: 1, y: 1 },
        ],
        SIZE,
        10,
      ),
    ).toEqual([
      { x: 60, y: 10 },
      { x: 140, y: 90 },
    ]);
  });

  it('puts coincident points at the centre', () => {
    expect(
      fitPoints(
        [
          { x: 3, y: 3 },
          { x: 3, y: 3 },
        ],
        SIZE,
        10,
      )[0],
    ).toEqual({ x: 100, y: 50 });
  });
});
