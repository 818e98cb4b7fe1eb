import { randomUUID } from 'node:crypto';
import { clickButton } from './support/account';
import { addGuest, addSettlement, getTripRows } from './support/ledger';
import { expect, test } from './support/test';
import { addFriends, addTrip, type TestUser } from './support/users';

/** Adds a trip to Café Lumière, then enough newer trips to move it past the first page. */
async function addTwoPagesOfTrips(user: TestUser) {
  const guest = await addGuest(user, 'Gus');
  await addTrip(user, [guest], { destLabel: 'Café Lumière', tripAt: '2025-03-01T09:00:00+01:00' });
  for (let index = 0; index < 35; index += 1) await addTrip(user, [guest]);
}

test('history pages to the oldest trip', async ({ createUser, openPhoneAs }) => {
  const ace = await createUser('Ace');
  await addTwoPagesOfTrips(ace);
  const phone = await openPhoneAs(ace);
  await clickButton(phone, 'See all');

  await expect(async () => {
    await getTripRows(phone).last().scrollIntoViewIfNeeded();
    expect(await getTripRows(phone).last().textContent()).toContain('Café Lumière');
  }).toPass();
});

test('a search matches every word in a trip past the first page', async ({
  createUser,
  openPhoneAs,
}) => {
  const ace = await createUser('Ace');
  await addTwoPagesOfTrips(ace);
  const phone = await openPhoneAs(ace);
  await clickButton(phone, 'See all');

  await phone.getByRole('textbox', { name: 'Search by place' }).fill('lumiere home café');

  await expect(getTripRows(phone)).toHaveText([/Café Lumière/]);
});

test('scrolling through 2,000 trips unmounts the off-screen rows', async ({
  createUser,
  openPhoneAs,
}) => {
  const ace = await createUser('Ace');
  const trip = await addTrip(ace, [await addGuest(ace, 'Gus')]);
  const trips = Array.from({ length: 2000 }, (_, index) => ({
    ...trip,
    id: randomUUID(),
    destLabel: `Stop ${index}`,
  }));
  const phone = await openPhoneAs(ace);
  await clickButton(phone, 'See all');
  await phone.route('**/api/history?*role=driver*', (route) =>
    route.fulfill({
      json: { items: trips.map((trip) => ({ type: 'trip', trip })), nextCursor: null },
    }),
  );
  await phone.getByRole('radio', { name: 'Driver' }).click();
  await expect(getTripRows(phone).first()).toContainText('Stop 0');

  await expect(async () => {
    await phone.getByTestId('month-list').evaluate((list) => (list.scrollTop = list.scrollHeight));
    const lastRowText = await getTripRows(phone).last().textContent();
    expect(Number(/Stop (\d+)/.exec(lastRowText ?? '')?.[1])).toBeGreaterThan(150);
  }).toPass({ intervals: [100] });

  await expect.poll(() => getTripRows(phone).count()).toBeLessThan(120);
});

test('an empty history leads to the trip form', async ({ createUser, openPhoneAs }) => {
  const phone = await openPhoneAs(await createUser('Ace'));
  await phone.goto('/history');
  await clickButton(phone, 'Log a lap');
  await expect(phone.getByRole('tab', { name: 'Log', exact: true, selected: true })).toBeVisible();
});

test('history filters by a former friend from before the cached trips', async ({
  createUser,
  openPhoneAs,
}) => {
  const [ace, bea] = [await createUser('Ace'), await createUser('Bea')];
  await addFriends(ace, bea);
  await addTrip(ace, [bea], { destLabel: 'Old Town', tripAt: '2025-03-01T09:00:00+01:00' });
  await addSettlement(bea, ace, 600);
  await bea.callApi('DELETE', `/friends/${ace.id}`);
  await addTwoPagesOfTrips(ace);
  const phone = await openPhoneAs(ace);
  await clickButton(phone, 'See all');

  await phone.getByRole('radio', { name: 'Bea' }).click();

  await expect(getTripRows(phone)).toHaveText([/Old Town/]);
});
