import { describe, expect, test } from 'vitest';
import { useTestApp } from './support/app';
import {
  buildRoute,
  buildVehicle,
  createRoute,
  createTrip,
  createVehicle,
} from './support/fixtures';
import {
  createFriends,
  createIdempotencyHeader,
  createUser,
  expectRefusal,
  expectSuccess,
} from './support/users';

const app = await useTestApp();

const getOnlyVehicle = async (user) => (await user.read('/vehicles')).vehicles[0];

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
    expect(await user.read(path)).toEqual({ [field]: [] });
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
    { lastPrice: 1.2345 },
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
    expect(await a.read(`/trips/${id}`)).toMatchObject({ vehicleId: null, routeId: null });
    expect(await getOnlyVehicle(b)).toEqual(vehicle);
    expect(await b.read('/routes')).toEqual({ routes: [route] });
  });
});

describe('saved routes', () => {
  test('a route remembers the options of its latest trip', async () => {
    const [a, b, c] = await createFriends(app, 3);
    const [vehicleId, routeId] = [(await createVehicle(a)).id, (await createRoute(a)).id];
    const extraCosts = [{ kind: 'toll', amountCents: 250, payerId: b.id }];
    await createTrip(a, [b], { vehicleId, routeId, extraCosts });
    await createTrip(a, [c], { routeId, tripAt: '2025-01-01T10:00:00Z' });

    expect((await a.read('/routes')).routes[0].lastTrip).toEqual({
      vehicleId,
      isReturn: true,
      currency: 'USD',
      participants: [
        { userId: a.id, isDriver: true, isOneWay: false },
        { userId: b.id, isDriver: false, isOneWay: false },
      ],
      payerIds: null,
      extraCosts,
      fuelCostOverrideCents: null,
    });
  });

  test('the most recently used route is listed first', async () => {
    const [a, b] = await createFriends(app, 2);
    const [used, unused] = [await createRoute(a), await createRoute(a)];
    await createTrip(a, [b], { routeId: used.id });
    expect((await a.read('/routes')).routes).toMatchObject([
      { id: used.id, lastUsedAt: '2025-06-15T07:41:00.000Z' },
      { id: unused.id, lastUsedAt: null },
    ]);
  });
});
