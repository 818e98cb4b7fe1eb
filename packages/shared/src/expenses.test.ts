import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { sumNumbers } from './decimal';
import {
  buildExpenseVersion,
  listExpenseAmounts,
  splitEditedExpense,
  splitExpense,
  validateExpense,
} from './expenses';

const USER_IDS = ['A', 'B', 'C', 'D', 'E', 'F'];

const toShares = (weights) => weights.map((weight, index) => ({ userId: USER_IDS[index], weight }));

function buildExpense({ weights, creatorId = 'A', declinedUserIds = [], ...fields }) {
  const request = { currency: 'EUR', payerId: 'A', shares: toShares(weights), ...fields };
  return { ...buildExpenseVersion(request, creatorId), declinedUserIds };
}

function getNets(expense) {
  const amounts = listExpenseAmounts(expense);
  return Object.fromEntries(amounts.map((row) => [row.userId, row.paidCents - row.shareCents]));
}

describe('nets', () => {
  it.each([
    [1000, 'A', [1, 1, 1], { A: 666, B: -333, C: -333 }],
    [9100, 'D', [400, 400, 400, 100], { A: -2800, B: -2800, C: -2800, D: 8400 }],
    [-1000, 'A', [1, 1, 1], { A: -666, B: 333, C: 333 }],
    [900, 'D', [1, 1, 1], { A: -300, B: -300, C: -300, D: 900 }],
  ])('of %i paid by %s over weights %j', (amountCents, payerId, weights, expectedNets) => {
    expect(getNets(buildExpense({ amountCents, payerId, weights }))).toEqual(expectedNets);
  });

  it('of a converted expense are in the currency of the group', () => {
    const fields = { amountCents: 4000, convertedTotalCents: 4254, payerId: 'B' };
    expect(listExpenseAmounts(buildExpense({ ...fields, weights: [1, 1, 1] }))).toEqual([
      { userId: 'A', shareCents: 1418, paidCents: 0 },
      { userId: 'B', shareCents: 1418, paidCents: 4254 },
      { userId: 'C', shareCents: 1418, paidCents: 0 },
    ]);
  });

  it('pass the share and the payment of a decliner to a creator who has neither', () => {
    const fields = { amountCents: 900, payerId: 'B', creatorId: 'D', declinedUserIds: ['B'] };
    const expense = buildExpense({ ...fields, weights: [1, 1, 1] });
    expect(getNets(expense)).toEqual({ A: -300, B: 0, C: -300, D: 600 });
  });
});

describe('splitExpense', () => {
  it('gives the remainder to the lowest userId, whatever the order of the input', () => {
    const shares = splitExpense({ amountCents: 100, shares: toShares([1, 1, 1]).reverse() });
    expect(shares.map(({ shareCents }) => shareCents)).toEqual([34, 33, 33]);
  });

  it('gives 0 and not -0 to a weight of 0 in a refund', () => {
    expect(splitExpense({ amountCents: -100, shares: toShares([0, 1]) })[0].shareCents).toBe(0);
  });
});

describe('splitEditedExpense', () => {
  const input = { amountCents: 100, shares: toShares([1, 2]) };
  const mergedShares = [
    { userId: 'A', weight: 1, shareCents: 34, convertedShareCents: null },
    { userId: 'B', weight: 2, shareCents: 66, convertedShareCents: null },
  ];
  const previous = { ...input, convertedTotalCents: null, shares: mergedShares };

  it('keeps merged shares while the amount and the weights are unchanged', () => {
    expect(splitEditedExpense(input, previous)).toEqual(mergedShares);
  });

  it('splits again when the amount changes', () => {
    const shares = splitEditedExpense({ ...input, amountCents: 300 }, previous);
    expect(shares.map(({ shareCents }) => shareCents)).toEqual([100, 200]);
  });
});

it.each([
  [{ amountCents: 0 }, 'amountCents must not be 0'],
  [{ amountCents: -1_000_000_001 }, 'amountCents must be at most'],
  [{ convertedTotalCents: -100 }, 'must have the sign'],
  [{ convertedTotalCents: 0 }, 'must have the sign'],
  [{ shares: toShares([0, 0]) }, 'a weight above 0'],
  [{ shares: [...toShares([1]), ...toShares([2])] }, 'must not repeat'],
])('validateExpense refuses %j', (overrides, expectedMessage) => {
  const input = { amountCents: 100, currency: 'EUR', shares: toShares([1]), ...overrides };
  expect(validateExpense(input)).toContain(expectedMessage);
});

describe('properties', () => {
  const centsArbitrary = fc.integer({ min: 1, max: 1_000_000_000_000 });
  const expenseArbitrary = fc
    .record({
      sign: fc.constantFrom(1, -1),
      cents: centsArbitrary,
      convertedCents: fc.option(centsArbitrary),
      weights: fc
        .array(fc.nat({ max: 1_000_000_000_000 }), { minLength: 1, maxLength: USER_IDS.length })
        .filter((weights) => sumNumbers(weights) > 0),
      payerId: fc.constantFrom(...USER_IDS),
      declinedUserIds: fc.subarray(USER_IDS.slice(1)),
    })
    .map(({ sign, cents, convertedCents, ...fields }) =>
      buildExpense({
        ...fields,
        amountCents: sign * cents,
        convertedTotalCents: convertedCents && sign * convertedCents,
      }),
    );

  it('shares sum to the amount, and nets to zero', () => {
    fc.assert(
      fc.property(expenseArbitrary, (expense) => {
        expect(sumNumbers(expense.shares.map((share) => share.shareCents))).toBe(
          expense.amountCents,
        );
        expect(sumNumbers(Object.values(getNets(expense)))).toBe(0);
      }),
      { seed: 1 },
    );
  });

  it('a decline moves the net of no one but the decliner and the creator', () => {
    fc.assert(
      fc.property(expenseArbitrary, (expense) => {
        const netsBefore = getNets({ ...expense, declinedUserIds: [] });
        const netsAfter = getNets(expense);
        for (const userId of USER_IDS.slice(1)) {
          const expectedCents = expense.declinedUserIds.includes(userId) ? 0 : netsBefore[userId];
          expect(netsAfter[userId] ?? 0).toBe(expectedCents ?? 0);
        }
      }),
      { seed: 2 },
    );
  });
});
