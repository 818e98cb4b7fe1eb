import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useAccount } from '@/lib/session/AccountContext';
import { trackWrites, type TrackedWrite } from '@/lib/sync/projection/trackWrites';

/** The queue in order, each write with the state that screens show for it. */
export function usePendingWrites(): TrackedWrite[] {
  const writes = useStore(useAccount().queue.store, (state) => state.writes);
  return useMemo(() => trackWrites(writes), [writes]);
}
