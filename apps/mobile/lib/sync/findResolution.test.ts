import { formatMoney } from '@pitsplit/shared';
import { ACE, BEA, buildLedgerEntry, buildSettlement } from '@/test/fixtures';
import { findResolution } from './findResolution';

/** The resolution for a refused payment of 20.00, while BEA owes ACE `netCents`. */
function findSettlementResolution(failureCode, netCents, overrides = {}) {
  const entity = buildSettlement({ amountCents: 2000, ...overrides });
  const payload = { entity, counterparty: { user: BEA, kind: 'account' } };
  const write = { kind: 'settlement.create', payload, failureCode };
  return findResolution(write, [buildLedgerEntry(BEA, { netCents })], formatMoney);
}

function findWriteResolution(kind, failureCode) {
  return findResolution({ kind, failureCode, payload: { entity: { id: 'id' } } }, [], formatMoney);
}

describe('newer_settlement', () => {
  test('offers a second payment while the balance covers it exactly', () => {
    expect(findSettlementResolution('newer_settlement', 2000).fix).toMatchObject({
      amountCents: 2000,
    });
  });

  test.each([1999, 0, -2000])('offers no second payment at a balance of %i', (netCents) => {
    expect(findSettlementResolution('newer_settlement', netCents)).toMatchObject({
      fix: null,
      canRetry: false,
    });
  });

  test('reads the balance in the direction of the payment', () => {
    const direction = { fromUser: ACE.id, toUser: BEA.id };
    expect(findSettlementResolution('newer_settlement', -3000, direction).fix).not.toBeNull();
  });

  test('ignores a balance in another currency', () => {
    expect(findSettlementResolution('newer_settlement', 5000, { currency: 'CAD' }).fix).toBeNull();
  });
});

describe('overpayment', () => {
  test('offers the amount owed now', () => {
    expect(findSettlementResolution('overpayment', 750).fix).toMatchObject({
      label: 'Record $7.50',
      amountCents: 750,
    });
  });

  test('never offers more than was paid', () => {
    expect(findSettlementResolution('overpayment', 9000).fix).toMatchObject({ amountCents: 2000 });
  });

  test('offers nothing once the balance is settled', () => {
    expect(findSettlementResolution('overpayment', 0).fix).toBeNull();
  });
});

test.each([
  ['trip.create', 'participant_not_friend', '/trips/id/edit'],
  ['vehicle.update', 'validation_failed', '/vehicles/id'],
  ['vehicle.create', 'limit_reached', '/garage'],
  ['route.create', 'limit_reached', '/saved-routes'],
])('fixes %s refused with %s at %s', (kind, failureCode, expectedHref) => {
  expect(findWriteResolution(kind, failureCode).fix.href).toBe(expectedHref);
});

test('offers no retry of a stale edit', () => {
  expect(findWriteResolution('trip.update', 'stale_edit').canRetry).toBe(false);
});

test('offers no fix for an edit of a deleted trip', () => {
  expect(findWriteResolution('trip.update', 'trip_deleted').fix).toBeNull();
});
