import {
  CURRENCIES,
  formatMoney,
  formatPlainAmount,
  isSum,
  type CurrencyCode,
} from '@pitsplit/shared';
import { useState, type Ref } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { PixelScene } from '@/components/arcade/PixelScene';
import { InputChoices } from '@/components/fields/InputChoices';
import { CurrencySheet } from '@/components/profile/CurrencySheet';
import { BodyText } from '@/components/ui/BodyText';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { FieldError } from '@/components/ui/FieldError';
import { useRevealOnFocus } from '@/components/ui/FormScrollView';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { MAX_AFFIX_SCALE } from '@/components/ui/TextField';
import { Touchable } from '@/components/ui/Touchable';
import { useHasRoomForScene } from '@/components/ui/useHasRoomForScene';
import { EMPTY_CONVERSION } from '@/lib/conversion/conversion';
import type { ExpenseForm } from '@/lib/expenses/useExpenseForm';
import { spacing } from '@/lib/theme/tokens';
import { DateAndRefundRow } from './DateAndRefundRow';
import { HeadlineInput } from './HeadlineInput';

interface AmountCardProps {
  form: ExpenseForm;
  autoFocus: boolean;
  inputRef: Ref<TextInput>;
}

/** The amount as the screen's headline, with its currency, its date and the refund switch. */
export function AmountCard({ form, autoFocus, inputRef }: AmountCardProps) {
  const { amountText, currency, isRefund } = form.values;
  const { amount } = form.parsed;
  const { symbol } = CURRENCIES[currency];
  const hasScene = useHasRoomForScene();
  const [isFocused, setIsFocused] = useState(false);
  const [isChoosingCurrency, setIsChoosingCurrency] = useState(false);
  const fieldRef = useRevealOnFocus(isFocused, form.errors.amount);
  const changeAmount = (text: string) => form.setValues({ amountText: text });

  function changeCurrency(nextCurrency: CurrencyCode) {
    if (nextCurrency === currency) return;
    form.setValues({ currency: nextCurrency, conversion: EMPTY_CONVERSION });
  }

  return (
    <Card flush glow>
      {hasScene && <PixelScene name="fuelStation" />}
      <View ref={fieldRef} collapsable={false} style={styles.field}>
        <View style={styles.row}>
          <HeadlineInput
            ref={inputRef}
            aria-label="Amount"
            accessibilityHint={form.errors.amount}
            autoFocus={autoFocus}
            prefix={symbol === currency ? '' : symbol}
            placeholder={formatPlainAmount(0, currency)}
            tone={isRefund ? 'secondary' : 'highlight'}
            value={amountText}
            onChangeText={changeAmount}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
          />
          {amount.ok && (
            <IconButton
              plain
              icon="plus"
              label="Plus"
              onPress={() => changeAmount(`${amountText}+`)}
            />
          )}
          <Touchable
            aria-label={`Currency: ${currency}`}
            onPress={() => setIsChoosingCurrency(true)}
            style={styles.row}
          >
            <BodyText size={13} bold tone="secondary" maxFontSizeMultiplier={MAX_AFFIX_SCALE}>
              {currency}
            </BodyText>
            <Icon name="chevron-down" size={18} tone="secondary" />
          </Touchable>
        </View>
        {amount.ok && isSum(amountText) && (
          <BodyText bold tone="highlight" aria-live="polite">
            {`= ${formatMoney(amount.value, currency)}`}
          </BodyText>
        )}
        <FieldError message={form.errors.amount} />
        <InputChoices result={amount} onChoose={changeAmount} />
      </View>
      <Divider />
      <DateAndRefundRow form={form} />
      <CurrencySheet
        visible={isChoosingCurrency}
        value={currency}
        onSelect={changeCurrency}
        onClose={() => setIsChoosingCurrency(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
