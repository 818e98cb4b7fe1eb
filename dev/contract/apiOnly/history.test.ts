import { beforeAll, expect, test } from 'vitest';
import {
  createFriends,
  editTrip,
  expectRefusal,
  listIds,
  listParticipants,
  logTrip,
  payDebt,
} from '../test/fixtures';

let ace, bea, cal, trips, settlement;

async function readAllPages(readPage, field) {
  const pages = [];
  let cursor;
  do {
    const page = await readPage({ limit: 2, cursor });
    pages.push(page[field]);
    cursor = page.nextCursor;
  } while (cursor !== null);
  return pages;
}

beforeAll(async () => {
  [ace, bea, cal] = await createFriends('Ace', 'Bea', 'Cal');
  // Newest first. The second has the latest local time, and an earlier instant than the first.
  trips = [
    await logTrip(ace, [bea], { tripAt: '2024-05-04T08:00:00-07:00', destLabel: 'Café Lumière' }),
    await logTrip(bea, [ace], { tripAt: '2024-05-04T20:00:00+09:00' }),
    await logTrip(ace, [cal], { tripAt: '2024-05-03T12:00:00Z' }),
    await logTrip(ace, [bea], { tripAt: '2024-05-02T12:00:00Z' }),
    await logTrip(ace, [bea], { tripAt: '2024-05-01T12:00:00Z' }),
  ];
  settlement = await payDebt(bea, ace, 100);
  await ace.api.deleteTrip({ path: { id: trips[3].id } });
  await editTrip(ace, trips[4], { participants: listParticipants(ace, [cal]) });
});

test('history pages are ordered by instant and hold every trip once', async () => {
  const pages = await readAllPages((query) => ace.api.listTrips({ query }), 'trips');
  expect(pages.map(listIds)).toEqual(
    [trips.slice(0, 2), trips.slice(2, 4), trips.slice(4)].map(listIds),
  );
});

test('trips with one instant are not lost between pages', async () => {
  const [dee, eve] = await createFriends('Dee', 'Eve');
  const tiedTrips = await Promise.all([1, 2, 3, 4].map(() => logTrip(dee, [eve])));
  const pages = await readAllPages((query) => dee.api.listTrips({ query }), 'trips');
  expect(pages).toHaveLength(2);
  expect(listIds(pages.flat())).toEqual(listIds(tiedTrips).sort().reverse());
});

test.each([
  [{ role: 'rider' }, [1]],
  [{ role: 'driver' }, [0, 2, 3, 4]],
  [{ q: 'CAFE' }, [0]],
  [{ q: '%' }, []],
  [{ from: '2024-05-02T12:00:00Z', to: '2024-05-03T12:00:00Z' }, [2, 3]],
])('the filter %j selects the trips %j', async (query, indexes) => {
  const page = await ace.api.listTrips({ query });
  expect(listIds(page.trips)).toEqual(indexes.map((index) => trips[index].id));
});

test('the userId filter selects the trips shared with that user', async () => {
  const page = await ace.api.listTrips({ query: { userId: cal.userId } });
  expect(listIds(page.trips)).toEqual(listIds([trips[2], trips[4]]));
});

test.each([{ cursor: 'unknown' }, { limit: 0 }, { limit: 101 }])(
  'the query %j is invalid',
  async (query) => {
    await expectRefusal(ace.api.listTrips({ query }), 400, 'validation_failed');
  },
);

test("a pair's activity merges settlements with trips of every status", async () => {
  const path = { userId: ace.userId };
  const pages = await readAllPages((query) => bea.api.listActivity({ path, query }), 'items');
  expect(pages.flat()).toMatchObject([
    { type: 'settlement', settlement },
    { type: 'trip', trip: { id: trips[0].id, status: 'active' } },
    { type: 'trip', trip: { id: trips[1].id, status: 'active' } },
    { type: 'trip', trip: { id: trips[3].id, status: 'deleted' } },
    { type: 'trip', trip: { id: trips[4].id, status: 'removed' } },
  ]);
});
