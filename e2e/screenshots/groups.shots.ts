import { clickButton } from '../support/account';
import { captureScreen, getScreenshotPath } from '../support/captureScreen';
import {
  addExpense,
  addGroup,
  addGroupGuest,
  addGroupTrip,
  addSampleRoadTrip,
  getMemberBalances,
  getPastTime,
  getSuggestedPayments,
  openGroup,
  selectGroupMenuItem,
  selectGroupTab,
} from '../support/groups';
import { addGuest, getTripRows } from '../support/ledger';
import { expect, test } from '../support/test';
import { addFriends, addTrip } from '../support/users';

const LONG_GROUP_NAME = 'Grand Transalpine Reunion Rally';

test('a road trip', async ({ createUser, openPhoneAs }) => {
  const { group, ana, ben, dan } = await addSampleRoadTrip(createUser);
  const carpool = await addGroup(ben, [ana, dan], { name: 'Office run', fuelSource: 'distance' });
  const commute = { originLabel: 'Home', destLabel: 'Office', oneWayKm: 38, isReturn: true };
  await addGroupTrip(ben, carpool, [ana, dan], { ...commute, tripAt: getPastTime(2) });
  await addGroupTrip(ben, carpool, [ana, dan], { ...commute, tripAt: getPastTime(1) });
  await addGroupTrip(dan, carpool, [ana, ben], commute);
  await addFriends(ana, ben);
  const guest = await addGuest(ana, 'Grandpa Lou');
  const participants = [ana, ben, guest].map(({ id }) => ({ userId: id, isDriver: id === ben.id }));
  await addTrip(ana, [], { participants, currency: 'EUR' });

  const page = await openPhoneAs(ana);
  await expect(getTripRows(page).first()).toBeVisible();
  await captureScreen(page, 'group-ledger');
  await captureScreen(page, 'group-ledger-end', getTripRows(page).first());
  await openGroup(page, group.name);
  await captureScreen(page, 'group-balances');
  await captureScreen(page, 'group-payments', getSuggestedPayments(page).last());
  await getSuggestedPayments(page).filter({ hasText: 'pays Cara' }).last().click();
  await captureScreen(page, 'group-settle');
  await clickButton(page, 'Close');
  await getSuggestedPayments(page).filter({ hasText: 'pays you' }).first().click();
  await captureScreen(page, 'group-settle-own');
  await clickButton(page, 'Close');
  await clickButton(page, 'Record a different payment');
  await clickButton(page, 'Mark paid');
  await captureScreen(page, 'group-other-payment');
  await clickButton(page, 'Close');
  await clickButton(page, 'Why these?');
  await captureScreen(page, 'group-why');
  await clickButton(page, 'Close');
  await getMemberBalances(page).filter({ hasText: 'Cara' }).click();
  await captureScreen(page, 'group-member');
  await captureScreen(page, 'group-member-entries', page.getByText('Fill-up'));
  await clickButton(page, 'Back');
  await selectGroupTab(page, 'Timeline');
  await captureScreen(page, 'group-timeline', getTripRows(page).last());
  await clickButton(page, 'Share summary');
  await captureScreen(page, 'group-share');
  const download = page.waitForEvent('download');
  await clickButton(page, 'Share image');
  await (await download).saveAs(getScreenshotPath('group-summary-image'));
  await clickButton(page, 'Close');
  await clickButton(page, 'Group menu');
  await captureScreen(page, 'group-menu');
  await clickButton(page, /^Members/);
  await captureScreen(page, 'group-members');
  await clickButton(page, 'Add people');
  await captureScreen(page, 'group-add-people');
  await clickButton(page, 'Close');
  await clickButton(page, 'Back');
  await clickButton(page, 'Back');

  await openGroup(page, carpool.name);
  await captureScreen(page, 'group-carpool');
  await selectGroupTab(page, 'Timeline');
  await page.context().setOffline(true);
  await captureScreen(page, 'group-carpool-offline');
});

test('a new group', async ({ createUser, openPhoneAs }) => {
  const ana = await createUser('Ana');
  const page = await openPhoneAs(ana);
  await expect(page.getByText('No player 2 yet')).toBeVisible();
  await captureScreen(page, 'group-none');
  await addFriends(ana, await createUser('Ben'));
  await addGuest(ana, 'Grandpa Lou');
  await clickButton(page, 'Start or join a group');
  await captureScreen(page, 'group-new-or-join');
  await clickButton(page, /^New group/);
  await page.getByRole('checkbox', { name: 'Ben' }).click();
  await clickButton(page, 'Create group');
  await captureScreen(page, 'group-form');
  await page.getByRole('textbox', { name: 'Group name' }).fill('Coast weekend');
  await clickButton(page, 'Create group');
  await expect(page.getByRole('button', { name: 'Copy group code' })).toBeVisible();
  await captureScreen(page, 'group-empty');
  await selectGroupTab(page, 'Timeline');
  await captureScreen(page, 'group-empty-timeline');
  await selectGroupMenuItem(page, 'Invite');
  await captureScreen(page, 'group-code');
});

test('a full group, and removal from it', async ({ createUser, openPhoneAs }) => {
  const [owner, viewer] = [await createUser('Maximiliana Wolf'), await createUser('Ana')];
  const group = await addGroup(owner, [viewer], { name: LONG_GROUP_NAME, currency: 'IDR' });
  const guests = [];
  for (let index = 1; index <= 28; index += 1) {
    guests.push(await addGroupGuest(owner, group, `Wolfgang Amad ${index}`));
  }
  await addExpense(owner, group, guests, { kind: 'rental', amountCents: 98_765_400 });
  for (let index = 1; index <= 70; index += 1) {
    await addExpense(owner, group, guests, {
      title: `Toll ${index}`,
      spentAt: getPastTime(index / 4),
    });
  }

  const page = await openPhoneAs(viewer);
  await captureScreen(page, 'group-full-ledger');
  await openGroup(page, group.name);
  await captureScreen(page, 'group-full');
  await captureScreen(page, 'group-full-payments', getSuggestedPayments(page).first());
  await selectGroupTab(page, 'Timeline');
  await expect(async () => {
    await page.getByTestId('group-list').evaluate((list) => {
      list.scrollTop += list.clientHeight;
    });
    expect(await page.getByText('Toll 70', { exact: true }).count()).toBe(1);
  }).toPass({ intervals: [50] });
  await captureScreen(page, 'group-full-timeline');
  await owner.callApi('DELETE', `/groups/${group.id}/members/${viewer.id}`);
  await expect(page.getByText('Not in this group')).toBeVisible();
  await captureScreen(page, 'group-removed');
});
