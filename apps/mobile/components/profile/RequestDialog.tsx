import { useMutation } from '@tanstack/react-query';
import type { ComponentProps } from 'react';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { showToast } from '@/components/ui/toast';
import { describeRequestError } from '@/lib/api/errorMessages';

interface RequestDialogProps extends Pick<
  ComponentProps<typeof ConfirmDialog>,
  'visible' | 'title' | 'message' | 'confirmLabel' | 'danger' | 'holdToConfirm' | 'children'
> {
  sendRequest: () => Promise<unknown>;
  successMessage: string;
  onClose: () => void;
}

/** Confirms a request, by default a destructive one. It stays open with the cause if the request fails. */
export function RequestDialog({
  sendRequest,
  successMessage,
  onClose,
  ...dialogProps
}: RequestDialogProps) {
  const { mutate, reset, error, isPending } = useMutation({
    mutationFn: () => sendRequest(),
    onSuccess: () => {
      onClose();
      showToast({ message: successMessage });
    },
  });

  return (
    <ConfirmDialog
      danger
      {...dialogProps}
      loading={isPending}
      error={error ? describeRequestError(error) : undefined}
      onConfirm={() => mutate()}
      onCancel={onClose}
      onDismissed={reset}
    />
  );
}
