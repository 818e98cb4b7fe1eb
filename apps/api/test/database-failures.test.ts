import { sql } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { runInTransaction } from '../src/db/client';
import { isDatabaseUnavailable } from '../src/db/errors';
import { DATABASE_LIMITS } from '../src/limits';
import { useTestApp } from './support/app';
import { runAdminStatement } from './support/database';
import { buildTrip, getBalances } from './support/fixtures';
import { createFriends, createUser, expectRefusal } from './support/users';

const app = await useTestApp();
const pool = app.db.$client;
const databaseName = new URL(app.config.databaseUrl).pathname.slice(1);

const terminateConnections = (condition = 'true') =>
  runAdminStatement(
    `select pg_terminate_backend(pid, 5000) from pg_stat_activity
     where datname = '${databaseName}' and ${condition}`,
  );

async function sendDuringOutage(sendRequest) {
  await runAdminStatement(`alter database ${databaseName} allow_connections false`);
  await terminateConnections();
  const response = await sendRequest();
  await runAdminStatement(`alter database ${databaseName} allow_connections true`);
  return response;
}

describe('an outage', () => {
  test.each(['/me', '/health'])('makes %s answer 503', async (url) => {
    const user = await createUser(app);
    expectRefusal(await sendDuringOutage(() => user.get(url)), 503, 'database_unavailable');
  });

  test('does not end a session', async () => {
    const user = await createUser(app);
    await sendDuringOutage(() => user.get('/me'));
    expect((await user.get('/me')).body.id).toBe(user.id);
  });
});

describe('a write whose connection is lost', () => {
  async function interruptTrip(creator, input) {
    const blocker = await pool.connect();
    await blocker.query('begin; lock table trip_participants');
    const response = creator.post('/trips', input);
    await expect
      .poll(async () => (await terminateConnections("wait_event_type = 'Lock'")).rowCount)
      .toBe(1);
    await blocker.query('rollback');
    blocker.release();
    return response;
  }

  test('answers 503', async () => {
    const [a, b] = await createFriends(app, 2);
    expectRefusal(await interruptTrip(a, buildTrip(a, [b])), 503, 'database_unavailable');
  });

  test('counts once after a retry', async () => {
    const [a, b] = await createFriends(app, 2);
    const input = buildTrip(a, [b]);
    await interruptTrip(a, input);
    await a.post('/trips', input);
    expect(await getBalances(a, b)).toEqual({ USD: 600 });
  });
});

describe('runInTransaction', () => {
  test('frees its pool slot when BEGIN fails', async () => {
    pool.once('acquire', (client) => client.connection.stream.destroy());
    await expect(runInTransaction(app.db, async () => {})).rejects.toThrow('begin');
    await expect.poll(() => pool.totalCount - pool.idleCount).toBe(0);
  });

  test('reports a connection that closes between statements as unavailability', async () => {
    const transaction = runInTransaction(app.db, async (tx) => {
      await terminateConnections("state = 'idle in transaction'");
      await tx.execute(sql`select 1`);
    });
    await expect(transaction).rejects.toSatisfy(isDatabaseUnavailable);
  });
});

test.each(['statementTimeoutMs', 'idleTimeoutMs', 'listenIntervalMs'])(
  '%s is below the socket timeout, which only a dead connection may reach',
  (name) => {
    expect(DATABASE_LIMITS[name]).toBeLessThan(DATABASE_LIMITS.socketTimeoutMs);
  },
);
