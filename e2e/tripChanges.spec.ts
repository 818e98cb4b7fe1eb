import { clickButton } from './support/account';
import { expect, test } from './support/friendPair';
import { addGuest, addSettlement, editTrip } from './support/ledger';
import { getBell, getNotificationRows, openNotification } from './support/notifications';
import { addTrip } from './support/users';

test('renaming a paid trip announces no debt', async ({ ace, bea, openPhoneAs }) => {
  const trip = await addTrip(ace, [bea]);
  await addSettlement(bea, ace, 600);
  await editTrip(ace, trip, { destLabel: 'Beach' });
  const phone = await openPhoneAs(bea);
  await getBell(phone).click();
  await expect(getNotificationRows(phone).first()).toHaveText(
    /^Ace edited a lapYour balance is the same[^$]*$/,
  );
});

test('the revisions of a rider whom an edit adds start with that addition', async ({
  ace,
  bea,
  openPhoneAs,
}) => {
  const guest = await addGuest(ace, 'Gus');
  const trip = await addTrip(ace, [guest], { price: 3 });
  await editTrip(ace, trip, { price: 2 });
  const participants = [ace, guest, bea].map(({ id }) => ({ userId: id, isDriver: id === ace.id }));
  await editTrip(ace, trip, { participants });
  const phone = await openPhoneAs(bea);

  await openNotification(phone, 'Ace added you to a lap');

  await expect(phone.getByTestId('trip-revision')).toHaveText([
    /^Ace added you to this lap\w+, \d+:\d\d\s[AP]M$/,
  ]);
});

test('older revisions load on request', async ({ ace, bea, openPhoneAs }) => {
  const trip = await addTrip(ace, [bea]);
  for (const price of [2, 3, 4, 5, 6]) await editTrip(ace, trip, { price });
  const phone = await openPhoneAs(bea);
  await openNotification(phone, 'Ace edited a lap');
  await expect(phone.getByTestId('trip-revision')).toHaveCount(3);

  await clickButton(phone, 'Load older');

  await expect(phone.getByTestId('trip-revision')).toHaveCount(5);
});
