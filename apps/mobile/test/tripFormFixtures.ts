import { listCandidates } from '@/lib/tripForm/context';
import { createEmptyValues } from '@/lib/tripForm/initialValues';
import { ACE, BEA, buildLedgerEntry, buildSavedRoute, buildVehicle, CAL } from './fixtures';

export const VEHICLE = buildVehicle();
export const FRIEND_ENTRIES = [buildLedgerEntry(BEA), buildLedgerEntry(CAL)];

const PARTICIPANTS = [
  { userId: ACE.id, isDriver: true, isOneWay: false },
  { userId: BEA.id, isDriver: false, isOneWay: false },
];

export function buildContext({ entries = FRIEND_ENTRIES, previousTrip = null, ...overrides } = {}) {
  return {
    userId: ACE.id,
    distanceUnit: 'km',
    defaultCurrency: 'USD',
    vehicles: [VEHICLE],
    routes: [],
    candidates: listCandidates({ userId: ACE.id, displayName: 'Ace' }, entries, previousTrip),
    previousTrip,
    ...overrides,
  };
}

/** A complete form: ACE drives BEA 100 km for 12.00 USD. */
export function buildValues(overrides = {}) {
  return {
    ...createEmptyValues(buildContext()),
    isManualDistance: true,
    distanceText: '100',
    vehicleId: VEHICLE.id,
    currency: 'USD',
    priceText: '1.50',
    priceUnit: 'per_L',
    participants: PARTICIPANTS,
    ...overrides,
  };
}

/** A 50 km route that ACE last drove there and back with BEA. */
export function buildUsedRoute(lastTripOverrides = {}) {
  return buildSavedRoute({
    lastUsedAt: '2027-01-05T09:41:00+00:00',
    lastTrip: {
      vehicleId: VEHICLE.id,
      isReturn: true,
      currency: 'USD',
      participants: PARTICIPANTS,
      payerIds: null,
      extraCosts: [],
      fuelCostOverrideCents: null,
      ...lastTripOverrides,
    },
  });
}
