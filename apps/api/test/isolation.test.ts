import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { useTestApp } from './support/app';
import { dumpDatabase, queryRows } from './support/database';
import {
  buildParticipants,
  buildRoute,
  buildSettlement,
  buildTrip,
  buildVehicle,
  createRoute,
  createSettlement,
  createTrip,
  createVehicle,
} from './support/fixtures';
import {
  buildExpense,
  buildGroup,
  buildGroupPayment,
  createExpense,
  createGroup,
  createGroupGuest,
  createGroupPayment,
  createGroupTrip,
  joinGroup,
  leaveGroup,
} from './support/groups';
import {
  addFriend,
  createClient,
  createFriends,
  createGuest,
  createIdempotencyHeader,
  createUser,
  expectRefusal,
} from './support/users';

const app = await useTestApp();

// Both outsiders are friends of the owner, but were on none of the owner's trips.
const [owner, nonMember, formerMember] = await createFriends(app, 3);
const rider = await createUser(app, 'Private rider');
await addFriend(owner, rider);
const guest = await createGuest(owner, 'Private guest');
const vehicle = await createVehicle(owner, { nickname: 'Private vehicle' });
const route = await createRoute(owner, { name: 'Private route' });
const trip = await createTrip(owner, [rider, guest], { originLabel: 'Private origin' });
const settlement = await createSettlement(rider, owner, 100);

const group = await createGroup(owner, [formerMember], { name: 'Private group' });
const expense = await createExpense(group, owner, [formerMember], 100, { title: 'Private title' });
const groupPayment = await createGroupPayment(group, formerMember, owner, 100);
await leaveGroup(formerMember, group);
await joinGroup(rider, group);
const groupGuest = await createGroupGuest(owner, group, 'Private member');
const groupTrip = await createGroupTrip(group, owner, [rider, groupGuest], {
  originLabel: 'Private stop',
});
const recordIds = [trip, settlement, expense, groupPayment, groupTrip].map(({ id }) => id);

// A key that version 1.0 stored has no request hash, so it makes any request a replay.
const usedKeyHeader = createIdempotencyHeader();
await queryRows(app, 'insert into idempotency_keys (user_id, key) select unnest($1::uuid[]), $2', [
  [nonMember.id, formerMember.id],
  usedKeyHeader['idempotency-key'],
]);

/** Each is `[operationId, method, url, body, expectedStatuses]`. A refusal is the default. */
function listRequests(outsider) {
  const groupUrl = `/groups/${group.id}`;
  const expenseUrl = `/expenses/${expense.id}`;
  const ownExpense = buildExpense(group, outsider, [owner], 100);
  return [
    ...[trip, groupTrip].flatMap(({ id }) => [
      ['getTrip', 'GET', `/trips/${id}`],
      ['listTripRevisions', 'GET', `/trips/${id}/revisions`],
      ['createTrip', 'POST', '/trips', buildTrip(outsider, [owner], { id })],
      ['updateTrip', 'PATCH', `/trips/${id}`, buildTrip(outsider, [owner], { id })],
      ['deleteTrip', 'DELETE', `/trips/${id}`],
      ['declineTrip', 'POST', `/trips/${id}/decline`],
      ['undeclineTrip', 'DELETE', `/trips/${id}/decline`],
    ]),
    ...[guest, groupGuest].flatMap(({ id }) => [
      ['renameGuest', 'PATCH', `/guests/${id}`, { displayName: 'Taken' }],
      ['deleteGuest', 'DELETE', `/guests/${id}`],
      ['createClaimCode', 'POST', `/guests/${id}/claim-code`],
      ['exportLedger', 'GET', `/export?userId=${id}`],
    ]),
    ...[settlement, groupPayment].map(({ id }) => [
      'voidSettlement',
      'POST',
      `/settlements/${id}/void`,
    ]),
    [
      'createSettlement',
      'POST',
      '/settlements',
      buildSettlement(rider, owner, 100, { id: settlement.id }),
    ],
    [
      'createSettlement',
      'POST',
      '/settlements',
      buildSettlement(outsider, owner, 100, { id: groupPayment.id }),
    ],
    ['listActivity', 'GET', `/ledger/${rider.id}/activity`],
    [
      'createVehicle',
      'POST',
      '/vehicles',
      buildVehicle({ id: vehicle.id, nickname: vehicle.nickname }),
    ],
    ['updateVehicle', 'PATCH', `/vehicles/${vehicle.id}`, buildVehicle({ id: vehicle.id })],
    ['deleteVehicle', 'DELETE', `/vehicles/${vehicle.id}`],
    ['createRoute', 'POST', '/routes', buildRoute({ id: route.id, name: route.name })],
    ['renameRoute', 'PATCH', `/routes/${route.id}`, { name: 'Taken' }],
    [
      'setUsualTrip',
      'PUT',
      `/routes/${route.id}/usual-trip`,
      { isReturn: true, currency: 'USD', participants: buildParticipants([outsider], [owner]) },
    ],
    ['deleteRoute', 'DELETE', `/routes/${route.id}`],
    ['createGuest', 'POST', '/guests', { id: rider.id, displayName: 'Taken' }],
    ['addContactAsFriend', 'POST', `/friends/${rider.id}`],
    ['removeFriend', 'DELETE', `/friends/${rider.id}`],
    ['previewBlockReversal', 'GET', `/blocks/${rider.id}/reversal`],
    ['unblockUser', 'DELETE', `/blocks/${rider.id}`, undefined, [204]],

    ['createGroup', 'POST', '/groups', buildGroup({ id: group.id, name: group.name })],
    ['getGroup', 'GET', groupUrl],
    ['updateGroup', 'PATCH', groupUrl, { name: 'Taken' }],
    ['listGroupEntries', 'GET', `${groupUrl}/entries`],
    ['replaceJoinCode', 'POST', `${groupUrl}/join-code`],
    ['addGroupMember', 'POST', `${groupUrl}/members`, { userId: owner.id }],
    ['removeGroupMember', 'DELETE', `${groupUrl}/members/${outsider.id}`],
    ['removeGroupMember', 'DELETE', `${groupUrl}/members/${groupGuest.id}`],
    ['archiveGroup', 'POST', `${groupUrl}/archive`],
    ['unarchiveGroup', 'DELETE', `${groupUrl}/archive`],
    ['exportLedger', 'GET', `/export?groupId=${group.id}`],
    ['createGuest', 'POST', '/guests', { id: randomUUID(), displayName: 'New', groupId: group.id }],
    ['createTrip', 'POST', '/trips', buildTrip(outsider, [owner], { groupId: group.id })],
    [
      'createSettlement',
      'POST',
      '/settlements',
      buildGroupPayment(group, outsider, owner, 100, { id: groupPayment.id }),
    ],
    ['createExpense', 'POST', '/expenses', ownExpense],
    ['createExpense', 'POST', '/expenses', expense],
    ['getExpense', 'GET', expenseUrl],
    ['listExpenseRevisions', 'GET', `${expenseUrl}/revisions`],
    ['updateExpense', 'PATCH', expenseUrl, expense],
    ['deleteExpense', 'DELETE', expenseUrl],
    ['declineExpense', 'POST', `${expenseUrl}/decline`],
    ['undeclineExpense', 'DELETE', `${expenseUrl}/decline`],
  ];
}

const operations = Object.entries(app.swagger().paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, operation]) => ({ path, method, ...operation })),
);

test('every operation with an id in its path has a case below', () => {
  const operationIds = operations
    .filter(({ path }) => path.includes('{'))
    .map(({ operationId }) => operationId);
  expect(listRequests(nonMember).map(([operationId]) => operationId)).toEqual(
    expect.arrayContaining(operationIds),
  );
});

/** Every read that needs no parameter, and filters that name the hidden records. */
const LIST_URLS = [
  ...operations
    .filter(
      ({ method, parameters = [] }) =>
        method === 'get' && !parameters.some(({ required }) => required),
    )
    .map(({ path }) => path),
  `/ledger?since=0&recordIds=${recordIds}&guestIds=${guest.id},${groupGuest.id}`,
  `/ledger/${owner.id}/activity`,
  `/trips?userId=${owner.id}`,
  '/trips?q=private',
  `/history?userId=${owner.id}`,
  `/history?groupId=${group.id}`,
  '/history?q=private',
  '/months?month=2025-06',
];

describe.each([
  ['a non-member', nonMember],
  ['a former member', formerMember],
])('for %s', (_name, outsider) => {
  test.each(listRequests(outsider))(
    "%s refuses another account's id (%#)",
    async (_operationId, method, url, body, expectedStatuses = [404, 409]) => {
      const before = await dumpDatabase(app);
      expect((await outsider.sendRequest(method, url, body)).status).toBeOneOf(expectedStatuses);
      expect(await dumpDatabase(app)).toBe(before);
    },
  );

  test.each(listRequests(outsider))(
    '%s returns no data as a replay (%#)',
    async (_operationId, method, url, body) => {
      const before = await dumpDatabase(app);
      const reply = await outsider.sendRequest(method, url, body, usedKeyHeader);
      expect(reply.body.code ?? reply.status).toBeOneOf([204, 'not_found', 'already_applied']);
      expect(await dumpDatabase(app)).toBe(before);
    },
  );

  test.each(LIST_URLS)("list %# contains no other account's data", async (url) => {
    const text = JSON.stringify(await outsider.getBody(url));
    for (const secret of ['Private', group.joinCode, groupPayment.id]) {
      expect(text, url).not.toContain(secret);
    }
  });
});

test('every operation that is not listed as public needs a token', async () => {
  const publicPaths = ['/health', '/auth/anonymous', '/auth/recover', '/auth/account-status'];
  for (const { path, method } of operations.filter(({ path }) => !publicPaths.includes(path))) {
    const url = path.replace(/\{\w+\}/g, randomUUID());
    expectRefusal(await createClient(app).sendRequest(method, url), 401, 'unauthorized');
  }
});
