import { skipToken, useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useAccount } from '@/lib/session/AccountContext';
import { SKIPPED_ROW_COUNT_KEY } from '@/lib/sync/queryKeys';
import { getConnectionState, type ConnectionState } from '@/lib/sync/summarizeSync';

export function useConnectionState(): ConnectionState {
  return useStore(useAccount().engine.status, getConnectionState);
}

/** Why the latest sync did not finish, or null if it did. */
export function useSyncError(): unknown {
  return useStore(useAccount().engine.status, (status) => status.error);
}

export function useIsSyncing(): boolean {
  return useStore(useAccount().engine.status, (status) => status.isSyncing);
}

/** True when the server has sent rows that only a newer release can show. */
export function useHasSkippedRows(): boolean {
  const { data = 0 } = useQuery<number>({ queryKey: SKIPPED_ROW_COUNT_KEY, queryFn: skipToken });
  return data > 0;
}
