import { randomUUID } from 'node:crypto';
import {
  buildRoute,
  buildSettlement,
  buildTrip,
  buildVehicle,
  createRoute,
  createSettlement,
  createTrip,
  createVehicle,
  getLedgerEntry,
} from './fixtures';
import { buildExpense, buildGroup, createExpense, createGroup, createGroupGuest } from './groups';
import { addFriend, createFriends, createGuest, createUser, expectSuccess } from './users';

// A valid request for each operation, as `{path, query, header, body}`, with its optional fields set.

const PATH_FIELDS = {
  originLat: 47.1,
  originLng: 9.5,
  destLat: 47.2,
  destLng: 9.6,
  polyline: '_p~iF',
};
const STOP_FIELDS = { stops: [{ label: 'Schaan', lat: 47.2, lng: 9.5 }], legDistancesKm: [20, 30] };
const PAGE_QUERY = { cursor: `2026-01-01T00:00:00.000Z_${randomUUID()}`, limit: 5 };
const TRIP_QUERY = {
  ...PAGE_QUERY,
  role: 'driver',
  q: 'vaduz',
  from: '2025-01-01T00:00:00Z',
  to: '2026-01-01T00:00:00Z',
};

/** Two friends with a group, and one trip outside it for which `friend` owes `user` more than any test settles. */
export async function createScenario(app) {
  const [user, friend] = await createFriends(app, 2);
  const [vehicle, route] = [await createVehicle(user), await createRoute(user)];
  const trip = await createTrip(user, [friend], { fuelCostOverrideCents: 10_000_000 });
  const group = await createGroup(user, [friend]);
  return { app, user, friend, vehicle, route, trip, group };
}

function buildFullTrip({ user, friend, vehicle, route }) {
  return buildTrip(user, [friend], {
    ...PATH_FIELDS,
    ...STOP_FIELDS,
    note: 'Detour',
    vehicleId: vehicle.id,
    routeId: route.id,
    priceTypedAt: '2025-06-15T07:00:00Z',
    payerIds: [user.id],
    extraCosts: [{ kind: 'toll', amountCents: 250, payerId: friend.id }],
  });
}

async function getSettlementPrecondition({ user, friend }) {
  const { lastSettlements } = await getLedgerEntry(user, friend);
  return { lastSettlementId: lastSettlements[0]?.settlementId ?? null };
}

const buildPricedVehicle = (overrides?) =>
  buildVehicle({
    lastPrice: 1.5,
    lastPriceCurrency: 'USD',
    priceTypedAt: '2025-06-15T08:00:00Z',
    ...overrides,
  });
function buildUsualTrip(scenario) {
  const { vehicleId, isReturn, currency, participants, payerIds, extraCosts } =
    buildFullTrip(scenario);
  return { vehicleId, isReturn, currency, participants, payerIds, extraCosts };
}

function buildFullExpense({ user, friend, group, trip }) {
  return buildExpense(group, user, [user, friend], 4000, {
    currency: 'CHF',
    convertedTotalCents: 4254,
    splitMode: 'distance',
    tripIds: [trip.id],
  });
}

async function createFriend(app, user) {
  const friend = await createUser(app);
  await addFriend(user, friend);
  return friend;
}

async function createOwnExpense({ user, friend, group }) {
  return selectRow(await createExpense(group, user, [friend], 100));
}

async function createFriendExpense({ user, friend, group }) {
  return selectRow(await createExpense(group, friend, [user], 100));
}

const createFriendTrip = async ({ user, friend }) => selectRow(await createTrip(friend, [user]));

async function createClaimCode({ app }) {
  const owner = await createUser(app);
  const { id } = await createGuest(owner);
  return { body: expectSuccess(await owner.post(`/guests/${id}/claim-code`)) };
}

const selectGroup = ({ group }) => selectRow(group);
const selectFriend = ({ friend }) => ({ path: { userId: friend.id } });
const selectRow = ({ id }) => ({ path: { id } });
const authorizeAs = ({ token }) => ({ header: { authorization: `Bearer ${token}` } });

/** An operation that needs no parameter or body has no entry. */
const REQUEST_BUILDERS = {
  recoverAccount: async ({ user }) => ({
    body: expectSuccess(await user.post('/me/recovery-code')),
  }),
  getAccountStatus: ({ user }) => ({ query: { userId: user.id } }),
  confirmRecoveryCode: async ({ user }) => ({
    body: expectSuccess(await user.post('/me/recovery-code/pending')),
  }),
  updateProfile: () => ({
    body: { displayName: 'Zoë', distanceUnit: 'mi', currency: 'EUR', paymentDetails: 'IBAN' },
  }),
  deleteAccount: async ({ app }) => authorizeAs(await createUser(app)),
  addFriend: async ({ app }) => ({ body: { code: (await createUser(app)).inviteCode } }),
  async addContactAsFriend({ app }) {
    const [owner, member] = [await createUser(app), await createUser(app)];
    await createGroup(owner, [member]);
    return { ...authorizeAs(owner), path: { userId: member.id } };
  },
  removeFriend: async ({ app, user }) => selectFriend({ friend: await createFriend(app, user) }),
  blockUser: async ({ app, user }) => ({
    body: { userId: (await createFriend(app, user)).id, reverseEntries: true },
  }),
  previewBlockReversal: selectFriend,
  async unblockUser({ app, user }) {
    const { id: userId } = await createFriend(app, user);
    expectSuccess(await user.post('/blocks', { userId }));
    return { path: { userId } };
  },
  listNotifications: () => ({ query: { cursor: '100', limit: 5 } }),
  markNotificationsRead: () => ({ body: { readId: 1 } }),

  createGuest: () => ({ body: { id: randomUUID(), displayName: 'Gran' } }),
  renameGuest: async ({ user }) => ({
    ...selectRow(await createGuest(user)),
    body: { displayName: 'Nan' },
  }),
  deleteGuest: async ({ user }) => selectRow(await createGuest(user)),
  createClaimCode: async ({ user }) => selectRow(await createGuest(user)),
  claimGuest: createClaimCode,
  previewInvite: createClaimCode,

  async createGroup({ app }) {
    const [owner, friend] = await createFriends(app, 2);
    return { ...authorizeAs(owner), body: buildGroup({ memberIds: [friend.id] }) };
  },
  async joinGroup({ app }) {
    const owner = await createUser(app);
    const group = await createGroup(owner);
    const { id: guestId } = await createGroupGuest(owner, group);
    return { ...authorizeAs(await createUser(app)), body: { code: group.joinCode, guestId } };
  },
  getGroup: selectGroup,
  updateGroup: ({ group }) => ({
    ...selectRow(group),
    body: { name: 'Coast', currency: 'EUR', fuelSource: 'receipts' },
  }),
  listGroupEntries: ({ group }) => ({ ...selectRow(group), query: PAGE_QUERY }),
  replaceJoinCode: selectGroup,
  addGroupMember: async ({ app, user, group }) => ({
    ...selectRow(group),
    body: { userId: (await createFriend(app, user)).id },
  }),
  async removeGroupMember({ app, friend }) {
    const owner = await createUser(app);
    const { id } = await createGroup(owner, [friend]);
    return { ...authorizeAs(owner), path: { id, userId: friend.id } };
  },
  archiveGroup: selectGroup,
  unarchiveGroup: selectGroup,

  createExpense: (scenario) => ({ body: buildFullExpense(scenario) }),
  getExpense: createOwnExpense,
  async updateExpense(scenario) {
    const { path } = await createOwnExpense(scenario);
    return { path, body: { ...buildFullExpense(scenario), ...path } };
  },
  deleteExpense: createOwnExpense,
  declineExpense: createFriendExpense,
  undeclineExpense: createFriendExpense,
  listExpenseRevisions: async (scenario) => ({
    ...(await createOwnExpense(scenario)),
    query: { cursor: '100', limit: 5 },
  }),

  createVehicle: async ({ app }) => ({
    ...authorizeAs(await createUser(app)),
    body: buildPricedVehicle(),
  }),
  updateVehicle: ({ vehicle }) => ({
    ...selectRow(vehicle),
    body: buildPricedVehicle({ id: vehicle.id }),
  }),
  deleteVehicle: async ({ user }) => selectRow(await createVehicle(user)),

  createRoute: async (scenario) => ({
    ...authorizeAs(await createUser(scenario.app)),
    body: buildRoute({
      ...PATH_FIELDS,
      ...STOP_FIELDS,
      distanceKm: 50,
      usualTrip: buildUsualTrip(scenario),
    }),
  }),
  renameRoute: ({ route }) => ({ ...selectRow(route), body: { name: 'School run' } }),
  setUsualTrip: (scenario) => ({ ...selectRow(scenario.route), body: buildUsualTrip(scenario) }),
  deleteRoute: async ({ user }) => selectRow(await createRoute(user)),

  listTrips: ({ friend }) => ({ query: { ...TRIP_QUERY, userId: friend.id } }),
  listHistory: ({ friend, group }) => ({
    query: { ...TRIP_QUERY, userId: friend.id, groupId: group.id },
  }),
  createTrip: (scenario) => ({ body: buildFullTrip(scenario) }),
  getTrip: ({ trip }) => selectRow(trip),
  listTripRevisions: ({ trip }) => ({ ...selectRow(trip), query: { cursor: '100', limit: 5 } }),
  async updateTrip(scenario) {
    const trip = await createTrip(scenario.user, [scenario.friend]);
    return { ...selectRow(trip), body: { ...buildFullTrip(scenario), id: trip.id } };
  },
  deleteTrip: async ({ user, friend }) => selectRow(await createTrip(user, [friend])),
  declineTrip: createFriendTrip,
  undeclineTrip: createFriendTrip,

  createSettlement: async (scenario) => ({
    body: buildSettlement(
      scenario.friend,
      scenario.user,
      1,
      await getSettlementPrecondition(scenario),
    ),
  }),
  voidSettlement: async (scenario) =>
    selectRow(
      await createSettlement(
        scenario.friend,
        scenario.user,
        1,
        await getSettlementPrecondition(scenario),
      ),
    ),

  getLedger: () => ({ query: { writeIds: randomUUID() } }),
  listActivity: ({ friend }) => ({ path: { userId: friend.id }, query: PAGE_QUERY }),
  exportLedger: ({ friend }) => ({ query: { userId: friend.id } }),
  getLeaderboard: () => ({ query: { month: '2025-06' } }),
  listMonths: () => ({ query: { month: '2025-06' } }),
  markBadgesCelebrated: () => ({ body: { badgeKeys: ['driving_hero'] } }),

  searchLocations: () => ({ query: { q: 'Vaduz', lat: 47.1, lng: 9.5 } }),
  reverseGeocode: () => ({ query: { lat: 47.1, lng: 9.5 } }),
  findRoute: () => ({ query: { from: '47.1,9.5', to: '47.2,9.6', via: ['47.1,9.6'] } }),
};

export async function buildValidRequest(operationId: string, scenario) {
  const request = await REQUEST_BUILDERS[operationId]?.(scenario);
  const header = {
    ...authorizeAs(scenario.user).header,
    'content-type': 'application/json',
    'idempotency-key': randomUUID(),
    ...request?.header,
  };
  return { path: {}, query: {}, ...request, header };
}

/** Percent-encodes `value`. A lone surrogate becomes the three bytes that UTF-8 forbids. */
function encodeParameter(value) {
  return Array.from(String(value), (character) =>
    character.isWellFormed() ? encodeURIComponent(character) : '%ED%A0%80',
  ).join('');
}

/** A header as Node's parser delivers it: bytes read as Latin-1, and no control characters. */
function encodeHeader(value) {
  return Buffer.from(String(value).replace(/\p{Cc}/gu, '')).toString('latin1');
}

const listDefinedEntries = (record) =>
  Object.entries(record).filter(([, value]) => value !== undefined);

export function sendRequest(app, { method, urlTemplate }, { path, query, header, body }) {
  const pathname = urlTemplate.replace(/\{(\w+)\}/g, (_match, name) => encodeParameter(path[name]));
  const search = listDefinedEntries(query).flatMap(([name, value]) =>
    [value].flat().map((item) => `${name}=${encodeParameter(item)}`),
  );
  return app.inject({
    method,
    url: `${pathname}?${search.join('&')}`,
    headers: Object.fromEntries(
      listDefinedEntries(header).map(([name, value]) => [name, encodeHeader(value)]),
    ),
    payload: JSON.stringify(body),
  });
}
