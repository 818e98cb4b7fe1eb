import { clickButton, openSyncScreen } from '../support/account';
import { captureScreen } from '../support/captureScreen';
import { addSettlement, confirmTripDeletion, editTrip, getTripRows } from '../support/ledger';
import { logTrip } from '../support/logTrip';
import { goOfflineAfterSync, recordPayment } from '../support/refusedWrites';
import { expect, test } from '../support/test';
import { addFriends, addTrip, addVehicle } from '../support/users';

const LONG_NAME = 'Maximiliana Wolf';

test('sync', async ({ createUser, openPhoneAs }) => {
  const [ace, bea, payer] = [
    await createUser('Ace'),
    await createUser('Bea'),
    await createUser(LONG_NAME),
  ];
  await addFriends(ace, bea, payer);
  await addVehicle(ace);
  await addTrip(ace, [payer], { fuelCostOverrideCents: 9_000_000 });
  const page = await openPhoneAs(ace);
  await goOfflineAfterSync(page, 'Bea');
  await recordPayment(page, LONG_NAME, '12345.67');
  await logTrip(page, { distance: '100', riders: ['Bea'] });
  await captureScreen(page, 'sync-notice-offline');
  await openSyncScreen(page);
  await captureScreen(page, 'sync-pending');

  await addSettlement(payer, ace, 1_234_567);
  await bea.callApi('DELETE', `/friends/${ace.id}`);
  await page.context().setOffline(false);
  const reason = page.getByText(/^Bea is no longer your friend/);
  await expect(reason).toBeVisible();
  await captureScreen(page, 'sync-failed');
  await captureScreen(page, 'sync-failed-trip', page.getByRole('button', { name: 'Retry' }));

  await page.goto('/');
  await goOfflineAfterSync(page, LONG_NAME);
  await expect(page.getByText(/^Offline/)).toBeVisible();
  await captureScreen(page, 'sync-notice-failed-offline');
});

test('record anyway', async ({ createUser, openPhoneAs }) => {
  const [ace, bea] = [await createUser('Ace'), await createUser('Bea')];
  await addFriends(ace, bea);
  await addTrip(ace, [bea]);
  const page = await openPhoneAs(ace);
  await goOfflineAfterSync(page, 'Bea');
  await recordPayment(page, 'Bea', '6');
  await addTrip(bea, [ace], { fuelCostOverrideCents: 400 });
  await page.context().setOffline(false);
  await expect(page.getByText(/^A change wasn’t saved/)).toBeVisible();
  await captureScreen(page, 'sync-failed-toast');
  await openSyncScreen(page);
  await captureScreen(page, 'sync-record-anyway', page.getByRole('button', { name: 'Discard' }));
});

test('discard with a held write', async ({ createUser, openPhoneAs }) => {
  const [ace, bea] = [await createUser('Ace'), await createUser('Bea')];
  await addFriends(ace, bea);
  const trip = await addTrip(ace, [bea]);
  const page = await openPhoneAs(ace);
  await goOfflineAfterSync(page, 'Bea');
  await getTripRows(page).click();
  await clickButton(page, 'Edit lap');
  await clickButton(page, 'Step 1 of 4: Route');
  await page.getByRole('switch', { name: 'Return trip' }).click();
  await clickButton(page, 'Step 4 of 4: Review');
  await clickButton(page, 'Save changes');
  await clickButton(page, 'Delete lap');
  await confirmTripDeletion(page);
  await editTrip(ace, trip, { price: 2 });
  await page.context().setOffline(false);
  await page.goto('/sync');
  const heldTag = page.getByText('ON HOLD');
  await expect(heldTag).toBeVisible();
  await captureScreen(page, 'sync-held', page.getByText(/^Not counted yet/));
  await clickButton(page, 'Discard');
  await captureScreen(page, 'sync-discard-all');
});

test('a trip that changes while its form is open', async ({ createUser, openPhoneAs }) => {
  const [ace, bea] = [await createUser('Ace'), await createUser('Bea')];
  await addFriends(ace, bea);
  const trip = await addTrip(ace, [bea]);
  const page = await openPhoneAs(ace);
  await getTripRows(page).click();
  await clickButton(page, 'Edit lap');
  await expect(page.getByRole('button', { name: 'Save changes' })).toBeVisible();
  await editTrip(ace, trip, { price: 2 });
  await expect(page.getByText('Changed on another phone')).toBeVisible();
  await captureScreen(page, 'edit-changed-elsewhere');
});

test('data of a newer release', async ({ createUser, openPhoneAs }) => {
  const [ace, bea] = [await createUser('Ace'), await createUser('Bea')];
  await addFriends(ace, bea);
  await addTrip(ace, [bea], { currency: 'CAD' });
  const page = await openPhoneAs(ace);
  await page.route('**/api/ledger?*', async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, body: (await response.text()).replaceAll('CAD', 'XTS') });
  });
  await page.evaluate(
    (key) => localStorage.setItem(key, '{"version":99}'),
    `account/${ace.id}/queue/1`,
  );
  await page.goto('/sync');
  await expect(page.getByText('Update PitSplit')).toBeVisible();
  await captureScreen(page, 'sync-unreadable', page.getByRole('button', { name: 'Discard' }));
});
