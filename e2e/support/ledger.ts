import { randomUUID } from 'node:crypto';
import { expect, type Page } from '@playwright/test';
import { clickButton } from './account';
import type { TestUser } from './users';

/** Longer than the hold that `HoldToConfirmButton` requires. */
export const HOLD_DURATION_MS = 1600;

/** Screens below the top of the stack stay in the DOM, hidden. */
export function getVisibleByTestId(page: Page, testId: string) {
  return page.getByTestId(testId).filter({ visible: true });
}

export function getLedgerEntry(page: Page, displayName: string) {
  return getVisibleByTestId(page, 'ledger-entry').filter({ hasText: displayName });
}

export function getBalanceHeadline(page: Page) {
  return getVisibleByTestId(page, 'balance-headline');
}

export function getTripRows(page: Page) {
  return getVisibleByTestId(page, 'trip-row');
}

export function getSettlementRows(page: Page) {
  return getVisibleByTestId(page, 'settlement-row');
}

/** Scrolls History or a friend ledger down until the trip to `destination` is mounted. */
export async function scrollToTrip(page: Page, destination: string) {
  const row = getTripRows(page).filter({ has: page.getByText(new RegExp(`→ ${destination} ·`)) });
  await expect(async () => {
    await getVisibleByTestId(page, 'month-list').evaluate((list) => {
      list.scrollTop += list.clientHeight;
    });
    expect(await row.count()).toBe(1);
  }).toPass({ intervals: [50] });
}

export async function openFriendLedger(page: Page, displayName: string) {
  await getLedgerEntry(page, displayName).click();
  await expect(getBalanceHeadline(page).first()).toBeVisible();
}

/** Starts from a friend ledger. Pays the whole balance unless `amount` is given. */
export async function settleUp(page: Page, amount?: string) {
  await clickButton(page, 'Settle up');
  if (amount) await page.getByRole('textbox', { name: 'Amount paid' }).fill(amount);
  await clickButton(page, 'Mark paid');
  await clickButton(page, 'Yes, it’s paid');
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

export function confirmTripDeletion(page: Page) {
  return page.getByRole('button', { name: 'Hold to delete' }).click({ delay: HOLD_DURATION_MS });
}

export function addGuest(owner: TestUser, displayName: string) {
  return owner.callApi('POST', '/guests', { id: randomUUID(), displayName });
}

/** `payer` records paying `recipient`, in USD unless `overrides` says otherwise. */
export function addSettlement(
  payer: TestUser,
  recipient: TestUser,
  amountCents: number,
  overrides: object = {},
) {
  const payment = { fromUser: payer.id, toUser: recipient.id, amountCents, currency: 'USD' };
  return payer.callApi('POST', '/settlements', { id: randomUUID(), ...payment, ...overrides });
}

export function editTrip(creator: TestUser, trip: { id: string }, changes: object) {
  const body = { ...trip, ...changes, updatedAt: new Date().toISOString() };
  return creator.callApi('PATCH', `/trips/${trip.id}`, body);
}
