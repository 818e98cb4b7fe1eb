import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { clickButton, openProfile } from './support/account';
import { addSettlement } from './support/ledger';
import { expect, test } from './support/test';
import { addFriends, addTrip } from './support/users';

async function exportCsv(phone: Page) {
  await openProfile(phone);
  const downloadEvent = phone.waitForEvent('download');
  await clickButton(phone, /Export CSV/);
  const download = await downloadEvent;
  const text = await readFile(await download.path(), 'utf8');
  return { fileName: download.suggestedFilename(), text };
}

let file: Awaited<ReturnType<typeof exportCsv>>;

test.beforeEach(async ({ createUser, openPhoneAs }) => {
  const ace = await createUser('Ace');
  const [zoe, formulaUser] = [await createUser('Zoë'), await createUser('=SUM(A1)')];
  await addFriends(ace, zoe, formulaUser);
  await addTrip(ace, [zoe, formulaUser]);
  await addSettlement(zoe, ace, 150);
  file = await exportCsv(await openPhoneAs(ace));
});

test('a spreadsheet reads the exported names as typed', () => {
  expect(file.fileName).toMatch(/^pitsplit-.+\.csv$/);
  expect(file.text).toMatch(/^\ufeff"Date",/);
  expect(file.text).toContain('"Zoë"');
  expect(file.text).toContain(`"'=SUM(A1)"`);
});

test('the exported amounts add up to the balances', () => {
  const rows = file.text.trim().split('\r\n').slice(1);
  const amountsInCents = rows.map((row) => Math.round(Number(row.split(',').at(-2)) * 100));
  expect(amountsInCents.reduce((sum, cents) => sum + cents)).toBe(400 + 400 - 150);
});
