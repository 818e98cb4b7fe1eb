import { parse } from 'csv-parse/sync';
import { describe, expect, test } from 'vitest';
import { useTestApp } from './support/app';
import { exportRows, sumColumn } from './export-rows';
import { buildSettlement, createSettlement, createTrip } from './support/fixtures';
import { createFriends, createGuest, createUser, expectRefusal } from './support/users';

const app = await useTestApp();

test('the file starts with a byte order mark', async () => {
  const csv = await (await createUser(app)).getBody('/export');
  expect(csv.startsWith('\ufeff')).toBe(true);
});

test('text keeps its accents, commas and quotes', async () => {
  const owner = await createUser(app);
  await createTrip(owner, [await createGuest(owner, 'Zoë')], { originLabel: 'Café "Süd", 李明' });
  expect(await exportRows(owner)).toMatchObject([{ With: 'Zoë', From: 'Café "Süd", 李明' }]);
});

test.each(['=SUM(A1)', '+1+1', '-2+3', '@SUM(A1)', '007', '1/2'])(
  'the name %s stays text',
  async (name) => {
    const owner = await createUser(app);
    await createTrip(owner, [await createGuest(owner, name)], { destLabel: name });
    expect(await exportRows(owner)).toMatchObject([{ With: `'${name}`, To: `'${name}` }]);
  },
);

test("amounts are plain signed numbers in the currency's major unit", async () => {
  const [a, b] = await createFriends(app, 2);
  await createTrip(a, [b], { currency: 'JPY', price: 175 });
  expect(await exportRows(b)).toMatchObject([
    { 'Total cost': '1400', 'Owed to you': '-700', Currency: 'JPY' },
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

test('a settlement is listed under its paidAt, in the given time zone', async () => {
  const [a, b] = await createFriends(app, 2);
  const paidAt = '2024-12-30T18:00:00.000Z';
  await createTrip(a, [b]);
  await a.post('/settlements', { ...buildSettlement(b, a, 250), paidAt });
  expect(await exportRows(a, '?timeZone=Asia/Tokyo')).toMatchObject([
    { Type: 'They paid', Date: '2024-12-31', Time: '03:00' },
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
  const dates = rows.map((row) => `${row.Date} ${row.Time}`);
  expect(rows.map((row) => row.Type)).toEqual([
    ...Array(5).fill('Trip'),
    'They paid',
    ...Array(55).fill('Trip'),
  ]);
  expect(dates).toEqual(dates.toSorted());
  expect(new Set(rows.map((row) => row['Entry id'])).size).toBe(61);
});

describe('a trip of three, a deleted one and a payment', async () => {
  const [a, b, c] = await createFriends(app, 3);
  await createTrip(a, [b, c]);
  await a.delete(`/trips/${(await createTrip(a, [b, c])).id}`);
  await createSettlement(b, a, 150);

  test.each([
    ['Distance (km)', 100],
    ['Total cost', 12],
    ['You paid', 12],
    ['Your share', 4],
    ['Owed to you', 6.5],
  ])('"%s" adds up to %d', async (header, expected) => {
    expect(sumColumn(await exportRows(a), header)).toBe(expected);
  });

  test("each pair's file has the user's share once", async () => {
    for (const { id } of [b, c]) {
      expect(sumColumn(await exportRows(a, `?userId=${id}`), 'Your share')).toBe(4);
    }
  });

  test('a decimal comma comes with semicolons', async () => {
    const csv = await a.getBody('/export?decimalMark=,');
    expect(csv).toContain(';100;12;12;4;4;"USD"\r\n');
    expect(csv).toContain(';-1,5;"USD"\r\n');
  });
});

test("a trip has its creator's date and time, unquoted", async () => {
  const [a, b] = await createFriends(app, 2);
  await createTrip(a, [b], { tripAt: '2025-03-01T23:30:00-08:00' });
  expect(await b.getBody('/export?timeZone=Europe/Berlin')).toContain('\r\n2025-03-01,23:30,');
});

test("distances are the user's own, in their unit", async () => {
  const [a, b] = await createFriends(app, 2);
  await b.patch('/me', { distanceUnit: 'mi' });
  const participants = [
    { userId: a.id, isDriver: true },
    { userId: b.id, isDriver: false, riddenKm: 48.28032 },
  ];
  await createTrip(a, [b], { participants });
  expect(await exportRows(b)).toMatchObject([{ 'Distance (mi)': '30' }]);
});

test('namesakes have different labels', async () => {
  const owner = await createUser(app);
  const friend = await createUser(app, 'Sam');
  await owner.post('/friends', { code: friend.inviteCode });
  await createTrip(owner, [friend]);
  await createTrip(owner, [await createGuest(owner, 'Sam')]);
  const [first, second] = (await exportRows(owner)).map((row) => row.With);
  expect([first, second]).toEqual(Array(2).fill(expect.stringMatching(/^Sam #\d+$/)));
  expect(first).not.toBe(second);
});

test('a declined trip counts for the creator, and not for the decliner', async () => {
  const [a, b, c] = await createFriends(app, 3);
  await c.post(`/trips/${(await createTrip(a, [b, c])).id}/decline`);
  const sumShares = async (user) => sumColumn(await exportRows(user), 'Your share');
  expect([await sumShares(a), await sumShares(c)]).toEqual([8, 0]);
});

test('an unknown time zone counts as UTC', async () => {
  const [a, b] = await createFriends(app, 2);
  await createTrip(a, [b]);
  await a.post('/settlements', { ...buildSettlement(b, a, 250), paidAt: '2024-12-30T18:00:00Z' });
  expect((await exportRows(a, '?timeZone=Nowhere'))[0]).toMatchObject({ Time: '18:00' });
});

test('userId and groupId exclude each other', async () => {
  const [a, b] = await createFriends(app, 2);
  expectRefusal(await a.get(`/export?userId=${b.id}&groupId=${b.id}`), 400, 'validation_failed');
});
