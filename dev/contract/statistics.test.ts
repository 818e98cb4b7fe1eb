import { BADGE_KEYS } from '@pitsplit/shared';
import { beforeEach, expect, test } from 'vitest';
import { buildRoute, createFriends, expectRefusal, logTrip } from './test/fixtures';

let ace, bea, cal;

beforeEach(async () => {
  [ace, bea, cal] = await createFriends('Ace', 'Bea', 'Cal');
});

async function listBadgeKeys(user, field) {
  const { badges } = await user.api.listBadges();
  return badges.filter((badge) => badge[field]).map(({ badgeKey }) => badgeKey);
}

test("the leaderboard counts friends' trips, and spend in the viewer's currency", async () => {
  await logTrip(ace, [bea]);
  await logTrip(cal, [ace], { currency: 'CAD' });
  const figures = { driverKm: 0, driverTripCount: 0, spendCents: 600 };
  expect(await bea.api.getLeaderboard()).toEqual({
    currency: 'USD',
    entries: [
      {
        ...figures,
        user: { id: ace.userId, displayName: 'Ace' },
        totalKm: 200,
        tripCount: 2,
        driverKm: 100,
        driverTripCount: 1,
      },
      { ...figures, user: { id: bea.userId, displayName: 'Bea' }, totalKm: 100, tripCount: 1 },
    ],
  });
});

test.each([
  ['2024-05', 1],
  ['2024-06', 0],
])('a trip late on 31 May, local time, counts in %s %i times', async (month, tripCount) => {
  await logTrip(ace, [bea], { tripAt: '2024-05-31T23:00:00-07:00' });
  const { entries } = await bea.api.getLeaderboard({ query: { month } });
  expect(entries).toMatchObject([{ tripCount }, { tripCount }]);
});

test('a malformed month is invalid', async () => {
  await expectRefusal(
    ace.api.getLeaderboard({ query: { month: '2024-13' } }),
    400,
    'validation_failed',
  );
});

test('a new account has every badge locked', async () => {
  expect((await ace.api.listBadges()).badges).toEqual(
    BADGE_KEYS.map((badgeKey) => ({ badgeKey, earnedAt: null, progress: 0, isCelebrated: false })),
  );
});

test('a long night trip earns the driver and the rider their badges', async () => {
  await logTrip(ace, [bea], { oneWayKm: 500, tripAt: '2024-05-10T03:00:00+09:00' });
  expect(await listBadgeKeys(ace, 'earnedAt')).toEqual([
    'driving_hero',
    'road_warrior',
    'iron_butt',
    'ghost_rider',
  ]);
  expect(await listBadgeKeys(bea, 'earnedAt')).toEqual(['iron_butt', 'ghost_rider']);
});

test('deleting a trip revokes only Driving Hero', async () => {
  const { id } = await logTrip(ace, [bea], { oneWayKm: 101 });
  await ace.api.deleteTrip({ path: { id } });
  expect(await listBadgeKeys(ace, 'earnedAt')).toEqual(['iron_butt']);
});

test('Driving Hero passes to a friend who drives further', async () => {
  await logTrip(ace, [bea]);
  await logTrip(bea, [ace], { oneWayKm: 60 });
  expect(await listBadgeKeys(ace, 'earnedAt')).toEqual([]);
  expect(await listBadgeKeys(bea, 'earnedAt')).toEqual(['driving_hero']);
});

test("trips on a saved route count towards its owner's Regular badge", async () => {
  const { id: routeId } = await ace.api.createRoute({ body: buildRoute() });
  await logTrip(ace, [bea], { routeId });
  expect(await listBadgeKeys(ace, 'progress')).toContain('regular');
  expect(await listBadgeKeys(bea, 'progress')).not.toContain('regular');
});

test('only earned badges are marked as celebrated', async () => {
  await logTrip(ace, [bea], { oneWayKm: 101 });
  await ace.api.markBadgesCelebrated({ body: { badgeKeys: ['iron_butt', 'true_north'] } });
  expect(await listBadgeKeys(ace, 'isCelebrated')).toEqual(['iron_butt']);
});
