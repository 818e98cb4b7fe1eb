import { router, usePathname } from 'expo-router';
import { useEffect, useRef } from 'react';
import { dismissToast, showToast } from '@/components/ui/toast';
import { playErrorHaptic } from '@/lib/haptics';
import { useMoneyFormatter } from '@/lib/ledger/useMoneyFormatter';
import { useLedger } from '@/lib/queries/ledger';
import { usePendingWrites } from '@/lib/queries/usePendingWrites';
import { useIsSyncing } from '@/lib/queries/useSyncStatus';
import { findResolution } from '@/lib/sync/findResolution';

/** Shows a toast when the server refuses a write, except on the sync screen, which lists it. */
export function FailedWriteToast() {
  const failedWrites = usePendingWrites().filter((write) => write.state === 'failed');
  const knownIdsRef = useRef(failedWrites.map(({ id }) => id));
  const { ledger } = useLedger();
  const formatAmount = useMoneyFormatter();
  const isSyncing = useIsSyncing();
  const isOnSyncScreen = usePathname() === '/sync';

  useEffect(() => {
    // The rest of the sync fetches the ledger that explains the refusal, and may resolve it.
    if (isSyncing) return;
    const write = failedWrites.find(({ id }) => !knownIdsRef.current.includes(id));
    knownIdsRef.current = failedWrites.map(({ id }) => id);
    if (!write || isOnSyncScreen) return;
    playErrorHaptic();
    showToast({
      kind: 'error',
      message: `A change wasn’t saved. ${findResolution(write, ledger, formatAmount).reason}`,
      actions: [{ label: 'Review', onPress: () => router.push('/sync') }],
    });
  }, [failedWrites, ledger, formatAmount, isSyncing, isOnSyncScreen]);

  // On a small screen the toast would cover the fixes that the sync screen offers.
  useEffect(() => {
    if (isOnSyncScreen) dismissToast();
  }, [isOnSyncScreen]);

  return null;
}
