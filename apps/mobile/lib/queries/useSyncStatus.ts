import { useStore } from 'zustand';
import { parseApiError } from '@/lib/api/apiError';
import { useAccount } from '@/lib/session/AccountContext';

/** How the latest sync ended: `offline` when the API did not answer, `error` when it failed. */
export type ConnectionState = 'online' | 'offline' | 'error';

export function useConnectionState(): ConnectionState {
  return useStore(useAccount().engine.status, ({ error }) => {
    if (error === null) return 'online';
    return parseApiError(error) ? 'error' : 'offline';
  });
}

export function useIsSyncing(): boolean {
  return useStore(useAccount().engine.status, (status) => status.isSyncing);
}
