import { readFile } from 'node:fs/promises';
import { clickButton, enterName, getFriendCodeField } from './support/account';
import { addExpense, addGroup, addGroupGuest, getMemberBalances } from './support/groups';
import { addGuest, getLedgerEntry, getVisibleByTestId, openFriendLedger } from './support/ledger';
import { expectBalance } from './support/logTrip';
import { expect, test } from './support/test';
import { addFriends, addTrip } from './support/users';

test('a guest pays part of a debt, then installs the app and takes over the rest', async ({
  createUser,
  openPhone,
  openPhoneAs,
}) => {
  const [ace, bea] = [await createUser('Ace'), await createUser('Bea')];
  await addFriends(ace, bea);
  const gran = await addGuest(ace, 'Gran');
  const participants = [ace, bea, gran].map(({ id }) => ({ userId: id, isDriver: id === bea.id }));
  await addTrip(ace, [], { participants });

  const ownerPhone = await openPhoneAs(ace);
  await openFriendLedger(ownerPhone, 'Gran');
  await getVisibleByTestId(ownerPhone, 'guest-balance').getByRole('button').click();
  await ownerPhone.getByRole('textbox', { name: 'Amount paid' }).fill('1');
  await clickButton(ownerPhone, 'Mark paid');
  await expect(getVisibleByTestId(ownerPhone, 'guest-balance')).toContainText('$3.00');

  await clickButton(ownerPhone, 'More actions');
  await clickButton(ownerPhone, /^Invite to take over/);
  await clickButton(ownerPhone, 'Create link');
  const download = ownerPhone.waitForEvent('download');
  await clickButton(ownerPhone, 'Share invite link');
  const message = await readFile(await (await download).path(), 'utf8');

  const phone = await openPhone();
  await phone.goto(message.split('\n').at(-1) ?? '');
  const appLink = await phone.getByRole('link', { name: 'Open in PitSplit' }).getAttribute('href');
  await phone.goto(appLink?.replace('pitsplit:/', '') ?? '');
  await enterName(phone, 'Greta');
  await expect(phone.getByTestId('invite-card')).toContainText('Ace asks: are you Gran?');
  await expect(phone.getByTestId('invite-card')).toContainText('$3.00');
  await clickButton(phone, 'That’s me');

  await expectBalance(phone, 'Bea', '$3.00', 'you owe');
  await ownerPhone.goto('/');
  await expect(getLedgerEntry(ownerPhone, 'Greta')).toBeVisible();
  await expect(getLedgerEntry(ownerPhone, 'Gran')).toBeHidden();
});

test('a typed group code shows the group, and joins it as one of its guests', async ({
  createUser,
  openPhoneAs,
}) => {
  const ana = await createUser('Ana');
  const group = await addGroup(ana, []);
  await addExpense(ana, group, [ana, await addGroupGuest(ana, group, 'Eli')]);

  const phone = await openPhoneAs(await createUser('Elias'));
  await clickButton(phone, 'Add a friend');
  await getFriendCodeField(phone).pressSequentially(group.joinCode.toLowerCase());
  await expect(phone.getByText('Ana invites you to')).toBeVisible();
  await clickButton(phone, 'Join group');
  await phone.getByRole('radio', { name: /Eli.*€15\.00/ }).click();
  await clickButton(phone, 'That’s me');

  await expect(getMemberBalances(phone)).toHaveCount(2);
  await expect(getMemberBalances(phone).filter({ hasText: 'You' })).toContainText('€15.00');
});
