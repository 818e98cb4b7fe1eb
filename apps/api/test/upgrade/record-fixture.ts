// Fills an empty database through a running API, and prints its replies. See README.md.
import { randomUUID } from 'node:crypto';

const [apiUrl] = process.argv.slice(2);
const writes = [];

async function sendRequest(user, { method = 'GET', url, body, idempotencyKey }) {
  const response = await fetch(`${apiUrl}${url}`, {
    method,
    headers: {
      ...(user && { authorization: `Bearer ${user.token}` }),
      ...(body && { 'content-type': 'application/json' }),
      ...(idempotencyKey && { 'idempotency-key': idempotencyKey }),
    },
    body: body && JSON.stringify(body),
  });
  const isJson = response.headers.get('content-type')?.startsWith('application/json');
  // `Response.text` would strip the export's byte order mark.
  const text = Buffer.from(await response.arrayBuffer()).toString();
  return { status: response.status, body: isJson ? JSON.parse(text) : text };
}

async function sendOrThrow(user, request) {
  const reply = await sendRequest(user, request);
  if (reply.status >= 300) throw new Error(`${request.url}: ${JSON.stringify(reply)}`);
  return reply.body;
}

/** Sends a write as the app's queue does, with an Idempotency-Key. */
async function sendWrite(user, method, url, body?) {
  const request = { method, url, body, idempotencyKey: randomUUID() };
  await sendOrThrow(user, request);
  writes.push({ user, request });
  return body;
}

const createRecord = (user, url, fields) =>
  sendWrite(user, 'POST', url, { id: randomUUID(), ...fields });

async function createUser(displayName, currency, friends) {
  const session = await sendOrThrow(null, { method: 'POST', url: '/auth/anonymous' });
  const profile = await sendOrThrow(session, {
    method: 'PATCH',
    url: '/me',
    body: { displayName, currency },
  });
  for (const { inviteCode: code } of friends) {
    await sendOrThrow(session, { method: 'POST', url: '/friends', body: { code } });
  }
  const recovery = await sendOrThrow(session, { method: 'POST', url: '/me/recovery-code' });
  return { id: profile.id, displayName, inviteCode: profile.inviteCode, ...session, ...recovery };
}

const listParticipants = (drivers, riders, oneWayRiders = []) => [
  ...drivers.map(({ id }) => ({ userId: id, isDriver: true })),
  ...riders.map(({ id }) => ({ userId: id, isDriver: false })),
  ...oneWayRiders.map(({ id }) => ({ userId: id, isDriver: false, isOneWay: true })),
];

const PETROL = {
  nickname: 'Comet',
  fuelType: 'gasoline',
  efficiency: 8,
  efficiencyUnit: 'L/100km',
};
const ELECTRIC = {
  nickname: 'Spark',
  fuelType: 'electric',
  efficiency: 16.5,
  efficiencyUnit: 'kWh/100km',
};
const PATH = {
  originLabel: 'Café Zürich, Old Town',
  destLabel: 'Malbun',
  originLat: 47.3717,
  originLng: 8.5423,
  destLat: 47.1027,
  destLng: 9.6083,
  polyline: '_p~iF~ps|U_ulLnnqC',
};

const createTrip = (creator, tripAt, participants, fields = {}) =>
  createRecord(creator, '/trips', {
    originLabel: 'Vaduz',
    destLabel: 'Schaan',
    oneWayKm: 50,
    isReturn: true,
    vehicleSnapshot: PETROL,
    price: 1.5,
    currency: 'USD',
    tripAt,
    participants,
    updatedAt: '2025-08-01T00:00:00.000Z',
    ...fields,
  });

const editTrip = (creator, trip, changes) =>
  sendWrite(creator, 'PATCH', `/trips/${trip.id}`, {
    ...trip,
    ...changes,
    updatedAt: new Date(Date.parse(trip.updatedAt) + 1000).toISOString(),
  });

const createSettlement = (creator, debtor, creditor, amountCents, fields = {}) =>
  createRecord(creator, '/settlements', {
    fromUser: debtor.id,
    toUser: creditor.id,
    amountCents,
    currency: 'USD',
    ...fields,
  });

// Ben and Cleo are not friends. Dev deletes his account, and Eve unfriends Ada.
const ada = await createUser('Ada', 'USD', []);
const ben = await createUser('Ben', 'EUR', [ada]);
const cleo = await createUser('Cleo', 'USD', [ada]);
const dev = await createUser('Dev', 'USD', [ada, ben]);
const eve = await createUser('Eve', 'USD', [ada]);

const gran = await createRecord(ada, '/guests', { displayName: 'Granny' });
await sendWrite(ada, 'PATCH', `/guests/${gran.id}`, { displayName: 'Gran' });
const removedGuest = await createRecord(ada, '/guests', { displayName: 'Hiker' });
const devGuest = await createRecord(dev, '/guests', { displayName: 'Niece' });

const comet = await createRecord(ada, '/vehicles', {
  ...PETROL,
  lastPrice: 1.45,
  lastPriceCurrency: 'USD',
});
const spark = await createRecord(ben, '/vehicles', ELECTRIC);
const unusedVehicle = await createRecord(cleo, '/vehicles', PETROL);
await sendWrite(cleo, 'PATCH', `/vehicles/${unusedVehicle.id}`, {
  ...unusedVehicle,
  lastPrice: 1.899,
  lastPriceCurrency: 'CHF',
});
const deletedVehicle = await createRecord(ada, '/vehicles', { ...PETROL, nickname: 'Rusty' });
await sendWrite(ada, 'DELETE', `/vehicles/${deletedVehicle.id}`);

const route = await createRecord(ada, '/routes', { name: 'Ski', ...PATH, distanceKm: 112.4 });
await sendWrite(ada, 'PATCH', `/routes/${route.id}`, { name: 'Ski day' });
const manualPath = { originLabel: 'Home', destLabel: 'Work', distanceKm: 13.266 };
await createRecord(ben, '/routes', { name: 'Commute', ...manualPath });
const deletedRoute = await createRecord(ada, '/routes', { name: 'Old job', ...manualPath });
await sendWrite(ada, 'DELETE', `/routes/${deletedRoute.id}`);

await createTrip(ada, '2025-05-02T08:00:00+02:00', listParticipants([ada], [ben]));
await createTrip(
  ada,
  '2025-05-31T23:30:00-07:00',
  listParticipants([ada, ben], [cleo, dev], [gran]),
  {
    ...PATH,
    oneWayKm: 112.4,
    price: 1.659,
    vehicleId: comet.id,
    routeId: route.id,
    payerIds: [ben.id],
    extraCosts: [{ kind: 'parking', amountCents: 801, payerId: cleo.id }],
  },
);
await createTrip(ben, '2025-06-03T03:15:00+02:00', listParticipants([ben], [ada]), {
  vehicleSnapshot: ELECTRIC,
  vehicleId: spark.id,
  oneWayKm: 212,
  isReturn: false,
  price: 0.32,
  currency: 'EUR',
});
await createTrip(cleo, '2025-06-04T12:00:00+09:00', listParticipants([ada], [cleo]), {
  price: 175,
  currency: 'JPY',
  fuelCostOverrideCents: 4001,
});

// Edited twice: a new price, then another currency, date and driver.
let edited = await createTrip(ada, '2025-06-05T09:00:00Z', listParticipants([ada], [ben, cleo]));
edited = await editTrip(ada, edited, { price: 1.7 });
await editTrip(ada, edited, {
  currency: 'EUR',
  tripAt: '2025-07-05T09:00:00Z',
  participants: listParticipants([cleo], [ada, ben]),
});

// Cleo replaces Ben, and a later edit is hidden from him.
let swapped = await createTrip(ada, '2025-06-06T09:00:00Z', listParticipants([ada], [ben]), PATH);
swapped = await editTrip(ada, swapped, { participants: listParticipants([ada], [cleo]) });
await editTrip(ada, swapped, { destLabel: 'Steg', tripAt: '2025-06-16T09:00:00Z' });

const deleted = await createTrip(ben, '2025-06-07T09:00:00Z', listParticipants([ben], [ada]));
await sendWrite(ben, 'DELETE', `/trips/${deleted.id}`);

await createTrip(ada, '2025-06-08T09:00:00Z', listParticipants([ada], [removedGuest]));
await createSettlement(ada, removedGuest, ada, 600);
await sendWrite(ada, 'DELETE', `/guests/${removedGuest.id}`);

await createTrip(ada, '2025-06-09T09:00:00Z', listParticipants([ada], [eve]));
await createSettlement(eve, eve, ada, 600);
await sendOrThrow(eve, { method: 'DELETE', url: `/friends/${ada.id}` });

const voided = await createSettlement(ada, ada, ben, 500, { currency: 'EUR' });
await sendWrite(ben, 'POST', `/settlements/${voided.id}/void`);
const partial = await createSettlement(ada, ada, ben, 300, { currency: 'EUR' });
await createSettlement(ben, ada, ben, 200, { currency: 'EUR', lastSettlementId: partial.id });

const erased = await createTrip(
  dev,
  '2025-06-10T09:00:00Z',
  listParticipants([dev], [ada, ben, devGuest]),
  PATH,
);
await editTrip(dev, erased, { participants: listParticipants([dev], [ada, devGuest]) });
await createTrip(dev, '2025-06-11T09:00:00Z', listParticipants([dev], [devGuest]));
await createSettlement(dev, ada, dev, 100);
await sendOrThrow(dev, { method: 'DELETE', url: '/me' });

const accounts = [ada, ben, cleo, eve];
const everyone = [...accounts, dev, gran, removedGuest, devGuest];

async function listReadUrls(user) {
  const { trips } = await sendOrThrow(user, { url: '/trips' });
  const writeIds = writes
    .filter((write) => write.user === user)
    .map(({ request }) => request.idempotencyKey);
  const otherIds = everyone.filter((other) => other !== user).map(({ id }) => id);
  return [
    ...['/me', '/vehicles', '/routes', '/badges', '/export', '/trip-changes', '/leaderboard'],
    ...['05', '06', '07'].map((month) => `/leaderboard?month=2025-${month}`),
    `/ledger?writeIds=${writeIds.join(',')}`,
    ...['/trips', '/trips?role=driver', '/trips?role=rider', '/trips?q=zurich'],
    ...otherIds.flatMap((id) => [`/trips?userId=${id}`, `/ledger/${id}/activity`]),
    ...trips.map(({ id }) => `/trips/${id}/revisions`),
  ];
}

async function printExchange(kind, user, request) {
  const reply = await sendRequest(user, request);
  console.log(JSON.stringify({ kind, sender: user.displayName, request, reply }));
}

for (const user of [...accounts, dev]) console.log(JSON.stringify({ kind: 'user', ...user }));
for (const user of accounts) {
  // Until it is celebrated, Driving Hero is dated at the time of the read.
  const body = { badgeKeys: ['driving_hero'] };
  await sendOrThrow(user, { method: 'POST', url: '/badges/celebrations', body });
}
for (const user of accounts) {
  for (const url of await listReadUrls(user)) await printExchange('read', user, { url });
}
for (const { user, request } of writes.filter((write) => write.user !== dev)) {
  await printExchange('repeat', user, request);
  const { idempotencyKey, ...keylessRequest } = request;
  const isCreate = request.method === 'POST' && request.body;
  if (isCreate) await printExchange('repeat', user, keylessRequest);
}
