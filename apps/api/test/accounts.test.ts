import { expect, test } from 'vitest';
import { useTestApp } from './support/app';
import { dumpDatabase } from './support/database';
import { createRoute, createTrip, createVehicle, getBalances } from './support/fixtures';
import {
  createClient,
  createFriends,
  createUser,
  expectRefusal,
  expectSuccess,
} from './support/users';

const app = await useTestApp();
const anonymous = createClient(app);

const createRecoveryCode = async (user) =>
  expectSuccess(await user.post('/me/recovery-code')).recoveryCode;

async function recoverAccount(recoveryCode) {
  return createClient(
    app,
    expectSuccess(await anonymous.post('/auth/recover', { recoveryCode })).token,
  );
}

test('health answers without a token', async () => {
  expect(await anonymous.getBody('/health')).toEqual({ status: 'ok' });
});

test('a new account has no invite code', async () => {
  const user = createClient(app, (await anonymous.post('/auth/anonymous')).body.token);
  expect(await user.getBody('/me')).toMatchObject({ displayName: null, inviteCode: null });
});

test('the first name assigns an invite code', async () => {
  expect((await createUser(app)).inviteCode).toMatch(/^[A-HJ-NP-Z2-9]{6}$/);
});

test('a later name keeps the invite code', async () => {
  const user = await createUser(app);
  expect((await user.patch('/me', { displayName: 'Bo' })).body.inviteCode).toBe(user.inviteCode);
});

test.each(['Zoë', '李明', 'Ace 🏁', '🏁'.repeat(16)])(
  'the name %s is kept as typed, trimmed',
  async (name) => {
    const user = await createUser(app, ` ${name} `);
    expect((await user.getBody('/me')).displayName).toBe(name);
  },
);

test('a profile update changes only the given fields', async () => {
  const user = await createUser(app);
  await user.patch('/me', { currency: 'EUR', distanceUnit: 'mi' });
  expect((await user.patch('/me', {})).body).toMatchObject({
    displayName: 'Ace',
    currency: 'EUR',
    distanceUnit: 'mi',
  });
});

test.each([undefined, 'unknown'])('the token %s is refused', async (token) => {
  expectRefusal(await createClient(app, token).get('/me'), 401, 'unauthorized');
});

test('tokens and recovery codes are stored hashed', async () => {
  const user = await createUser(app);
  const recoveryCode = await createRecoveryCode(user);
  const dump = await dumpDatabase(app);
  expect(dump).not.toContain(user.token);
  expect(dump).not.toContain(recoveryCode.replaceAll('-', ''));
});

test('a recovered account has its friends, balances, vehicles and routes', async () => {
  const [a, b] = await createFriends(app, 2);
  await createTrip(a, [b]);
  const [vehicle, route] = [await createVehicle(a), await createRoute(a)];

  const secondDevice = await recoverAccount((await createRecoveryCode(a)).toLowerCase());

  expect(await secondDevice.getBody('/me')).toMatchObject({ id: a.id, hasRecoveryCode: true });
  expect(await getBalances(secondDevice, b)).toEqual({ USD: 600 });
  expect(await secondDevice.getBody('/vehicles')).toEqual({ vehicles: [vehicle] });
  expect(await secondDevice.getBody('/routes')).toEqual({ routes: [route] });
});

test('a new recovery code replaces the old one', async () => {
  const user = await createUser(app);
  const recoveryCode = await createRecoveryCode(user);
  await createRecoveryCode(user);
  expectRefusal(
    await anonymous.post('/auth/recover', { recoveryCode }),
    404,
    'unknown_recovery_code',
  );
});

test('deleting other sessions keeps only the calling one', async () => {
  const user = await createUser(app);
  const secondDevice = await recoverAccount(await createRecoveryCode(user));
  expectSuccess(await secondDevice.delete('/me/other-sessions'));
  expectRefusal(await user.get('/me'), 401, 'unauthorized');
  expect((await secondDevice.getBody('/me')).id).toBe(user.id);
});

test('a replaced invite code stops working', async () => {
  const [a, b] = [await createUser(app), await createUser(app)];
  const { inviteCode } = expectSuccess(await a.post('/me/invite-code'));
  expectRefusal(await b.post('/friends', { code: a.inviteCode }), 404, 'unknown_invite_code');
  expectSuccess(await b.post('/friends', { code: inviteCode }));
});
