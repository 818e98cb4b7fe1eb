import { randomUUID } from 'node:crypto';
import { BADGE_KEYS } from '@pitsplit/shared';
import { buildMember } from '@/lib/sync/projection/GroupDraft';
import { buildExpense } from '@/lib/sync/resources/expenses';
import { buildTrip } from '@/lib/trips/buildTrip';

// In userId order. ACE is the signed-in user.
export const ACE = { id: '00000000-0000-4000-8000-00000000000a', displayName: 'Ace' };
export const BEA = { id: '00000000-0000-4000-8000-00000000000b', displayName: 'Bea' };
export const CAL = { id: '00000000-0000-4000-8000-00000000000c', displayName: 'Cal' };

export const GROUP_ID = '00000000-0000-4000-8000-000000000900';

const EMPTY_PATH = {
  originLabel: '',
  originLat: null,
  originLng: null,
  destLabel: '',
  destLat: null,
  destLng: null,
  polyline: null,
  stops: [],
  legDistancesKm: null,
};

export function buildProfile(overrides = {}) {
  return {
    ...ACE,
    inviteCode: 'K7QM2X',
    distanceUnit: 'km',
    currency: 'USD',
    hasRecoveryCode: false,
    paymentDetails: null,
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
    isBlocked: false,
    paymentDetails: null,
    guestBalances: [],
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
    groups: [],
    claims: [],
    records: { trips: [], expenses: [], settlements: [] },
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
    riddenKm: null,
    shareCount: 1,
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
  declinedUserIds = [],
  ...overrides
} = {}) {
  const identity = { id, creatorId, updatedAt, changedAt };
  return {
    ...buildTrip(buildTripDraft(overrides), identity),
    status,
    changeSequence,
    declinedUserIds,
  };
}

export function buildKnownUser({ id, displayName, kind = 'account' }) {
  return { id, displayName, kind };
}

export function buildSettlement({ createdAt = new Date().toISOString(), ...overrides } = {}) {
  return {
    id: randomUUID(),
    groupId: null,
    users: [ACE, BEA].map(buildKnownUser),
    fromUser: BEA.id,
    toUser: ACE.id,
    amountCents: 600,
    overpaidCents: 0,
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

/** A positive `netCents` is owed to the member. By default it is all paid, or all share. */
export function buildGroupMember(user, { netCents = 0, ...overrides } = {}) {
  const figures = {
    paidCents: Math.max(netCents, 0),
    shareCents: Math.max(-netCents, 0),
    netCents,
  };
  return { ...buildMember(buildKnownUser(user)), ...figures, ...overrides };
}

/** By default a road trip in USD that ACE owns, with BEA and CAL and no entries. */
export function buildGroup({
  members = [ACE, BEA, CAL].map((user) => buildGroupMember(user)),
  ...overrides
} = {}) {
  return {
    id: GROUP_ID,
    name: 'Alps',
    currency: 'USD',
    fuelSource: 'receipts',
    joinCode: 'K7QM2XAB',
    ownerId: ACE.id,
    isArchived: false,
    createdAt: '2027-01-01T00:00:00.000Z',
    changeSequence: 0,
    totalCents: members.reduce((sum, member) => sum + member.shareCents, 0),
    tripCount: 0,
    totalKm: 0,
    firstEntryAt: null,
    lastEntryAt: null,
    netCents: members.find(({ user }) => user.id === ACE.id)?.netCents ?? 0,
    members,
    ...overrides,
  };
}

/** By default a toll of 9.00 USD that ACE paid, split equally with BEA and CAL. */
export function buildExpenseDraft(overrides = {}) {
  return {
    groupId: GROUP_ID,
    kind: 'toll',
    title: '',
    amountCents: 900,
    currency: 'USD',
    payerId: ACE.id,
    shares: [ACE, BEA, CAL].map(({ id }) => ({ userId: id, weight: 1 })),
    spentAt: '2027-01-05T12:00:00+00:00',
    users: [ACE, BEA, CAL].map(buildKnownUser),
    ...overrides,
  };
}

/** An expense as the server returns it. `overrides` also go into the split. */
export function buildStoredExpense({
  id = randomUUID(),
  creatorId = ACE.id,
  updatedAt = '2027-01-05T12:00:00.000Z',
  changedAt = null,
  status = 'active',
  changeSequence = 0,
  declinedUserIds = [],
  ...overrides
} = {}) {
  const identity = { id, creatorId, updatedAt, changedAt };
  const expense = buildExpense(buildExpenseDraft(overrides), identity);
  return { ...expense, status, changeSequence, declinedUserIds };
}

/** The replies for the screens of `group`. `items` are `{type, trip | expense | settlement}`. */
export function buildGroupReplies(
  group,
  { items = [], drivers = [], rates = [], entries = [] } = {},
) {
  return {
    'GET /ledger': buildLedger(entries, { groups: [group] }),
    [`GET /groups/${group.id}`]: { ...group, drivers, rates },
    [`GET /groups/${group.id}/entries`]: { items, nextCursor: null },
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
