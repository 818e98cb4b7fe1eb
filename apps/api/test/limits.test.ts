import { randomUUID } from 'node:crypto';
import { LIMITS } from '@pitsplit/shared';
import { describe, expect, onTestFinished, test } from 'vitest';
import { RATE_LIMITS, SERVER_LIMITS, WRONG_CODE_LIMITS } from '../src/limits';
import { buildTestApp, useTestApp } from './support/app';
import { queryRows } from './support/database';
import { buildRoute, buildTrip, buildVehicle } from './support/fixtures';
import {
  createClient,
  createGuest,
  createUser,
  expectRefusal,
  expectSuccess,
} from './support/users';

const app = await useTestApp({ TRUST_PROXY: '127.0.0.1' });

const forwardFor = (address) => ({ 'x-forwarded-for': address });

async function sendRepeatedly(count, sendRequest) {
  const statuses = [];
  for (let index = 0; index < count; index++) statuses.push((await sendRequest(index)).status);
  return statuses;
}

describe('sizes and counts', () => {
  test('an oversized body is refused', async () => {
    const user = await createUser(app);
    const displayName = 'a'.repeat(SERVER_LIMITS.bodyBytes);
    expectRefusal(await user.patch('/me', { displayName }), 413, 'payload_too_large');
  });

  test.each([
    ['/vehicles', LIMITS.vehicles, buildVehicle],
    ['/routes', LIMITS.savedRoutes, buildRoute],
    ['/guests', LIMITS.guests, () => ({ id: randomUUID(), displayName: 'Gran' })],
  ])('%s holds at most %i, also under simultaneous creates', async (path, limit, buildInput) => {
    const user = await createUser(app);
    await sendRepeatedly(limit - 2, () => user.post(path, buildInput()));
    const responses = await Promise.all(
      Array.from({ length: 4 }, () => user.post(path, buildInput())),
    );
    expect(responses.filter(({ body }) => body.code === 'limit_reached')).toHaveLength(2);
  });

  test('an account at the friend limit can neither add nor be added', async () => {
    const [full, other] = [await createUser(app), await createUser(app)];
    await queryRows(
      app,
      `with added as (insert into users (display_name) select 'Friend' from generate_series(1, $2) returning id)
       insert into friendships (user_a, user_b) select least(id, $1), greatest(id, $1) from added`,
      [full.id, LIMITS.friends],
    );
    expectRefusal(await full.post('/friends', { code: other.inviteCode }), 409, 'limit_reached');
    expectRefusal(await other.post('/friends', { code: full.inviteCode }), 409, 'limit_reached');
    // The notification to this many friends needs more than one NOTIFY payload.
    expectSuccess(await full.patch('/me', { displayName: 'Popular' }));
  });

  test('a trip holds at most the participant limit', async () => {
    const owner = await createUser(app);
    const guests = await Promise.all(
      Array.from({ length: LIMITS.maxParticipants }, () => createGuest(owner)),
    );
    expectRefusal(await owner.post('/trips', buildTrip(owner, guests)), 400, 'validation_failed');
    expectSuccess(await owner.post('/trips', buildTrip(owner, guests.slice(1))));
  });
});

describe('request rates', () => {
  /** A second instance on the same database, whose `rateLimit` allows two requests. */
  async function buildStrictApp(rateLimit, environment = {}) {
    const RATE_LIMIT_MULTIPLIER = String(1.5 / rateLimit.max);
    const strictApp = await buildTestApp(app.config.databaseUrl, {
      RATE_LIMIT_MULTIPLIER,
      ...environment,
    });
    onTestFinished(() => strictApp.close());
    return strictApp;
  }

  test('accounts on one network are limited separately', async () => {
    const strictApp = await buildStrictApp(RATE_LIMITS.default);
    const [a, b] = [await createUser(app), await createUser(app)].map(({ token }) =>
      createClient(strictApp, token),
    );
    expect(await sendRepeatedly(2, () => a.get('/me'))).toEqual([200, 200]);
    expectRefusal(await a.get('/me'), 429, 'rate_limited');
    expectSuccess(await b.get('/me'));
  });

  test('unknown tokens are limited by address, and do not block its accounts', async () => {
    const strictApp = await buildStrictApp(RATE_LIMITS.default);
    const { token } = await createUser(app);
    const statuses = await sendRepeatedly(3, (index) =>
      createClient(strictApp, `unknown${index}`).get('/me'),
    );
    expect(statuses).toEqual([401, 401, 429]);
    expectSuccess(await createClient(strictApp, token).get('/me'));
  });

  test('exports have a rate of their own', async () => {
    const client = createClient(
      await buildStrictApp(RATE_LIMITS.export),
      (await createUser(app)).token,
    );
    expect(await sendRepeatedly(3, () => client.get('/export'))).toEqual([200, 200, 429]);
    expectSuccess(await client.get('/me'));
  });

  test.each([
    ['127.0.0.1', [200, 200, 200]],
    ['false', [200, 200, 429]],
  ])(
    'with TRUST_PROXY=%s, three forwarded addresses get %j',
    async (TRUST_PROXY, expectedStatuses) => {
      const client = createClient(
        await buildStrictApp(RATE_LIMITS.accountCreation, { TRUST_PROXY }),
      );
      const createAccount = (index) =>
        client.post('/auth/anonymous', undefined, forwardFor(`192.0.2.${index}`));
      expect(await sendRepeatedly(3, createAccount)).toEqual(expectedStatuses);
    },
  );
});

describe('wrong codes', () => {
  const { perAccount, perAddress } = WRONG_CODE_LIMITS;
  const enterCode = (user, code = 'ZZZZZZ') =>
    user.post('/friends', { code }, forwardFor('192.0.2.1'));

  test('simultaneous guesses on two instances share one count', async () => {
    const secondApp = await buildTestApp(app.config.databaseUrl);
    onTestFinished(() => secondApp.close());
    const user = await createUser(app);
    const clients = [user, createClient(secondApp, user.token)];
    const responses = await Promise.all(
      Array.from({ length: 2 * perAccount }, (_, index) => enterCode(clients[index % 2])),
    );
    expect(responses.filter(({ body }) => body.code === 'unknown_invite_code')).toHaveLength(
      perAccount,
    );
  });

  test('a blocked account waits out the window, and does not block its network', async () => {
    const [blocked, neighbour, friend] = [
      await createUser(app),
      await createUser(app),
      await createUser(app),
    ];
    await sendRepeatedly(perAddress, () => enterCode(blocked));
    expectRefusal(await enterCode(blocked, friend.inviteCode), 429, 'too_many_attempts');
    expectSuccess(await enterCode(neighbour, friend.inviteCode));

    await queryRows(app, "update code_attempts set expires_at = now() - interval '1 second'");
    expectSuccess(await enterCode(blocked, friend.inviteCode));
  });

  test('right codes do not count', async () => {
    const user = await createUser(app);
    const statuses = await sendRepeatedly(perAccount + 1, async () =>
      enterCode(user, (await createUser(app)).inviteCode),
    );
    expect(new Set(statuses)).toEqual(new Set([200]));
  });

  test('wrong recovery codes are counted for each address', async () => {
    const recover = (address) =>
      createClient(app).post(
        '/auth/recover',
        { recoveryCode: 'Z'.repeat(24) },
        forwardFor(address),
      );
    await sendRepeatedly(perAddress, () => recover('192.0.2.2'));
    expectRefusal(await recover('192.0.2.2'), 429, 'too_many_attempts');
    expectRefusal(await recover('192.0.2.3'), 404, 'unknown_recovery_code');
  });
});
