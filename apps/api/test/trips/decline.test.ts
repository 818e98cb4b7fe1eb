import { describe, expect, test } from 'vitest';
import { useTestApp } from '../support/app';
import {
  buildParticipants,
  buildTrip,
  createTrip,
  editTrip,
  getBalances,
  getLedgerEntry,
} from '../support/fixtures';
import {
  createGroupOfStrangers,
  createGroupTrip,
  getMember,
  getNets,
  leaveGroup,
} from '../support/groups';
import { declineTrip, getOwnTotals, getTrip, listTripNotifications } from './support';
import {
  createFriends,
  createIdempotencyHeader,
  createUser,
  expectRefusal,
  expectSuccess,
} from '../support/users';

const app = await useTestApp();

/** A trip of 1200 that A drove and logged, which C has declined. */
async function createDeclinedTrip(overrides = {}) {
  const [a, b, c] = await createFriends(app, 3);
  const input = await createTrip(a, [b, c], overrides);
  await declineTrip(c, input);
  return { a, b, c, input, url: `/trips/${input.id}/decline` };
}

describe('a decline by C of 1200 that A drove', () => {
  test.each([
    ['A', 0, 400],
    ['B', 1, 800],
  ])('leaves only B owing A when %s logged it', async (_name, creatorIndex, debtCents) => {
    const users = await createFriends(app, 3);
    const [a, b, c] = users;
    const input = buildTrip(a, [b, c]);
    expectSuccess(await users[creatorIndex].post('/trips', input));
    await declineTrip(c, input);
    expect(await getBalances(a, b)).toEqual({ USD: debtCents });
    expect([await getBalances(c, a), await getBalances(c, b)]).toEqual([{}, {}]);
  });

  test('no longer counts for the distance, trips or spend of C', async () => {
    const { a, c } = await createDeclinedTrip();
    expect(await getOwnTotals(c)).toMatchObject({ totalKm: 0, tripCount: 0, spendCents: 0 });
    expect((await getLedgerEntry(c, a)).tripCount).toBe(0);
  });

  test("adds the share to the creator's spend", async () => {
    const { a } = await createDeclinedTrip();
    expect(await getOwnTotals(a)).toMatchObject({ totalKm: 100, tripCount: 1, spendCents: 800 });
  });

  test("no longer counts towards C's badges", async () => {
    const { c } = await createDeclinedTrip();
    const { badges } = await c.getBody('/badges');
    expect(badges.filter(({ progress }) => progress !== 0)).toEqual([]);
  });

  test('tells the creator', async () => {
    const { a } = await createDeclinedTrip();
    expect(await listTripNotifications(a)).toMatchObject([
      { type: 'trip_declined', changes: [{ currency: 'USD', netCents: -400 }] },
    ]);
  });

  test('is not an edit', async () => {
    const { a, c, input } = await createDeclinedTrip();
    expect(await getTrip(a, input)).toMatchObject({
      declinedUserIds: [c.id],
      updatedAt: input.updatedAt,
      changedAt: null,
    });
  });

  test('changes nothing when it is repeated', async () => {
    const { a, c, input } = await createDeclinedTrip();
    await declineTrip(c, input);
    expect(await listTripNotifications(a)).toHaveLength(1);
  });

  test('is taken back whole', async () => {
    const { a, c, url } = await createDeclinedTrip();
    expect(expectSuccess(await c.delete(url)).declinedUserIds).toEqual([]);
    expect(await getBalances(a, c)).toEqual({ USD: 400 });
    expect(await getOwnTotals(c)).toMatchObject({ totalKm: 100, tripCount: 1, spendCents: 400 });
  });

  test('outlives an edit while C is on the trip', async () => {
    const { a, c, input } = await createDeclinedTrip();
    expect(expectSuccess(await editTrip(a, input, { price: 3 })).declinedUserIds).toEqual([c.id]);
    expect(await getBalances(a, c)).toEqual({});
  });

  test('ends when an edit takes C off the trip', async () => {
    const { a, b, input } = await createDeclinedTrip();
    const edited = expectSuccess(
      await editTrip(a, input, { participants: buildParticipants([a], [b]) }),
    );
    expect(edited.declinedUserIds).toEqual([]);
    expect(await getBalances(a, b)).toEqual({ USD: 600 });
  });

  test('leaves every balance at zero when the trip is deleted', async () => {
    const { a, b, c, input } = await createDeclinedTrip();
    expectSuccess(await a.delete(`/trips/${input.id}`));
    expect([await getBalances(a, b), await getBalances(a, c)]).toEqual([{}, {}]);
  });
});

test('a replayed decline does not repeat one that was taken back', async () => {
  const [a, b] = await createFriends(app, 2);
  const url = `/trips/${(await createTrip(a, [b])).id}/decline`;
  const headers = createIdempotencyHeader();
  expectSuccess(await b.post(url, undefined, headers));
  expectSuccess(await b.delete(url));
  expect(expectSuccess(await b.post(url, undefined, headers)).declinedUserIds).toEqual([]);
});

test("a driver's payment passes to the creator", async () => {
  const [a, b, c] = await createFriends(app, 3);
  const input = await createTrip(a, [], { participants: buildParticipants([b], [a, c]) });
  await declineTrip(b, input);
  expect([await getBalances(c, a), await getBalances(c, b)]).toEqual([{ USD: -400 }, {}]);
});

describe('a decline is refused', () => {
  test('for the creator', async () => {
    const { a, url } = await createDeclinedTrip();
    expectRefusal(await a.post(url), 400, 'validation_failed');
  });

  test('for a user who is not on the trip', async () => {
    const { url } = await createDeclinedTrip();
    expectRefusal(await (await createUser(app)).post(url), 404, 'not_found');
  });

  test('for a deleted trip', async () => {
    const { a, b, input, url } = await createDeclinedTrip();
    expectSuccess(await a.delete(`/trips/${input.id}`));
    expectRefusal(await b.post(url), 409, 'trip_deleted');
  });
});

describe('in a group', () => {
  test('the share passes to a creator who was not on the trip and has left', async () => {
    const { group, members } = await createGroupOfStrangers(app, 3);
    const [a, b, c] = members;
    const input = buildTrip(a, [b], { groupId: group.id });
    expectSuccess(await c.post('/trips', input));
    await leaveGroup(c, group);
    await declineTrip(b, input);
    expect(await getNets(a, group, members)).toEqual([600, 0, -600]);
    expect((await getMember(a, group, c)).isFormer).toBe(true);
    expectRefusal(await c.get(`/groups/${group.id}`), 404, 'not_found');
  });

  test('a former member cannot take a decline back', async () => {
    const { group, members } = await createGroupOfStrangers(app, 2);
    const [a, b] = members;
    const input = await createGroupTrip(group, a, [b]);
    await declineTrip(b, input);
    await leaveGroup(b, group);
    expectRefusal(await b.delete(`/trips/${input.id}/decline`), 409, 'not_group_member');
  });
});
