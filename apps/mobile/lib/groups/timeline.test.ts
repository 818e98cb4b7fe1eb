import {
  ACE,
  BEA,
  buildSettlement,
  buildStoredExpense,
  buildStoredTrip,
  CAL,
  GROUP_ID,
} from '@/test/fixtures';
import { getMemberEffect, groupEntriesByDay, listLatestTrips } from './timeline';

const SYNCED = { syncState: 'synced', isUnsaved: false };

function buildExpenseEntry(spentAt, { state = SYNCED, ...overrides } = {}) {
  return {
    type: 'expense',
    expense: { ...buildStoredExpense({ spentAt, ...overrides }), ...state },
  };
}

function buildTripEntry(overrides) {
  return {
    type: 'trip',
    trip: { ...buildStoredTrip({ groupId: GROUP_ID, ...overrides }), ...SYNCED },
  };
}

function buildSettlementEntry(overrides) {
  const settlement = buildSettlement({ createdAt: '2027-01-05T12:00:00.000Z', ...overrides });
  return { type: 'settlement', settlement: { ...settlement, ...SYNCED } };
}

function listDayCosts(entries, isComplete) {
  return groupEntriesByDay(entries, isComplete).map(({ totals }) => totals?.costCents ?? null);
}

describe('a day’s totals', () => {
  const NOON = '2027-01-05T12:00:00+00:00';

  it('add up its trips and expenses, without its payments', () => {
    const entries = [buildSettlementEntry({}), buildExpenseEntry(NOON), buildTripEntry({})];
    expect(groupEntriesByDay(entries, true).map(({ totals }) => totals)).toEqual([
      { distanceKm: 100, costCents: 2100 },
    ]);
  });

  it('are in the group’s currency', () => {
    const entry = buildExpenseEntry(NOON, {
      currency: 'CHF',
      amountCents: 4000,
      convertedTotalCents: 4254,
    });
    expect(listDayCosts([entry], true)).toEqual([4254]);
  });

  it('leave out deleted and unsaved entries', () => {
    const entries = [
      buildExpenseEntry(NOON, { status: 'deleted' }),
      buildExpenseEntry(NOON, { state: { syncState: 'failed', isUnsaved: true } }),
    ];
    expect(listDayCosts(entries, true)).toEqual([0]);
  });

  it('are absent while the next page may continue the day', () => {
    const entries = [buildExpenseEntry('2027-01-07T12:00:00+00:00'), buildExpenseEntry(NOON)];
    expect(listDayCosts(entries, false)).toEqual([900, null]);
  });

  it('are absent while the next page may hold an entry of the day from a zone further east', () => {
    const entries = [
      buildExpenseEntry('2027-01-06T09:00:00+00:00'),
      buildExpenseEntry('2027-01-05T23:30:00+00:00'),
    ];
    expect(listDayCosts(entries, false)).toEqual([null, null]);
  });

  it('are absent even though an older entry is queued', () => {
    const state = { syncState: 'pending', isUnsaved: false };
    const entries = [
      buildExpenseEntry(NOON),
      buildExpenseEntry('2027-01-01T12:00:00+00:00', { state }),
    ];
    expect(listDayCosts(entries, false)).toEqual([null, null]);
  });
});

describe('getMemberEffect', () => {
  it('is what the member paid minus their share', () => {
    expect(getMemberEffect(buildExpenseEntry('2027-01-05T12:00:00Z'), ACE.id)).toEqual({
      paidCents: 900,
      shareCents: 300,
      netCents: 600,
    });
  });

  it('credits the payer of a settlement and debits its payee', () => {
    const entry = buildSettlementEntry({});
    expect([BEA, ACE, CAL].map(({ id }) => getMemberEffect(entry, id)?.netCents)).toEqual([
      600,
      -600,
      undefined,
    ]);
  });

  it('is null for a member who declined', () => {
    const entry = buildExpenseEntry('2027-01-05T12:00:00Z', { declinedUserIds: [CAL.id] });
    expect(getMemberEffect(entry, CAL.id)).toBeNull();
  });
});

it('lists the newest counted trip of each key', () => {
  const entries = [
    buildTripEntry({ originLabel: 'A', destLabel: 'deleted', status: 'deleted' }),
    buildTripEntry({ originLabel: 'A', destLabel: 'newest' }),
    buildTripEntry({ originLabel: 'A', destLabel: 'older' }),
    buildTripEntry({ originLabel: 'B', destLabel: 'other' }),
  ];
  const trips = listLatestTrips(entries, ({ originLabel }) => originLabel);
  expect(trips.map(({ destLabel }) => destLabel)).toEqual(['newest', 'other']);
});
