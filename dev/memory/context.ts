import type { EventHub } from './events';
import type { Store, User } from './store';

/** What the handler of an authenticated operation receives. `body` and `query` are unvalidated. */
export interface Context {
  store: Store;
  events: EventHub;
  user: User;
  /** The `id` or `userId` path parameter, or '' for a path without one. */
  pathId: string;
  body: unknown;
  query: unknown;
  idempotencyKey: string | undefined;
}

/**
 * Runs `apply` unless the request's Idempotency-Key is already recorded. There is no rollback, so
 * `apply` must throw any refusal before it changes the store.
 */
export function applyOnce({ user, events, idempotencyKey }: Context, apply: () => void): void {
  if (idempotencyKey && user.writeIds.has(idempotencyKey)) return;
  apply();
  if (idempotencyKey) user.writeIds.add(idempotencyKey);
  events.publish('ledger.changed', [user.id]);
}

/** Identifies the content of a create. A parsed body has its keys in the schema's order. */
export function getCreateHash({ user }: Context, content: object): string {
  return JSON.stringify([user.id, content]);
}
