import { describe, expect, test } from 'vitest';
import { getVisibleTrip } from '../src/services/trips/read';
import { useTestApp } from './support/app';
import { dumpDatabase } from './support/database';
import {
  buildParticipants,
  createSettlement,
  createTrip,
  editTrip,
  readAllPages,
} from './support/fixtures';
import { addFriend, createFriends, createGuest, createUser, expectSuccess } from './support/users';

const app = await useTestApp();

async function listPairTripIds(user, other, filter = '') {
  const trips = await readAllPages(user, `/trips?limit=1&userId=${other.id}&${filter}`, 'trips');
  return trips.map(({ id }) => id);
}

test("a pair's trips with different companions are merged in time order", async () => {
  const [a, b, c, d] = await createFriends(app, 4);
  const expectedIds = [];
  for (const [index, riders] of [[b], [b, c], [c], [b, c, d], [b], [b, c]].entries()) {
    const { id } = await createTrip(a, riders, { tripAt: `2025-01-0${index + 1}T10:00:00Z` });
    if (riders.includes(b)) expectedIds.unshift(id);
  }
  expect(await listPairTripIds(b, a)).toEqual(expectedIds);
});

describe('after an edit replaces a rider, changes the driver and moves the date', async () => {
  const [creator, stayer, removed, added] = await createFriends(app, 4);
  const users = { creator, stayer, removed, added };
  const trip = await createTrip(creator, [stayer, removed], { tripAt: '2025-01-01T10:00:00Z' });
  const participants = buildParticipants([stayer], [creator, added]);
  expectSuccess(await editTrip(creator, trip, { participants, tripAt: '2025-03-01T10:00:00Z' }));

  test.each([
    ['creator', 'stayer', '', 1],
    ['stayer', 'added', '', 1],
    ['stayer', 'removed', '', 1],
    ['removed', 'stayer', '', 1],
    ['removed', 'added', '', 0],
    ['added', 'removed', '', 0],
    ['removed', 'added', 'q=malbun', 0],
    ['added', 'removed', 'q=malbun', 0],
    ['stayer', 'removed', 'q=malbun', 1],
    ['stayer', 'removed', 'role=driver&from=2025-02-01T00:00:00Z', 1],
    ['removed', 'stayer', 'role=rider&to=2025-02-01T00:00:00Z', 1],
  ])('%s, filtering by %s and %j, lists %i trips', async (user, other, filter, tripCount) => {
    expect(await listPairTripIds(users[user], users[other], filter)).toHaveLength(tripCount);
  });
});

test('each further account adds the same number of rows to a trip', async () => {
  const countRows = async () => (await dumpDatabase(app)).split('\n').length;
  const driver = await createUser(app);
  const riders = [];
  for (let index = 0; index < 19; index++) riders.push(await createUser(app));
  for (const rider of riders) await addFriend(driver, rider);
  // The first trip also creates the counters and badges, which later trips only update.
  async function countRowsOfSecondTrip(riderCount) {
    await createTrip(driver, riders.slice(0, riderCount));
    const rowCountBefore = await countRows();
    await createTrip(driver, riders.slice(0, riderCount));
    return (await countRows()) - rowCountBefore;
  }
  const [small, medium, large] = [
    await countRowsOfSecondTrip(1),
    await countRowsOfSecondTrip(10),
    await countRowsOfSecondTrip(19),
  ];
  expect(large - medium).toBe(medium - small);
});

describe("a pair's activity", () => {
  test('lists a settlement by paidAt', async () => {
    const [driver, rider] = await createFriends(app, 2);
    const older = await createTrip(driver, [rider], { tripAt: '2024-12-29T10:00:00Z' });
    const newer = await createTrip(driver, [rider], { tripAt: '2025-01-02T10:00:00Z' });
    const settlement = await createSettlement(rider, driver, 1, { paidAt: '2024-12-30T10:00:00Z' });
    const items = await readAllPages(driver, `/ledger/${rider.id}/activity?limit=1`, 'items');
    expect(items.map((item) => item[item.type].id)).toEqual([newer.id, settlement.id, older.id]);
  });

  test('marks a guest once they are removed', async () => {
    const owner = await createUser(app);
    const guest = await createGuest(owner);
    const url = `/ledger/${guest.id}/activity`;
    expect((await owner.getBody(url)).isRemoved).toBe(false);
    expectSuccess(await owner.delete(`/guests/${guest.id}`));
    expect((await owner.getBody(url)).isRemoved).toBe(true);
  });
});

test('a removed user sees the names of those who were removed with them', async () => {
  const [creator, first, second, added] = await createFriends(app, 4);
  const trip = await createTrip(creator, [first, second]);
  await editTrip(creator, trip, { participants: buildParticipants([creator], [added]) });
  const { participants } = await first.getBody(`/trips/${trip.id}`);
  expect(participants.map(({ displayName }) => displayName)).toEqual(
    [creator, first, second].map(({ displayName }) => displayName),
  );
});

test('reading a trip loads only the users of the visible version', async () => {
  const [creator, removed, added] = await createFriends(app, 3);
  const trip = await createTrip(creator, [removed]);
  await editTrip(creator, trip, { participants: buildParticipants([creator], [added]) });
  const { users } = await getVisibleTrip(app.db, creator.id, trip.id);
  expect([...users.keys()]).toEqual([creator.id, added.id]);
});
