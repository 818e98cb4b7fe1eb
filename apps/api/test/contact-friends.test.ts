import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { useTestApp } from './support/app';
import { createTrip, getLedgerEntry } from './support/fixtures';
import { createGroupGuest, createGroupOfStrangers } from './support/groups';
import { blockUser, captureNotifications } from './support/notifications';
import {
  addFriend,
  createFriends,
  createIdempotencyHeader,
  createUser,
  expectRefusal,
  expectSuccess,
} from './support/users';

const app = await useTestApp();

const addContact = (user, contact, headers?) =>
  user.post(`/friends/${contact.id}`, undefined, headers);

describe('POST /friends/:userId', () => {
  test('befriends someone from a shared trip, on both sides', async () => {
    const [creator, a] = await createFriends(app, 2);
    const b = await createUser(app, 'Bo');
    await addFriend(b, creator);
    await createTrip(creator, [a, b]);
    expect((await addContact(a, b)).body).toEqual({ user: { id: b.id, displayName: 'Bo' } });
    expect((await getLedgerEntry(b, a)).isFriend).toBe(true);
  });

  test('befriends a fellow member, and tells them', async () => {
    const [a, b] = (await createGroupOfStrangers(app, 2)).members;
    expect(await captureNotifications(b, () => addContact(a, b))).toMatchObject([
      { type: 'friend_added', actor: { id: a.id } },
    ]);
  });

  test('succeeds again when it is replayed', async () => {
    const [a, b] = (await createGroupOfStrangers(app, 2)).members;
    const headers = createIdempotencyHeader();
    await addContact(a, b, headers);
    expectSuccess(await addContact(a, b, headers));
  });

  test('refuses a friend', async () => {
    const [a, b] = (await createGroupOfStrangers(app, 2)).members;
    await addFriend(a, b);
    expectRefusal(await addContact(a, b), 409, 'already_friends');
  });

  test('refuses the caller and a guest', async () => {
    const { group, members } = await createGroupOfStrangers(app, 1);
    const [a] = members;
    expectRefusal(await addContact(a, a), 404, 'not_found');
    expectRefusal(await addContact(a, await createGroupGuest(a, group)), 404, 'not_found');
  });

  test('refuses an unrelated account and a blocker as it does an unknown id', async () => {
    const [a, blocker] = (await createGroupOfStrangers(app, 2)).members;
    await blockUser(blocker, a);
    const response = await addContact(a, { id: randomUUID() });
    expectRefusal(response, 404, 'not_found');
    expect(await addContact(a, await createUser(app))).toEqual(response);
    expect(await addContact(a, blocker)).toEqual(response);
  });
});
