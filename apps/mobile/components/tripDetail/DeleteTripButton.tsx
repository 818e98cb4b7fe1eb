import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { BalanceEffectList } from '@/components/trips/BalanceEffectList';
import { showWriteOutcome } from '@/components/trips/showWriteOutcome';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { IconButton } from '@/components/ui/IconButton';
import { navigateBack } from '@/components/ui/navigateBack';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { STORAGE_ERROR_MESSAGE } from '@/lib/api/errorMessages';
import type { Trip } from '@/lib/api/generated';
import { useLedger } from '@/lib/queries/ledger';
import { useAccount } from '@/lib/session/AccountContext';
import { deleteTrip } from '@/lib/sync/resources/trips';
import { findDeleteRestriction } from '@/lib/trips/findDeleteRestriction';

const OUTCOME_MESSAGES = {
  applied: 'Lap deleted.',
  pending: 'Lap deleted on this phone. The crew sees that once it has synced.',
  blocked: 'Deletion on hold. The lap counts until an earlier change is fixed.',
};

export function DeleteTripButton({ trip }: { trip: Trip }) {
  const account = useAccount();
  const { ledger } = useLedger();
  const restriction = ledger && findDeleteRestriction(trip, ledger);
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useMutation({
    mutationFn: () => deleteTrip(account, trip),
    onSuccess: () => {
      navigateBack();
      void showWriteOutcome(account, trip.id, OUTCOME_MESSAGES);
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
      {restriction && (
        <Sheet visible={isConfirming} title="This lap stays" onClose={() => setIsConfirming(false)}>
          <Notice kind="warning" icon="lock-outline" message={restriction} />
        </Sheet>
      )}
      <ConfirmDialog
        holdToConfirm
        visible={isConfirming && !restriction && !deletion.isSuccess}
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
