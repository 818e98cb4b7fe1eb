import { useLedgerFormat } from '@/lib/ledger/useLedgerFormat';
import { useConnectionState } from '@/lib/queries/useSyncStatus';
import type { ProjectedGroup } from '@/lib/sync/projection/projectLedger';
import type { RestrictionContext } from './restrictions';

export function useRestrictionContext(group: ProjectedGroup): RestrictionContext {
  const connectionState = useConnectionState();
  const isOnline = connectionState === 'online' || connectionState === 'error';
  return { group, format: useLedgerFormat(), isOnline };
}
