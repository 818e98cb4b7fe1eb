import { randomUUID } from 'node:crypto';
import { clickButton } from '../support/account';
import { captureScreen } from '../support/captureScreen';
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
import { restartOffline } from '../support/restartOffline';
import { addRoutedTrip, findSampleRoute } from '../support/routedTrips';
import { expect, test as baseTest } from '../support/test';
import { addFriends, addTrip, addVehicle, type TestUser } from '../support/users';

const LONG_NAME = 'Maximiliana Wolf';
const MS_PER_DAY = 24 * 60 * 60 * 1000;
const REDUCED_MOTION = { reducedMotion: 'reduce' } as const;

function getPastTripAt(dayCount: number): string {
  return new Date(Date.now() - dayCount * MS_PER_DAY).toISOString();
}

/** `ace` with three friends, a guest, and trips and payments over two months. */
const test = baseTest.extend<{ group: Record<'ace' | 'mika' | 'dev', TestUser> }>({
  group: async ({ createUser }, provideFixture) => {
    const [ace, mika, dev] = [
      await createUser('Ace'),
      await createUser('Mika'),
      await createUser('Dev'),
    ];
    await addFriends(ace, mika, dev, await createUser('Jo'));
    await addTrip(ace, [mika], { destLabel: 'Airport', oneWayKm: 61.4, tripAt: getPastTripAt(35) });
    const officeTrip = { originLabel: 'Home', destLabel: 'Office', oneWayKm: 190 };
    const route = {
      id: randomUUID(),
      name: 'Office run',
      ...officeTrip,
      distanceKm: officeTrip.oneWayKm,
    };
    await ace.callApi('POST', '/routes', route);
    await addTrip(ace, [mika], {
      ...officeTrip,
      routeId: route.id,
      vehicleId: (await addVehicle(ace)).id,
      tripAt: getPastTripAt(6),
    });
    await addTrip(mika, [ace], { destLabel: 'The Crux', oneWayKm: 9, tripAt: getPastTripAt(2) });
    await addTrip(dev, [ace], { destLabel: 'Comet Stadium', tripAt: getPastTripAt(1) });
    await ace.callApi('POST', `/settlements/${(await addSettlement(mika, ace, 500)).id}/void`);
    await addSettlement(mika, ace, 2000);
    const extraCosts = [{ kind: 'parking', amountCents: 800, payerId: mika.id }];
    const riders = [mika, await addGuest(ace, 'Grandpa Lou')];
    await addRoutedTrip(ace, riders, await findSampleRoute(ace), { extraCosts });
    await provideFixture({ ace, mika, dev });
  },
});

test('empty states', async ({ createUser, openPhoneAs }) => {
  const ace = await createUser('Ace');
  const page = await openPhoneAs(ace, REDUCED_MOTION);
  await expect(page.getByRole('button', { name: 'Add a friend' })).toBeVisible();
  await captureScreen(page, 'ledger-empty');
  await addFriends(ace, await createUser('Mika'));
  await expect(getLedgerEntry(page, 'Mika')).toBeVisible();
  await captureScreen(page, 'ledger-no-trips');
  await openFriendLedger(page, 'Mika');
  await captureScreen(page, 'friend-ledger-empty');
  await page.goto('/history');
  await expect(page.getByRole('button', { name: 'Log a lap' })).toBeVisible();
  await captureScreen(page, 'history-empty');
  await page.goto(`/trips/${ace.id}`);
  await expect(page.getByRole('button', { name: 'Go back' })).toBeVisible();
  await captureScreen(page, 'trip-detail-not-found');
});

test('ledger and friend ledger', async ({ group, openPhoneAs }) => {
  const page = await openPhoneAs(group.ace, REDUCED_MOTION);
  await expect(getLedgerEntry(page, 'Mika').getByRole('button')).toBeVisible();
  await captureScreen(page, 'ledger-full');
  await openFriendLedger(page, 'Mika');
  await captureScreen(page, 'friend-ledger-full');
  await clickButton(page, 'Settle up');
  await page.getByRole('textbox', { name: 'Amount paid' }).fill('500');
  await clickButton(page, 'Mark paid');
  await captureScreen(page, 'settle-up-error');
  await page.getByRole('textbox', { name: 'Amount paid' }).fill('5');
  await clickButton(page, 'Mark paid');
  await captureScreen(page, 'settle-up-confirm');
  await clickButton(page, 'Cancel');
  await clickButton(page, 'Close');
  await clickButton(page, 'Discard');
  await getSettlementRows(page).first().click();
  await captureScreen(page, 'settlement');
  await clickButton(page, 'Close');
  await clickButton(page, 'Back');
  await openFriendLedger(page, 'Grandpa Lou');
  await clickButton(page, 'More actions');
  await captureScreen(page, 'friend-ledger-guest-menu');
});

test('offline, pending and refused', async ({ group: { ace, dev }, openPhoneAs }) => {
  const page = await openPhoneAs(ace, REDUCED_MOTION);
  await openFriendLedger(page, 'Dev');
  await expect(getTripRows(page)).toHaveCount(1);
  await page.context().setOffline(true);
  await settleUp(page, '2');
  await captureScreen(page, 'friend-ledger-pending');
  await clickButton(page, 'Back');
  await restartOffline(page);
  await expect(getLedgerEntry(page, 'Dev').getByRole('button')).toBeVisible();
  await captureScreen(page, 'ledger-pending');
  await clickButton(page, 'See all');
  await page.getByRole('textbox', { name: 'Search by place' }).fill('crux');
  await expect(getTripRows(page)).toHaveCount(1);
  await captureScreen(page, 'history-offline');
  await clickButton(page, 'Back');
  await openFriendLedger(page, 'Dev');
  await addSettlement(ace, dev, 200);
  await page.context().setOffline(false);
  await expect(page.getByRole('button', { name: 'It’s a second payment' })).toBeVisible();
  await captureScreen(page, 'friend-ledger-second-payment');
});

test('history and trip detail', async ({ group, openPhoneAs }) => {
  const page = await openPhoneAs(group.ace, REDUCED_MOTION);
  await clickButton(page, 'See all');
  await expect(page.getByRole('radio', { name: 'Mika' })).toBeVisible();
  await captureScreen(page, 'history-full');
  await getTripRows(page).first().click();
  await captureScreen(page, 'trip-detail');
  await captureScreen(page, 'trip-detail-end', page.getByText('per litre').last());
  await clickButton(page, 'Delete lap');
  await captureScreen(page, 'trip-detail-delete');
});

test('long names, large amounts and changed trips', async ({ createUser, openPhoneAs }) => {
  const [ace, friend] = [await createUser('Ace'), await createUser(LONG_NAME)];
  await addFriends(ace, friend);
  const destLabel = 'Northgate Campus Visitor Centre, Cedar Hollow';
  await addTrip(ace, [friend], { destLabel, oneWayKm: 4800, fuelCostOverrideCents: 9_876_543 });
  await addTrip(friend, [ace], { currency: 'CAD', fuelCostOverrideCents: 2_469_134 });
  await friend.callApi('DELETE', `/trips/${(await addTrip(friend, [ace])).id}`);
  await editTrip(friend, await addTrip(friend, [ace]), { price: 1.659, oneWayKm: 64, destLabel });
  const page = await openPhoneAs(ace, REDUCED_MOTION);
  await expect(page.getByText('since you last looked')).toBeVisible();
  await captureScreen(page, 'ledger-long');
  await openNotification(page, 'edited a lap');
  await expect(page.getByTestId('trip-revision')).toBeVisible();
  await captureScreen(page, 'trip-detail-edited');
  await clickButton(page, 'Back');
  await getNotificationRows(page).filter({ hasText: 'deleted a lap' }).click();
  await captureScreen(page, 'trip-detail-deleted');
  await clickButton(page, 'Back');
  await clickButton(page, 'Back');
  await openFriendLedger(page, LONG_NAME);
  await captureScreen(page, 'friend-ledger-long');
  await clickButton(page, 'Settle up');
  await captureScreen(page, 'settle-up-long');
});
