import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/lib/theme/themes';

import { AmountText } from './AmountText';
import { BodyText } from './BodyText';

interface RowAmountProps {
  value: string;
  caption?: string;
  tone?: Tone;
  /** Strikes `value` through, for an amount that no balance includes. */
  isStruck?: boolean;
}

/** A right-aligned figure with an optional caption, for the `trailing` slot of a `ListRow`. */
export function RowAmount({ value, caption, tone, isStruck = false }: RowAmountProps) {
  return (
    <View style={styles.container}>
      <AmountText tone={isStruck ? 'muted' : tone} style={isStruck && styles.struck}>
        {value}
      </AmountText>
      {caption ? (
        <BodyText size={13} tone="muted" align="right">
          {caption}
        </BodyText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { maxWidth: '100%' },
  struck: { textDecorationLine: 'line-through' },
});
