import { MoneyField } from '@/components/fields/MoneyField';
import { Notice } from '@/components/ui/Notice';
import type { MoneyFormatter } from '@/lib/ledger/useMoneyFormatter';
import type { SettlementForm } from '@/lib/ledger/useSettlementForm';

interface SettlementAmountFieldProps {
  form: SettlementForm;
  formatAmount: MoneyFormatter;
  onSubmit: () => void;
  onSubmitWholeBalance: () => void;
}

/** The amount of a payment. For one above the balance, it offers to record the balance instead. */
export function SettlementAmountField(props: SettlementAmountFieldProps) {
  const { form, formatAmount, onSubmit, onSubmitWholeBalance } = props;
  const { currency, netCents, remainingCents, excessCents } = form;
  const hint = remainingCents
    ? `${formatAmount(remainingCents, currency)} stays open.`
    : 'Paying part of it? Change the amount.';

  function submitWholeBalance() {
    form.resetAmount();
    onSubmitWholeBalance();
  }

  return (
    <>
      <MoneyField
        label="Amount paid"
        currency={currency}
        value={form.amountText}
        onChangeText={form.setAmountText}
        error={form.amountError}
        hint={excessCents > 0 ? undefined : hint}
        selectTextOnFocus
        onSubmitEditing={onSubmit}
      />
      {excessCents > 0 && (
        <Notice
          message={`That’s ${formatAmount(excessCents, currency)} more than is owed. Rounded up? Record just the balance.`}
          actions={[
            {
              label: `Record ${formatAmount(Math.abs(netCents), currency)}`,
              onPress: submitWholeBalance,
            },
          ]}
        />
      )}
    </>
  );
}
