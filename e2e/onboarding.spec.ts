import {
  blockApi,
  clickButton,
  enterName,
  eraseCache,
  getInviteCodeTiles,
  submitFriendCode,
} from './support/account';
import { fillFields } from './support/garage';
import { getLedgerEntry } from './support/ledger';
import { confirmTrip, enterDistance, expectBalance } from './support/logTrip';
import { expect, test } from './support/test';
import { addFriends } from './support/users';

const REALTIME_TIMEOUT_MS = 5000;

test('check 1: a new account has an empty Ledger and an invite code', async ({ openPhone }) => {
  const phone = await openPhone();
  await expect(phone.getByText('INSERT COIN')).toBeVisible();
  await enterName(phone, 'Ace');

  await expect(phone.getByRole('heading', { name: 'No player 2 yet' })).toBeVisible();
  await expect(getInviteCodeTiles(phone)).toHaveText(/^[A-HJ-NP-Z2-9]{6}$/);
});

test('check 2: a code makes friends on both phones, and one’s own is refused', async ({
  openPhone,
}) => {
  const [ace, bea] = [await openPhone(), await openPhone()];
  await enterName(ace, 'Ace');
  await enterName(bea, 'Bea');
  const aceCode = (await getInviteCodeTiles(ace).textContent()) ?? '';
  const beaCode = (await getInviteCodeTiles(bea).textContent()) ?? '';

  await clickButton(ace, 'Add a friend');
  await submitFriendCode(ace, aceCode);
  await expect(ace.getByText('That’s your own code')).toBeVisible();

  await submitFriendCode(ace, beaCode.toLowerCase());
  await expect(ace.getByText('PLAYER 2 HAS JOINED')).toBeVisible();
  await expect(getLedgerEntry(bea, 'Ace')).toBeVisible({ timeout: REALTIME_TIMEOUT_MS });
  await clickButton(ace, 'Done');
  await expect(getLedgerEntry(ace, 'Bea')).toBeVisible({ timeout: REALTIME_TIMEOUT_MS });
});

test('a first run without the server offers a retry', async ({ openPhone }) => {
  const phone = await openPhone();
  await expect(phone.getByRole('button', { name: 'Start' })).toBeVisible();
  await blockApi(phone);
  await phone.addInitScript(() => localStorage.clear());
  await phone.reload();
  await expect(phone.getByRole('heading', { name: 'No connection' })).toBeVisible();

  await phone.unrouteAll();
  await clickButton(phone, 'Try again');
  await expect(phone.getByRole('heading', { name: 'Enter your name' })).toBeVisible();
});

test('a stored token survives a launch without the server', async ({ createUser, openPhoneAs }) => {
  const [ace, bea] = [await createUser('Ace'), await createUser('Bea')];
  await addFriends(ace, bea);
  const phone = await openPhoneAs(ace);
  await blockApi(phone);
  await eraseCache(phone);
  await phone.reload();
  await expect(phone.getByRole('tab', { name: 'Ledger' })).toBeVisible();
  await expect(phone.getByRole('button', { name: 'Try again' })).toBeVisible();

  await phone.unrouteAll();
  await expect(getLedgerEntry(phone, 'Bea')).toBeVisible({ timeout: 60_000 });
});

test('an invite link waits for Name Entry, then for a tap', async ({ createUser, openPhone }) => {
  const bea = await createUser('Bea');
  const phone = await openPhone();
  await phone.goto(`/invite/${bea.inviteCode}`);
  await enterName(phone, 'Ace');
  await expect(phone.getByText('Bea invites you')).toBeVisible();
  expect(await bea.callApi('GET', '/ledger')).toMatchObject({ entries: [] });

  await clickButton(phone, 'Add friend');
  await clickButton(phone, 'Done');
  await expect(getLedgerEntry(phone, 'Bea')).toBeVisible();
});

test('a new user logs a first trip with a guest', async ({ openPhone }) => {
  const phone = await openPhone({ locale: 'de-DE' });
  await enterName(phone, 'Ace');
  await clickButton(phone, 'No app? Add them as a guest');
  await fillFields(phone, { 'Guest’s name': 'Gran' });
  await clickButton(phone, 'Add guest');

  await enterDistance(phone, '100');
  await clickButton(phone, 'Next: Car');
  await fillFields(phone, { Nickname: 'Red Baron', Efficiency: '8', 'Price per litre': '1,50' });
  await clickButton(phone, 'Save car');
  await clickButton(phone, 'Next: Review');
  await confirmTrip(phone);

  await expectBalance(phone, 'Gran', '6,00 €', 'owes you');
  await expect(getLedgerEntry(phone, 'Gran')).not.toContainText('PENDING');
});
