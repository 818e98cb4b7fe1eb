import { HEARTBEAT_INTERVAL_MS, UNAUTHORIZED_CLOSE_CODE } from '@pitsplit/shared';
import { afterAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { SERVER_LIMITS } from '../src/limits';
import { buildTestApp, useTestApp } from './support/app';
import { queryRows } from './support/database';
import { buildSettlement, createSettlement, createTrip } from './support/fixtures';
import { openSocket, subscribeToEvents } from './support/sockets';
import { addFriend, createClient, createFriends, createUser } from './support/users';

// Writes go to one instance and sockets to another, so every event crosses through PostgreSQL.
const app = await useTestApp();
const socketApp = await startInstance();
afterAll(() => socketApp.close());

async function startInstance() {
  const instance = await buildTestApp(app.config.databaseUrl);
  await instance.listen({ host: '127.0.0.1', port: 0 });
  return instance;
}

describe('delivery', () => {
  test('a new friend receives friend.added', async () => {
    const [a, b] = [await createUser(app), await createUser(app)];
    const connection = await subscribeToEvents(socketApp, b.token);
    await addFriend(a, b);
    await connection.waitForEvent('friend.added');
  });

  test.each([
    ['a trip', (a, b) => createTrip(a, [b])],
    ['a deletion', (a, _b, trip) => a.delete(`/trips/${trip.id}`)],
    ['a settlement', (a, b) => createSettlement(b, a, 100)],
    ['a rename', (a) => a.patch('/me', { displayName: 'Renamed' })],
    ['an account deletion', (a) => a.delete('/me')],
  ])('%s sends ledger.changed to the other user', async (_name, write) => {
    const [a, b] = await createFriends(app, 2);
    const trip = await createTrip(a, [b]);
    const connection = await subscribeToEvents(socketApp, b.token);
    await write(a, b, trip);
    await connection.waitForEvent('ledger.changed');
  });

  test('a friend who was not on a trip receives only leaderboard.changed', async () => {
    const [a, b, c] = await createFriends(app, 3);
    const connection = await subscribeToEvents(socketApp, c.token);
    await createTrip(a, [b]);
    await connection.waitForEvent('leaderboard.changed');
    expect(connection.eventTypes).not.toContain('ledger.changed');
  });

  test('a refused write sends no event', async () => {
    const [a, b, c] = await createFriends(app, 3);
    const connection = await subscribeToEvents(socketApp, b.token);
    await a.post('/settlements', buildSettlement(b, a, 100));
    // Notifications arrive in commit order, so this one would come after the settlement's.
    await createTrip(a, [c]);
    await connection.waitForEvent('leaderboard.changed');
    expect(connection.eventTypes).not.toContain('ledger.changed');
  });

  /** Ends the instance's LISTEN connection, and returns the close code of a socket that was open. */
  async function interruptListener(token) {
    const connection = await subscribeToEvents(socketApp, token);
    await queryRows(
      app,
      `select pg_terminate_backend(pid) from pg_stat_activity
       where datname = current_database() and application_name = 'pitsplit-events'`,
    );
    return connection.closeCode;
  }

  test('losing the LISTEN connection closes the sockets', async () => {
    expect(await interruptListener((await createUser(app)).token)).toBe(1013);
  });

  test('a socket that opens after a lost LISTEN connection receives events', async () => {
    const [a, b] = await createFriends(app, 2);
    await interruptListener(b.token);
    const connection = await subscribeToEvents(socketApp, b.token);
    await createTrip(a, [b]);
    await connection.waitForEvent('ledger.changed');
  });
});

describe('heartbeats', () => {
  async function subscribeWithFakeTimers() {
    const { token } = await createUser(app);
    vi.useFakeTimers({ toFake: ['setInterval'] });
    const instance = await startInstance();
    onTestFinished(async () => {
      vi.useRealTimers();
      await instance.close();
    });
    return subscribeToEvents(instance, token);
  }

  test('a socket receives one after each interval', async () => {
    const connection = await subscribeWithFakeTimers();
    vi.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);
    await connection.waitForEvent('heartbeat');
  });

  test('a socket that has not answered the previous ping is terminated', async () => {
    const connection = await subscribeWithFakeTimers();
    // The client cannot answer the first ping before the second heartbeat is due.
    vi.advanceTimersByTime(2 * HEARTBEAT_INTERVAL_MS);
    expect(await connection.closeCode).toBe(1006);
  });
});

describe('closing', () => {
  test('an unknown token is refused', async () => {
    const connection = await openSocket(socketApp);
    connection.authenticate('unknown');
    expect(await connection.closeCode).toBe(UNAUTHORIZED_CLOSE_CODE);
  });

  test('revoking the other sessions closes only their sockets', async () => {
    const user = await createUser(app);
    const recovery = (await user.post('/me/recovery-code')).body;
    const { token } = (await createClient(app).post('/auth/recover', recovery)).body;
    const [own, other] = [
      await subscribeToEvents(socketApp, user.token),
      await subscribeToEvents(socketApp, token),
    ];
    await user.delete('/me/other-sessions');
    expect(await other.closeCode).toBe(UNAUTHORIZED_CLOSE_CODE);
    await addFriend(user, await createUser(app));
    await own.waitForEvent('friend.added');
  });

  test.each([
    ['malformed', '{', 1008],
    ['oversized', 'a'.repeat(SERVER_LIMITS.socketMessageBytes + 1), 1009],
  ])('a %s message closes the socket', async (_name, message, expectedCode) => {
    const connection = await openSocket(socketApp);
    connection.socket.send(message);
    expect(await connection.closeCode).toBe(expectedCode);
  });

  test("one socket over the account's limit closes its oldest", async () => {
    const { token } = await createUser(app);
    const oldest = await subscribeToEvents(socketApp, token);
    for (let index = 0; index < SERVER_LIMITS.socketsPerUser; index++)
      await subscribeToEvents(socketApp, token);
    expect(await oldest.closeCode).toBe(1008);
  });

  test('shutting down closes open sockets', async () => {
    const instance = await startInstance();
    const connection = await subscribeToEvents(instance, (await createUser(app)).token);
    await instance.close();
    expect(await connection.closeCode).not.toBe(UNAUTHORIZED_CLOSE_CODE);
  });
});
