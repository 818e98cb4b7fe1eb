import { ErrorState } from '@/components/ui/ErrorState';
import { describeRequestError } from '@/lib/api/errorMessages';
import { useAccount } from '@/lib/session/AccountContext';
import { useIsSyncing } from '@/lib/queries/useSyncStatus';

/** The error state of data that failed to load and has no saved copy. */
export function LoadError({ error, compact }: { error: unknown; compact?: boolean }) {
  const { engine } = useAccount();
  return (
    <ErrorState
      message={describeRequestError(error)}
      onRetry={() => void engine.requestSync()}
      isRetrying={useIsSyncing()}
      compact={compact}
    />
  );
}
