import { clickButton } from './support/account';
import {
  addGroup,
  getGroupTotal,
  getMemberBalances,
  openGroup,
  selectGroupTab,
} from './support/groups';
import { expect, test } from './support/test';

const MAX_TOLL_TAP_COUNT = 5;

test('a toll is added offline in a few taps, declined on another phone, edited and deleted', async ({
  createUser,
  openPhoneAs,
}) => {
  const [ana, ben, cara] = [
    await createUser('Ana'),
    await createUser('Ben'),
    await createUser('Cara'),
  ];
  const group = await addGroup(ana, [ben, cara]);
  const [anaPhone, benPhone] = [await openPhoneAs(ana), await openPhoneAs(ben)];
  await openGroup(anaPhone, group.name);
  await openGroup(benPhone, group.name);
  const amountField = anaPhone.getByRole('textbox', { name: 'Amount', exact: true });

  await anaPhone.context().setOffline(true);
  const taps = [
    () => clickButton(anaPhone, 'Add cost'),
    () => amountField.fill('12.50+3.20'),
    () => anaPhone.getByRole('radio', { name: 'Toll' }).click(),
    () => clickButton(anaPhone, 'Save cost'),
  ];
  for (const performTap of taps) await performTap();
  expect(taps.length).toBeLessThanOrEqual(MAX_TOLL_TAP_COUNT);
  await expect(getGroupTotal(anaPhone)).toContainText('€15.70');
  await anaPhone.context().setOffline(false);
  await expect(getGroupTotal(benPhone)).toContainText('€15.70');

  await selectGroupTab(benPhone, 'Timeline');
  await benPhone.getByTestId('expense-row').click();
  await clickButton(benPhone, 'I wasn’t on this');
  await clickButton(benPhone, 'Decline cost');
  await expect(getMemberBalances(anaPhone).filter({ hasText: 'Ben' })).not.toContainText('5.2');

  await selectGroupTab(anaPhone, 'Timeline');
  await anaPhone.getByTestId('expense-row').click();
  await expect(anaPhone.getByText('Ben declined this cost')).toBeVisible();
  await clickButton(anaPhone, 'Edit cost');
  await amountField.fill('18');
  await clickButton(anaPhone, 'Save changes');
  await expect(benPhone.getByLabel('Amount changed from €15.70 to €18.00')).toBeVisible();

  await clickButton(anaPhone, 'Delete cost');
  await anaPhone.getByRole('button', { name: 'Hold to delete' }).click({ delay: 1600 });
  await expect(benPhone.getByText('This cost was deleted by Ana')).toBeVisible();
  await expect(getGroupTotal(anaPhone)).toContainText('€0.00');
});
