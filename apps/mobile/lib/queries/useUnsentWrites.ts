import { useStore } from 'zustand';
import { useAccount } from '@/lib/session/AccountContext';
import { countUnsentWrites, type UnreadableWrite } from '@/lib/sync/writeQueue';
import type { TrackedWrite } from '@/lib/sync/projection/trackWrites';
import { useWritesWithStatus } from './usePendingWrites';

/** The writes that the server has not confirmed, in queue order. */
export function useUnsentWrites(): TrackedWrite[] {
  return useWritesWithStatus().filter((write) => write.status !== 'acknowledged');
}

export function useUnsentWriteCount(): number {
  return useStore(useAccount().queue.store, countUnsentWrites);
}

export function useUnreadableWrites(): UnreadableWrite[] {
  return useStore(useAccount().queue.store, (state) => state.unreadableWrites);
}
