import { queryOptions, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { DataSource } from '@/lib/session/account';
import { useAccount } from '@/lib/session/AccountContext';
import { projectLedger } from '@/lib/sync/projection/projectLedger';
import { usePendingWrites } from './usePendingWrites';
import { getQueryKey } from '@/lib/sync/queryKeys';

export function getLedgerQuery({ sender }: DataSource) {
  return queryOptions({
    queryKey: getQueryKey('ledger'),
    queryFn: ({ signal }) => sender.fetchLedger(signal),
  });
}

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
