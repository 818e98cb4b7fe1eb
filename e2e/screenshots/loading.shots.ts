import { randomUUID } from 'node:crypto';
import { blockApi, eraseCache } from '../support/account';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/test';

const SCREENS = [
  { name: 'ledger', url: '/', resource: 'ledger' },
  { name: 'friend-ledger', url: `/users/${randomUUID()}`, resource: 'ledger' },
  { name: 'history', url: '/history', resource: 'trips' },
  { name: 'trip-detail', url: `/trips/${randomUUID()}`, resource: 'trips' },
  { name: 'garage', url: '/garage', resource: 'vehicles' },
  { name: 'saved-routes', url: '/saved-routes', resource: 'routes' },
  { name: 'leaderboard', url: '/leaderboard', resource: 'leaderboard' },
];

for (const { name, url, resource } of SCREENS) {
  test(`${name} before its data arrives`, async ({ createUser, openPhoneAs }) => {
    const page = await openPhoneAs(await createUser('Ace'));
    await eraseCache(page);
    await page.route(new RegExp(`/api/${resource}`), () => undefined);
    await page.goto(url);
    await expect(page.getByTestId('boot')).toBeHidden();
    await expect(page.getByRole('progressbar').first()).toBeVisible();
    await captureScreen(page, `${name}-loading`);

    await blockApi(page);
    await page.reload();
    await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
    await captureScreen(page, `${name}-error`);
  });
}
