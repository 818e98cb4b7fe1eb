import { StyleSheet, View } from 'react-native';
import { PixelNumber } from '@/components/ui/PixelNumber';
import { PixelText } from '@/components/ui/PixelText';
import type { Tone } from '@/lib/theme/themes';
import { spacing } from '@/lib/theme/tokens';

interface AmountHeadlineProps {
  label: string;
  amount: string;
  tone: Tone;
}

export function AmountHeadline({ label, amount, tone }: AmountHeadlineProps) {
  return (
    <View accessible style={styles.headline}>
      <PixelText size={10} tone="muted" align="center">
        {label}
      </PixelText>
      <PixelNumber size={32} tone={tone} glow={tone !== 'muted'} align="center">
        {amount}
      </PixelNumber>
    </View>
  );
}

const styles = StyleSheet.create({ headline: { gap: spacing.xs } });
