import { describe, expect, test } from 'vitest';
import { WRONG_CODE_LIMITS } from '../../src/limits';
import { useTestApp } from '../support/app';
import { createClaimCode, previewInvite, sendClaim } from './requests';
import { dumpDatabase } from '../support/database';
import { buildParticipants, createTrip } from '../support/fixtures';
import { createExpense, createGroup, createGroupGuest } from '../support/groups';
import {
  createFriends,
  createGuest,
  createUser,
  expectRefusal,
  expectSuccess,
} from '../support/users';

const app = await useTestApp();

const toSummary = ({ id, displayName }) => ({ id, displayName });

describe("a friend's code", () => {
  test('names its owner, and changes nothing', async () => {
    const [inviter, user] = [await createUser(app, 'Bea'), await createUser(app)];
    const dumpBefore = await dumpDatabase(app);
    expect((await previewInvite(user, inviter.inviteCode.toLowerCase())).body).toEqual({
      type: 'friend',
      inviter: toSummary(inviter),
      isFriend: false,
    });
    expect(await dumpDatabase(app)).toBe(dumpBefore);
  });

  test('says that the two are friends', async () => {
    const [inviter, user] = await createFriends(app, 2);
    expect((await previewInvite(user, inviter.inviteCode)).body.isFriend).toBe(true);
  });

  test('is refused for its owner', async () => {
    const user = await createUser(app);
    expectRefusal(await previewInvite(user, user.inviteCode), 409, 'own_invite_code');
  });

  test('looks like an unknown one to a blocked user', async () => {
    const [inviter, user] = await createFriends(app, 2);
    expectSuccess(await inviter.post('/blocks', { userId: user.id }));
    expect(await previewInvite(user, inviter.inviteCode)).toEqual(
      await previewInvite(user, 'K7QM2X'),
    );
  });
});

describe("a group's code", () => {
  test("shows the group, its owner and its guests' nets", async () => {
    const owner = await createUser(app, 'Bea');
    const group = await createGroup(owner, [await createUser(app)]);
    const guest = await createGroupGuest(owner, group);
    await createExpense(group, owner, [owner, guest], 1000);
    expect((await previewInvite(await createUser(app), group.joinCode)).body).toEqual({
      type: 'group',
      inviter: toSummary(owner),
      group: {
        id: group.id,
        name: 'Alps',
        currency: 'USD',
        fuelSource: 'distance',
        memberCount: 3,
      },
      isMember: false,
      guests: [{ user: guest, netCents: -500 }],
    });
  });

  test('tells a member that they are one', async () => {
    const owner = await createUser(app);
    const { joinCode } = await createGroup(owner);
    expect((await previewInvite(owner, joinCode)).body.isMember).toBe(true);
  });
});

describe('a claim code', () => {
  test("shows the guest's balances with everyone but the caller, and stays usable", async () => {
    const [owner, claimant] = await createFriends(app, 2);
    const guest = await createGuest(owner);
    await createTrip(owner, [], { participants: buildParticipants([guest], [owner, claimant]) });
    const code = await createClaimCode(owner, guest);

    expect((await previewInvite(claimant, code)).body).toEqual({
      type: 'claim',
      inviter: toSummary(owner),
      guest,
      isGroupGuest: false,
      guestBalances: [
        { user: toSummary(owner), kind: 'account', balances: [{ currency: 'USD', netCents: 400 }] },
      ],
      groups: [],
    });
    expectSuccess(await sendClaim(claimant, code));
  });

  test('is unknown once it is used', async () => {
    const [owner, claimant] = await createFriends(app, 2);
    const code = await createClaimCode(owner, await createGuest(owner));
    expectSuccess(await sendClaim(claimant, code));
    expectRefusal(await previewInvite(claimant, code), 404, 'unknown_invite_code');
  });
});

test('wrong codes of every kind count toward the limit of adding a friend', async () => {
  const [user, inviter] = [await createUser(app), await createUser(app)];
  const wrongCodes = ['K7QM2X', 'K7QM2XAB', 'K7QM2XAB'.repeat(3)];
  for (let count = 0; count < WRONG_CODE_LIMITS.perAccount; count++) {
    expectRefusal(await previewInvite(user, wrongCodes[count % 3]), 404, 'unknown_invite_code');
  }
  expectRefusal(
    await user.post('/friends', { code: inviter.inviteCode }),
    429,
    'too_many_attempts',
  );
});

test('a code of another length is invalid', async () => {
  expectRefusal(await previewInvite(await createUser(app), 'K7QM2XA'), 400, 'validation_failed');
});
