import { randomUUID } from 'node:crypto';
import { BADGE_KEYS } from '@pitsplit/shared';
import { buildTrip } from '@/lib/trips/buildTrip';

// In userId order. ACE is the signed-in user.
export const ACE = { id: '00000000-0000-4000-8000-00000000000a', displayName: 'Ace' };
export const BEA = { id: '00000000-0000-4000-8000-00000000000b', displayName: 'Bea' };
export const CAL = { id: '00000000-0000-4000-8000-00000000000c', displayName: 'Cal' };

const EMPTY_PATH = {
  originLabel: '',
  originLat: null,
  originLng: null,
  destLabel: '',
  destLat: null,
  destLng: null,
  polyline: null,
};

export function buildProfile(overrides = {}) {
  return {
    ...ACE,
    inviteCode: 'K7QM2X',
    distanceUnit: 'km',
    currency: 'USD',
    hasRecoveryCode: false,
    createdAt: '2027-01-01T00:00:00.000Z',
    ...overrides,
  };
}

/** A friend. A positive `netCents` is what they owe ACE, in USD. */
export function buildLedgerEntry(user, { netCents = 0, ...overrides } = {}) {
  return {
    user,
    kind: 'account',
    isFriend: true,
    isOwnGuest: false,
    tripCount: 0,
    balances: netCents === 0 ? [] : [{ currency: 'USD', netCents }],
    lastSettlements: [],
    ...overrides,
  };
}

export function buildLedger(entries = [], overrides = {}) {
  return {
    entries,
    totals: { tripCount: 0, totalKm: 0 },
    appliedWriteIds: [],
    records: { trips: [], settlements: [] },
    recentSettlements: [],
    changeSequence: 0,
    changes: null,
    ...overrides,
  };
}

export function buildVehicle(overrides = {}) {
  return {
    id: randomUUID(),
    nickname: 'Red Baron',
    fuelType: 'gasoline',
    efficiency: 8,
    efficiencyUnit: 'L/100km',
    priceUnit: 'per_L',
    lastPrice: 1.5,
    lastPriceCurrency: 'USD',
    prices: [],
    lastUsedAt: null,
    ...overrides,
  };
}

export function buildSavedRoute(overrides = {}) {
  return {
    ...EMPTY_PATH,
    id: randomUUID(),
    name: 'Office run',
    distanceKm: 50,
    lastUsedAt: null,
    lastTrip: null,
    usualTrip: null,
    ...overrides,
  };
}

export function buildParticipant({ id, displayName }, overrides = {}) {
  return {
    userId: id,
    displayName,
    kind: 'account',
    isDriver: false,
    isOneWay: false,
    ...overrides,
  };
}

/** By default ACE drives BEA 100 km for 12.00 USD. */
export function buildTripDraft(overrides = {}) {
  return {
    ...EMPTY_PATH,
    originLabel: 'Home',
    destLabel: 'Lake',
    oneWayKm: 50,
    isReturn: true,
    vehicleId: null,
    vehicleSnapshot: buildVehicle(),
    routeId: null,
    price: 1.5,
    currency: 'USD',
    tripAt: '2027-01-05T09:41:00+00:00',
    participants: [buildParticipant(ACE, { isDriver: true }), buildParticipant(BEA)],
    payerIds: null,
    extraCosts: [],
    fuelCostOverrideCents: null,
    ...overrides,
  };
}

/** A trip as the server returns it. `overrides` also go into the split. */
export function buildStoredTrip({
  id = randomUUID(),
  creatorId = ACE.id,
  updatedAt = '2027-01-05T09:41:00.000Z',
  changedAt = null,
  status = 'active',
  changeSequence = 0,
  ...overrides
} = {}) {
  const identity = { id, creatorId, updatedAt, changedAt };
  return { ...buildTrip(buildTripDraft(overrides), identity), status, changeSequence };
}

export function buildSettlement({ createdAt = new Date().toISOString(), ...overrides } = {}) {
  return {
    id: randomUUID(),
    fromUser: BEA.id,
    toUser: ACE.id,
    amountCents: 600,
    currency: 'USD',
    createdBy: BEA.id,
    createdAt,
    paidAt: createdAt,
    changeSequence: 0,
    voidedAt: null,
    voidedBy: null,
    ...overrides,
  };
}

/** All ten badges, locked except for `overridesByKey`. */
export function buildBadges(overridesByKey = {}) {
  return BADGE_KEYS.map((badgeKey) => ({
    badgeKey,
    earnedAt: null,
    progress: 0,
    isCelebrated: false,
    ...overridesByKey[badgeKey],
  }));
}

export function buildLeaderboardEntry(user, overrides = {}) {
  const totals = { totalKm: 0, driverKm: 0, tripCount: 0, driverTripCount: 0, spendCents: 0 };
  return { user, ...totals, ...overrides };
}
