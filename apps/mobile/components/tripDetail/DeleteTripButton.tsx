import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { BalanceEffectList } from '@/components/trips/BalanceEffectList';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { IconButton } from '@/components/ui/IconButton';
import { navigateBack } from '@/components/ui/navigateBack';
import { showToast } from '@/components/ui/toast';
import { STORAGE_ERROR_MESSAGE } from '@/lib/api/errorMessages';
import type { Trip } from '@/lib/api/generated';
import { useAccount } from '@/lib/session/AccountContext';
import { deleteTrip } from '@/lib/sync/resources/trips';

export function DeleteTripButton({ trip }: { trip: Trip }) {
  const account = useAccount();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useMutation({
    mutationFn: () => deleteTrip(account, trip),
    onSuccess: () => {
      showToast({ message: 'Lap deleted.' });
      navigateBack();
    },
  });

  return (
    <>
      <IconButton
        icon="trash-can-outline"
        tone="danger"
        label="Delete lap"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        holdToConfirm
        visible={isConfirming && !deletion.isSuccess}
        title="Delete this lap?"
        message="It stops counting for the whole crew. This can’t be undone."
        confirmLabel="Hold to delete"
        loading={deletion.isPending}
        error={deletion.isError ? STORAGE_ERROR_MESSAGE : undefined}
        onConfirm={() => deletion.mutate()}
        onCancel={() => setIsConfirming(false)}
      >
        <BalanceEffectList before={trip} after={null} />
      </ConfirmDialog>
    </>
  );
}
