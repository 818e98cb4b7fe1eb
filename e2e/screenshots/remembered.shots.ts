import { clickButton } from '../support/account';
import { captureScreen } from '../support/captureScreen';
import { fillTrip, logTrip } from '../support/logTrip';
import { goOfflineAfterSync } from '../support/refusedWrites';
import { addSavedRoute, getRepeatCard } from '../support/savedRoutes';
import { expect, test } from '../support/test';
import { addFriends, addTrip, addVehicle } from '../support/users';

test('saved route and remembered prices', async ({ createUser, openPhoneAs }) => {
  const [ace, mika, jo] = [
    await createUser('Ace'),
    await createUser('Mika'),
    await createUser('Jo'),
  ];
  await addFriends(ace, mika, jo);
  const vehicle = await addVehicle(ace, { lastPrice: 1.659 });
  await addVehicle(ace, { nickname: 'Van', lastPrice: 4.9, lastPriceCurrency: 'CAD' });
  const extraCosts = [{ kind: 'parking', amountCents: 800, payerId: ace.id }];
  await addSavedRoute(ace, [mika], vehicle, { extraCosts });
  const trip = await addTrip(ace, [mika], {
    vehicleId: vehicle.id,
    price: 1.82,
    currency: 'EUR',
    oneWayKm: 9,
  });
  const page = await openPhoneAs(ace, { reducedMotion: 'reduce' });
  await captureScreen(page, 'repeat-price', getRepeatCard(page));

  await page.getByRole('tab', { name: 'Garage' }).click();
  await captureScreen(page, 'garage-prices');

  await fillTrip(page, { distance: '10', riders: ['Jo'] });
  await clickButton(page, 'Step 2 of 4: Car');
  await page.getByRole('radio', { name: 'Van' }).click();
  await captureScreen(page, 'log-vehicle-other-currency', page.getByText('Log it in CAD'));
  await page.getByRole('radio', { name: 'Red Baron' }).click();

  await clickButton(page, 'Step 1 of 4: Route');
  await page.getByRole('radio', { name: 'Office run' }).click();
  await captureScreen(page, 'log-route-usual-dialog');
  await clickButton(page, 'Keep mine');

  await clickButton(page, 'Step 4 of 4: Review');
  const usualCheckbox = page.getByRole('checkbox', { name: 'Make this the usual' });
  await usualCheckbox.click();
  await captureScreen(page, 'log-review-usual', usualCheckbox);

  await clickButton(page, 'Step 1 of 4: Route');
  await page.getByRole('button', { name: 'Destination:' }).click();
  await page.getByLabel('Search for a place').fill('Gran’s');
  await page.getByRole('button', { name: 'Use “Gran’s”' }).click();
  await captureScreen(page, 'log-route-distance-cleared');

  await page.goto(`/trips/${trip.id}/edit`);
  await clickButton(page, /^Your car: /);
  await page.getByRole('radio', { name: 'Van' }).click();
  await captureScreen(page, 'edit-vehicle-other');
});

test('fix of a trip that loses a participant', async ({ createUser, openPhoneAs }) => {
  const [ace, mika] = [await createUser('Ace'), await createUser('Mika')];
  const jo = await createUser('Wilhelmina Marsh');
  await addFriends(ace, mika, jo);
  await addVehicle(ace);
  const page = await openPhoneAs(ace, { reducedMotion: 'reduce' });
  await goOfflineAfterSync(page, 'Mika');
  await logTrip(page, { distance: '100', riders: ['Mika', 'Wilhelmina Marsh'] });
  await jo.callApi('DELETE', `/friends/${ace.id}`);
  await page.context().setOffline(false);
  await expect(page.getByTestId('trip-row')).toContainText(/failed/i);

  await page.goto('/sync');
  await clickButton(page, 'Fix');
  await expect(page.getByTestId('share-changes')).toBeVisible();
  await captureScreen(page, 'edit-review-dropped');
});
