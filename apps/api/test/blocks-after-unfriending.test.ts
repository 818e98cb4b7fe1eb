import { expect, test } from 'vitest';
import { useTestApp } from './support/app';
import { blockUser } from './support/notifications';
import { addFriend, createUser, expectRefusal, expectSuccess } from './support/users';

const app = await useTestApp();

test('a user can block someone who added them as a friend and removed them again', async () => {
  const [user, stranger] = [await createUser(app), await createUser(app)];
  await addFriend(stranger, user);
  expectSuccess(await stranger.delete(`/friends/${user.id}`));
  await blockUser(user, stranger);

  const response = await stranger.post('/friends', { code: user.inviteCode });
  expectRefusal(response, 404, 'unknown_invite_code');
  expect((await user.getBody('/blocks')).users.map(({ id }) => id)).toEqual([stranger.id]);
});
