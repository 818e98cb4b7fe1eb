import { CURRENCIES, type CurrencyCode } from '@pitsplit/shared';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { CurrencySheet } from '@/components/profile/CurrencySheet';
import { Chip } from '@/components/ui/Chip';
import { FormTextField } from '@/components/ui/FormTextField';
import type { Trip } from '@/lib/api/generated';
import { useMoneyFormatter } from '@/lib/ledger/useMoneyFormatter';
import { spacing } from '@/lib/theme/tokens';
import { isFuelByReceipts } from '@/lib/tripForm/context';
import type { TripForm } from '@/lib/tripForm/useTripForm';
import { changeCurrency } from '@/lib/tripForm/vehicleChanges';
import { GroupChip } from '../group/GroupChip';
import { ExtraCostList } from '../participants/ExtraCostList';
import { chipStyles } from '../participants/ParticipantChips';
import { ReceiptField } from '../vehicle/ReceiptField';
import { FieldSheet, type SheetField } from './FieldSheet';

const SHEETS = {
  extraCosts: {
    title: 'Tolls',
    renderField: (draft: TripForm) => <ExtraCostList form={draft} />,
  },
  receiptText: {
    title: 'Receipt',
    renderField: (draft: TripForm) => <ReceiptField form={draft} autoFocus />,
  },
  note: {
    title: 'Note',
    renderField: (draft: TripForm) => (
      <FormTextField
        control={draft.control}
        name="note"
        label="What was this lap for?"
        placeholder="Airport run"
        hint="Everyone who can see the lap sees its note."
        error={draft.getError('note')}
        autoFocus
        returnKeyType="done"
      />
    ),
  },
};

/** The trip's optional fields. A chip shows its field's value once that has one. */
export function TripOptionChips({ form, trip }: { form: TripForm; trip: Trip }) {
  const { values, context } = form;
  const formatAmount = useMoneyFormatter();
  const [openSheet, setOpenSheet] = useState<SheetField | 'currency' | null>(null);
  const { currency, totalCost, fuelCostCents, fuelCostOverrideCents } = trip;
  const closeSheet = () => setOpenSheet(null);

  function renderChip(field: SheetField, value: string | null) {
    const { title } = SHEETS[field];
    return (
      <Chip
        role="button"
        icon={value ? 'pencil-outline' : 'plus'}
        label={value ? `${title}: ${value}` : title}
        selected={Boolean(value)}
        onPress={() => setOpenSheet(field)}
      />
    );
  }

  function selectCurrency(code: CurrencyCode) {
    form.updateValues((current) => ({
      ...changeCurrency(current, code, context),
      returnsToReview: true,
    }));
  }

  return (
    <View style={[chipStyles.row, styles.row]}>
      <GroupChip form={form} />
      {renderChip(
        'extraCosts',
        totalCost > fuelCostCents ? formatAmount(totalCost - fuelCostCents, currency) : null,
      )}
      {!isFuelByReceipts(values, context) &&
        renderChip(
          'receiptText',
          fuelCostOverrideCents === null ? null : formatAmount(fuelCostOverrideCents, currency),
        )}
      <Chip
        icon="cash-multiple"
        label={currency}
        accessibilityLabel={`Currency: ${CURRENCIES[currency].name}`}
        onPress={() => setOpenSheet('currency')}
      />
      {renderChip('note', trip.note)}
      {openSheet && openSheet !== 'currency' && (
        <FieldSheet {...SHEETS[openSheet]} form={form} field={openSheet} onDismissed={closeSheet} />
      )}
      <CurrencySheet
        visible={openSheet === 'currency'}
        value={currency}
        onSelect={selectCurrency}
        onClose={closeSheet}
      />
    </View>
  );
}

const styles = StyleSheet.create({ row: { marginVertical: -spacing.sm } });
