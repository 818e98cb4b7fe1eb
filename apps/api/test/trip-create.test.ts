import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { useTestApp } from './support/app';
import {
  buildParticipants,
  buildTrip,
  createTrip,
  createVehicle,
  editTrip,
  getBalances,
  getLedgerEntry,
} from './support/fixtures';
import {
  addFriend,
  createFriends,
  createIdempotencyHeader,
  createUser,
  expectRefusal,
  expectSuccess,
} from './support/users';

const app = await useTestApp();

test('a return trip is split between driver and rider', async () => {
  const [a, b] = await createFriends(app, 2);
  expect((await a.post('/trips', buildTrip(a, [b]))).body).toMatchObject({
    totalKm: 100,
    totalCost: 1200,
    tripAt: '2025-06-15T09:41:00+02:00',
    tripAtLocalHour: 9,
    participants: [
      { userId: a.id, displayName: a.displayName, shareCents: 600, paidCents: 1200 },
      { userId: b.id, displayName: b.displayName, shareCents: 600, paidCents: 0 },
    ],
  });
  expect(await getBalances(a, b)).toEqual({ USD: 600 });
  expect(await getBalances(b, a)).toEqual({ USD: -600 });
});

test('the reply to a create equals a later read', async () => {
  const [a, b] = await createFriends(app, 2);
  const input = buildTrip(a, [b], {
    oneWayKm: 48.28032149,
    originLat: 47.1392862,
    originLng: 9.5227962,
    polyline: '_p~iF\\ps|U',
    payerIds: [b.id],
    extraCosts: [{ kind: 'ferry', amountCents: 99, payerId: a.id }],
  });
  const created = expectSuccess(await a.post('/trips', input));
  expect(await a.getBody(`/trips/${input.id}`)).toEqual(created);
});

test('a rider owes each of two drivers, who owe each other nothing', async () => {
  const [a, b, c] = await createFriends(app, 3);
  await createTrip(a, [], {
    participants: buildParticipants([a, b], [c]),
    fuelCostOverrideCents: 3000,
  });
  expect(await getBalances(a, c)).toEqual({ USD: 500 });
  expect(await getBalances(b, c)).toEqual({ USD: 500 });
  expect(await getBalances(a, b)).toEqual({});
});

test('parking that a rider paid is owed to that rider', async () => {
  const [a, b, c] = await createFriends(app, 3);
  await createTrip(a, [b, c], {
    extraCosts: [{ kind: 'parking', amountCents: 800, payerId: b.id }],
  });
  expect(await getBalances(a, c)).toEqual({ USD: 533 });
  expect(await getBalances(b, c)).toEqual({ USD: 133 });
});

test('10 USD owed does not cancel 10 CAD', async () => {
  const [a, b] = await createFriends(app, 2);
  await createTrip(a, [b], { fuelCostOverrideCents: 2000 });
  await createTrip(b, [a], { fuelCostOverrideCents: 2000, currency: 'CAD' });
  expect(await getBalances(a, b)).toEqual({ USD: 1000, CAD: -1000 });
});

test('a debt between two strangers is on both ledgers', async () => {
  const [creator, driver] = await createFriends(app, 2);
  const rider = await createUser(app);
  await addFriend(creator, rider);
  await createTrip(creator, [], { participants: buildParticipants([driver], [creator, rider]) });
  expect(await getLedgerEntry(rider, driver)).toMatchObject({
    isFriend: false,
    balances: [{ netCents: -400 }],
  });
  expect(await getBalances(driver, rider)).toEqual({ USD: 400 });
});

test('every participant must be a friend of the creator', async () => {
  const creator = await createUser(app);
  for (const rider of [await createUser(app), { id: randomUUID() }]) {
    expectRefusal(
      await creator.post('/trips', buildTrip(creator, [rider])),
      400,
      'participant_not_friend',
    );
  }
});

test('the creator must be a participant', async () => {
  const [a, b, c] = await createFriends(app, 3);
  expectRefusal(await a.post('/trips', buildTrip(b, [c])), 400, 'validation_failed');
});

test('simultaneous repeats of one create count once', async () => {
  const [a, b] = await createFriends(app, 2);
  const input = buildTrip(a, [b]);
  (await Promise.all(Array.from({ length: 8 }, () => a.post('/trips', input)))).forEach(
    expectSuccess,
  );
  expect(await getBalances(a, b)).toEqual({ USD: 600 });
});

test('a repeated create returns the stored trip after an edit and a deletion', async () => {
  const [a, b] = await createFriends(app, 2);
  const input = await createTrip(a, [b]);
  await editTrip(a, input, { price: 3 });
  await a.delete(`/trips/${input.id}`);
  expect(expectSuccess(await a.post('/trips', input))).toMatchObject({
    price: 3,
    status: 'deleted',
  });
  expect(await getBalances(a, b)).toEqual({});
});

test('a repeated id with other content is a conflict', async () => {
  const [a, b] = await createFriends(app, 2);
  const input = await createTrip(a, [b]);
  expectRefusal(await a.post('/trips', { ...input, price: 2 }), 409, 'id_conflict');
});

test('a repeated id from another user is a conflict', async () => {
  const [a, b] = await createFriends(app, 2);
  expectRefusal(await b.post('/trips', await createTrip(a, [b])), 409, 'id_conflict');
});

test("only the creator sees the trip's vehicleId", async () => {
  const [a, b] = await createFriends(app, 2);
  const { id, vehicleId } = await createTrip(a, [b], { vehicleId: (await createVehicle(a)).id });
  expect((await a.getBody(`/trips/${id}`)).vehicleId).toBe(vehicleId);
  expect((await b.getBody(`/trips/${id}`)).vehicleId).toBeNull();
});

test("the ledger reports only the caller's writes that were applied", async () => {
  const [a, b] = await createFriends(app, 2);
  const [applied, refused] = [createIdempotencyHeader(), createIdempotencyHeader()];
  await a.post('/trips', buildTrip(a, [b]), applied);
  await a.post('/trips', buildTrip(a, [{ id: randomUUID() }]), refused);

  const url = `/ledger?writeIds=${applied['idempotency-key']},${refused['idempotency-key']}`;
  expect((await a.getBody(url)).appliedWriteIds).toEqual([applied['idempotency-key']]);
  expect((await b.getBody(url)).appliedWriteIds).toEqual([]);
});

test('an upper-case id means the same user', async () => {
  const [a, b] = await createFriends(app, 2);
  await createTrip(a, [{ id: b.id.toUpperCase() }]);
  expect(await getBalances(a, b)).toEqual({ USD: 600 });
});

test('priceTypedAt is not content of a repeated create', async () => {
  const [a, b] = await createFriends(app, 2);
  const input = await createTrip(a, [b], { priceTypedAt: '2025-06-15T07:00:00Z' });
  const repeated = await a.post('/trips', { ...input, priceTypedAt: null });
  expect(repeated.status).toBe(200);
});
