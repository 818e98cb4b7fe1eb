import { clickButton } from '../support/account';
import {
  getBadgeCelebration,
  markAllBadgesCelebrated,
  skipBadgeCelebrations,
} from '../support/badges';
import { captureScreen, getScreenshotPath } from '../support/captureScreen';
import { openTab } from '../support/garage';
import { getRankingRow, shareCard } from '../support/leaderboard';
import { getTripRows } from '../support/ledger';
import { logTrip } from '../support/logTrip';
import { expect, test } from '../support/test';
import { addFriends, addTrip, addVehicle } from '../support/users';

test.use({ skipsBadgeCelebrations: false });

test('leaderboard of a small group', async ({ createUser, openPhoneAs }) => {
  const ace = await createUser('Ace');
  const page = await openPhoneAs(ace);
  await openTab(page, 'Leaderboard');
  await expect(getRankingRow(page, 'You')).toBeVisible();
  await captureScreen(page, 'leaderboard-empty');
  await (await shareCard(page)).saveAs(getScreenshotPath('share-card-empty'));

  const [mika, jo, dev] = [
    await createUser('Mika'),
    await createUser('Jo'),
    await createUser('Dev'),
  ];
  await addFriends(ace, mika, jo, dev);
  await addTrip(ace, [mika], { oneWayKm: 726 });
  await expect(getBadgeCelebration(page)).toBeVisible();
  await captureScreen(page, 'badge-unlocked');
  await addTrip(ace, [jo], { oneWayKm: 257 });
  await addTrip(ace, [mika, jo, dev], { oneWayKm: 194 });
  await expect(getBadgeCelebration(page)).toBeHidden();
  await captureScreen(page, 'leaderboard-full');
  await (await shareCard(page)).saveAs(getScreenshotPath('share-card'));

  await captureScreen(page, 'badges', page.getByRole('button', { name: 'Regular, locked' }));
  await clickButton(page, 'True North, locked');
  await captureScreen(page, 'badge-locked');
  await clickButton(page, 'Close');
  await clickButton(page, 'Iron Butt, unlocked');
  await captureScreen(page, 'badge-earned');
});

test('screens with a pending trip', async ({ createUser, openPhoneAs }) => {
  const [ace, mika] = [await createUser('Ace'), await createUser('Mika')];
  await addFriends(ace, mika);
  await addVehicle(ace);
  await addTrip(mika, [ace]);
  const page = await openPhoneAs(ace);
  await page.route('**/api/trips', (route) => route.abort());
  await logTrip(page, { distance: '20', riders: ['Mika'] });
  await openTab(page, 'Leaderboard');
  await captureScreen(page, 'leaderboard-pending');
  await openTab(page, 'Ledger');
  await clickButton(page, 'See all');
  await captureScreen(page, 'history-pending');
  await getTripRows(page).first().click();
  await captureScreen(page, 'trip-detail-pending');
});

test('leaderboard of 50 users', async ({ createUser, openPhoneAs }) => {
  const viewer = await createUser('Maximiliana Wolf');
  const driver = await createUser('Bartholomew Reed');
  await addFriends(viewer, driver);
  await addTrip(driver, [viewer], { oneWayKm: 310 });
  for (let index = 0; index < 48; index++) {
    const friend = await createUser(`Wilhelmina Wu ${index + 10}`);
    await addFriends(friend, viewer, driver);
    await addTrip(driver, [friend], { oneWayKm: 5000 - index * 100, price: 99 });
  }
  await markAllBadgesCelebrated(viewer);

  const page = await openPhoneAs(viewer);
  await openTab(page, 'Leaderboard');
  await openTab(page, 'Spend');
  await expect(getRankingRow(page, 'You')).toBeVisible();
  await page.context().setOffline(true);
  await captureScreen(page, 'leaderboard-large-offline');
  await page.context().setOffline(false);
  await (await shareCard(page)).saveAs(getScreenshotPath('share-card-large'));
  await openTab(page, 'Distance');
  await clickButton(page, 'All 50 players');
  await captureScreen(page, 'leaderboard-all');
});

test('leaderboard with ties, long names and trips in another currency', async ({
  createUser,
  openPhoneAs,
}) => {
  const viewer = await createUser('Ace', { distanceUnit: 'mi' });
  const friends = [];
  for (const name of ['Wwwwmmmmwwwwmmmm', 'Sam', 'Sam', 'Bea', 'Cal', 'Dev', 'Eli', 'Fay']) {
    friends.push(await createUser(name));
  }
  await addFriends(viewer, ...friends);
  await addTrip(viewer, friends.slice(0, 3), { oneWayKm: 100, currency: 'EUR' });
  await markAllBadgesCelebrated(viewer);

  const page = await openPhoneAs(viewer);
  await openTab(page, 'Leaderboard');
  await expect(getRankingRow(page, '1st, You')).toBeVisible();
  await captureScreen(page, 'leaderboard-tie');
  await (await shareCard(page)).saveAs(getScreenshotPath('share-card-tie'));
  await clickButton(page, 'Iron Butt, locked');
  await captureScreen(page, 'badge-locked-at-target');
  await clickButton(page, 'Close');
  await openTab(page, 'Spend');
  await captureScreen(page, 'leaderboard-other-currency', page.getByText('All time').first());

  await openTab(page, 'Distance');
  await addTrip(viewer, friends.slice(3), { oneWayKm: 100 });
  await expect(page.getByText('+3 more tied for 2nd').first()).toBeVisible();
  await skipBadgeCelebrations(page);
  await captureScreen(page, 'leaderboard-large-tie', page.getByText('All 9 players'));
  await (await shareCard(page)).saveAs(getScreenshotPath('share-card-large-tie'));
});
