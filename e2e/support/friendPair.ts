import { test as baseTest } from './test';
import { addFriends, type TestUser } from './users';

/** Adds two users who are friends. */
export const test = baseTest.extend<{ ace: TestUser; bea: TestUser }>({
  ace: async ({ createUser }, provideFixture) => provideFixture(await createUser('Ace')),
  bea: async ({ createUser, ace }, provideFixture) => {
    const bea = await createUser('Bea');
    await addFriends(ace, bea);
    await provideFixture(bea);
  },
});

export { expect } from './test';
