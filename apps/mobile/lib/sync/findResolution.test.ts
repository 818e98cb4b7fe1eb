import { formatMoney } from '@pitsplit/shared';
import {
  ACE,
  BEA,
  buildGroup,
  buildLedgerEntry,
  buildParticipant,
  buildSettlement,
  buildStoredExpense,
  buildStoredTrip,
  buildVehicle,
  CAL,
  GROUP_ID,
} from '@/test/fixtures';
import { findResolution } from './findResolution';

/** The fixes for ACE's refused record of a payment of 20.00, while BEA owes ACE `netCents`. */
function listSettlementFixes(failureCode, netCents, { isFriend = true, ...overrides } = {}) {
  const entity = buildSettlement({ amountCents: 2000, createdBy: ACE.id, ...overrides });
  const payload = { entity, counterparty: { user: BEA, kind: 'account' } };
  const write = { kind: 'settlement.create', payload, failureCode };
  const { fixes } = findResolution(
    write,
    { entries: [buildLedgerEntry(BEA, { netCents, isFriend })] },
    formatMoney,
  );
  return fixes.map(({ label, operation }) => ({
    label,
    amountCents: operation.payload.entity.amountCents,
    allowOverpayment: operation.payload.allowOverpayment,
  }));
}

function findWriteResolution(kind, failureCode, entity = buildStoredTrip({ id: 'id' })) {
  const write = { kind, failureCode, payload: { entity, previous: entity } };
  return findResolution(write, { entries: [buildLedgerEntry(BEA)] }, formatMoney);
}

const PAID_BY_ACE = { fromUser: ACE.id, toUser: BEA.id };

describe('newer_settlement', () => {
  test.each([
    [2000, false],
    [1999, true],
    [-2000, true],
  ])(
    'at a balance of %i offers a second payment with allowOverpayment %s',
    (netCents, allowOverpayment) => {
      expect(listSettlementFixes('newer_settlement', netCents)).toEqual([
        { label: 'It’s a second payment', amountCents: 2000, allowOverpayment },
      ]);
    },
  );

  test("offers a second payment with the ledger's sequence when the user has no entry", () => {
    const entity = buildSettlement({ createdBy: ACE.id });
    const payload = { entity, counterparty: { user: BEA, kind: 'account' } };
    const write = { kind: 'settlement.create', payload, failureCode: 'newer_settlement' };
    const { fixes } = findResolution(write, { entries: [], ledgerSequence: 7 }, formatMoney);
    expect(fixes).toMatchObject([{ operation: { payload: { ledgerSequence: 7 } } }]);
  });

  test('reads the balance in the direction of the payment', () => {
    expect(listSettlementFixes('newer_settlement', -3000, PAID_BY_ACE)).toMatchObject([
      { allowOverpayment: false },
    ]);
  });

  test('ignores a balance in another currency', () => {
    expect(listSettlementFixes('newer_settlement', 5000, { currency: 'CAD' })).toMatchObject([
      { allowOverpayment: true },
    ]);
  });
});

describe('overpayment', () => {
  test('offers the whole payment after the balance has reversed', () => {
    expect(listSettlementFixes('overpayment', -300)).toEqual([
      { label: 'Record anyway', amountCents: 2000, allowOverpayment: true },
    ]);
  });

  test('also offers the amount owed now', () => {
    expect(listSettlementFixes('overpayment', 750)).toContainEqual({
      label: 'Record $7.50',
      amountCents: 750,
      allowOverpayment: false,
    });
  });

  test('never offers more than was paid', () => {
    expect(listSettlementFixes('overpayment', 9000)).toMatchObject([{ amountCents: 2000 }]);
  });

  test('offers no fix that puts a debt on someone who is not a friend', () => {
    expect(listSettlementFixes('overpayment', 0, { ...PAID_BY_ACE, isFriend: false })).toEqual([]);
  });
});

test.each([
  ['trip.create', 'participant_not_friend'],
  ['trip.update', 'former_friend_debt_increase'],
  ['trip.delete', 'former_friend_debt_increase'],
])('names the former friend when %s is refused with %s', (kind, failureCode) => {
  const participants = [ACE, BEA, CAL].map((user) =>
    buildParticipant(user, { isDriver: user === ACE }),
  );

  const { reason } = findWriteResolution(kind, failureCode, buildStoredTrip({ participants }));

  expect(reason).toMatch(/^Cal is no longer your friend/);
});

test.each([
  ['trip.create', 'participant_not_friend', '/trips/id/edit'],
  ['vehicle.update', 'validation_failed', '/vehicles/id'],
  ['vehicle.create', 'limit_reached', '/garage'],
  ['route.create', 'limit_reached', '/saved-routes'],
])('fixes %s refused with %s at %s', (kind, failureCode, href) => {
  expect(findWriteResolution(kind, failureCode).fixes).toMatchObject([{ href }]);
});

test('offers no retry of a stale edit', () => {
  expect(findWriteResolution('trip.update', 'stale_edit').canRetry).toBe(false);
});

test('offers no fix for an edit of a deleted trip', () => {
  expect(findWriteResolution('trip.update', 'trip_deleted').fixes).toEqual([]);
});

test('offers only discarding for an edit of a vehicle that another phone deleted', () => {
  expect(findWriteResolution('vehicle.update', 'not_found', buildVehicle())).toEqual({
    reason: 'This car was deleted on another phone.',
    fixes: [],
    canRetry: false,
  });
});

describe('an entry that was refused because the user was not in its group', () => {
  const trip = buildStoredTrip({ id: 'id', groupId: GROUP_ID });
  const expense = buildStoredExpense({ id: 'id' });

  function findGroupResolution(kind, entity, groups) {
    const write = { kind, failureCode: 'not_found', payload: { entity } };
    return findResolution(write, { entries: [], groups }, formatMoney);
  }

  test('can be moved out of the group, if it is a trip', () => {
    expect(findGroupResolution('trip.create', trip, [])).toMatchObject({
      reason: 'You’re no longer in this group.',
      fixes: [{ href: '/trips/id/edit' }],
      canRetry: false,
    });
  });

  test('has no fix, if it is an expense', () => {
    expect(findGroupResolution('expense.create', expense, [])).toMatchObject({ fixes: [] });
  });

  test.each([
    ['trip.create', trip],
    ['expense.create', expense],
  ])('can be sent again as %s once the user has rejoined', (kind, entity) => {
    expect(findGroupResolution(kind, entity, [buildGroup()]).canRetry).toBe(true);
  });
});
