import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { clickButton, submitFriendCode } from './support/account';
import {
  confirmTrip,
  enterDistance,
  expectBalance,
  fillTrip,
  logTrip,
  openLogTab,
  searchRoute,
  selectRiders,
} from './support/logTrip';
import { restartOffline } from './support/restartOffline';
import { addSavedRoute, getRepeatCard } from './support/savedRoutes';
import { expect, test as baseTest } from './support/test';
import { addFriends, addTrip, addVehicle, ELECTRIC_VEHICLE, type TestUser } from './support/users';

const ELECTRIC_PRIMARY_COLOR = 'rgb(61, 255, 143)';

const test = baseTest.extend<{ ace: TestUser; bea: TestUser }>({
  bea: async ({ createUser }, provideFixture) => provideFixture(await createUser('Bea')),
  ace: async ({ createUser, bea }, provideFixture) => {
    const ace = await createUser('Ace');
    await addFriends(ace, bea);
    await provideFixture(ace);
  },
});

/** Waits until the data that opens offline has been written to the phone's storage. */
function waitForSavedCache(page: Page, text: string) {
  return expect
    .poll(async () => JSON.stringify(await page.context().storageState()))
    .toContain(text);
}

test('check 3: a return trip is split, live on both phones', async ({ ace, bea, openPhoneAs }) => {
  await addVehicle(ace);
  const [acePhone, beaPhone] = await Promise.all([openPhoneAs(ace), openPhoneAs(bea)]);

  await fillTrip(acePhone, { distance: '50', isReturn: true, riders: ['Bea'] });
  await clickButton(acePhone, 'Next: Review');
  await expect(acePhone.getByTestId('trip-total')).toContainText('$12.00');
  await expect(acePhone.getByTestId('trip-total')).toContainText(/100\skm ·/);
  await confirmTrip(acePhone);

  await expectBalance(acePhone, 'Bea', '$6.00', 'owes you');
  await expectBalance(beaPhone, 'Ace', '$6.00', 'you owe');
});

test('a trip takes its distance from location search and the routing engine', async ({
  ace,
  bea,
  openPhoneAs,
}) => {
  await addVehicle(ace);
  const phone = await openPhoneAs(ace);

  await openLogTab(phone);
  await searchRoute(phone, 'Maple Harbor', 'Silver Lake');
  await expect(phone.getByTestId('total-distance')).toContainText('81.7');
  await clickButton(phone, 'Next: Car');
  await selectRiders(phone, ['Bea']);
  await clickButton(phone, 'Next: Review');
  await confirmTrip(phone);

  await expect
    .poll(() => bea.callApi('GET', '/trips'))
    .toMatchObject({ trips: [{ oneWayKm: 81.659, totalCost: 980, polyline: expect.any(String) }] });
});

test('check 4: 48.28 km at 30 MPG and 3.00 a gallon costs 3.00', async ({ ace, openPhoneAs }) => {
  await addVehicle(ace, { efficiency: 30, efficiencyUnit: 'MPG', lastPrice: 3 });
  const phone = await openPhoneAs(ace);

  await logTrip(phone, { distance: '48.28', riders: ['Bea'] });

  await expect
    .poll(() => ace.callApi('GET', '/trips'))
    .toMatchObject({ trips: [{ totalCost: 300 }] });
});

test('check 5: an electric vehicle turns the interface green', async ({ ace, openPhoneAs }) => {
  await addVehicle(ace);
  await addVehicle(ace, ELECTRIC_VEHICLE);
  const phone = await openPhoneAs(ace);
  const tabLabel = phone.getByRole('tab', { name: 'Log', exact: true }).getByText('Log');

  await openLogTab(phone);
  await enterDistance(phone, '50');
  await clickButton(phone, 'Next: Car');
  await expect(tabLabel).not.toHaveCSS('color', ELECTRIC_PRIMARY_COLOR);
  await phone.getByRole('radio', { name: 'Sparky' }).click();

  await expect(tabLabel).toHaveCSS('color', ELECTRIC_PRIMARY_COLOR);
  await expect(phone.getByRole('radio', { checked: true })).toContainText('kWh/100km');
  await expect(phone.getByRole('textbox', { name: 'Price per kWh' })).toBeVisible();
});

test('check 6: the next trip starts from the last price', async ({ ace, openPhoneAs }) => {
  await addVehicle(ace);
  const phone = await openPhoneAs(ace);
  const priceField = phone.getByRole('textbox', { name: 'Price per litre' });
  await openLogTab(phone);
  await enterDistance(phone, '50');
  await clickButton(phone, 'Next: Car');
  await priceField.fill('1.62');
  await selectRiders(phone, ['Bea']);
  await clickButton(phone, 'Next: Review');
  await confirmTrip(phone);

  await openLogTab(phone);
  await enterDistance(phone, '20');
  await clickButton(phone, 'Next: Car');

  await expect(priceField).toHaveValue('1.62');
});

test('check 7: a rider owes each of two drivers', async ({ ace, bea, createUser, openPhoneAs }) => {
  const cal = await createUser('Cal');
  await addFriends(cal, ace, bea);
  await addVehicle(ace);
  const [acePhone, calPhone] = await Promise.all([openPhoneAs(ace), openPhoneAs(cal)]);

  await fillTrip(acePhone, { distance: '250', riders: ['Bea', 'Cal'] });
  await acePhone.getByRole('checkbox', { name: 'Bea drove' }).click();
  await clickButton(acePhone, 'Next: Review');
  await expect(acePhone.getByTestId('trip-total')).toContainText('$30.00');
  await confirmTrip(acePhone);

  await expectBalance(calPhone, 'Ace', '$5.00', 'you owe');
  await expectBalance(calPhone, 'Bea', '$5.00', 'you owe');
  await expectBalance(acePhone, 'Cal', '$5.00', 'owes you');
  expect(await ace.callApi('GET', '/ledger')).toMatchObject({
    entries: expect.arrayContaining([
      expect.objectContaining({ user: { id: bea.id, displayName: 'Bea' }, balances: [] }),
    ]),
  });
});

test('check 9: an offline trip is pending, survives a restart, then syncs', async ({
  ace,
  bea,
  openPhoneAs,
}) => {
  await addVehicle(ace);
  const [acePhone, beaPhone] = await Promise.all([openPhoneAs(ace), openPhoneAs(bea)]);
  await waitForSavedCache(acePhone, 'Red Baron');
  await acePhone.context().setOffline(true);
  const tripRow = acePhone.getByTestId('trip-row');

  await logTrip(acePhone, { distance: '100', riders: ['Bea'] });
  await expect(tripRow).toContainText('PENDING');
  await restartOffline(acePhone);
  await expect(tripRow).toContainText('PENDING');
  await expectBalance(acePhone, 'Bea', '$6.00', 'owes you');
  await acePhone.context().setOffline(false);

  await expect(tripRow).not.toContainText('PENDING');
  await expectBalance(acePhone, 'Bea', '$6.00', 'owes you');
  await expectBalance(beaPhone, 'Ace', '$6.00', 'you owe');
});

test('a half-filled form survives a restart while offline', async ({ ace, openPhoneAs }) => {
  await addVehicle(ace);
  const phone = await openPhoneAs(ace);
  await openLogTab(phone);
  await searchRoute(phone, 'Maple Harbor', 'Silver Lake');
  await clickButton(phone, 'Next: Car');
  await selectRiders(phone, ['Bea']);
  await waitForSavedCache(phone, 'Red Baron');

  await phone.context().setOffline(true);
  await restartOffline(phone);

  await clickButton(phone, 'Next: Review');
  await expect(phone.getByTestId('trip-total')).toContainText(
    /\$9\.80.*Maple Harbor → Silver Lake/,
  );
});

test('parking paid by a rider is split with the fuel', async ({ ace, bea, openPhoneAs }) => {
  await addVehicle(ace);
  const [acePhone, beaPhone] = await Promise.all([openPhoneAs(ace), openPhoneAs(bea)]);

  await fillTrip(acePhone, { distance: '100', riders: ['Bea'] });
  await clickButton(acePhone, 'More options');
  await clickButton(acePhone, 'Add parking');
  await acePhone.getByRole('textbox', { name: 'Parking' }).fill('8');
  await acePhone.getByRole('radio', { name: 'Bea paid the parking' }).click();
  await clickButton(acePhone, 'Next: Review');
  await expect(acePhone.getByTestId('trip-total')).toContainText('$20.00');
  await confirmTrip(acePhone);

  await expectBalance(acePhone, 'Bea', '$2.00', 'owes you');
  await expectBalance(beaPhone, 'Ace', '$2.00', 'you owe');
});

test('an edit moves the balance by the effect that Review shows', async ({
  ace,
  bea,
  openPhoneAs,
}) => {
  await addTrip(ace, [bea]);
  const [acePhone, beaPhone] = await Promise.all([openPhoneAs(ace), openPhoneAs(bea)]);

  await acePhone.getByTestId('trip-row').click();
  await acePhone.getByRole('button', { name: /^Edit/ }).click();
  await clickButton(acePhone, /^Route: /);
  await acePhone.getByRole('textbox', { name: 'Distance one way' }).fill('100');
  await clickButton(acePhone, 'Next: Review');
  await clickButton(acePhone, 'Back');
  await clickButton(acePhone, 'Keep editing');
  await expect(acePhone.getByText('After: owes you $12.00')).toBeVisible();
  await clickButton(acePhone, 'Save changes');

  await expect(acePhone).not.toHaveURL(/edit$/);
  await expectBalance(beaPhone, 'Ace', '$12.00', 'you owe');
});

test('a route saved on Review repeats with one tap', async ({ ace, bea, openPhoneAs }) => {
  await addVehicle(ace);
  const [acePhone, beaPhone] = await Promise.all([openPhoneAs(ace), openPhoneAs(bea)]);
  await fillTrip(acePhone, { distance: '100', riders: ['Bea'] });
  await clickButton(acePhone, 'Next: Review');
  await acePhone.getByRole('button', { name: 'When' }).click();
  await acePhone.getByLabel('Date and time', { exact: true }).fill('2026-03-02T08:30');
  await clickButton(acePhone, /^done$/i);
  await acePhone.getByRole('checkbox', { name: 'Save route' }).click();
  await acePhone.getByRole('textbox', { name: 'Route name' }).fill('Office run');
  await confirmTrip(acePhone);

  await acePhone.getByRole('button', { name: 'Repeat Office run' }).click();
  await expectBalance(beaPhone, 'Ace', '$12.00', 'you owe');
});

test('Undo deletes a repeated trip', async ({ ace, bea, openPhoneAs }) => {
  await addSavedRoute(ace, [bea], await addVehicle(ace));
  const [acePhone, beaPhone] = await Promise.all([openPhoneAs(ace), openPhoneAs(bea)]);
  await getRepeatCard(acePhone).click();
  await expectBalance(beaPhone, 'Ace', '$6.00', 'you owe');

  await clickButton(acePhone, 'Undo');

  await expectBalance(acePhone, 'Bea', '$0.00', 'all square');
  await expectBalance(beaPhone, 'Ace', '$0.00', 'all square');
});

test('a repeat whose vehicle was deleted opens the pre-filled form', async ({
  ace,
  bea,
  openPhoneAs,
}) => {
  const [vehicle] = await Promise.all([
    addVehicle(ace),
    addVehicle(ace, { nickname: 'Van', lastPrice: 2 }),
  ]);
  const path = { originLabel: 'Home', destLabel: 'Office' };
  const route = await ace.callApi('POST', '/routes', {
    id: randomUUID(),
    name: 'Office run',
    distanceKm: 50,
    ...path,
  });
  await addTrip(ace, [bea], { routeId: route.id, vehicleId: vehicle.id });
  await ace.callApi('DELETE', `/vehicles/${vehicle.id}`);
  const phone = await openPhoneAs(ace);

  await phone.getByRole('button', { name: 'Repeat Office run' }).click();
  await phone.getByRole('radio', { name: 'Van' }).click();
  await clickButton(phone, 'Step 4 of 4: Review');

  await expect(phone.getByTestId('trip-total')).toContainText(/\$16\.00.*Home → Office/);
  await expect(phone).toHaveURL('/log');
});

test('a friend added from the Participants step joins the draft', async ({
  bea,
  createUser,
  openPhoneAs,
}) => {
  const cal = await createUser('Cal');
  await addVehicle(cal);
  const phone = await openPhoneAs(cal);
  await fillTrip(phone, { distance: '100', riders: [] });

  await clickButton(phone, 'Add a friend');
  await submitFriendCode(phone, bea.inviteCode);
  await clickButton(phone, 'Next: Review');

  await expect(phone.getByTestId('trip-total')).toContainText('$6.00 EACH');
});
