import { getWriteKind, type PendingWrite } from '../pendingWrite';
import type { WriteKind } from '../resources/resource';
import { findStoppedWriteIds } from '../writeOrder';

/**
 * - `pending`: on its way, and already counted in balances.
 * - `failed`: refused by the server, and not counted.
 * - `blocked`: waiting for a failed write that it depends on, and not counted.
 */
export type WriteState = 'pending' | 'failed' | 'blocked';

export type TrackedWrite = PendingWrite & { state: WriteState; action: WriteKind['action'] };

export function trackWrites(writes: readonly PendingWrite[]): TrackedWrite[] {
  const stoppedIds = findStoppedWriteIds(writes);
  return writes.map((write) => {
    const { action } = getWriteKind(write);
    if (write.status === 'failed') return { ...write, action, state: 'failed' };
    return { ...write, action, state: stoppedIds.has(write.id) ? 'blocked' : 'pending' };
  });
}
