import type { Page } from '@playwright/test';
import { clickButton } from './support/account';
import { confirmTripDeletion, getTripRows } from './support/ledger';
import { confirmTrip, fillTrip } from './support/logTrip';
import { goOfflineAfterSync } from './support/refusedWrites';
import { addSavedRoute, getRepeatCard } from './support/savedRoutes';
import { expect, test as baseTest } from './support/test';
import { addFriends, addTrip, addVehicle, type TestUser } from './support/users';

interface Commute {
  ace: TestUser;
  bea: TestUser;
  cal: TestUser;
  vehicleId: string;
  routeId: string;
}

/** Ace usually drives Bea 100 km on "Office run", for 12.00 at 1.50 a litre. */
const test = baseTest.extend<{ commute: Commute }>({
  commute: async ({ createUser }, provideFixture) => {
    const [ace, bea, cal] = [
      await createUser('Ace'),
      await createUser('Bea'),
      await createUser('Cal'),
    ];
    await addFriends(ace, bea, cal);
    const vehicle = await addVehicle(ace);
    const route = await addSavedRoute(ace, [bea], vehicle);
    await provideFixture({ ace, bea, cal, vehicleId: vehicle.id, routeId: route.id });
  },
});

/** Starts on the Ledger tab, and stops on the Review step with Cal added. */
async function addCalToLatestTrip(page: Page) {
  await getTripRows(page).first().click();
  await page.getByRole('button', { name: /^Edit/ }).click();
  await clickButton(page, 'Step 3 of 4: Crew');
  await page.getByRole('checkbox', { name: 'Cal', exact: true }).click();
  await clickButton(page, 'Next: Review');
}

async function saveEditAndReturnHome(page: Page) {
  await clickButton(page, 'Save changes');
  await expect(page).not.toHaveURL(/edit$/);
  await clickButton(page, 'Back');
}

test('deleting a mistyped trip offline restores the one-tap price', async ({
  commute,
  openPhoneAs,
}) => {
  const { ace, bea, vehicleId } = commute;
  await addTrip(ace, [bea], { vehicleId, price: 15 });
  const phone = await openPhoneAs(ace);
  await expect(getRepeatCard(phone)).toContainText(/\$120\.00.*\$15\.00\sper\slitre/);
  await goOfflineAfterSync(phone, 'Bea');

  await getTripRows(phone).click();
  await phone.getByRole('button', { name: /^Delete/ }).click();
  await confirmTripDeletion(phone);

  await expect(getRepeatCard(phone)).toContainText(/\$12\.00.*\$1\.50\sper\slitre/);
});

test('a rename made offline does not overwrite a newer price', async ({ commute, openPhoneAs }) => {
  const { ace, bea, vehicleId } = commute;
  const phone = await openPhoneAs(ace);
  await expect(getRepeatCard(phone)).toBeVisible();
  await goOfflineAfterSync(phone, 'Bea');
  await addTrip(ace, [bea], { vehicleId, price: 1.95 });

  await phone.getByRole('tab', { name: 'Garage' }).click();
  await clickButton(phone, /^Red Baron/);
  await phone.getByRole('textbox', { name: 'Nickname' }).fill('Van');
  await clickButton(phone, 'Save car');
  await phone.context().setOffline(false);

  await expect
    .poll(() => ace.callApi('GET', '/vehicles'))
    .toMatchObject({ vehicles: [{ nickname: 'Van', lastPrice: 1.95 }] });
});

test('an edit of one trip leaves the one-tap card unchanged', async ({ commute, openPhoneAs }) => {
  const { ace, bea, cal, vehicleId, routeId } = commute;
  await addTrip(ace, [bea], { vehicleId, routeId });
  const phone = await openPhoneAs(ace);

  await addCalToLatestTrip(phone);
  await saveEditAndReturnHome(phone);

  await expect.poll(() => cal.callApi('GET', '/trips')).toMatchObject({ trips: [{}] });
  await expect(getTripRows(phone)).not.toContainText('PENDING');
  await expect(getRepeatCard(phone)).toContainText(/With Bea$/);
});

test('"Make this the usual" is queued offline', async ({ commute, openPhoneAs }) => {
  const { ace, bea, vehicleId, routeId } = commute;
  await addTrip(ace, [bea], { vehicleId, routeId });
  const phone = await openPhoneAs(ace);
  await expect(getRepeatCard(phone)).toBeVisible();
  await goOfflineAfterSync(phone, 'Bea');

  await addCalToLatestTrip(phone);
  await phone.getByRole('checkbox', { name: 'Make this the usual' }).click();
  await saveEditAndReturnHome(phone);
  await expect(getRepeatCard(phone)).toContainText('Cal');
  await phone.context().setOffline(false);

  await expect
    .poll(() => ace.callApi('GET', '/routes'))
    .toMatchObject({ routes: [{ usualTrip: { participants: [{}, {}, {}] } }] });
});

test('a double tap on "Next: Review" stops at Review', async ({ commute, openPhoneAs }) => {
  const phone = await openPhoneAs(commute.ace);
  await fillTrip(phone, { distance: '100', riders: ['Bea'] });

  await phone.getByRole('button', { name: 'Next: Review' }).dblclick();

  await expect(phone.getByRole('button', { name: 'Confirm lap' })).toBeEnabled();
  expect(await commute.ace.callApi('GET', '/trips')).toMatchObject({ trips: [] });
});

test('"Keep mine" takes only the distance of a saved route', async ({ commute, openPhoneAs }) => {
  const phone = await openPhoneAs(commute.ace);
  await fillTrip(phone, { distance: '10', riders: ['Cal'] });

  await clickButton(phone, 'Step 1 of 4: Route');
  await phone.getByRole('radio', { name: 'Office run' }).click();
  await clickButton(phone, 'Keep mine');
  await clickButton(phone, 'Step 4 of 4: Review');
  await confirmTrip(phone);

  await expect
    .poll(() => commute.cal.callApi('GET', '/trips'))
    .toMatchObject({ trips: [{ oneWayKm: 50, totalCost: 600 }] });
});
