import type { TripForm } from '@/lib/tripForm/useTripForm';
import { AmountField } from '../AmountField';

export function ReceiptField({ form, autoFocus }: { form: TripForm; autoFocus?: boolean }) {
  return (
    <AmountField
      form={form}
      name="receiptText"
      label="Receipt total"
      hint="Replaces the calculated cost, and needs no price. Enter 0 if it was free."
      autoFocus={autoFocus}
    />
  );
}
