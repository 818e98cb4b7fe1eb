import { expect } from 'vitest';
import { apiUrl } from './fixtures';
import { subscribeUser } from './sockets';

const POLL_OPTIONS = { timeout: 10_000 };

export async function expectEvent(user, eventType, runWrite) {
  const { eventTypes } = await subscribeUser(apiUrl, user);
  await runWrite();
  await expect.poll(() => eventTypes, POLL_OPTIONS).toContain(eventType);
}
