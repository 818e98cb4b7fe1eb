import path from 'node:path';
import type { Locator, Page } from '@playwright/test';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
];
/** Layout that depends on measured sizes needs a few frames after a resize. */
const LAYOUT_DELAY_MS = 400;

export function getScreenshotPath(name: string): string {
  return path.join(OUTPUT_DIRECTORY, `${name}.png`);
}

/** Saves the page as screenshots/<name>-<width>.png at each phone size, scrolled to `anchor`. */
export async function captureScreen(page: Page, name: string, anchor?: Locator) {
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    await anchor?.scrollIntoViewIfNeeded();
    await page.screenshot({ path: getScreenshotPath(`${name}-${viewport.width}`) });
  }
}
