import { readFileSync } from 'node:fs';
import { ERASED_COORDINATES } from '@pitsplit/shared/server';
import { parse } from 'csv-parse/sync';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import { buildTestApp } from '../support/app';
import { createTestDatabase, dumpDatabase } from '../support/database';
import { buildParticipants, createSettlement, editTrip, getBalances } from '../support/fixtures';
import { createClient, expectRefusal, expectSuccess } from '../support/users';

const readFixture = (name: string) =>
  readFileSync(new URL(`v1.0/${name}`, import.meta.url), 'utf8');

/** Version 1.0 showed the coordinates of a trip to a user who was removed from it. */
const eraseRemovedCoordinates = (_key, value) =>
  value?.status === 'removed' ? { ...value, ...ERASED_COORDINATES } : value;

const records = readFixture('exchanges.jsonl')
  .trim()
  .split('\n')
  .map((line) => JSON.parse(line, eraseRemovedCoordinates));
const listRecords = (kind: string) => records.filter((record) => record.kind === kind);

/** The current app on a migrated copy of the fixture, with a client for each account by name. */
async function startUpgradedApp(registerCleanup = onTestFinished) {
  const database = await createTestDatabase(readFixture('database.sql'));
  const app = await buildTestApp(database.url);
  registerCleanup(async () => {
    await app.close();
    await database.drop();
  });
  const users = Object.fromEntries(
    listRecords('user').map((user) => [
      user.displayName,
      { ...user, ...createClient(app, user.token) },
    ]),
  );
  return { app, users };
}

function resendRequest(users, { sender, request }) {
  const { method = 'GET', url, body, idempotencyKey } = request;
  const headers = idempotencyKey ? { 'idempotency-key': idempotencyKey } : {};
  return users[sender].sendRequest(method, url, body, headers);
}

/** A reply may have gained fields. An error's message may have changed. */
function expectReleasedReply(actual, { sender, request, reply }) {
  const expected = reply.status < 400 ? reply : { ...reply, body: { code: reply.body.code } };
  // The order of `appliedWriteIds` is unspecified.
  for (const { body } of [actual, expected]) body.appliedWriteIds?.sort();
  expect(actual, `${sender}: ${request.url}`).toMatchObject(expected);
}

/** The last body that was sent for the trip that was first dated `date`. */
function findTripInput(date: string) {
  const bodies = listRecords('repeat')
    .map(({ request }) => request.body)
    .filter((body) => body?.tripAt);
  const { id } = bodies.find(({ tripAt }) => tripAt.startsWith(date));
  return bodies.findLast((body) => body.id === id);
}

const formatEndpoint = ({ method = 'GET', url }) =>
  `${method} ${url.replace(/[\da-f-]{36}/g, ':id').replace(/=.*/, '=')}`;

/** `[endpoint, exchanges]` rows for `test.each`. */
function groupByEndpoint(exchanges) {
  const endpoints = new Set(exchanges.map(({ request }) => formatEndpoint(request)));
  return [...endpoints].map((endpoint) => [
    endpoint,
    exchanges.filter(({ request }) => formatEndpoint(request) === endpoint),
  ]);
}

const isExport = ({ request }) => request.url.startsWith('/export');

/** The columns of a CSV export that have kept their meaning since version 1.0, less namesakes' numbers. */
function listAmountsOwed(csv: string) {
  return parse(csv, { bom: true, columns: true })
    .map((row) => [row.Type, row.With, row.From, Number(row['Owed to you']), row.Currency].join())
    .map((text) => text.replace(/ #\d+/, ''))
    .sort();
}

const unchanged = await startUpgradedApp(afterAll);

describe('reads of a version 1.0 database', () => {
  test.each(groupByEndpoint(listRecords('read').filter((record) => !isExport(record))))(
    '%s is unchanged',
    async (_name, exchanges) => {
      for (const exchange of exchanges) {
        expectReleasedReply(await resendRequest(unchanged.users, exchange), exchange);
      }
    },
  );

  test('GET /export lists the same amounts owed', async () => {
    for (const exchange of listRecords('read').filter(isExport)) {
      const { body } = await resendRequest(unchanged.users, exchange);
      expect(listAmountsOwed(body)).toEqual(listAmountsOwed(exchange.reply.body));
    }
  });

  test("a deleted account's token is refused", async () => {
    expectRefusal(await unchanged.users.Dev.get('/me'), 401, 'unauthorized');
  });
});

describe('late repeats of version 1.0 writes', () => {
  test.each(groupByEndpoint(listRecords('repeat')))(
    '%s gets the same reply',
    async (_name, exchanges) => {
      for (const exchange of exchanges) {
        expectReleasedReply(await resendRequest(unchanged.users, exchange), exchange);
      }
    },
  );

  test('change no row', async () => {
    const { app, users } = await startUpgradedApp();
    const expectedDump = await dumpDatabase(app);
    for (const exchange of listRecords('repeat')) await resendRequest(users, exchange);
    expect(await dumpDatabase(app)).toBe(expectedDump);
  });
});

describe('writes to version 1.0 records', () => {
  test('a recovery code restores its account', async () => {
    const { app, users } = await startUpgradedApp();
    const { recoveryCode, id } = users.Ben;
    const { token } = expectSuccess(
      await createClient(app).post('/auth/recover', { recoveryCode }),
    );
    expect(await createClient(app, token).getBody('/me')).toMatchObject({ id });
  });

  test("an edit moves the balance by the share's change", async () => {
    const { Ada, Ben } = (await startUpgradedApp()).users;
    expectSuccess(await editTrip(Ada, findTripInput('2025-05-02'), { price: 3 }));
    expect(await getBalances(Ada, Ben)).toEqual({ EUR: -60, USD: -241 + 600 });
  });

  test('an edit can restore a removed participant', async () => {
    const { Ada, Ben, Cleo } = (await startUpgradedApp()).users;
    const participants = buildParticipants([Ada], [Ben, Cleo]);
    expectSuccess(await editTrip(Ada, findTripInput('2025-06-06'), { participants }));
    expect([await getBalances(Ada, Ben), await getBalances(Ada, Cleo)]).toEqual([
      { EUR: -60, USD: -241 + 400 },
      { EUR: -453, JPY: 2001, USD: 600 - 200 },
    ]);
  });

  test('a payment can follow a stored one', async () => {
    const { Ada, Ben } = (await startUpgradedApp()).users;
    const { entries } = await Ada.getBody('/ledger');
    const [{ settlementId }] = entries.find(({ user }) => user.id === Ben.id).lastSettlements;
    await createSettlement(Ada, Ben, 60, { currency: 'EUR', lastSettlementId: settlementId });
    expect(await getBalances(Ada, Ben)).toEqual({ USD: -241 });
  });

  test("deleting every trip leaves only the payments and the deleted account's trip", async () => {
    const { Ada, Ben, Cleo, Dev, Eve } = (await startUpgradedApp()).users;
    for (const user of [Ada, Ben, Cleo]) {
      const { trips } = await user.getBody('/trips');
      for (const { id } of trips.filter(({ creatorId }) => creatorId === user.id)) {
        expectSuccess(await user.delete(`/trips/${id}`));
      }
    }
    expect({
      adaWithBen: await getBalances(Ada, Ben),
      adaWithCleo: await getBalances(Ada, Cleo),
      adaWithDev: await getBalances(Ada, Dev),
      adaWithEve: await getBalances(Ada, Eve),
      benWithCleo: await getBalances(Ben, Cleo),
      benWithDev: await getBalances(Ben, Dev),
    }).toEqual({
      adaWithBen: { EUR: 300 + 200 },
      adaWithCleo: {},
      adaWithDev: { USD: 100 - 400 },
      adaWithEve: { USD: -600 },
      benWithCleo: {},
      benWithDev: {},
    });
  });

  test('deleting every account erases every trip', async () => {
    const { app, users } = await startUpgradedApp();
    const { Ada, Ben, Cleo, Eve } = users;
    for (const user of [Ada, Ben, Cleo, Eve]) expectSuccess(await user.delete('/me'));
    const nonUserRows = (await dumpDatabase(app))
      .split('\n')
      .filter((row) => !/^users\(/.test(row));
    expect(nonUserRows).toEqual([]);
  });
});
