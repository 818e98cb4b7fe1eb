import { randomUUID } from 'node:crypto';
import { CURRENCIES, LIMITS } from '@pitsplit/shared';
import { describe, expect, test } from 'vitest';
import { useTestApp } from './support/app';
import { buildRoute, buildTrip, buildVehicle } from './support/fixtures';
import { createFriends, createGuest, expectRefusal, expectSuccess } from './support/users';

const MINUTE_MS = 60_000;

const app = await useTestApp();
const [a, b] = await createFriends(app, 2);

/** Two UTF-16 units for each code point. */
const buildText = (length) => '🏁'.repeat(length);
const buildToll = (amountCents = 1) => ({ kind: 'toll', amountCents, payerId: a.id });
const postTrip = (overrides) => a.post('/trips', buildTrip(a, [b], overrides));

/** For each limit: the step that exceeds it, and a request with a given value. */
const CASES = {
  displayNameLength: [1, (length) => a.patch('/me', { displayName: buildText(length) })],
  nicknameLength: [
    1,
    (length) => a.post('/vehicles', buildVehicle({ nickname: buildText(length) })),
  ],
  routeNameLength: [1, (length) => a.post('/routes', buildRoute({ name: buildText(length) }))],
  locationLabelLength: [1, (length) => postTrip({ destLabel: buildText(length) })],
  searchQueryLength: [1, (length) => a.get(`/trips?q=${encodeURIComponent(buildText(length))}`)],
  polylineLength: [1, (length) => postTrip({ polyline: '?'.repeat(length) })],
  minParticipants: [-1, (count) => a.post('/trips', buildTrip(a, [b].slice(0, count - 1)))],
  extraCosts: [1, (count) => postTrip({ extraCosts: Array(count).fill(buildToll()) })],
  minDistanceKm: [-0.001, (oneWayKm) => postTrip({ oneWayKm })],
  maxDistanceKm: [0.001, (oneWayKm) => postTrip({ oneWayKm })],
  minPrice: [-0.005, (price) => postTrip({ price })],
  maxPrice: [0.0001, (price) => postTrip({ price })],
  maxAmountCents: [1, (amountCents) => postTrip({ extraCosts: [buildToll(amountCents)] })],
  ledgerWriteIds: [1, (count) => a.get(`/ledger?writeIds=${Array(count).fill(randomUUID())}`)],
  pageSize: [1, (limit) => a.get(`/trips?limit=${limit}`)],
};

describe.each(Object.keys(CASES))('%s', (name) => {
  const [step, sendRequest] = CASES[name];
  const limit = LIMITS[name] ?? CURRENCIES.USD[name];

  test('accepts the limit', async () => {
    expectSuccess(await sendRequest(limit));
  });

  test('refuses the next value', async () => {
    expectRefusal(await sendRequest(limit + step), 400, 'validation_failed');
  });
});

describe('trip dates', () => {
  test('start with the earliest year', async () => {
    expectSuccess(await postTrip({ tripAt: `${LIMITS.earliestTripYear}-01-01T00:00:00Z` }));
    const response = await postTrip({ tripAt: `${LIMITS.earliestTripYear - 1}-12-31T23:59:59Z` });
    expectRefusal(response, 400, 'trip_date_out_of_range');
  });

  test('end a fixed number of hours ahead', async () => {
    const postAhead = (minutes) =>
      postTrip({ tripAt: new Date(Date.now() + minutes * MINUTE_MS).toISOString() });
    expectSuccess(await postAhead(LIMITS.maxTripFutureHours * 60));
    expectRefusal(
      await postAhead(LIMITS.maxTripFutureHours * 60 + 10),
      400,
      'trip_date_out_of_range',
    );
  });
});

test('the largest valid trip fits the body limit', async () => {
  const guests = await Promise.all(
    Array.from({ length: LIMITS.maxParticipants - 1 }, () => createGuest(a)),
  );
  const input = buildTrip(a, guests, {
    originLabel: buildText(LIMITS.locationLabelLength),
    destLabel: buildText(LIMITS.locationLabelLength),
    polyline: '\\'.repeat(LIMITS.polylineLength),
    extraCosts: Array(LIMITS.extraCosts).fill(buildToll(CURRENCIES.USD.maxAmountCents)),
  });
  expect(expectSuccess(await a.post('/trips', input)).polyline).toBe(input.polyline);
});
