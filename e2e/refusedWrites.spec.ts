import type { Page } from '@playwright/test';
import { clickButton, openSyncScreen } from './support/account';
import { openTab } from './support/garage';
import { addSettlement, getTripRows } from './support/ledger';
import { expectBalance, logTrip } from './support/logTrip';
import { goOfflineAfterSync, recordPayment } from './support/refusedWrites';
import { expect, test } from './support/test';
import { addFriends, addTrip, addVehicle, type TestUser } from './support/users';

test.describe('a queued trip with a former friend', () => {
  let phone: Page;
  let cal: TestUser;

  test.beforeEach(async ({ createUser, openPhoneAs }) => {
    const [ace, bea] = [await createUser('Ace'), await createUser('Bea')];
    cal = await createUser('Cal');
    await addFriends(ace, bea, cal);
    await addVehicle(ace);
    phone = await openPhoneAs(ace);
    await goOfflineAfterSync(phone, 'Bea');
    await logTrip(phone, { distance: '30', riders: ['Bea'] });
    await logTrip(phone, { distance: '100', riders: ['Cal'] });
    await bea.callApi('DELETE', `/friends/${ace.id}`);
    await phone.context().setOffline(false);
    await expect(phone.getByRole('status')).toContainText('A change wasn’t saved.');
    await expect(phone.getByText('1 change couldn’t be saved.')).toBeVisible();
  });

  test('blocks no other trip', async () => {
    await expect
      .poll(() => cal.callApi('GET', '/ledger'))
      .toMatchObject({ entries: [{ balances: [{ netCents: -600 }] }] });
  });

  test('can be discarded', async () => {
    await phone.getByRole('button', { name: 'Review' }).first().click();
    await expect(phone.getByTestId('unsent-write')).toContainText('Bea is no longer your friend');
    await clickButton(phone, 'Discard');
    await phone.getByRole('dialog').getByRole('button', { name: 'Discard' }).click();
    await expect(phone.getByText('Everything is saved.')).toBeVisible();
    await clickButton(phone, 'Back');
    await expect(getTripRows(phone)).toHaveCount(1);
  });
});

test('a payment that both users recorded counts twice only when confirmed', async ({
  createUser,
  openPhoneAs,
}) => {
  const [ace, bea] = [await createUser('Ace'), await createUser('Bea')];
  await addFriends(ace, bea);
  await addTrip(ace, [bea], { fuelCostOverrideCents: 10_000 });
  const phone = await openPhoneAs(ace);
  await goOfflineAfterSync(phone, 'Bea');
  await recordPayment(phone, 'Bea', '20');
  await addSettlement(bea, ace, 2000);

  await phone.context().setOffline(false);
  await expect(phone.getByText('1 change couldn’t be saved.')).toBeVisible();
  await expectBalance(phone, 'Bea', '$30.00', 'owes you');

  await openSyncScreen(phone);
  await clickButton(phone, 'It’s a second payment');
  await expect(phone.getByText('Everything is saved.')).toBeVisible();
  await clickButton(phone, 'Back');
  await openTab(phone, 'Ledger');
  await expectBalance(phone, 'Bea', '$10.00', 'owes you');
});
