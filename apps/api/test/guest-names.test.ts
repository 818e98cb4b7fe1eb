import { randomUUID } from 'node:crypto';
import { describe, test } from 'vitest';
import { useTestApp } from './support/app';
import { createGuest, createUser, expectRefusal, expectSuccess } from './support/users';

const app = await useTestApp();

const postUniqueGuest = (owner, displayName, id = randomUUID()) =>
  owner.post('/guests', { id, displayName, requireUniqueName: true });

describe('requireUniqueName', () => {
  test("refuses an active guest's name, ignoring case", async () => {
    const owner = await createUser(app);
    await createGuest(owner, 'Zoë');
    expectRefusal(await postUniqueGuest(owner, 'ZOË'), 409, 'duplicate_guest_name');
  });

  test('accepts a name that differs in an accent', async () => {
    const owner = await createUser(app);
    await createGuest(owner, 'Hà');
    expectSuccess(await postUniqueGuest(owner, 'Hạ'));
  });

  test("accepts a removed guest's name", async () => {
    const owner = await createUser(app);
    await owner.delete(`/guests/${(await createGuest(owner, 'Gran')).id}`);
    expectSuccess(await postUniqueGuest(owner, 'Gran'));
  });

  test("accepts the name of another account's guest", async () => {
    await createGuest(await createUser(app), 'Gran');
    expectSuccess(await postUniqueGuest(await createUser(app), 'Gran'));
  });

  test('accepts a repeat of a create that was sent without it', async () => {
    const owner = await createUser(app);
    const { id } = await createGuest(owner, 'Gran');
    expectSuccess(await postUniqueGuest(owner, 'Gran', id));
  });

  test('is off by default', async () => {
    const owner = await createUser(app);
    await createGuest(owner, 'Gran');
    expectSuccess(await owner.post('/guests', { id: randomUUID(), displayName: 'Gran' }));
  });
});
