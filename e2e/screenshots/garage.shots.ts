import { randomUUID } from 'node:crypto';
import { clickButton } from '../support/account';
import { captureScreen } from '../support/captureScreen';
import { fillFields, openTab, selectRadio } from '../support/garage';
import { expect, test } from '../support/test';
import { addVehicle, ELECTRIC_VEHICLE } from '../support/users';

test('garage', async ({ createUser, openPhoneAs }) => {
  const ace = await createUser('Ace');
  const page = await openPhoneAs(ace);
  await openTab(page, 'Garage');
  await expect(page.getByText('EMPTY GARAGE')).toBeVisible();
  await captureScreen(page, 'garage-empty');

  await clickButton(page, 'Add a car');
  await captureScreen(page, 'vehicle-new');
  await clickButton(page, 'Save car');
  await captureScreen(page, 'vehicle-errors');
  await selectRadio(page, 'Electric');
  await fillFields(page, { Nickname: 'Volt', Efficiency: '4', 'Price per kWh': '0.28' });
  await captureScreen(page, 'vehicle-electric', page.getByRole('button', { name: 'Use mi/kWh' }));
  await clickButton(page, /^Currency/);
  await captureScreen(page, 'currency');
  await clickButton(page, 'Close');
  await clickButton(page, 'Back');
  await captureScreen(page, 'vehicle-discard');
  await clickButton(page, 'Discard');

  await addVehicle(ace);
  await addVehicle(ace, ELECTRIC_VEHICLE);
  await addVehicle(ace, {
    nickname: 'Grandmother’s Wagoneer 2',
    fuelType: 'diesel',
    efficiency: 43.4,
    efficiencyUnit: 'MPG_UK',
    lastPrice: 15_250.5,
    lastPriceCurrency: 'IDR',
  });
  await expect(page.getByRole('button', { name: /Grandmother/ })).toBeVisible();
  await captureScreen(page, 'garage-full');

  await page.context().setOffline(true);
  await clickButton(page, /^Red Baron/);
  await clickButton(page, 'Delete Red Baron');
  await captureScreen(page, 'vehicle-delete');
  await clickButton(page, 'Cancel');
  await selectRadio(page, 'Hybrid');
  await clickButton(page, 'Save car');
  await expect(page.getByText('PENDING', { exact: true })).toBeVisible();
  await captureScreen(page, 'garage-pending');
});

test('calculator', async ({ createUser, openPhoneAs }) => {
  const ace = await createUser('Ace');
  await addVehicle(ace);
  await addVehicle(ace, ELECTRIC_VEHICLE);
  const page = await openPhoneAs(ace);
  await page.goto('/calculator');
  await expect(page.getByRole('button', { name: 'Sparky' })).toBeVisible();
  await captureScreen(page, 'calculator-empty');
  await fillFields(page, { Distance: '212' });
  await clickButton(page, 'Sparky');
  await captureScreen(page, 'calculator-electric');
  await clickButton(page, 'Red Baron');
  await fillFields(page, { Distance: '4999', 'Price per litre': '99.99' });
  await clickButton(page, 'One person more');
  await captureScreen(page, 'calculator-full');
});

test('saved routes', async ({ createUser, openPhoneAs }) => {
  const ace = await createUser('Ace');
  const page = await openPhoneAs(ace);
  await page.goto('/saved-routes');
  await expect(page.getByRole('heading', { name: 'No saved routes' })).toBeVisible();
  await captureScreen(page, 'saved-routes-empty');

  for (const [name, originLabel, destLabel, distanceKm] of [
    ['Office run', 'Home', 'Northgate Campus, Cedar Hollow', 29.5],
    ['The long way round to the lake and back', 'Maple Harbor', 'Silver Lake', 4816.6],
    ['Climbing gym', '', '', 9],
  ]) {
    const route = { id: randomUUID(), name, originLabel, destLabel, distanceKm };
    await ace.callApi('POST', '/routes', route);
  }
  await expect(page.getByText('Climbing gym')).toBeVisible();
  await captureScreen(page, 'saved-routes-full');
  await page.context().setOffline(true);
  await clickButton(page, 'Rename Office run');
  await fillFields(page, { 'Route name': 'Campus' });
  await captureScreen(page, 'saved-routes-rename');
  await clickButton(page, 'Save');
  await captureScreen(page, 'saved-routes-pending');
});
