import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { BodyText } from '@/components/ui/BodyText';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { showToast } from '@/components/ui/toast';
import { STORAGE_ERROR_MESSAGE } from '@/lib/api/errorMessages';
import type { Settlement } from '@/lib/api/generated';
import { formatDayAndTime } from '@/lib/dates';
import {
  describePayment,
  findVoidRestriction,
  isSettlementCounted,
  listSettlementEvents,
} from '@/lib/ledger/settlements';
import type { MoneyFormatter } from '@/lib/ledger/useMoneyFormatter';
import { useAccount } from '@/lib/session/AccountContext';
import { voidSettlement } from '@/lib/sync/resources/settlements';
import type { Counterparty } from '@/lib/sync/records';
import type { Projected } from '@/lib/sync/projection/overlayWrites';
import { AmountHeadline } from './AmountHeadline';

interface SettlementSheetProps {
  settlement: Projected<Settlement>;
  counterparty: Counterparty;
  formatAmount: MoneyFormatter;
  onDismissed: () => void;
}

/** One settlement, with the action that voids it. Opens when mounted. */
export function SettlementSheet({
  settlement,
  counterparty,
  formatAmount,
  onDismissed,
}: SettlementSheetProps) {
  const account = useAccount();
  const [isOpen, setIsOpen] = useState(true);
  const [isConfirming, setIsConfirming] = useState(false);
  const voiding = useMutation({
    mutationFn: () => voidSettlement(account, settlement, counterparty),
    onSuccess: () => {
      showToast({ message: 'Payment voided.' });
      setIsOpen(false);
    },
  });

  const amount = formatAmount(settlement.amountCents, settlement.currency);
  const restriction = findVoidRestriction(settlement, counterparty.kind, account.getNowMs());

  return (
    <>
      <Sheet
        visible={isOpen}
        title="Payment"
        onClose={() => setIsOpen(false)}
        onDismissed={onDismissed}
      >
        <AmountHeadline
          label={describePayment(settlement.toUser === account.userId, counterparty.user)}
          amount={amount}
          tone={isSettlementCounted(settlement) ? 'highlight' : 'muted'}
        />
        <BodyText tone="muted" align="center">
          {listSettlementEvents(settlement, counterparty.user, formatDayAndTime).join('\n')}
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
