import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { savedRoutes } from '../src/db/schema';
import { hashContent } from '../src/services/hash';
import { useTestApp } from './support/app';
import { buildRoute, createRoute, createTrip, createVehicle } from './support/fixtures';
import { createGroup, createGroupTrip } from './support/groups';
import { createFriends, expectRefusal, expectSuccess } from './support/users';

const app = await useTestApp();

const STOP = { label: 'Schaan', lat: 47.165, lng: 9.509 };

const getOnlyRoute = async (user) => (await user.getBody('/routes')).routes[0];

/** In the shape and the key order that were stored before groups, stops and shares. */
function buildEarlierUsualTrip(driver, rider) {
  return {
    vehicleId: null,
    isReturn: true,
    currency: 'USD',
    participants: [
      { userId: driver.id, isDriver: true, isOneWay: false },
      { userId: rider.id, isDriver: false, isOneWay: false },
    ],
    payerIds: null,
    extraCosts: [],
  };
}

const updateRow = (route, changes) =>
  app.db.update(savedRoutes).set(changes).where(eq(savedRoutes.id, route.id));

test('a route keeps its stops and their distances', async () => {
  const [a] = await createFriends(app, 1);
  const path = { stops: [STOP], legDistancesKm: [3.5, 16.5], distanceKm: 20 };
  await createRoute(a, path);
  expect(await getOnlyRoute(a)).toMatchObject(path);
});

test.each([
  ['nine stops', { stops: Array(9).fill(STOP) }],
  ['a leg too few', { stops: [STOP], legDistancesKm: [20] }],
])('a route with %s is refused', async (_, path) => {
  const [a] = await createFriends(app, 1);
  expectRefusal(await a.post('/routes', buildRoute(path)), 400, 'validation_failed');
});

test('a route takes the group, ridden distances and shares of its first trip', async () => {
  const [a, b] = await createFriends(app, 2);
  const [group, route] = [await createGroup(a, [b]), await createRoute(a)];
  const participants = [
    { userId: a.id, isDriver: true, shareCount: 0 },
    { userId: b.id, isDriver: false, riddenKm: 12.5, shareCount: 2 },
  ];
  await createGroupTrip(group, a, [b], { routeId: route.id, participants });
  expect((await getOnlyRoute(a)).usualTrip).toMatchObject({ groupId: group.id, participants });
});

test('a usual trip stored without the newer options is read with their defaults', async () => {
  const [a, b] = await createFriends(app, 2);
  await updateRow(await createRoute(a), { usualTrip: buildEarlierUsualTrip(a, b) });
  expect((await getOnlyRoute(a)).usualTrip).toMatchObject({
    groupId: null,
    participants: Array(2).fill({ riddenKm: null, shareCount: 1 }),
  });
});

test('a late repeat of a create that predates the newer options still matches', async () => {
  const [a, b] = await createFriends(app, 2);
  const input = {
    id: buildRoute().id,
    name: 'Office run',
    originLabel: 'Home',
    destLabel: 'Office',
    originLat: null,
    originLng: null,
    destLat: null,
    destLng: null,
    polyline: null,
    distanceKm: 20,
    usualTrip: buildEarlierUsualTrip(a, b),
  };
  expectSuccess(await a.post('/routes', input));
  await updateRow(input, { createHash: hashContent(a.id, input) });
  expect(await a.post('/routes', input)).toMatchObject({ status: 200, body: { id: input.id } });
});

test('a trip with a receipt total and no price leaves the remembered price', async () => {
  const [a, b] = await createFriends(app, 2);
  const { id: vehicleId } = await createVehicle(a);
  await createTrip(a, [b], { vehicleId, price: 1.62, tripAt: '2025-06-14T09:00:00+00:00' });
  await createTrip(a, [b], { vehicleId, price: null, fuelCostOverrideCents: 4000 });
  expect((await a.getBody('/vehicles')).vehicles[0].lastPrice).toBe(1.62);
});
