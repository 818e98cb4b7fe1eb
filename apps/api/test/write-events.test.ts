import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { useTestApp } from './support/app';
import {
  buildRoute,
  buildSettlement,
  buildTrip,
  buildVehicle,
  createTrip,
} from './support/fixtures';
import { subscribeToEvents } from './support/sockets';
import {
  addFriend,
  createFriends,
  createIdempotencyHeader,
  createUser,
  expectSuccess,
} from './support/users';

const app = await useTestApp();
await app.listen({ host: '127.0.0.1', port: 0 });

/** The events that `user` receives for the writes that `sendWrites` makes. */
async function recordEvents(user, sendWrites) {
  const { socket, waitForEvent } = await subscribeToEvents(app, user.token);
  const events = [];
  socket.on('message', (data) => events.push(JSON.parse(String(data))));
  await sendWrites();
  // Events arrive in commit order, so this write's `friend.added` marks the end.
  await addFriend(await createUser(app), user);
  await waitForEvent('friend.added');
  return events.slice(
    0,
    events.findIndex(({ type }) => type === 'friend.added'),
  );
}

const CREATES = [
  ['/trips', 'ledger', (a, b) => buildTrip(a, [b])],
  ['/settlements', 'ledger', (a, b) => buildSettlement(b, a, 100)],
  ['/guests', 'ledger', () => ({ id: randomUUID(), displayName: 'Gran' })],
  ['/vehicles', 'vehicles', () => buildVehicle()],
  ['/routes', 'routes', () => buildRoute()],
];

describe.each(CREATES)('POST %s', (url, resource, buildInput) => {
  async function prepareCreate() {
    const [a, b] = await createFriends(app, 2);
    await createTrip(a, [b]);
    const input = buildInput(a, b);
    return { a, sendCreate: async (header?) => expectSuccess(await a.post(url, input, header)) };
  }

  test(`sends the writer one event, for ${resource} and with its writeId`, async () => {
    const { a, sendCreate } = await prepareCreate();
    const header = createIdempotencyHeader();
    expect(await recordEvents(a, () => sendCreate(header))).toEqual([
      { type: 'ledger.changed', resource, writeId: header['idempotency-key'] },
    ]);
  });

  test.each([
    ['its key', createIdempotencyHeader()],
    ['no key', undefined],
  ])('sends no event when it is repeated with %s', async (_description, header) => {
    const { a, sendCreate } = await prepareCreate();
    await sendCreate(header);
    expect(await recordEvents(a, () => sendCreate(header))).toEqual([]);
  });
});

describe('other users', () => {
  test('get no writeId', async () => {
    const [a, b] = await createFriends(app, 2);
    const sendTrip = () => a.post('/trips', buildTrip(a, [b]), createIdempotencyHeader());
    expect(await recordEvents(b, sendTrip)).toEqual([
      { type: 'ledger.changed', resource: 'ledger' },
    ]);
  });

  test('get no leaderboard event for a replayed trip', async () => {
    const [a, b, c] = await createFriends(app, 3);
    const [input, header] = [buildTrip(a, [b]), createIdempotencyHeader()];
    await a.post('/trips', input, header);
    expect(await recordEvents(c, () => a.post('/trips', input, header))).toEqual([]);
  });

  test("get a ledger event for a friend's rename", async () => {
    const [a, b] = await createFriends(app, 2);
    expect(await recordEvents(b, () => a.patch('/me', { displayName: 'Renamed' }))).toEqual([
      { type: 'ledger.changed', resource: 'ledger' },
    ]);
  });
});

describe('PATCH /me', () => {
  test.each([
    [{ currency: 'EUR' }, ['profile']],
    [{ displayName: 'Renamed' }, ['ledger', 'profile']],
  ])('with %o sends the writer events for %o', async (changes, expectedResources) => {
    const user = await createUser(app);
    const events = await recordEvents(user, () => user.patch('/me', changes));
    expect(events.map(({ resource }) => resource)).toEqual(expectedResources);
  });
});
