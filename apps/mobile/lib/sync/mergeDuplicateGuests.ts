import { isSameName } from '@pitsplit/shared';
import type { UserSummary } from '@/lib/api/generated';
import { getEntityId, getResource, listAffectedUserIds, type PendingWrite } from './pendingWrite';
import type { CachedLedger } from './documents';
import type { WriteQueue } from './writeQueue';

type GuestSource = Pick<CachedLedger, 'entries' | 'groups'>;

/** The guests of a group, or without `groupId` the user's own. */
function listGuests({ entries, groups }: GuestSource, groupId: string | undefined): UserSummary[] {
  const members = groups.find(({ id }) => id === groupId)?.members ?? [];
  const guests = groupId
    ? members.filter(({ kind, isFormer }) => kind === 'guest' && !isFormer)
    : entries.filter(({ isOwnGuest }) => isOwnGuest);
  return guests.map(({ user }) => user);
}

/** The guest in `ledger` that `create` duplicates, unless the queue shows them to be two people. */
function findStoredGuest(
  create: PendingWrite,
  writes: PendingWrite[],
  ledger: GuestSource,
): UserSummary | undefined {
  if (create.kind !== 'guest.create' || !writes.includes(create)) return undefined;
  const duplicate = create.payload.entity;
  const guest = listGuests(ledger, create.payload.groupId).find(({ displayName }) =>
    isSameName(displayName, duplicate.displayName),
  );

  const isRenamed = writes.some((write) => write !== create && getEntityId(write) === duplicate.id);
  const hasSharedTrip = writes
    .map(listAffectedUserIds)
    .some((userIds) => guest && userIds.includes(guest.id) && userIds.includes(duplicate.id));
  return isRenamed || hasSharedTrip ? undefined : guest;
}

function replaceGuest(writes: PendingWrite[], duplicateId: string, guest: UserSummary) {
  return writes
    .filter((write) => listAffectedUserIds(write).includes(duplicateId))
    .map((write) => ({ ...write, ...getResource(write).replaceUser?.(write, duplicateId, guest) }));
}

/** Makes one guest of a guest that this phone and another have both added. */
export async function mergeDuplicateGuests(queue: WriteQueue, ledger: GuestSource): Promise<void> {
  const refusedCreates = queue.store
    .getState()
    .writes.filter((write) => write.failureCode === 'duplicate_guest_name');

  for (const create of refusedCreates) {
    const duplicateId = getEntityId(create);
    await queue.applyChange((writes) => {
      const guest = findStoredGuest(create, writes, ledger);
      return { put: guest && replaceGuest(writes, duplicateId, guest) };
    });
    // The create goes last, so that a kill leaves no write that names a guest who is in no queue.
    await queue.applyChange((writes) => {
      const isNamed = writes.some((write) => listAffectedUserIds(write).includes(duplicateId));
      return { remove: findStoredGuest(create, writes, ledger) && !isNamed ? [create] : [] };
    });
  }
}
