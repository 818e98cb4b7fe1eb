import { StyleSheet } from 'react-native';
import { BodyText } from '@/components/ui/BodyText';
import { RowAmount } from '@/components/ui/RowAmount';
import type { Tone } from '@/lib/theme/themes';

interface NetAmountProps {
  amount: string;
  tone: Tone;
  isCounted: boolean;
}

/** A row's effect on the balance. An amount that is not in the balance is struck through. */
export function NetAmount({ amount, tone, isCounted }: NetAmountProps) {
  if (isCounted) return <RowAmount value={amount} tone={tone} />;
  return (
    <>
      <BodyText
        bold
        tone="muted"
        align="right"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.struck}
      >
        {amount}
      </BodyText>
      <BodyText size={13} tone="muted" align="right">
        not counted
      </BodyText>
    </>
  );
}

const styles = StyleSheet.create({ struck: { textDecorationLine: 'line-through' } });
