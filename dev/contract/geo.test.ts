import polyline from '@mapbox/polyline';
import { beforeAll, expect, test } from 'vitest';
import { createNamelessApi, expectRefusal } from './test/fixtures';

const MAPLE_HARBOR = '45,-30';

let api;

beforeAll(async () => {
  api = await createNamelessApi();
});

test('search finds a town by part of its name', async () => {
  const [first] = await api.searchLocations({ query: { q: 'maple har' } });
  expect(first).toEqual({ label: 'Maple Harbor', lat: 45, lng: -30 });
});

test('search without a match is empty', async () => {
  expect(await api.searchLocations({ query: { q: 'zzzz' } })).toEqual([]);
});

test.each([
  [{ lat: 45, lng: -30 }, 'Maple Harbor'],
  [{ lat: 10, lng: 20.5 }, '10.0000, 20.5000'],
])('the position %j is labelled %s', async (query, label) => {
  expect(await api.reverseGeocode({ query })).toEqual({ ...query, label });
});

test('a route has a distance and a polyline of precision 6', async () => {
  const route = await api.findRoute({ query: { from: MAPLE_HARBOR, to: '45.099,-29.8217' } });
  expect(route.distanceKm).toBeGreaterThan(17);
  expect(route.distanceKm).toBeLessThan(22);
  expect(polyline.decode(route.polyline, 6)[0]).toEqual([expect.closeTo(45), expect.closeTo(-30)]);
});

test('an island has no route', async () => {
  await expectRefusal(
    api.findRoute({ query: { from: MAPLE_HARBOR, to: '44.766,-30.4076' } }),
    422,
    'no_route',
  );
});

test.each([
  ['searchLocations', { q: ' ' }],
  ['reverseGeocode', { lat: 91, lng: 0 }],
  ['findRoute', { from: MAPLE_HARBOR, to: '45' }],
])('%s with %j is invalid', async (operationId, query) => {
  await expectRefusal(api[operationId]({ query }), 400, 'validation_failed');
});
