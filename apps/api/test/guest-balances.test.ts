import { describe, expect, test } from 'vitest';
import { useTestApp } from './support/app';
import {
  buildParticipants,
  buildSettlement,
  createSettlement,
  createTrip,
  getLedgerEntry,
  readAllPages,
} from './support/fixtures';
import { createFriends, createGuest, expectRefusal, expectSuccess } from './support/users';

const app = await useTestApp();

/** The guest and the owner each owe `driver` 4.00. */
async function createRidingGuest() {
  const [owner, driver] = await createFriends(app, 2);
  const guest = await createGuest(owner);
  await createTrip(owner, [], { participants: buildParticipants([driver], [owner, guest]) });
  return { owner, driver, guest };
}

async function recordPayment(owner, debtor, creditor, amountCents: number) {
  const { changeSequence: ledgerSequence } = await owner.getBody('/ledger');
  const input = buildSettlement(debtor, creditor, amountCents, { ledgerSequence });
  return expectSuccess(await owner.post('/settlements', input));
}

async function listGuestNets(owner, guest) {
  const { guestBalances } = await getLedgerEntry(owner, guest);
  return guestBalances.map(({ user, balances }) => [user.id, balances[0].netCents]);
}

test('the owner sees what their guest owes someone else', async () => {
  const { owner, driver, guest } = await createRidingGuest();
  expect((await getLedgerEntry(owner, guest)).guestBalances).toEqual([
    {
      user: { id: driver.id, displayName: driver.displayName },
      kind: 'account',
      balances: [{ currency: 'USD', netCents: -400 }],
    },
  ]);
});

test("no one else sees a guest's other balances", async () => {
  const { owner, driver, guest } = await createRidingGuest();
  await createTrip(owner, [guest]);
  expect((await getLedgerEntry(driver, guest)).guestBalances).toEqual([]);
});

test('two guests owe each other', async () => {
  const { owner, guest } = await createRidingGuest();
  const otherGuest = await createGuest(owner, 'Pop');
  await createTrip(owner, [], { participants: buildParticipants([otherGuest], [owner, guest]) });
  expect(await listGuestNets(owner, otherGuest)).toEqual([[guest.id, 400]]);
});

test("the owner records and voids the guest's payment", async () => {
  const { owner, driver, guest } = await createRidingGuest();
  const { id } = await recordPayment(owner, guest, driver, 400);
  expect(await listGuestNets(owner, guest)).toEqual([]);
  expectSuccess(await owner.post(`/settlements/${id}/void`));
  expect(await listGuestNets(owner, guest)).toEqual([[driver.id, -400]]);
});

test('a guest who owes a deleted account can be removed once that is marked paid', async () => {
  const { owner, driver, guest } = await createRidingGuest();
  expectSuccess(await driver.delete('/me'));
  expectRefusal(await owner.delete(`/guests/${guest.id}`), 409, 'open_balance');
  await recordPayment(owner, guest, driver, 400);
  expectSuccess(await owner.delete(`/guests/${guest.id}`));
});

describe("a guest's activity", async () => {
  const { owner, driver, guest } = await createRidingGuest();
  await createTrip(owner, [guest]);
  const payments = [
    await createSettlement(guest, driver, 100, { paidAt: '2025-07-01T00:00:00Z' }),
    await createSettlement(guest, owner, 100, { paidAt: '2025-07-02T00:00:00Z' }),
    await recordPayment(owner, guest, driver, 100),
  ];

  async function listPaymentIds(viewer, query: string) {
    const items = await readAllPages(viewer, `/ledger/${guest.id}/activity?${query}`, 'items');
    return items.flatMap(({ settlement }) => settlement?.id ?? []);
  }

  test('pages through their payments with everyone, for the owner', async () => {
    expect(await listPaymentIds(owner, 'limit=1&includeGuestPayments=true')).toEqual(
      payments.map(({ id }) => id).reverse(),
    );
  });

  test("has only the pair's payments by default", async () => {
    expect(await listPaymentIds(owner, 'limit=10')).toEqual([payments[1].id]);
  });

  test("has only the pair's payments for anyone else", async () => {
    expect(await listPaymentIds(driver, 'includeGuestPayments=true')).toEqual([
      payments[2].id,
      payments[0].id,
    ]);
  });
});
