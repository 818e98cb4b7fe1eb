import { useStore } from 'zustand';
import { shallow } from 'zustand/shallow';
import { memoizeByIdentity } from '@/lib/memoizeByIdentity';
import { useAccount } from '@/lib/session/AccountContext';
import type { PendingWrite } from '@/lib/sync/pendingWrite';
import { trackWrites, type TrackedWrite } from '@/lib/sync/projection/trackWrites';
import type { WriteQueue } from '@/lib/sync/writeQueue';

const getTrackedWrites = memoizeByIdentity(trackWrites);

function isEqualExceptStatus(previous: TrackedWrite[], next: TrackedWrite[]): boolean {
  return (
    previous.length === next.length &&
    next.every((write, index) => shallow({ ...previous[index], status: write.status }, write))
  );
}

const getStableSelector = memoizeByIdentity((_queue: WriteQueue) => {
  let stableWrites: TrackedWrite[] = [];
  return (state: { writes: PendingWrite[] }) => {
    const writes = getTrackedWrites(state.writes);
    if (!isEqualExceptStatus(stableWrites, writes)) stableWrites = writes;
    return stableWrites;
  };
});

/**
 * The queue in order, each write with the state that screens show for it. Sending a write changes
 * no projection, so it re-renders no caller, and a `status` other than `failed` may be outdated.
 */
export function usePendingWrites(): TrackedWrite[] {
  const { queue } = useAccount();
  return useStore(queue.store, getStableSelector(queue));
}

/** `usePendingWrites` with each write's current `status`. */
export function useWritesWithStatus(): TrackedWrite[] {
  return useStore(useAccount().queue.store, (state) => getTrackedWrites(state.writes));
}
