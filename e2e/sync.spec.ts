import type { Page } from '@playwright/test';
import { blockApi, clickButton, openSyncScreen } from './support/account';
import {
  addGuest,
  confirmTripDeletion,
  getLedgerEntry,
  getTripRows,
  openFriendLedger,
} from './support/ledger';
import { expectBalance } from './support/logTrip';
import { goOfflineAfterSync, recordPayment } from './support/refusedWrites';
import { restartOffline } from './support/restartOffline';
import { expect, test } from './support/test';
import { addFriends, addTrip, type TestUser } from './support/users';

const IDLE_DURATION_MS = 1500;

/** Records the page's API requests. `waitUntilIdle` returns them once no further one starts. */
function recordApiRequests(page: Page) {
  const paths: string[] = [];
  page.on('request', (request) => {
    const { pathname } = new URL(request.url());
    if (pathname.startsWith('/api/')) paths.push(pathname);
  });
  return async function waitUntilIdle(): Promise<string[]> {
    let requestCount;
    do {
      requestCount = paths.length;
      await page.waitForTimeout(IDLE_DURATION_MS);
    } while (paths.length > requestCount);
    return paths.splice(0);
  };
}

/** Waits for the sync that shows a debt of 6.00 to Bea. Returns the page's `waitUntilIdle`. */
async function waitForFirstSync(phone: Page) {
  const waitUntilIdle = recordApiRequests(phone);
  await expectBalance(phone, 'Bea', '$6.00', 'you owe');
  await waitUntilIdle();
  return waitUntilIdle;
}

let ace: TestUser;
let bea: TestUser;

test.beforeEach(async ({ createUser }) => {
  [ace, bea] = [await createUser('Ace'), await createUser('Bea')];
  await addFriends(ace, bea);
});

test('a friend’s trip costs at most 3 requests with Ledger open', async ({ openPhoneAs }) => {
  await addTrip(bea, [ace]);
  const phone = await openPhoneAs(ace);
  const waitUntilIdle = await waitForFirstSync(phone);

  await addTrip(bea, [ace]);
  await expect(getTripRows(phone)).toHaveCount(2);

  expect((await waitUntilIdle()).sort()).toEqual([
    '/api/badges',
    '/api/ledger',
    '/api/notifications',
  ]);
});

test('a friend’s back-dated trip opens offline in their ledger', async ({ openPhoneAs }) => {
  await addTrip(bea, [ace]);
  const phone = await openPhoneAs(ace);
  const waitUntilIdle = await waitForFirstSync(phone);
  await addTrip(bea, [ace], { tripAt: '2025-03-01T09:00:00+01:00' });
  await expectBalance(phone, 'Bea', '$12.00', 'you owe');
  await waitUntilIdle();

  await phone.context().setOffline(true);
  await restartOffline(phone);
  await openFriendLedger(phone, 'Bea');

  await expect(getTripRows(phone)).toHaveCount(2);
});

test('a pending delete of a trip that another phone deleted shows a zero balance', async ({
  openPhoneAs,
}) => {
  const trip = await addTrip(ace, [bea]);
  const phone = await openPhoneAs(ace);
  await goOfflineAfterSync(phone, 'Bea');
  await getTripRows(phone).click();
  await clickButton(phone, 'Delete lap');
  await confirmTripDeletion(phone);
  await ace.callApi('DELETE', `/trips/${trip.id}`);
  await addTrip(bea, [ace], { fuelCostOverrideCents: 0 });
  await phone.route(`**/api/trips/${trip.id}`, (route) => route.abort());

  await phone.context().setOffline(false);

  await expect(getLedgerEntry(phone, 'Bea')).toHaveText(/1.lap together\$0\.00/);
  await expect(phone.getByText(/1.change waiting to send/)).toBeVisible();
});

test('a payment made offline can be recorded after the balance has reversed', async ({
  openPhoneAs,
}) => {
  await addTrip(ace, [bea]);
  const phone = await openPhoneAs(ace);
  await goOfflineAfterSync(phone, 'Bea');
  await recordPayment(phone, 'Bea', '6');
  await addTrip(bea, [ace], { fuelCostOverrideCents: 1800 });
  await phone.context().setOffline(false);

  await openSyncScreen(phone);
  await clickButton(phone, 'Record anyway');

  await expect
    .poll(() => ace.callApi('GET', '/ledger'))
    .toMatchObject({ entries: [{ balances: [{ netCents: -900 }] }] });
});

test('a guest that two phones added becomes one', async ({ createUser, openPhoneAs }) => {
  const owner = await createUser('Cal');
  const phone = await openPhoneAs(owner);
  await clickButton(phone, 'No app? Add them as a guest');
  await phone.context().setOffline(true);
  await phone.getByRole('dialog').getByRole('textbox').fill('Gus');
  await clickButton(phone, 'Add guest');
  await addGuest(owner, 'Gus');

  await phone.context().setOffline(false);
  await phone.goto('/sync');
  await expect(phone.getByText('Everything is saved.')).toBeVisible();

  const { entries } = await owner.callApi<{ entries: unknown[] }>('GET', '/ledger');
  expect(entries).toHaveLength(1);
});

test('a stopped API is not called offline', async ({ openPhoneAs }) => {
  const phone = await openPhoneAs(ace);
  await goOfflineAfterSync(phone, 'Bea');
  await blockApi(phone);

  await phone.context().setOffline(false);

  await expect(phone.getByText('Can’t reach the server. Showing saved data.')).toBeVisible();
});
