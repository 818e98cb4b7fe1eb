import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { afterAll, expect, test } from 'vitest';
import { buildTestApp } from '../support/app';
import { createTestDatabase, queryRows } from '../support/database';

const DUMP_SQL = readFileSync(new URL('v1.0/database.sql', import.meta.url), 'utf8');

const [ownerId, guestId, otherGuestId, deletedId] = Array.from({ length: 4 }, () =>
  randomUUID(),
).sort();

/** The deleted account drove, and each of the four has a share of 3.00. */
function buildTripSql(status: string) {
  const id = randomUUID();
  return `
    insert into public.trips (id, creator_id, origin_label, dest_label, one_way_km, is_return,
      vehicle_snapshot, price, currency, trip_at, trip_instant, extra_costs, fuel_cost_cents,
      total_cost, status, updated_at, changed_at)
    values ('${id}', '${ownerId}', '', '', 1, false, '{}', 1, 'USD', '', now(), '[]', 1200, 1200,
      '${status}', now(), now());
    insert into public.trip_participants
      (trip_id, user_id, is_driver, is_one_way, share_cents, paid_cents, search_text)
    select '${id}', id, kind = 'deleted', false, 300, 1200 * (kind = 'deleted')::integer, ''
    from public.users where id in ('${ownerId}', '${guestId}', '${otherGuestId}', '${deletedId}');`;
}

const database = await createTestDatabase(`${DUMP_SQL}
  insert into public.users (id, kind, guest_owner_id) values ('${ownerId}', 'account', null),
    ('${guestId}', 'guest', '${ownerId}'), ('${otherGuestId}', 'guest', '${ownerId}'),
    ('${deletedId}', 'deleted', null);
  ${['active', 'active', 'deleted'].map(buildTripSql).join('')}`);
const app = await buildTestApp(database.url);
afterAll(async () => {
  await app.close();
  await database.drop();
});

test("a guest's active trips with another guest and with a deleted account are counted", async () => {
  const query = 'select user_b, trip_count from pair_trip_counts where user_a = $1 order by user_b';
  expect(await queryRows(app, query, [guestId])).toEqual([
    { user_b: otherGuestId, trip_count: 2 },
    { user_b: deletedId, trip_count: 2 },
  ]);
});

test("a guest's debt that was erased with a deleted account does not return", async () => {
  expect(await queryRows(app, 'select from user_balances where user_id = $1', [guestId])).toEqual(
    [],
  );
});
