import { beforeEach, expect, test } from 'vitest';
import {
  buildSettlement,
  buildTrip,
  createFriends,
  createKeyHeaders,
  expectRefusal,
  findEntry,
  getNetCents,
  logTrip,
  payDebt,
} from './test/fixtures';

let ace, bea, cal;

// Bea owes Ace 6.00 USD.
beforeEach(async () => {
  [ace, bea, cal] = await createFriends('Ace', 'Bea', 'Cal');
  await logTrip(ace, [bea]);
});

async function listAppliedWriteIds(user, ...headerSets) {
  const writeIds = headerSets.map((headers) => headers['idempotency-key']).join();
  return (await user.api.getLedger({ query: { writeIds } })).appliedWriteIds;
}

test('the ledger counts a trip', async () => {
  expect(await ace.api.getLedger()).toMatchObject({
    entries: [
      {
        user: { displayName: 'Bea' },
        tripCount: 1,
        balances: [{ currency: 'USD', netCents: 600 }],
      },
      { user: { displayName: 'Cal' }, tripCount: 0, balances: [] },
    ],
    totals: { tripCount: 1, totalKm: 100 },
    appliedWriteIds: [],
  });
});

test('balances are kept per currency', async () => {
  await logTrip(bea, [ace], { currency: 'CAD' });
  expect((await findEntry(ace, bea)).balances).toEqual([
    { currency: 'CAD', netCents: -600 },
    { currency: 'USD', netCents: 600 },
  ]);
});

test('a stranger is listed until their debt is settled', async () => {
  await logTrip(ace, [bea, cal], { payerIds: [bea.userId] });
  expect(await findEntry(bea, cal)).toMatchObject({
    isFriend: false,
    balances: [{ netCents: 400 }],
  });
  await payDebt(cal, bea, 400);
  expect(await findEntry(bea, cal)).toBeUndefined();
});

test("appliedWriteIds holds the caller's applied writes only", async () => {
  const [applied, refused, unsent] = [1, 2, 3].map(createKeyHeaders);
  await ace.api.createTrip({ body: buildTrip(ace, [bea]), headers: applied });
  const overpayment = { body: buildSettlement(bea, ace, 9999), headers: refused };
  await expectRefusal(ace.api.createSettlement(overpayment), 409, 'overpayment');

  expect(await listAppliedWriteIds(ace, applied, refused, unsent)).toEqual([
    applied['idempotency-key'],
  ]);
  expect(await listAppliedWriteIds(bea, applied)).toEqual([]);
});

test('a repeated create records its own Idempotency-Key', async () => {
  const headers = createKeyHeaders();
  await ace.api.createTrip({ body: await logTrip(ace, [bea]), headers });
  expect(await listAppliedWriteIds(ace, headers)).toHaveLength(1);
});

test('a malformed write id is invalid', async () => {
  const headers = { 'idempotency-key': 'malformed' };
  await expectRefusal(listAppliedWriteIds(ace, headers), 400, 'validation_failed');
  await expectRefusal(
    ace.api.createTrip({ body: buildTrip(ace, [bea]), headers }),
    400,
    'validation_failed',
  );
});

test('the payee can record a partial payment', async () => {
  const body = buildSettlement(bea, ace, 200);
  expect(await ace.api.createSettlement({ body })).toMatchObject({
    ...body,
    createdBy: ace.userId,
    voidedAt: null,
  });
  expect(await findEntry(bea, ace)).toMatchObject({
    balances: [{ currency: 'USD', netCents: -400 }],
    lastSettlements: [{ currency: 'USD', settlementId: body.id }],
  });
});

test('a payment cannot exceed the debt in its direction and currency', async () => {
  await expectRefusal(payDebt(bea, ace, 601), 409, 'overpayment');
  await expectRefusal(payDebt(ace, bea, 1), 409, 'overpayment');
  await expectRefusal(payDebt(bea, ace, 1, { currency: 'CAD' }), 409, 'overpayment');
});

test('allowOverpayment reverses the balance', async () => {
  await payDebt(bea, ace, 900, { allowOverpayment: true });
  expect(await getNetCents(ace, bea)).toBe(-300);
});

test('a payment to oneself is invalid', async () => {
  await expectRefusal(payDebt(ace, ace, 1), 400, 'validation_failed');
});

test('a repeated settlement counts once', async () => {
  const { id } = await payDebt(bea, ace, 200);
  await payDebt(bea, ace, 200, { id });
  expect(await getNetCents(ace, bea)).toBe(400);
});

test('a repeated settlement id with another amount conflicts', async () => {
  const { id } = await payDebt(bea, ace, 200);
  await expectRefusal(payDebt(bea, ace, 300, { id }), 409, 'id_conflict');
});

test('a second payment must name the first', async () => {
  const { id: lastSettlementId } = await payDebt(bea, ace, 200);
  await expectRefusal(payDebt(bea, ace, 9999), 409, 'newer_settlement');
  await payDebt(bea, ace, 200, { lastSettlementId });
  expect(await getNetCents(ace, bea)).toBe(200);
});

test('a third user cannot record a payment', async () => {
  await expectRefusal(
    cal.api.createSettlement({ body: buildSettlement(bea, ace, 1) }),
    404,
    'not_found',
  );
});
