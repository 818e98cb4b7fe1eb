import { describe, expect, test } from 'vitest';
import { useTestApp } from './support/app';
import {
  buildParticipants,
  createSettlement,
  createTrip,
  editTrip,
  readAllPages,
} from './support/fixtures';
import { createFriends } from './support/users';

const app = await useTestApp();
const [a, b, c] = await createFriends(app, 3);
const trips = {
  drivenWithB: await createTrip(a, [b], {
    tripAt: '2025-03-01T10:00:00Z',
    originLabel: 'Zürich HB',
  }),
  riddenWithB: await createTrip(b, [a], { tripAt: '2025-03-02T10:00:00Z', destLabel: '100% Café' }),
  // The earliest local time, but the latest instant.
  drivenWithC: await createTrip(a, [c], { tripAt: '2025-03-02T03:00:00-08:00' }),
};

const listIds = (items) => items.map(({ id }) => id);

test.each([
  ['', ['drivenWithC', 'riddenWithB', 'drivenWithB']],
  ['role=driver', ['drivenWithC', 'drivenWithB']],
  ['role=rider', ['riddenWithB']],
  [`userId=${b.id}`, ['riddenWithB', 'drivenWithB']],
  [`userId=${b.id}&role=driver`, ['drivenWithB']],
  ['q=Z%C3%9CRICH', ['drivenWithB']],
  ['q=zurich', ['drivenWithB']],
  ['q=%25', ['riddenWithB']],
  ['q=_', []],
  ['from=2025-03-01T10:00:00Z&to=2025-03-02T10:00:00Z', ['riddenWithB', 'drivenWithB']],
])('history query %# returns the matching trips, newest first', async (query, expectedNames) => {
  const found = await readAllPages(a, `/trips?limit=2&${query}`, 'trips');
  expect(listIds(found)).toEqual(expectedNames.map((name) => trips[name].id));
});

test('pages neither skip nor repeat trips that have the same time', async () => {
  const [driver, rider] = await createFriends(app, 2);
  const created = [];
  for (let index = 0; index < 4; index++) {
    created.push(await createTrip(driver, [rider]), await createTrip(rider, [driver]));
  }
  const found = await readAllPages(driver, '/trips?limit=3', 'trips');
  expect(listIds(found)).toEqual(listIds(created).sort().reverse());
});

test('an edit moves a trip to its new time', async () => {
  const [driver, rider] = await createFriends(app, 2);
  const edited = await createTrip(driver, [rider], { tripAt: '2025-01-01T10:00:00Z' });
  const other = await createTrip(driver, [rider]);
  await editTrip(driver, edited, { tripAt: '2025-12-01T10:00:00Z' });
  expect(listIds((await rider.getBody('/trips')).trips)).toEqual([edited.id, other.id]);
});

test('an edit moves a trip to its new role', async () => {
  const [driver, rider] = await createFriends(app, 2);
  const edited = await createTrip(driver, [rider]);
  await createTrip(driver, [rider]);
  await editTrip(driver, edited, { participants: buildParticipants([rider], [driver]) });
  expect(listIds((await rider.getBody('/trips?role=driver')).trips)).toEqual([edited.id]);
});

test("activity pages merge a pair's trips and settlements, newest first", async () => {
  const [driver, rider, other] = await createFriends(app, 3);
  const past = await createTrip(driver, [rider]);
  const upcoming = await createTrip(driver, [rider], {
    tripAt: new Date(Date.now() + 3_600_000).toISOString(),
  });
  await createTrip(driver, [other]);
  const settlement = await createSettlement(rider, driver, 100);

  const items = await readAllPages(driver, `/ledger/${rider.id}/activity?limit=1`, 'items');
  expect(listIds(items.map((item) => item[item.type]))).toEqual(
    listIds([upcoming, settlement, past]),
  );
});

describe('a search among more trips than it scans', async () => {
  const [driver, rider, other] = await createFriends(app, 3);
  const createOldTrip = (day, riders, destLabel) =>
    createTrip(driver, riders, { destLabel, tripAt: `2024-01-0${day}T10:00:00Z` });
  const oldest = await createOldTrip(1, [rider], 'Zürich 100%');
  const older = await createOldTrip(2, [other], 'Zurich\\Nord');
  for (let index = 0; index < 12; index++) await createTrip(driver, [rider]);

  test.each([
    ['q=zurich', [older, oldest]],
    ['q=zu', [older, oldest]],
    [`q=zurich&userId=${rider.id}`, [oldest]],
    ['q=zurich&role=rider', []],
    ['q=zurich&from=2024-01-02T00:00:00Z', [older]],
    ['q=%25', [oldest]],
    ['q=%5C', [older]],
    ['q=z_rich', []],
  ])('%s', async (query, expectedTrips) => {
    const trips = await readAllPages(driver, `/trips?limit=1&${query}`, 'trips');
    expect(trips.map(({ id }) => id)).toEqual(expectedTrips.map(({ id }) => id));
  });

  test("finds none of another user's trips", async () => {
    expect((await rider.getBody('/trips?q=nord')).trips).toEqual([]);
  });
});
