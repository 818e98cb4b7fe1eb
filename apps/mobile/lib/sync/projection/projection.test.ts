import {
  ACE,
  BEA,
  buildLedger,
  buildLedgerEntry,
  buildSettlement,
  buildStoredTrip,
  CAL,
} from '@/test/fixtures';
import { getWriteKind } from '../pendingWrite';
import { projectLedger } from './projectLedger';
import { createTripMatcher, projectActivity, projectTripList } from './projectLists';

const counterparty = { user: BEA, kind: 'account' };
const trip = buildStoredTrip();
const editedTrip = buildStoredTrip({ id: trip.id, price: 3 });
const deletedTrip = { ...trip, status: 'deleted' };
const voidedSettlement = buildSettlement({ voidedAt: '2027-01-06T00:00:00.000Z' });

function buildWrite(kind, payload, state = 'pending') {
  return { id: 'write', kind, payload, state, action: getWriteKind({ kind }).action };
}

describe('projectLedger', () => {
  const ledger = buildLedger([buildLedgerEntry(BEA, { netCents: 1000 })]);
  const projectEntry = (write) => projectLedger(ledger, [write], ACE.id).entries[0];

  it.each([
    ['trip.create', { entity: trip }, 1600],
    ['trip.update', { entity: editedTrip, previous: trip }, 1600],
    ['trip.delete', { entity: deletedTrip, previous: trip }, 400],
    ['settlement.create', { entity: buildSettlement(), counterparty }, 400],
    ['settlement.void', { entity: voidedSettlement, counterparty }, 1600],
  ])('counts a pending %s', (kind, payload, netCents) => {
    expect(projectEntry(buildWrite(kind, payload))).toMatchObject({
      balances: [{ currency: 'USD', netCents }],
      isPending: true,
    });
  });

  it('counts only the last of two edits that were made from the same version', () => {
    const edit = buildWrite('trip.update', { entity: editedTrip, previous: trip });

    const { entries } = projectLedger(ledger, [edit, edit], ACE.id);

    expect(entries[0].balances).toEqual([{ currency: 'USD', netCents: 1600 }]);
  });

  it.each(['failed', 'blocked'])('does not count a %s write', (state) => {
    const entry = projectEntry(buildWrite('trip.create', { entity: trip }, state));

    expect(entry.balances).toEqual([{ currency: 'USD', netCents: 1000 }]);
  });

  it('keeps another currency apart', () => {
    const entry = projectEntry(
      buildWrite('trip.create', { entity: buildStoredTrip({ currency: 'CAD' }) }),
    );

    expect(entry.balances).toEqual([
      { currency: 'CAD', netCents: 600 },
      { currency: 'USD', netCents: 1000 },
    ]);
  });

  it('names a pending settlement as the newest of its currency', () => {
    const entity = buildSettlement();

    const entry = projectEntry(buildWrite('settlement.create', { entity, counterparty }));

    expect(entry.lastSettlements).toEqual([{ currency: 'USD', settlementId: entity.id }]);
  });

  it('lists a pending guest', () => {
    const { entries } = projectLedger(
      ledger,
      [buildWrite('guest.create', { entity: CAL })],
      ACE.id,
    );

    expect(entries[1]).toMatchObject({ user: CAL, kind: 'guest', isOwnGuest: true });
  });

  it('adds a pending trip to the totals', () => {
    const { totals } = projectLedger(ledger, [buildWrite('trip.create', { entity: trip })], ACE.id);

    expect(totals).toEqual({ tripCount: 1, totalKm: 100 });
  });
});

describe('projectLedger for a record that another phone has changed', () => {
  const LATER = '2027-01-06T00:00:00.000Z';
  const deletion = buildWrite('trip.delete', { entity: deletedTrip, previous: trip });
  const edit = buildWrite('trip.update', { entity: editedTrip, previous: trip });

  /** BEA's entry, when the ledger counts only `trips` and `settlements`, for `netCents`. */
  function projectEntry(write, { netCents = 0, trips = [], settlements = [] }) {
    const entries = [buildLedgerEntry(BEA, { netCents })];
    const ledger = buildLedger(entries, { records: { trips, expenses: [], settlements } });
    return projectLedger(ledger, [write], ACE.id).entries[0];
  }

  it.each([
    ['delete', deletion],
    ['edit', edit],
  ])('gives a pending %s of a deleted trip no effect', (_, write) => {
    expect(projectEntry(write, { trips: [deletedTrip] })).toMatchObject({
      balances: [],
      tripCount: 0,
    });
  });

  it('subtracts the stored version of a trip whose delete is pending', () => {
    expect(projectEntry(deletion, { netCents: 1200, trips: [editedTrip] }).balances).toEqual([]);
  });

  it('replaces an older stored version with the pending edit', () => {
    const stored = buildStoredTrip({ id: trip.id, price: 2 });

    expect(projectEntry(edit, { netCents: 800, trips: [stored] }).balances).toMatchObject([
      { netCents: 1200 },
    ]);
  });

  it('keeps a stored version that is newer than the pending edit', () => {
    const stored = buildStoredTrip({ id: trip.id, price: 2, updatedAt: LATER });

    expect(projectEntry(edit, { netCents: 800, trips: [stored] }).balances).toMatchObject([
      { netCents: 800 },
    ]);
  });

  it('gives a pending void of a voided settlement no effect', () => {
    const write = buildWrite('settlement.void', { entity: voidedSettlement, counterparty });

    expect(
      projectEntry(write, { netCents: 600, settlements: [voidedSettlement] }).balances,
    ).toMatchObject([{ netCents: 600 }]);
  });
});

describe('createTripMatcher', () => {
  const routes = [{ id: 'route', name: 'Office run' }];
  const labels = { originLabel: 'Café Zürich, Old Town', destLabel: 'Silver Lake' };
  const routedTrip = buildStoredTrip({ ...labels, routeId: 'route' });

  it.each([
    ['zurich old town', true],
    ['lake cafe', true],
    ['office zürich', true],
    ['zurich airport', false],
  ])('matches the search %j: %s', (q, expected) => {
    expect(createTripMatcher({ q }, ACE.id, routes)(routedTrip)).toBe(expected);
  });
});

describe('projectTripList', () => {
  const createWrite = buildWrite('trip.create', { entity: trip });

  it('lists a trip once when the server already has it', () => {
    expect(projectTripList([trip], [createWrite])).toMatchObject([{ syncState: 'pending' }]);
  });

  it('keeps a trip deleted while an edit of it is pending', () => {
    const write = buildWrite('trip.update', { entity: editedTrip, previous: trip });

    expect(projectTripList([deletedTrip], [write])).toMatchObject([{ status: 'deleted' }]);
  });

  it('keeps the stored figures of a trip whose edit failed', () => {
    const write = buildWrite('trip.update', { entity: editedTrip, previous: trip }, 'failed');

    expect(projectTripList([trip], [write])).toMatchObject([
      { totalCost: 1200, syncState: 'failed', isUnsaved: false },
    ]);
  });

  it.each([
    [{ q: 'LAKE' }, 1],
    [{ q: 'airport' }, 0],
    [{ role: 'rider' }, 0],
    [{ userId: CAL.id }, 0],
  ])('applies the filter %j to a pending trip', (filter, expectedCount) => {
    expect(projectTripList([], [createWrite], createTripMatcher(filter, ACE.id))).toHaveLength(
      expectedCount,
    );
  });
});

describe('projectActivity', () => {
  it('orders a settlement by when it was paid', () => {
    const settlement = buildSettlement({ paidAt: '2026-12-30T00:00:00.000Z' });
    const items = [
      { type: 'settlement', settlement },
      { type: 'trip', trip },
    ];

    expect(
      projectActivity(items, [], { viewerId: ACE.id, userId: BEA.id }).map(({ type }) => type),
    ).toEqual(['trip', 'settlement']);
  });

  it('leaves out a pending settlement with someone else', () => {
    const write = buildWrite('settlement.create', { entity: buildSettlement(), counterparty });

    expect(projectActivity([], [write], CAL.id)).toEqual([]);
  });
});
