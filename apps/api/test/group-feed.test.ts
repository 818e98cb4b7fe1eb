import { expect, test } from 'vitest';
import { useTestApp } from './support/app';
import { createTrip, editTrip, getLedgerEntry } from './support/fixtures';
import {
  createExpense,
  createGroup,
  createGroupOfStrangers,
  createGroupPayment,
  createGroupTrip,
  getGroup,
  joinGroup,
  leaveGroup,
  removeMember,
} from './support/groups';
import { addFriend, createFriends, expectSuccess } from './support/users';

const app = await useTestApp();

/** The reply to `user`'s poll after `write`, from a ledger that they read before it. */
async function pollAfter(user, write) {
  const { changeSequence: since } = await user.getBody('/ledger');
  await write();
  const ledger = await user.getBody(`/ledger?since=${since}`);
  expect(ledger.changeSequence).toBeGreaterThan(since);
  return ledger;
}

/** `a` has created one entry of each kind with `b`. `c` is on none of them. */
async function createScenario() {
  const {
    group,
    members: [a, b, c],
  } = await createGroupOfStrangers(app, 3);
  await addFriend(a, b);
  const trip = await createGroupTrip(group, a, [b]);
  const expense = await createExpense(group, a, [b], 100);
  const payment = await createGroupPayment(group, b, a, 50);
  return { group, a, b, c, trip, expense, payment };
}

const LATER = { updatedAt: '2025-07-01T00:00:00.000Z' };

test('the ledger holds each group of the caller, with their net', async () => {
  const { group, b } = await createScenario();
  const { suggestedPayments, drivers, rates, ...expectedGroup } = await getGroup(b, group);
  expect((await b.getBody('/ledger')).groups).toEqual([{ ...expectedGroup, netCents: -650 }]);
});

test.each([
  ['a new trip', 'trips', ({ group, a, b }) => createGroupTrip(group, a, [b])],
  ['an edited trip', 'trips', ({ a, trip }) => editTrip(a, trip, { price: 2 })],
  ['a trip saved unchanged', 'trips', ({ a, trip }) => editTrip(a, trip, LATER)],
  ['a declined trip', 'trips', ({ b, trip }) => b.post(`/trips/${trip.id}/decline`)],
  ['a deleted trip', 'trips', ({ a, trip }) => a.delete(`/trips/${trip.id}`)],
  ['a new expense', 'expenses', ({ group, a, b }) => createExpense(group, a, [b], 100)],
  [
    'an expense saved unchanged',
    'expenses',
    ({ a, expense }) => a.patch(`/expenses/${expense.id}`, { ...expense, ...LATER }),
  ],
  ['a deleted expense', 'expenses', ({ a, expense }) => a.delete(`/expenses/${expense.id}`)],
  ['a new payment', 'settlements', ({ group, a, b }) => createGroupPayment(group, b, a, 50)],
  [
    'a voided payment',
    'settlements',
    ({ a, payment }) => a.post(`/settlements/${payment.id}/void`),
  ],
])('%s reaches a member who is not on it', async (_name, field, write) => {
  const scenario = await createScenario();
  const { changes } = await pollAfter(scenario.c, () => write(scenario));
  expect(changes).toEqual({
    trips: [],
    expenses: [],
    settlements: [],
    [field]: [expect.anything()],
  });
});

test('a trip that the member is on is listed once', async () => {
  const { group, a, b } = await createScenario();
  expect((await pollAfter(b, () => createGroupTrip(group, a, [b]))).changes.trips).toHaveLength(1);
});

test('recordIds finds every kind of entry', async () => {
  const { c, trip, expense, payment } = await createScenario();
  const { records } = await c.getBody(`/ledger?recordIds=${trip.id},${expense.id},${payment.id}`);
  expect(records).toMatchObject({
    trips: [{ id: trip.id }],
    expenses: [{ id: expense.id }],
    settlements: [payment],
  });
});

test.each([
  ['leaving', ({ group, c }) => leaveGroup(c, group)],
  ['being removed', ({ group, a, c }) => removeMember(a, group, c)],
  ['a trip that moves out of the group', ({ a, trip }) => editTrip(a, trip, { groupId: null })],
  ["a fellow member's new name", ({ b }) => b.patch('/me', { displayName: 'Renamed' })],
  ["a fellow member's deletion", ({ b }) => b.delete('/me')],
])("%s raises the member's sequence and resets their lists", async (_name, write) => {
  const scenario = await createScenario();
  expect((await pollAfter(scenario.c, () => write(scenario))).changes).toBeNull();
});

test('joining resets the lists of the joiner alone', async () => {
  const { group, a, c } = await createScenario();
  await leaveGroup(c, group);
  const { changeSequence } = await a.getBody('/ledger');
  expect((await pollAfter(c, () => joinGroup(c, group))).changes).toBeNull();
  expect((await a.getBody(`/ledger?since=${changeSequence}`)).changes).not.toBeNull();
});

test('more changes than the feed holds reset the lists', async () => {
  const { group, a, b, c } = await createScenario();
  const { changes } = await pollAfter(c, async () => {
    for (let index = 0; index < 101; index++) await createExpense(group, a, [b], 100);
  });
  expect(changes).toBeNull();
});

test('a creditor who is no friend shows payment details only to a debtor or a fellow member', async () => {
  const [creator, creditor] = await createFriends(app, 2);
  const {
    members: [debtor],
  } = await createGroupOfStrangers(app, 1);
  await addFriend(creator, debtor);
  const participants = [creditor, creator, debtor].map(({ id }) => ({
    userId: id,
    isDriver: id === creditor.id,
  }));
  await createTrip(creator, [], { participants });
  for (const user of [creditor, debtor])
    expectSuccess(await user.patch('/me', { paymentDetails: 'IBAN' }));
  const readDetails = async (viewer, user) => (await getLedgerEntry(viewer, user)).paymentDetails;

  expect([await readDetails(debtor, creditor), await readDetails(creditor, debtor)]).toEqual([
    'IBAN',
    null,
  ]);
  await createGroup(debtor, [creditor]);
  expect(await readDetails(creditor, debtor)).toBe('IBAN');
});
