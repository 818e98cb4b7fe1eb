import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { useTestApp } from './support/app';
import { dumpDatabase, queryRows } from './support/database';
import { createClient, createUser, expectRefusal, expectSuccess } from './support/users';

const app = await useTestApp();
const anonymous = createClient(app);

const createPendingCode = async (user) =>
  expectSuccess(await user.post('/me/recovery-code/pending')).recoveryCode;
const confirmCode = (user, recoveryCode) =>
  user.post('/me/recovery-code/confirm', { recoveryCode });
const recoverAccount = (recoveryCode) => anonymous.post('/auth/recover', { recoveryCode });
const expectUnknownCode = (response) => expectRefusal(response, 404, 'unknown_recovery_code');

async function signIn(recoveryCode) {
  return createClient(app, expectSuccess(await recoverAccount(recoveryCode)).token);
}

async function createUserWithCode() {
  const user = await createUser(app);
  const oldCode = await createPendingCode(user);
  expectSuccess(await confirmCode(user, oldCode));
  return { user, oldCode };
}

describe('a pending code', () => {
  test('leaves the old code valid', async () => {
    const { user, oldCode } = await createUserWithCode();
    await createPendingCode(user);
    expectSuccess(await recoverAccount(oldCode));
  });

  test('is not reported by the profile', async () => {
    const user = await createUser(app);
    await createPendingCode(user);
    expect((await user.get('/me')).body.hasRecoveryCode).toBe(false);
  });

  test('is stored hashed', async () => {
    const code = await createPendingCode(await createUser(app));
    expect(await dumpDatabase(app)).not.toContain(code.replaceAll('-', ''));
  });

  test('is confirmed by restoring the account with it', async () => {
    const user = await createUser(app);
    const newPhone = await signIn(await createPendingCode(user));
    expect((await newPhone.get('/me')).body).toMatchObject({ id: user.id, hasRecoveryCode: true });
  });

  test('stays confirmable after a recovery with the old code', async () => {
    const { user, oldCode } = await createUserWithCode();
    const newCode = await createPendingCode(user);
    await signIn(oldCode);
    expectSuccess(await confirmCode(user, newCode));
  });

  test.each([
    ['a newer pending code', (user) => user.post('/me/recovery-code/pending')],
    ['POST /me/recovery-code', (user) => user.post('/me/recovery-code')],
    ['the revocation of its session', (_user, phone) => phone.delete('/me/other-sessions')],
    [
      'a code confirmed on another phone',
      async (_user, phone) => confirmCode(phone, await createPendingCode(phone)),
    ],
  ])('is invalidated by %s', async (_cause, sendRequest) => {
    const { user, oldCode } = await createUserWithCode();
    const otherPhone = await signIn(oldCode);
    const pendingCode = await createPendingCode(user);
    expectSuccess(await sendRequest(user, otherPhone));
    expectUnknownCode(await recoverAccount(pendingCode));
  });

  test('is erased with the account', async () => {
    const countPendingCodes = async () =>
      (await queryRows(app, 'select from pending_recovery_codes')).length;
    const countBefore = await countPendingCodes();
    const user = await createUser(app);
    await createPendingCode(user);
    expectSuccess(await user.delete('/me'));
    expect(await countPendingCodes()).toBe(countBefore);
  });
});

describe('a confirmation', () => {
  test('returns a profile that has a code', async () => {
    const user = await createUser(app);
    const response = await confirmCode(user, await createPendingCode(user));
    expect(response.body.hasRecoveryCode).toBe(true);
  });

  test('invalidates the old code', async () => {
    const { user, oldCode } = await createUserWithCode();
    await confirmCode(user, await createPendingCode(user));
    expectUnknownCode(await recoverAccount(oldCode));
  });

  test('succeeds when it is repeated', async () => {
    const { user, oldCode } = await createUserWithCode();
    expectSuccess(await confirmCode(user, oldCode));
  });

  test('is refused when a late copy follows a newer confirmation', async () => {
    const { user, oldCode } = await createUserWithCode();
    await confirmCode(user, await createPendingCode(user));
    expectUnknownCode(await confirmCode(user, oldCode));
  });

  test("is refused for another account's pending code", async () => {
    const otherCode = await createPendingCode(await createUser(app));
    expectUnknownCode(await confirmCode(await createUser(app), otherCode));
  });
});

describe('the account status', () => {
  const getStatus = async (userId) =>
    expectSuccess(await anonymous.get(`/auth/account-status?userId=${userId}`));

  test('reports a deleted account', async () => {
    const user = await createUser(app);
    await user.delete('/me');
    expect(await getStatus(user.id)).toEqual({ isDeleted: true });
  });

  test('is the same for a live account and an unknown id', async () => {
    const { id } = await createUser(app);
    const statuses = [await getStatus(id), await getStatus(randomUUID())];
    expect(statuses).toEqual([{ isDeleted: false }, { isDeleted: false }]);
  });
});
