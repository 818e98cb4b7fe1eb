import { formatMoney } from '@pitsplit/shared';
import type { Ref } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { InputChoices } from '@/components/fields/InputChoices';
import { MoneyField } from '@/components/fields/MoneyField';
import { BodyText } from '@/components/ui/BodyText';
import { RadioChips } from '@/components/ui/RadioChips';
import { Section } from '@/components/ui/Section';
import { TextField } from '@/components/ui/TextField';
import {
  describeRate,
  getRateText,
  parseConversion,
  type ConversionContext,
  type ConversionValues,
} from '@/lib/conversion/conversion';
import { spacing } from '@/lib/theme/tokens';

const METHOD_OPTIONS = [
  { value: 'rate', label: 'Rate' },
  { value: 'charged', label: 'Amount charged' },
] as const;

interface ConversionFieldProps {
  values: ConversionValues;
  context: ConversionContext;
  onChange: (values: ConversionValues) => void;
  /** The message of `parseConversion`, once the form shows it. */
  error?: string;
  /** The input of the selected method. */
  ref?: Ref<TextInput>;
}

/** An entry's total in its group's currency, from a typed rate or the amount charged. */
export function ConversionField({ values, context, onChange, error, ref }: ConversionFieldProps) {
  const { totalCents, currency, groupCurrency } = context;
  const result = parseConversion(values, context);
  const totals = result.ok && totalCents ? { totalCents, convertedTotalCents: result.value } : null;
  const rateText = getRateText(values, context);
  const isLastRate = values.rateText === null && rateText !== '';
  const changeRate = (text: string) => onChange({ ...values, rateText: text });

  return (
    <Section title={`In ${groupCurrency}`}>
      <RadioChips
        label="Convert by"
        options={METHOD_OPTIONS}
        value={values.method}
        onChange={(method) => onChange({ ...values, method })}
      />
      {values.method === 'rate' ? (
        <View>
          <TextField
            ref={ref}
            hideLabel
            label="Exchange rate"
            prefix={`1 ${currency} =`}
            suffix={groupCurrency}
            keyboardType="decimal-pad"
            value={rateText}
            error={error}
            hint={isLastRate ? `The rate of this group’s last entry in ${currency}.` : undefined}
            onChangeText={changeRate}
          />
          <InputChoices result={result} onChoose={changeRate} />
        </View>
      ) : (
        <MoneyField
          ref={ref}
          hideLabel
          label="Amount charged"
          currency={groupCurrency}
          value={values.chargedText}
          error={error}
          hint={
            totals
              ? describeRate(totals, context)
              : `What the card statement shows in ${groupCurrency}.`
          }
          onChangeText={(chargedText) => onChange({ ...values, chargedText })}
        />
      )}
      {totals && (
        <BodyText bold aria-live="polite" style={styles.figures}>
          {`${formatMoney(totals.totalCents, currency, { showCode: true })} = `}
          <BodyText bold tone="highlight">
            {formatMoney(totals.convertedTotalCents, groupCurrency, { showCode: true })}
          </BodyText>
        </BodyText>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ figures: { paddingTop: spacing.xs } });
