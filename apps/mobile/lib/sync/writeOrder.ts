import {
  getEntityId,
  isCreateWrite,
  isWriteOf,
  listAffectedUserIds,
  type PendingWrite,
} from './pendingWrite';

/** True when `write` must not reach the server before `earlier` has. */
function dependsOn(write: PendingWrite, earlier: PendingWrite): boolean {
  if (getEntityId(write) === getEntityId(earlier)) return true;

  const userIds = listAffectedUserIds(write);
  if (earlier.kind === 'guest.create') return userIds.includes(getEntityId(earlier));

  const earlierUserIds = listAffectedUserIds(earlier);
  return isWriteOf('settlement', write) && userIds.every((id) => earlierUserIds.includes(id));
}

/**
 * The ids of the writes that cannot be sent now: the failed ones, those in `skippedIds`, and every
 * later write that depends on one of them.
 */
export function findBlockedWriteIds(
  writes: readonly PendingWrite[],
  skippedIds: ReadonlySet<string> = new Set(),
): Set<string> {
  const blockedWrites: PendingWrite[] = [];
  for (const write of writes) {
    if (write.status === 'acknowledged') continue;
    const isBlocked =
      write.status === 'failed' ||
      skippedIds.has(write.id) ||
      blockedWrites.some((earlier) => dependsOn(write, earlier));
    if (isBlocked) blockedWrites.push(write);
  }
  return new Set(blockedWrites.map((write) => write.id));
}

function listReferencedIds(write: PendingWrite): (string | null)[] {
  if (!isWriteOf('trip', write)) return [];
  const { vehicleId, routeId } = write.payload.entity;
  return [vehicleId, routeId, ...listAffectedUserIds(write)];
}

export function findNextWrite(
  writes: readonly PendingWrite[],
  skippedIds: ReadonlySet<string>,
): PendingWrite | undefined {
  const blockedIds = findBlockedWriteIds(writes, skippedIds);
  const sendableWrites = writes.filter(
    (write) => write.status !== 'acknowledged' && !blockedIds.has(write.id),
  );
  const [firstWrite] = sendableWrites;
  if (!firstWrite) return undefined;

  // A fixed trip keeps its position, so the guest, vehicle or route that it needs can be behind it.
  const referencedIds = listReferencedIds(firstWrite);
  const prerequisite = sendableWrites.find(
    (write) => isCreateWrite(write) && referencedIds.includes(getEntityId(write)),
  );
  return prerequisite ?? firstWrite;
}
