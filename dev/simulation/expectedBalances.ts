import { addDebts, isAppliedBefore, type Balances, type Model, type ModelWrite } from './model';

function getCurrentVersion(model: Model, entityId: string, appliedCount: number) {
  const change = model.findLastChange(entityId, appliedCount);
  return { version: change?.version, updatedAtMs: change?.application?.storedUpdatedAtMs ?? 0 };
}

/**
 * The balances of a snapshot, plus each of `pendingWrites` that it lacks. A write has no effect if
 * its record is deleted or voided, or has a newer version.
 */
export function calculateExpectedBalances(
  model: Model,
  userId: string,
  snapshotIndex: number,
  pendingWrites: ModelWrite[],
): Balances {
  const { appliedCount, ...snapshot } = model.getSnapshot(snapshotIndex);
  const balances = { ...snapshot.balances };
  const pendingVersions = new Map<string, ModelWrite>();
  for (const write of pendingWrites) {
    const { entityId, version, updatedAtMs } = write;
    const current =
      pendingVersions.get(entityId) ?? getCurrentVersion(model, entityId, appliedCount);
    const isStale = version !== null && updatedAtMs < current.updatedAtMs;
    if (isAppliedBefore(write, appliedCount) || current.version === null || isStale) continue;
    addDebts(balances, userId, current.version?.debts ?? [], -1);
    addDebts(balances, userId, version?.debts ?? [], 1);
    pendingVersions.set(entityId, write);
  }
  return balances;
}
