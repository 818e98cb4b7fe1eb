import { randomUUID } from 'node:crypto';
import { buildSettlement, buildTrip } from './fixtures';
import { createFriends, createGuest, createUser, expectSuccess } from './users';

export function buildGroup(overrides = {}) {
  return { id: randomUUID(), name: 'Alps', currency: 'USD', fuelSource: 'distance', ...overrides };
}

export async function joinGroup(user, group, overrides = {}) {
  return expectSuccess(await user.post('/groups/join', { code: group.joinCode, ...overrides }));
}

/** A group that `owner` creates, and that `members` join in order. */
export async function createGroup(owner, members = [], overrides = {}) {
  const group = expectSuccess(await owner.post('/groups', buildGroup(overrides)));
  for (const member of members) await joinGroup(member, group);
  return group;
}

/** A group of accounts who are not friends. `members` is in userId order, and the first owns it. */
export async function createGroupOfStrangers(app, memberCount: number, overrides = {}) {
  const members = [];
  for (let index = 0; index < memberCount; index++) {
    members.push(await createUser(app, `Member ${index}`));
  }
  members.sort((a, b) => (a.id < b.id ? -1 : 1));
  return { group: await createGroup(members[0], members.slice(1), overrides), members };
}

export async function createGroupGuest(member, group, displayName = 'Gran') {
  const guest = { id: randomUUID(), displayName, groupId: group.id };
  return expectSuccess(await member.post('/guests', guest));
}

/** A toll that `payer` paid, split equally among `sharers`. */
export function buildExpense(group, payer, sharers, amountCents: number, overrides = {}) {
  return {
    id: randomUUID(),
    groupId: group.id,
    kind: 'toll',
    title: 'Tunnel',
    amountCents,
    currency: group.currency,
    payerId: payer.id,
    shares: sharers.map(({ id }) => ({ userId: id, weight: 1 })),
    spentAt: '2025-06-15T12:00:00+02:00',
    updatedAt: '2025-06-15T10:00:00.000Z',
    ...overrides,
  };
}

/** Creates an expense as its payer, and returns the request body for later edits. */
export async function createExpense(group, payer, sharers, amountCents: number, overrides = {}) {
  const input = buildExpense(group, payer, sharers, amountCents, overrides);
  expectSuccess(await payer.post('/expenses', input));
  return input;
}

/** Creates a trip of 12.00 as its driver, and returns the request body for later edits. */
export async function createGroupTrip(group, driver, riders, overrides = {}) {
  const input = buildTrip(driver, riders, {
    groupId: group.id,
    currency: group.currency,
    ...overrides,
  });
  expectSuccess(await driver.post('/trips', input));
  return input;
}

export function buildGroupPayment(group, payer, payee, amountCents: number, overrides = {}) {
  const groupFields = { groupId: group.id, currency: group.currency };
  return buildSettlement(payer, payee, amountCents, { ...groupFields, ...overrides });
}

/** Records a payment as `recorder`, who has seen all of the group's earlier ones. */
export async function sendGroupPayment(recorder, group, payer, payee, amountCents: number) {
  const { changeSequence: ledgerSequence } = await recorder.getBody('/ledger');
  const input = buildGroupPayment(group, payer, payee, amountCents, { ledgerSequence });
  return recorder.post('/settlements', input);
}

/** Records a payment as its payer. */
export async function createGroupPayment(group, payer, payee, amountCents: number) {
  return expectSuccess(await sendGroupPayment(payer, group, payer, payee, amountCents));
}

export const getGroup = (viewer, group) => viewer.getBody(`/groups/${group.id}`);

export function removeMember(user, group, member, headers?) {
  return user.delete(`/groups/${group.id}/members/${member.id}`, headers);
}

export async function leaveGroup(member, group) {
  expectSuccess(await removeMember(member, group, member));
}

export async function getMember(viewer, group, member) {
  return (await getGroup(viewer, group)).members.find(({ user }) => user.id === member.id);
}

/** The nets of `members`, in their order. Undefined for one whom the group does not list. */
export async function getNets(viewer, group, members) {
  const listedMembers = (await getGroup(viewer, group)).members;
  return members.map(({ id }) => listedMembers.find(({ user }) => user.id === id)?.netCents);
}

/** Five friends, each with a `guest`, in one group that has three `guests` of its own. */
export async function createFriendGroup(app) {
  const users = await createFriends(app, 5);
  for (const user of users) user.guest = await createGuest(user);
  const group = { ...(await createGroup(users[0], users.slice(1))), guests: [] };
  for (const name of ['Gran', 'Nan', 'Pop'])
    group.guests.push(await createGroupGuest(users[0], group, name));
  return { users, group };
}
