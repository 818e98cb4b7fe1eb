import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { showWriteOutcome } from '@/components/trips/showWriteOutcome';
import { BodyText } from '@/components/ui/BodyText';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { STORAGE_ERROR_MESSAGE } from '@/lib/api/errorMessages';
import type { Settlement } from '@/lib/api/generated';
import { formatDayAndTime } from '@/lib/dates';
import {
  describeSettlement,
  findVoidRestriction,
  isSettlementCounted,
  listSettlementEvents,
} from '@/lib/ledger/settlements';
import type { LedgerFormat } from '@/lib/ledger/useLedgerFormat';
import { useAccount } from '@/lib/session/AccountContext';
import { voidSettlement } from '@/lib/sync/resources/settlements';
import type { Counterparty } from '@/lib/sync/records';
import type { Projected } from '@/lib/sync/projection/overlayWrites';
import { AmountHeadline } from './AmountHeadline';

const OUTCOME_MESSAGES = {
  applied: 'Payment voided.',
  pending: 'Void saved on this phone. It will be sent automatically.',
  blocked: 'Void on hold. The payment counts until an earlier change is fixed.',
};

interface SettlementSheetProps {
  settlement: Projected<Settlement>;
  /** The other party of the viewer's own payment outside a group. */
  counterparty?: Counterparty;
  /** The caller's reason not to offer a void, beyond those of `findVoidRestriction`. */
  restriction?: string | null;
  format: LedgerFormat;
  onDismissed: () => void;
}

/** One settlement, with the action that voids it. Opens when mounted. */
export function SettlementSheet({
  settlement,
  counterparty,
  restriction: callerRestriction = null,
  format,
  onDismissed,
}: SettlementSheetProps) {
  const account = useAccount();
  const [isOpen, setIsOpen] = useState(true);
  const [isConfirming, setIsConfirming] = useState(false);
  const voiding = useMutation({
    mutationFn: () => voidSettlement(account, settlement, counterparty),
    onSuccess: () => {
      setIsOpen(false);
      void showWriteOutcome(account, settlement.id, OUTCOME_MESSAGES);
    },
  });

  const amount = format.formatAmount(settlement.amountCents, settlement.currency);
  const restriction = findVoidRestriction(settlement, account.getNowMs()) ?? callerRestriction;

  return (
    <>
      <Sheet
        visible={isOpen}
        title="Payment"
        onClose={() => setIsOpen(false)}
        onDismissed={onDismissed}
      >
        <AmountHeadline
          label={describeSettlement(settlement, format)}
          amount={amount}
          tone={isSettlementCounted(settlement) ? 'highlight' : 'muted'}
        />
        <BodyText tone="muted" align="center">
          {listSettlementEvents(settlement, format, formatDayAndTime).join('\n')}
        </BodyText>
        {restriction ? (
          <Notice message={restriction} />
        ) : (
          <Button
            danger
            variant="outline"
            label="Void payment"
            onPress={() => setIsConfirming(true)}
          />
        )}
      </Sheet>
      <ConfirmDialog
        danger
        visible={isOpen && isConfirming && restriction === null}
        title="Void this payment?"
        message={`The ${amount} goes back on the balance. The payment stays in the history, marked as voided.`}
        confirmLabel="Void it"
        loading={voiding.isPending || voiding.isSuccess}
        error={voiding.isError ? STORAGE_ERROR_MESSAGE : undefined}
        onConfirm={() => voiding.mutate()}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
