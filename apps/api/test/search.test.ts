import { describe, expect, test } from 'vitest';
import { useTestApp } from './support/app';
import { createRoute, createTrip, readAllPages } from './support/fixtures';
import { createFriends, expectSuccess } from './support/users';

const app = await useTestApp();

/** With one trip a page, so that the pages of location and route matches are merged. */
async function searchTripIds(user, query: string, filter = '') {
  const url = `/trips?limit=1&q=${encodeURIComponent(query)}&${filter}`;
  return (await readAllPages(user, url, 'trips')).map(({ id }) => id);
}

describe.each([0, 25])('below %i newer trips', async (newerTripCount) => {
  const [driver, rider, other] = await createFriends(app, 3);
  const route = await createRoute(driver, { name: 'Über Ski Weekend' });
  const createOldTrip = (day, riders, fields) =>
    createTrip(driver, riders, { tripAt: `2024-01-0${day}T10:00:00Z`, ...fields });
  const trips = {
    cafe: await createOldTrip(1, [rider], { originLabel: 'Café Zürich, Old Town' }),
    routeToLaax: await createOldTrip(2, [rider], { routeId: route.id, destLabel: 'Laax' }),
    shop: await createOldTrip(3, [rider], { destLabel: 'Ski shop, Zürich' }),
    routeToLift: await createOldTrip(4, [other], { routeId: route.id, destLabel: 'Ski lift' }),
  };
  for (let index = 0; index < newerTripCount; index++) await createTrip(driver, [rider]);
  const listIds = (names) => names.map((name) => trips[name].id);

  test.each([
    ['zurich old town', ['cafe']],
    ['town,  ZÜRICH', ['cafe']],
    ['malbun café', ['cafe']],
    ['zurich laax', []],
    ['uber weekend', ['routeToLift', 'routeToLaax']],
    ['weekend laax', ['routeToLaax']],
    ['weekend zurich', []],
    ['ski', ['routeToLift', 'shop', 'routeToLaax']],
  ])('%j finds %j', async (query, expectedNames) => {
    expect(await searchTripIds(driver, query)).toEqual(listIds(expectedNames));
  });

  test.each([
    ['friend', `userId=${rider.id}`, ['shop', 'routeToLaax']],
    ['role', 'role=rider', []],
    ['start date', 'from=2024-01-03T00:00:00Z', ['routeToLift', 'shop']],
    ['end date', 'to=2024-01-02T10:00:00Z', ['routeToLaax']],
  ])('the %s filter applies to location and route matches', async (_name, filter, names) => {
    expect(await searchTripIds(driver, 'ski', filter)).toEqual(listIds(names));
  });

  test("a route's name matches only for its owner", async () => {
    expect(await searchTripIds(rider, 'weekend')).toEqual([]);
  });
});

describe('a saved route', () => {
  async function createTripOnRoute() {
    const [driver, rider] = await createFriends(app, 2);
    const route = await createRoute(driver, { name: 'Commute' });
    const trip = await createTrip(driver, [rider], { routeId: route.id });
    return { driver, trip, routeUrl: `/routes/${route.id}` };
  }

  test.each([
    ['school', 1],
    ['commute', 0],
  ])('renamed to "School run" gives %j %i matches', async (query, matchCount) => {
    const { driver, routeUrl } = await createTripOnRoute();
    expectSuccess(await driver.patch(routeUrl, { name: 'School run' }));
    expect(await searchTripIds(driver, query)).toHaveLength(matchCount);
  });

  test('does not match once it is deleted', async () => {
    const { driver, routeUrl } = await createTripOnRoute();
    expectSuccess(await driver.delete(routeUrl));
    expect(await searchTripIds(driver, 'commute')).toEqual([]);
  });
});
