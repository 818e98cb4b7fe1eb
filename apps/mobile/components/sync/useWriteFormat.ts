import { useMoneyFormatter } from '@/lib/ledger/useMoneyFormatter';
import { useAccount } from '@/lib/session/AccountContext';
import type { WriteFormat } from '@/lib/sync/resources/resource';
import { useUserLabeler } from '@/lib/users/useUserLabeler';

/** It reads the whole ledger, so a list calls it once and passes the result to its rows. */
export function useWriteFormat(): WriteFormat {
  const { userId } = useAccount();
  return { userId, formatAmount: useMoneyFormatter(), getUserLabel: useUserLabeler() };
}
