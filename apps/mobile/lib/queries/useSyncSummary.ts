import { useConnectionState } from './useSyncStatus';
import { summarizeSync, type SyncSummary } from '@/lib/sync/summarizeSync';
import { useUnsentWrites } from './useUnsentWrites';

export function useSyncSummary(): SyncSummary {
  return summarizeSync(useUnsentWrites(), useConnectionState());
}
