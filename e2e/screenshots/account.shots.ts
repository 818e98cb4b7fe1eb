import {
  blockApi,
  clickButton,
  enterName,
  eraseCache,
  getFriendCodeField,
  openProfile,
  submitFriendCode,
  submitRecoveryCode,
} from '../support/account';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/test';
import { addFriends, addTrip } from '../support/users';

const LONG_NAME = 'Maximiliana Wolf';

test('boot', async ({ openPhone }) => {
  const page = await openPhone();
  await expect(page.getByRole('button', { name: 'Start' })).toBeVisible();
  await page.route('**/api/**', () => undefined);
  await page.evaluate(() => localStorage.clear());
  await page.reload();
  await expect(page.getByText('Connecting…')).toBeVisible();
  await captureScreen(page, 'boot');
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen(page, 'boot-error');
});

test('name entry and recovery', async ({ openPhone }) => {
  const page = await openPhone();
  await expect(page.getByRole('button', { name: 'Start' })).toBeVisible();
  await captureScreen(page, 'name-entry-empty');
  await enterName(page, `${LONG_NAME}e`);
  await captureScreen(page, 'name-entry-error');
  await submitRecoveryCode(page, 'ABCD-EFGH-JKLM-NPQR-STUV-WXYZ');
  await expect(page.getByText('No account has that recovery code')).toBeVisible();
  await captureScreen(page, 'recovery-error');
});

test('add friend', async ({ createUser, openPhoneAs }) => {
  const [ace, friend] = [await createUser('Ace'), await createUser(LONG_NAME)];
  const page = await openPhoneAs(ace);
  await page.goto('/add-friend');
  await expect(getFriendCodeField(page)).toBeVisible();
  await captureScreen(page, 'add-friend');
  await submitFriendCode(page, ace.inviteCode);
  await expect(page.getByText('That’s your own code')).toBeVisible();
  await captureScreen(page, 'add-friend-error');
  await submitFriendCode(page, friend.inviteCode);
  await expect(page.getByText('PLAYER 2 HAS JOINED')).toBeVisible();
  await captureScreen(page, 'add-friend-joined');
  await clickButton(page, 'Add another friend');
  await page.context().setOffline(true);
  await expect(page.getByText('needs a connection')).toBeVisible();
  await captureScreen(page, 'add-friend-offline');
});

test('profile', async ({ createUser, openPhoneAs }) => {
  const [user, friend] = [await createUser(LONG_NAME), await createUser('Bartholomew Reed')];
  await addFriends(user, friend);
  await addTrip(user, [friend], { fuelCostOverrideCents: 2_469_134 });
  const page = await openPhoneAs(user);
  await openProfile(page);
  await captureScreen(page, 'profile');
  await clickButton(page, /^Distance/);
  await captureScreen(page, 'profile-distance-unit');
  await clickButton(page, 'Close');
  await clickButton(page, 'Restore another account');
  await captureScreen(page, 'profile-restore');
  await clickButton(page, 'Close');
  await clickButton(page, /^Delete account/);
  await captureScreen(page, 'profile-delete-account');
  await clickButton(page, 'Cancel');
  await captureScreen(page, 'profile-account');
  await clickButton(page, /^Attributions/);
  await captureScreen(page, 'attributions');
  await clickButton(page, /^Press Start 2P/);
  await captureScreen(page, 'attributions-license');
  await clickButton(page, 'Close');
  await clickButton(page, 'Back');
  await clickButton(page, /^Sync/);
  await captureScreen(page, 'sync-empty');
});

test('profile without a connection', async ({ createUser, openPhoneAs }) => {
  const page = await openPhoneAs(await createUser('Ace'));
  await openProfile(page);
  await page.context().setOffline(true);
  await expect(page.getByText('Showing saved data').last()).toBeVisible();
  await captureScreen(page, 'profile-offline');
});

test('profile without a cache', async ({ createUser, openPhoneAs }) => {
  const page = await openPhoneAs(await createUser('Ace'));
  await blockApi(page);
  await eraseCache(page);
  await page.goto('/profile');
  await expect(page.getByRole('button', { name: 'Try again', exact: true })).toBeVisible();
  await captureScreen(page, 'profile-error');
});

test('unknown link', async ({ createUser, openPhoneAs }) => {
  const page = await openPhoneAs(await createUser('Ace'));
  await page.goto('/nowhere');
  await expect(page.getByRole('button', { name: 'Back to start' })).toBeVisible();
  await captureScreen(page, 'not-found');
});

test('guest sheet', async ({ createUser, openPhoneAs }) => {
  const page = await openPhoneAs(await createUser('Ace'));
  await clickButton(page, 'No app? Add them as a guest');
  await clickButton(page, 'Add guest');
  await captureScreen(page, 'guest-sheet-error');
});
