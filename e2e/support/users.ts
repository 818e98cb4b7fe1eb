import { randomUUID } from 'node:crypto';
import type { APIRequestContext } from '@playwright/test';

export interface TestUser {
  id: string;
  displayName: string;
  inviteCode: string;
  token: string;
  /** Calls the API as this user and returns the reply's body. Throws on an error status. */
  callApi: <Body = { id: string }>(method: string, path: string, data?: object) => Promise<Body>;
}

export async function registerUser(
  request: APIRequestContext,
  displayName: string,
  profile: object = {},
): Promise<TestUser> {
  const response = await request.post('/api/auth/anonymous', { failOnStatusCode: true });
  const { token } = (await response.json()) as { token: string };

  const callApi: TestUser['callApi'] = async <Body>(
    method: string,
    path: string,
    data?: object,
  ) => {
    const headers = { authorization: `Bearer ${token}` };
    const reply = await request.fetch(`/api${path}`, {
      method,
      data,
      headers,
      failOnStatusCode: true,
    });
    return (reply.status() === 204 ? undefined : await reply.json()) as Body;
  };

  const body = { displayName, distanceUnit: 'km', currency: 'USD', ...profile };
  const { id, inviteCode } = await callApi<TestUser>('PATCH', '/me', body);
  return { id, displayName, inviteCode, token, callApi };
}

export async function addFriends(user: TestUser, ...friends: TestUser[]) {
  for (const friend of friends) await user.callApi('POST', '/friends', { code: friend.inviteCode });
}

const VEHICLE = {
  nickname: 'Red Baron',
  fuelType: 'gasoline',
  efficiency: 8,
  efficiencyUnit: 'L/100km',
};

export const ELECTRIC_VEHICLE = {
  nickname: 'Sparky',
  fuelType: 'electric',
  efficiency: 16.5,
  efficiencyUnit: 'kWh/100km',
  lastPrice: 0.32,
};

/** By default 8 L/100km at 1.50. */
export function addVehicle(user: TestUser, overrides: object = {}) {
  const vehicle = { id: randomUUID(), ...VEHICLE, lastPrice: 1.5, ...overrides };
  return user.callApi('POST', '/vehicles', vehicle);
}

/** By default `driver` drives `riders` 100 km for 12.00 USD. */
export function addTrip(driver: TestUser, riders: { id: string }[], overrides: object = {}) {
  const now = new Date().toISOString();
  return driver.callApi('POST', '/trips', {
    id: randomUUID(),
    originLabel: 'Home',
    destLabel: 'Silver Lake',
    oneWayKm: 50,
    isReturn: true,
    vehicleSnapshot: VEHICLE,
    price: 1.5,
    currency: 'USD',
    tripAt: now,
    updatedAt: now,
    participants: [driver, ...riders].map(({ id }) => ({ userId: id, isDriver: id === driver.id })),
    ...overrides,
  });
}
