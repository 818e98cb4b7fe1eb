import type { ChangedResource } from '@pitsplit/shared';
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
export function applyOnce(context: Context, resource: ChangedResource, apply: () => void): void {
  const { user, events, idempotencyKey: writeId } = context;
  if (writeId && user.writeIds.has(writeId)) return;
  apply();
  if (writeId) user.writeIds.add(writeId);
  events.publishEvent({ type: 'ledger.changed', resource, writeId }, [user.id]);
}

/** Sends `ledger.changed` to each of `userIds` except the caller. */
export function notifyOtherUsers({ user, events }: Context, userIds: Iterable<string>): void {
  const otherUserIds = [...userIds].filter((id) => id !== user.id);
  events.publishEvent({ type: 'ledger.changed', resource: 'ledger' }, otherUserIds);
}

/** Identifies the content of a create. A parsed body has its keys in the schema's order. */
export function getCreateHash({ user }: Context, content: object): string {
  return JSON.stringify([user.id, content]);
}
