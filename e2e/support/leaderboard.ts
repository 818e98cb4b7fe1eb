import type { Locator, Page } from '@playwright/test';
import { clickButton } from './account';

/** `description` starts with the rank and the name, as in "1st, You, 100 km". */
export function getRankingRow(page: Page, description: string) {
  return page.getByRole('listitem', { name: description });
}

/** Taps "Share card" and returns the file that the app shared. */
export async function shareCard(page: Page) {
  const download = page.waitForEvent('download');
  await clickButton(page, 'Share card');
  return download;
}

/** The bounds of the glyphs of `text`, which can overflow the element's own box. */
export function measureText(text: Locator) {
  return text.evaluate((element) => {
    const range = document.createRange();
    range.selectNodeContents(element);
    const { left, right, top, bottom } = range.getBoundingClientRect();
    return { left, right, top, bottom };
  });
}
