import { expect, type Page } from '@playwright/test';
import { clickButton } from './account';
import { getLedgerEntry, openFriendLedger, settleUp } from './ledger';

/** Goes offline once the Ledger shows `displayName` and the sync that loaded it has finished. */
export async function goOfflineAfterSync(page: Page, displayName: string) {
  await expect(getLedgerEntry(page, displayName)).toBeVisible();
  await expect
    .poll(() =>
      page.evaluate(() => Object.keys(localStorage).some((key) => key.endsWith('/cache'))),
    )
    .toBe(true);
  await page.context().setOffline(true);
}

/** Starts and ends on the Ledger tab. */
export async function recordPayment(page: Page, displayName: string, amount: string) {
  await openFriendLedger(page, displayName);
  await settleUp(page, amount);
  await clickButton(page, 'Back');
}
