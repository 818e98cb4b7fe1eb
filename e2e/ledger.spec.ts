import { readFile } from 'node:fs/promises';
import { clickButton } from './support/account';
import {
  addGuest,
  addSettlement,
  confirmTripDeletion,
  editTrip,
  getBalanceHeadline,
  getLedgerEntry,
  getSettlementRows,
  getTripRows,
  openFriendLedger,
  settleUp,
} from './support/ledger';
import { openNotification } from './support/notifications';
import { expect, test } from './support/friendPair';
import { addFriends, addTrip } from './support/users';

test('check 8: settling up clears the balance on both phones', async ({
  ace,
  bea,
  openPhoneAs,
}) => {
  await addTrip(ace, [bea]);
  const [acePhone, beaPhone] = await Promise.all([openPhoneAs(ace), openPhoneAs(bea)]);
  await openFriendLedger(acePhone, 'Bea');
  await openFriendLedger(beaPhone, 'Ace');
  await expect(getBalanceHeadline(beaPhone)).toHaveText('You owe Ace$6.00');

  await settleUp(beaPhone);

  await expect(getBalanceHeadline(beaPhone)).toHaveText('All square$0.00');
  await expect(getBalanceHeadline(acePhone)).toHaveText('All square$0.00');
  await expect(getSettlementRows(beaPhone)).toContainText(/You paid Ace.*\$6\.00/);
  await expect(getSettlementRows(acePhone)).toContainText(/Bea paid you.*marked by Bea.*\$6\.00/);
});

test('check 11: deleting a trip restores the prior balance on both phones', async ({
  ace,
  bea,
  openPhoneAs,
}) => {
  await addTrip(ace, [bea]);
  await addTrip(ace, [bea], { destLabel: 'Airport', oneWayKm: 25 });
  const [acePhone, beaPhone] = await Promise.all([openPhoneAs(ace), openPhoneAs(bea)]);
  await expect(getLedgerEntry(beaPhone, 'Ace')).toContainText('$9.00you owe');

  await getTripRows(acePhone).filter({ hasText: 'Airport' }).click();
  await clickButton(acePhone, 'Delete lap');
  await expect(acePhone.getByRole('dialog')).toContainText(
    'Now: owes you $9.00 After: owes you $6.00',
  );
  await confirmTripDeletion(acePhone);

  await expect(getLedgerEntry(acePhone, 'Bea')).toContainText('$6.00owes you');
  await expect(getLedgerEntry(beaPhone, 'Ace')).toContainText('$6.00you owe');
  await expect(beaPhone.getByText('Ace deleted a lap')).toBeVisible();
});

test('voiding a partial payment restores the debt', async ({ ace, bea, openPhoneAs }) => {
  await addTrip(ace, [bea]);
  const [acePhone, beaPhone] = await Promise.all([openPhoneAs(ace), openPhoneAs(bea)]);
  await openFriendLedger(acePhone, 'Bea');
  await openFriendLedger(beaPhone, 'Ace');
  await settleUp(beaPhone, '2,50');
  await expect(getBalanceHeadline(acePhone)).toHaveText('Bea owes you$3.50');

  await getSettlementRows(acePhone).click();
  await clickButton(acePhone, 'Void payment');
  await clickButton(acePhone, 'Void it');

  await expect(getBalanceHeadline(beaPhone)).toHaveText('You owe Ace$6.00');
  await expect(getSettlementRows(beaPhone)).toContainText(
    /marked by you.*voided by Ace.*not counted/s,
  );
});

for (const { title, answers, remainder, paymentCount } of [
  { title: 'counts once', answers: ['Discard', 'Discard'], remainder: '$30.00', paymentCount: 1 },
  {
    title: 'counts twice once confirmed',
    answers: ['It’s a second payment'],
    remainder: '$10.00',
    paymentCount: 2,
  },
]) {
  test(`a payment that both phones record, one offline, ${title}`, async ({
    ace,
    bea,
    openPhoneAs,
  }) => {
    await addTrip(ace, [bea], { fuelCostOverrideCents: 10_000 });
    const [acePhone, beaPhone] = await Promise.all([openPhoneAs(ace), openPhoneAs(bea)]);
    await openFriendLedger(acePhone, 'Bea');
    await openFriendLedger(beaPhone, 'Ace');

    await beaPhone.context().setOffline(true);
    await settleUp(beaPhone, '20');
    await expect(getSettlementRows(beaPhone)).toContainText('PENDING');
    await settleUp(acePhone, '20');
    await expect(getSettlementRows(acePhone)).not.toContainText('PENDING');
    await beaPhone.context().setOffline(false);

    await expect(
      beaPhone.getByRole('alert').filter({ hasText: 'a second payment?' }),
    ).toBeVisible();
    for (const answer of answers) await clickButton(beaPhone, answer);

    await expect(getSettlementRows(beaPhone)).toHaveCount(paymentCount);
    await expect(getBalanceHeadline(beaPhone)).toHaveText(`You owe Ace${remainder}`);
    await expect(getBalanceHeadline(acePhone)).toHaveText(`Bea owes you${remainder}`);
  });
}

test('a participant sees what an edit changed', async ({ ace, bea, openPhoneAs }) => {
  const trip = await addTrip(ace, [bea]);
  const phone = await openPhoneAs(bea);
  await expect(getLedgerEntry(phone, 'Ace')).toContainText('$6.00');

  await editTrip(ace, trip, { price: 2 });
  await openNotification(phone, 'Ace edited a lap');

  const revision = phone.getByTestId('trip-revision');
  await expect(revision).toContainText('Edited by Ace');
  await expect(revision).toContainText('Price: $1.50 per litre → $2.00 per litre');
  await expect(revision).toContainText('Your share: $6.00 → $8.00');
});

test('a participant whom an edit removed keeps a REMOVED row', async ({
  ace,
  bea,
  openPhoneAs,
}) => {
  const guest = await addGuest(ace, 'Gus');
  const trip = await addTrip(ace, [bea]);
  const participants = [ace, guest].map(({ id }) => ({ userId: id, isDriver: id === ace.id }));
  await editTrip(ace, trip, { participants });
  const phone = await openPhoneAs(bea);

  await expect(getTripRows(phone)).toContainText(/REMOVED.*-\$6\.00not counted/);
  await getTripRows(phone).click();

  await expect(phone.getByText('Ace removed you from this lap')).toBeVisible();
});

test('a guest’s reminder has the exact amount', async ({ ace, openPhoneAs }) => {
  await addTrip(ace, [await addGuest(ace, 'Gus')]);
  const phone = await openPhoneAs(ace);
  await openFriendLedger(phone, 'Gus');

  await clickButton(phone, 'More actions');
  const download = phone.waitForEvent('download');
  await phone.getByRole('button', { name: 'Share a reminder' }).click();
  expect(await readFile(await (await download).path(), 'utf8')).toContain('you owe me $6.00');
});

test('a guest can be removed after settling up', async ({ ace, openPhoneAs }) => {
  await addTrip(ace, [await addGuest(ace, 'Gus')]);
  const phone = await openPhoneAs(ace);
  await openFriendLedger(phone, 'Gus');
  await settleUp(phone);
  await expect(getBalanceHeadline(phone)).toHaveText('All square$0.00');

  await clickButton(phone, 'More actions');
  await phone.getByRole('button', { name: 'Remove guest' }).click();
  await clickButton(phone, 'Remove');
  await expect(phone.getByText('No player 2 yet')).toBeVisible();
});

test('two users who are not friends settle a debt', async ({
  ace,
  bea,
  createUser,
  openPhoneAs,
}) => {
  const cal = await createUser('Cal');
  await addFriends(ace, cal);
  const participants = [ace, bea, cal].map(({ id }) => ({ userId: id, isDriver: id === cal.id }));
  await addTrip(ace, [], { participants });
  const phone = await openPhoneAs(bea);
  await expect(getLedgerEntry(phone, 'Cal')).toContainText('Not a friend');

  await openFriendLedger(phone, 'Cal');
  await settleUp(phone);

  await expect(getSettlementRows(phone)).not.toContainText('PENDING');
  await expect(getBalanceHeadline(phone)).toHaveText('All square$0.00');
});

test('a debt to a deleted account can be settled', async ({ ace, bea, openPhoneAs }) => {
  await addTrip(ace, [bea]);
  await ace.callApi('DELETE', '/me');
  const phone = await openPhoneAs(bea);
  await openFriendLedger(phone, 'RETIRED PLAYER');

  await settleUp(phone);

  await expect(getSettlementRows(phone)).toHaveText(/You paid RETIRED PLAYER(?!PENDING|FAILED)/);
  await expect(getBalanceHeadline(phone)).toHaveText('All square$0.00');
});

test('the rows of a friend ledger add up to its headline', async ({ ace, bea, openPhoneAs }) => {
  const guest = await addGuest(ace, 'Gus');
  const parking = { kind: 'parking', amountCents: 300, payerId: bea.id };
  await addTrip(ace, [bea]);
  await addTrip(ace, [bea, guest], { extraCosts: [parking] });
  await addTrip(bea, [ace], { oneWayKm: 10 });
  await ace.callApi('DELETE', `/trips/${(await addTrip(ace, [bea])).id}`);
  const participants = [ace, guest].map(({ id }) => ({ userId: id, isDriver: id === ace.id }));
  await editTrip(ace, await addTrip(ace, [bea]), { participants });
  await ace.callApi('POST', `/settlements/${(await addSettlement(bea, ace, 100)).id}/void`);
  await addSettlement(bea, ace, 250);
  const phone = await openPhoneAs(ace);
  await openFriendLedger(phone, 'Bea');

  const rows = getTripRows(phone).or(getSettlementRows(phone));
  await expect(rows).toHaveCount(7);
  const totalCents = (await rows.filter({ hasNotText: 'not counted' }).allTextContents())
    .map((text) => Number(/[+-]\$[\d.]+/.exec(text)?.[0].replace(/[$.]/g, '')))
    .reduce((sum, cents) => sum + cents, 0);

  expect(totalCents).toBe(430);
  await expect(getBalanceHeadline(phone)).toHaveText('Bea owes you$4.30');
});
