import { describe, expect, test } from 'vitest';
import { useTestApp } from '../support/app';
import { queryRows } from '../support/database';
import { buildParticipants, createRoute, createTrip, editTrip } from '../support/fixtures';
import {
  createExpense,
  createGroup,
  createGroupPayment,
  createGroupTrip,
  leaveGroup,
} from '../support/groups';
import { createFriends, createGuest, expectSuccess } from '../support/users';
import { rerunMonthBackfill } from './recomputation';

const app = await useTestApp();

const listMonths = async (user) => (await user.getBody('/months')).months;
const getAmount = async (user) => (await listMonths(user))[0].amounts[0];
const listCategories = async (user) => (await getAmount(user)).categories;
const inMonth = (month: string) => ({ tripAt: `${month}-15T12:00:00Z` });

test('a month has the figures of its trips, and names the companions', async () => {
  const [a, b] = await createFriends(app, 2);
  await createTrip(a, [b]);
  await createTrip(b, [a]);
  const category = {
    type: 'companions',
    id: null,
    name: null,
    companions: [{ id: b.id, displayName: b.displayName, kind: 'account' }],
    tripCount: 2,
    expenseCount: 0,
    shareCents: 1200,
  };
  expect(await listMonths(a)).toEqual([
    {
      month: '2025-06',
      tripCount: 2,
      driverTripCount: 1,
      totalKm: 200,
      amounts: [{ currency: 'USD', shareCents: 1200, savedCents: 1200, categories: [category] }],
    },
  ]);
});

test('currencies are never added together', async () => {
  const [a, b] = await createFriends(app, 2);
  await createTrip(a, [b]);
  await createTrip(a, [b], { currency: 'CAD', price: 2 });
  expect((await listMonths(a))[0].amounts).toMatchObject([
    { currency: 'CAD', shareCents: 800 },
    { currency: 'USD', shareCents: 600 },
  ]);
});

test("a trip's month is that of its own local date", async () => {
  const [a, b] = await createFriends(app, 2);
  await createTrip(a, [b], { tripAt: '2025-05-31T23:00:00-07:00' });
  expect(await listMonths(b)).toMatchObject([{ month: '2025-05' }]);
});

test('a month whose only trip is deleted is not listed', async () => {
  const [a, b] = await createFriends(app, 2);
  expectSuccess(await a.delete(`/trips/${(await createTrip(a, [b])).id}`));
  expect(await listMonths(b)).toEqual([]);
});

describe('categories', () => {
  test("a route's name shows to its owner only", async () => {
    const [a, b] = await createFriends(app, 2);
    const { id } = await createRoute(a);
    await createTrip(a, [b], { routeId: id });
    expect(await listCategories(a)).toMatchObject([{ type: 'route', id, name: 'Commute' }]);
    expect(await listCategories(b)).toMatchObject([{ type: 'companions', id: null, name: null }]);
  });

  test('an edit moves a trip to another route', async () => {
    const [a, b] = await createFriends(app, 2);
    const trip = await createTrip(a, [b], { routeId: (await createRoute(a)).id });
    const { id: routeId } = await createRoute(a, { name: 'Gym' });
    expectSuccess(await editTrip(a, trip, { routeId }));
    expect(await listCategories(a)).toMatchObject([{ name: 'Gym', shareCents: 600 }]);
  });

  test("a group's name does not show to a former member", async () => {
    const [a, b] = await createFriends(app, 2);
    const group = await createGroup(a, [b]);
    await createGroupTrip(group, a, [b]);
    await createGroupPayment(group, b, a, 600);
    await leaveGroup(b, group);
    expect(await listCategories(a)).toMatchObject([{ type: 'group', name: 'Alps' }]);
    expect(await listCategories(b)).toMatchObject([{ type: 'group', name: null, shareCents: 600 }]);
  });

  test("a group's share includes its expenses and refunds", async () => {
    const [a, b] = await createFriends(app, 2);
    const group = await createGroup(a, [b]);
    await createGroupTrip(group, a, [b]);
    await createExpense(group, a, [a, b], 1000);
    await createExpense(group, a, [a, b], -400);
    expect(await listCategories(b)).toMatchObject([
      { tripCount: 1, expenseCount: 2, shareCents: 900 },
    ]);
  });

  test('the smallest of more than eight are summed', async () => {
    const [a] = await createFriends(app, 1);
    for (let index = 1; index <= 9; index++) {
      const guest = await createGuest(a, `Guest ${index}`);
      await createTrip(a, [guest], { fuelCostOverrideCents: index * 200 });
    }
    expect((await listCategories(a)).slice(6)).toMatchObject([
      { type: 'companions', shareCents: 300 },
      { type: 'other', tripCount: 2, shareCents: 300 },
    ]);
  });

  test('a month older than the newest three has them only on its own', async () => {
    const [a, b] = await createFriends(app, 2);
    for (const month of ['2024-01', '2024-12', '2025-02', '2025-03']) {
      await createTrip(a, [b], inMonth(month));
    }
    const categoryCounts = (await listMonths(a)).map(
      ({ amounts }) => amounts[0].categories?.length,
    );
    expect(categoryCounts).toEqual([1, 1, 1, undefined]);
    expect((await a.getBody('/months?month=2024-01')).months).toMatchObject([
      { amounts: [{ categories: [{ shareCents: 600 }] }] },
    ]);
  });

  test("deleting an account erases its rows, and its name from others'", async () => {
    const [a, b] = await createFriends(app, 2);
    await createTrip(a, [b]);
    expectSuccess(await a.delete('/me'));
    expect(await queryRows(app, 'select from month_categories where user_id = $1', [a.id])).toEqual(
      [],
    );
    expect((await listCategories(b))[0].companions).toEqual([
      { id: a.id, displayName: 'RETIRED PLAYER', kind: 'deleted' },
    ]);
  });
});

describe('savings', () => {
  test('a rider who went part of the way saves against their own distance', async () => {
    const [a, b, c] = await createFriends(app, 3);
    const partialRider = { userId: c.id, isDriver: false, riddenKm: 50 };
    await createTrip(a, [], { participants: [...buildParticipants([a], [b]), partialRider] });
    expect(await getAmount(c)).toMatchObject({ shareCents: 240, savedCents: 360 });
  });

  test.each([
    ['a fill-up split by shares', { kind: 'fuel', splitMode: 'shares' }, 800],
    ['a fill-up split by distance', { kind: 'fuel', splitMode: 'distance' }, 50],
    ['a toll', { kind: 'toll' }, 0],
  ])('the savings of %s, as written and as backfilled', async (_name, overrides, savedCents) => {
    const [a, b] = await createFriends(app, 2);
    const group = await createGroup(a, [b], { fuelSource: 'receipts' });
    const shares = [
      { userId: a.id, weight: 4 },
      { userId: b.id, weight: 1 },
    ];
    await createExpense(group, a, [], 1000, { shares, ...overrides });
    expect(await getAmount(b)).toMatchObject({ shareCents: 200, savedCents });
    await rerunMonthBackfill(app);
    expect(await getAmount(b)).toMatchObject({ shareCents: 200, savedCents });
  });
});
