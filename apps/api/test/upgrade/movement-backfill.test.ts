import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { allocateCents, calculateDebts, getNetCents, sumNumbers } from '@pitsplit/shared';
import fc from 'fast-check';
import { afterAll, describe, expect, test } from 'vitest';
import { buildTestApp } from '../support/app';
import { createTestDatabase, queryRows } from '../support/database';
import { listBalanceSums, listEvents } from '../support/movements';

const DUMP_SQL = readFileSync(new URL('v1.0/database.sql', import.meta.url), 'utf8');

async function useUpgradedApp(dumpSql: string) {
  const database = await createTestDatabase(dumpSql);
  const app = await buildTestApp(database.url);
  afterAll(async () => {
    await app.close();
    await database.drop();
  });
  return app;
}

describe('a version 1.0 database', async () => {
  const app = await useUpgradedApp(DUMP_SQL);

  test('has movements that sum to each stored balance', async () => {
    const sums = await listBalanceSums(app);
    expect(sums.length).toBeGreaterThan(5);
    expect(sums.filter(({ netCents, movedCents }) => netCents !== movedCents)).toEqual([]);
  });

  test("has each trip's events in the order of its revisions", async () => {
    const trips = await queryRows(
      app,
      `select id, status, (select count(*)::integer from trip_revisions
         where trip_id = t.id and after ->> 'status' = 'active') as "editCount" from trips t`,
    );
    for (const { id, status, editCount } of trips) {
      expect((await listEvents(app, id)).map(({ reason }) => reason)).toEqual([
        'trip_created',
        ...Array(editCount).fill('trip_edited'),
        ...(status === 'deleted' ? ['trip_deleted'] : []),
      ]);
    }
  });

  test('has the actor of each settlement and void', async () => {
    for (const row of await queryRows(app, 'select * from settlements')) {
      expect(await listEvents(app, row.id)).toMatchObject([
        { reason: 'settlement_recorded', actorId: row.created_by },
        ...(row.voided_by ? [{ reason: 'settlement_voided', actorId: row.voided_by }] : []),
      ]);
    }
  });
});

describe('version 1.0 trips with several debtors and payers', async () => {
  const userIds = Array.from({ length: 8 }, () => randomUUID()).sort();
  const pairs = userIds.flatMap((a, index) => userIds.slice(index + 1).map((b) => [a, b]));

  // Small payments make remainders tie, and the largest overflow 64 bits when multiplied.
  const paymentArbitrary = fc.oneof(
    fc.constant(0),
    fc.nat(20),
    fc.integer({ min: 0, max: 1e9 }).map((cents) => cents * 11),
  );
  const paymentLists = fc.sample(fc.array(paymentArbitrary, { minLength: 2, maxLength: 8 }), {
    seed: 10,
    numRuns: 150,
  });
  const trips = paymentLists.map((payments) => {
    const shares = allocateCents(
      sumNumbers(payments),
      payments.map(() => 1),
    );
    const participants = payments.map((paidCents, index) => ({
      userId: userIds[index],
      shareCents: shares[index],
      paidCents,
    }));
    return { id: randomUUID(), participants };
  });

  const buildTripSql = ({ id, participants }) => `
    insert into public.trips (id, creator_id, origin_label, dest_label, one_way_km, is_return,
      vehicle_snapshot, price, currency, trip_at, trip_instant, extra_costs, fuel_cost_cents,
      total_cost, updated_at)
    values ('${id}', '${userIds[0]}', '', '', 1, false, '{}', 1, 'USD', '', now(), '[]', 0, 0, now());
    insert into public.trip_participants
      (trip_id, user_id, is_driver, is_one_way, share_cents, paid_cents, search_text)
    select '${id}', "userId", false, false, "shareCents", "paidCents", ''
    from json_to_recordset('${JSON.stringify(participants)}')
      as p ("userId" uuid, "shareCents" bigint, "paidCents" bigint);`;

  const app = await useUpgradedApp(
    [
      DUMP_SQL,
      ...userIds.map((id) => `insert into public.users (id) values ('${id}');`),
      ...pairs.map(([a, b]) => `insert into public.balances values ('${a}', '${b}', 'USD', 0);`),
      ...trips.map(buildTripSql),
    ].join('\n'),
  );

  test('have the movements that calculateDebts gives', async () => {
    for (const { id, participants } of trips) {
      const debts = calculateDebts(participants);
      const movements = pairs
        .map(([a, b]) => [a, b, 'USD', getNetCents(debts, a, b)])
        .filter(([, , , netCents]) => netCents !== 0);
      expect(await listEvents(app, id)).toMatchObject([{ movements }]);
    }
  });
});
