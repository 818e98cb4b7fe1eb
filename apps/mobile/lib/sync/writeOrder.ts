import {
  getEntityId,
  getResource,
  isCreateWrite,
  listAffectedUserIds,
  listRequiredIds,
  type PendingWrite,
} from './pendingWrite';

/**
 * The ids of the writes that wait for the user: the failed ones, the later writes to their records,
 * and the writes that involve a user or a group whose create has failed.
 */
export function findStoppedWriteIds(writes: readonly PendingWrite[]): Set<string> {
  const uncreatedIds = new Set(
    writes.filter((write) => write.status === 'failed' && isCreateWrite(write)).map(getEntityId),
  );
  const stoppedEntityIds = new Set<string>();
  const stoppedWriteIds = new Set<string>();
  for (const write of writes) {
    const isHeld =
      stoppedEntityIds.has(getEntityId(write)) ||
      listRequiredIds(write).some((id) => uncreatedIds.has(id));
    if (write.status === 'failed' || (write.status === 'queued' && isHeld)) {
      stoppedEntityIds.add(getEntityId(write));
      stoppedWriteIds.add(write.id);
    }
  }
  return stoppedWriteIds;
}

function createsReferencedRecord(candidate: PendingWrite, write: PendingWrite): boolean {
  const referencedIds = getResource(write).listReferencedIds?.(write) ?? [];
  return (
    isCreateWrite(candidate) &&
    [...listRequiredIds(write), ...referencedIds].includes(getEntityId(candidate))
  );
}

/** True when `write` must not reach the server before `other` has been answered. */
function mustWaitFor(write: PendingWrite, other: PendingWrite): boolean {
  // A fixed write keeps its position, so a create that it needs can be later in the queue.
  if (createsReferencedRecord(other, write)) return true;
  if (other.sequence >= write.sequence) return false;
  if (getEntityId(other) === getEntityId(write)) return true;
  return getResource(write).mustFollow?.(write, listAffectedUserIds(other)) ?? false;
}

/** The first write that can be sent now. Other writes may pass those in `skippedIds`. */
export function findNextWrite(
  writes: readonly PendingWrite[],
  skippedIds: ReadonlySet<string>,
): PendingWrite | undefined {
  const stoppedIds = findStoppedWriteIds(writes);
  const unanswered = writes.filter(
    (write) => write.status !== 'acknowledged' && !stoppedIds.has(write.id),
  );
  return unanswered.find(
    (write) => !skippedIds.has(write.id) && !unanswered.some((other) => mustWaitFor(write, other)),
  );
}
