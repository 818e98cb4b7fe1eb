import {
  CURRENCIES,
  formatMoney,
  isSum,
  parseAmountCents,
  type CurrencyCode,
} from '@pitsplit/shared';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import { spacing } from '@/lib/theme/tokens';
import { InputChoices } from './InputChoices';

interface MoneyFieldProps extends TextFieldProps {
  /** A control after the + key. */
  suffix?: ReactElement;
  value: string;
  onChangeText: (text: string) => void;
  currency: CurrencyCode;
  /** Shows the ISO code in place of the symbol. */
  showCode?: boolean;
}

/** An amount, or a sum of amounts with its result. It has a + key, which a decimal pad lacks. */
export function MoneyField({
  currency,
  showCode,
  hint,
  suffix,
  style,
  ...fieldProps
}: MoneyFieldProps) {
  const { value, onChangeText } = fieldProps;
  const amount = parseAmountCents(value, currency, { minCents: 0, allowNegative: true });
  const sumHint =
    amount.ok && isSum(value) ? `= ${formatMoney(amount.value, currency, { showCode })}` : null;

  return (
    <View style={[styles.field, style]}>
      <TextField
        font="pixel"
        keyboardType="decimal-pad"
        prefix={showCode ? currency : CURRENCIES[currency].symbol}
        {...fieldProps}
        hint={sumHint ?? hint}
        suffix={
          <View style={styles.controls}>
            {amount.ok && (
              <IconButton
                plain
                icon="plus"
                label="Plus"
                onPress={() => onChangeText(`${value}+`)}
              />
            )}
            {suffix}
          </View>
        }
      />
      <InputChoices result={amount} onChoose={onChangeText} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  controls: { flexDirection: 'row', alignItems: 'center' },
});
