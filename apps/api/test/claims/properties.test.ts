import fc from 'fast-check';
import { expect, test } from 'vitest';
import { useTestApp } from '../support/app';
import { claimGuest } from './requests';
import { queryRows } from '../support/database';
import { buildSettlement, buildTrip, editTrip } from '../support/fixtures';
import { buildExpense, createGroup, createGroupGuest } from '../support/groups';
import { listBalanceSums } from '../support/movements';
import { createFriends, createGuest, expectSuccess } from '../support/users';

const app = await useTestApp();

/** Three accounts and two guests. The first account creates every entry. */
const ACCOUNT_COUNT = 3;
const USER_COUNT = 5;

const entryArbitrary = fc.record({
  roles: fc.array(
    fc.record({
      isPresent: fc.nat(3).map((value) => value > 0),
      isDriver: fc.boolean(),
      isOneWay: fc.boolean(),
      shareCount: fc.integer({ min: 1, max: 3 }),
      isDeclined: fc.nat(4).map((value) => value === 0),
    }),
    { minLength: USER_COUNT, maxLength: USER_COUNT },
  ),
  costCents: fc.integer({ min: 1, max: 5000 }),
  payerIndex: fc.nat(USER_COUNT - 1),
  isExpense: fc.boolean(),
});

const scenarioArbitrary = fc.record({
  entries: fc.array(entryArbitrary, { minLength: 3, maxLength: 5 }),
  payeeIndexes: fc.subarray([0, 1, 2, 4]),
});

/** The guest to be claimed is on every entry. Outside a group, so is the creator. */
function listRoles(users, { roles }, group) {
  return roles
    .map((role, index) => ({ ...role, user: users[index], index }))
    .filter(
      ({ isPresent, index }) => isPresent || index === ACCOUNT_COUNT || (index === 0 && !group),
    );
}

function buildEntry(users, entry, group) {
  const roles = listRoles(users, entry, group);
  const payer = roles[entry.payerIndex % roles.length].user;
  if (group && entry.isExpense) {
    const shares = roles.map(({ user, shareCount }) => ({ userId: user.id, weight: shareCount }));
    return {
      path: '/expenses',
      input: buildExpense(group, payer, [], entry.costCents, { shares }),
    };
  }
  const participants = roles.map(({ user, isDriver, isOneWay, shareCount }) => {
    const isDriving = isDriver || user === payer;
    return { userId: user.id, isDriver: isDriving, isOneWay: isOneWay && !isDriving, shareCount };
  });
  const overrides = { participants, fuelCostOverrideCents: entry.costCents, groupId: group?.id };
  return { path: '/trips', input: buildTrip(payer, [], overrides) };
}

async function createEntries(users, entries, group) {
  const records = [];
  for (const entry of entries) {
    const { path, input } = buildEntry(users, entry, group);
    expectSuccess(await users[0].post(path, input));
    const url = `${path}/${input.id}`;
    for (const { user, index, isDeclined } of listRoles(users, entry, group)) {
      const canDecline = index > 0 && index < ACCOUNT_COUNT;
      if (isDeclined && canDecline) expectSuccess(await user.post(`${url}/decline`));
    }
    records.push({ url, input });
  }
  return records;
}

/** Payments of the guest. Outside a group, one that exceeds the debt is refused and has no effect. */
async function createPayments(users, payeeIndexes: number[], group) {
  const settlementIds = [];
  for (const index of payeeIndexes) {
    const input = buildSettlement(users[ACCOUNT_COUNT], users[index], 7, { groupId: group?.id });
    const { status, body } = await users[0].post('/settlements', input);
    if (status === 200) settlementIds.push(input.id);
    else expect(body.code).toBe('overpayment');
  }
  return settlementIds;
}

/** Each user's total, from the stored balances and nets. */
async function listPositions(users): Promise<number[]> {
  const rows = await queryRows(
    app,
    `select (select coalesce(sum(net_cents), 0) from user_balances where user_id = id)::integer
       + (select coalesce(sum(net_cents), 0) from group_members where user_id = id)::integer as cents
     from unnest($1::uuid[]) with ordinality as u (id, index) order by index`,
    [users.map(({ id }) => id)],
  );
  return rows.map(({ cents }) => cents);
}

async function createUsers(isInGroup: boolean) {
  const accounts = await createFriends(app, ACCOUNT_COUNT);
  const [creator, ...others] = accounts;
  const group = isInGroup ? await createGroup(creator, others) : undefined;
  const addGuest = (name) =>
    group ? createGroupGuest(creator, group, name) : createGuest(creator, name);
  return { users: [...accounts, await addGuest('Gran'), await addGuest('Pop')], group };
}

/** Sends each record back as the app's form would, with a new label and the same split. */
async function editLabels(creator, records) {
  for (const { url, input } of records) {
    const { participants, payerIds, shares, payerId, splitMode } = await creator.getBody(url);
    expectSuccess(
      await (participants
        ? editTrip(creator, input, { participants, payerIds, note: 'Edited' })
        : creator.patch(url, { ...input, shares, payerId, splitMode, title: 'Edited' })),
    );
  }
}

test.each([
  ['between friends', false],
  ['in a group', true],
])(
  'a claim %s moves no third party, nor does a later edit or deletion of its entries',
  async (_name, isInGroup) => {
    for (const { entries, payeeIndexes } of fc.sample(scenarioArbitrary, {
      seed: 14,
      numRuns: 8,
    })) {
      const { users, group } = await createUsers(isInGroup);
      const [creator, claimant, , guest] = users;
      const records = await createEntries(users, entries, group);
      const settlementIds = await createPayments(users, payeeIndexes, group);
      const [creatorCents, claimantCents, otherCents, guestCents, otherGuestCents] =
        await listPositions(users);
      const expected = [creatorCents, claimantCents + guestCents, otherCents, 0, otherGuestCents];

      await claimGuest(claimant, creator, guest);
      expect(await listPositions(users)).toEqual(expected);

      await editLabels(creator, records);
      expect(await listPositions(users)).toEqual(expected);

      for (const { url } of records) expectSuccess(await creator.delete(url));
      for (const id of settlementIds) await claimant.post(`/settlements/${id}/void`);
      expect(await listPositions(users)).toEqual([0, 0, 0, 0, 0]);
      expect((await claimant.getBody('/leaderboard')).entries).toEqual(
        Array(ACCOUNT_COUNT).fill(expect.objectContaining({ tripCount: 0, spendCents: 0 })),
      );
    }
    const sums = await listBalanceSums(app);
    expect(sums.filter(({ netCents, movedCents }) => netCents !== movedCents)).toEqual([]);
  },
  60_000,
);
