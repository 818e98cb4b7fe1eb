import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { useTestApp } from './support/app';
import { dumpDatabase, queryRows } from './support/database';
import {
  buildParticipants,
  buildRoute,
  buildSettlement,
  buildTrip,
  buildVehicle,
  createRoute,
  createSettlement,
  createTrip,
  createVehicle,
} from './support/fixtures';
import {
  addFriend,
  createClient,
  createFriends,
  createGuest,
  createIdempotencyHeader,
  createUser,
  expectRefusal,
} from './support/users';

const app = await useTestApp();

// The outsider is a friend of the owner, but was on none of the owner's trips.
const [owner, outsider] = await createFriends(app, 2);
const rider = await createUser(app, 'Private rider');
await addFriend(owner, rider);
const guest = await createGuest(owner, 'Private guest');
const vehicle = await createVehicle(owner, { nickname: 'Private vehicle' });
const route = await createRoute(owner, { name: 'Private route' });
const trip = await createTrip(owner, [rider, guest], { originLabel: 'Private origin' });
const settlement = await createSettlement(rider, owner, 100);

// A key that version 1.0 stored has no request hash, so it makes any request a replay.
const usedKeyHeader = createIdempotencyHeader();
await queryRows(app, 'insert into idempotency_keys (user_id, key) values ($1, $2)', [
  outsider.id,
  usedKeyHeader['idempotency-key'],
]);

const REQUESTS_BY_OPERATION = {
  getTrip: ['GET', `/trips/${trip.id}`],
  listTripRevisions: ['GET', `/trips/${trip.id}/revisions`],
  listActivity: ['GET', `/ledger/${rider.id}/activity`],
  exportLedger: ['GET', `/export?userId=${guest.id}`],
  createTrip: ['POST', '/trips', buildTrip(outsider, [owner], { id: trip.id })],
  updateTrip: ['PATCH', `/trips/${trip.id}`, buildTrip(outsider, [owner], { id: trip.id })],
  deleteTrip: ['DELETE', `/trips/${trip.id}`],
  createSettlement: [
    'POST',
    '/settlements',
    buildSettlement(rider, owner, 100, { id: settlement.id }),
  ],
  voidSettlement: ['POST', `/settlements/${settlement.id}/void`],
  createVehicle: [
    'POST',
    '/vehicles',
    buildVehicle({ id: vehicle.id, nickname: vehicle.nickname }),
  ],
  updateVehicle: ['PATCH', `/vehicles/${vehicle.id}`, buildVehicle({ id: vehicle.id })],
  deleteVehicle: ['DELETE', `/vehicles/${vehicle.id}`],
  createRoute: ['POST', '/routes', buildRoute({ id: route.id, name: route.name })],
  renameRoute: ['PATCH', `/routes/${route.id}`, { name: 'Taken' }],
  setUsualTrip: [
    'PUT',
    `/routes/${route.id}/usual-trip`,
    { isReturn: true, currency: 'USD', participants: buildParticipants([outsider], [owner]) },
  ],
  deleteRoute: ['DELETE', `/routes/${route.id}`],
  createGuest: ['POST', '/guests', { id: rider.id, displayName: 'Taken' }],
  renameGuest: ['PATCH', `/guests/${guest.id}`, { displayName: 'Taken' }],
  deleteGuest: ['DELETE', `/guests/${guest.id}`],
  removeFriend: ['DELETE', `/friends/${rider.id}`],
};

const operations = Object.entries(app.swagger().paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, operation]) => ({ path, method, ...operation })),
);

test('every operation with an id in its path has a case below', () => {
  const operationIds = operations
    .filter(({ path }) => path.includes('{'))
    .map(({ operationId }) => operationId);
  expect(Object.keys(REQUESTS_BY_OPERATION)).toEqual(expect.arrayContaining(operationIds));
});

test.each(Object.entries(REQUESTS_BY_OPERATION))(
  "%s refuses another account's id",
  async (_operationId, [method, url, body]) => {
    const before = await dumpDatabase(app);
    expect((await outsider.sendRequest(method, url, body)).status).toBeOneOf([404, 409]);
    expect(await dumpDatabase(app)).toBe(before);
  },
);

test.each(Object.entries(REQUESTS_BY_OPERATION))(
  '%s returns no data as a replay',
  async (_operationId, [method, url, body]) => {
    const before = await dumpDatabase(app);
    expect((await outsider.sendRequest(method, url, body, usedKeyHeader)).status).toBeOneOf([
      204, 404,
    ]);
    expect(await dumpDatabase(app)).toBe(before);
  },
);

test.each([
  '/ledger',
  `/ledger?since=0&recordIds=${trip.id},${settlement.id}`,
  '/contacts',
  `/ledger/${owner.id}/activity`,
  '/trips',
  `/trips?userId=${owner.id}`,
  '/trips?q=private',
  '/trip-changes',
  '/vehicles',
  '/routes',
  '/leaderboard',
  '/export',
])("list %# contains no other account's data", async (url) => {
  expect(JSON.stringify(await outsider.getBody(url))).not.toContain('Private');
});

test('every operation that is not listed as public needs a token', async () => {
  const publicPaths = ['/health', '/auth/anonymous', '/auth/recover', '/auth/account-status'];
  for (const { path, method } of operations.filter(({ path }) => !publicPaths.includes(path))) {
    const url = path.replace(/\{\w+\}/, randomUUID());
    expectRefusal(await createClient(app).sendRequest(method, url), 401, 'unauthorized');
  }
});
