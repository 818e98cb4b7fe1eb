import { clickButton } from '../support/account';
import { captureScreen } from '../support/captureScreen';
import { fillFields, selectRadio } from '../support/garage';
import { addGroup, addGroupGuest, addGroupTrip, getPastTime, openGroup } from '../support/groups';
import { addStop, enterDistance, openLogTab, searchRoute, selectRiders } from '../support/logTrip';
import { test } from '../support/test';
import { addFriends, addVehicle, ELECTRIC_VEHICLE } from '../support/users';

test('stops, shares and the Review sheets', async ({ createUser, openPhoneAs }) => {
  const ace = await createUser('Ace');
  await addFriends(ace, await createUser('Mika'), await createUser('Wilhelmina Marsh'));
  for (const nickname of ['Red Baron', 'Van', 'Gran’s old estate wagon', 'Pony'])
    await addVehicle(ace, { nickname });
  const page = await openPhoneAs(ace);

  await openLogTab(page);
  await searchRoute(page, 'Maple Harbor', 'Lantern Bay');
  for (const label of ['Maple Grove', 'Silver Lake', 'Cedar Hollow']) await addStop(page, label);
  await captureScreen(page, 'form-stops');
  await captureScreen(page, 'form-stops-map', page.getByRole('img', { name: 'Map of the route' }));

  await clickButton(page, 'Next: Car');
  await clickButton(page, 'All 4 cars');
  await captureScreen(page, 'form-all-cars');
  await page.getByRole('dialog').getByRole('radio', { name: 'Pony' }).click();
  await captureScreen(page, 'form-many-cars');
  await fillFields(page, { 'Price per litre': '15' });

  await selectRiders(page, ['Mika', 'Wilhelmina Marsh']);
  await clickButton(page, 'Mika: distance and shares');
  await selectRadio(page, 'Between stops');
  await selectRadio(page, '× 2');
  await captureScreen(page, 'form-portion');
  await clickButton(page, 'Done');
  await captureScreen(page, 'form-crew');

  await clickButton(page, 'Next: Review');
  await clickButton(page, 'Tolls');
  await clickButton(page, 'Add toll');
  await fillFields(page, { Toll: '12.50+3.20' });
  await captureScreen(page, 'form-tolls');
  await clickButton(page, 'Done');
  await clickButton(page, 'Note');
  await fillFields(page, { 'What was this lap for?': 'Airport run with far too much luggage' });
  await clickButton(page, 'Done');
  await captureScreen(page, 'form-review');
  await captureScreen(page, 'form-review-arithmetic', page.getByText('Total', { exact: true }));
  await clickButton(page, 'Confirm lap');
  await captureScreen(page, 'form-price-question');
});

test('a trip in a carpool', async ({ createUser, openPhoneAs }) => {
  const profile = { currency: 'EUR' };
  const [ana, cara] = [await createUser('Ana', profile), await createUser('Cara', profile)];
  const group = await addGroup(ana, [cara], { name: 'Office run', fuelSource: 'distance' });
  const eli = await addGroupGuest(ana, group, 'Eli');
  const { lastPrice: price, ...vehicleSnapshot } = ELECTRIC_VEHICLE;
  await addGroupTrip(cara, group, [ana, eli], { vehicleSnapshot, price, tripAt: getPastTime(1) });
  await addVehicle(ana);
  const page = await openPhoneAs(ana);

  await openGroup(page, group.name);
  await clickButton(page, 'Log lap');
  await enterDistance(page, '42');
  await captureScreen(page, 'form-group-route');
  await clickButton(page, 'Group: Office run');
  await captureScreen(page, 'form-group-sheet');
  await clickButton(page, 'Close');
  await clickButton(page, 'Next: Car');
  await captureScreen(page, 'form-group-cars');
  await clickButton(page, 'Next: Crew');
  await page.getByRole('checkbox', { name: 'Cara drove' }).click();
  await page.getByRole('checkbox', { name: 'You drove' }).click();
  await captureScreen(page, 'form-group-offer');
  await clickButton(page, 'Use Sparky');
  await clickButton(page, 'Next: Review');
  await captureScreen(page, 'form-group-review');

  await clickButton(page, /^Currency: /);
  await page.getByLabel('Search currencies').fill('CHF');
  await page.getByRole('radio', { name: /Swiss/ }).click();
  await fillFields(page, { 'Price per kWh': '0.45' });
  await clickButton(page, 'Next: Review');
  await fillFields(page, { 'Exchange rate': '1.0635' });
  await captureScreen(page, 'form-group-conversion');
});

test('a newcomer’s trip on a road trip', async ({ createUser, openPhoneAs }) => {
  const [ana, ben] = [await createUser('Ana'), await createUser('Ben')];
  const group = await addGroup(ana, [ben]);
  const page = await openPhoneAs(ben);

  await openGroup(page, group.name);
  await clickButton(page, 'Log lap');
  await enterDistance(page, '300');
  await clickButton(page, 'Next: Car');
  await selectRadio(page, 'Ana as the owner');
  await selectRadio(page, 'Family');
  await captureScreen(page, 'form-estimate');
  await clickButton(page, 'Save car');
  await clickButton(page, 'Next: Review');
  await captureScreen(page, 'form-receipts-review');
  await clickButton(page, 'Ana’s car: Family car');
  await captureScreen(page, 'form-receipts-car');
});
