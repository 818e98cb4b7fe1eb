import { normalizeSearchText } from '@pitsplit/shared';
import type { LedgerEntry } from '@/lib/api/generated';
import { getEntityId, getResource, listAffectedUserIds, type PendingWrite } from './pendingWrite';
import type { QueueChange, WriteQueue } from './writeQueue';

/** Moves the writes that name a refused duplicate to the guest that exists, then drops the create. */
function planMerge(
  writes: PendingWrite[],
  createId: string,
  entries: readonly LedgerEntry[],
): QueueChange {
  const create = writes.find(({ id }) => id === createId);
  if (create?.kind !== 'guest.create') return {};
  const duplicate = create.payload.entity;
  const name = normalizeSearchText(duplicate.displayName);
  const guest = entries.find(
    ({ user, isOwnGuest }) => isOwnGuest && normalizeSearchText(user.displayName) === name,
  )?.user;
  if (!guest) return {};

  // A rename, or a trip with both guests, shows that they are two people. The user decides then.
  const dependents = writes.filter((write) => listAffectedUserIds(write).includes(duplicate.id));
  const isRenamed = writes.some((write) => write !== create && getEntityId(write) === duplicate.id);
  if (isRenamed || dependents.some((write) => listAffectedUserIds(write).includes(guest.id))) {
    return {};
  }

  if (dependents.length === 0) return { remove: [create] };
  return {
    put: dependents.map((write) => ({
      ...write,
      ...getResource(write).replaceUser?.(write, duplicate.id, guest),
    })),
  };
}

/** Makes one guest of a guest that this phone and another have both added. */
export async function mergeDuplicateGuests(
  queue: WriteQueue,
  entries: readonly LedgerEntry[],
): Promise<void> {
  const { writes } = queue.store.getState();
  for (const { id } of writes.filter((write) => write.failureCode === 'duplicate_guest_name')) {
    // The create is dropped by a second change, so that a kill leaves no write without its guest.
    await queue.applyChange((current) => planMerge(current, id, entries));
    await queue.applyChange((current) => planMerge(current, id, entries));
  }
}
