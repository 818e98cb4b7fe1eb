import { CURRENCIES } from '@pitsplit/shared';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { BodyText } from '@/components/ui/BodyText';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { FormTextField } from '@/components/ui/FormTextField';
import { RadioChips } from '@/components/ui/RadioChips';
import { Sheet } from '@/components/ui/Sheet';
import { showToast } from '@/components/ui/toast';
import { STORAGE_ERROR_MESSAGE } from '@/lib/api/errorMessages';
import type { LedgerEntry } from '@/lib/api/generated';
import { playSuccessHaptic } from '@/lib/haptics';
import { describeBalance, getBalanceTone } from '@/lib/ledger/balances';
import { describePayment } from '@/lib/ledger/settlements';
import type { MoneyFormatter } from '@/lib/ledger/useMoneyFormatter';
import { useSettlementForm } from '@/lib/ledger/useSettlementForm';
import { useAccount } from '@/lib/session/AccountContext';
import { recordSettlement } from '@/lib/sync/resources/settlements';
import { AmountHeadline } from './AmountHeadline';

interface SettleUpSheetProps {
  /** The entry as it was when the sheet opened, so that the server can detect a newer payment. */
  entry: LedgerEntry;
  formatAmount: MoneyFormatter;
  onDismissed: () => void;
}

/** Opens when mounted. */
export function SettleUpSheet({ entry, formatAmount, onDismissed }: SettleUpSheetProps) {
  const account = useAccount();
  const [isOpen, setIsOpen] = useState(true);
  const [amountToConfirm, setAmountToConfirm] = useState<number | null>(null);
  const { control, handleSubmit, currency, netCents, selectCurrency, remainingCents } =
    useSettlementForm(entry);

  const recording = useMutation({
    mutationFn: (amountCents: number) =>
      recordSettlement(account, entry, { currency, amountCents }),
    onSuccess: () => {
      playSuccessHaptic();
      showToast({ message: 'Payment recorded.' });
      setIsOpen(false);
    },
  });
  const requestConfirmation = () => void handleSubmit(({ amount }) => setAmountToConfirm(amount))();
  const remainder = remainingCents ? `${formatAmount(remainingCents, currency)} stays open.` : null;

  return (
    <>
      <Sheet
        visible={isOpen}
        title="Settle up"
        onClose={() => setIsOpen(false)}
        onDismissed={onDismissed}
        footer={<Button label="Mark paid" onPress={requestConfirmation} />}
      >
        {entry.balances.length > 1 && (
          <RadioChips
            label="Currency"
            options={entry.balances.map((option) => ({
              value: option.currency,
              label: option.currency,
            }))}
            value={currency}
            onChange={selectCurrency}
          />
        )}
        <AmountHeadline
          label={describeBalance(netCents, entry.user)}
          amount={formatAmount(Math.abs(netCents), currency)}
          tone={getBalanceTone(netCents)}
        />
        <FormTextField
          control={control}
          name="amount"
          label="Amount paid"
          hint={remainder ?? 'Paying part of it? Change the amount.'}
          prefix={CURRENCIES[currency].symbol}
          font="pixel"
          keyboardType="decimal-pad"
          selectTextOnFocus
          onSubmitEditing={requestConfirmation}
        />
      </Sheet>
      <ConfirmDialog
        visible={isOpen && amountToConfirm !== null}
        title="Mark as paid?"

        confirmLabel="Yes, it’s paid"
        loading={recording.isPending || recording.isSuccess}
        error={recording.isError ? STORAGE_ERROR_MESSAGE : undefined}
        onConfirm={() => amountToConfirm !== null && recording.mutate(amountToConfirm)}
        onCancel={() => setAmountToConfirm(null)}
      >
        <AmountHeadline
          label={describePayment(netCents > 0, entry.user)}
          amount={formatAmount(amountToConfirm ?? 0, currency)}
          tone="highlight"
        />
        <BodyText tone="muted" align="center">
          {remainder ?? 'That clears this balance.'} PitSplit only records the payment, it moves no
          money.
        </BodyText>
      </ConfirmDialog>
    </>
  );
}
