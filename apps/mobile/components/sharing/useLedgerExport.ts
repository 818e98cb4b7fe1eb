import { useMutation } from '@tanstack/react-query';
import { showToast } from '@/components/ui/toast';
import { describeRequestError } from '@/lib/api/errorMessages';
import { fetchLedgerFile, type ExportSubject } from '@/lib/ledger/fetchLedgerFile';
import { usePlatform } from '@/lib/platform/PlatformProvider';
import { useAccount } from '@/lib/session/AccountContext';
import { isBalanceWrite, listRequiredIds } from '@/lib/sync/pendingWrite';
import { formatChangeCount } from '@/lib/sync/summarizeSync';
import { useUnsentWrites } from '@/lib/queries/useUnsentWrites';

/** Shares the ledger as a CSV file, limited to `subject` if given. Reports failures in a toast. */
export function useLedgerExport(subject?: ExportSubject) {
  const account = useAccount();
  const { sharing } = usePlatform();
  const subjectId = subject?.groupId ?? subject?.userId ?? account.userId;
  const omittedWriteCount = useUnsentWrites()
    .filter(isBalanceWrite)
    .filter((write) => listRequiredIds(write).includes(subjectId)).length;

  async function shareLedgerFile() {
    const file = await fetchLedgerFile(account.client, subject);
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
