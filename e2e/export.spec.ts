import { readFile } from 'node:fs/promises';
import { clickButton, openProfile } from './support/account';
import { addSettlement } from './support/ledger';
import { expect, test } from './support/test';
import { addFriends, addTrip } from './support/users';

test('the exported CSV opens in a spreadsheet and adds up to the balances', async ({
  createUser,
  openPhoneAs,
}) => {
  const ace = await createUser('Ace');
  const [zoe, formulaUser] = [await createUser('Zoë'), await createUser('=SUM(A1)')];
  await addFriends(ace, zoe, formulaUser);
  await addTrip(ace, [zoe, formulaUser]);
  await addSettlement(zoe, ace, 150);
  const phone = await openPhoneAs(ace);

  await openProfile(phone);
  const downloadEvent = phone.waitForEvent('download');
  await clickButton(phone, /Export CSV/);
  const download = await downloadEvent;
  const csv = await readFile(await download.path(), 'utf8');

  expect(download.suggestedFilename()).toMatch(/^pitsplit-.+\.csv$/);
  expect(csv).toMatch(/^\ufeff"Date",/);
  expect(csv).toContain('"Zoë"');
  expect(csv).toContain(`"'=SUM(A1)"`);
  const rows = csv.trim().split('\r\n').slice(1);
  const amountsInCents = rows.map((row) => Math.round(Number(row.split(',').at(-2)) * 100));
  expect(amountsInCents.reduce((sum, cents) => sum + cents)).toBe(400 + 400 - 150);
});
