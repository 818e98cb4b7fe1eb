import { clickButton } from '../support/account';
import { captureScreen } from '../support/captureScreen';
import { addSampleRoadTrip, getPastTime } from '../support/groups';
import { addSettlement, getLedgerEntry, getTripRows, openFriendLedger } from '../support/ledger';
import { addRoutedTrip, findSampleRoute } from '../support/routedTrips';
import { expect, test } from '../support/test';
import { addFriends, addTrip } from '../support/users';

test('lists in two currencies', async ({ createUser, openPhoneAs }) => {
  const { group, ana, ben } = await addSampleRoadTrip(createUser);
  const jo = await createUser('Jo');
  await addFriends(ana, jo, ben);
  await addFriends(ben, jo);
  const getEuroOptions = (dayCount: number) => ({ currency: 'EUR', tripAt: getPastTime(dayCount) });
  await addRoutedTrip(jo, [ana], await findSampleRoute(jo), getEuroOptions(2));
  await addSettlement(ana, jo, 500, { currency: 'EUR', paidAt: getPastTime(1) });
  await addTrip(jo, [ana], { ...getEuroOptions(35), destLabel: 'The Crux' });
  for (const dayCount of [3, 4, 5]) await addTrip(ben, [ana, jo], getEuroOptions(dayCount));
  await addTrip(ana, [jo], { currency: 'CHF', originLabel: '', destLabel: '', oneWayKm: 1250 });

  const page = await openPhoneAs(ana, { reducedMotion: 'reduce' });
  await expect(getLedgerEntry(page, 'Jo')).toBeVisible();
  await captureScreen(page, 'ledger-two-currencies');
  await captureScreen(page, 'ledger-recent-trips', getTripRows(page).last());

  await openFriendLedger(page, 'Jo');
  const toggle = page.getByRole('button', { name: /nothing between you two/ }).first();
  await captureScreen(page, 'friend-ledger-running-balance', toggle);
  await toggle.click();
  await captureScreen(page, 'friend-ledger-expanded', getTripRows(page).last());
  await getTripRows(page).first().click();
  await captureScreen(page, 'trip-detail-typed-distance');

  await page.goto('/history');
  await expect(getTripRows(page).first()).toBeVisible();
  await captureScreen(page, 'history-entries');
  await clickButton(page, /^Group:/);
  await captureScreen(page, 'history-group-filter');
  await page.getByRole('radio', { name: group.name }).click();
  await clickButton(page, /^Dates:/);
  await captureScreen(page, 'history-date-filter');
  await clickButton(page, /From/);
  await captureScreen(page, 'history-day-picker');
  await clickButton(page, 'DONE');
  await clickButton(page, 'Show these dates');
  await captureScreen(page, 'history-filtered');
});
