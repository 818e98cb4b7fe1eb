import type { Page } from '@playwright/test';
import { getVisibleByTestId } from './ledger';

export function getBell(page: Page) {
  return page.getByRole('button', { name: /^Activity/ });
}

export function getNotificationRows(page: Page) {
  return getVisibleByTestId(page, 'notification-row');
}

/** Starts from Ledger. Opens the subject of the newest item that contains `text`. */
export async function openNotification(page: Page, text: string) {
  await getBell(page).click();
  await getNotificationRows(page).filter({ hasText: text }).first().click();
}
