import { useQuery } from '@tanstack/react-query';
import { useAccount } from '@/lib/session/AccountContext';
import { getAccountKeyPrefix } from '@/lib/sync/keyValueStorage';

const QUERY_KEY = ['recoveryReminderDismissal'];

/** Whether this account has dismissed the recovery reminder: undefined until storage has answered. */
export function useReminderDismissal() {
  const { storage, userId, queryClient } = useAccount();
  const storageKey = `${getAccountKeyPrefix(userId)}recoveryReminderDismissed`;
  const { data: isDismissed } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: async () => (await storage.getItem(storageKey)) !== null,
  });

  /** Hides the reminder at once. Rejects if the dismissal could not be stored. */
  function dismissReminder(): Promise<void> {
    queryClient.setQueryData(QUERY_KEY, true);
    return storage.setItem(storageKey, 'true');
  }

  return { isDismissed, dismissReminder };
}
