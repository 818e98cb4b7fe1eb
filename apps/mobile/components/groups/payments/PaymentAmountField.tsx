import type { CurrencyCode } from '@pitsplit/shared';
import { MoneyField } from '@/components/fields/MoneyField';
import { Notice } from '@/components/ui/Notice';
import type { GroupPaymentForm } from '@/lib/groups/useGroupPaymentForm';
import type { MoneyFormatter } from '@/lib/ledger/useMoneyFormatter';

interface PaymentAmountFieldProps {
  form: GroupPaymentForm;
  currency: CurrencyCode;
  formatAmount: MoneyFormatter;
  onSubmit: () => void;
}

export function PaymentAmountField({
  form,
  currency,
  formatAmount,
  onSubmit,
}: PaymentAmountFieldProps) {
  const { remainingCents, suggestedCents } = form;

  function getHint(): string | undefined {
    if (remainingCents === null || remainingCents < 0) return undefined;
    if (remainingCents === 0) return 'Paying part of it? Change the amount.';
    return `${formatAmount(remainingCents, currency)} stays open.`;
  }

  return (
    <>
      <MoneyField
        label="Amount paid"
        currency={currency}
        value={form.amountText}
        onChangeText={form.setAmountText}
        error={form.errors.amount}
        hint={getHint()}
        selectTextOnFocus
        onSubmitEditing={onSubmit}
      />
      {remainingCents !== null && remainingCents < 0 && (
        <Notice
          message={`That’s ${formatAmount(-remainingCents, currency)} more than needed. The extra counts as an advance.`}
          actions={[
            { label: `Use ${formatAmount(suggestedCents, currency)}`, onPress: form.resetAmount },
          ]}
        />
      )}
    </>
  );
}
