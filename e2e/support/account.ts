import { expect, type Page } from '@playwright/test';

export function clickButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

export function openProfile(page: Page) {
  return page.getByRole('tab', { name: 'Profile' }).click();
}

export async function openSyncScreen(page: Page) {
  await openProfile(page);
  await clickButton(page, /^Sync/);
}

export async function enterName(page: Page, displayName: string) {
  await page.getByRole('textbox', { name: 'Player name' }).fill(displayName);
  await clickButton(page, 'Start');
}

export function getInviteCodeTiles(page: Page) {
  return page.getByRole('img', { name: /^Invite code/ });
}

export function getFriendCodeField(page: Page) {
  return page.getByRole('textbox', { name: 'Friend’s code' });
}

export async function submitFriendCode(page: Page, code: string) {
  await getFriendCodeField(page).fill(code);
  await clickButton(page, 'Add friend');
}

/** Creates a recovery code from Profile, and leaves it on screen. */
export async function createRecoveryCode(page: Page): Promise<string> {
  await openProfile(page);
  await clickButton(page, /^Recovery code/);
  await clickButton(page, 'Create code');
  const code = page.getByTestId('recovery-code');
  await expect(code).toBeVisible();
  return (await code.textContent()) ?? '';
}

/** Starts from Profile. */
export async function requestAccountDeletion(page: Page) {
  await clickButton(page, 'Delete account');
  await page.getByRole('button', { name: 'Delete forever' }).click({ delay: 1600 });
}

/** Starts from Name Entry. */
export async function submitRecoveryCode(page: Page, code: string) {
  await clickButton(page, 'Continue with a recovery code');
  await page.getByRole('textbox', { name: 'Recovery code' }).fill(code);
  await clickButton(page, 'Restore account');
}

/** Makes every later API request of `page` fail, while the app's own files still load. */
export async function blockApi(page: Page) {
  await page.route('**/api/**', (route) => route.abort());
}

/** Makes every later start of `page` find its token, but none of the account's saved data. */
export async function eraseCache(page: Page) {
  await page.addInitScript(() => {
    const accountKeys = Object.keys(localStorage).filter((key) => key.startsWith('account/'));
    accountKeys.forEach((key) => localStorage.removeItem(key));
  });
}
