import { useQuery } from '@tanstack/react-query';
import { memoizeByIdentity } from '@/lib/memoizeByIdentity';
import type { Account } from '@/lib/session/account';
import { useAccount } from '@/lib/session/AccountContext';
import { projectLedger } from '@/lib/sync/projection/projectLedger';
import type { TrackedWrite } from '@/lib/sync/projection/trackWrites';
import { getLedgerQuery } from '@/lib/sync/queries';
import type { CachedLedger } from '@/lib/sync/documents';
import { usePendingWrites } from './usePendingWrites';

/** Dozens of mounted components read the ledger, and all of them share one projection. */
const getProjection = memoizeByIdentity((account: Account) =>
  memoizeByIdentity((ledger: CachedLedger) =>
    memoizeByIdentity((writes: TrackedWrite[]) => projectLedger(ledger, writes, account.userId)),
  ),
);

/** Friends, guests and balances, with pending writes counted. */
export function useLedger() {
  const account = useAccount();
  const writes = usePendingWrites();
  const { data, error } = useQuery(getLedgerQuery(account));
  return { ledger: data && getProjection(account)(data)(writes), error };
}

/** When the server last answered with the ledger, in epoch milliseconds, or null if it never has. */
export function useLastSyncedAt(): number | null {
  return useQuery(getLedgerQuery(useAccount())).dataUpdatedAt || null;
}
