import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { notifications } from '../src/db/schema';
import { useTestApp } from './support/app';
import { createTrip, readAllPages } from './support/fixtures';
import {
  createExpense,
  createGroupOfStrangers,
  createGroupPayment,
  joinGroup,
  leaveGroup,
} from './support/groups';
import {
  captureNotifications,
  getNotificationPage,
  listNotifications,
} from './support/notifications';
import { subscribeToEvents } from './support/sockets';
import {
  addFriend,
  createFriends,
  createUser,
  expectRefusal,
  expectSuccess,
} from './support/users';

const app = await useTestApp();
await app.listen({ host: '127.0.0.1', port: 0 });

/** A user who has one item for each of `tripCount` trips, and no other. */
async function createRider(tripCount: number) {
  const [driver, rider] = [await createUser(app), await createUser(app, 'Bo')];
  await addFriend(rider, driver);
  for (let index = 0; index < tripCount; index++) await createTrip(driver, [rider]);
  return { driver, rider };
}

const markRead = async (user, readId: number) =>
  expectSuccess(await user.post('/notifications/read', { readId }));

describe('GET /notifications', () => {
  test('is empty for a new account', async () => {
    expect(await getNotificationPage(await createUser(app))).toEqual({
      items: [],
      unreadCount: 0,
      readId: 0,
      nextCursor: null,
    });
  });

  test('lists a back-dated trip first', async () => {
    const { driver, rider } = await createRider(1);
    const { id } = await createTrip(driver, [rider], { tripAt: '2021-01-01T09:00:00+00:00' });
    expect((await listNotifications(rider))[0].trip.id).toBe(id);
  });

  test('pages through every item once', async () => {
    const { rider } = await createRider(6);
    const items = await readAllPages(rider, '/notifications?limit=2', 'items');
    expect(items.map(({ id }) => id)).toEqual([6, 5, 4, 3, 2, 1]);
  });

  test('counts the unread items beyond the page', async () => {
    const { rider } = await createRider(3);
    expect((await getNotificationPage(rider, '?limit=1')).unreadCount).toBe(3);
  });

  test('numbers the items of concurrent writes without gaps', async () => {
    const [rider, ...drivers] = await createFriends(app, 5);
    await Promise.all([...drivers, ...drivers].map((driver) => createTrip(driver, [rider])));
    const { items, unreadCount } = await getNotificationPage(rider);
    expect(items).toHaveLength(unreadCount);
  });

  test.each(['abc', '-1', '1.5', '9'.repeat(20)])('refuses the cursor %s', async (cursor) => {
    const user = await createUser(app);
    expectRefusal(await user.get(`/notifications?cursor=${cursor}`), 400, 'validation_failed');
  });

  test('shows the actor’s current name', async () => {
    const { driver, rider } = await createRider(1);
    await driver.patch('/me', { displayName: 'Renamed' });
    expect((await listNotifications(rider))[0].actor.displayName).toBe('Renamed');
  });
});

describe('the read position', () => {
  test('leaves newer items unread', async () => {
    const { rider } = await createRider(3);
    await markRead(rider, 2);
    expect(await getNotificationPage(rider)).toMatchObject({ readId: 2, unreadCount: 1 });
  });

  test('never moves back', async () => {
    const { rider } = await createRider(3);
    await markRead(rider, 3);
    await markRead(rider, 1);
    expect((await getNotificationPage(rider)).unreadCount).toBe(0);
  });

  test('never covers a future item', async () => {
    const { driver, rider } = await createRider(1);
    await markRead(rider, Number.MAX_SAFE_INTEGER);
    await createTrip(driver, [rider]);
    expect((await getNotificationPage(rider)).unreadCount).toBe(1);
  });

  test('is announced to the user’s other phones', async () => {
    const { rider } = await createRider(1);
    const connection = await subscribeToEvents(app, rider.token);
    await markRead(rider, 1);
    await connection.waitForEvent('ledger.changed');
  });
});

describe('a former member', async () => {
  const { group, members } = await createGroupOfStrangers(app, 2);
  const [owner, former] = members;
  const expense = await createExpense(group, owner, [owner, former], 1000);
  const payment = await createGroupPayment(group, owner, former, 100);
  await createGroupPayment(group, former, owner, 600);
  await leaveGroup(former, group);

  test('keeps their items, with no name, title or id of the group', async () => {
    const items = await listNotifications(former);
    expect(items).toMatchObject([
      { type: 'settlement_recorded', changes: [{ netCents: -100 }] },
      { type: 'expense_created', changes: [{ netCents: -500 }] },
    ]);
    const secrets = ['Alps', 'Tunnel', group.id, expense.id, payment.id];
    expect(JSON.stringify(items)).not.toMatch(new RegExp(secrets.join('|')));
  });

  test('gets no item when an expense that they were on is renamed', async () => {
    const rename = async () =>
      expectSuccess(await owner.patch(`/expenses/${expense.id}`, { ...expense, title: 'Pass' }));
    expect(await captureNotifications(former, rename)).toEqual([]);
  });

  test('gets no item when someone joins', async () => {
    const join = async () => joinGroup(await createUser(app), group);
    expect(await captureNotifications(former, join)).toEqual([]);
  });
});

describe('account deletion', () => {
  test('erases the account’s items', async () => {
    const { rider } = await createRider(2);
    expectSuccess(await rider.delete('/me'));
    expect(await app.db.$count(notifications, eq(notifications.userId, rider.id))).toBe(0);
  });

  test('leaves no name or address of the account in the items that it caused', async () => {
    const { driver, rider } = await createRider(1);
    expectSuccess(await driver.delete('/me'));
    const items = await listNotifications(rider);
    expect(items).toMatchObject([{ actor: { displayName: 'RETIRED PLAYER', kind: 'deleted' } }]);
    expect(JSON.stringify(items)).not.toMatch(/Ace|Vaduz|Malbun/);
  });
});
