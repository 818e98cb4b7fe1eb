import { router } from 'expo-router';
import { useState } from 'react';
import { GuestSheet } from '@/components/friends/GuestSheet';
import type { Action } from '@/components/ui/action';
import { Notice } from '@/components/ui/Notice';
import { showToast } from '@/components/ui/toast';
import { STORAGE_ERROR_MESSAGE } from '@/lib/api/errorMessages';
import { useLedger } from '@/lib/queries/ledger';
import { useMoneyFormatter } from '@/lib/ledger/useMoneyFormatter';
import { useAccount } from '@/lib/session/AccountContext';
import type { PendingWrite } from '@/lib/sync/pendingWrite';
import { findResolution } from '@/lib/sync/findResolution';
import type { WriteFix } from '@/lib/sync/resources/resource';
import { DiscardWriteDialog } from './DiscardWriteDialog';

/** The reason why `write` failed, with the actions that can resolve it. */
export function WriteResolutionNotice({ write }: { write: PendingWrite }) {
  const account = useAccount();
  const { ledger } = useLedger();
  const { reason, advice, fixes, canRetry } = findResolution(write, ledger, useMoneyFormatter());
  const [openOverlay, setOpenOverlay] = useState<'discard' | 'guest' | null>(null);
  const [isSaving, setIsSaving] = useState(false);
  const closeOverlay = () => setOpenOverlay(null);

  function changeQueue(applyChange: () => Promise<void>) {
    if (isSaving) return;
    setIsSaving(true);
    closeOverlay();
    applyChange()
      .catch(() => showToast({ kind: 'error', message: STORAGE_ERROR_MESSAGE }))
      .finally(() => setIsSaving(false));
  }

  function applyFix(chosenFix: WriteFix) {
    switch (chosenFix.kind) {
      case 'navigate':
        return router.navigate(chosenFix.href);
      case 'renameGuest':
        return setOpenOverlay('guest');
      case 'resubmit':
        return changeQueue(() => account.submitWrite(chosenFix.operation));
    }
  }

  const guestFix = fixes.find((fix) => fix.kind === 'renameGuest');
  const actions: Action[] = fixes.map((fix) => ({
    label: fix.label,
    onPress: () => applyFix(fix),
  }));
  if (canRetry) {
    actions.push({
      label: 'Retry',
      onPress: () => changeQueue(() => account.retryWrite(write.id)),
    });
  }
  actions.push({ label: 'Discard', onPress: () => setOpenOverlay('discard') });

  return (
    <>
      <Notice
        kind="error"
        title="Not saved"
        message={advice ? `${reason} ${advice}` : reason}
        actions={actions}
      />
      <DiscardWriteDialog
        write={write}
        visible={openOverlay === 'discard'}
        onConfirm={() => changeQueue(() => account.discardWrite(write.id))}
        onCancel={closeOverlay}
      />
      {guestFix && (
        <GuestSheet
          visible={openOverlay === 'guest'}
          guest={guestFix.guest}
          onClose={closeOverlay}
        />
      )}
    </>
  );
}
