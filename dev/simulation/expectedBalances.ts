import { addDebts, selectBalances, type ShownBalances } from './balances';
import {
  isAppliedBefore,
  listNewViewerIds,
  type Model,
  type ModelWrite,
  type RecordState,
} from './model';
import { applyIntent, listCountedDebts } from './version';

/**
 * The balances of a snapshot that `userId` sees, plus each of `pendingWrites` that it lacks. A write
 * has no effect if its record is deleted or voided, or has a newer version.
 */
export function calculateExpectedBalances(
  model: Model,
  userId: string,
  snapshotIndex: number,
  pendingWrites: ModelWrite[],
): ShownBalances {
  const snapshot = model.getSnapshot(snapshotIndex);
  const { appliedCount, claims } = snapshot;
  const holderIds = [userId, ...(snapshot.holderIds.get(userId) ?? [])];
  const pendingStates = new Map<string, Omit<RecordState, 'index'>>();
  let { sheet } = snapshot;
  for (const write of pendingWrites.filter((item) => !isAppliedBefore(item, appliedCount))) {
    const { entityId } = write;
    const current = pendingStates.get(entityId) ?? model.findState(entityId, appliedCount);
    const storedAtMs = current?.updatedAtMs ?? 0;
    if (write.version !== null && write.updatedAtMs < storedAtMs) continue;

    const version = applyIntent(current?.version, write, claims);
    sheet = addDebts(sheet, listCountedDebts(current?.version), -1);
    sheet = addDebts(sheet, listCountedDebts(version), 1);
    pendingStates.set(entityId, {
      version,
      updatedAtMs: write.version ? write.updatedAtMs : storedAtMs,
    });
    if (listNewViewerIds(write).includes(userId)) holderIds.push(entityId);
  }
  return selectBalances(sheet, holderIds);
}
