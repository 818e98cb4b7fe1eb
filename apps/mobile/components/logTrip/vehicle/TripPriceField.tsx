import { CURRENCIES, getPriceUnit } from '@pitsplit/shared';
import { View } from 'react-native';
import { InputChoices } from '@/components/fields/InputChoices';
import { FormTextField } from '@/components/ui/FormTextField';
import { useIsLargeText } from '@/components/ui/useIsLargeText';
import type { VehicleSnapshot } from '@/lib/api/generated';
import { formatDay, toLocalTime } from '@/lib/dates';
import { useAccount } from '@/lib/session/AccountContext';
import { getCurrency } from '@/lib/tripForm/context';
import { parseTripPrice } from '@/lib/tripForm/parseCosts';
import { findPrefilledPrice, markPriceTyped } from '@/lib/tripForm/priceChanges';
import type { TripForm } from '@/lib/tripForm/useTripForm';
import { PRICE_UNIT_LABELS } from '@/lib/vehicles/labels';

function describePriceSource({ values, context }: TripForm): string | undefined {
  const price = findPrefilledPrice(values, context);
  if (!price) return undefined;
  return `${price.tripId ? 'Last used' : 'Saved'}: ${formatDay(toLocalTime(price.effectiveAt))}`;
}

export function TripPriceField({ form, snapshot }: { form: TripForm; snapshot: VehicleSnapshot }) {
  const { values, context } = form;
  const { getNowMs } = useAccount();
  const isLargeText = useIsLargeText();
  const source = describePriceSource(form);
  const sourceHint = isLargeText ? source : undefined;
  const currency = getCurrency(values, context);

  function setTypedPrice(priceText: string) {
    const typedAt = new Date(getNowMs()).toISOString();
    form.updateValues((current) => markPriceTyped({ ...current, priceText }, context, typedAt));
  }

  return (
    <View>
      <FormTextField
        control={form.control}
        name="priceText"
        label={`Price ${PRICE_UNIT_LABELS[getPriceUnit(snapshot.efficiencyUnit)]}`}
        prefix={currency === context.defaultCurrency ? CURRENCIES[currency].symbol : currency}
        suffix={isLargeText ? undefined : source}
        hint={
          values.receiptText.trim() ? 'Optional: the receipt sets this lap’s cost.' : sourceHint
        }
        error={form.getError('priceText')}
        font="pixel"
        keyboardType="decimal-pad"
        onChangeText={setTypedPrice}
      />
      <InputChoices result={parseTripPrice(values, snapshot, context)} onChoose={setTypedPrice} />
    </View>
  );
}
