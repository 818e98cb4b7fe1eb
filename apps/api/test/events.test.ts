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
  test('a new friend is told', async () => {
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
  ])('%s reaches the other user', async (_name, write) => {
    const [a, b] = await createFriends(app, 2);
    const trip = await createTrip(a, [b]);
    const connection = await subscribeToEvents(socketApp, b.token);
    await write(a, b, trip);
    await connection.waitForEvent('ledger.changed');
  });

  test('a friend who was not on a trip hears only of the leaderboard', async () => {
    const [a, b, c] = await createFriends(app, 3);
    const connection = await subscribeToEvents(socketApp, c.token);
    await createTrip(a, [b]);
    await connection.waitForEvent('leaderboard.changed');
    expect(connection.eventTypes).not.toContain('ledger.changed');
  });

  test('a refused write sends nothing', async () => {
    const [a, b, c] = await createFriends(app, 3);
    const connection = await subscribeToEvents(socketApp, b.token);
    await a.post('/settlements', buildSettlement(b, a, 100));
    // Notifications arrive in commit order, so this one would come after the settlement's.
    await createTrip(a, [c]);
    await connection.waitForEvent('leaderboard.changed');
    expect(connection.eventTypes).not.toContain('ledger.changed');
  });

  test('losing the LISTEN connection closes sockets, and a new socket gets events', async () => {
    const [a, b] = await createFriends(app, 2);
    const interrupted = await subscribeToEvents(socketApp, b.token);
    await queryRows(
      app,
      `select pg_terminate_backend(pid) from pg_stat_activity
       where datname = current_database() and application_name = 'pitsplit-events'`,
    );
    expect(await interrupted.closeCode).toBe(1013);

    const resumed = await subscribeToEvents(socketApp, b.token);
    await createTrip(a, [b]);
    await resumed.waitForEvent('ledger.changed');
  });

  test('heartbeats are sent, and a socket that stops answering is dropped', async () => {
    const { token } = await createUser(app);
    vi.useFakeTimers({ toFake: ['setInterval'] });
    const instance = await startInstance();
    onTestFinished(async () => {
      vi.useRealTimers();
      await instance.close();
    });
    const connection = await subscribeToEvents(instance, token);

    // The client has no chance to answer the first ping before the second heartbeat is due.
    vi.advanceTimersByTime(2 * HEARTBEAT_INTERVAL_MS);
    expect(await connection.closeCode).toBe(1006);
    expect(connection.eventTypes).toEqual(['ready', 'heartbeat']);
  });
});

describe('closing', () => {
  test('an unknown token is refused', async () => {
    const connection = await openSocket(socketApp);
    connection.authenticate('unknown');
    expect(await connection.closeCode).toBe(UNAUTHORIZED_CLOSE_CODE);
  });

  test('signing other phones out closes their sockets only', async () => {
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
