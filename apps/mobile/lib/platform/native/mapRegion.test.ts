import { getBoundingRegion } from './mapRegion';

test('returns the padded bounding box of a route', () => {
  const region = getBoundingRegion([
    { lat: 47, lng: 9 },
    { lat: 48, lng: 11 },
  ]);
  expect(region).toEqual({
    latitude: 47.5,
    longitude: 10,
    latitudeDelta: 1.4,
    longitudeDelta: 2.8,
  });
});

test('gives a single point the minimum span', () => {
  expect(getBoundingRegion([{ lat: 47, lng: 9 }])).toMatchObject({
    latitudeDelta: 0.01,
    longitudeDelta: 0.01,
  });
});

test.each([
  [179.5, -178.5],
  [-178.5, 179.5],
])('a route from %d° to %d° spans the antimeridian', (startLongitude, endLongitude) => {
  const region = getBoundingRegion([
    { lat: -16.8, lng: startLongitude },
    { lat: -16.7, lng: endLongitude },
  ]);
  expect(region).toMatchObject({ longitude: -179.5, longitudeDelta: 2.8 });
});
