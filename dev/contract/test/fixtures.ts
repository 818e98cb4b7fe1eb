import { randomUUID } from 'node:crypto';
import { expect, inject } from 'vitest';
import { parseApiError } from '@/lib/api/apiError';
import { createApiClient } from '@/lib/api/createApiClient';
import * as sdk from '@/lib/api/generated/sdk.gen';
import { addFriendship, createUser } from '../../resilience/users';

export const apiUrl = inject('apiUrl');

/** Every operation of the generated client, bound to `token` and resolving to the reply's body. */
export function bindApi(token) {
  const client = createApiClient({ apiUrl, token });
  return Object.fromEntries(
    Object.entries(sdk).map(([operationId, callOperation]) => [
      operationId,
      async (options) => (await callOperation({ ...options, client })).data,
    ]),
  );
}

export async function createNamelessApi() {
  return bindApi((await bindApi().createAnonymousAccount()).token);
}

/** The first user is a friend of each of the others, who are strangers to one another. */
export async function createFriends(...displayNames) {
  const users = await Promise.all(displayNames.map((name) => createUser(apiUrl, name)));
  for (const friend of users.slice(1)) await addFriendship(users[0], friend);
  return users.map((user) => ({ ...user, api: bindApi(user.token) }));
}

export function createKeyHeaders() {
  return { 'idempotency-key': randomUUID() };
}

export async function expectRefusal(request, status, code) {
  expect(await request.then(() => 'success', parseApiError)).toEqual({ status, code });
}

const VEHICLE_SNAPSHOT = {
  nickname: 'Red Baron',
  fuelType: 'gasoline',
  efficiency: 8,
  efficiencyUnit: 'L/100km',
};

export function buildVehicle(overrides) {
  return { id: randomUUID(), ...VEHICLE_SNAPSHOT, ...overrides };
}

export function buildRoute(overrides) {
  const path = { originLabel: 'Home', destLabel: 'Silver Lake' };
  return { id: randomUUID(), name: 'Lake day', ...path, distanceKm: 50, ...overrides };
}

export function listParticipants(driver, riders) {
  return [driver, ...riders].map(({ userId }) => ({ userId, isDriver: userId === driver.userId }));
}

/** By default `driver` drives `riders` 100 km for 12.00 USD. */
export function buildTrip(driver, riders, overrides) {
  return {
    id: randomUUID(),
    originLabel: 'Home',
    destLabel: 'Silver Lake',
    oneWayKm: 50,
    isReturn: true,
    vehicleSnapshot: VEHICLE_SNAPSHOT,
    price: 1.5,
    currency: 'USD',
    tripAt: '2024-05-10T09:41:00+02:00',
    updatedAt: '2024-05-10T08:00:00.000Z',
    participants: listParticipants(driver, riders),
    ...overrides,
  };
}

/** Returns the request's body, for later edits. */
export async function logTrip(driver, riders, overrides) {
  const body = buildTrip(driver, riders, overrides);
  await driver.api.createTrip({ body });
  return body;
}

export function editTrip(user, trip, changes, headers) {
  return user.api.updateTrip({ path: { id: trip.id }, body: { ...trip, ...changes }, headers });
}

export function buildSettlement(payer, payee, amountCents, overrides) {
  const parties = { fromUser: payer.userId, toUser: payee.userId };
  return { id: randomUUID(), ...parties, amountCents, currency: 'USD', ...overrides };
}

export function payDebt(payer, payee, amountCents, overrides) {
  return payer.api.createSettlement({
    body: buildSettlement(payer, payee, amountCents, overrides),
  });
}

export async function findEntry(user, otherUser) {
  const { entries } = await user.api.getLedger();
  return entries.find((entry) => entry.user.id === otherUser.userId);
}

/** What `otherUser` owes `user` in USD. */
export async function getNetCents(user, otherUser) {
  const entry = await findEntry(user, otherUser);
  return entry?.balances.find(({ currency }) => currency === 'USD')?.netCents ?? 0;
}

export function listIds(items) {
  return items.map(({ id }) => id);
}
