import {
  ACE,
  BEA,
  buildGroup,
  buildGroupMember,
  buildKnownUser,
  buildLedger,
  buildLedgerEntry,
  buildParticipant,
  buildSettlement,
  buildStoredExpense,
  buildStoredTrip,
  CAL,
  GROUP_ID,
} from '@/test/fixtures';
import { getWriteKind } from '../pendingWrite';
import { projectGroupDefaults } from './projectGroupDefaults';
import { projectLedger } from './projectLedger';
import { projectGroupEntries } from './projectLists';

const GUEST = { id: '00000000-0000-4000-8000-00000000000d', displayName: 'Dot', kind: 'guest' };
const expense = buildStoredExpense();
const groupTrip = buildStoredTrip({ groupId: GROUP_ID });
const payment = buildSettlement({ groupId: GROUP_ID, amountCents: 250 });

function buildWrite(kind, payload, state = 'pending') {
  return { id: 'write', kind, payload, state, action: getWriteKind({ kind }).action };
}

function project(writes, ledgerFields = {}) {
  const ledger = buildLedger([buildLedgerEntry(BEA)], { groups: [buildGroup()], ...ledgerFields });
  return projectLedger(ledger, writes, ACE.id);
}

const listNets = ({ groups }) => groups[0].members.map(({ netCents }) => netCents);

describe('a group', () => {
  const deletedExpense = { ...expense, status: 'deleted' };
  const editedExpense = buildStoredExpense({ id: expense.id, amountCents: 1200 });
  const voidedPayment = { ...payment, voidedAt: '2027-01-06T00:00:00.000Z' };

  it.each([
    ['expense.create', { entity: expense }, [600, -300, -300]],
    ['expense.update', { entity: editedExpense, previous: expense }, [200, -100, -100]],
    ['expense.delete', { entity: deletedExpense, previous: expense }, [-600, 300, 300]],
    ['expense.decline', { entity: expense, previous: expense, userId: CAL.id }, [-300, 0, 300]],
    ['trip.create', { entity: groupTrip }, [600, -600, 0]],
    ['settlement.create', { entity: payment }, [-250, 250, 0]],
    ['settlement.void', { entity: voidedPayment }, [250, -250, 0]],
  ])('counts a pending %s in its nets', (kind, payload, expectedNets) => {
    expect(listNets(project([buildWrite(kind, payload)]))).toEqual(expectedNets);
  });

  it('does not count a write that the ledger includes', () => {
    const writes = [buildWrite('expense.create', { entity: expense })];

    expect(listNets(project(writes, { appliedWriteIds: ['write'] }))).toEqual([0, 0, 0]);
  });

  it('suggests payments from the pending nets', () => {
    const { groups } = project([buildWrite('trip.create', { entity: groupTrip })]);

    expect(groups[0].suggestedPayments).toEqual([
      { fromUser: BEA.id, toUser: ACE.id, amountCents: 600 },
    ]);
  });

  it('keeps a pending trip out of the pair balances', () => {
    const { entries } = project([buildWrite('trip.create', { entity: groupTrip })]);

    expect(entries).toMatchObject([{ balances: [], isPending: false }]);
  });

  it('takes the debt of a trip that a pending edit moves into it', () => {
    const previous = { ...groupTrip, groupId: null };

    const { entries } = project([buildWrite('trip.update', { entity: groupTrip, previous })]);

    expect(entries[0].balances).toEqual([{ currency: 'USD', netCents: -600 }]);
  });

  it('is no longer archived once a pending write moves the net', () => {
    const groups = [buildGroup({ isArchived: true })];

    const ledger = project([buildWrite('expense.create', { entity: expense })], { groups });

    expect(ledger.groups[0].isArchived).toBe(false);
  });

  it('lists a former member to whom a pending decline passes a share', () => {
    const groups = [buildGroup({ members: [ACE, BEA].map((user) => buildGroupMember(user)) })];
    const previous = buildStoredExpense({ creatorId: CAL.id, payerId: BEA.id });
    const write = buildWrite('expense.decline', { entity: previous, previous, userId: ACE.id });

    expect(project([write], { groups }).groups[0].members[2]).toMatchObject({
      user: CAL,
      isFormer: true,
      netCents: -300,
    });
  });

  it('gives the claimant the share of a guest whom a pending expense names', () => {
    const shares = [ACE, GUEST].map(({ id }) => ({ userId: id, weight: 1 }));
    const entity = buildStoredExpense({ shares });
    const claims = [{ guestId: GUEST.id, claimant: buildKnownUser(BEA) }];

    const ledger = project([buildWrite('expense.create', { entity })], { claims });

    expect(listNets(ledger)).toEqual([450, -450, 0]);
  });
});

describe('an own guest', () => {
  const participants = [
    buildParticipant(ACE),
    buildParticipant(BEA, { isDriver: true }),
    buildParticipant(GUEST, { kind: 'guest' }),
  ];
  const tripWrite = buildWrite('trip.create', { entity: buildStoredTrip({ participants }) });
  const guestWrite = buildWrite('guest.create', { entity: GUEST });

  it('owes the driver of a pending trip that precedes the create of the guest', () => {
    expect(project([tripWrite, guestWrite]).entries[1].guestBalances).toEqual([
      { user: BEA, kind: 'account', balances: [{ currency: 'USD', netCents: -400 }] },
    ]);
  });

  it('owes nothing after a pending payment to the driver', () => {
    const parties = { fromUser: GUEST.id, toUser: BEA.id, users: [GUEST, BEA].map(buildKnownUser) };
    const entity = buildSettlement({ ...parties, amountCents: 400 });

    const writes = [guestWrite, tripWrite, buildWrite('settlement.create', { entity })];

    expect(project(writes).entries[1].guestBalances).toEqual([]);
  });

  it('passes the debt of a pending trip to their claimant', () => {
    const entity = buildStoredTrip({
      participants: [buildParticipant(ACE, { isDriver: true }), participants[2]],
    });
    const claims = [{ guestId: GUEST.id, claimant: buildKnownUser(BEA) }];

    expect(project([buildWrite('trip.create', { entity })], { claims }).entries).toMatchObject([
      { user: BEA, balances: [{ netCents: 600 }] },
    ]);
  });
});

describe('projectGroupEntries', () => {
  it('lists the queued entries of the group only, newest first', () => {
    const writes = [
      buildWrite('trip.create', { entity: groupTrip }),
      buildWrite('trip.create', { entity: buildStoredTrip() }),
      buildWrite('expense.create', { entity: expense }),
    ];

    const items = projectGroupEntries([], writes, GROUP_ID);

    expect(items.map(({ type }) => type)).toEqual(['expense', 'trip']);
  });

  it('omits a trip that a pending edit moves out of the group', () => {
    const payload = { entity: { ...groupTrip, groupId: null }, previous: groupTrip };
    const items = [{ type: 'trip', trip: groupTrip }];

    expect(projectGroupEntries(items, [buildWrite('trip.update', payload)], GROUP_ID)).toEqual([]);
  });
});

describe('projectGroupDefaults', () => {
  const storedRate = { currency: 'CHF', totalCents: 100, convertedTotalCents: 105 };
  const defaults = { drivers: [], rates: [{ ...storedRate, at: '2027-01-04T12:00:00+00:00' }] };
  const projectRate = (overrides) => {
    const fields = { currency: 'CHF', convertedTotalCents: 990, ...overrides };
    const entries = [{ type: 'expense', expense: buildStoredExpense(fields) }];
    return projectGroupDefaults(defaults, entries).rates[0].convertedTotalCents;
  };

  it('takes the rate of a newer entry', () => {
    expect(projectRate({})).toBe(990);
  });

  it.each([
    ['an older', { spentAt: '2027-01-03T12:00:00+00:00' }],
    ['a deleted', { status: 'deleted' }],
  ])('ignores the rate of %s entry', (_description, overrides) => {
    expect(projectRate(overrides)).toBe(105);
  });

  it('gives a driver the vehicle and price of their newest trip', () => {
    const { drivers } = projectGroupDefaults(defaults, [{ type: 'trip', trip: groupTrip }]);

    expect(drivers).toMatchObject([{ userId: ACE.id, vehicleOwnerId: ACE.id, price: 1.5 }]);
  });
});
