import { router } from 'expo-router';
import { useState } from 'react';
import { GuestSheet } from '@/components/friends/GuestSheet';
import type { Action } from '@/components/ui/action';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Notice } from '@/components/ui/Notice';
import { showToast } from '@/components/ui/toast';
import { STORAGE_ERROR_MESSAGE } from '@/lib/api/errorMessages';
import { useLedger } from '@/lib/queries/ledger';
import { useMoneyFormatter } from '@/lib/ledger/useMoneyFormatter';
import { useAccount } from '@/lib/session/AccountContext';
import { resubmitSettlement } from '@/lib/sync/resources/settlements';
import { discardWrite, retryWrite } from '@/lib/sync/submitWrite';
import { isCreateWrite, type PendingWrite } from '@/lib/sync/pendingWrite';
import { findResolution, type WriteFix } from '@/lib/sync/findResolution';

/** The reason why `write` failed, with the actions that can resolve it. */
export function WriteResolutionNotice({ write }: { write: PendingWrite }) {
  const account = useAccount();
  const entries = useLedger().ledger?.entries;
  const { reason, fix, canRetry } = findResolution(write, entries, useMoneyFormatter());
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
        return changeQueue(() =>
          resubmitSettlement(account, chosenFix.write, chosenFix.entry, chosenFix.amountCents),
        );
    }
  }

  const actions: Action[] = [];
  if (fix) actions.push({ label: fix.label, onPress: () => applyFix(fix) });
  if (canRetry) {
    actions.push({
      label: 'Retry',
      onPress: () => changeQueue(() => retryWrite(account, write.id)),
    });
  }
  actions.push({ label: 'Discard', onPress: () => setOpenOverlay('discard') });

  return (
    <>
      <Notice kind="error" title="Not saved" message={reason} actions={actions} />
      <ConfirmDialog
        visible={openOverlay === 'discard'}
        title="Discard this?"
        message={
          isCreateWrite(write)
            ? 'It exists only on this phone, so it will be gone for good.'
            : 'Your change is dropped, and the saved version stays as it is.'
        }
        confirmLabel="Discard"
        cancelLabel="Keep it"
        danger
        onConfirm={() => changeQueue(() => discardWrite(account, write.id))}
        onCancel={closeOverlay}
      />
      {fix?.kind === 'renameGuest' && (
        <GuestSheet visible={openOverlay === 'guest'} guest={fix.guest} onClose={closeOverlay} />
      )}
    </>
  );
}
