import { UNAUTHORIZED_CLOSE_CODE } from '@pitsplit/shared';
import { expect, onTestFinished, test, vi } from 'vitest';
import { SERVER_LIMITS } from '../src/limits';
import { NotificationListener } from '../src/services/events/listener';
import { useTestApp } from './support/app';
import { openSocket, subscribeToEvents } from './support/sockets';
import { createUser } from './support/users';

const app = await useTestApp();
await app.listen({ host: '127.0.0.1', port: 0 });

test('a socket that does not authenticate in time is closed', async () => {
  vi.useFakeTimers({ toFake: ['setTimeout'] });
  onTestFinished(() => void vi.useRealTimers());
  const connection = await openSocket(app);
  vi.advanceTimersByTime(SERVER_LIMITS.socketAuthenticationTimeoutMs);
  expect(await connection.closeCode).toBe(1008);
});

test('a second message closes an authenticated socket', async () => {
  const connection = await subscribeToEvents(app, (await createUser(app)).token);
  connection.socket.send('{}');
  expect(await connection.closeCode).toBe(1008);
});

test("one socket over the instance's limit is closed with 1013", async () => {
  const countSpy = vi.spyOn(app.websocketServer.clients, 'size', 'get');
  onTestFinished(() => countSpy.mockRestore());
  countSpy.mockReturnValue(SERVER_LIMITS.socketsPerInstance);
  await subscribeToEvents(app, (await createUser(app)).token);
  countSpy.mockReturnValue(SERVER_LIMITS.socketsPerInstance + 1);
  expect(await (await openSocket(app)).closeCode).toBe(1013);
});

test('a session that is revoked while its socket authenticates is disconnected', async () => {
  const user = await createUser(app);
  vi.spyOn(NotificationListener.prototype, 'ensureListening').mockImplementationOnce(async () => {
    await user.delete('/me');
  });
  const { socket, authenticate, closeCode } = await openSocket(app);
  authenticate(user.token);
  await expect.poll(() => socket.readyState).toBe(socket.CLOSED);
  expect(await closeCode).toBe(UNAUTHORIZED_CLOSE_CODE);
});

test('the request timeout covers the headers and the body', () => {
  // Node applies the longer of the two to the whole request.
  const { headersTimeout, requestTimeout } = app.server;
  expect(Math.max(headersTimeout, requestTimeout)).toBe(SERVER_LIMITS.requestTimeoutMs);
});
