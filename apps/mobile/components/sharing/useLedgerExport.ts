import { useMutation } from '@tanstack/react-query';
import { showToast } from '@/components/ui/toast';
import { describeRequestError } from '@/lib/api/errorMessages';
import { fetchLedgerFile } from '@/lib/ledger/fetchLedgerFile';
import { usePlatform } from '@/lib/platform/PlatformProvider';
import { useAccount } from '@/lib/session/AccountContext';
import { isBalanceWrite, listAffectedUserIds } from '@/lib/sync/pendingWrite';
import { formatChangeCount } from '@/lib/sync/summarizeSync';
import { useUnsentWrites } from '@/lib/queries/useUnsentWrites';

/** Shares the ledger as a CSV file, limited to `userId` if given. Reports failures in a toast. */
export function useLedgerExport(userId?: string) {
  const account = useAccount();
  const { sharing } = usePlatform();
  const omittedWriteCount = useUnsentWrites()
    .filter(isBalanceWrite)
    .filter((write) => listAffectedUserIds(write).includes(userId ?? account.userId)).length;

  async function shareLedgerFile() {
    const file = await fetchLedgerFile(account.client, userId);
    try {
      await sharing.shareTextFile(file);
    } catch {
      return showToast({ kind: 'error', message: 'Couldn’t share the file. Try again.' });
    }
    if (omittedWriteCount === 0) return;
    const message = `The file leaves out ${formatChangeCount(omittedWriteCount)} not sent yet.`;
    showToast({ kind: 'info', message });
  }

  const { mutate, isPending } = useMutation({
    mutationFn: shareLedgerFile,
    onError: (error) => showToast({ kind: 'error', message: describeRequestError(error) }),
  });

  return { exportLedger: () => mutate(), isExporting: isPending };
}
