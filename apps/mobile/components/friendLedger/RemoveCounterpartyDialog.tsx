import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { navigateBack } from '@/components/ui/navigateBack';
import { showToast } from '@/components/ui/toast';
import { getErrorCode } from '@/lib/api/apiError';
import { useRemoveCounterparty } from '@/lib/queries/counterparties';
import { describeRequestError } from '@/lib/api/errorMessages';
import type { LedgerEntry } from '@/lib/api/generated';

interface RemoveCounterpartyDialogProps {
  visible: boolean;
  entry: LedgerEntry;
  userLabel: string;
  onClose: () => void;
}

function describeRemovalError(error: unknown, { user, isOwnGuest }: LedgerEntry): string {
  return isOwnGuest && getErrorCode(error) === 'open_balance'
    ? `${user.displayName} still has a balance open with another player. Mark it paid first.`
    : describeRequestError(error);
}

export function RemoveCounterpartyDialog({
  visible,
  entry,
  userLabel,
  onClose,
}: RemoveCounterpartyDialogProps) {
  const removal = useRemoveCounterparty(entry);

  function handleRemoved() {
    onClose();
    showToast({ message: `${userLabel} was removed.` });
    navigateBack();
  }

  return (
    <ConfirmDialog
      danger
      visible={visible}
      title={`Remove ${userLabel}?`}
      message={
        entry.isOwnGuest
          ? 'Your laps together stay in your history.'
          : 'Your laps together stay in your history. You can add each other again later.'
      }
      confirmLabel="Remove"
      loading={removal.isPending}
      error={removal.error ? describeRemovalError(removal.error, entry) : undefined}
      onConfirm={() => removal.mutate(undefined, { onSuccess: handleRemoved })}
      onCancel={onClose}
      onDismissed={removal.reset}
    />
  );
}
