import path from 'node:path';
import { expect, type Locator, type Page } from '@playwright/test';
import { findTextFaults } from './findTextFaults';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const SMALL_VIEWPORT = { width: 320, height: 568 };
/** The test continues on the last display. */
const DISPLAYS = [
  { suffix: '320', viewport: SMALL_VIEWPORT, fontScale: 1 },
  { suffix: '320-large-text', viewport: SMALL_VIEWPORT, fontScale: 2 },
  { suffix: '390', viewport: { width: 390, height: 844 }, fontScale: 1 },
];
/** Layout that depends on measured sizes needs a few frames after a resize. */
const LAYOUT_DELAY_MS = 400;

export function getScreenshotPath(name: string): string {
  return path.join(OUTPUT_DIRECTORY, `${name}.png`);
}

/** The listener is in dev/standIns/fontScale. */
async function setFontScale(page: Page, fontScale: number) {
  await page.evaluate(
    (detail) => window.dispatchEvent(new CustomEvent('fontscalechange', { detail })),
    fontScale,
  );
}

/**
 * Saves the page as screenshots/<name>-<suffix>.png on each display, scrolled to `anchor`. A text
 * fault fails the test without stopping it.
 */
export async function captureScreen(page: Page, name: string, anchor?: Locator) {
  for (const { suffix, viewport, fontScale } of DISPLAYS) {
    const fileName = `${name}-${suffix}`;
    await page.setViewportSize(viewport);
    await setFontScale(page, fontScale);
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    await anchor?.scrollIntoViewIfNeeded();
    await page.screenshot({ path: getScreenshotPath(fileName) });
    expect.soft(await page.evaluate(findTextFaults), `text faults in ${fileName}`).toEqual([]);
  }
}
