import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { showWriteOutcome } from '@/components/trips/showWriteOutcome';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { RadioChips } from '@/components/ui/RadioChips';
import { FormSheet } from '@/components/ui/FormSheet';
import { STORAGE_ERROR_MESSAGE } from '@/lib/api/errorMessages';
import type { LedgerEntry } from '@/lib/api/generated';
import { playSuccessHaptic } from '@/lib/haptics';
import {
  describeBalance,
  describeBalanceChange,
  getBalanceCents,
  getBalanceTone,
} from '@/lib/ledger/balances';
import {
  buildPaymentRequest,
  isRequestCurrent,
  type PaymentRequest,
} from '@/lib/ledger/paymentRequest';
import { PAYMENT_OUTCOME_MESSAGES } from '@/lib/ledger/settlements';
import type { LedgerFormat } from '@/lib/ledger/useLedgerFormat';
import { useSettlementForm } from '@/lib/ledger/useSettlementForm';
import { useLedger } from '@/lib/queries/ledger';
import { useAccount } from '@/lib/session/AccountContext';
import { recordSettlement } from '@/lib/sync/resources/settlements';
import { AmountHeadline } from './AmountHeadline';
import { PaymentDetailsRow } from './PaymentDetailsRow';
import { PaymentDialog } from './PaymentDialog';
import { SettlementAmountField } from './SettlementAmountField';

interface SettleUpSheetProps {
  /** The entry when the sheet opened. The sheet displays the current one. */
  initialEntry: LedgerEntry;
  format: LedgerFormat;
  onDismissed: () => void;
}

/** Opens when mounted. */
export function SettleUpSheet({ initialEntry, format, onDismissed }: SettleUpSheetProps) {
  const { formatAmount, getUserLabel } = format;
  const account = useAccount();
  const { ledger } = useLedger();
  const [isOpen, setIsOpen] = useState(true);
  const [isConfirming, setIsConfirming] = useState(false);
  const [request, setRequest] = useState<PaymentRequest>();

  const recording = useMutation({
    mutationFn: ({ entry, currency, amountCents }: PaymentRequest) =>
      recordSettlement(account, entry, { currency, amountCents }),
    onSuccess: (settlementId) => {
      playSuccessHaptic();
      setIsOpen(false);
      void showWriteOutcome(account, settlementId, PAYMENT_OUTCOME_MESSAGES);
    },
  });
  const isSubmitted = recording.isPending || recording.isSuccess;

  // The ledger omits a non-friend once the balance is cleared.
  const currentEntry = ledger?.entries.find(({ user }) => user.id === initialEntry.user.id) ?? {
    ...initialEntry,
    balances: [],
  };
  // The closing sheet must not present the user's own payment as a change of the balance.
  const entry = isSubmitted && request ? request.entry : currentEntry;
  const otherUser = { ...entry.user, displayName: getUserLabel(entry.user) };
  const form = useSettlementForm(entry);
  const { currency, netCents } = form;
  const initialCents = getBalanceCents(initialEntry, currency);
  if (isConfirming && request && !isRequestCurrent(request, entry)) setIsConfirming(false);

  function requestConfirmation(amountCents: number) {
    const recentSettlements = ledger?.recentSettlements ?? [];
    const context = {
      viewerId: account.userId,
      initialEntry,
      entry,
      recentSettlements,
      nowMs: account.getNowMs(),
    };
    setRequest(buildPaymentRequest(currency, amountCents, context));
    setIsConfirming(true);
  }

  function submitAmount() {
    const amountCents = form.validateAmount();
    if (amountCents !== null) requestConfirmation(amountCents);
  }

  function submitWholeBalance() {
    requestConfirmation(Math.abs(netCents));
  }

  return (
    <>
      <FormSheet
        isDirty={form.isDirty}
        visible={isOpen}
        title="Settle up"
        onClose={() => setIsOpen(false)}
        onDismissed={onDismissed}
        footer={
          netCents === 0 ? (
            <Button label="Done" onPress={() => setIsOpen(false)} />
          ) : (
            <Button label="Mark paid" onPress={submitAmount} />
          )
        }
      >
        {form.currencies.length > 1 && (
          <RadioChips
            label="Currency"
            options={form.currencies.map((option) => ({ value: option, label: option }))}
            value={currency}
            onChange={form.selectCurrency}
          />
        )}
        <AmountHeadline
          label={describeBalance(netCents, otherUser)}
          amount={formatAmount(Math.abs(netCents), currency)}
          tone={getBalanceTone(netCents)}
        />
        {netCents !== initialCents && (
          <Notice
            kind="warning"
            icon="sync"
            message={describeBalanceChange(
              { currency, netCents: initialCents },
              otherUser,
              formatAmount,
            )}
          />
        )}
        {netCents !== 0 && (
          <SettlementAmountField
            form={form}
            formatAmount={formatAmount}
            onSubmit={submitAmount}
            onSubmitWholeBalance={submitWholeBalance}
          />
        )}
        {netCents < 0 && (
          <PaymentDetailsRow
            userLabel={otherUser.displayName}
            paymentDetails={entry.paymentDetails}
          />
        )}
      </FormSheet>
      {request && (
        <PaymentDialog
          visible={isOpen && isConfirming}
          request={request}
          otherUser={otherUser}
          formatAmount={formatAmount}
          loading={isSubmitted}
          error={recording.isError ? STORAGE_ERROR_MESSAGE : undefined}
          onConfirm={() => recording.mutate(request)}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
