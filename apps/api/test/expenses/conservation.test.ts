import { getUserAmounts, listExpenseAmounts, sumNumbers } from '@pitsplit/shared';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { useTestApp } from '../support/app';
import { buildExpense } from '../support/groups';
import { buildShares, createRoadTrip, getOwnTotals } from './fixtures';

const app = await useTestApp();

const userIndexArbitrary = fc.nat({ max: 3 });
const operationArbitrary = fc.record({
  action: fc.constantFrom('create', 'create', 'edit', 'delete', 'decline', 'undecline'),
  expenseIndex: fc.nat(),
  actorIndex: userIndexArbitrary,
  payerIndex: userIndexArbitrary,
  sign: fc.constantFrom(1, 1, -1),
  cents: fc.integer({ min: 1, max: 100_000 }),
  convertedCents: fc.option(fc.integer({ min: 1, max: 100_000 }), { freq: 2 }),
  weights: fc.array(fc.integer({ min: 1, max: 1000 }), { minLength: 1, maxLength: 4 }),
});

/** Sends one operation. A refusal is a valid outcome, and must change nothing. */
async function sendOperation(group, users, created, operation) {
  const { action, expenseIndex, actorIndex, payerIndex, sign, cents, convertedCents } = operation;
  const actor = users[actorIndex];
  const input = buildExpense(group, users[payerIndex], [], sign * cents, {
    shares: buildShares(users.slice(0, operation.weights.length), operation.weights),
    ...(convertedCents && { currency: 'KWD', convertedTotalCents: sign * convertedCents }),
  });
  if (action === 'create' || created.length === 0) {
    created.push({ id: input.id, creator: actor });
    return actor.post('/expenses', input);
  }
  const { id, creator } = created[expenseIndex % created.length];
  const url = `/expenses/${id}`;
  if (action === 'edit') return creator.patch(url, { ...input, id });
  if (action === 'delete') return creator.delete(url);
  return action === 'decline' ? actor.post(`${url}/decline`) : actor.delete(`${url}/decline`);
}

test('nets sum to zero, and nets and spend equal the sums over the active expenses', async () => {
  const operationsArbitrary = fc.array(operationArbitrary, { minLength: 20, maxLength: 30 });
  await fc.assert(
    fc.asyncProperty(operationsArbitrary, async (operations) => {
      const { group, a, b, c, d, readNets } = await createRoadTrip(app);
      const users = [a, b, c, d];
      const created = [];
      for (const operation of operations) {
        expect((await sendOperation(group, users, created, operation)).status).toBeLessThan(500);
      }

      const expenses = await Promise.all(created.map(({ id }) => a.getBody(`/expenses/${id}`)));
      const amountLists = expenses
        .filter(({ status }) => status === 'active')
        .map(listExpenseAmounts);
      const nets = await readNets();
      expect(sumNumbers(nets)).toBe(0);
      for (const [index, user] of users.entries()) {
        const sumField = (field) =>
          sumNumbers(amountLists.map((amounts) => getUserAmounts(amounts, user.id)[field]));
        expect(nets[index]).toBe(sumField('paidCents') - sumField('shareCents'));
        expect((await getOwnTotals(user)).spendCents).toBe(sumField('shareCents'));
      }
    }),
    { seed: 1, numRuns: 6 },
  );
});
