import { randomUUID } from 'node:crypto';
import { LIMITS } from '@pitsplit/shared';
import { expect, test } from 'vitest';
import { useTestApp } from './support/app';
import { dumpDatabase } from './support/database';
import {
  buildParticipants,
  buildSettlement,
  buildTrip,
  createTrip,
  VEHICLE_SNAPSHOT,
} from './support/fixtures';
import { createFriends, expectRefusal, expectSuccess } from './support/users';

const app = await useTestApp();
const [a, b] = await createFriends(app, 2);
const existingTrip = await createTrip(a, [b]);

async function expectRefusalWithoutWrite(sendRequest, status = 400, code = 'validation_failed') {
  const before = await dumpDatabase(app);
  expectRefusal(await sendRequest(), status, code);
  expect(await dumpDatabase(app)).toBe(before);
}

test.each(['', '   ', 'a'.repeat(17), 'a\u0000b', 'a\ud800', 'a\nb', 7, null])(
  'displayName %j',
  (displayName) => expectRefusalWithoutWrite(() => a.patch('/me', { displayName })),
);

test.each(
  Object.entries({
    'a NUL in a label': { originLabel: 'a\u0000' },
    'a lone surrogate in the snapshot': {
      vehicleSnapshot: { ...VEHICLE_SNAPSHOT, nickname: '\udc00' },
    },
    'a NUL in the polyline': { polyline: '\u0000' },
    'too short a distance': { oneWayKm: 0.0999999 },
    'an overflowing distance': { oneWayKm: 1e308 },
    'an overflowing price': { price: 1e308 },
    'an overflowing receipt': { fuelCostOverrideCents: 2 ** 63 },
    'a fraction of a cent': { extraCosts: [{ kind: 'toll', amountCents: 1.5, payerId: a.id }] },
    'an unknown currency': { currency: 'constructor' },
    'a date that does not exist': { tripAt: '2025-02-30T10:00:00Z' },
    'a date without an offset': { tripAt: '2025-02-03T10:00:00' },
    'updatedAt in year 0': { updatedAt: '0000-01-01T00:00:00Z' },
    'no driver': { participants: buildParticipants([], [a, b]) },
    'one participant': { participants: buildParticipants([a], []) },
    'one user in two spellings': {
      participants: buildParticipants([a], [{ id: a.id.toUpperCase() }]),
    },
    'a payer who is not on the trip': { payerIds: [randomUUID()] },
  }),
)('a trip with %s', (_name, overrides) =>
  expectRefusalWithoutWrite(() => a.post('/trips', buildTrip(a, [b], overrides))),
);

test.each(['1999-12-31T10:00:00Z', '2999-01-01T10:00:00Z'])('tripAt %s', (tripAt) =>
  expectRefusalWithoutWrite(
    () => a.post('/trips', buildTrip(a, [b], { tripAt })),
    400,
    'trip_date_out_of_range',
  ),
);

test('an edit whose body has another id', () =>
  expectRefusalWithoutWrite(() => a.patch(`/trips/${existingTrip.id}`, buildTrip(a, [b]))));

test.each([0, -1, 0.5, 1e30])('a settlement of %d cents', (amountCents) =>
  expectRefusalWithoutWrite(() => a.post('/settlements', buildSettlement(b, a, amountCents))),
);

test('a settlement with oneself', () =>
  expectRefusalWithoutWrite(() => a.post('/settlements', buildSettlement(a, a, 1))));

test('an Idempotency-Key that is not a UUID', () =>
  expectRefusalWithoutWrite(() => a.post('/trips', buildTrip(a, [b]), { 'idempotency-key': 'x' })));

test.each([
  ['application/json', '{'],
  ['application/json', 'null'],
  ['application/json', ''],
  ['application/xml', '<trip/>'],
])('a body of type %s: %j', (contentType, body) =>
  expectRefusalWithoutWrite(() => a.post('/trips', body, { 'content-type': contentType })),
);

test.each([
  '/trips?cursor=x',
  '/trips?cursor=0000-01-01T00:00:00Z_00000000-0000-0000-0000-000000000000',
  '/trips?limit=0',
  '/trips?limit=1e9',
  '/trips?q=%00',
  '/trips?role=driver&role=rider',
  '/trips/x',
  '/trips/%E0%A4%A',
  `/trips/${'x'.repeat(200)}`,
  '/ledger?writeIds=x',
  '/leaderboard?month=2025-13',
  '/months?month=2025-13',
  '/months?month=all',
])('GET %s', (url) => expectRefusalWithoutWrite(() => a.get(url)));

test('an unknown path has the same error body', async () => {
  expectRefusal(await a.get('/unknown'), 404, 'not_found');
});

test('an empty POST is accepted with any Content-Type', async () => {
  expectSuccess(
    await a.post('/me/invite-code', undefined, {
      'content-type': 'application/x-www-form-urlencoded',
    }),
  );
});

test('the most expensive valid trip is stored exactly', async () => {
  const input = buildTrip(a, [b], {
    oneWayKm: LIMITS.maxDistanceKm,
    vehicleSnapshot: { ...VEHICLE_SNAPSHOT, efficiency: 100 },
    currency: 'IDR',
    price: 99_999.99,
    tripAt: '2025-06-15T09:41:00+23:59',
  });
  expectSuccess(await a.post('/trips', input));
  expect((await b.getBody(`/trips/${input.id}`)).totalCost).toBe(99_999_990_000);
});
