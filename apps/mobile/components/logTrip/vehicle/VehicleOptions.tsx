import { CURRENCIES } from '@pitsplit/shared';
import { useState } from 'react';
import { CurrencySheet } from '@/components/profile/CurrencySheet';
import { Disclosure } from '@/components/ui/Disclosure';
import { ListGroup } from '@/components/ui/ListGroup';
import { ValueRow } from '@/components/ui/ValueRow';
import { getCurrency } from '@/lib/tripForm/context';
import type { TripForm } from '@/lib/tripForm/useTripForm';
import { changeCurrency } from '@/lib/tripForm/vehicleChanges';
import { ReceiptField } from './ReceiptField';

export function VehicleOptions({ form }: { form: TripForm }) {
  const { values, context } = form;
  const [isCurrencySheetOpen, setIsCurrencySheetOpen] = useState(false);
  const currency = getCurrency(values, context);
  const isUsed =
    values.receiptText !== '' || currency !== getCurrency({ ...values, currency: null }, context);

  return (
    <Disclosure
      summary="Receipt total, currency"
      defaultExpanded={isUsed}
      hasError={form.getError('receiptText') !== undefined}
    >
      <ReceiptField form={form} />
      <ListGroup>
        <ValueRow
          icon="cash-multiple"
          label="Currency"
          subtitle={CURRENCIES[currency].name}
          value={currency}
          onPress={() => setIsCurrencySheetOpen(true)}
        />
      </ListGroup>
      <CurrencySheet
        visible={isCurrencySheetOpen}
        value={currency}
        onSelect={(code) => form.updateValues((current) => changeCurrency(current, code, context))}
        onClose={() => setIsCurrencySheetOpen(false)}
      />
    </Disclosure>
  );
}
