import { LIMITS } from '@pitsplit/shared';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  buildRoute,
  buildTrip,
  buildVehicle,
  createFriends,
  createKeyHeaders,
  expectRefusal,
  listIds,
  logTrip,
} from './test/fixtures';

const EARLIER_TRIP_AT = '2024-01-01T12:00:00Z';

let ace, bea;

beforeEach(async () => {
  [ace, bea] = await createFriends('Ace', 'Bea');
});

describe.each([
  {
    resource: 'Vehicle',
    listField: 'vehicles',
    update: 'updateVehicle',
    nameField: 'nickname',
    buildInput: buildVehicle,
    limit: LIMITS.vehicles,
  },
  {
    resource: 'Route',
    listField: 'routes',
    update: 'renameRoute',
    nameField: 'name',
    buildInput: buildRoute,
    limit: LIMITS.savedRoutes,
  },
])('$resource', ({ resource, listField, update, nameField, buildInput, limit }) => {
  const createRow = (user, body) => user.api[`create${resource}`]({ body });
  const listRows = async (user) => (await user.api[`list${resource}s`]())[listField];
  const deleteRow = (user, { id }, headers) =>
    user.api[`delete${resource}`]({ path: { id }, headers });
  const renameRow = (user, input, name, headers) =>
    user.api[update]({ path: { id: input.id }, body: { ...input, [nameField]: name }, headers });
  let input;

  beforeEach(async () => {
    input = buildInput();
    await createRow(ace, input);
  });

  test('only its owner lists it', async () => {
    expect(await listRows(ace)).toMatchObject([{ ...input, lastUsedAt: null }]);
    expect(await listRows(bea)).toEqual([]);
  });

  test('only its owner changes it', async () => {
    await expectRefusal(renameRow(bea, input, 'Mine'), 404, 'not_found');
    await expectRefusal(deleteRow(bea, input), 404, 'not_found');
  });

  test('a repeated create returns the current state', async () => {
    await renameRow(ace, input, 'Renamed');
    expect((await createRow(ace, input))[nameField]).toBe('Renamed');
  });

  test('its id conflicts with other content or another owner', async () => {
    await expectRefusal(createRow(ace, { ...input, [nameField]: 'Other' }), 409, 'id_conflict');
    await expectRefusal(createRow(bea, input), 409, 'id_conflict');
  });

  test('a replayed update does not overwrite a newer one', async () => {
    const headers = createKeyHeaders();
    await renameRow(ace, input, 'First', headers);
    await renameRow(ace, input, 'Second');
    expect((await renameRow(ace, input, 'First', headers))[nameField]).toBe('Second');
  });

  test('a second deletion succeeds only as a replay', async () => {
    const headers = createKeyHeaders();
    await deleteRow(ace, input, headers);
    await deleteRow(ace, input, headers);
    await expectRefusal(deleteRow(ace, input), 404, 'not_found');
    expect(await listRows(ace)).toEqual([]);
  });

  test('an account has a limited number', async () => {
    for (let count = 1; count < limit; count++) await createRow(ace, buildInput());
    await expectRefusal(createRow(ace, buildInput()), 409, 'limit_reached');
  });
});

test('a price without a currency is in the profile currency', async () => {
  await ace.api.updateProfile({ body: { currency: 'EUR' } });
  expect(await ace.api.createVehicle({ body: buildVehicle({ lastPrice: 1.659 }) })).toMatchObject({
    lastPrice: 1.659,
    lastPriceCurrency: 'EUR',
    priceUnit: 'per_L',
  });
});

test.each([{ efficiency: 0 }, { fuelType: 'electric' }, { lastPrice: 150 }, { nickname: ' ' }])(
  'a vehicle with %j is invalid',
  async (overrides) => {
    await expectRefusal(
      ace.api.createVehicle({ body: buildVehicle(overrides) }),
      400,
      'validation_failed',
    );
  },
);

test('a vehicle takes the price of its latest trip', async () => {
  const { id: vehicleId } = await ace.api.createVehicle({ body: buildVehicle() });
  await logTrip(ace, [bea], { vehicleId, price: 1.7, currency: 'CAD' });
  await logTrip(ace, [bea], { vehicleId, price: 1.2, tripAt: EARLIER_TRIP_AT });
  expect((await ace.api.listVehicles()).vehicles).toMatchObject([
    { lastPrice: 1.7, lastPriceCurrency: 'CAD', lastUsedAt: '2024-05-10T07:41:00.000Z' },
  ]);
});

test('a vehicle that is priced in another unit keeps its price', async () => {
  const vehicle = buildVehicle({ efficiencyUnit: 'MPG', lastPrice: 3 });
  await ace.api.createVehicle({ body: vehicle });
  await logTrip(ace, [bea], { vehicleId: vehicle.id });
  expect((await ace.api.listVehicles()).vehicles).toMatchObject([{ lastPrice: 3 }]);
});

test("a trip ignores someone else's vehicle and route", async () => {
  const { id: vehicleId } = await bea.api.createVehicle({ body: buildVehicle() });
  const { id: routeId } = await bea.api.createRoute({ body: buildRoute() });
  const trip = await ace.api.createTrip({ body: buildTrip(ace, [bea], { vehicleId, routeId }) });
  expect(trip).toMatchObject({ vehicleId: null, routeId: null });
});

test('a route without a usual trip takes that of its first trip', async () => {
  const { id: routeId } = await ace.api.createRoute({ body: buildRoute() });
  await logTrip(ace, [bea], { routeId, isReturn: false, payerIds: [bea.userId] });
  await logTrip(ace, [bea], { routeId });
  const [{ usualTrip, lastTrip }] = (await ace.api.listRoutes()).routes;
  expect(usualTrip).toMatchObject({ isReturn: false, payerIds: [bea.userId] });
  expect(usualTrip.participants).toContainEqual({
    userId: ace.userId,
    isDriver: true,
    isOneWay: false,
    riddenKm: null,
    shareCount: 1,
  });
  expect(lastTrip).toMatchObject(usualTrip);
});

test("a route's usual trip can be replaced", async () => {
  const { id } = await ace.api.createRoute({ body: buildRoute() });
  await logTrip(ace, [bea], { routeId: id });
  const [{ usualTrip }] = (await ace.api.listRoutes()).routes;
  const body = { ...usualTrip, isReturn: false };
  expect((await ace.api.setUsualTrip({ path: { id }, body })).usualTrip).toEqual(body);
});

test("deleting a trip restores its vehicle's earlier price", async () => {
  const { id: vehicleId } = await ace.api.createVehicle({ body: buildVehicle() });
  await logTrip(ace, [bea], { vehicleId, price: 1.5, tripAt: EARLIER_TRIP_AT });
  const { id } = await logTrip(ace, [bea], { vehicleId, price: 15 });
  await ace.api.deleteTrip({ path: { id } });
  expect((await ace.api.listVehicles()).vehicles).toMatchObject([{ lastPrice: 1.5 }]);
});

test('routes are listed most recently used first, then the unused ones', async () => {
  const routes = [buildRoute(), buildRoute(), buildRoute()];
  for (const body of routes) await ace.api.createRoute({ body });
  await logTrip(ace, [bea], { routeId: routes[0].id });
  await logTrip(ace, [bea], { routeId: routes[1].id, tripAt: EARLIER_TRIP_AT });
  expect(listIds((await ace.api.listRoutes()).routes)).toEqual(listIds(routes));
});
