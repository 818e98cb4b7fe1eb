import { clickButton } from './support/account';
import { expect, test } from './support/friendPair';
import {
  addGuest,
  addSettlement,
  getBalanceHeadline,
  getLedgerEntry,
  getSettlementRows,
  getTripRows,
  openFriendLedger,
  settleUp,
} from './support/ledger';
import { addTrip } from './support/users';

test('a payment made offline is announced as saved on the phone', async ({
  ace,
  bea,
  openPhoneAs,
}) => {
  await addTrip(ace, [bea]);
  const phone = await openPhoneAs(ace);
  await openFriendLedger(phone, 'Bea');
  await phone.context().setOffline(true);

  await settleUp(phone);

  await expect(phone.getByText('Payment saved on this phone')).toBeVisible();
});

for (const { answer, remainder, paymentCount } of [
  { answer: 'No, don’t record it', remainder: '$20.00', paymentCount: 1 },
  { answer: 'Record another', remainder: '$10.00', paymentCount: 2 },
]) {
  test(`"${answer}" for the amount that the other user just recorded leaves ${remainder}`, async ({
    ace,
    bea,
    openPhoneAs,
  }) => {
    await addTrip(ace, [bea], { fuelCostOverrideCents: 6000 });
    await addSettlement(bea, ace, 1000);
    const phone = await openPhoneAs(ace);
    await openFriendLedger(phone, 'Bea');
    await clickButton(phone, 'Settle up');
    await phone.getByRole('textbox', { name: 'Amount paid' }).fill('10');
    await clickButton(phone, 'Mark paid');
    await expect(phone.getByText('Bea already marked $10.00 as paid')).toBeVisible();

    await clickButton(phone, answer);

    await expect(getSettlementRows(phone)).toHaveCount(paymentCount);
    await expect(getSettlementRows(phone).first()).not.toContainText('PENDING');
    await expect(getBalanceHeadline(phone)).toHaveText(`Bea owes you${remainder}`);
  });
}

test('the open sheet includes a trip that arrives', async ({ ace, bea, openPhoneAs }) => {
  await addTrip(ace, [bea]);
  const phone = await openPhoneAs(bea);
  await openFriendLedger(phone, 'Ace');
  await clickButton(phone, 'Settle up');
  await phone.getByRole('textbox', { name: 'Amount paid' }).fill('6');

  await addTrip(ace, [bea], { oneWayKm: 25 });
  await expect(phone.getByText('This balance just changed')).toBeVisible();
  await clickButton(phone, 'Mark paid');

  await expect(phone.getByRole('dialog', { name: 'Mark as paid?' })).toContainText(
    '$3.00 stays open.',
  );
});

test('a payment is listed under paidAt', async ({ ace, bea, openPhoneAs }) => {
  await addTrip(ace, [bea]);
  await addSettlement(bea, ace, 600, { paidAt: '2025-12-15T12:00:00Z' });
  const phone = await openPhoneAs(ace);
  await openFriendLedger(phone, 'Bea');
  await expect(phone.getByTestId('month-list')).toContainText(
    /December 2025.*Mon\s15 · Bea paid you/,
  );
});

test('a refused duplicate of a full payment does not block removing the friend', async ({
  ace,
  bea,
  openPhoneAs,
}) => {
  await addTrip(ace, [bea]);
  const phone = await openPhoneAs(ace);
  await openFriendLedger(phone, 'Bea');
  await phone.context().setOffline(true);
  await settleUp(phone);
  await addSettlement(bea, ace, 600);
  await phone.context().setOffline(false);
  await expect(getSettlementRows(phone).filter({ hasText: 'FAILED' })).toBeVisible();

  await clickButton(phone, 'More actions');
  await phone.getByRole('button', { name: 'Remove friend' }).click();
  await clickButton(phone, 'Remove');

  await expect(getTripRows(phone)).toHaveCount(1);
  await expect(phone.getByText('No player 2 yet')).toBeVisible();
});

test('a payment with a removed guest offers no void', async ({ ace, openPhoneAs }) => {
  const guest = await addGuest(ace, 'Gus');
  await addTrip(ace, [guest]);
  await addSettlement(ace, ace, 600, { fromUser: guest.id });
  await ace.callApi('DELETE', `/guests/${guest.id}`);
  const phone = await openPhoneAs(ace);
  await getTripRows(phone).click();
  await phone.getByTestId('participant-row').filter({ hasText: 'Gus' }).click();

  await getSettlementRows(phone).click();

  await expect(phone.getByText('A payment with a removed guest can’t be voided.')).toBeVisible();
  await expect(phone.getByRole('button', { name: 'Void payment' })).toHaveCount(0);
});

test('a friend with no trips has the empty state offline', async ({ ace, bea, openPhoneAs }) => {
  const phone = await openPhoneAs(ace);
  await expect(getLedgerEntry(phone, bea.displayName)).toBeVisible();
  await phone.context().setOffline(true);

  await openFriendLedger(phone, 'Bea');

  await expect(phone.getByText('Put Bea in the crew of your next lap')).toBeVisible();
});
