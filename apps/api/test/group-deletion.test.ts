import { expect, test } from 'vitest';
import { useTestApp } from './support/app';
import { dumpDatabase } from './support/database';
import { buildParticipants } from './support/fixtures';
import {
  buildExpense,
  createExpense,
  createGroupGuest,
  createGroupOfStrangers,
  createGroupPayment,
  createGroupTrip,
  getGroup,
  getMember,
  getNets,
  leaveGroup,
} from './support/groups';
import { expectRefusal, expectSuccess } from './support/users';

const app = await useTestApp();

let scenarioCount = 0;

/** `a` has created every kind of entry, each text of which holds `secret`. `b`'s net is 0. */
async function createScenario() {
  const secret = `Secret ${++scenarioCount}.`;
  const {
    group,
    members: [a, b],
  } = await createGroupOfStrangers(app, 2, { name: `${secret} group` });
  const guest = await createGroupGuest(a, group, `${secret} guest`);
  expectSuccess(await a.patch('/me', { paymentDetails: `${secret} details` }));
  const trip = await createGroupTrip(group, a, [], {
    originLabel: `${secret} origin`,
    note: `${secret} note`,
    participants: buildParticipants([b], [guest]),
  });
  const expense = await createExpense(group, a, [guest], 100, { title: `${secret} title` });
  expectSuccess(await a.patch(`/expenses/${expense.id}`, { ...expense, amountCents: 200 }));
  await createGroupPayment(group, a, b, 600);
  async function listSecrets() {
    const matches = (await dumpDatabase(app)).matchAll(new RegExp(`${secret} (\\w+)`, 'g'));
    return [...new Set([...matches].map(([, name]) => name))].sort();
  }
  return { group, a, b, guest, trip, listSecrets };
}

const deleteAccount = async (user) => expectSuccess(await user.delete('/me'));

test('a deleted account stays a member as RETIRED PLAYER, with its net', async () => {
  const { group, a, b, guest } = await createScenario();
  await deleteAccount(a);
  expect(await getMember(b, group, a)).toMatchObject({
    user: { displayName: 'RETIRED PLAYER' },
    kind: 'deleted',
    isFormer: false,
  });
  expect(await getNets(b, group, [a, b, guest])).toEqual([800, 0, -800]);
});

test('ownership passes on', async () => {
  const { group, a, b } = await createScenario();
  await deleteAccount(a);
  expect((await getGroup(b, group)).ownerId).toBe(b.id);
});

test("the account's texts are erased, and the group's stay", async () => {
  const { a, listSecrets } = await createScenario();
  await deleteAccount(a);
  expect(await listSecrets()).toEqual(['group', 'guest']);
});

test('a payment between two deleted members stays in the timeline', async () => {
  const {
    group,
    members: [a, b, c],
  } = await createGroupOfStrangers(app, 3);
  await createGroupPayment(group, a, b, 100);
  for (const user of [a, b]) await deleteAccount(user);
  expect((await c.getBody(`/groups/${group.id}/entries`)).items).toHaveLength(1);
});

test('nothing is left of a group whose accounts are deleted at once', async () => {
  const { group, a, b, listSecrets } = await createScenario();
  await Promise.all([a, b].map(deleteAccount));
  expect(await listSecrets()).toEqual([]);
  expect(await dumpDatabase(app)).not.toContain(group.id);
});

test('a group without an account loses its texts, and a former member keeps their trip', async () => {
  const { group, a, b, trip, listSecrets } = await createScenario();
  await leaveGroup(b, group);
  await deleteAccount(a);
  expect(await listSecrets()).toEqual([]);
  expect((await b.getBody('/trips')).trips).toMatchObject([{ id: trip.id, totalCost: 1200 }]);
});

test("its rows go with the last former member's account", async () => {
  const { group, a, b } = await createScenario();
  await leaveGroup(b, group);
  for (const user of [a, b]) await deleteAccount(user);
  expect(await dumpDatabase(app)).not.toContain(group.id);
});

test('a deleted member cannot be put on a new expense', async () => {
  const { group, members } = await createGroupOfStrangers(app, 2);
  const [a, b] = members;
  expectSuccess(await b.delete('/me'));
  const input = buildExpense(group, a, members, 1000);
  expectRefusal(await a.post('/expenses', input), 409, 'not_group_member');
});
