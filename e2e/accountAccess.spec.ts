import { randomUUID } from 'node:crypto';
import {
  blockApi,
  clickButton,
  createRecoveryCode,
  enterName,
  openProfile,
  requestAccountDeletion,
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

test('a signed-out phone sends its queued trip after recovery', async ({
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

test('a deleted account is anonymized in its friend’s unchanged balance', async ({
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

/** Lets the server apply the next matching request, and then drops its reply. */
function dropNextReply(page, url) {
  return page.route(
    url,
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
}

const requestRecovery = (request, recoveryCode) =>
  request.post('/api/auth/recover', { data: { recoveryCode } });

test('the old recovery code works after the reply to a new one is lost', async ({
  createUser,
  openPhoneAs,
  request,
}) => {
  const ace = await createUser('Ace');
  const { recoveryCode } = await ace.callApi<{ recoveryCode: string }>('POST', '/me/recovery-code');
  const page = await openPhoneAs(ace);
  await dropNextReply(page, '**/api/me/recovery-code/pending');

  await openProfile(page);
  await clickButton(page, /^Recovery code.*Created/);
  await clickButton(page, 'Replace code');

  await expect(page.getByText('needs a connection')).toBeVisible();
  await expect(await requestRecovery(request, recoveryCode)).toBeOK();
});

test('a confirmation whose reply is lost succeeds on retry', async ({
  createUser,
  openPhoneAs,
}) => {
  const page = await openPhoneAs(await createUser('Ace'));
  await createRecoveryCode(page);
  await dropNextReply(page, '**/api/me/recovery-code/confirm');

  await clickButton(page, 'I’ve saved it');
  await expect(page.getByText('Keep this code')).toBeVisible();
  await clickButton(page, 'I’ve saved it');

  await expect(page.getByText('Your recovery code is set.')).toBeVisible();
});

test('Profile shows no recovery code until one is confirmed', async ({
  createUser,
  openPhoneAs,
}) => {
  const page = await openPhoneAs(await createUser('Ace'));
  await createRecoveryCode(page);

  await clickButton(page, 'Close');
  await page.reload();

  await expect(page.getByRole('button', { name: /^Recovery code.*Not set/ })).toBeVisible();
});

test('a queued trip survives a failed deletion, a sign-out and a restart', async ({
  createUser,
  openPhoneAs,
  request,
}) => {
  const [ace, bea] = [await createUser('Ace'), await createUser('Bea')];
  await addFriends(ace, bea);
  await addVehicle(ace);
  const { recoveryCode } = await ace.callApi<{ recoveryCode: string }>('POST', '/me/recovery-code');
  const page = await openPhoneAs(ace, { viewport: { width: 320, height: 568 } });
  await goOfflineAfterSync(page, 'Bea');
  await logTrip(page, { distance: '100', riders: ['Bea'] });
  await openProfile(page);
  await requestAccountDeletion(page);
  await expect(page.getByText('needs a connection')).toBeInViewport({ ratio: 1 });
  await clickButton(page, 'Cancel');

  const { token } = await (await requestRecovery(request, recoveryCode)).json();
  await request.delete('/api/me/other-sessions', { headers: { authorization: `Bearer ${token}` } });
  await page.context().setOffline(false);
  await expect(page.getByText('This phone was signed out')).toBeVisible();
  await page.reload();

  await expect(page.getByText('keeps 1 change not sent yet')).toBeVisible();
  await submitRecoveryCode(page, recoveryCode);
  await expectBalance(page, 'Bea', '$6.00', 'owes you');
});

test('a deletion whose reply is lost still erases the phone', async ({
  createUser,
  openPhoneAs,
}) => {
  const ace = await createUser('Ace');
  const page = await openPhoneAs(ace);
  await openProfile(page);
  await page.route('**/api/me', async (route) => {
    const response = await route.fetch();
    await (route.request().method() === 'DELETE' ? route.abort() : route.fulfill({ response }));
  });

  await requestAccountDeletion(page);

  await expect(page.getByText('Your account was deleted')).toBeVisible();
  expect(JSON.stringify(await page.context().storageState())).not.toContain(ace.id);
  await page.unrouteAll({ behavior: 'wait' });
});

test('an invite link opened before Name Entry survives a restart', async ({
  createUser,
  openPhone,
}) => {
  const { inviteCode } = await createUser('Bea');
  const page = await openPhone();
  await page.goto(`/invite/${inviteCode}`);
  await expect(page.getByRole('heading', { name: 'Enter your name' })).toBeVisible();

  await page.goto('/');
  await enterName(page, 'Ace');

  await expect(page.getByText('Bea invites you')).toBeVisible();
});

test('an invite link opened on a first launch without a server survives a restart', async ({
  createUser,
  openPhone,
}) => {
  const { inviteCode } = await createUser('Bea');
  const page = await openPhone();
  await expect(page.getByRole('heading', { name: 'Enter your name' })).toBeVisible();
  await blockApi(page);
  await page.evaluate(() => localStorage.clear());
  await page.goto(`/invite/${inviteCode}`);
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();

  await page.unrouteAll();
  await page.goto('/');
  await enterName(page, 'Ace');

  await expect(page.getByText('Bea invites you')).toBeVisible();
});

test('an invite link opens its landing once', async ({ createUser, openPhoneAs }) => {
  const { inviteCode } = await createUser('Bea');
  const page = await openPhoneAs(await createUser('Ace'));
  await page.goto(`/invite/${inviteCode}`);
  await expect(page.getByText('Bea invites you')).toBeVisible();

  await clickButton(page, 'Back');
  await expect(page.getByRole('tab', { name: 'Ledger' })).toBeVisible();
  await page.reload();

  await expect(page.getByRole('tab', { name: 'Ledger' })).toBeVisible();
  await expect(page.getByText('Bea invites you')).toBeHidden();
});

for (const [linkName, heading] of [
  ['Privacy policy', 'Privacy policy'],
  ['How deletion works', 'Delete your account'],
]) {
  test(`Profile opens the page "${heading}"`, async ({ createUser, openPhoneAs }) => {
    const page = await openPhoneAs(await createUser('Ace'));
    await openProfile(page);

    await page.getByRole('link', { name: linkName }).click();

    await expect(page.getByRole('heading', { name: heading })).toBeVisible();
    // The page's content security policy must admit its stylesheet.
    await expect(page.locator('body')).toHaveCSS('background-color', 'rgb(10, 6, 24)');
  });
}
