import { getEntityId, type PendingWrite } from '@/lib/sync/pendingWrite';
import { trackWrites, type WriteState } from '@/lib/sync/projection/trackWrites';
import type { WriteQueue } from '@/lib/sync/writeQueue';

/** A write that the server has not answered by then is reported as pending. */
export const OUTCOME_TIMEOUT_MS = 1500;

export type WriteOutcome = 'applied' | WriteState;

function getWriteOutcome(writes: readonly PendingWrite[], entityId: string): WriteOutcome {
  const write = trackWrites(writes)
    .filter((candidate) => getEntityId(candidate) === entityId)
    .at(-1);
  return !write || write.status === 'acknowledged' ? 'applied' : write.state;
}

/** Resolves when the newest write to `entityId` stops being pending, or after the timeout. */
export function waitForWriteOutcome(
  { store }: WriteQueue,
  entityId: string,
): Promise<WriteOutcome> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolveWith('pending'), OUTCOME_TIMEOUT_MS);
    const unsubscribe = store.subscribe(checkOutcome);
    checkOutcome();

    function resolveWith(outcome: WriteOutcome) {
      clearTimeout(timer);
      unsubscribe();
      resolve(outcome);
    }

    function checkOutcome() {
      const outcome = getWriteOutcome(store.getState().writes, entityId);
      if (outcome !== 'pending') resolveWith(outcome);
    }
  });
}
