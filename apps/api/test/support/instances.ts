import { afterAll } from 'vitest';
import { buildTestApp } from './app';
import { createClient } from './users';

/**
 * Another instance on the database of `app`, until the file's tests end. One instance queues a
 * user's writes, so only writes through two instances contend for the row locks.
 */
export async function useSecondInstance(app) {
  const instance = await buildTestApp(app.config.databaseUrl);
  afterAll(() => instance.close());
  return instance;
}

/** `user`, with their requests sent to `instance`. */
export function connectUser(instance, user) {
  return { ...user, ...createClient(instance, user.token) };
}
