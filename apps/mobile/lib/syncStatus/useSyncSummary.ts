import { useConnectionState } from '@/lib/sync/useSyncStatus';
import { summarizeSync, type SyncSummary } from './summarizeSync';
import { useUnsentWrites } from './useUnsentWrites';

export function useSyncSummary(): SyncSummary {
  return summarizeSync(useUnsentWrites(), useConnectionState());
}
