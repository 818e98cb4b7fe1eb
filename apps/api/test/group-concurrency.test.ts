import { LIMITS } from '@pitsplit/shared';
import { expect, test } from 'vitest';
import { useTestApp } from './support/app';
import {
  buildExpense,
  createGroup,
  createGroupGuest,
  createGroupOfStrangers,
  getGroup,
  getNets,
  removeMember,
} from './support/groups';
import { connectUser, useSecondInstance } from './support/instances';
import { createUser } from './support/users';

const ROUND_COUNT = 8;

const app = await useTestApp();
// One instance queues the writes of a user, so only two of them race for the database's locks.
const secondInstance = await useSecondInstance(app);

const sendInParallel = async (...requests) =>
  (await Promise.all(requests)).map(({ body }) => body?.code ?? 'accepted');

test('simultaneous joins fill a group only to its limit', async () => {
  const owner = await createUser(app);
  const group = await createGroup(owner);
  for (let count = 1; count < LIMITS.groupMembers - 2; count++)
    await createGroupGuest(owner, group);
  const joiners = await Promise.all(Array.from({ length: 6 }, () => createUser(app)));

  const outcomes = await sendInParallel(
    ...joiners.map((user, index) =>
      (index % 2 ? connectUser(secondInstance, user) : user).post('/groups/join', {
        code: group.joinCode,
      }),
    ),
  );
  expect(outcomes.sort()).toEqual([...Array(2).fill('accepted'), ...Array(4).fill('group_full')]);
  expect((await getGroup(owner, group)).members).toHaveLength(LIMITS.groupMembers);
});

test('of a leave and an expense that names the leaver, exactly one is accepted', async () => {
  for (let round = 0; round < ROUND_COUNT; round++) {
    const {
      group,
      members: [a, b],
    } = await createGroupOfStrangers(app, 2);
    const outcomes = await sendInParallel(
      a.post('/expenses', buildExpense(group, a, [b], 100)),
      removeMember(connectUser(secondInstance, b), group, b),
    );
    expect([...outcomes, ...(await getNets(a, group, [a, b]))]).toBeOneOf([
      ['accepted', 'open_balance', 100, -100],
      ['not_group_member', 'accepted', 0, undefined],
    ]);
  }
});

test('a join as the last member leaves finds an owned group, or none', async () => {
  for (let round = 0; round < ROUND_COUNT; round++) {
    const [owner, joiner] = [await createUser(app), await createUser(app)];
    const group = await createGroup(owner);
    const outcomes = await sendInParallel(
      connectUser(secondInstance, joiner).post('/groups/join', { code: group.joinCode }),
      removeMember(owner, group, owner),
    );
    const ownerIds = (await joiner.getBody('/ledger')).groups.map(({ ownerId }) => ownerId);
    expect([...outcomes, ...ownerIds]).toBeOneOf([
      ['accepted', 'accepted', joiner.id],
      ['unknown_invite_code', 'accepted'],
    ]);
  }
});
