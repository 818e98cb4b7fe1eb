import { blockApi, clickButton, eraseCache, openProfile } from '../support/account';
import { captureScreen } from '../support/captureScreen';
import { addExpense, addGroup, getPastTime } from '../support/groups';
import {
  addGuest,
  addSettlement,
  editTrip,
  getBalanceHeadline,
  openFriendLedger,
} from '../support/ledger';
import { getBell, getNotificationRows } from '../support/notifications';
import { expect, test } from '../support/test';
import { addFriends, addTrip } from '../support/users';

const REDUCED_MOTION = { reducedMotion: 'reduce' } as const;
const LONG_NAME = 'Maximiliana Wolf';
const PAYMENT_DETAILS = { paymentDetails: 'Bank app, tag jo-drives' };

test('activity', async ({ createUser, openPhoneAs }) => {
  const [ana, ben, cara] = [
    await createUser('Ana'),
    await createUser('Ben'),
    await createUser('Cara'),
  ];
  const [dan, jo, mika] = [
    await createUser('Dan'),
    await createUser('Jo'),
    await createUser('Mika'),
  ];
  await addFriends(ana, cara, dan, jo, mika);
  const group = await addGroup(ana, [ben, cara], { currency: 'USD' });
  await addTrip(ana, [mika], { fuelCostOverrideCents: 6480 });
  const voidedPayment = await addSettlement(mika, ana, 500);
  await mika.callApi('POST', `/settlements/${voidedPayment.id}/void`);
  await editTrip(cara, await addTrip(cara, [ana]), { destLabel: 'Airport' });
  await dan.callApi('POST', `/trips/${(await addTrip(ana, [dan])).id}/decline`);
  await ana.callApi('POST', '/notifications/read', { readId: 99 });
  await addTrip(jo, [ana], { tripAt: getPastTime(29) });
  await addSettlement(mika, ana, 2000);
  await addExpense(ben, group, [ana, ben, cara], { kind: 'ferry', amountCents: 5040 });

  const page = await openPhoneAs(ana, REDUCED_MOTION);
  await expect(page.getByText('3 new since you last looked')).toBeVisible();
  await captureScreen(page, 'ledger-new-activity');
  await getBell(page).click();
  await captureScreen(page, 'activity');
  await page.context().setOffline(true);
  await expect(page.getByText('Showing saved data.').filter({ visible: true })).toBeVisible();
  await captureScreen(page, 'activity-offline');
});

test('activity with long names and large amounts', async ({ createUser, openPhoneAs }) => {
  const [ace, friend] = [await createUser('Ace'), await createUser(LONG_NAME)];
  await addFriends(friend, ace);
  const name = 'Grand tour of the Dolomites 2027';
  const group = await addGroup(ace, [friend], { name });
  const title = 'Overnight car ferry from Ancona to Split, with a cabin';
  await addExpense(friend, group, [ace], { title, amountCents: 9_876_543 });
  const trip = await addTrip(friend, [ace], { fuelCostOverrideCents: 2_469_134 });
  await editTrip(friend, trip, { currency: 'CAD' });
  const ownTrip = await addTrip(ace, [friend], { fuelCostOverrideCents: 2_469_134 });
  await friend.callApi('POST', `/trips/${ownTrip.id}/decline`);
  const page = await openPhoneAs(ace, REDUCED_MOTION);
  await getBell(page).click();
  await expect(getNotificationRows(page)).toHaveCount(6);
  await captureScreen(page, 'activity-long');
});

for (const [name, url, resource, emptyTitle] of [
  ['activity', '/notifications', 'notifications', 'All quiet'],
  ['blocked-users', '/blocked-users', 'blocks', 'No one blocked'],
] as const) {
  test(`${name} when empty, loading and failed`, async ({ createUser, openPhoneAs }) => {
    const page = await openPhoneAs(await createUser('Ace'), REDUCED_MOTION);
    await page.goto(url);
    await expect(page.getByTestId('boot')).toBeHidden();
    await expect(page.getByText(emptyTitle)).toBeVisible();
    await captureScreen(page, `${name}-empty`);

    await eraseCache(page);
    await page.route(new RegExp(`/api/${resource}`), () => undefined);
    await page.goto(url);
    await expect(page.getByTestId('boot')).toBeHidden();
    await expect(page.getByRole('progressbar').first()).toBeVisible();
    await captureScreen(page, `${name}-loading`);

    await blockApi(page);
    await page.reload();
    await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
    await captureScreen(page, `${name}-error`);
  });
}

test('paying and blocking', async ({ createUser, openPhoneAs }) => {
  const [ace, jo] = [await createUser('Ace'), await createUser('Jo', PAYMENT_DETAILS)];
  await addFriends(ace, jo);
  await addGroup(ace, [jo]);
  await addTrip(jo, [ace], { fuelCostOverrideCents: 4546 });
  await addTrip(jo, [ace], { destLabel: 'The Crux' });
  await addSettlement(ace, jo, 1000);
  const page = await openPhoneAs(ace, REDUCED_MOTION);
  await openFriendLedger(page, 'Jo');
  await captureScreen(page, 'friend-ledger-payment-details');
  await clickButton(page, 'Settle up');
  await page.getByRole('textbox', { name: 'Amount paid' }).fill('20.00');
  await captureScreen(page, 'settle-up-rounded');
  await page.reload();

  await clickButton(page, 'More actions');
  await captureScreen(page, 'friend-ledger-block-menu');
  await clickButton(page, /Block/);
  await page.getByRole('checkbox').click();
  await captureScreen(page, 'block-dialog');
  await clickButton(page, 'Block');
  await expect(getBalanceHeadline(page)).toContainText('Jo owes you');
  await captureScreen(page, 'friend-ledger-blocked');

  await page.goto('/');
  await openProfile(page);
  await captureScreen(page, 'profile-getting-paid', page.getByText('How to pay me'));
  await clickButton(page, /How to pay me/);
  await captureScreen(page, 'payment-details-sheet');
  await page.goto('/blocked-users');
  await expect(page.getByTestId('boot')).toBeHidden();
  await captureScreen(page, 'blocked-users');
});

test('a fellow member and a guest', async ({ createUser, openPhoneAs }) => {
  const paymentDetails = `IBAN LI21 0881 0000 2324 013A A, https://pay.example/${'w'.repeat(60)}`;
  const [ace, jo] = [await createUser('Ace'), await createUser('Jo')];
  const member = await createUser(LONG_NAME, { paymentDetails });
  await addGroup(ace, [member]);
  await addFriends(ace, jo);
  const guest = await addGuest(ace, 'Gran');
  const participants = [ace, jo, guest].map(({ id }) => ({ userId: id, isDriver: id === jo.id }));
  await addTrip(ace, [], { participants });
  const page = await openPhoneAs(ace, REDUCED_MOTION);
  await openFriendLedger(page, 'Gran');
  await captureScreen(page, 'friend-ledger-guest-owes-others');
  await page.goto(`/users/${member.id}`);
  await expect(page.getByTestId('boot')).toBeHidden();
  await expect(page.getByRole('button', { name: 'Add as a friend' })).toBeVisible();
  await captureScreen(page, 'friend-ledger-member');
});
