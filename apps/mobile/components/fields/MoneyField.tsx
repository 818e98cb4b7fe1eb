import {
  CURRENCIES,
  formatMoney,
  isSum,
  parseAmountCents,
  type CurrencyCode,
} from '@pitsplit/shared';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import { spacing } from '@/lib/theme/tokens';
import { InputChoices } from './InputChoices';

interface MoneyFieldProps extends Omit<TextFieldProps, 'suffix'> {
  value: string;
  onChangeText: (text: string) => void;
  currency: CurrencyCode;
  /** Shows the ISO code in place of the symbol. */
  showCode?: boolean;
}

/** An amount, or a sum of amounts with its result. It has a + key, which a decimal pad lacks. */
export function MoneyField({ currency, showCode, hint, style, ...fieldProps }: MoneyFieldProps) {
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
          amount.ok && (
            <IconButton plain icon="plus" label="Plus" onPress={() => onChangeText(`${value}+`)} />
          )
        }
      />
      <InputChoices result={amount} onChoose={onChangeText} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
});
