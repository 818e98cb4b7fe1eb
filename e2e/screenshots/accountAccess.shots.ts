import {
  blockApi,
  clickButton,
  createRecoveryCode,
  openProfile,
  requestAccountDeletion,
} from '../support/account';
import { captureScreen, getScreenshotPath } from '../support/captureScreen';
import { expect, test } from '../support/test';
import { addFriends, addTrip } from '../support/users';

test('recovery code confirmation', async ({ createUser, openPhoneAs }) => {
  const page = await openPhoneAs(await createUser('Ace'));
  await createRecoveryCode(page);
  await captureScreen(page, 'recovery-code-pending');
  await blockApi(page);
  await clickButton(page, 'I’ve saved it');
  await expect(page.getByText('Keep this code')).toBeVisible();
  await captureScreen(page, 'recovery-code-error');
  await page.unrouteAll();
  await clickButton(page, 'I’ve saved it');
  await clickButton(page, /^Recovery code.*Created/);
  await captureScreen(page, 'recovery-code-replace');
});

test('failed account deletion', async ({ createUser, openPhoneAs }) => {
  const ace = await createUser('Ace');
  for (const name of ['Sam', 'Sam', 'Bartholomew Reed']) {
    const friend = await createUser(name);
    await addFriends(ace, friend);
    await addTrip(ace, [friend]);
  }
  const page = await openPhoneAs(ace);
  await openProfile(page);
  await page.route('**/api/me', (route) => route.abort());
  await requestAccountDeletion(page);
  await expect(page.getByText('needs a connection')).toBeVisible();
  await captureScreen(page, 'delete-account-error');
});

test('sign-out notices', async ({ createUser, openPhoneAs, request }) => {
  const [ace, bea] = [await createUser('Ace'), await createUser('Bea')];
  const acePage = await openPhoneAs(ace);
  await openProfile(acePage);
  await captureScreen(acePage, 'profile-about', acePage.getByText('Attributions'));
  await ace.callApi('DELETE', '/me');
  await expect(acePage.getByText('Your account was deleted')).toBeVisible();
  await captureScreen(acePage, 'name-entry-deleted');

  const data = await bea.callApi('POST', '/me/recovery-code');
  const recovery = await request.post('/api/auth/recover', { data });
  const { token } = (await recovery.json()) as { token: string };
  const beaPage = await openPhoneAs({ ...bea, token });
  await bea.callApi('DELETE', '/me/other-sessions');
  await expect(beaPage.getByText('This phone was signed out')).toBeVisible();
  await captureScreen(beaPage, 'name-entry-signed-out');
});

test('pages of the API', async ({ page }) => {
  for (const name of ['privacy', 'account-deletion']) {
    await page.goto(`/api/${name}`);
    await captureScreen(page, `page-${name}`);
    await page.screenshot({ path: getScreenshotPath(`page-${name}-full`), fullPage: true });
  }
});
