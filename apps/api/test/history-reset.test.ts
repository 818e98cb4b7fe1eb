import { describe, expect, test } from 'vitest';
import { useTestApp } from './support/app';
import { createTrip } from './support/fixtures';
import { addFriend, createGuest, createUser, expectSuccess } from './support/users';

const app = await useTestApp();

/** `rider` and `otherRider` are not friends, and have shared a free trip with the owner's guest. */
async function createContacts() {
  const [owner, rider, otherRider, stranger] = await Promise.all(
    Array.from({ length: 4 }, () => createUser(app)),
  );
  await addFriend(owner, rider);
  await addFriend(owner, otherRider);
  const guest = await createGuest(owner);
  await createTrip(owner, [rider, otherRider, guest], { fuelCostOverrideCents: 0 });
  return { owner, rider, otherRider, stranger, guest };
}

/** True when, after `sendWrite`, the change feed makes `viewer` drop their cached lists. */
async function isHistoryReset(viewer, sendWrite) {
  const { changeSequence } = await viewer.getBody('/ledger');
  expectSuccess(await sendWrite());
  return (await viewer.getBody(`/ledger?since=${changeSequence}`)).changes === null;
}

describe.each([
  ['deleting an account', ({ otherRider }) => otherRider.delete('/me')],
  ["deleting a guest's owner", ({ owner }) => owner.delete('/me')],
  ['renaming an account', ({ otherRider }) => otherRider.patch('/me', { displayName: 'New' })],
  [
    'renaming a guest',
    ({ owner, guest }) => owner.patch(`/guests/${guest.id}`, { displayName: 'New' }),
  ],
  ['removing a guest', ({ owner, guest }) => owner.delete(`/guests/${guest.id}`)],
])('%s', (_description, sendWrite) => {
  test("resets a fellow participant's history", async () => {
    const contacts = await createContacts();
    expect(await isHistoryReset(contacts.rider, () => sendWrite(contacts))).toBe(true);
  });

  test("does not reset a stranger's history", async () => {
    const contacts = await createContacts();
    expect(await isHistoryReset(contacts.stranger, () => sendWrite(contacts))).toBe(false);
  });
});

test("a rename resets the user's own history", async () => {
  const { owner } = await createContacts();
  expect(await isHistoryReset(owner, () => owner.patch('/me', { displayName: 'New' }))).toBe(true);
});

test('saving an unchanged name resets no history', async () => {
  const { owner, rider } = await createContacts();
  const { displayName } = owner;
  expect(await isHistoryReset(rider, () => owner.patch('/me', { displayName }))).toBe(false);
});
