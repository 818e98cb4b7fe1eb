import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { showWriteOutcome } from '@/components/trips/showWriteOutcome';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { IconButton } from '@/components/ui/IconButton';
import { navigateBack } from '@/components/ui/navigateBack';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { STORAGE_ERROR_MESSAGE } from '@/lib/api/errorMessages';
import { useAccount } from '@/lib/session/AccountContext';

const WORDING = {
  lap: { subject: 'Lap', audience: 'crew' },
  cost: { subject: 'Cost', audience: 'group' },
};

interface DeleteEntryButtonProps {
  noun: keyof typeof WORDING;
  /** The id of the trip or the expense. */
  entityId: string;
  /** Why the server would refuse the deletion. It is shown in place of the confirmation. */
  restriction: string | null | undefined;
  /** How the balances would move if the user confirmed. */
  effect: ReactNode;
  /** Queues the deletion. */
  onDelete: () => Promise<void>;
}

/** Deletes a trip or an expense after showing the effect, and then leaves its screen. */
export function DeleteEntryButton(props: DeleteEntryButtonProps) {
  const { noun, entityId, restriction, effect, onDelete } = props;
  const { subject, audience } = WORDING[noun];
  const account = useAccount();
  const [isConfirming, setIsConfirming] = useState(false);
  const closeDialog = () => setIsConfirming(false);
  const deletion = useMutation({
    mutationFn: onDelete,
    onSuccess: () => {
      navigateBack();
      void showWriteOutcome(account, entityId, {
        applied: `${subject} deleted.`,
        pending: `${subject} deleted on this phone. The ${audience} sees that once it has synced.`,
        blocked: `Deletion on hold. The ${noun} counts until an earlier change is fixed.`,
      });
    },
  });

  return (
    <>
      <IconButton
        icon="trash-can-outline"
        tone="danger"
        label={`Delete ${noun}`}
        onPress={() => setIsConfirming(true)}
      />
      {restriction && (
        <Sheet visible={isConfirming} title={`This ${noun} stays`} onClose={closeDialog}>
          <Notice kind="warning" icon="lock-outline" message={restriction} />
        </Sheet>
      )}
      <ConfirmDialog
        holdToConfirm
        visible={isConfirming && !restriction && !deletion.isSuccess}
        title={`Delete this ${noun}?`}
        message={`It stops counting for the whole ${audience}. This can’t be undone.`}
        confirmLabel="Hold to delete"
        loading={deletion.isPending}
        error={deletion.isError ? STORAGE_ERROR_MESSAGE : undefined}
        onConfirm={() => deletion.mutate()}
        onCancel={closeDialog}
      >
        {effect}
      </ConfirmDialog>
    </>
  );
}
