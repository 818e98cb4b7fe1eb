import { describe, expect, onTestFinished, test } from 'vitest';
import { loadConfig } from '../src/config';
import { useTestApp } from './support/app';
import { queryRows, runAdminStatement } from './support/database';
import { buildTrip, getBalances } from './support/fixtures';
import { createFriends, createUser, expectRefusal } from './support/users';

const logLines = [];
const app = await useTestApp({ LOG_LEVEL: 'trace' }, { write: (line) => logLines.push(line) });
const databaseName = new URL(app.config.databaseUrl).pathname.slice(1);

describe('configuration', () => {
  const DATABASE_URL = 'postgres://localhost/pitsplit';

  test('only DATABASE_URL is required, and an empty variable is unset', () => {
    expect(loadConfig({ DATABASE_URL, VALHALLA_URL: '' })).toMatchObject({
      port: 3000,
      valhallaUrl: undefined,
      trustProxy: false,
      rateLimitMultiplier: 1,
    });
  });

  test.each([
    ['DATABASE_URL', ''],
    ['PORT', '70000'],
    ['PHOTON_URL', 'localhost:2322'],
    ['TRUST_PROXY', '1'],
    ['RATE_LIMIT_MULTIPLIER', '0'],
  ])('%s=%s is refused by name', (name, value) => {
    expect(() => loadConfig({ DATABASE_URL, [name]: value })).toThrow(name);
  });
});

test('replies have security headers', async () => {
  expect((await app.inject('/health')).headers['x-content-type-options']).toBe('nosniff');
});

test.each(['/health', '/ledger', '/unknown'])('the reply to %s may not be cached', async (url) => {
  expect((await app.inject(url)).headers['cache-control']).toBe('no-store');
});

test('logs hold no token, search text, client address or SQL parameter', async () => {
  const [a, b] = await createFriends(app, 2);
  await queryRows(app, "alter table trips add constraint failing check (origin_label !~ 'Street')");
  onTestFinished(() => queryRows(app, 'alter table trips drop constraint failing'));

  await a.get('/trips?q=Private+Street');
  await a.get('/unknown?q=Private+Street');
  expectRefusal(
    await a.post('/trips', buildTrip(a, [b], { originLabel: 'Private Street' })),
    500,
    'internal_error',
  );

  const log = logLines.join('');
  expect(log).toContain('"constraint":"failing"');
  for (const secret of [a.token, 'Private', '127.0.0.1']) expect(log).not.toContain(secret);
});

describe('database failures', () => {
  const terminateConnections = (condition = 'true') =>
    runAdminStatement(
      `select pg_terminate_backend(pid, 5000) from pg_stat_activity
       where datname = '${databaseName}' and ${condition}`,
    );

  test('an outage is a 503 and never a 401, and the session outlives it', async () => {
    const user = await createUser(app);
    await runAdminStatement(`alter database ${databaseName} allow_connections false`);
    await terminateConnections();
    const responses = [await user.get('/me'), await user.get('/health')];
    await runAdminStatement(`alter database ${databaseName} allow_connections true`);

    for (const response of responses) expectRefusal(response, 503, 'database_unavailable');
    expect((await user.read('/me')).id).toBe(user.id);
  });

  test('a connection lost during a write is a 503, and the retry counts once', async () => {
    const [a, b] = await createFriends(app, 2);
    const input = buildTrip(a, [b]);
    const blocker = await app.db.$client.connect();
    await blocker.query('begin; lock table user_totals');

    const interrupted = a.post('/trips', input);
    await expect
      .poll(async () => (await terminateConnections("wait_event_type = 'Lock'")).rowCount)
      .toBe(1);
    await blocker.query('rollback');
    blocker.release();

    expectRefusal(await interrupted, 503, 'database_unavailable');
    await a.post('/trips', input);
    expect(await getBalances(a, b)).toEqual({ USD: 600 });
  });
});
