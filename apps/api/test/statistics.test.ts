import { BADGE_KEYS } from '@pitsplit/shared';
import { describe, expect, test } from 'vitest';
import { useTestApp } from './support/app';
import { buildParticipants, createRoute, createTrip, editTrip } from './support/fixtures';
import { addFriend, createFriends, createUser, expectSuccess } from './support/users';

const app = await useTestApp();

const ELECTRIC_SNAPSHOT = {
  nickname: 'Volt',
  fuelType: 'electric',
  efficiency: 16,
  efficiencyUnit: 'kWh/100km',
};

const getBadge = async (user, key) =>
  (await user.getBody('/badges')).badges.find(({ badgeKey }) => badgeKey === key);
const hasBadge = async (user, key) => (await getBadge(user, key)).earnedAt !== null;
const buildDistance = (oneWayKm) => ({ oneWayKm, isReturn: false });

describe('leaderboard', () => {
  async function createTripsInTwoCurrencies() {
    const [a, b] = await createFriends(app, 2);
    await createTrip(a, [b]);
    await createTrip(b, [a], { currency: 'EUR', oneWayKm: 10 });
    const { currency, entries } = await a.getBody('/leaderboard');
    return { currency, ownEntry: entries.find(({ user }) => user.id === a.id) };
  }

  test('counts both roles', async () => {
    expect((await createTripsInTwoCurrencies()).ownEntry).toMatchObject({
      totalKm: 120,
      driverKm: 100,
      tripCount: 2,
      driverTripCount: 1,
    });
  });

  test("counts spend in the viewer's currency only", async () => {
    expect(await createTripsInTwoCurrencies()).toMatchObject({
      currency: 'USD',
      ownEntry: { spendCents: 600 },
    });
  });

  test("a trip's month is that of its own local date", async () => {
    const [a, b] = await createFriends(app, 2);
    await createTrip(a, [b], { tripAt: '2025-07-01T00:30:00+02:00' });
    expect((await a.getBody('/leaderboard?month=2025-07')).entries[0].tripCount).toBe(1);
    expect((await a.getBody('/leaderboard?month=2025-06')).entries[0].tripCount).toBe(0);
  });
});

describe('badge thresholds', () => {
  test('a new user has all ten badges locked', async () => {
    expect((await (await createUser(app)).getBody('/badges')).badges).toEqual(
      BADGE_KEYS.map((badgeKey) => ({
        badgeKey,
        earnedAt: null,
        progress: 0,
        isCelebrated: false,
      })),
    );
  });

  test.each([
    { key: 'road_warrior', targetKm: 1000, isEarnedByRider: false },
    { key: 'electron_jockey', targetKm: 500, isEarnedByRider: false },
    { key: 'true_north', targetKm: 5000, isEarnedByRider: true },
  ])('$key is earned at exactly $targetKm km', async ({ key, targetKm, isEarnedByRider }) => {
    const [a, b] = await createFriends(app, 2);
    await createTrip(a, [b], {
      ...buildDistance(targetKm - 0.1),
      vehicleSnapshot: ELECTRIC_SNAPSHOT,
    });
    expect(await getBadge(a, key)).toMatchObject({ earnedAt: null, progress: targetKm - 0.1 });
    await createTrip(a, [b], { ...buildDistance(0.1), vehicleSnapshot: ELECTRIC_SNAPSHOT });
    expect([await hasBadge(a, key), await hasBadge(b, key)]).toEqual([true, isEarnedByRider]);
  });

  test('electron_jockey ignores other fuels', async () => {
    const [a, b] = await createFriends(app, 2);
    await createTrip(a, [b], buildDistance(600));
    expect(await getBadge(a, 'electron_jockey')).toMatchObject({ earnedAt: null, progress: 0 });
  });

  test.each([
    [200, false],
    [200.001, true],
  ])('iron_butt for %d km is %s for every participant', async (distanceKm, expected) => {
    const [a, b] = await createFriends(app, 2);
    await createTrip(a, [b], buildDistance(distanceKm));
    expect([await hasBadge(a, 'iron_butt'), await hasBadge(b, 'iron_butt')]).toEqual([
      expected,
      expected,
    ]);
  });

  test.each(
    ['Z', '-08:00', '+05:45', '+14:00'].flatMap((offset) =>
      Object.entries({
        '02:59:59': false,
        '03:00:00': true,
        '04:59:59': true,
        '05:00:00': false,
      }).map(([time, expected]) => [`2025-06-15T${time}${offset}`, expected]),
    ),
  )('ghost_rider at %s is %s', async (tripAt, expected) => {
    const [a, b] = await createFriends(app, 2);
    await createTrip(a, [b], { tripAt });
    expect(await hasBadge(b, 'ghost_rider')).toBe(expected);
  });

  test.each([
    [4, false],
    [5, true],
  ])('full_cabin with %i participants is %s', async (userCount, expected) => {
    const [driver, ...riders] = await createFriends(app, userCount);
    await createTrip(driver, riders);
    expect(await hasBadge(riders[0], 'full_cabin')).toBe(expected);
  });

  test.each([
    { key: 'free_rider', tripCount: 10, expectedHolders: [false, false, true] },
    { key: 'co_pilot', tripCount: 5, expectedHolders: [true, true, true] },
    { key: 'regular', tripCount: 20, expectedHolders: [true, false, false] },
  ])('$key is earned by trip $tripCount', async ({ key, tripCount, expectedHolders }) => {
    const users = await createFriends(app, 3);
    const [a, b, c] = users;
    const overrides = {
      participants: buildParticipants([a, b], [c]),
      routeId: (await createRoute(a)).id,
    };
    const listHolders = () => Promise.all(users.map((user) => hasBadge(user, key)));

    for (let index = 1; index < tripCount; index++) await createTrip(a, [], overrides);
    expect(await listHolders()).toEqual([false, false, false]);
    await createTrip(a, [], overrides);
    expect(await listHolders()).toEqual(expectedHolders);
  });

  test('free_rider is earned when the only driven trip is deleted', async () => {
    const [a, b] = await createFriends(app, 2);
    const driven = await createTrip(b, [a]);
    for (let index = 0; index < 10; index++) await createTrip(a, [b]);
    expect(await hasBadge(b, 'free_rider')).toBe(false);
    await b.delete(`/trips/${driven.id}`);
    expect(await hasBadge(b, 'free_rider')).toBe(true);
  });
});

describe('badges over time', () => {
  test('an edit can earn a badge', async () => {
    const [a, b] = await createFriends(app, 2);
    await editTrip(a, await createTrip(a, [b]), { oneWayKm: 105 });
    expect(await hasBadge(b, 'iron_butt')).toBe(true);
  });

  test('an edit earns nothing for the participant that it removes', async () => {
    const [a, b, c] = await createFriends(app, 3);
    const changes = { oneWayKm: 105, participants: buildParticipants([a], [c]) };
    await editTrip(a, await createTrip(a, [b]), changes);
    expect(await hasBadge(b, 'iron_butt')).toBe(false);
  });

  test('a badge remains when its trip is deleted', async () => {
    const [a, b] = await createFriends(app, 2);
    const input = await createTrip(a, [b], { oneWayKm: 105 });
    await a.delete(`/trips/${input.id}`);
    expect(await getBadge(b, 'iron_butt')).toMatchObject({
      earnedAt: expect.any(String),
      progress: 0,
    });
  });

  test.each([
    [99.9, [true, false]],
    [100, [true, true]],
    [100.1, [false, true]],
  ])('driving_hero for 100 km against %d km is %j', async (friendKm, expectedHolders) => {
    const [a, b] = await createFriends(app, 2);
    await createTrip(a, [b]);
    await createTrip(b, [a], { ...buildDistance(friendKm), currency: 'EUR' });
    expect([await hasBadge(a, 'driving_hero'), await hasBadge(b, 'driving_hero')]).toEqual(
      expectedHolders,
    );
  });

  test("driving_hero is decided among its holder's own friends", async () => {
    const [a, b] = await createFriends(app, 2);
    const friendOfB = await createUser(app);
    await addFriend(b, friendOfB);
    await createTrip(a, [b]);
    await createTrip(friendOfB, [b], buildDistance(900));
    expect(await hasBadge(a, 'driving_hero')).toBe(true);
  });

  test('only badges that the user holds are marked as celebrated', async () => {
    const [a, b] = await createFriends(app, 2);
    await createTrip(a, [b], buildDistance(210));
    expectSuccess(await a.post('/badges/celebrations', { badgeKeys: BADGE_KEYS }));
    const { badges } = await a.getBody('/badges');
    expect(badges.filter((badge) => badge.isCelebrated).map((badge) => badge.badgeKey)).toEqual([
      'driving_hero',
      'iron_butt',
    ]);
    expect((await getBadge(b, 'iron_butt')).isCelebrated).toBe(false);
  });
});
