import { parse } from 'csv-parse/sync';
import { expect, test } from 'vitest';
import { useTestApp } from './support/app';
import { buildSettlement, createSettlement, createTrip } from './support/fixtures';
import { createFriends, createGuest, createUser } from './support/users';

const app = await useTestApp();

const exportRows = async (user, query = '') =>
  parse(await user.getBody(`/export${query}`), { bom: true, columns: true });

test('the file starts with a byte order mark', async () => {
  const csv = await (await createUser(app)).getBody('/export');
  expect(csv.startsWith('\ufeff')).toBe(true);
});

test('text keeps its accents, commas and quotes', async () => {
  const owner = await createUser(app);
  await createTrip(owner, [await createGuest(owner, 'Zoë')], { originLabel: 'Café "Süd", 李明' });
  expect(await exportRows(owner)).toMatchObject([{ With: 'Zoë', From: 'Café "Süd", 李明' }]);
});

test.each(['=SUM(A1)', '+1+1', '-2+3', '@SUM(A1)'])('the name %s stays text', async (name) => {
  const owner = await createUser(app);
  await createTrip(owner, [await createGuest(owner, name)], { destLabel: name });
  expect(await exportRows(owner)).toMatchObject([{ With: `'${name}`, To: `'${name}` }]);
});

test("amounts are plain signed numbers in the currency's major unit", async () => {
  const [a, b] = await createFriends(app, 2);
  await createTrip(a, [b], { currency: 'JPY', price: 175 });
  expect(await exportRows(b)).toMatchObject([
    { 'Trip total': '1400', 'Owed to you': '-700', Currency: 'JPY' },
  ]);
});

test('a voided settlement has a row for each event', async () => {
  const [a, b] = await createFriends(app, 2);
  await createTrip(a, [b]);
  await a.post(`/settlements/${(await createSettlement(b, a, 250)).id}/void`);
  expect((await exportRows(a)).map((row) => [row.Type, row['Owed to you']])).toEqual([
    ['Trip', '6'],
    ['They paid', '-2.5'],
    ['Payment voided', '2.5'],
  ]);
});

test('a settlement is listed under its paidAt', async () => {
  const [a, b] = await createFriends(app, 2);
  const paidAt = '2024-12-30T18:00:00.000Z';
  await createTrip(a, [b]);
  await a.post('/settlements', { ...buildSettlement(b, a, 250), paidAt });
  expect(await exportRows(a)).toMatchObject([
    { Type: 'They paid', Date: paidAt },
    { Type: 'Trip' },
  ]);
});

test('a deleted trip has no amount owed', async () => {
  const [a, b] = await createFriends(app, 2);
  await a.delete(`/trips/${(await createTrip(a, [b])).id}`);
  expect(await exportRows(a)).toMatchObject([{ Type: 'Deleted trip', 'Owed to you': '0' }]);
});

test('userId limits the rows to one counterparty', async () => {
  const [a, b, c] = await createFriends(app, 3);
  await createTrip(a, [b, c]);
  await createSettlement(c, a, 400);
  expect(await exportRows(a, `?userId=${b.id}`)).toMatchObject([{ With: b.displayName }]);
});

test('an account with no history exports only the header', async () => {
  const csv = await (await createUser(app)).getBody('/export');
  expect(parse(csv, { bom: true })).toEqual([expect.arrayContaining(['Date', 'Owed to you'])]);
});

test('a history of several batches has each row once, oldest first', async () => {
  const [a, b] = await createFriends(app, 2);
  async function createTrips(count, firstMs) {
    for (let index = 0; index < count; index++) {
      await createTrip(a, [b], { tripAt: new Date(firstMs + index * 1000).toISOString() });
    }
  }
  await createTrips(5, Date.parse('2025-01-01'));
  await createSettlement(b, a, 250);
  await createTrips(55, Date.now() + 60_000);

  const rows = await exportRows(a);
  const dates = rows.map((row) => row.Date);
  expect(rows.map((row) => row.Type)).toEqual([
    ...Array(5).fill('Trip'),
    'They paid',
    ...Array(55).fill('Trip'),
  ]);
  expect(dates).toEqual([...new Set(dates)].sort());
});
