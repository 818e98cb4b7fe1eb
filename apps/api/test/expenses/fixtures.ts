import { buildExpense, createGroupOfStrangers, getNets } from '../support/groups';
import { expectSuccess } from '../support/users';

/** A road trip in EUR with the accounts a, b, c and d, in userId order. */
export async function createRoadTrip(app, overrides = {}) {
  const settings = { currency: 'EUR', fuelSource: 'receipts', ...overrides };
  const { group, members } = await createGroupOfStrangers(app, 4, settings);
  const [a, b, c, d] = members;
  return { group, a, b, c, d, readNets: (viewer = a) => getNets(viewer, group, members) };
}

/** A road trip with a toll of 9.00 that a paid and created, for a, b and c. */
export async function createSharedExpense(app, overrides = {}) {
  const roadTrip = await createRoadTrip(app);
  const { group, a, b, c } = roadTrip;
  const input = buildExpense(group, a, [a, b, c], 900, overrides);
  expectSuccess(await a.post('/expenses', input));
  const url = `/expenses/${input.id}`;
  const editExpense = (changes, headers?) => a.patch(url, { ...input, ...changes }, headers);
  return { ...roadTrip, input, url, editExpense };
}

export const buildShares = (users, weights = users.map(() => 1)) =>
  users.map(({ id }, index) => ({ userId: id, weight: weights[index] }));

/** The user's own leaderboard entry, with spend in EUR. */
export async function getOwnTotals(user, query = '') {
  expectSuccess(await user.patch('/me', { currency: 'EUR' }));
  const { entries } = await user.getBody(`/leaderboard${query}`);
  return entries.find((entry) => entry.user.id === user.id);
}
