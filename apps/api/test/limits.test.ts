import { randomUUID } from 'node:crypto';
import { LIMITS } from '@pitsplit/shared';
import { beforeAll, beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { RATE_LIMITS, SERVER_LIMITS, WRONG_CODE_LIMITS } from '../src/limits';
import { buildTestApp, useTestApp } from './support/app';
import { queryRows } from './support/database';
import { buildRoute, buildTrip, buildVehicle } from './support/fixtures';
import { subscribeToEvents } from './support/sockets';
import {
  createClient,
  createGuest,
  createUser,
  expectRefusal,
  expectSuccess,
} from './support/users';

const app = await useTestApp();

const WRONG_RECOVERY = { recoveryCode: 'Z'.repeat(24) };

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

  describe('an account at the friend limit', () => {
    let full;

    beforeAll(async () => {
      full = await createUser(app);
      await queryRows(
        app,
        `with added as (insert into users (display_name) select 'Friend' from generate_series(1, $2) returning id)
         insert into friendships (user_a, user_b) select least(id, $1), greatest(id, $1) from added`,
        [full.id, LIMITS.friends],
      );
    });

    test('cannot add a friend', async () => {
      const { inviteCode } = await createUser(app);
      expectRefusal(await full.post('/friends', { code: inviteCode }), 409, 'limit_reached');
    });

    test('cannot be added', async () => {
      const other = await createUser(app);
      expectRefusal(await other.post('/friends', { code: full.inviteCode }), 409, 'limit_reached');
    });

    test('can publish an event that needs several NOTIFY payloads', async () => {
      expectSuccess(await full.patch('/me', { displayName: 'Popular' }));
    });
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

  describe('after unknown tokens have exceeded the rate of their address', () => {
    async function exceedRate() {
      const strictApp = await buildStrictApp(RATE_LIMITS.default);
      await sendRepeatedly(3, (index) => createClient(strictApp, `unknown${index}`).get('/me'));
      return strictApp;
    }

    test('another unknown token is refused', async () => {
      const client = createClient(await exceedRate(), 'unknown');
      expectRefusal(await client.get('/me'), 429, 'rate_limited');
    });

    test('an account at that address is served', async () => {
      const { token } = await createUser(app);
      expectSuccess(await createClient(await exceedRate(), token).get('/me'));
    });

    test('a recovery code is still checked', async () => {
      const response = await createClient(await exceedRate()).post('/auth/recover', WRONG_RECOVERY);
      expectRefusal(response, 404, 'unknown_recovery_code');
    });

    test('a socket still opens', async () => {
      const strictApp = await exceedRate();
      await strictApp.listen({ host: '127.0.0.1', port: 0 });
      const { eventTypes } = await subscribeToEvents(strictApp, (await createUser(app)).token);
      expect(eventTypes).toEqual(['ready']);
    });
  });

  test('one public route at its limit does not block another', async () => {
    const client = createClient(await buildStrictApp(RATE_LIMITS.default));
    expect(await sendRepeatedly(3, () => client.get('/events'))).toContain(429);
    expectRefusal(await client.post('/auth/recover', WRONG_RECOVERY), 404, 'unknown_recovery_code');
  });

  test('/health has no rate limit', async () => {
    const client = createClient(await buildStrictApp(RATE_LIMITS.default));
    expect(await sendRepeatedly(3, () => client.get('/health'))).toEqual([200, 200, 200]);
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
    ['', [200, 200, 200]],
    ['10.0.0.0/8', [200, 200, 429]],
    ['false', [200, 200, 429]],
  ])(
    'with TRUST_PROXY=%j, three forwarded addresses get %j',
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

  beforeEach(() => queryRows(app, 'delete from code_attempts'));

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

  async function createBlockedUser() {
    const user = await createUser(app);
    await sendRepeatedly(perAddress, () => enterCode(user));
    return user;
  }

  test('a blocked account cannot use a correct code', async () => {
    const { inviteCode } = await createUser(app);
    expectRefusal(await enterCode(await createBlockedUser(), inviteCode), 429, 'too_many_attempts');
  });

  test('a blocked account does not block its address', async () => {
    await createBlockedUser();
    const { inviteCode } = await createUser(app);
    expectSuccess(await enterCode(await createUser(app), inviteCode));
  });

  test('a block ends with its window', async () => {
    const blocked = await createBlockedUser();
    await queryRows(app, "update code_attempts set expires_at = now() - interval '1 second'");
    expectSuccess(await enterCode(blocked, (await createUser(app)).inviteCode));
  });

  test('simultaneous correct codes from one address are all accepted', async () => {
    const users = await Promise.all(Array.from({ length: 2 * perAddress }, () => createUser(app)));
    // Each user adds the next one.
    const responses = await Promise.all(
      users.map((user, index) => enterCode(user, users[(index + 1) % users.length].inviteCode)),
    );
    expect(responses.filter(({ status }) => status !== 200)).toEqual([]);
  });

  test('correct codes do not count', async () => {
    const user = await createUser(app);
    const statuses = await sendRepeatedly(perAccount + 1, async () =>
      enterCode(user, (await createUser(app)).inviteCode),
    );
    expect(new Set(statuses)).toEqual(new Set([200]));
  });

  test('wrong recovery codes are counted for each address', async () => {
    const recover = (address) =>
      createClient(app).post('/auth/recover', WRONG_RECOVERY, forwardFor(address));
    await sendRepeatedly(perAddress, () => recover('192.0.2.2'));
    expectRefusal(await recover('192.0.2.2'), 429, 'too_many_attempts');
    expectRefusal(await recover('192.0.2.3'), 404, 'unknown_recovery_code');
  });
});
