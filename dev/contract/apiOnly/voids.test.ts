import { beforeEach, expect, test } from 'vitest';
import { createFriends, expectRefusal, getNetCents, logTrip, payDebt } from '../test/fixtures';

let ace, bea, cal;

// Bea owes Ace 6.00 USD.
beforeEach(async () => {
  [ace, bea, cal] = await createFriends('Ace', 'Bea', 'Cal');
  await logTrip(ace, [bea]);
});

test('a third user cannot void a payment', async () => {
  const { id } = await payDebt(bea, ace, 200);
  await expectRefusal(cal.api.voidSettlement({ path: { id } }), 404, 'not_found');
});

test('voiding restores the debt once', async () => {
  const path = { id: (await payDebt(bea, ace, 200)).id };
  await ace.api.voidSettlement({ path });
  expect((await bea.api.voidSettlement({ path })).voidedBy).toBe(ace.userId);
  expect(await getNetCents(ace, bea)).toBe(600);
});

test('a voided settlement does not block the next payment', async () => {
  await ace.api.voidSettlement({ path: { id: (await payDebt(bea, ace, 200)).id } });
  await payDebt(bea, ace, 600);
  expect(await getNetCents(ace, bea)).toBe(0);
});

test('a payment to a deleted account cannot be voided', async () => {
  await ace.api.deleteAccount();
  const { id } = await payDebt(bea, ace, 200);
  await expectRefusal(bea.api.voidSettlement({ path: { id } }), 409, 'void_unavailable');
});
