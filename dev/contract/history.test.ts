import { beforeAll, expect, test } from 'vitest';
import { createFriends, expectRefusal, listIds, logTrip, payDebt } from './test/fixtures';

let ace, bea, cal, trips, settlement;

beforeAll(async () => {
  [ace, bea, cal] = await createFriends('Ace', 'Bea', 'Cal');
  trips = [
    await logTrip(ace, [bea], { tripAt: '2024-05-03T12:00:00Z' }),
    await logTrip(ace, [cal], { tripAt: '2024-05-02T12:00:00Z', destLabel: 'Airport' }),
    await logTrip(ace, [bea], { tripAt: '2024-05-01T12:00:00Z' }),
  ];
  settlement = await payDebt(bea, ace, 100);
});

test('history lists trips newest first', async () => {
  expect(listIds((await ace.api.listTrips()).trips)).toEqual(listIds(trips));
});

test.each([
  [{ q: 'airport' }, [1]],
  [{ role: 'rider' }, []],
  [{ to: '2024-05-02T12:00:00Z' }, [1, 2]],
])('the filter %j selects the trips %j', async (query, indexes) => {
  const page = await ace.api.listTrips({ query });
  expect(listIds(page.trips)).toEqual(indexes.map((index) => trips[index].id));
});

test("the mixed history lists the caller's own settlements and trips newest first", async () => {
  const listHistoryIds = async ({ api }, query?) =>
    (await api.listHistory({ query })).items.map((item) => item[item.type].id);
  expect(await listHistoryIds(ace, { userId: bea.userId })).toEqual(
    listIds([settlement, trips[0], trips[2]]),
  );
  expect(await listHistoryIds(cal)).toEqual([trips[1].id]);
});

test("a pair's activity lists its settlements and trips newest first", async () => {
  expect((await bea.api.listActivity({ path: { userId: ace.userId } })).items).toMatchObject([
    { type: 'settlement', settlement: { id: settlement.id } },
    { type: 'trip', trip: { id: trips[0].id } },
    { type: 'trip', trip: { id: trips[2].id } },
  ]);
});

test('activity with a stranger is not found', async () => {
  await expectRefusal(bea.api.listActivity({ path: { userId: cal.userId } }), 404, 'not_found');
});
