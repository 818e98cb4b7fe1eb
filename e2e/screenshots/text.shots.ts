import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/test';

test('library licences', async ({ createUser, openPhoneAs }) => {
  const page = await openPhoneAs(await createUser('Ace'));
  await page.goto('/attributions');
  await expect(page.getByTestId('boot')).toBeHidden();
  await captureScreen(page, 'attributions-libraries', page.getByText('@expo/ui'));
  await page.getByRole('button', { name: /^@expo\/ui/ }).click();
  await captureScreen(page, 'attributions-library-license');
});

test('names with letters outside the pixel font', async ({ createUser, openPhoneAs }) => {
  const [user, friend] = [await createUser('Ștefan'), await createUser('Nguyễn Thị Minh')];
  await user.callApi('POST', '/friends', { code: friend.inviteCode });
  const page = await openPhoneAs(user);
  await page.goto('/profile');
  await expect(page.getByTestId('boot')).toBeHidden();
  await captureScreen(page, 'profile-body-font');
  await page.goto(`/users/${friend.id}`);
  await expect(page.getByTestId('boot')).toBeHidden();
  await captureScreen(page, 'friend-ledger-body-font');
});
