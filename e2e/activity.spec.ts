import { clickButton, openProfile } from './support/account';
import { expect, test } from './support/friendPair';
import { addSettlement, getBalanceHeadline, openFriendLedger } from './support/ledger';
import { getBell, getNotificationRows } from './support/notifications';
import { restartOffline } from './support/restartOffline';
import { addFriends, addTrip } from './support/users';

test('a rider is told of a trip, reads it on one of two phones, and pays', async ({
  ace,
  bea,
  openPhoneAs,
}) => {
  await ace.callApi('PATCH', '/me', { paymentDetails: 'IBAN LI21 0881' });
  const [phone, secondPhone] = await Promise.all([openPhoneAs(bea), openPhoneAs(bea)]);
  await expect(getBell(phone)).toHaveAccessibleName('Activity, 1 new');

  await addTrip(ace, [bea], { fuelCostOverrideCents: 3746, tripAt: '2025-12-12T09:00:00Z' });
  await expect(getBell(secondPhone)).toHaveAccessibleName('Activity, 2 new');
  await clickButton(phone, /2 new since you last looked/);
  await expect(getNotificationRows(phone).first()).toHaveText(
    /Ace added you to a lap.*Dated Dec\s12.*[-−]\$18\.73/,
  );
  await expect(getBell(secondPhone)).toHaveAccessibleName('Activity');

  await secondPhone.context().setOffline(true);
  await restartOffline(secondPhone);
  await getBell(secondPhone).click();
  await expect(getNotificationRows(secondPhone)).toHaveCount(2);

  await clickButton(phone, 'Back');
  await openFriendLedger(phone, 'Ace');
  await expect(phone.getByText('IBAN LI21 0881')).toBeVisible();
  await clickButton(phone, 'Settle up');
  await phone.getByRole('textbox', { name: 'Amount paid' }).fill('20.00');
  await clickButton(phone, 'Record $18.73');
  await clickButton(phone, 'Yes, it’s paid');
  await expect(getBalanceHeadline(phone)).toHaveText('All square$0.00');
});

test('a user clears a stranger’s debts by blocking them', async ({
  ace,
  createUser,
  openPhoneAs,
}) => {
  const stranger = await createUser('Sly');
  await addFriends(stranger, ace);
  for (let index = 0; index < 3; index++) await addTrip(stranger, [ace]);
  await addSettlement(stranger, ace, 5000, { allowOverpayment: true });
  const phone = await openPhoneAs(ace);
  await openFriendLedger(phone, 'Sly');
  await expect(getBalanceHeadline(phone)).toHaveText('You owe Sly$68.00');

  await clickButton(phone, 'More actions');
  await clickButton(phone, /Block/);
  await expect(phone.getByRole('checkbox')).toContainText('+$68.00 for you');
  await phone.getByRole('checkbox').click();
  await clickButton(phone, 'Block');

  await expect(getBalanceHeadline(phone)).toHaveText('All square$0.00');
  await expect(addFriends(stranger, ace)).rejects.toThrow('unknown_invite_code');

  await clickButton(phone, 'Back');
  await openProfile(phone);
  await clickButton(phone, /Blocked players/);
  await clickButton(phone, 'Unblock Sly');
  await clickButton(phone, 'Unblock');
  await expect(phone.getByText('No one blocked')).toBeVisible();
});
