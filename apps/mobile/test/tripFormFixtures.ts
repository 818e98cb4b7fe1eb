import { listContacts } from '@/lib/tripForm/candidates';
import { buildUserLabels } from '@/lib/tripForm/context';
import { createEmptyValues } from '@/lib/tripForm/initialValues';
import { parseTripForm } from '@/lib/tripForm/parseTripForm';
import { createParticipant } from '@/lib/tripForm/participantChanges';
import { createUserLabeler } from '@/lib/users/userLabels';
import {
  ACE,
  BEA,
  buildGroup,
  buildLedgerEntry,
  buildParticipant,
  buildSavedRoute,
  buildStoredTrip,
  buildVehicle,
  CAL,
} from './fixtures';

/** By default a Garage price of 1.50 USD per litre. */
export function buildPriceRecord({ typedAt = '2025-01-01T00:00:00.000Z', ...overrides } = {}) {
  const price = { price: 1.5, currency: 'USD', priceUnit: 'per_L', tripId: null };
  return { ...price, typedAt, effectiveAt: typedAt, ...overrides };
}

/** A vehicle with one price record. */
export function buildPricedVehicle(recordOverrides = {}, overrides = {}) {
  return buildVehicle({ prices: [buildPriceRecord(recordOverrides)], ...overrides });
}

export const VEHICLE = buildPricedVehicle();
export const FRIEND_ENTRIES = [buildLedgerEntry(BEA), buildLedgerEntry(CAL)];

const PARTICIPANTS = [
  { userId: ACE.id, isDriver: true, isOneWay: false, riddenKm: null, shareCount: 1 },
  { userId: BEA.id, isDriver: false, isOneWay: false, riddenKm: null, shareCount: 1 },
];

export function buildContext({
  entries = FRIEND_ENTRIES,
  groups = [],
  previousTrip = null,
  editedTrip = previousTrip,
  ...overrides
} = {}) {
  const users = [...entries, ...groups.flatMap(({ members }) => members)].map(({ user }) => user);
  const getUserLabel = createUserLabeler(entries.map(({ user }) => user));
  return {
    userId: ACE.id,
    distanceUnit: 'km',
    defaultCurrency: 'USD',
    vehicles: [VEHICLE],
    routes: [],
    groups,
    groupDefaults: null,
    contacts: listContacts({ userId: ACE.id, displayName: 'Ace' }, entries),
    knownUsers: [],
    userLabels: buildUserLabels(ACE.id, users, [previousTrip, editedTrip], getUserLabel),
    previousTrip,
    editedTrip,
    ...overrides,
  };
}

export const PRICE_TYPED_AT = '2026-01-01T00:00:00.000Z';

/** A complete form: ACE drives BEA 100 km for 12.00 USD. A given `priceText` counts as typed. */
export function buildValues({ priceText, ...overrides } = {}) {
  const priceKey = {
    vehicleId: VEHICLE.id,
    snapshotKey: null,
    currency: 'USD',
    priceUnit: 'per_L',
  };
  return {
    ...createEmptyValues(buildContext()),
    isManualDistance: true,
    distanceText: '100',
    vehicleId: VEHICLE.id,
    currency: 'USD',
    priceText: priceText ?? '1.50',
    enteredPrices:
      priceText === undefined ? [] : [{ ...priceKey, text: priceText, typedAt: PRICE_TYPED_AT }],
    participants: [createParticipant(ACE.id, true), createParticipant(BEA.id)],
    ...overrides,
  };
}

/** A 50 km route that ACE usually drives there and back with BEA. */
export function buildUsedRoute(usualTripOverrides = {}) {
  return buildSavedRoute({
    lastUsedAt: '2027-01-05T09:41:00+00:00',
    usualTrip: {
      groupId: null,
      vehicleId: VEHICLE.id,
      isReturn: true,
      currency: 'USD',
      participants: PARTICIPANTS,
      payerIds: null,
      extraCosts: [],
      ...usualTripOverrides,
    },
  });
}

/** ACE, BEA and CAL, in USD. */
export const CARPOOL = buildGroup({ name: 'Office pool', currency: 'USD', fuelSource: 'distance' });

/** CAL's last trip as a driver in `CARPOOL`: 100 km in it cost 20.00 USD. */
export const CAL_DRIVE = {
  userId: CAL.id,
  vehicleOwnerId: CAL.id,
  vehicleSnapshot: {
    nickname: 'Bus',
    fuelType: 'diesel',
    efficiency: 10,
    efficiencyUnit: 'L/100km',
  },
  price: 2,
  currency: 'USD',
  tripAt: '2027-01-05T09:41:00+00:00',
};

/** The trip of `CAL_DRIVE`, which CAL logged, with ACE as the only rider. */
export function buildGroupTrip(overrides = {}) {
  const { vehicleSnapshot, price, tripAt } = CAL_DRIVE;
  const participants = [buildParticipant(CAL, { isDriver: true }), buildParticipant(ACE)];
  const trip = { groupId: CARPOOL.id, creatorId: CAL.id, oneWayKm: 100, isReturn: false };
  return buildStoredTrip({ ...trip, vehicleSnapshot, price, tripAt, participants, ...overrides });
}

/** A context with `group` and its defaults, in which CAL has driven. */
export function buildGroupContext({ group = CARPOOL, recentTrips = [], ...overrides } = {}) {
  const groupDefaults = { groupId: group.id, drivers: [CAL_DRIVE], rates: [], recentTrips };
  return buildContext({ groups: [group], groupDefaults, ...overrides });
}

export function parseValues(values, context = buildContext()) {
  return parseTripForm(values, context, '2027-01-10T08:00:00+00:00');
}
