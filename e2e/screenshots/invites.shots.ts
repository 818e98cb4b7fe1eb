import { randomUUID } from 'node:crypto';
import { blockApi, clickButton, getFriendCodeField } from '../support/account';
import { captureScreen } from '../support/captureScreen';
import { addExpense, addGroupGuest, addSampleRoadTrip } from '../support/groups';
import { addGuest, getVisibleByTestId, openFriendLedger } from '../support/ledger';
import { expect, test } from '../support/test';
import { addFriends, addTrip } from '../support/users';

const LONG_NAME = 'Maximiliana Wolf';

test('invite pages', async ({ openPhone }) => {
  const page = await openPhone();
  for (const [name, code] of [
    ['group', 'K7QM2XAB'],
    ['claim', 'K7QM2XAB'.repeat(3)],
    ['broken', 'K7Q'],
  ]) {
    await page.goto(`/api/invite/${code}`);
    await captureScreen(page, `invite-page-${name}`);
  }
});

test('friend invite', async ({ createUser, openPhoneAs }) => {
  const { inviteCode } = await createUser(LONG_NAME);
  const page = await openPhoneAs(await createUser('Ace'));
  await page.goto(`/invite/${inviteCode}`);
  await expect(page.getByTestId('invite-card')).toBeVisible();
  await captureScreen(page, 'invite-friend');

  await page.goto('/invite/K7QM2XAB');
  await expect(page.getByText('No group has that code')).toBeVisible();
  await captureScreen(page, 'invite-unknown');

  await blockApi(page);
  await page.goto(`/invite/${inviteCode}`);
  await expect(page.getByText('This needs a connection')).toBeVisible();
  await captureScreen(page, 'invite-offline');

  await page.route('**/api/invites/preview', () => undefined);
  await clickButton(page, 'Try again');
  await captureScreen(page, 'invite-loading');
});

test('group invite', async ({ createUser, openPhoneAs }) => {
  const { group, ana } = await addSampleRoadTrip(createUser);
  await ana.callApi('PATCH', `/groups/${group.id}`, { name: 'Transfăgărășan and back, 2027' });
  const guest = await addGroupGuest(ana, group, LONG_NAME);
  await addExpense(ana, group, [guest], { amountCents: 1234567 });
  const page = await openPhoneAs(await createUser('Fay'));
  await page.goto('/add-friend');
  await getFriendCodeField(page).pressSequentially(group.joinCode.slice(0, 6));
  await captureScreen(page, 'code-field-typed');
  await getFriendCodeField(page).fill(group.joinCode);
  await expect(page.getByTestId('invite-card')).toBeVisible();
  await captureScreen(page, 'code-field-group');

  await page.goto(`/invite/${group.joinCode}`);
  await expect(page.getByTestId('invite-card')).toBeVisible();
  await captureScreen(page, 'invite-group');
  await clickButton(page, 'Join group');
  await page.getByRole('radio', { name: /^Eli/ }).click();
  await captureScreen(page, 'invite-guest-question');
});

test('guest and claim', async ({ createUser, openPhoneAs }) => {
  const { group, ana } = await addSampleRoadTrip(createUser);
  const driver = await createUser(LONG_NAME);
  await addFriends(ana, driver);
  const [gran, pop] = [await addGuest(ana, 'Gran'), await addGuest(ana, 'Pop')];
  const addDrivenTrip = (driverId: string, overrides: object) =>
    addTrip(ana, [], {
      participants: [ana, driver, gran, pop].map(({ id }) => ({
        userId: id,
        isDriver: id === driverId,
      })),
      currency: 'EUR',
      ...overrides,
    });
  await addDrivenTrip(driver.id, { fuelCostOverrideCents: 498000 });
  await addDrivenTrip(gran.id, {});
  const groupGuest = await ana.callApi('POST', '/guests', {
    id: randomUUID(),
    displayName: 'Gran',
    groupId: group.id,
    sourceGuestId: gran.id,
  });
  await addExpense(ana, group, [groupGuest]);

  const ownerPage = await openPhoneAs(ana);
  await openFriendLedger(ownerPage, 'Gran');
  const balanceRow = getVisibleByTestId(ownerPage, 'guest-balance').first();
  await captureScreen(ownerPage, 'guest-balances', balanceRow);
  await balanceRow.getByRole('button').click();
  await captureScreen(ownerPage, 'guest-payment');
  await clickButton(ownerPage, 'Close');
  await clickButton(ownerPage, 'More actions');
  await clickButton(ownerPage, /^Invite to take over/);
  await captureScreen(ownerPage, 'claim-share');
  await clickButton(ownerPage, 'Create link');
  await expect(ownerPage.getByRole('button', { name: 'Share invite link' })).toBeVisible();
  await captureScreen(ownerPage, 'claim-share-link');

  const { code } = await ana.callApi<{ code: string }>('POST', `/guests/${gran.id}/claim-code`);
  const page = await openPhoneAs(await createUser('Greta'));
  await page.goto(`/invite/${code}`);
  await expect(page.getByTestId('invite-card')).toBeVisible();
  await captureScreen(page, 'invite-claim');
});
