import { randomUUID } from 'node:crypto';
import { clickButton } from '../support/account';
import { captureScreen, getScreenshotPath } from '../support/captureScreen';
import { openTab } from '../support/garage';
import { addExpense, addGroup, addGroupTrip } from '../support/groups';
import { expect, test } from '../support/test';
import { addFriends, addTrip } from '../support/users';

function getMidMonthTime(ageInMonths: number): string {
  const now = new Date();
  return new Date(Date.UTC(now.getFullYear(), now.getMonth() - ageInMonths, 15, 12)).toISOString();
}

test('months of a commuter', async ({ createUser, openPhoneAs }) => {
  const ace = await createUser('Ace', { currency: 'EUR' });
  const [jo, mika] = [await createUser('Jo'), await createUser('Mika')];
  await addFriends(ace, jo, mika);
  const { id: routeId } = await ace.callApi('POST', '/routes', {
    id: randomUUID(),
    name: 'Office run',
    originLabel: 'Home',
    destLabel: 'Office',
    distanceKm: 38,
  });
  const currency = 'EUR';
  for (const [index, tripCount] of [12, 14, 19, 15, 9].entries()) {
    const commute = { routeId, currency, oneWayKm: 38, tripAt: getMidMonthTime(index + 1) };
    for (let count = 0; count < tripCount; count++) await addTrip(ace, [jo, mika], commute);
  }
  const tripAt = getMidMonthTime(1);
  await addTrip(jo, [ace], { currency, oneWayKm: 106, tripAt });
  const group = await addGroup(ace, [mika]);
  await addGroupTrip(mika, group, [ace], { tripAt });
  await addExpense(mika, group, [ace, mika], { kind: 'fuel', spentAt: tripAt });
  await addTrip(mika, [ace], { currency, oneWayKm: 180 });

  const page = await openPhoneAs(ace);
  await captureScreen(page, 'ledger-months', page.getByRole('button', { name: 'Your months' }));
  await clickButton(page, 'Your months');
  await clickButton(page, 'Previous month');
  await captureScreen(page, 'months-full');
  await captureScreen(page, 'months-categories', page.getByTestId('month-category').last());
  await clickButton(page, 'Share recap');
  await captureScreen(page, 'months-recap');
  const download = page.waitForEvent('download');
  await clickButton(page, 'Share image');
  await (await download).saveAs(getScreenshotPath('recap-card'));
  await clickButton(page, 'Close');

  await page.context().setOffline(true);
  await clickButton(page, new RegExp(`, €57.76$`));
  await clickButton(page, 'Previous month');
  await captureScreen(page, 'months-offline');
  await page.context().setOffline(false);

  await clickButton(page, 'Back');
  await openTab(page, 'Leaderboard');
  await page.getByRole('radio', { name: 'By month' }).click();
  await clickButton(page, 'Previous month');
  await captureScreen(page, 'leaderboard-month');
});

test('months with large amounts, long names and many currencies', async ({
  createUser,
  openPhoneAs,
}) => {
  const ace = await createUser('Ace', { currency: 'KRW' });
  const friends = [];
  for (const name of ['Maximiliana Wolf', 'Bartholomew Reed', 'Wilhelmina Wu', 'Jo']) {
    friends.push(await createUser(name));
  }
  await addFriends(ace, ...friends);
  const longTrip = { currency: 'KRW', oneWayKm: 5000, price: 9000 };
  await addTrip(ace, friends, longTrip);
  await addTrip(ace, friends.slice(0, 2), longTrip);
  await addTrip(ace, friends, { ...longTrip, tripAt: getMidMonthTime(2) });
  for (const currency of ['USD', 'CAD', 'CHF']) await addTrip(ace, friends, { currency });

  const page = await openPhoneAs(ace);
  await clickButton(page, 'Your months');
  await captureScreen(page, 'months-currencies');
  await captureScreen(page, 'months-long-names', page.getByTestId('month-category').last());
  await clickButton(page, 'Previous month');
  await captureScreen(page, 'months-gap');
});

test('months before the first trip', async ({ createUser, openPhoneAs }) => {
  const page = await openPhoneAs(await createUser('Ace'));
  await page.goto('/months');
  await expect(page.getByText('No months yet')).toBeVisible();
  await captureScreen(page, 'months-empty');
});
