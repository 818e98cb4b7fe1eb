import { randomUUID } from 'node:crypto';
import { LIMITS } from '@pitsplit/shared';
import { describe, expect, test } from 'vitest';
import { useTestApp } from '../support/app';
import { claimGuest, createClaimCode, previewInvite, sendClaim } from './requests';
import { buildParticipants, buildTrip, createTrip, getBalances } from '../support/fixtures';
import {
  buildExpense,
  createExpense,
  createGroup,
  createGroupGuest,
  createGroupOfStrangers,
  createGroupPayment,
  createGroupTrip,
  getGroup,
  getMember,
  getNets,
  joinGroup,
  leaveGroup,
  sendGroupPayment,
} from '../support/groups';
import { createGuest, createUser, expectRefusal, expectSuccess } from '../support/users';

const app = await useTestApp();

function sendGuest(member, group, overrides = {}) {
  const guest = { id: randomUUID(), displayName: 'Gran', groupId: group.id, ...overrides };
  return member.post('/guests', guest);
}

async function fillGroup(member, group) {
  const { members } = await getGroup(member, group);
  for (let count = members.length; count < LIMITS.groupMembers; count++) {
    await createGroupGuest(member, group, `Guest ${count}`);
  }
}

/** The guest owes 9.00: 4.00 for a trip that `a` drove, and 5.00 for a toll that `b` paid. */
async function createGroupWithGuest() {
  const { group, members } = await createGroupOfStrangers(app, 2);
  const [a, b] = members;
  const guest = await createGroupGuest(b, group);
  await createGroupTrip(group, a, [b, guest]);
  const expense = await createExpense(group, b, [a, guest], 1000);
  return { group, a, b, guest, expense };
}

describe("a group's guest", () => {
  test('is added by any member, and is on no one’s list of guests', async () => {
    const { group, a, b, guest } = await createGroupWithGuest();
    expect(await getMember(a, group, guest)).toMatchObject({ kind: 'guest', netCents: -900 });
    expect((await b.getBody('/ledger')).entries).toEqual([]);
  });

  test('is renamed by any member', async () => {
    const { group, a, b, guest } = await createGroupWithGuest();
    const { changeSequence } = await getGroup(b, group);
    expectSuccess(await a.patch(`/guests/${guest.id}`, { displayName: 'Nan' }));
    expect((await getMember(b, group, guest)).user.displayName).toBe('Nan');
    expect((await getGroup(b, group)).changeSequence).toBeGreaterThan(changeSequence);
  });

  test('is out of reach for a non-member', async () => {
    const { group, guest } = await createGroupWithGuest();
    const stranger = await createUser(app);
    for (const reply of [
      await sendGuest(stranger, group),
      await stranger.patch(`/guests/${guest.id}`, { displayName: 'Nan' }),
      await stranger.post(`/guests/${guest.id}/claim-code`),
    ]) {
      expectRefusal(reply, 404, 'not_found');
    }
  });

  test('is not removed through DELETE /guests', async () => {
    const { b, guest } = await createGroupWithGuest();
    expectRefusal(await b.delete(`/guests/${guest.id}`), 404, 'not_found');
  });

  test("needs a name that none of the group's guests has, when that is required", async () => {
    const { group, a } = await createGroupWithGuest();
    await createGuest(a, 'Pop');
    const options = { requireUniqueName: true };
    expectRefusal(await sendGuest(a, group, options), 409, 'duplicate_guest_name');
    expectSuccess(await sendGuest(a, group, { ...options, displayName: 'Pop' }));
  });

  test("counts toward the group's limit", async () => {
    const { group, a } = await createGroupWithGuest();
    await fillGroup(a, group);
    expectRefusal(await sendGuest(a, group), 409, 'group_full');
  });

  test('is created once by a repeated request', async () => {
    const { group, a } = await createGroupWithGuest();
    const id = randomUUID();
    expect(await sendGuest(a, group, { id })).toEqual(await sendGuest(a, group, { id }));
    expect((await getGroup(a, group)).members).toHaveLength(4);
  });

  test("cannot have someone else's guest as its source", async () => {
    const { group, a, b } = await createGroupWithGuest();
    const { id: sourceGuestId } = await createGuest(b);
    expectRefusal(await sendGuest(a, group, { sourceGuestId }), 404, 'not_found');
  });
});

describe('joining as a guest', () => {
  test("takes over the guest's net, and moves no other", async () => {
    const { group, a, b, guest } = await createGroupWithGuest();
    const netsBefore = await getNets(a, group, [a, b]);
    const claimant = await createUser(app);
    await joinGroup(claimant, group, { guestId: guest.id });
    expect(await getNets(a, group, [a, b, claimant, guest])).toEqual([
      ...netsBefore,
      -900,
      undefined,
    ]);
  });

  test("takes over the guest's entries and spend", async () => {
    const { group, a, guest } = await createGroupWithGuest();
    expectSuccess(await sendGroupPayment(a, group, guest, a, 100));
    const claimant = await createUser(app);
    await joinGroup(claimant, group, { guestId: guest.id });

    const { items } = await claimant.getBody(`/groups/${group.id}/entries`);
    expect(items).toHaveLength(3);
    expect(JSON.stringify(items)).not.toContain(guest.id);
    expect((await claimant.getBody('/leaderboard')).entries).toMatchObject([
      { tripCount: 1, spendCents: 900 },
    ]);
  });

  test('works in a full group', async () => {
    const { group, a, guest } = await createGroupWithGuest();
    await fillGroup(a, group);
    const { members } = await joinGroup(await createUser(app), group, { guestId: guest.id });
    expect(members).toHaveLength(LIMITS.groupMembers);
  });

  test('merges the guest with an existing member, without their payments to each other', async () => {
    const { group, a, b, guest } = await createGroupWithGuest();
    await createGroupTrip(group, b, [], { participants: buildParticipants([b, guest], []) });
    await createGroupPayment(group, b, guest, 250);
    await joinGroup(b, group, { guestId: guest.id });

    expect(await getMember(a, group, b)).toMatchObject({
      paidCents: 2200,
      shareCents: 2500,
      sentCents: 0,
      receivedCents: 0,
      driverTripCount: 1,
    });
  });

  test('lets one of two simultaneous claimants in', async () => {
    const { group, a, guest } = await createGroupWithGuest();
    const claimants = [await createUser(app), await createUser(app)];
    const body = { code: group.joinCode, guestId: guest.id };
    const replies = await Promise.all(claimants.map((user) => user.post('/groups/join', body)));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 404]);
    expect((await getGroup(a, group)).members).toHaveLength(3);
  });

  test("refuses another group's guest, and an account", async () => {
    const { group, a } = await createGroupWithGuest();
    const { guest } = await createGroupWithGuest();
    const claimant = await createUser(app);
    for (const { id: guestId } of [guest, a]) {
      const reply = await claimant.post('/groups/join', { code: group.joinCode, guestId });
      expectRefusal(reply, 404, 'not_found');
    }
  });

  test('redirects the writes that were queued for the guest', async () => {
    const { group, a, guest } = await createGroupWithGuest();
    const claimant = await createUser(app);
    await joinGroup(claimant, group, { guestId: guest.id });
    expectSuccess(await a.post('/trips', buildTrip(a, [guest], { groupId: group.id })));
    expectSuccess(await a.post('/expenses', buildExpense(group, a, [guest], 50)));
    expectSuccess(await sendGroupPayment(a, group, guest, a, 1000));
    expect(await getNets(a, group, [claimant])).toEqual([-550]);
  });

  test('notifies the members', async () => {
    const { group, a, guest } = await createGroupWithGuest();
    await joinGroup(await createUser(app), group, { guestId: guest.id });
    expect((await a.getBody('/notifications')).items[0].type).toBe('guest_claimed');
  });
});

describe("the claim code of a group's guest", () => {
  test('admits the claimant without a friendship', async () => {
    const { group, b, guest } = await createGroupWithGuest();
    const claimant = await createUser(app);
    expect(await claimGuest(claimant, b, guest)).toEqual({ guest, groupId: group.id });
    expect(await claimant.getBody('/ledger')).toMatchObject({
      entries: [],
      groups: [{ id: group.id, netCents: -900 }],
    });
  });

  test('expires when its creator leaves', async () => {
    const { group, members } = await createGroupOfStrangers(app, 2);
    const code = await createClaimCode(members[1], await createGroupGuest(members[0], group));
    await leaveGroup(members[1], group);
    expectRefusal(await sendClaim(members[1], code), 404, 'unknown_invite_code');
  });
});

describe("an account's guest who was ticked into a group", () => {
  async function createLinkedGuests() {
    const [owner, member] = [await createUser(app), await createUser(app)];
    const ownGuest = await createGuest(owner);
    await createTrip(owner, [ownGuest]);
    const group = await createGroup(member, [owner]);
    const groupGuest = expectSuccess(await sendGuest(owner, group, { sourceGuestId: ownGuest.id }));
    await createExpense(group, member, [groupGuest], 250);
    return { owner, ownGuest, group, groupGuest, claimant: await createUser(app) };
  }

  test('is previewed with the net in that group', async () => {
    const { owner, ownGuest, group, claimant } = await createLinkedGuests();
    const { body } = await previewInvite(claimant, await createClaimCode(owner, ownGuest));
    expect(body.groups).toEqual([{ id: group.id, name: 'Alps', currency: 'USD', netCents: -250 }]);
  });

  test('is claimed in the group too', async () => {
    const { owner, ownGuest, group, claimant } = await createLinkedGuests();
    await claimGuest(claimant, owner, ownGuest);
    expect(await getBalances(owner, claimant)).toEqual({ USD: 600 });
    expect(await getNets(owner, group, [claimant])).toEqual([-250]);
  });

  test('is not claimed in a group that the owner has left', async () => {
    const { owner, ownGuest, group, claimant } = await createLinkedGuests();
    await leaveGroup(owner, group);
    await claimGuest(claimant, owner, ownGuest);
    expect((await claimant.getBody('/ledger')).groups).toEqual([]);
  });

  test("keeps their private history when the group's guest is claimed", async () => {
    const { owner, ownGuest, group, groupGuest, claimant } = await createLinkedGuests();
    await joinGroup(claimant, group, { guestId: groupGuest.id });
    expect(await getBalances(owner, ownGuest)).toEqual({ USD: 600 });
    expect((await claimant.getBody('/trips')).trips).toEqual([]);
  });
});
