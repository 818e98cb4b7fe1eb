import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useAccount } from '@/lib/session/AccountContext';
import { projectLedger } from '@/lib/sync/projection/projectLedger';
import { getLedgerQuery } from '@/lib/sync/queries';
import { usePendingWrites } from './usePendingWrites';

/** Friends, guests and balances, with pending writes counted. */
export function useLedger() {
  const account = useAccount();
  const writes = usePendingWrites();
  const { data, error } = useQuery(getLedgerQuery(account));
  const ledger = useMemo(
    () => data && projectLedger(data, writes, account.userId),
    [data, writes, account.userId],
  );
  return { ledger, error };
}

/** When the server last answered with the ledger, in epoch milliseconds, or null if it never has. */
export function useLastSyncedAt(): number | null {
  return useQuery(getLedgerQuery(useAccount())).dataUpdatedAt || null;
}
