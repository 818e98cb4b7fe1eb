import { CURRENCIES, getPriceUnit } from '@pitsplit/shared';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { CurrencySheet } from '@/components/profile/CurrencySheet';
import { BodyText } from '@/components/ui/BodyText';
import { FormTextField } from '@/components/ui/FormTextField';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/lib/theme/tokens';
import { PRICE_UNIT_LABELS } from '@/lib/vehicles/labels';
import { useFuelFields } from './useFuelFields';

/** The price and its currency. Needs a `FormProvider` whose values include `FuelFields`. */
export function PriceField({ hint }: { hint?: string }) {
  const { control, efficiencyUnit, currency, setCurrency } = useFuelFields();
  const [isCurrencySheetVisible, setIsCurrencySheetVisible] = useState(false);

  return (
    <>
      <FormTextField
        control={control}
        name="price"
        label={`Price ${PRICE_UNIT_LABELS[getPriceUnit(efficiencyUnit)]}`}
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
      <CurrencySheet
        visible={isCurrencySheetVisible}
        value={currency}
        onSelect={setCurrency}
        onClose={() => setIsCurrencySheetVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  currencyButton: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.xs },
});
