import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { IconButton } from '@/components/ui/IconButton';
import { showToast } from '@/components/ui/toast';
import { STORAGE_ERROR_MESSAGE } from '@/lib/api/errorMessages';

interface QueuedDeleteButtonProps {
  /** The name of the record, as the user knows it. */
  name: string;
  title: string;
  message: string;
  /** Queues the deletion. Rejects only if storage fails. */
  onDelete: () => Promise<void>;
  plain?: boolean;
}

/** An icon button that deletes a record through the write queue, after a confirmation. */
export function QueuedDeleteButton({ name, onDelete, plain, ...text }: QueuedDeleteButtonProps) {
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useMutation({
    mutationFn: onDelete,
    onSuccess: () => {
      setIsConfirming(false);
      showToast({ message: `${name} deleted` });
    },
  });

  return (
    <>
      <IconButton
        plain={plain}
        icon="trash-can-outline"
        tone="danger"
        label={`Delete ${name}`}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        {...text}
        danger
        visible={isConfirming}
        confirmLabel="Delete"
        loading={deletion.isPending}
        error={deletion.isError ? STORAGE_ERROR_MESSAGE : undefined}
        onConfirm={() => deletion.mutate()}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
