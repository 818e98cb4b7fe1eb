import { clickButton, openProfile } from '../support/account';
import { captureScreen } from '../support/captureScreen';
import { addCarpool, getRole } from '../support/catchUp';
import { fillFields } from '../support/garage';
import { addGroup, addSampleRoadTrip, openGroup } from '../support/groups';
import { addSavedRoute } from '../support/savedRoutes';
import { expect, test } from '../support/test';
import { addFriends, addVehicle } from '../support/users';

test('catch up in a carpool', async ({ createUser, openPhoneAs }) => {
  const { group, ace } = await addCarpool(createUser);
  const page = await openPhoneAs(ace, { locale: 'en-IE' });
  await page.goto(`/catch-up?groupId=${group.id}`);
  await clickButton(page, 'Previous week');
  await captureScreen(page, 'catch-up-initial');

  const drivers = { Mon: 'You', Tue: 'Hana', Wed: 'Ivo', Fri: 'You' };
  for (const [weekday, name] of Object.entries(drivers)) await getRole(page, weekday, name).click();
  await getRole(page, 'Wed', 'Gus').dblclick();
  await captureScreen(page, 'catch-up');

  await clickButton(page, 'Previous week');
  await getRole(page, 'Mon', 'Gus').click();
  await page.context().setOffline(true);
  await captureScreen(page, 'catch-up-logged-offline', page.getByText(/are priced on/));

  await getRole(page, 'Tue', 'You').dblclick();
  await captureScreen(page, 'catch-up-problem', page.getByText(/needs a driver/));
});

test('catch up with many riders, large amounts and no usual trip', async ({
  createUser,
  openPhoneAs,
}) => {
  const ace = await createUser('Ace', { currency: 'IDR' });
  const riders = [];
  for (const name of ['Wilhelmina Marsh', 'Bartholomew', 'Jo', 'Mika', 'Zoë', '李明']) {
    riders.push(await createUser(name));
  }
  await addFriends(ace, ...riders);
  const vehicle = await addVehicle(ace, { lastPrice: 98_500, lastPriceCurrency: 'IDR' });
  const extraCosts = [{ kind: 'toll', amountCents: 45_000_000, payerId: ace.id }];
  const route = await addSavedRoute(ace, riders, vehicle, { currency: 'IDR', extraCosts });
  await addSavedRoute(ace, riders.slice(0, 1), vehicle, { currency: 'IDR', isReturn: false });
  const group = await addGroup(ace, [], { fuelSource: 'distance' });

  const page = await openPhoneAs(ace, { locale: 'id-ID' });
  await page.goto(`/catch-up?routeId=${route.id}`);
  await getRole(page, 'Mon', 'You').click();
  await captureScreen(page, 'catch-up-large');
  await clickButton(page, 'Route: Office run');
  await captureScreen(page, 'catch-up-routes');

  await page.goto(`/catch-up?groupId=${group.id}`);
  await expect(page.getByText('No usual lap yet')).toBeVisible();
  await captureScreen(page, 'catch-up-empty');
});

test('a German phone', async ({ createUser, openPhoneAs }) => {
  const { group, ana } = await addSampleRoadTrip(createUser);
  const page = await openPhoneAs(ana, { locale: 'de-DE' });
  await expect(page.getByText(group.name).first()).toBeVisible();
  await captureScreen(page, 'german-ledger');
  await openGroup(page, group.name);
  await captureScreen(page, 'german-group');

  await page.goto('/calculator');
  await page.getByRole('radio', { name: 'kWh/100km' }).click();
  await fillFields(page, { Distance: '100', Efficiency: '165', 'Price per kWh': '28' });
  await page.getByLabel('Price per kWh').blur();
  await captureScreen(page, 'input-choices', page.getByRole('button', { name: /^0,28/ }));

  await page.goto('/');
  await openProfile(page);
  await clickButton(page, /^Currency/);
  await captureScreen(page, 'currencies');
  await page.getByLabel('Search currencies').fill('dinar');
  await captureScreen(page, 'currencies-search');
});
