import { describe, expect, onTestFinished, test } from 'vitest';
import { loadConfig } from '../src/config';
import { useTestApp } from './support/app';
import { queryRows } from './support/database';
import { buildTrip } from './support/fixtures';
import { createFriends, expectRefusal } from './support/users';

const logLines = [];
const app = await useTestApp({ LOG_LEVEL: 'trace' }, { write: (line) => logLines.push(line) });

describe('configuration', () => {
  const DATABASE_URL = 'postgres://localhost/pitsplit';

  test('only DATABASE_URL is required', () => {
    expect(loadConfig({ DATABASE_URL })).toMatchObject({
      port: 3000,
      trustProxy: 'loopback',
      rateLimitMultiplier: 1,
    });
  });

  test('an empty variable is unset', () => {
    expect(loadConfig({ DATABASE_URL, VALHALLA_URL: '' }).valhallaUrl).toBeUndefined();
  });

  test.each([
    ['DATABASE_URL', ''],
    ['PORT', '70000'],
    ['PHOTON_URL', 'localhost:2322'],
    ['TRUST_PROXY', '1'],
    ['SUPPORT_CONTACT', 'the front desk'],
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
