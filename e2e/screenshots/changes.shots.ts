import { clickButton } from '../support/account';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/friendPair';
import {
  addGuest,
  addSettlement,
  editTrip,
  getLedgerEntry,
  getSettlementRows,
  getTripRows,
  openFriendLedger,
  settleUp,
} from '../support/ledger';
import { getNotificationRows, openNotification } from '../support/notifications';
import { addFriends, addTrip } from '../support/users';

const REDUCED_MOTION = { reducedMotion: 'reduce' } as const;

test('settle up while the balance changes', async ({ ace, bea, openPhoneAs }) => {
  await addTrip(ace, [bea], { fuelCostOverrideCents: 6000 });
  const page = await openPhoneAs(ace, REDUCED_MOTION);
  await openFriendLedger(page, 'Bea');
  await clickButton(page, 'Settle up');
  await page.getByRole('textbox', { name: 'Amount paid' }).fill('10');
  const { id: lastSettlementId } = await addSettlement(bea, ace, 1000);
  await expect(page.getByText('This balance just changed')).toBeVisible();
  await captureScreen(page, 'settle-up-changed');
  await clickButton(page, 'Mark paid');
  await captureScreen(page, 'settle-up-second-payment');
  await clickButton(page, 'No, don’t record it');
  await addSettlement(bea, ace, 2000, { lastSettlementId });
  await expect(page.getByRole('button', { name: 'Done' })).toBeVisible();
  await captureScreen(page, 'settle-up-cleared');
  await clickButton(page, 'Done');
  await addTrip(bea, [ace]);
  await expect(getTripRows(page)).toHaveCount(2);
  await page.context().setOffline(true);
  await settleUp(page);
  await expect(page.getByText('Payment saved on this phone')).toBeVisible();
  await captureScreen(page, 'settle-up-saved');
});

test('revisions', async ({ ace, bea, openPhoneAs }) => {
  const guest = await addGuest(bea, 'Grandpa Lou');
  const editedTrip = await addTrip(bea, [ace], { destLabel: 'Airport' });
  for (const price of [1.6, 1.7, 1.8, 1.9]) await editTrip(bea, editedTrip, { price });
  const participants = [ace, bea, guest].map(({ id }) => ({ userId: id, isDriver: id === bea.id }));
  const extraCosts = [{ kind: 'parking', amountCents: 900, payerId: ace.id }];
  await editTrip(bea, await addTrip(bea, [guest]), { participants, extraCosts });
  const page = await openPhoneAs(ace, REDUCED_MOTION);
  await openNotification(page, 'added you to a lap');
  await expect(page.getByTestId('trip-revision')).toBeVisible();
  await captureScreen(page, 'trip-detail-added', page.getByTestId('participant-row').last());
  await clickButton(page, 'Back');
  await getNotificationRows(page).filter({ hasText: 'edited a lap' }).first().click();
  await expect(page.getByTestId('trip-revision')).toHaveCount(3);
  await captureScreen(page, 'trip-detail-load-older', page.getByText('Load older'));
});

test('equal names', async ({ ace, createUser, openPhoneAs }) => {
  const names = ['Maximiliana Wolf', 'Maximiliana Wolf', 'Sam', 'Sam', 'Jo', 'Dev'];
  const friends = await Promise.all(names.map((name) => createUser(name)));
  await addFriends(ace, ...friends);
  await addTrip(ace, friends);
  for (const friend of friends.slice(-2)) await friend.callApi('DELETE', '/me');
  const page = await openPhoneAs(ace, REDUCED_MOTION);
  await expect(getLedgerEntry(page, '#')).toHaveCount(names.length);
  await captureScreen(page, 'ledger-equal-names', getLedgerEntry(page, '#').last());
  await getLedgerEntry(page, 'Wolf').first().click();
  await captureScreen(page, 'friend-ledger-equal-names');
  await clickButton(page, 'Back');
  await clickButton(page, 'See all');
  await captureScreen(page, 'history-equal-names');
  await getTripRows(page).click();
  await captureScreen(page, 'trip-detail-equal-names', page.getByTestId('participant-row').last());
});

test('a former friend and a removed guest', async ({ ace, bea, openPhoneAs }) => {
  const guest = await addGuest(ace, 'Gus');
  const participants = [ace, bea].map(({ id }) => ({ userId: id, isDriver: id === bea.id }));
  await addTrip(ace, [], { participants, destLabel: 'Airport' });
  await addSettlement(ace, bea, 600);
  await bea.callApi('DELETE', `/friends/${ace.id}`);
  await addTrip(ace, [guest]);
  await addSettlement(ace, ace, 600, { fromUser: guest.id });
  await ace.callApi('DELETE', `/guests/${guest.id}`);
  const page = await openPhoneAs(ace, REDUCED_MOTION);
  await getTripRows(page).filter({ hasText: 'Airport' }).click();
  await clickButton(page, 'Delete lap');
  await captureScreen(page, 'trip-detail-delete-unavailable');
  await page.goto(`/users/${guest.id}`);
  await getSettlementRows(page).click();
  await captureScreen(page, 'settlement-removed-guest');
});
