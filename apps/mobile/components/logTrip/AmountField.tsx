import { CURRENCIES } from '@pitsplit/shared';
import { FormTextField } from '@/components/ui/FormTextField';
import type { TextFieldProps } from '@/components/ui/TextField';
import { getCurrency } from '@/lib/tripForm/context';
import type { FieldName } from '@/lib/tripForm/problems';
import type { TripForm } from '@/lib/tripForm/useTripForm';

interface AmountFieldProps extends Pick<
  TextFieldProps,
  'label' | 'hint' | 'suffix' | 'onChangeText'
> {
  form: TripForm;
  name: FieldName;
}

/** A price or an amount. A currency other than the profile's is shown by its code. */
export function AmountField({ form, name, ...fieldProps }: AmountFieldProps) {
  const currency = getCurrency(form.values, form.context);
  return (
    <FormTextField
      {...fieldProps}
      control={form.control}
      name={name}
      error={form.getError(name)}
      prefix={currency === form.context.defaultCurrency ? CURRENCIES[currency].symbol : currency}
      font="pixel"
      keyboardType="decimal-pad"
    />
  );
}
