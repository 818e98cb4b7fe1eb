import { describe, expect, test } from 'vitest';
import { useTestApp } from './support/app';
import {
  buildParticipants,
  createSettlement,
  createTrip,
  editTrip,
  getBalances,
} from './support/fixtures';
import {
  createFriends,
  createIdempotencyHeader,
  expectRefusal,
  expectSuccess,
} from './support/users';

const app = await useTestApp();

async function createSharedTrip() {
  const [a, b, c] = await createFriends(app, 3);
  const input = await createTrip(a, [b]);
  return { a, b, c, input, url: `/trips/${input.id}` };
}

describe('editing', () => {
  test('an edit moves the balance to its new amount and currency', async () => {
    const { a, b, input } = await createSharedTrip();
    expectSuccess(await editTrip(a, input, { price: 3, currency: 'EUR' }));
    expect(await getBalances(a, b)).toEqual({ EUR: 1200 });
  });

  test('an older edit is refused', async () => {
    const { a, input } = await createSharedTrip();
    await editTrip(a, input, { price: 3, updatedAt: '2025-06-16T00:00:00Z' });
    expectRefusal(await editTrip(a, input, { price: 2 }), 409, 'stale_edit');
  });

  test('an updatedAt in the future does not block later edits', async () => {
    const { a, input } = await createSharedTrip();
    await editTrip(a, input, { price: 3, updatedAt: '2999-01-01T00:00:00Z' });
    expectSuccess(await editTrip(a, input, { price: 2, updatedAt: new Date().toISOString() }));
  });

  test('a retried edit does not overwrite a newer one', async () => {
    const { a, input } = await createSharedTrip();
    const headers = createIdempotencyHeader();
    const changes = { price: 2, updatedAt: '2999-01-01T00:00:00Z' };
    await editTrip(a, input, changes, headers);
    await editTrip(a, input, { price: 3, updatedAt: new Date().toISOString() });
    expect(expectSuccess(await editTrip(a, input, changes, headers)).price).toBe(3);
  });

  test('an edit that changes nothing leaves no revision', async () => {
    const { a, b, input, url } = await createSharedTrip();
    expectSuccess(await editTrip(a, input, { updatedAt: '2025-06-16T00:00:00Z' }));
    expect((await b.getBody(`${url}/revisions`)).revisions).toEqual([]);
  });

  test('a participant who is not the creator can neither edit nor delete', async () => {
    const { b, input, url } = await createSharedTrip();
    expectRefusal(await editTrip(b, input, { price: 1 }), 404, 'not_found');
    expectRefusal(await b.delete(url), 404, 'not_found');
  });
});

describe('deleting', () => {
  test('a deletion counts once, however often it is sent', async () => {
    const { a, b, url } = await createSharedTrip();
    (await Promise.all([a.delete(url), a.delete(url), a.delete(url)])).forEach(expectSuccess);
    expect(await getBalances(b, a)).toEqual({});
    expect(await b.getBody(url)).toMatchObject({ status: 'deleted', totalCost: 1200 });
  });

  test('deleting a settled trip reverses the balance', async () => {
    const { a, b, url } = await createSharedTrip();
    await createSettlement(b, a, 600);
    await a.delete(url);
    expect(await getBalances(a, b)).toEqual({ USD: -600 });
  });

  test('an edit does not revive a deleted trip', async () => {
    const { a, input, url } = await createSharedTrip();
    await a.delete(url);
    expectRefusal(await editTrip(a, input, { price: 2 }), 409, 'trip_deleted');
  });
});

describe('what participants see', () => {
  describe('a removed user', () => {
    /** An edit replaces `b` with `c`, and changes the destination and the price. */
    async function removeRider() {
      const { a, b, c, input, url } = await createSharedTrip();
      const participants = buildParticipants([a], [c]);
      await editTrip(a, input, { participants, destLabel: 'Secret', price: 3 });
      return { a, b, c, url };
    }

    test('reads the last version that they were on', async () => {
      const { a, b, url } = await removeRider();
      expect(await b.getBody(url)).toMatchObject({
        status: 'removed',
        destLabel: 'Malbun',
        participants: [{ userId: a.id }, { userId: b.id, shareCents: 600 }],
      });
    });

    test.each(['/trips', '/trip-changes'])('gets that version from %s', async (listUrl) => {
      const { b, url } = await removeRider();
      expect((await b.getBody(listUrl)).trips).toMatchObject([await b.getBody(url)]);
    });

    test.each(['', '/revisions'])('gets no coordinates from the trip%s', async (suffix) => {
      const { a, b, c, input, url } = await createSharedTrip();
      const path = {
        originLat: 47.1391,
        originLng: 9.52,
        destLat: 47.1,
        destLng: 9.6,
        polyline: 'abc',
      };
      await editTrip(a, input, path);
      await editTrip(a, input, { ...path, participants: buildParticipants([a], [c]) });
      expect(JSON.stringify(await b.getBody(url + suffix))).not.toMatch(/47\.1391|"abc"/);
    });

    test('cannot find the trip by a newer label', async () => {
      const { b } = await removeRider();
      expect((await b.getBody('/trips?q=secret')).trips).toEqual([]);
    });

    test('cannot find the trip by a newer participant', async () => {
      const { b, c } = await removeRider();
      expect((await b.getBody(`/trips?userId=${c.id}`)).trips).toEqual([]);
    });

    test('gets no revision for the removal', async () => {
      const { b, url } = await removeRider();
      expect((await b.getBody(`${url}/revisions`)).revisions).toEqual([]);
    });

    test('has no balance from the trip', async () => {
      const { a, b } = await removeRider();
      expect(await getBalances(b, a)).toEqual({});
    });
  });

  test('a user who is added back sees the current version', async () => {
    const { a, b, c, input, url } = await createSharedTrip();
    await editTrip(a, input, { participants: buildParticipants([a], [c]) });
    await editTrip(a, input, { price: 3 });
    expect(await b.getBody(url)).toMatchObject({ status: 'active', price: 3 });
  });
});

describe('a former friend', () => {
  async function createTripWithFormerFriend() {
    const trip = await createSharedTrip();
    await createSettlement(trip.b, trip.a, 600);
    expectSuccess(await trip.b.delete(`/friends/${trip.a.id}`));
    return trip;
  }

  test('may stay on an edited trip', async () => {
    const { a, b, input } = await createTripWithFormerFriend();
    expectSuccess(await editTrip(a, input, { price: 1 }));
    expect(await getBalances(b, a)).toEqual({ USD: 200 });
  });

  test.each([{ price: 1.51 }, { currency: 'EUR' }])(
    'cannot be made to owe more by %o',
    async (changes) => {
      const { a, input } = await createTripWithFormerFriend();
      expectRefusal(await editTrip(a, input, changes), 409, 'former_friend_debt_increase');
    },
  );

  test('cannot be made to owe more by losing a credit that was settled', async () => {
    const [a, b] = await createFriends(app, 2);
    const input = await createTrip(a, [b], { payerIds: [b.id] });
    await createSettlement(a, b, 600);
    await b.delete(`/friends/${a.id}`);
    expectRefusal(await editTrip(a, input, { price: 1 }), 409, 'former_friend_debt_increase');
  });
});
