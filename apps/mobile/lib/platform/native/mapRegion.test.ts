import { getBoundingRegion } from './mapRegion';

test('centres the region on the route and pads it', () => {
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
