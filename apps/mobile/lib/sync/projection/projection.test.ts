import {
  ACE,
  BEA,
  buildLedger,
  buildLedgerEntry,
  buildSavedRoute,
  buildSettlement,
  buildStoredTrip,
  buildVehicle,
  CAL,
} from '@/test/fixtures';
import { projectLedger } from './projectLedger';
import { projectActivity, projectTripList } from './projectLists';
import { projectRoutes, projectVehicles } from './projectVehiclesAndRoutes';

const counterparty = { user: BEA, kind: 'account' };
const trip = buildStoredTrip();
const editedTrip = buildStoredTrip({ id: trip.id, price: 3 });

function buildWrite(kind, payload, state = 'pending') {
  return { id: 'write', kind, payload, state };
}

describe('projectLedger', () => {
  const ledger = buildLedger([buildLedgerEntry(BEA, { netCents: 1000 })]);
  const projectEntry = (write) => projectLedger(ledger, [write], ACE.id).entries[0];

  it.each([
    ['trip.create', { entity: trip }, 1600],
    ['trip.update', { entity: editedTrip, previous: trip }, 1600],
    ['trip.delete', { entity: { ...trip, status: 'deleted' }, previous: trip }, 400],
    ['settlement.create', { entity: buildSettlement(), counterparty }, 400],
    ['settlement.void', { entity: buildSettlement(), counterparty }, 1600],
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

describe('projectTripList', () => {
  const createWrite = buildWrite('trip.create', { entity: trip });

  it('lists a trip once when the server already has it', () => {
    expect(projectTripList([trip], [createWrite], {}, ACE.id)).toMatchObject([
      { syncState: 'pending' },
    ]);
  });

  it('keeps the stored figures of a trip whose edit failed', () => {
    const write = buildWrite('trip.update', { entity: editedTrip, previous: trip }, 'failed');

    expect(projectTripList([trip], [write], {}, ACE.id)).toMatchObject([
      { totalCost: 1200, syncState: 'failed', isUnsaved: false },
    ]);
  });

  it.each([
    [{ q: 'LAKE' }, 1],
    [{ q: 'airport' }, 0],
    [{ role: 'rider' }, 0],
    [{ userId: CAL.id }, 0],
  ])('applies the filter %j to a pending trip', (filter, expectedCount) => {
    expect(projectTripList([], [createWrite], filter, ACE.id)).toHaveLength(expectedCount);
  });
});

describe('projectActivity', () => {
  it('leaves out a pending settlement with someone else', () => {
    const write = buildWrite('settlement.create', { entity: buildSettlement(), counterparty });

    expect(projectActivity([], [write], CAL.id, ACE.id)).toEqual([]);
  });
});

describe('projectVehicles', () => {
  it.each([
    ['takes the price of a pending trip', null, 1.62],
    ['keeps the price of a later trip', '2027-02-01T00:00:00+00:00', 1.5],
  ])('%s', (_, lastUsedAt, lastPrice) => {
    const vehicle = buildVehicle({ lastUsedAt });
    const entity = buildStoredTrip({ vehicleId: vehicle.id, price: 1.62 });

    expect(projectVehicles([vehicle], [buildWrite('trip.create', { entity })])).toMatchObject([
      { lastPrice },
    ]);
  });

  it('hides a vehicle whose deletion is pending', () => {
    const entity = buildVehicle();

    expect(projectVehicles([entity], [buildWrite('vehicle.delete', { entity })])).toEqual([]);
  });
});

describe('projectRoutes', () => {
  it('remembers the settings of a pending trip on the route', () => {
    const route = buildSavedRoute();
    const entity = buildStoredTrip({ routeId: route.id });

    expect(
      projectRoutes([route], [buildWrite('trip.create', { entity })])[0].lastTrip,
    ).toMatchObject({
      isReturn: true,
      participants: [{ userId: ACE.id }, { userId: BEA.id }],
    });
  });
});
