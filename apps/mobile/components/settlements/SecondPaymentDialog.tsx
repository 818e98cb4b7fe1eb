import type { ComponentProps } from 'react';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Notice } from '@/components/ui/Notice';
import { describePossibleDuplicate, describeSettlement } from '@/lib/ledger/settlements';
import type { LedgerFormat } from '@/lib/ledger/useLedgerFormat';
import type { StoredSettlement } from '@/lib/sync/records';

interface SecondPaymentDialogProps extends Pick<
  ComponentProps<typeof ConfirmDialog>,
  'visible' | 'onConfirm' | 'onCancel'
> {
  /** The settlement that another member recorded. */
  settlement: StoredSettlement;
  format: LedgerFormat;
}

export function SecondPaymentDialog({
  settlement,
  format,
  ...dialogProps
}: SecondPaymentDialogProps) {
  const { users, createdBy } = settlement;
  const recorder = users.find(({ id }) => id === createdBy);
  const displayName = recorder ? format.getUserLabel(recorder) : 'Someone';
  return (
    <ConfirmDialog
      {...dialogProps}
      title="A second payment?"
      confirmLabel="Record another"
      cancelLabel="No, don’t record it"
    >
      <Notice
        kind="warning"
        title={describeSettlement(settlement, format)}
        message={describePossibleDuplicate(
          settlement,
          { id: createdBy, displayName },
          format.formatAmount,
        )}
      />
    </ConfirmDialog>
  );
}
