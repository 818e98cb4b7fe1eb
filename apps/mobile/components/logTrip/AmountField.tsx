import type { ComponentProps } from 'react';
import { useController } from 'react-hook-form';
import { MoneyField } from '@/components/fields/MoneyField';
import { getCurrency } from '@/lib/tripForm/context';
import type { TripForm } from '@/lib/tripForm/useTripForm';

interface AmountFieldProps extends Pick<
  ComponentProps<typeof MoneyField>,
  'label' | 'hint' | 'autoFocus'
> {
  form: TripForm;
  name: 'receiptText' | `extraCosts.${number}.amountText`;
}

/** An amount of the form. A currency other than the profile's is shown by its code. */
export function AmountField({ form, name, ...fieldProps }: AmountFieldProps) {
  const { ref, value, onChange } = useController({ control: form.control, name }).field;
  const currency = getCurrency(form.values, form.context);
  return (
    <MoneyField
      {...fieldProps}
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      error={form.getError(name)}
      currency={currency}
      showCode={currency !== form.context.defaultCurrency}
    />
  );
}
