import { describe, expect, test } from 'vitest';
import { useTestApp } from './support/app';
import { buildTrip, getBalances } from './support/fixtures';
import {
  buildExpense,
  createExpense,
  createGroup,
  createGroupOfStrangers,
  createGroupPayment,
  createGroupTrip,
  getGroup,
  getNets,
} from './support/groups';
import { createFriends, expectRefusal, expectSuccess } from './support/users';

const app = await useTestApp();

const buildShares = (members, weights) =>
  members.map(({ id }, index) => ({ userId: id, weight: weights[index] }));

async function listFigures(viewer, group, figureName: string) {
  return (await getGroup(viewer, group)).members.map((member) => member[figureName]);
}

describe('fuel is counted once', () => {
  test('in a distance group a trip costs its calculated fuel', async () => {
    const {
      group,
      members: [a, b],
    } = await createGroupOfStrangers(app, 2);
    await createGroupTrip(group, a, [b]);
    expect(await getNets(a, group, [a, b])).toEqual([600, -600]);
  });

  test('in a distance group a fill-up is refused', async () => {
    const {
      group,
      members: [a, b],
    } = await createGroupOfStrangers(app, 2);
    const fillUp = buildExpense(group, a, [a, b], 5000, { kind: 'fuel' });
    expectRefusal(await a.post('/expenses', fillUp), 409, 'fuel_counted_by_distance');
  });

  test('in a receipts group a trip costs only its extra costs', async () => {
    const {
      group,
      members: [a, b],
    } = await createGroupOfStrangers(app, 2, { fuelSource: 'receipts' });
    const extraCosts = [{ kind: 'toll', amountCents: 300, payerId: b.id }];
    await createGroupTrip(group, a, [b], { price: null, extraCosts });
    expect(await getNets(a, group, [a, b])).toEqual([-150, 150]);
  });
});

describe('expenses', () => {
  test.each([
    [1000, [666, -333, -333]],
    [-1000, [-666, 333, 333]],
  ])('%i paid by A for A, B and C gives the nets %j', async (amountCents, expectedNets) => {
    const { group, members } = await createGroupOfStrangers(app, 3);
    await createExpense(group, members[0], members, amountCents);
    expect(await getNets(members[0], group, members)).toEqual(expectedNets);
  });

  test('fuel of 9100 paid by D is split by the distances 400, 400, 400 and 100', async () => {
    const { group, members } = await createGroupOfStrangers(app, 4, { fuelSource: 'receipts' });
    const shares = buildShares(members, [400, 400, 400, 100]);
    await createExpense(group, members[3], members, 9100, { kind: 'fuel', shares });
    expect(await getNets(members[0], group, members)).toEqual([-2800, -2800, -2800, 8400]);
  });
});

describe('another currency, in a EUR group', () => {
  const createEuroGroup = () => createGroupOfStrangers(app, 3, { currency: 'EUR' });

  test('CHF 4000 paid by B counts as 4254', async () => {
    const { group, members } = await createEuroGroup();
    await createExpense(group, members[1], members, 4000, {
      currency: 'CHF',
      convertedTotalCents: 4254,
    });
    expect(await listFigures(members[0], group, 'shareCents')).toEqual([1418, 1418, 1418]);
    expect(await listFigures(members[0], group, 'paidCents')).toEqual([0, 4254, 0]);
  });

  test('a trip of CHF 2000 that A and B paid counts as 2127', async () => {
    const {
      group,
      members: [a, b, c],
    } = await createEuroGroup();
    const extraCosts = [{ kind: 'parking', amountCents: 800, payerId: b.id }];
    await createGroupTrip(group, a, [b, c], {
      currency: 'CHF',
      convertedTotalCents: 2127,
      extraCosts,
    });
    expect(await listFigures(a, group, 'shareCents')).toEqual([709, 709, 709]);
    expect(await listFigures(a, group, 'paidCents')).toEqual([1276, 851, 0]);
    expect((await getGroup(a, group)).totalCents).toBe(2127);
  });
});

describe('suggested payments', () => {
  /** The nets A +5000, B −2000, C +1000, D −2500 and E −1500. */
  async function createScenario() {
    const { group, members } = await createGroupOfStrangers(app, 5);
    const [a, b, c, d, e] = members;
    await createExpense(group, a, [], 5000, { shares: buildShares([b, d, e], [2000, 2500, 500]) });
    await createExpense(group, c, [e], 1000);
    const getLetter = (id) => 'ABCDE'[members.findIndex((member) => member.id === id)];
    const listSuggestions = async () =>
      (await getGroup(a, group)).suggestedPayments.map(
        ({ fromUser, toUser, amountCents }) =>
          `${getLetter(fromUser)}→${getLetter(toUser)} ${amountCents}`,
      );
    return { group, a, d, listSuggestions };
  }

  test('debtors pay creditors in userId order', async () => {
    const { listSuggestions } = await createScenario();
    expect(await listSuggestions()).toEqual(['B→A 2000', 'D→A 2500', 'E→A 500', 'E→C 1000']);
  });

  test('the others remain after D has paid A', async () => {
    const { group, a, d, listSuggestions } = await createScenario();
    await createGroupPayment(group, d, a, 2500);
    expect(await listSuggestions()).toEqual(['B→A 2000', 'E→A 500', 'E→C 1000']);
  });
});

describe('a group and pair balances', () => {
  test("the group's entries never touch them", async () => {
    const [a, b] = await createFriends(app, 2);
    const group = await createGroup(a, [b]);
    await createGroupTrip(group, a, [b]);
    await createExpense(group, a, [b], 100);
    await createGroupPayment(group, b, a, 50);
    expect((await a.getBody('/ledger')).entries).toMatchObject([
      { balances: [], lastSettlements: [], tripCount: 0 },
    ]);
    expect((await a.getBody(`/ledger/${b.id}/activity`)).items).toEqual([]);
  });

  test('an edit moves a trip from them into the group, and back', async () => {
    const [a, b] = await createFriends(app, 2);
    const group = await createGroup(a, [b]);
    const trip = buildTrip(a, [b]);
    expectSuccess(await a.post('/trips', trip));
    async function moveTrip(groupId) {
      expectSuccess(await a.patch(`/trips/${trip.id}`, { ...trip, groupId }));
      return [await getBalances(a, b), await getNets(a, group, [a, b])];
    }
    expect(await moveTrip(group.id)).toEqual([{}, [600, -600]]);
    expect(await moveTrip(null)).toEqual([{ USD: 600 }, [0, 0]]);
  });
});
