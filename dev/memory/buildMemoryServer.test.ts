import { randomUUID } from 'node:crypto';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { parseApiError } from '@/lib/api/apiError';
import * as api from '@/lib/api/generated';
import { subscribeUser } from '../contract/test/sockets';
import { createUser } from '../resilience/users';
import { buildMemoryServer } from './buildMemoryServer';
import { AUTHENTICATED_HANDLERS, PUBLIC_HANDLERS } from './operations';

let app, apiUrl, user, client;

beforeEach(async () => {
  ({ app } = await buildMemoryServer());
  apiUrl = await app.listen({ host: '127.0.0.1', port: 0 });
  user = await createUser(apiUrl, 'Ace');
  client = user.client;
});

afterEach(() => app.close());

function setSwitches(body) {
  return app.inject({ method: 'PATCH', url: '/switches', body });
}

test('isOffline fails requests without a reply until it is switched off', async () => {
  await setSwitches({ isOffline: true });
  await expect(api.getProfile({ client })).rejects.toMatchObject({ code: 'ECONNRESET' });
  await setSwitches({ isOffline: false });
  expect((await api.getProfile({ client })).data.displayName).toBe('Ace');
});

test('isOffline drops open sockets', async () => {
  const { closeCode } = await subscribeUser(apiUrl, user);
  await setSwitches({ isOffline: true });
  expect(await closeCode).toBe(1006);
});

test('delayMs delays a reply beyond the timeout of a client', async () => {
  await setSwitches({ delayMs: 2000 });
  await expect(api.getProfile({ client, timeout: 50 })).rejects.toMatchObject({
    code: 'ECONNABORTED',
  });
});

test('refusalCode refuses a write', async () => {
  await setSwitches({ refusalCode: 'database_unavailable' });
  const write = api.updateProfile({ client, body: { displayName: 'Bea' } });
  expect(await write.catch(parseApiError)).toEqual({ status: 503, code: 'database_unavailable' });
});

test('refusalCode does not affect reads', async () => {
  await setSwitches({ refusalCode: 'database_unavailable' });
  expect((await api.getProfile({ client })).data.displayName).toBe('Ace');
});

test('refusalScope=all refuses reads too', async () => {
  await setSwitches({ refusalCode: 'rate_limited', refusalScope: 'all' });
  expect(await api.getProfile({ client }).catch(parseApiError)).toEqual({
    status: 429,
    code: 'rate_limited',
  });
});

test('a misspelt switch is refused by name', async () => {
  expect((await setSwitches({ offline: true })).json().message).toContain('"offline"');
});

test.each([
  ['recoverAccount', { body: {} }],
  ['createGuest', { body: {} }],
  ['voidSettlement', { path: { id: randomUUID() } }],
])('%s is refused as unsupported', async (operationId, options) => {
  expect(await api[operationId]({ client, ...options }).catch(parseApiError)).toEqual({
    status: 400,
    code: 'unsupported_route',
  });
});

test('every handler is named after an operation of the API', () => {
  const handlerNames = Object.keys({ ...PUBLIC_HANDLERS, ...AUTHENTICATED_HANDLERS });
  expect(handlerNames.filter((name) => !(name in api))).toEqual([]);
});
