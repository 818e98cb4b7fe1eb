import { BADGE_KEYS } from '@pitsplit/shared';
import type { Page } from '@playwright/test';
import type { TestUser } from './users';

export function getBadgeCelebration(page: Page) {
  return page.getByRole('dialog', { name: 'Badge unlocked' });
}

/** Closes a badge celebration whenever one would block an action or an assertion on `page`. */
export async function skipBadgeCelebrations(page: Page) {
  await page.addLocatorHandler(getBadgeCelebration(page), async (dialog) => {
    // The dialog also closes by itself, and evaluateAll does not wait for an unmounted button.
    await dialog
      .getByRole('button', { name: /^(Skip all|Continue)$/ })
      .evaluateAll((buttons: HTMLElement[]) => buttons.forEach((button) => button.click()));
  });
}

/** Records the badges that `user` has earned so far as celebrated. */
export function markAllBadgesCelebrated(user: TestUser) {
  return user.callApi('POST', '/badges/celebrations', { badgeKeys: BADGE_KEYS });
}
