import { expect, test } from 'vitest';
import {
  createFriends,
  createNamelessApi,
  editTrip,
  expectRefusal,
  logTrip,
} from '../test/fixtures';

test('a replaced invite code no longer works', async () => {
  const [ace] = await createFriends('Ace');
  const [bea] = await createFriends('Bea');
  await ace.api.replaceInviteCode();
  await expectRefusal(
    bea.api.addFriend({ body: { code: ace.inviteCode } }),
    404,
    'unknown_invite_code',
  );
});

test('replacing the invite code needs a name', async () => {
  await expectRefusal((await createNamelessApi()).replaceInviteCode(), 409, 'name_required');
});

test('deleting other sessions keeps the current one', async () => {
  const [ace] = await createFriends('Ace');
  await ace.api.deleteOtherSessions();
  expect((await ace.api.getProfile()).id).toBe(ace.userId);
});

test('the eleventh attempt after ten wrong codes is refused', async () => {
  const [ace] = await createFriends('Ace');
  const submitCode = () => ace.api.addFriend({ body: { code: 'ZZZZZZ' } });
  for (let count = 0; count < 10; count++)
    await expectRefusal(submitCode(), 404, 'unknown_invite_code');
  await expectRefusal(submitCode(), 429, 'too_many_attempts');
});

test('the trips of a deleted account lose their addresses and revisions', async () => {
  const [ace, bea] = await createFriends('Ace', 'Bea');
  const trip = await logTrip(ace, [bea], { destLat: 45 });
  await editTrip(ace, trip, { price: 2 });
  await ace.api.deleteAccount();
  const path = { id: trip.id };
  expect(await bea.api.getTrip({ path })).toMatchObject({
    destLabel: '',
    destLat: null,
    vehicleSnapshot: { nickname: '' },
    totalCost: 1600,
  });
  expect((await bea.api.listTripRevisions({ path })).revisions).toEqual([]);
});
