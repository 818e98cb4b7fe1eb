import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { useTestApp } from '../support/app';
import { getBalances } from '../support/fixtures';
import {
  buildExpense,
  createExpense,
  createGroupGuest,
  getGroup,
  getNets,
  leaveGroup,
} from '../support/groups';
import {
  addFriend,
  createIdempotencyHeader,
  createUser,
  expectRefusal,
  expectSuccess,
} from '../support/users';
import { buildShares, createRoadTrip, createSharedExpense, getOwnTotals } from './fixtures';

const app = await useTestApp();

describe('nets', () => {
  test('of 1000 paid by A for A, B and C', async () => {
    const { group, a, b, c, readNets } = await createRoadTrip(app);
    await createExpense(group, a, [a, b, c], 1000);
    expect(await readNets()).toEqual([666, -333, -333, 0]);
  });

  test('of a fill-up of 9100 paid by D over 400, 400, 400 and 100', async () => {
    const { group, a, b, c, d, readNets } = await createRoadTrip(app);
    const shares = buildShares([a, b, c, d], [400, 400, 400, 100]);
    await createExpense(group, d, [], 9100, { kind: 'fuel', shares });
    expect(await readNets()).toEqual([-2800, -2800, -2800, 8400]);
  });

  test('of a refund of 1000 received by A', async () => {
    const { group, a, b, c, readNets } = await createRoadTrip(app);
    await createExpense(group, a, [a, b, c], -1000);
    expect(await readNets()).toEqual([-666, 333, 333, 0]);
    expect((await getGroup(a, group)).totalCents).toBe(-1000);
  });

  test('of an expense that a guest paid and that its creator is not on', async () => {
    const { group, a, b } = await createRoadTrip(app);
    const guest = await createGroupGuest(a, group);
    expectSuccess(await a.post('/expenses', buildExpense(group, guest, [b], 500)));
    expect(await getNets(a, group, [a, b, guest])).toEqual([0, -500, 500]);
  });

  test('leave the balance of two friends alone', async () => {
    const { group, a, b } = await createRoadTrip(app);
    await addFriend(a, b);
    await createExpense(group, a, [b], 500);
    expect(await getBalances(a, b)).toEqual({});
  });

  test('stay exact under concurrent creates', async () => {
    const { group, a, b, c, d, readNets } = await createRoadTrip(app);
    await Promise.all([a, a, b, c, a, b].map((payer) => createExpense(group, payer, [c, d], 200)));
    expect(await readNets()).toEqual([600, 400, -400, -600]);
  });
});

describe('conversion', () => {
  test('CHF 4000 paid by B for A, B and C counts as 4254', async () => {
    const { group, a, b, c, readNets } = await createRoadTrip(app);
    const conversion = { currency: 'CHF', convertedTotalCents: 4254 };
    const { id } = await createExpense(group, b, [a, b, c], 4000, conversion);

    const { shares } = await a.getBody(`/expenses/${id}`);
    expect(shares.map((share) => share.convertedShareCents)).toEqual([1418, 1418, 1418]);
    expect(shares.map((share) => share.shareCents)).toEqual([1334, 1333, 1333]);
    expect(await readNets()).toEqual([-1418, 2836, -1418, 0]);
  });

  test('is required in another currency', async () => {
    const { group, a } = await createRoadTrip(app);
    const input = buildExpense(group, a, [a], 4000, { currency: 'CHF' });
    expectRefusal(await a.post('/expenses', input), 400, 'conversion_required');
  });

  test("is dropped in the group's own currency", async () => {
    const { a, url, readNets } = await createSharedExpense(app, { convertedTotalCents: 5 });
    expect((await a.getBody(url)).convertedTotalCents).toBeNull();
    expect(await readNets()).toEqual([600, -300, -300, 0]);
  });
});

describe('repeats', () => {
  test('the same id and content count once, whatever the order of the shares', async () => {
    const { a, input, readNets } = await createSharedExpense(app);
    const repeat = {
      ...input,
      shares: input.shares.toReversed(),
      updatedAt: '2026-01-01T00:00:00Z',
    };
    expectSuccess(await a.post('/expenses', repeat));
    expect(await readNets()).toEqual([600, -300, -300, 0]);
  });

  test('a late repeat returns the edited expense', async () => {
    const { a, input, editExpense } = await createSharedExpense(app);
    expectSuccess(await editExpense({ amountCents: 300 }));
    expect(expectSuccess(await a.post('/expenses', input)).amountCents).toBe(300);
  });

  test('the same id with other content or another creator is a conflict', async () => {
    const { a, b, input } = await createSharedExpense(app);
    expectRefusal(await a.post('/expenses', { ...input, amountCents: 1 }), 409, 'id_conflict');
    expectRefusal(await b.post('/expenses', input), 409, 'id_conflict');
  });

  test('concurrent copies with one Idempotency-Key count once', async () => {
    const { group, a, b, readNets } = await createRoadTrip(app);
    const [input, headers] = [buildExpense(group, a, [b], 500), createIdempotencyHeader()];
    const responses = await Promise.all([1, 2, 3].map(() => a.post('/expenses', input, headers)));
    responses.forEach(expectSuccess);
    expect(await readNets()).toEqual([500, -500, 0, 0]);
  });
});

describe('refusals', () => {
  test('a fill-up in a group that counts fuel by distance', async () => {
    const { group, a, b } = await createRoadTrip(app, { fuelSource: 'distance' });
    const input = buildExpense(group, a, [a, b], 5000, { kind: 'fuel' });
    expectRefusal(await a.post('/expenses', input), 409, 'fuel_counted_by_distance');
  });

  test('a creator who is not a member', async () => {
    const { group, a } = await createRoadTrip(app);
    const outsider = await createUser(app);
    const response = await outsider.post('/expenses', buildExpense(group, a, [a], 100));
    expectRefusal(response, 404, 'not_found');
  });

  test('a payer or a share that is an outsider, a former member or unknown', async () => {
    const { group, a, d } = await createRoadTrip(app);
    await leaveGroup(d, group);
    for (const user of [await createUser(app), d, { id: randomUUID() }]) {
      for (const input of [buildExpense(group, user, [a], 1), buildExpense(group, a, [user], 1)]) {
        expectRefusal(await a.post('/expenses', input), 409, 'not_group_member');
      }
    }
  });

  test.each([
    [{ amountCents: 0 }, 'validation_failed'],
    [{ amountCents: 1.5 }, 'validation_failed'],
    [{ amountCents: 1_000_000_001 }, 'validation_failed'],
    [{ currency: 'CHF', convertedTotalCents: -100 }, 'validation_failed'],
    [{ currency: 'CHF', convertedTotalCents: 1_000_000_001 }, 'validation_failed'],
    [{ title: 'x'.repeat(61) }, 'validation_failed'],
    [{ title: 'a\u0000b' }, 'validation_failed'],
    [{ kind: 'snacks' }, 'validation_failed'],
    [{ shares: [] }, 'validation_failed'],
    [{ spentAt: '1999-12-31T00:00:00Z' }, 'trip_date_out_of_range'],
    [{ spentAt: '2999-01-01T00:00:00Z' }, 'trip_date_out_of_range'],
  ])('%j', async (overrides, expectedCode) => {
    const { group, a } = await createRoadTrip(app);
    const response = await a.post('/expenses', buildExpense(group, a, [a], 100, overrides));
    expectRefusal(response, 400, expectedCode);
  });
});

describe('reading', () => {
  test('a member who is not on the expense reads it as it was created', async () => {
    const tripIds = [randomUUID()];
    const { a, b, c, d, input, url } = await createSharedExpense(app, {
      title: '',
      splitMode: 'distance',
      tripIds,
    });
    expect(await d.getBody(url)).toMatchObject({
      ...input,
      creatorId: a.id,
      status: 'active',
      users: [a, b, c].map(({ id, displayName }) => ({ id, displayName, kind: 'account' })),
    });
  });

  test.each([
    [[2, 2], 'equal'],
    [[1, 2], 'shares'],
  ])('weights %j without a splitMode read as %s', async (weights, expectedMode) => {
    const { group, a, b } = await createRoadTrip(app);
    const input = buildExpense(group, a, [], 100, { shares: buildShares([a, b], weights) });
    expect(expectSuccess(await a.post('/expenses', input)).splitMode).toBe(expectedMode);
  });

  test('an outsider and a former member get 404', async () => {
    const { group, d, url } = await createSharedExpense(app);
    await leaveGroup(d, group);
    for (const user of [d, await createUser(app)]) {
      expectRefusal(await user.get(url), 404, 'not_found');
      expectRefusal(await user.get(`${url}/revisions`), 404, 'not_found');
    }
  });
});

describe('totals', () => {
  test('a share counts as spend in its own month, and as no trip or distance', async () => {
    const { b } = await createSharedExpense(app, { spentAt: '2025-07-01T00:30:00+02:00' });
    expect(await getOwnTotals(b)).toMatchObject({ spendCents: 300, tripCount: 0, totalKm: 0 });
    expect((await getOwnTotals(b, '?month=2025-07')).spendCents).toBe(300);
    expect((await getOwnTotals(b, '?month=2025-06')).spendCents).toBe(0);
  });

  test("spend is in the group's currency", async () => {
    const { b } = await createSharedExpense(app, { currency: 'CHF', convertedTotalCents: 960 });
    expect((await getOwnTotals(b)).spendCents).toBe(320);
  });

  test('an expense earns no badge', async () => {
    const { a } = await createSharedExpense(app, { spentAt: '2025-06-15T03:30:00+02:00' });
    const { badges } = await a.getBody('/badges');
    expect(badges.filter(({ earnedAt }) => earnedAt !== null)).toEqual([]);
  });
});
