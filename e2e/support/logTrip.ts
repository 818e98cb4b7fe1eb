import { expect, type Page } from '@playwright/test';
import { clickButton } from './account';
import { getLedgerEntry } from './ledger';

export function openLogTab(page: Page) {
  return page.getByRole('tab', { name: 'Log', exact: true }).click();
}

/** The search sheet of `field` must be open. Choosing a start opens that of the destination. */
export async function searchLocation(
  page: Page,
  field: 'Start' | 'Destination' | 'Add a stop',
  label: string,
) {
  const sheet = page.getByRole('dialog', { name: field });
  await sheet.getByLabel('Search for a place').fill(label);
  await sheet.getByRole('button', { name: label, exact: true }).click();
}

export async function searchRoute(page: Page, originLabel: string, destLabel: string) {
  await clickButton(page, 'Choose a start');
  await searchLocation(page, 'Start', originLabel);
  await searchLocation(page, 'Destination', destLabel);
}

export async function addStop(page: Page, label: string) {
  await clickButton(page, 'Add stop');
  await searchLocation(page, 'Add a stop', label);
}

export async function enterDistance(page: Page, distance: string, { isReturn = false } = {}) {
  await clickButton(page, 'Type it in');
  await page.getByRole('textbox', { name: 'Distance one way' }).fill(distance);
  if (isReturn) await page.getByRole('switch', { name: 'Return trip' }).click();
}

/** From the Vehicle step to the Participants step, with the preselected vehicle. */
export async function selectRiders(page: Page, names: string[]) {
  await clickButton(page, 'Next: Crew');
  for (const name of names) await page.getByRole('checkbox', { name, exact: true }).click();
}

/** Confirms on the Review step, and waits until LAP COMPLETE has returned to `url` by itself. */
export async function confirmTrip(page: Page, url = '/') {
  await clickButton(page, 'Confirm lap');
  await expect(page.getByRole('dialog', { name: 'LAP COMPLETE' })).toBeVisible();
  await expect(page).toHaveURL(url);
}

interface TripOptions {
  distance: string;
  isReturn?: boolean;
  riders: string[];
}

/** Fills the first three steps with a manual distance, and the user's only vehicle at its last price. */
export async function fillTrip(page: Page, { distance, isReturn, riders }: TripOptions) {
  await openLogTab(page);
  await enterDistance(page, distance, { isReturn });
  await clickButton(page, 'Next: Car');
  await selectRiders(page, riders);
}

export async function logTrip(page: Page, options: TripOptions) {
  await fillTrip(page, options);
  await clickButton(page, 'Next: Review');
  await confirmTrip(page);
}

/** Expects the Ledger row of `name` to show `amount` with `direction`, such as "owes you". */
export function expectBalance(
  page: Page,
  name: string,
  amount: string | RegExp,
  direction: string,
) {
  const row = getLedgerEntry(page, name);
  return expect(row.filter({ hasText: direction })).toContainText(amount);
}
