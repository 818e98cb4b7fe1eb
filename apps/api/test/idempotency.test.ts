import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { ApiError } from '../src/errors';
import { runWrite } from '../src/services/writes';
import { useTestApp } from './support/app';
import {
  buildSettlement,
  buildTrip,
  buildVehicle,
  createTrip,
  editTrip,
  getBalances,
} from './support/fixtures';
import { connectUser, useSecondInstance } from './support/instances';
import { lockUserRow } from './support/locks';
import {
  addFriend,
  createFriends,
  createIdempotencyHeader,
  createUser,
  expectRefusal,
  expectSuccess,
} from './support/users';

const app = await useTestApp();
const secondInstance = await useSecondInstance(app);

describe('a reused key', () => {
  async function createTripWithKey() {
    const [a, b] = await createFriends(app, 2);
    const header = createIdempotencyHeader();
    const input = buildTrip(a, [b]);
    expectSuccess(await a.post('/trips', input, header));
    return { a, b, input, header };
  }

  test.each([
    ['method', ({ a, input, header }) => a.delete(`/trips/${input.id}`, header)],
    ['method and an equal body', ({ a, input, header }) => editTrip(a, input, {}, header)],
    ['path', ({ a, header }) => a.post('/vehicles', buildVehicle(), header)],
    ['body', ({ a, input, header }) => a.post('/trips', { ...input, price: 3 }, header)],
    ['record id', ({ a, b, header }) => a.post('/trips', buildTrip(a, [b]), header)],
  ])('with another %s is a conflict', async (_difference, sendRequest) => {
    const context = await createTripWithKey();
    expectRefusal(await sendRequest(context), 409, 'id_conflict');
    expect(await getBalances(context.a, context.b)).toEqual({ USD: 600 });
  });

  test('with the fields in another order is a replay', async () => {
    const { a, input, header } = await createTripWithKey();
    const reordered = Object.fromEntries(Object.entries(input).reverse());
    expect(expectSuccess(await a.post('/trips', reordered, header)).id).toBe(input.id);
  });

  test('still replays its own request after a conflict', async () => {
    const { a, input, header } = await createTripWithKey();
    await a.delete(`/trips/${input.id}`, header);
    expectSuccess(await a.post('/trips', input, header));
  });

  test("is independent of another account's key", async () => {
    const { b, header } = await createTripWithKey();
    expectSuccess(await b.post('/vehicles', buildVehicle(), header));
  });
});

describe('a refused write', () => {
  test('gets the same refusal after its cause is removed', async () => {
    const [a, b] = [await createUser(app), await createUser(app)];
    const [input, header] = [buildTrip(a, [b]), createIdempotencyHeader()];
    const refusal = await a.post('/trips', input, header);
    expectRefusal(refusal, 400, 'participant_not_friend');
    await addFriend(a, b);
    expect(await a.post('/trips', input, header)).toEqual(refusal);
  });

  test('is applied when it is retried under a new key', async () => {
    const [a, b] = await createFriends(app, 2);
    const input = buildSettlement(b, a, 600);
    await a.post('/settlements', input, createIdempotencyHeader());
    await createTrip(a, [b]);
    expectSuccess(await a.post('/settlements', input, createIdempotencyHeader()));
  });

  test('that found no trip does not delete the trip once it exists', async () => {
    const [a, b] = await createFriends(app, 2);
    const [id, header] = [randomUUID(), createIdempotencyHeader()];
    await a.delete(`/trips/${id}`, header);
    await createTrip(a, [b], { id });
    expectRefusal(await a.delete(`/trips/${id}`, header), 404, 'not_found');
  });

  test('that found no settlement does not void the settlement once it exists', async () => {
    const [a, b] = await createFriends(app, 2);
    await createTrip(a, [b]);
    const [input, header] = [buildSettlement(b, a, 600), createIdempotencyHeader()];
    const url = `/settlements/${input.id}/void`;
    await a.post(url, undefined, header);
    await a.post('/settlements', input);
    expectRefusal(await a.post(url, undefined, header), 404, 'not_found');
  });

  test('is not in appliedWriteIds', async () => {
    const [a, b] = await createFriends(app, 2);
    const header = createIdempotencyHeader();
    await a.post('/settlements', buildSettlement(b, a, 600), header);
    const ledger = await a.getBody(`/ledger?writeIds=${header['idempotency-key']}`);
    expect(ledger.appliedWriteIds).toEqual([]);
  });

  test('is answered as a replay when a copy commits before the refusal is stored', async () => {
    const user = await createUser(app);
    const writer = { userId: user.id, idempotencyKey: randomUUID(), requestHash: 'hash' };
    let copy;
    // The first call precedes the transaction, so the copy can commit during it.
    const refuseAfterCopy = async () => {
      if (copy) return [];
      copy = runWrite(secondInstance.db, writer, [], async () => 'applied');
      await copy;
      throw new ApiError('not_found', 'No such trip');
    };
    expect(await runWrite(app.db, writer, refuseAfterCopy, async (write) => write.isReplay)).toBe(
      true,
    );
  });

  test('is not stored when the failure is transient', async () => {
    const user = await createUser(app);
    const writer = { userId: user.id, idempotencyKey: randomUUID(), requestHash: 'hash' };
    const error = new ApiError('database_unavailable', 'The database is unavailable');
    await expect(runWrite(app.db, writer, [], () => Promise.reject(error))).rejects.toBe(error);
    expect(await runWrite(app.db, writer, [], async (write) => write.isReplay)).toBe(false);
  });
});

describe('copies on two instances', () => {
  test('are applied once', async () => {
    const [a, b] = await createFriends(app, 2);
    const [input, header] = [buildTrip(a, [b]), createIdempotencyHeader()];
    const lock = await lockUserRow(app, a.id);
    const copies = [a, connectUser(secondInstance, a)].map((client) =>
      client.post('/trips', input, header),
    );
    await lock.waitForWaiters(2);
    await lock.release();
    (await Promise.all(copies)).forEach(expectSuccess);
    expect(await getBalances(a, b)).toEqual({ USD: 600 });
  });

  test('share one outcome while a concurrent trip removes the cause of the refusal', async () => {
    for (let round = 0; round < 10; round++) {
      const [a, b] = await createFriends(app, 2);
      const [input, header] = [buildSettlement(b, a, 600), createIdempotencyHeader()];
      const remoteClient = connectUser(secondInstance, a);
      const [first, , second] = await Promise.all([
        a.post('/settlements', input, header),
        remoteClient.post('/trips', buildTrip(a, [b])),
        remoteClient.post('/settlements', input, header),
      ]);
      expect(second).toEqual(first);
      expect(await getBalances(a, b)).toEqual(first.status === 200 ? {} : { USD: 600 });
    }
  });
});
