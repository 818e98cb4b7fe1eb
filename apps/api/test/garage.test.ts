import { describe, expect, test } from 'vitest';
import { useTestApp } from './support/app';
import {
  buildParticipants,
  buildRoute,
  buildVehicle,
  createRoute,
  createTrip,
  createVehicle,
  editTrip,
} from './support/fixtures';
import {
  createFriends,
  createIdempotencyHeader,
  createUser,
  expectRefusal,
  expectSuccess,
} from './support/users';

const app = await useTestApp();

const getOnlyVehicle = async (user) => (await user.getBody('/vehicles')).vehicles[0];

describe.each([
  { path: '/vehicles', field: 'vehicles', nameField: 'nickname', buildInput: buildVehicle },
  { path: '/routes', field: 'routes', nameField: 'name', buildInput: buildRoute },
])('writes to $path', ({ path, field, nameField, buildInput }) => {
  async function createRow() {
    const user = await createUser(app);
    const input = buildInput();
    expectSuccess(await user.post(path, input));
    const rename = (name, headers?) =>
      user.patch(`${path}/${input.id}`, { ...input, [nameField]: name }, headers);
    return { user, input, rename };
  }

  test('a repeated create does not revive a deleted row', async () => {
    const { user, input } = await createRow();
    expectSuccess(await user.delete(`${path}/${input.id}`));
    expectSuccess(await user.post(path, input));
    expect(await user.getBody(path)).toEqual({ [field]: [] });
  });

  test('a repeated id with other content is a conflict', async () => {
    const { user, input } = await createRow();
    expectRefusal(await user.post(path, { ...input, [nameField]: 'Other' }), 409, 'id_conflict');
  });

  test('a retried update does not overwrite a newer one', async () => {
    const { rename } = await createRow();
    const headers = createIdempotencyHeader();
    await rename('First', headers);
    await rename('Second');
    expect(expectSuccess(await rename('First', headers))[nameField]).toBe('Second');
  });

  test('a deleted row cannot be updated', async () => {
    const { user, input, rename } = await createRow();
    await user.delete(`${path}/${input.id}`);
    expectRefusal(await rename('Other'), 404, 'not_found');
  });
});

describe('vehicles', () => {
  test("a price without a currency is in the profile's currency", async () => {
    const user = await createUser(app);
    await user.patch('/me', { currency: 'JPY' });
    expect(await createVehicle(user, { lastPrice: 175 })).toMatchObject({
      lastPrice: 175,
      lastPriceCurrency: 'JPY',
      priceUnit: 'per_L',
      lastUsedAt: null,
    });
  });

  test.each([
    { fuelType: 'electric' },
    { efficiency: 101 },
    { lastPrice: 100 },
    { lastPrice: 1.23456 },
  ])('%o is refused', async (overrides) => {
    const user = await createUser(app);
    expectRefusal(await user.post('/vehicles', buildVehicle(overrides)), 400, 'validation_failed');
  });

  test('the latest trip sets the last price, whichever is logged first', async () => {
    const [a, b] = await createFriends(app, 2);
    const vehicleId = (await createVehicle(a)).id;
    await createTrip(a, [b], {
      vehicleId,
      price: 1.62,
      currency: 'EUR',
      tripAt: '2025-06-20T10:00:00+02:00',
    });
    await createTrip(a, [b], { vehicleId, price: 1.4 });
    expect(await getOnlyVehicle(a)).toMatchObject({
      lastPrice: 1.62,
      lastPriceCurrency: 'EUR',
      lastUsedAt: '2025-06-20T08:00:00.000Z',
    });
  });

  test('a price per litre is not stored on a vehicle that is priced per gallon', async () => {
    const [a, b] = await createFriends(app, 2);
    const vehicleId = (await createVehicle(a, { efficiencyUnit: 'MPG', lastPrice: 3 })).id;
    await createTrip(a, [b], { vehicleId });
    expect((await getOnlyVehicle(a)).lastPrice).toBe(3);
  });

  test("a trip ignores someone else's vehicle and route", async () => {
    const [a, b] = await createFriends(app, 2);
    const [vehicle, route] = [await createVehicle(b), await createRoute(b)];
    const { id } = await createTrip(a, [b], { vehicleId: vehicle.id, routeId: route.id });
    expect(await a.getBody(`/trips/${id}`)).toMatchObject({ vehicleId: null, routeId: null });
    expect(await getOnlyVehicle(b)).toEqual(vehicle);
    expect(await b.getBody('/routes')).toEqual({ routes: [route] });
  });
});

describe('saved routes', () => {
  const getOnlyRoute = async (user) => (await user.getBody('/routes')).routes[0];

  function buildUsualTrip(driver, rider, overrides = {}) {
    return {
      groupId: null,
      vehicleId: null,
      isReturn: true,
      currency: 'USD',
      participants: [
        { userId: driver.id, isDriver: true, isOneWay: false, riddenKm: null, shareCount: 1 },
        { userId: rider.id, isDriver: false, isOneWay: false, riddenKm: null, shareCount: 1 },
      ],
      payerIds: null,
      extraCosts: [],
      ...overrides,
    };
  }

  const setUsualTrip = (user, route, usualTrip, headers?) =>
    user.sendRequest('PUT', `/routes/${route.id}/usual-trip`, usualTrip, headers);

  test('a route saved without a usual trip takes that of its first trip', async () => {
    const [a, b] = await createFriends(app, 2);
    const [vehicleId, routeId] = [(await createVehicle(a)).id, (await createRoute(a)).id];
    const extraCosts = [{ kind: 'toll', amountCents: 250, payerId: b.id }];
    await createTrip(a, [b], { vehicleId, routeId, extraCosts });
    const { usualTrip } = await getOnlyRoute(a);
    expect(usualTrip).toEqual(buildUsualTrip(a, b, { vehicleId, extraCosts }));
  });

  test('lastTrip is the usual trip without a receipt total', async () => {
    const [a, b] = await createFriends(app, 2);
    await createTrip(a, [b], { routeId: (await createRoute(a)).id, fuelCostOverrideCents: 4001 });
    const { lastTrip } = await getOnlyRoute(a);
    expect(lastTrip).toEqual(buildUsualTrip(a, b, { fuelCostOverrideCents: null }));
  });

  test('a later trip does not change the usual trip', async () => {
    const [a, b, c] = await createFriends(app, 3);
    const usualTrip = buildUsualTrip(a, b);
    await createTrip(a, [c], { routeId: (await createRoute(a, { usualTrip })).id });
    expect(await getOnlyRoute(a)).toMatchObject({ usualTrip });
  });

  test('an edit of the first trip does not change the usual trip', async () => {
    const [a, b, c] = await createFriends(app, 3);
    const trip = await createTrip(a, [b], { routeId: (await createRoute(a)).id });
    expectSuccess(await editTrip(a, trip, { participants: buildParticipants([c], [a]) }));
    expect(await getOnlyRoute(a)).toMatchObject({ usualTrip: buildUsualTrip(a, b) });
  });

  test('PUT usual-trip replaces the usual trip', async () => {
    const [a, b, c] = await createFriends(app, 3);
    const route = await createRoute(a, { usualTrip: buildUsualTrip(a, b) });
    expectSuccess(await setUsualTrip(a, route, buildUsualTrip(a, c)));
    expect(await getOnlyRoute(a)).toMatchObject({ usualTrip: buildUsualTrip(a, c) });
  });

  test('a replayed PUT usual-trip does not overwrite a newer one', async () => {
    const [a, b, c] = await createFriends(app, 3);
    const [route, headers] = [await createRoute(a), createIdempotencyHeader()];
    await setUsualTrip(a, route, buildUsualTrip(a, b), headers);
    await setUsualTrip(a, route, buildUsualTrip(a, c));
    const reply = expectSuccess(await setUsualTrip(a, route, buildUsualTrip(a, b), headers));
    expect(reply.usualTrip).toEqual(buildUsualTrip(a, c));
  });

  test("PUT usual-trip is refused for someone else's route", async () => {
    const [a, b] = await createFriends(app, 2);
    const response = await setUsualTrip(b, await createRoute(a), buildUsualTrip(a, b));
    expectRefusal(response, 404, 'not_found');
  });

  test('a usual trip whose payer is not a participant is refused', async () => {
    const [a, b, c] = await createFriends(app, 3);
    const usualTrip = buildUsualTrip(a, b, { payerIds: [c.id] });
    expectRefusal(await setUsualTrip(a, await createRoute(a), usualTrip), 400, 'validation_failed');
  });

  test('the most recently used route is listed first', async () => {
    const [a, b] = await createFriends(app, 2);
    const [used, unused] = [await createRoute(a), await createRoute(a)];
    await createTrip(a, [b], { routeId: used.id });
    expect((await a.getBody('/routes')).routes).toMatchObject([
      { id: used.id, lastUsedAt: '2025-06-15T07:41:00.000Z' },
      { id: unused.id, lastUsedAt: null },
    ]);
  });
});
