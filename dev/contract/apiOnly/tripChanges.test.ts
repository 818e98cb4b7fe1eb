import { beforeEach, describe, expect, test } from 'vitest';
import {
  createFriends,
  editTrip,
  expectRefusal,
  getNetCents,
  listParticipants,
  logTrip,
  payDebt,
} from '../test/fixtures';

let ace, bea, cal, trip, path;

beforeEach(async () => {
  [ace, bea, cal] = await createFriends('Ace', 'Bea', 'Cal');
  trip = await logTrip(ace, [bea]);
  path = { id: trip.id };
});

describe('a trip', () => {
  test('hides its revisions from users who are not on it', async () => {
    await expectRefusal(cal.api.listTripRevisions({ path }), 404, 'not_found');
  });

  test('lists its revisions newest first, without edits that changed nothing', async () => {
    await editTrip(ace, trip, {});
    await editTrip(ace, trip, { price: 2 });
    await ace.api.deleteTrip({ path });
    await ace.api.deleteTrip({ path });
    expect((await bea.api.listTripRevisions({ path })).revisions).toMatchObject([
      { kind: 'deleted', before: { status: 'active' }, after: { status: 'deleted' } },
      { kind: 'edited', before: { totalCost: 1200 }, after: { totalCost: 1600 } },
    ]);
  });

  test('shows a removed user the last version that they were on', async () => {
    await editTrip(ace, trip, { price: 2, participants: listParticipants(ace, [cal]) });
    expect(await bea.api.getTrip({ path })).toMatchObject({ status: 'removed', totalCost: 1200 });
    expect(await getNetCents(ace, bea)).toBe(0);
  });

  test('shows an added user no earlier revision', async () => {
    await editTrip(ace, trip, { participants: listParticipants(ace, [bea, cal]) });
    expect((await cal.api.listTripRevisions({ path })).revisions).toEqual([]);
  });

  test('is listed as changed for everyone but its creator', async () => {
    await logTrip(ace, [bea]);
    await editTrip(ace, trip, { price: 2 });
    expect((await bea.api.listTripChanges()).trips).toMatchObject([{ id: trip.id, price: 2 }]);
    expect((await ace.api.listTripChanges()).trips).toEqual([]);
  });
});

describe("a former friend's debt", () => {
  beforeEach(async () => {
    await payDebt(bea, ace, 600);
    await ace.api.removeFriend({ path: { userId: bea.userId } });
  });

  test('cannot be raised by an edit', async () => {
    await expectRefusal(editTrip(ace, trip, { price: 2 }), 409, 'former_friend_debt_increase');
  });

  test('can be lowered by an edit', async () => {
    await editTrip(ace, trip, { price: 1 });
    expect(await getNetCents(ace, bea)).toBe(-200);
  });
});
