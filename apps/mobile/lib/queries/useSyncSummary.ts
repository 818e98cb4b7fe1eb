import { useConnectionState } from './useSyncStatus';
import { summarizeSync, type SyncSummary } from '@/lib/sync/summarizeSync';
import type { WriteState } from '@/lib/sync/projection/trackWrites';
import { useUnreadableWrites, useUnsentWrites } from './useUnsentWrites';

export function useSyncSummary(): SyncSummary {
  const writes = useUnsentWrites();
  const countWrites = (state: WriteState) => writes.filter((write) => write.state === state).length;
  const failedCount = countWrites('failed') + useUnreadableWrites().length;
  return summarizeSync({ failedCount, pendingCount: countWrites('pending') }, useConnectionState());
}
