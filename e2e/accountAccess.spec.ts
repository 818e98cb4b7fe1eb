import { randomUUID } from 'node:crypto';
import {
  clickButton,
  createRecoveryCode,
  openProfile,
  submitRecoveryCode,
} from './support/account';
import { openTab } from './support/garage';
import { getLedgerEntry } from './support/ledger';
import { expectBalance, logTrip } from './support/logTrip';
import { goOfflineAfterSync } from './support/refusedWrites';
import { expect, test } from './support/test';
import { addFriends, addTrip, addVehicle } from './support/users';

test('a restored account has its friends, balances, vehicles and routes', async ({
  createUser,
  openPhone,
  openPhoneAs,
}) => {
  const [ace, bea] = [await createUser('Ace'), await createUser('Bea')];
  await addFriends(ace, bea);
  await addVehicle(ace);
  await addTrip(ace, [bea]);
  const route = { name: 'Office run', originLabel: '', destLabel: '', distanceKm: 23 };
  await ace.callApi('POST', '/routes', { id: randomUUID(), ...route });
  const recoveryCode = await createRecoveryCode(await openPhoneAs(ace));

  const newPhone = await openPhone();
  await submitRecoveryCode(newPhone, recoveryCode.toLowerCase());

  await expectBalance(newPhone, 'Bea', '$6.00', 'owes you');
  await openTab(newPhone, 'Garage');
  await expect(newPhone.getByRole('button', { name: /Red Baron/ })).toBeVisible();
  await openProfile(newPhone);
  await clickButton(newPhone, /Saved routes/);
  await expect(newPhone.getByText('Office run').filter({ visible: true })).toBeVisible();
});

test('a signed-out phone is told, and sends its queued trip after recovery', async ({
  createUser,
  openPhone,
  openPhoneAs,
}) => {
  const [ace, bea] = [await createUser('Ace'), await createUser('Bea')];
  await addFriends(ace, bea);
  await addVehicle(ace);
  const { recoveryCode } = await ace.callApi<{ recoveryCode: string }>('POST', '/me/recovery-code');
  const oldPhone = await openPhoneAs(ace);
  await goOfflineAfterSync(oldPhone, 'Bea');
  await logTrip(oldPhone, { distance: '100', riders: ['Bea'] });

  const newPhone = await openPhone();
  await submitRecoveryCode(newPhone, recoveryCode);
  await openProfile(newPhone);
  await clickButton(newPhone, 'Sign other phones out');
  await clickButton(newPhone, 'Sign them out');
  await expect(newPhone.getByText('Other phones are signed out.')).toBeVisible();

  await oldPhone.context().setOffline(false);
  await expect(oldPhone.getByText('This phone was signed out')).toBeVisible();
  await expect(oldPhone.getByText('keeps 1 change not sent yet')).toBeVisible();
  expect(await bea.callApi('GET', '/trips')).toMatchObject({ trips: [] });

  await submitRecoveryCode(oldPhone, recoveryCode);
  await expectBalance(oldPhone, 'Bea', '$6.00', 'owes you');
  await openTab(newPhone, 'Ledger');
  await expectBalance(newPhone, 'Bea', '$6.00', 'owes you');
});

test('a named account is replaced by another from Profile', async ({ createUser, openPhoneAs }) => {
  const [ace, bea] = [await createUser('Ace'), await createUser('Bea')];
  await addFriends(ace, bea);
  await addTrip(ace, [bea]);
  const { recoveryCode } = await ace.callApi<{ recoveryCode: string }>('POST', '/me/recovery-code');
  const phone = await openPhoneAs(await createUser('Ace again'));

  await openProfile(phone);
  await clickButton(phone, 'Restore another account');
  await phone.getByRole('textbox', { name: 'Recovery code' }).fill(recoveryCode);
  await clickButton(phone, 'Restore account');

  await expect(phone.getByText('Welcome back')).toBeVisible();
  await openTab(phone, 'Ledger');
  await expectBalance(phone, 'Bea', '$6.00', 'owes you');
});

test('a deleted account leaves its friend a whole balance and no name', async ({
  createUser,
  openPhoneAs,
}) => {
  const [ace, bea] = [await createUser('Ace'), await createUser('Bea')];
  await addFriends(ace, bea);
  await addTrip(bea, [ace]);
  const [acePhone, beaPhone] = [await openPhoneAs(ace), await openPhoneAs(bea)];

  await openProfile(acePhone);
  await clickButton(acePhone, 'Delete account');
  const dialog = acePhone.getByRole('dialog', { name: 'Delete account?' });
  await expect(dialog).toContainText(/Bea.*\$6\.00.*you owe/);
  await dialog.getByRole('button', { name: 'Delete forever' }).click({ delay: 1600 });

  await expect(acePhone.getByRole('heading', { name: 'Enter your name' })).toBeVisible();
  await expect(acePhone.getByText('This phone was signed out')).toBeHidden();
  expect(JSON.stringify(await acePhone.context().storageState())).not.toContain(ace.id);
  await expectBalance(beaPhone, 'RETIRED PLAYER', '$6.00', 'owes you');
  await expect(getLedgerEntry(beaPhone, 'Ace')).toBeHidden();
});
