import { CURRENCIES, getPriceUnit, parsePrice, type CurrencyCode } from '@pitsplit/shared';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { FormInputChoices } from '@/components/fields/FormInputChoices';
import { CurrencySheet } from '@/components/profile/CurrencySheet';
import { BodyText } from '@/components/ui/BodyText';
import { FormTextField } from '@/components/ui/FormTextField';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import type { Vehicle } from '@/lib/api/generated';
import { spacing } from '@/lib/theme/tokens';
import { getRememberedPriceText } from '@/lib/vehicles/fuelFields';
import { PRICE_UNIT_LABELS } from '@/lib/vehicles/labels';
import { useFuelFields } from './useFuelFields';

interface PriceFieldProps {
  hint?: string;
  /** Until the user types, the field shows this vehicle's price in the selected currency. */
  vehicle?: Vehicle;
}

/** The price and its currency. Needs a `FormProvider` whose values include `FuelFields`. */
export function PriceField({ hint, vehicle }: PriceFieldProps) {
  const { control, efficiencyUnit, price, currency, setCurrency } = useFuelFields();
  const [isCurrencySheetVisible, setIsCurrencySheetVisible] = useState(false);
  const priceUnit = getPriceUnit(efficiencyUnit);

  function selectCurrency(nextCurrency: CurrencyCode) {
    const isUntouched = vehicle && price === getRememberedPriceText(vehicle, currency);
    setCurrency(nextCurrency, isUntouched ? getRememberedPriceText(vehicle, nextCurrency) : price);
  }

  return (
    <View style={styles.field}>
      <FormTextField
        control={control}
        name="price"
        label={`Price ${PRICE_UNIT_LABELS[priceUnit]}`}
        hint={hint}
        prefix={CURRENCIES[currency].symbol}
        font="pixel"
        keyboardType="decimal-pad"
        suffix={
          <Touchable
            aria-label={`Currency: ${CURRENCIES[currency].name}`}
            onPress={() => setIsCurrencySheetVisible(true)}
            style={styles.currencyButton}
          >
            <BodyText size={13} bold tone="secondary">
              {currency}
            </BodyText>
            <Icon name="chevron-down" size={18} />
          </Touchable>
        }
      />
      <FormInputChoices name="price" result={parsePrice(price, currency, priceUnit)} />
      <CurrencySheet
        visible={isCurrencySheetVisible}
        value={currency}
        onSelect={selectCurrency}
        onClose={() => setIsCurrencySheetVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  currencyButton: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.xs },
});
