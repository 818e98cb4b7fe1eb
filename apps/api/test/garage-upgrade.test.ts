import { readFileSync } from 'node:fs';
import { expect, onTestFinished, test } from 'vitest';
import { buildTestApp } from './support/app';
import { createTestDatabase } from './support/database';
import { createClient, expectSuccess } from './support/users';

const readFixture = (name: string) =>
  readFileSync(new URL(`upgrade/v1.0/${name}`, import.meta.url), 'utf8');

const { token } = readFixture('exchanges.jsonl')
  .trim()
  .split('\n')
  .map((line) => JSON.parse(line))
  .find(({ kind, displayName }) => kind === 'user' && displayName === 'Ada');

/** Migrates the version 1.0 fixture after `changeSql`. Ada has one vehicle, with one trip at 1.659. */
async function upgradeAfter(changeSql = '') {
  const database = await createTestDatabase(`${readFixture('database.sql')}\n${changeSql}`);
  const app = await buildTestApp(database.url);
  onTestFinished(async () => {
    await app.close();
    await database.drop();
  });
  const ada = createClient(app, token);
  const getVehicle = async () => (await ada.getBody('/vehicles')).vehicles[0];
  async function deletePricedTrip() {
    const { tripId } = (await getVehicle()).prices.find((record) => record.tripId);
    expectSuccess(await ada.delete(`/trips/${tripId}`));
  }
  return { ada, getVehicle, deletePricedTrip };
}

const setLastPrice = (price: string, currency: string) =>
  `update public.vehicles set last_price = ${price}, last_price_currency = ${currency};`;

test("a last price that a trip set is that trip's record", async () => {
  const { getVehicle } = await upgradeAfter();
  expect((await getVehicle()).prices).toMatchObject([
    { price: 1.659, currency: 'USD', priceUnit: 'per_L', tripId: expect.any(String) },
  ]);
});

test('a last price that differs from the newest trip stays in effect', async () => {
  const { getVehicle } = await upgradeAfter(setLastPrice('1.95', "'USD'"));
  expect(await getVehicle()).toMatchObject({ lastPrice: 1.95, lastPriceCurrency: 'USD' });
});

/** Adds a copy of the vehicle's trip at 15.00, with `changes`, which left that as the last price. */
const addTripAt15 = (changes: string) => `
  create temporary table copied as
    select * from public.trips where price = 1.659 and vehicle_id is not null;
  update copied set id = gen_random_uuid(), price = 15, changed_at = updated_at, ${changes};
  insert into public.trips select * from copied;
  insert into public.trip_participants (trip_id, user_id, is_driver, is_one_way, share_cents, paid_cents, search_text)
    select id, creator_id, true, false, 0, 0, '' from copied;
  ${setLastPrice('15', "'USD'")}`;

test.each([
  ['a deleted trip', "status = 'deleted'"],
  ['an earlier future-dated trip', "updated_at = trip_instant - interval '1 day'"],
])('a last price that %s left is replaced', async (_name, changes) => {
  const { getVehicle } = await upgradeAfter(addTripAt15(changes));
  expect((await getVehicle()).lastPrice).toBe(1.659);
});

test('a price that one in another currency had replaced is remembered again', async () => {
  const { getVehicle } = await upgradeAfter(setLastPrice('4.9', "'CAD'"));
  expect((await getVehicle()).prices).toMatchObject([
    { price: 1.659, currency: 'USD' },
    { price: 4.9, currency: 'CAD', tripId: null },
  ]);
});

test('a cleared price stays cleared', async () => {
  const { getVehicle } = await upgradeAfter(setLastPrice('null', 'null'));
  expect(await getVehicle()).toMatchObject({ lastPrice: null, lastPriceCurrency: null });
});

test('deleting a migrated trip removes its price', async () => {
  const { getVehicle, deletePricedTrip } = await upgradeAfter();
  await deletePricedTrip();
  expect(await getVehicle()).toMatchObject({ prices: [], lastPrice: null });
});

test("a route's last trip becomes its usual trip, without the receipt total", async () => {
  const { ada } = await upgradeAfter(
    `update public.saved_routes set last_trip = last_trip || '{"fuelCostOverrideCents": 4001}';`,
  );
  const [{ usualTrip, lastTrip }] = (await ada.getBody('/routes')).routes;
  expect(usualTrip.extraCosts).toMatchObject([{ kind: 'parking', amountCents: 801 }]);
  expect(lastTrip).toEqual({ ...usualTrip, fuelCostOverrideCents: null });
});
