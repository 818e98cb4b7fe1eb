import type { Page } from '@playwright/test';
import { clickButton } from '../support/account';
import { captureScreen, getScreenshotPath } from '../support/captureScreen';
import {
  addExpense,
  addGroup,
  addGroupGuest,
  addGroupTrip,
  addSampleRoadTrip,
  openGroup,
  selectGroupTab,
} from '../support/groups';
import { test } from '../support/test';

/** What a keyboard leaves of the smallest phone. */
const KEYBOARD_VIEWPORT = { width: 320, height: 310 };

const getField = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

const selectRadio = (page: Page, name: string | RegExp) =>
  page.getByRole('radio', { name, exact: true }).click();

const openExpense = (page: Page, title: string) =>
  page.getByTestId('expense-row').filter({ hasText: title }).first().click();

test('adding an expense', async ({ createUser, openPhoneAs }) => {
  const { group, ana, ben, cara, eli } = await addSampleRoadTrip(createUser);
  await addGroupTrip(ben, group, [ana, cara, eli], { originLabel: 'Zernez', destLabel: 'Scuol' });
  const carpool = await addGroup(ben, [ana], { name: 'Office run', fuelSource: 'distance' });
  await addGroupTrip(ben, carpool, [ana]);
  const page = await openPhoneAs(ana);

  await openGroup(page, group.name);
  await clickButton(page, 'Add cost');
  await captureScreen(page, 'expense-empty');
  await clickButton(page, 'Save cost');
  await captureScreen(page, 'expense-error');
  await getField(page, 'Amount').fill('91.00');
  await captureScreen(page, 'expense-form');
  const lastRow = page.getByText('Eli', { exact: true }).last();
  await captureScreen(page, 'expense-distance', lastRow);
  await clickButton(page, 'Choose laps');
  await captureScreen(page, 'expense-trips');
  await clickButton(page, 'Close');
  await selectRadio(page, 'Shares');
  await clickButton(page, 'One share more for Cara');
  await captureScreen(page, 'expense-shares', lastRow);
  await selectRadio(page, 'Exact');
  await getField(page, 'Amount for You').fill('40');
  await captureScreen(page, 'expense-exact', lastRow);
  await selectRadio(page, 'Equal');
  await getField(page, 'Amount').fill('12.50+3.20');
  await clickButton(page, 'Currency: EUR');
  await getField(page, 'Search currencies').fill('CHF');
  await selectRadio(page, /Swiss/);
  await captureScreen(page, 'expense-conversion', getField(page, 'Amount'));
  await clickButton(page, 'Back');
  await clickButton(page, 'Discard');
  await clickButton(page, 'Back');

  await openGroup(page, carpool.name);
  await clickButton(page, 'Add cost');
  await getField(page, 'Amount').fill('60');
  await selectRadio(page, 'Fill-up');
  await captureScreen(page, 'expense-carpool', page.getByText('Laps already charge for fuel'));
  await clickButton(page, 'Record as payment');
  await captureScreen(page, 'expense-carpool-payment');
});

test('an expense in detail', async ({ createUser, openPhoneAs }) => {
  const { group, ana } = await addSampleRoadTrip(createUser);
  const page = await openPhoneAs(ana);
  await openGroup(page, group.name);
  await selectGroupTab(page, 'Timeline');

  await openExpense(page, 'Vignette');
  await captureScreen(page, 'expense-detail');
  await clickButton(page, 'I wasn’t on this');
  await captureScreen(page, 'expense-decline');
  await clickButton(page, 'Decline cost');
  await captureScreen(page, 'expense-declined', page.getByText('You declined this cost'));
  await clickButton(page, 'Back');

  await openExpense(page, 'Rental');
  await clickButton(page, 'Edit cost');
  await getField(page, 'Amount').fill('260');
  await captureScreen(page, 'expense-edit', page.getByText(/^Now:/).first());
  await clickButton(page, 'Save changes');
  await captureScreen(page, 'expense-history', page.getByTestId('trip-revision'));
  await page.context().setOffline(true);
  await clickButton(page, 'Delete cost');
  await captureScreen(page, 'expense-delete');
});

test('an expense among 30 members', async ({ createUser, openPhoneAs }) => {
  const owner = await createUser('Ana', { currency: 'EUR' });
  const group = await addGroup(owner, []);
  const members: { id: string }[] = [owner];
  for (let index = 1; index < 30; index += 1) {
    members.push(await addGroupGuest(owner, group, `Wolfgang-Maria${index}`));
  }
  const title = 'Overnight ferry from Civitavecchia to Barcelona with cabins';
  await addExpense(owner, group, members, { title, kind: 'ferry', amountCents: 987_654_321 });
  const page = await openPhoneAs(owner);
  await openGroup(page, group.name);
  await selectGroupTab(page, 'Timeline');
  await captureScreen(page, 'expense-large-row');
  await openExpense(page, title);
  await captureScreen(page, 'expense-large-detail');

  await clickButton(page, 'Edit cost');
  await captureScreen(page, 'expense-large-form');
  await selectRadio(page, 'Shares');
  await captureScreen(page, 'expense-large-shares', page.getByText('Wolfgang-Maria12').last());
  await selectRadio(page, 'Exact');
  await page.setViewportSize(KEYBOARD_VIEWPORT);
  await getField(page, 'Amount for Wolfgang-Maria9').fill('1234567.89');
  await page.screenshot({ path: getScreenshotPath('expense-keyboard-exact') });
  await getField(page, 'Amount').focus();
  await page.screenshot({ path: getScreenshotPath('expense-keyboard-amount') });
});
