import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import {
  apiUrl,
  bindApi,
  createFriends,
  createNamelessApi,
  expectRefusal,
  findEntry,
  logTrip,
  payDebt,
} from './test/fixtures';

test('health needs no token', async () => {
  expect(await bindApi().getHealth()).toEqual({ status: 'ok' });
});

test.each([undefined, 'unknown'])('the token %s is unauthorized', async (token) => {
  await expectRefusal(bindApi(token).getProfile(), 401, 'unauthorized');
});

test('a new account has the default profile', async () => {
  expect(await (await createNamelessApi()).getProfile()).toMatchObject({
    displayName: null,
    inviteCode: null,
    distanceUnit: 'km',
    currency: 'USD',
    hasRecoveryCode: false,
  });
});

test('the first name assigns an invite code', async () => {
  const api = await createNamelessApi();
  const { inviteCode } = await api.updateProfile({ body: { displayName: 'Ace' } });
  expect(inviteCode).toMatch(/^[A-HJ-NP-Z2-9]{6}$/);
});

test('a profile update keeps the invite code', async () => {
  const [{ api, inviteCode }] = await createFriends('Ace');
  const body = { displayName: 'Zoë', distanceUnit: 'mi', currency: 'GBP' };
  expect(await api.updateProfile({ body })).toMatchObject({ ...body, inviteCode });
});

test('a name is trimmed', async () => {
  const api = await createNamelessApi();
  expect((await api.updateProfile({ body: { displayName: ' Ace ' } })).displayName).toBe('Ace');
});

test('an emoji counts as one character of a name', async () => {
  const api = await createNamelessApi();
  const displayName = '🏁'.repeat(16);
  expect((await api.updateProfile({ body: { displayName } })).displayName).toBe(displayName);
});

test.each([' ', 'a'.repeat(17), 'A\u0000', 7])('the name %j is invalid', async (displayName) => {
  const api = await createNamelessApi();
  await expectRefusal(api.updateProfile({ body: { displayName } }), 400, 'validation_failed');
});

test('an oversized body is refused', async () => {
  const api = await createNamelessApi();
  const body = { displayName: 'a'.repeat(70_000) };
  await expectRefusal(api.updateProfile({ body }), 413, 'payload_too_large');
});

test('an unknown path answers with the error body', async () => {
  const response = await fetch(`${apiUrl}/unknown`);
  expect([response.status, (await response.json()).code]).toEqual([404, 'not_found']);
});

test('a typed invite code makes both users friends', async () => {
  const [ace] = await createFriends('Ace');
  const [bea] = await createFriends('Bea');
  const code = `${bea.inviteCode.slice(0, 3)}-${bea.inviteCode.slice(3)}`.toLowerCase();
  expect(await ace.api.addFriend({ body: { code } })).toEqual({
    user: { id: bea.userId, displayName: 'Bea' },
  });
  expect(await findEntry(bea, ace)).toEqual({
    user: { id: ace.userId, displayName: 'Ace' },
    kind: 'account',
    isFriend: true,
    isOwnGuest: false,
    isBlocked: false,
    paymentDetails: null,
    tripCount: 0,
    balances: [],
    guestBalances: [],
    lastSettlements: [],
  });
});

test.each([
  [409, 'own_invite_code', ({ ace }) => ace.inviteCode],
  [409, 'already_friends', ({ bea }) => bea.inviteCode],
  [400, 'validation_failed', () => 'OOOOOO'],
])('adding a friend can fail with %i %s', async (status, code, getInviteCode) => {
  const [ace, bea] = await createFriends('Ace', 'Bea');
  await expectRefusal(
    ace.api.addFriend({ body: { code: getInviteCode({ ace, bea }) } }),
    status,
    code,
  );
});

test('adding a friend needs a name', async () => {
  const [bea] = await createFriends('Bea');
  const api = await createNamelessApi();
  await expectRefusal(api.addFriend({ body: { code: bea.inviteCode } }), 409, 'name_required');
});

test('a friend can be removed only once the balance is settled', async () => {
  const [ace, bea] = await createFriends('Ace', 'Bea');
  const path = { userId: bea.userId };
  await logTrip(ace, [bea]);
  await expectRefusal(ace.api.removeFriend({ path }), 409, 'open_balance');
  await payDebt(bea, ace, 600);
  await ace.api.removeFriend({ path });
  expect(await findEntry(bea, ace)).toBeUndefined();
});

test('removing someone who is not a friend is not found', async () => {
  const [ace] = await createFriends('Ace');
  await expectRefusal(ace.api.removeFriend({ path: { userId: randomUUID() } }), 404, 'not_found');
});

test('a deleted account loses its session', async () => {
  const [ace] = await createFriends('Ace');
  await ace.api.deleteAccount();
  await expectRefusal(ace.api.getProfile(), 401, 'unauthorized');
});

test('a deleted account keeps its balances under another name', async () => {
  const [ace, bea] = await createFriends('Ace', 'Bea');
  await logTrip(ace, [bea]);
  await ace.api.deleteAccount();
  expect(await findEntry(bea, ace)).toMatchObject({
    user: { displayName: 'RETIRED PLAYER' },
    kind: 'deleted',
    isFriend: false,
    balances: [{ currency: 'USD', netCents: -600 }],
  });
});
