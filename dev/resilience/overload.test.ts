import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { get } from 'node:http';
import { text } from 'node:stream/consumers';
import { LIMITS } from '@pitsplit/shared';
import { Client } from 'pg';
import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { createGuest, updateTrip } from '@/lib/api/generated';
import { sendRequest } from './requests';
import { startStack } from './stack';
import { addFriendship, createFriendPair, createUser } from './users';
import { buildTripInput, sendTrip } from './writeLoad';

/** Four UTF-8 bytes a character, so that few trips make a large export. */
const LONGEST_LABEL = '🏁'.repeat(LIMITS.locationLabelLength);
const GUEST_COUNT = LIMITS.maxParticipants - 1;

let stack;
let apiUrl;

const runMany = (count, task) => Promise.all(Array.from({ length: count }, task));

async function connectToDatabase() {
  const client = new Client(stack.cluster.databaseUrl);
  await client.connect();
  onTestFinished(() => client.end());
  return client;
}

/** A user, and a function that builds their trips of the largest allowed size. */
async function createOwner() {
  const owner = await createUser(apiUrl, 'Owner');
  const guestIds = await runMany(GUEST_COUNT, async (_, index) => {
    const body = { id: randomUUID(), displayName: `Guest ${index}` };
    return (await createGuest({ client: owner.client, body })).data.id;
  });
  const buildLargestTrip = () => ({
    ...buildTripInput(owner.userId, guestIds),
    originLabel: LONGEST_LABEL,
    destLabel: LONGEST_LABEL,
  });
  return { ...owner, buildLargestTrip };
}

beforeAll(async () => {
  stack = await startStack();
  apiUrl = stack.api.url;
});

afterAll(() => stack?.destroy());

test("ten writes that wait for one user's lock do not delay other users", async () => {
  const lockedUser = await createUser(apiUrl, 'Locked');
  const friends = await runMany(10, () => createUser(apiUrl, 'Friend'));
  for (const friend of friends) await addFriendship(friend, lockedUser);
  const [driver, rider] = await createFriendPair(apiUrl);
  const database = await connectToDatabase();
  await database.query('begin');
  await database.query('select from users where id = $1 for update', [lockedUser.userId]);

  const blockedWrites = friends.map((friend) =>
    sendRequest(`${apiUrl}/trips`, friend, buildTripInput(friend.userId, [lockedUser.userId])),
  );
  const hasLockWaiter = async () =>
    (await database.query('select from pg_locks where not granted')).rowCount > 0;
  await vi.waitUntil(hasLockWaiter, { timeout: 10_000 });
  for (let index = 0; index < 3; index++) {
    await sendTrip(driver, buildTripInput(driver.userId, [rider.userId]));
  }
  await database.query('rollback');

  // Had the other user waited for a connection, these would have timed out first.
  expect((await Promise.all(blockedWrites)).map(({ status }) => status)).toEqual(
    Array(10).fill(200),
  );
});

test('four simultaneous reads of a trip with 6,000 revisions succeed', async () => {
  const owner = await createOwner();
  const input = owner.buildLargestTrip();
  await sendTrip(owner, input);
  const { id } = input;
  const edit = { ...input, price: 1.6, updatedAt: new Date().toISOString() };
  await updateTrip({ client: owner.client, path: { id }, body: edit });
  const database = await connectToDatabase();
  await database.query(
    `insert into trip_revisions (trip_id, before, after, created_at)
     select trip_id, before, after, created_at from trip_revisions, generate_series(2, 6000)
     where trip_id = $1`,
    [id],
  );

  const pages = await runMany(4, async () =>
    (await sendRequest(`${apiUrl}/trips/${id}/revisions?limit=100`, owner)).json(),
  );

  expect(pages.map(({ revisions }) => revisions.length)).toEqual([100, 100, 100, 100]);
});

describe('with an export that is larger than the socket buffers', () => {
  const TRIP_COUNT = 300;
  const ROW_COUNT = TRIP_COUNT * GUEST_COUNT;
  let owner;

  /** Requests the owner's export, and reads none of its body. */
  function requestExport() {
    const headers = { authorization: `Bearer ${owner.token}` };
    const request = get(`${apiUrl}/export`, { headers, agent: false });
    const response = once(request, 'response').then(([message]) => message);
    // Destroying a request that has no response yet rejects `response`.
    const abandon = () => Promise.allSettled([response, request.destroy()]);
    onTestFinished(abandon);
    return { response, abandon };
  }

  /** Rejects if the body is incomplete. */
  async function countRows(body) {
    return (await text(body)).trimEnd().split('\r\n').length - 1;
  }

  async function countExportedRows(user) {
    const response = await sendRequest(`${apiUrl}/export`, user);
    expect(response.status).toBe(200);
    return countRows(response.body);
  }

  beforeAll(async () => {
    owner = await createOwner();
    for (let index = 0; index < TRIP_COUNT; index++)
      await sendTrip(owner, owner.buildLargestTrip());
  });

  test("one user's ten stalled exports do not delay another user's", async () => {
    const otherUser = await createUser(apiUrl, 'Other');
    const exports = Array.from({ length: 10 }, requestExport);
    const stalled = await Promise.race(exports.map(({ response }) => response));

    await countExportedRows(otherUser);

    // It is complete only if the other export did not have to wait for its timeout.
    expect(await countRows(stalled)).toBe(ROW_COUNT);
  });

  test('an export after ten abandoned ones is complete', async () => {
    const exports = Array.from({ length: 10 }, requestExport);
    await Promise.race(exports.map(({ response }) => response));
    await Promise.all(exports.map(({ abandon }) => abandon()));

    expect(await countExportedRows(owner)).toBe(ROW_COUNT);
  });

  test('a stalled download is ended, which lets the next export run', async () => {
    const stalled = await requestExport().response;

    await countExportedRows(owner);

    await expect(countRows(stalled)).rejects.toThrow('aborted');
  });
});
