import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';
import { showToast } from '@/components/ui/toast';
import { describeErrorCode } from '@/lib/api/errorMessages';
import { playErrorHaptic } from '@/lib/haptics';
import { useAccount } from '@/lib/session/AccountContext';
import type { PendingWrite } from '@/lib/sync/pendingWrite';

function listFailedWrites(writes: PendingWrite[]): PendingWrite[] {
  return writes.filter((write) => write.status === 'failed');
}

/** Shows a toast when the server refuses a write, except on the sync screen, which lists it. */
export function FailedWriteToast() {
  const { queue } = useAccount();
  const isOnSyncScreen = usePathname() === '/sync';

  useEffect(() => {
    if (isOnSyncScreen) return;
    return queue.store.subscribe((state, previousState) => {
      const knownIds = listFailedWrites(previousState.writes).map(({ id }) => id);
      const write = listFailedWrites(state.writes).find(({ id }) => !knownIds.includes(id));
      if (!write) return;
      playErrorHaptic();
      showToast({
        kind: 'error',
        message: `A change wasn’t saved. ${describeErrorCode(write.failureCode)}`,
        actions: [{ label: 'Review', onPress: () => router.push('/sync') }],
      });
    });
  }, [isOnSyncScreen, queue]);

  return null;
}
