import { expect, test } from 'vitest';
import { useTestApp } from './support/app';
import { dumpDatabase } from './support/database';
import { createSettlement, createTrip, readAllPages } from './support/fixtures';
import {
  buildGroupPayment,
  createExpense,
  createGroup,
  createGroupGuest,
  createGroupOfStrangers,
  createGroupPayment,
  createGroupTrip,
  leaveGroup,
} from './support/groups';
import { createFriends, expectSuccess } from './support/users';

const app = await useTestApp();

const getJuneTime = (day: number) => `2025-06-${String(day).padStart(2, '0')}T12:00:00Z`;

async function listHistoryIds(user, query = '', limit = 20) {
  const items = await readAllPages(user, `/history?limit=${limit}&${query}`, 'items');
  return items.map((item) => item[item.type].id);
}

async function payInGroup(group, payer, payee, day: number) {
  const input = buildGroupPayment(group, payer, payee, 100, { paidAt: getJuneTime(day) });
  return expectSuccess(await payer.post('/settlements', input));
}

const [a, b, c] = await createFriends(app, 3);
const alps = await createGroup(a, [b, c]);
const coast = await createGroup(a, [b]);
const entries = {
  pairTrip: await createTrip(a, [b], { tripAt: getJuneTime(1) }),
  pairPayment: await createSettlement(b, a, 100, { paidAt: getJuneTime(2) }),
  alpsTrip: await createGroupTrip(alps, b, [a], { tripAt: getJuneTime(3) }),
  paidExpense: await createExpense(alps, a, [c], 100, { spentAt: getJuneTime(4), title: 'Fähre' }),
  alpsPayment: await payInGroup(alps, a, c, 5),
  coastTrip: await createGroupTrip(coast, a, [b], { tripAt: getJuneTime(6) }),
  sharedExpense: await createExpense(coast, b, [a, b], 100, { spentAt: getJuneTime(7) }),
  coastPayment: await payInGroup(coast, b, a, 8),
};
await createGroupTrip(alps, b, [c]);
await createExpense(alps, b, [c], 100);
await createGroupPayment(alps, b, c, 100);

const getIds = (names: string[]) => names.map((name) => entries[name].id);

test.each([1, 3, 20])("pages of %i list only the caller's entries, newest first", async (limit) => {
  expect(await listHistoryIds(a, '', limit)).toEqual(getIds(Object.keys(entries).reverse()));
});

test.each([
  ['a group', `groupId=${alps.id}`, ['alpsPayment', 'paidExpense', 'alpsTrip']],
  ['a user', `userId=${c.id}`, ['alpsPayment', 'paidExpense']],
  ['a group and a user', `groupId=${alps.id}&userId=${b.id}`, ['alpsTrip']],
  ['a role', 'role=driver', ['coastTrip', 'pairTrip']],
  ['a group and a role', `groupId=${alps.id}&role=driver`, []],
  ['a title', 'q=FAHRE', ['paidExpense']],
  ['a kind', 'q=toll', ['sharedExpense', 'paidExpense']],
  ['a group and a location', `groupId=${coast.id}&q=malbun`, ['coastTrip']],
  ['a group, a user and a location', `groupId=${alps.id}&userId=${b.id}&q=malbun`, ['alpsTrip']],
  [
    'inclusive dates',
    `from=${getJuneTime(2)}&to=${getJuneTime(4)}`,
    ['paidExpense', 'alpsTrip', 'pairPayment'],
  ],
])('filters by %s', async (_name, query, expectedNames) => {
  expect(await listHistoryIds(a, query)).toEqual(getIds(expectedNames));
});

test('finds the expenses behind more unrelated ones than the scan reads', async () => {
  const { group, members } = await createGroupOfStrangers(app, 3);
  const [payer, frequent, rare] = members;
  const oldest = await createExpense(group, payer, [rare], 100, {
    spentAt: getJuneTime(1),
    title: 'Ferry',
  });
  for (let index = 0; index < 21; index++) await createExpense(group, payer, [frequent], 100);

  expect(await listHistoryIds(rare, '', 1)).toEqual([oldest.id]);
  expect(await listHistoryIds(payer, `userId=${rare.id}`, 1)).toEqual([oldest.id]);
  expect(await listHistoryIds(payer, 'q=ferry', 1)).toEqual([oldest.id]);
});

test("a former member keeps their trips, and none of the group's expenses or payments", async () => {
  const { group, members } = await createGroupOfStrangers(app, 2);
  const [owner, leaver] = members;
  const trip = await createGroupTrip(group, owner, [leaver]);
  await createExpense(group, owner, [leaver], 100);
  await createGroupPayment(group, leaver, owner, 700);
  await leaveGroup(leaver, group);

  for (const query of ['', `groupId=${group.id}`, `userId=${owner.id}`]) {
    expect(await leaver.getBody(`/history?limit=1&${query}`)).toMatchObject({
      items: [{ trip: { id: trip.id } }],
      nextCursor: null,
    });
  }
});

test("a claimant's history gains the guest's expenses", async () => {
  const { group, members } = await createGroupOfStrangers(app, 2);
  const [owner, claimant] = members;
  const guest = await createGroupGuest(owner, group);
  const expense = await createExpense(group, owner, [guest], 100);
  const { code } = expectSuccess(await owner.post(`/guests/${guest.id}/claim-code`));
  expectSuccess(await claimant.post('/guests/claim', { code }));
  expect(await listHistoryIds(claimant)).toEqual([expense.id]);
});

test("deleting an account erases its expenses' search text", async () => {
  const { group, members } = await createGroupOfStrangers(app, 2);
  await createExpense(group, members[0], members, 100, { title: 'Zanzibar' });
  expectSuccess(await members[0].delete('/me'));
  expect(await dumpDatabase(app)).not.toMatch(/zanzibar/i);
});
