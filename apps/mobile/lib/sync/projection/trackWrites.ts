import type { PendingWrite } from '../pendingWrite';
import { findBlockedWriteIds } from '../writeOrder';

/**
 * - `pending`: on its way, and already counted in balances.
 * - `failed`: refused by the server, and not counted.
 * - `blocked`: waiting for a failed write that it depends on, and not counted.
 */
export type WriteState = 'pending' | 'failed' | 'blocked';

export type TrackedWrite = PendingWrite & { state: WriteState };

export function trackWrites(writes: readonly PendingWrite[]): TrackedWrite[] {
  const blockedIds = findBlockedWriteIds(writes);
  return writes.map((write) => {
    if (write.status === 'failed') return { ...write, state: 'failed' };
    return { ...write, state: blockedIds.has(write.id) ? 'blocked' : 'pending' };
  });
}
