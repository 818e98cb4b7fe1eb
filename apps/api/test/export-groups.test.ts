import { describe, expect, test } from 'vitest';
import { exportRows, sumColumn } from './export-rows';
import { useTestApp } from './support/app';
import { createTrip } from './support/fixtures';
import {
  createExpense,
  createGroup,
  createGroupGuest,
  createGroupOfStrangers,
  createGroupPayment,
  createGroupTrip,
  getGroup,
  leaveGroup,
} from './support/groups';
import { createFriends, createUser, expectRefusal, expectSuccess } from './support/users';

const app = await useTestApp();

describe('a group with every kind of entry', async () => {
  const { group, members } = await createGroupOfStrangers(app, 3, { currency: 'EUR' });
  const [a, b, c] = members;
  const guest = await createGroupGuest(a, group, '=Gran');
  await createGroupTrip(group, a, [b, c, guest]);
  await createGroupTrip(group, b, [c], { currency: 'CHF', convertedTotalCents: 1277 });
  expectSuccess(await a.delete(`/trips/${(await createGroupTrip(group, a, [b])).id}`));
  await createExpense(group, b, members, 4000, { currency: 'CHF', convertedTotalCents: 4254 });
  await createExpense(group, a, members, -1000, { title: '=Refund' });
  const declined = await createExpense(group, a, members, 900);
  expectSuccess(await c.post(`/expenses/${declined.id}/decline`));
  expectSuccess(await b.delete(`/expenses/${(await createExpense(group, b, members, 500)).id}`));
  await createGroupPayment(group, c, b, 700);
  expectSuccess(
    await a.post(`/settlements/${(await createGroupPayment(group, a, b, 50)).id}/void`),
  );

  const summary = await getGroup(a, group);
  const rows = await exportRows(c, `?groupId=${group.id}`);

  test("the cost and distance columns add up to the group's totals", () => {
    expect([sumColumn(rows, 'Cost'), sumColumn(rows, 'Distance (km)')]).toEqual([
      summary.totalCents / 100,
      summary.totalKm,
    ]);
  });

  test("each member's columns add up to their share and their net", () => {
    const sumMemberColumns = ({ user }) =>
      ['Share', 'Net'].map((figure) => sumColumn(rows, `${figure}: ${user.displayName}`));
    expect(summary.members.map(sumMemberColumns)).toEqual(
      summary.members.map(({ shareCents, netCents }) => [shareCents / 100, netCents / 100]),
    );
  });

  test('the payment column leaves out a voided payment', () => {
    expect(sumColumn(rows, 'Payment')).toBe(7);
  });

  test('conversions and declines are noted', () => {
    expect(rows.map((row) => row.Notes)).toEqual(
      expect.arrayContaining(['Converted from 40 CHF', `Declined by ${c.displayName}`]),
    );
  });

  test('a title stays text', () => {
    expect(rows).toContainEqual(expect.objectContaining({ Description: "'=Refund", Cost: '-10' }));
  });

  test("a member's own file adds up to their share and their net", async () => {
    for (const member of members) {
      const ownRows = (await exportRows(member)).filter((row) => row.Group === group.name);
      const { shareCents, netCents } = summary.members.find(({ user }) => user.id === member.id);
      expect([sumColumn(ownRows, 'Your share'), sumColumn(ownRows, 'Owed to you')]).toEqual([
        shareCents / 100,
        netCents / 100,
      ]);
    }
  });

  test('a non-member gets 404', async () => {
    const stranger = await createUser(app);
    expectRefusal(await stranger.get(`/export?groupId=${group.id}`), 404, 'not_found');
  });
});

describe('after a member has left', async () => {
  const { group, members } = await createGroupOfStrangers(app, 2);
  const [a, b] = members;
  await createGroupTrip(group, a, [b]);
  await createGroupPayment(group, b, a, 600);
  await leaveGroup(b, group);

  test('they get 404', async () => {
    expectRefusal(await b.get(`/export?groupId=${group.id}`), 404, 'not_found');
  });

  test("the group's file keeps their columns", async () => {
    const rows = await exportRows(a, `?groupId=${group.id}`);
    expect(sumColumn(rows, `Share: ${b.displayName}`)).toBe(6);
  });

  test('their own file keeps the trip, with nothing owed', async () => {
    expect(await exportRows(b)).toMatchObject([
      { Group: 'A former group', 'Your share': '6', 'Owed to you': '' },
    ]);
  });
});

test("a pair's file has no entry of a group", async () => {
  const [a, b] = await createFriends(app, 2);
  const group = await createGroup(a, [b]);
  await createGroupTrip(group, a, [b]);
  await createGroupPayment(group, b, a, 100);
  const { id } = await createTrip(a, [b]);
  expect(await exportRows(a, `?userId=${b.id}`)).toMatchObject([{ 'Entry id': id }]);
});

test('a group of several batches has each entry once', async () => {
  const { group, members } = await createGroupOfStrangers(app, 1);
  for (let index = 0; index < 105; index++) await createExpense(group, members[0], members, 100);
  expect(sumColumn(await exportRows(members[0], `?groupId=${group.id}`), 'Cost')).toBe(105);
});
