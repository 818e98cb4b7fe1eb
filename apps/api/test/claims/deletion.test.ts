import { expect, test } from 'vitest';
import { useTestApp } from '../support/app';
import { dumpDatabase } from '../support/database';
import { createTrip, getBalances } from '../support/fixtures';
import {
  createExpense,
  createGroupGuest,
  createGroupOfStrangers,
  getNets,
  joinGroup,
} from '../support/groups';
import { createGuest, createUser, expectRefusal, expectSuccess } from '../support/users';
import { claimGuest, createClaimCode, sendClaim } from './requests';

const app = await useTestApp();

test("deleting a claimant's account erases the name of the account's guest that they were", async () => {
  const [owner, claimant] = [await createUser(app), await createUser(app)];
  const guest = await createGuest(owner, 'Own guest name');
  await createTrip(owner, [guest]);
  await claimGuest(claimant, owner, guest);
  expectSuccess(await claimant.delete('/me'));

  expect(await dumpDatabase(app)).not.toContain(guest.displayName);
  expect(await getBalances(owner, claimant)).toEqual({ USD: 600 });
});

test("deleting a claimant's account erases the name of the group's guest that they were", async () => {
  const { group, members } = await createGroupOfStrangers(app, 1);
  const [owner, claimant] = [members[0], await createUser(app)];
  const guest = await createGroupGuest(owner, group, 'Group guest name');
  await createExpense(group, owner, [guest], 500);
  await joinGroup(claimant, group, { guestId: guest.id });
  expectSuccess(await claimant.delete('/me'));

  expect(await dumpDatabase(app)).not.toContain(guest.displayName);
  expect(await getNets(owner, group, [claimant, guest])).toEqual([-500, undefined]);
});

test("the claim code of a group's guest expires with its creator's account", async () => {
  const { group, members } = await createGroupOfStrangers(app, 2);
  const [owner, inviter] = members;
  const code = await createClaimCode(inviter, await createGroupGuest(owner, group));
  expectSuccess(await inviter.delete('/me'));

  expectRefusal(await sendClaim(await createUser(app), code), 404, 'unknown_invite_code');
});
