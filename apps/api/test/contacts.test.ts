import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { pairTripCounts, users } from '../src/db/schema';
import { MAX_CONTACT_COUNT } from '../src/services/contacts';
import { orderPair } from '../src/services/pairs';
import { useTestApp } from './support/app';
import { createSettlement, createTrip } from './support/fixtures';
import { createFriends, createUser, expectSuccess } from './support/users';

const app = await useTestApp();

async function listContactIds(user) {
  return (await user.getBody('/contacts')).contacts.map(({ id }) => id);
}

test('a former friend with no balance is a contact', async () => {
  const [a, b] = await createFriends(app, 2);
  await createTrip(a, [b]);
  await createSettlement(b, a, 600);
  expectSuccess(await b.delete(`/friends/${a.id}`));
  expect(await a.getBody('/contacts')).toEqual({
    contacts: [{ id: b.id, displayName: b.displayName }],
  });
});

test('a user who shared no trip with the caller is not a contact', async () => {
  const [a, b, c] = await createFriends(app, 3);
  await createTrip(a, [b]);
  expect(await listContactIds(c)).toEqual([]);
});

test('contacts are ordered by the number of shared trips', async () => {
  const [a, b, c] = await createFriends(app, 3);
  await createTrip(b, [a, c]);
  await createTrip(b, [c]);
  expect(await listContactIds(b)).toEqual([c.id, a.id]);
});

test('the list is limited to MAX_CONTACT_COUNT', async () => {
  const user = await createUser(app);
  const contactIds = Array.from({ length: MAX_CONTACT_COUNT + 1 }, () => randomUUID());
  await app.db.insert(users).values(contactIds.map((id) => ({ id, displayName: 'Contact' })));
  await app.db
    .insert(pairTripCounts)
    .values(contactIds.map((id) => ({ ...orderPair(user.id, id), tripCount: 1 })));
  expect(await listContactIds(user)).toHaveLength(MAX_CONTACT_COUNT);
});
