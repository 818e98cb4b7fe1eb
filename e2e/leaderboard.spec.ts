import { readFile } from 'node:fs/promises';
import { getBadgeCelebration, markAllBadgesCelebrated } from './support/badges';
import { openTab } from './support/garage';
import { getRankingRow, measureText, shareCard } from './support/leaderboard';
import { logTrip } from './support/logTrip';
import { expect, test } from './support/test';
import { addFriends, addTrip, addVehicle } from './support/users';

const PNG_SIGNATURE = '89504e470d0a1a0a';
const PNG_WIDTH_OFFSET = 16;

test.use({ skipsBadgeCelebrations: false });

async function createFriends(createUser) {
  const [ace, bea] = [await createUser('Ace'), await createUser('Bea')];
  await addFriends(ace, bea);
  return { ace, bea };
}

async function listCelebratedKeys(user) {
  const { badges } = await user.callApi('GET', '/badges');
  return badges.filter((badge) => badge.isCelebrated).map((badge) => badge.badgeKey);
}

test('check 10: a 210 km trip unlocks Iron Butt with an animation', async ({
  createUser,
  openPhoneAs,
}) => {
  const { ace } = await createFriends(createUser);
  await addVehicle(ace);
  const page = await openPhoneAs(ace);
  // Resolves once the Iron Butt card has been seen at two different offsets.
  const animation = page.waitForFunction(
    (offsets) => {
      const card = document.querySelector('[data-testid="dropping-badge"]');
      if (card?.textContent.includes('Iron Butt')) offsets.push(getComputedStyle(card).transform);
      return new Set(offsets).size > 1;
    },
    [],
    { timeout: 0 },
  );

  await logTrip(page, { distance: '210', riders: ['Bea'] });

  await animation;
  await expect(getBadgeCelebration(page)).toBeHidden();
  await openTab(page, 'Leaderboard');
  await expect(page.getByRole('button', { name: 'Iron Butt, unlocked' })).toBeVisible();
});

test('check 12: Share card shares a PNG', async ({ createUser, openPhoneAs }) => {
  const { ace, bea } = await createFriends(createUser);
  await addTrip(ace, [bea]);
  await markAllBadgesCelebrated(ace);
  const page = await openPhoneAs(ace);
  await openTab(page, 'Leaderboard');

  const png = await readFile(await (await shareCard(page)).path());

  expect(png.toString('hex', 0, 8)).toBe(PNG_SIGNATURE);
  expect(png.readUInt32BE(PNG_WIDTH_OFFSET)).toBeGreaterThanOrEqual(1080);
});

test('a friend’s trip updates the open leaderboard', async ({ createUser, openPhoneAs }) => {
  const { ace, bea } = await createFriends(createUser);
  const page = await openPhoneAs(ace);
  await openTab(page, 'Leaderboard');
  await expect(getRankingRow(page, 'Bea, 0 km')).toBeVisible();

  await addTrip(bea, [ace]);

  await expect(getRankingRow(page, '1st, Bea, 100 km, 100 km driven')).toBeVisible();
  await expect(getRankingRow(page, '1st, You, 100 km, 0 km driven')).toBeVisible();
});

test('a badge that a friend’s trip earns is celebrated once', async ({
  createUser,
  openPhoneAs,
}) => {
  const { ace, bea } = await createFriends(createUser);
  const page = await openPhoneAs(ace);
  await openTab(page, 'Leaderboard');
  await expect(getRankingRow(page, 'Bea, 0 km')).toBeVisible();

  await addTrip(bea, [ace], { oneWayKm: 105 });

  await expect(getBadgeCelebration(page)).toContainText('Iron Butt');
  await expect(getBadgeCelebration(page)).toBeHidden();
  await expect.poll(() => listCelebratedKeys(ace)).toEqual(['iron_butt']);

  // Iron Butt precedes Ghost Rider in the queue, so a replay on another phone would come first.
  await page.close();
  await addTrip(bea, [ace], { tripAt: '2026-06-01T03:30:00+00:00' });
  const celebration = getBadgeCelebration(await openPhoneAs(ace));
  expect(await celebration.textContent()).toContain('Ghost Rider');
});

test('a 16-letter name is shown whole and clear of its score at 320 points', async ({
  createUser,
  openPhoneAs,
}) => {
  const longName = 'Wwwwmmmmwwwwmmmm';
  const [ace, friend] = [await createUser('Ace'), await createUser(longName)];
  await addFriends(ace, friend);
  await addTrip(friend, [ace], { oneWayKm: 1234 });
  await markAllBadgesCelebrated(ace);
  const page = await openPhoneAs(ace, { viewport: { width: 320, height: 568 } });
  await openTab(page, 'Leaderboard');
  const row = getRankingRow(page, `1st, ${longName}`);

  const name = await measureText(row.getByText(longName));
  const score = await measureText(row.getByText(/^2,468\skm$/));

  expect(name.right <= score.left || name.bottom <= score.top, 'no overlap').toBe(true);
  expect(name.right).toBeLessThan(320);
});
