import type { Page } from '@playwright/test';

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name, exact: true }).click();
}

export function selectRadio(page: Page, name: string) {
  return page.getByRole('radio', { name, exact: true }).click();
}

/** Types each value into the text field that has its key as label. */
export async function fillFields(page: Page, textByLabel: Record<string, string>) {
  for (const [name, text] of Object.entries(textByLabel)) {
    await page.getByRole('textbox', { name, exact: true }).fill(text);
  }
}
