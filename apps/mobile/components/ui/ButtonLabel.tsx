import { StyleSheet } from 'react-native';

import type { Tone } from '@/lib/theme/themes';
import type { PixelSize } from '@/lib/theme/tokens';

import { PixelNumber } from './PixelNumber';
import { PixelText } from './PixelText';

const MAX_SINGLE_LINE_LENGTH = 22;

interface ButtonLabelProps {
  label: string;
  size: PixelSize;
  tone: Tone;
}

/** A short label shrinks to one line; a long label wraps, because shrinking makes it illegible. */
export function ButtonLabel({ label, size, tone }: ButtonLabelProps) {
  if (label.length <= MAX_SINGLE_LINE_LENGTH) {
    return (
      <PixelNumber size={size} tone={tone} align="center">
        {label}
      </PixelNumber>
    );
  }
  return (
    <PixelText size={12} tone={tone} align="center" style={styles.wrapped}>
      {label}
    </PixelText>
  );
}

const styles = StyleSheet.create({ wrapped: { flexShrink: 1 } });
